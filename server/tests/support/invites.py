import random

from tiptoe.modules.invites.schemas import CODE_ALPHABET, CODE_LENGTH


async def propose_invite(nursery, code=None):
    code = code or "".join(random.choices(CODE_ALPHABET, k=CODE_LENGTH))
    return await nursery.owner.post("/invites", {"nurseryId": nursery.id, "code": code})


async def create_invite(nursery, code=None):
    return (await propose_invite(nursery, code)).raise_for_status().json()


async def redeem_invite(user, code, **fields):
    return await user.post("/invites/redeem", {"code": code, **fields})


async def list_member_ids(nursery):
    response = await nursery.owner.get(f"{nursery.path}/members")
    return [member["userId"] for member in response.raise_for_status().json()]
