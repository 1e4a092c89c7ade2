import asyncio

import pytest

from tests.support.clients import get_error_code
from tests.support.invites import create_invite, list_member_ids, redeem_invite
from tests.support.sockets import HandshakeError


async def delete_nursery(nursery):
    (await nursery.owner.request("DELETE", nursery.path)).raise_for_status()


async def revoke_hub(nursery):
    (await nursery.owner.request("DELETE", f"{nursery.path}/hub")).raise_for_status()


async def test_concurrent_claims_stop_at_the_free_limit(server, user):
    codes = [await (await server.connect_hub()).reserve_code() for _ in range(4)]

    responses = await asyncio.gather(*map(user.claim, codes))

    refusals = [get_error_code(response) for response in responses if response.is_error]
    assert refusals == ["nurseryLimitReached"] * 3
    assert len((await user.get("/nurseries")).json()) == 1


async def test_deletion_makes_room_to_pair_the_same_hub_again(user, hub, nursery):
    await delete_nursery(nursery)

    response = await user.claim(await hub.reserve_code())

    assert response.json()["status"] == "linked"


async def test_deletion_unpairs_the_hub_without_a_command(hub, nursery):
    await hub.socket.discard_events()

    await delete_nursery(nursery)

    assert (await hub.socket.receive("hub:config"))["nursery"] is None
    assert hub.commands == []


async def test_deletion_makes_caregivers_refetch(caregiver, nursery):
    socket = await caregiver.open_socket()

    await delete_nursery(nursery)

    assert await socket.receive("nursery:changed") == {"nurseryId": nursery.id}


async def test_deletion_invalidates_open_invites(server, nursery):
    invite = await create_invite(nursery)
    await delete_nursery(nursery)

    response = await redeem_invite(await server.sign_in_user(), invite["code"])

    assert get_error_code(response) == "inviteInvalid"


async def test_revocation_disconnects_the_hub_without_a_command(hub, nursery):
    await revoke_hub(nursery)

    assert await hub.socket.receive("disconnect") == "server disconnect"
    assert hub.commands == []


async def test_revoked_hub_loses_api_access(hub, nursery):
    await revoke_hub(nursery)

    assert get_error_code(await hub.get("/sounds")) == "unauthenticated"


async def test_hub_revoked_while_offline_cannot_reconnect(hub, nursery):
    await hub.disconnect()
    await revoke_hub(nursery)

    with pytest.raises(HandshakeError, match="unauthenticated"):
        await hub.connect()


async def test_revocation_tells_remotes_that_there_is_no_hub(nursery, remote):
    await revoke_hub(nursery)

    assert await remote.receive("hub:status", lambda event: event["hub"] is None)


async def test_replacement_hub_keeps_settings_and_members(server, user, caregiver, nursery):
    await user.patch(nursery.path, {"fadeSec": 120})
    await revoke_hub(nursery)

    await user.pair(await server.connect_hub(), nurseryId=nursery.id)

    (details,) = (await user.get("/nurseries")).json()
    assert (details["id"], details["hasHub"], details["fadeSec"]) == (nursery.id, True, 120)
    assert await list_member_ids(nursery) == [user.id, caregiver.id]
