import pytest

from tests.support.clients import get_error_code
from tests.support.invites import list_member_ids
from tests.support.server import run_server
from tiptoe.modules.connections.jobs import recheck_connections


async def remove_member(nursery, member):
    return await nursery.owner.request("DELETE", f"{nursery.path}/members/{member.id}")


@pytest.fixture
async def caregiver_socket(caregiver):
    socket = await caregiver.open_socket()
    await socket.discard_events()
    return socket


async def test_members_are_listed_with_the_owner_first(user, caregiver, nursery):
    members = (await user.get(f"{nursery.path}/members")).json()

    assert [(member["email"], member["role"]) for member in members] == [
        (user.email, "owner"),
        (caregiver.email, "caregiver"),
    ]


async def test_removed_caregiver_cannot_send_commands(caregiver, nursery):
    await remove_member(nursery, caregiver)

    response = await caregiver.send_command(nursery, {"type": "play"})

    assert get_error_code(response) == "nurseryNotFound"


async def test_removal_disconnects_the_caregiver(caregiver, caregiver_socket, nursery):
    await remove_member(nursery, caregiver)

    assert await caregiver_socket.receive("disconnect") == "server disconnect"


async def test_removal_makes_the_caregiver_refetch(caregiver, caregiver_socket, nursery):
    await remove_member(nursery, caregiver)

    assert await caregiver_socket.receive("nursery:changed") == {"nurseryId": nursery.id}


async def test_removed_caregiver_gets_no_state_after_reconnecting(caregiver, hub, nursery):
    await remove_member(nursery, caregiver)
    socket = await caregiver.open_socket()

    await hub.report_playback(status="playing")

    await socket.call("clock:sync")
    assert socket.events["playback:state"] == []


async def test_removal_reaches_another_process_without_redis(
    settings, adapters, http, inbox, caregiver, nursery
):
    async with run_server(settings, adapters, http, inbox) as other_server:
        caregiver.server = other_server
        socket = await caregiver.open_socket()
        await remove_member(nursery, caregiver)

        await recheck_connections(other_server.context)

        assert await socket.receive("disconnect") == "server disconnect"


async def test_removal_leaves_other_memberships(server, caregiver, nursery):
    own_nursery = await caregiver.pair(await server.connect_hub())

    await remove_member(nursery, caregiver)

    assert await list_member_ids(own_nursery) == [caregiver.id]


async def test_caregiver_leaves(user, caregiver, nursery):
    await caregiver.post(f"{nursery.path}/leave")

    assert await list_member_ids(nursery) == [user.id]


async def test_owner_is_notified_when_a_caregiver_leaves(caregiver, nursery, remote):
    await caregiver.post(f"{nursery.path}/leave")

    assert await remote.receive("nursery:changed") == {"nurseryId": nursery.id}


async def test_owner_cannot_leave(user, nursery):
    response = await user.post(f"{nursery.path}/leave")

    assert get_error_code(response) == "ownerCannotLeave"
