import asyncio
from uuid import uuid4

import pytest

from tests.support.clients import get_error_code
from tests.support.invites import create_invite, list_member_ids, redeem_invite
from tiptoe.modules.invites.router import REDEMPTIONS_PER_USER
from tiptoe.modules.members import service as member_service

CODE = "ABCDEF34"
REDEMPTION_ID = str(uuid4())


@pytest.fixture
async def invitee(server, nursery):
    """A signed-in user, with an open invite whose code is `CODE`."""
    await create_invite(nursery, CODE)
    return await server.sign_in_user()


async def test_invitee_becomes_a_caregiver(invitee, nursery):
    await redeem_invite(invitee, CODE)

    (joined,) = (await invitee.get("/nurseries")).json()
    assert (joined["id"], joined["role"]) == (nursery.id, "caregiver")


@pytest.mark.parametrize(
    "typed_code",
    [
        "abcd-ef34",
        " ABCD EF34\n",
        "ABCD–EF34",
        "ａｂｃｄｅｆ３４",
        "ABCDEF٣٤",
        "\u200eABCDEF34",
        "A8CDEF34",
    ],
)
async def test_code_is_accepted_as_people_type_it(invitee, typed_code):
    response = await redeem_invite(invitee, typed_code)

    assert response.status_code == 200


async def test_used_code_is_invalid_for_another_user(server, invitee):
    await redeem_invite(invitee, CODE, id=REDEMPTION_ID)

    response = await redeem_invite(await server.sign_in_user(), CODE, id=REDEMPTION_ID)

    assert get_error_code(response) == "inviteInvalid"


async def test_used_code_is_invalid_when_its_user_enters_it_again(invitee):
    await redeem_invite(invitee, CODE)

    response = await redeem_invite(invitee, CODE)

    assert get_error_code(response) == "inviteInvalid"


async def test_retried_redemption_returns_the_joined_nursery(invitee, nursery):
    await redeem_invite(invitee, CODE, id=REDEMPTION_ID)

    response = await redeem_invite(invitee, CODE, id=REDEMPTION_ID)

    assert response.json()["id"] == nursery.id


async def test_concurrent_copies_of_a_redemption_all_succeed(invitee):
    responses = await asyncio.gather(
        *(redeem_invite(invitee, CODE, id=REDEMPTION_ID) for _ in range(3))
    )

    assert [response.status_code for response in responses] == [200] * 3


async def test_removed_caregiver_cannot_rejoin_with_the_same_code(user, invitee, nursery):
    await redeem_invite(invitee, CODE, id=REDEMPTION_ID)
    await user.request("DELETE", f"{nursery.path}/members/{invitee.id}")

    response = await redeem_invite(invitee, CODE, id=REDEMPTION_ID)

    assert get_error_code(response) == "inviteInvalid"


async def test_code_stays_invalid_after_its_user_deletes_the_account(server, invitee):
    await redeem_invite(invitee, CODE)
    await invitee.request("DELETE", "/me")

    response = await redeem_invite(await server.sign_in_user(), CODE)

    assert get_error_code(response) == "inviteInvalid"


async def test_code_is_invalid_after_48_hours(invitee, clock):
    clock.advance(hours=48)

    response = await redeem_invite(invitee, CODE)

    assert get_error_code(response) == "inviteInvalid"


@pytest.mark.usefixtures("invitee")
async def test_member_is_told_of_the_existing_membership(user):
    response = await redeem_invite(user, CODE)

    assert get_error_code(response) == "alreadyMember"


async def test_refused_redemption_leaves_the_invite_open(user, invitee):
    await redeem_invite(user, CODE)

    response = await redeem_invite(invitee, CODE)

    assert response.status_code == 200


async def test_concurrent_redemptions_of_one_invite_admit_one_user(server, invitee, nursery):
    invitees = [invitee, *[await server.sign_in_user() for _ in range(7)]]

    responses = await asyncio.gather(*(redeem_invite(each, CODE) for each in invitees))

    assert [get_error_code(each) for each in responses if each.is_error] == ["inviteInvalid"] * 7
    assert len(await list_member_ids(nursery)) == 2


async def test_concurrent_redemptions_stop_at_the_member_limit(server, nursery, monkeypatch):
    monkeypatch.setattr(member_service, "MAX_MEMBERS", 3)
    codes = [(await create_invite(nursery))["code"] for _ in range(5)]
    invitees = [await server.sign_in_user() for _ in codes]

    await asyncio.gather(*map(redeem_invite, invitees, codes))

    assert len(await list_member_ids(nursery)) == 3


async def test_user_joins_a_limited_number_of_nurseries(server, invitee, monkeypatch):
    monkeypatch.setattr(member_service, "MAX_JOINED_NURSERIES", 1)
    other_nursery = await (await server.sign_in_user()).pair(await server.connect_hub())
    await redeem_invite(invitee, (await create_invite(other_nursery))["code"])

    response = await redeem_invite(invitee, CODE)

    assert get_error_code(response) == "joinLimitReached"


async def test_guesses_are_rate_limited(invitee):
    for _ in range(REDEMPTIONS_PER_USER.max_count):
        await redeem_invite(invitee, "XXXXXXXX")

    response = await redeem_invite(invitee, CODE)

    assert get_error_code(response) == "rateLimited"


async def test_open_socket_of_the_invitee_gets_the_hub_status(invitee, nursery):
    socket = await invitee.open_socket()

    await redeem_invite(invitee, CODE)

    assert (await socket.receive("hub:status"))["nurseryId"] == nursery.id
