import asyncio

import pytest
from sqlalchemy import select

from tests.support.clients import get_error_code
from tests.support.invites import create_invite, propose_invite, redeem_invite
from tiptoe.modules.invites.jobs import delete_expired_invites
from tiptoe.modules.invites.models import Invite
from tiptoe.modules.invites.service import MAX_OPEN_INVITES


async def list_invites(nursery):
    return (await nursery.owner.get(f"{nursery.path}/invites")).json()


async def revoke_invite(nursery, invite):
    return await nursery.owner.request("DELETE", f"{nursery.path}/invites/{invite['id']}")


@pytest.fixture
async def other_nursery(server):
    return await (await server.sign_in_user()).pair(await server.connect_hub())


async def test_invite_lasts_48_hours(nursery):
    invite = await create_invite(nursery)

    assert invite["expiresAt"] == "2030-01-17T20:00:00Z"


@pytest.mark.parametrize("character", "0OQ1IL2568U")
async def test_code_with_look_alike_character_is_refused(nursery, character):
    response = await propose_invite(nursery, f"ABCDEFG{character}")

    assert get_error_code(response) == "invalidRequest"


async def test_retried_proposal_creates_one_invite(nursery):
    invite = await create_invite(nursery)

    await create_invite(nursery, invite["code"])

    assert await list_invites(nursery) == [invite]


async def test_code_of_another_nursery_is_refused(nursery, other_nursery):
    invite = await create_invite(other_nursery)

    response = await propose_invite(nursery, invite["code"])

    assert get_error_code(response) == "inviteCodeTaken"


async def test_concurrent_proposals_stop_at_the_limit(nursery):
    await asyncio.gather(*(propose_invite(nursery) for _ in range(MAX_OPEN_INVITES + 3)))

    assert len(await list_invites(nursery)) == MAX_OPEN_INVITES


async def test_used_invite_is_not_listed(server, nursery):
    invite = await create_invite(nursery)

    await redeem_invite(await server.sign_in_user(), invite["code"])

    assert await list_invites(nursery) == []


async def test_revoked_invite_cannot_be_redeemed(server, nursery):
    invite = await create_invite(nursery)
    await revoke_invite(nursery, invite)

    response = await redeem_invite(await server.sign_in_user(), invite["code"])

    assert get_error_code(response) == "inviteInvalid"


async def test_revoking_a_used_invite_reports_its_use(server, nursery):
    invite = await create_invite(nursery)
    await redeem_invite(await server.sign_in_user(), invite["code"])

    response = await revoke_invite(nursery, invite)

    assert get_error_code(response) == "inviteAlreadyUsed"


async def test_owner_cannot_revoke_an_invite_of_another_nursery(nursery, other_nursery):
    invite = await create_invite(other_nursery)

    await revoke_invite(nursery, invite)

    assert await list_invites(other_nursery) == [invite]


async def test_job_deletes_only_expired_invites(server, nursery, clock):
    await create_invite(nursery)
    clock.advance(hours=48)
    open_invite = await create_invite(nursery)

    await delete_expired_invites(server.context)

    async with server.context.database.connect() as db:
        assert list(await db.scalars(select(Invite.code))) == [open_invite["code"]]
