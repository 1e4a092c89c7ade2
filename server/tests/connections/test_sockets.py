import asyncio
from datetime import datetime
from uuid import UUID

import pytest
from sqlalchemy import delete, update

from tests.support.clients import IDLE_PLAYBACK, Client
from tests.support.sockets import HandshakeError
from tiptoe.modules.auth.models import AuthSession
from tiptoe.modules.connections.jobs import recheck_connections
from tiptoe.modules.connections.models import OpenSocket
from tiptoe.modules.hubs.models import Hub
from tiptoe.modules.nurseries.models import Membership
from tiptoe.realtime.gateway import MAX_MESSAGE_BYTES
from tiptoe.socket_events import MAX_MESSAGES_PER_WINDOW


@pytest.mark.parametrize("token", [None, "not-a-token"])
async def test_handshake_without_valid_token_is_refused(server, token):
    with pytest.raises(HandshakeError, match="unauthenticated"):
        await Client(server, token).open_socket()


async def test_handshake_with_revoked_token_is_refused(user):
    await user.post("/auth/sign-out")

    with pytest.raises(HandshakeError, match="unauthenticated"):
        await user.open_socket()


async def test_origin_of_server_itself_is_accepted(user):
    socket = await user.open_socket(headers={"Origin": "https://127.0.0.1"})

    assert socket.client.connected


async def test_foreign_origin_is_refused(user):
    with pytest.raises(HandshakeError):
        await user.open_socket(headers={"Origin": "https://example.com"})


async def test_clock_sync_returns_server_time(hub, clock):
    reply = await hub.socket.call("clock:sync")

    assert datetime.fromisoformat(reply["serverTime"]) == clock.now()


async def test_unpaired_hub_gets_config_on_connect(hub):
    config = await hub.socket.receive("hub:config")

    assert (config["nursery"], config["limits"]["maxTimerMin"]) == (None, 30)


async def test_remote_gets_snapshot_on_connect(user, hub, nursery):
    await hub.report_playback(status="playing")

    socket = await user.open_socket()

    assert (await socket.receive("hub:status"))["nurseryId"] == nursery.id
    assert (await socket.receive("playback:state"))["playback"]["status"] == "playing"


async def test_non_member_receives_no_nursery_events(server, nursery):
    socket = await (await server.sign_in_user()).open_socket()

    await nursery.hub.report_playback(status="playing")

    await socket.call("clock:sync")
    assert socket.events == {}


async def test_remote_cannot_report_playback(remote):
    assert (await remote.call("playback:state", IDLE_PLAYBACK))["code"] == "forbidden"


async def test_new_hub_socket_replaces_previous_one(user, hub, nursery):
    previous_socket = hub.socket

    await hub.connect()

    await previous_socket.receive("disconnect")
    assert (await user.send_command(nursery, {"type": "pause"})).status_code == 200


async def test_oversized_message_closes_socket(hub):
    await hub.socket.client.emit("hub:status", "x" * MAX_MESSAGE_BYTES)

    assert await hub.socket.receive("disconnect") == "transport error"


async def test_message_rate_is_limited(hub):
    calls = (hub.socket.call("clock:sync") for _ in range(2 * MAX_MESSAGES_PER_WINDOW + 1))

    replies = await asyncio.gather(*calls)

    assert "rateLimited" in {reply.get("code") for reply in replies}


async def test_closed_socket_leaves_its_rooms(server, hub, remote):
    socket_id = remote.client.get_sid()

    await remote.close()

    await server.wait_for_disconnect(socket_id)
    rooms = server.context.gateway.server.manager.rooms["/"]
    assert rooms.keys() == {None, hub.socket.client.get_sid()}


@pytest.mark.parametrize(
    "statement",
    [
        pytest.param(delete(AuthSession), id="revoked session"),
        pytest.param(delete(OpenSocket), id="lost registration"),
        pytest.param(update(Hub).values(socket_id=None), id="lost attachment"),
    ],
)
async def test_recheck_disconnects_unregistered_hub(server, hub, statement):
    async with server.context.database.connect() as db:
        await db.execute(statement)

    await recheck_connections(server.context)

    assert await hub.socket.receive("disconnect") == "server disconnect"


async def test_recheck_keeps_registered_hub(server, hub):
    await recheck_connections(server.context)

    assert "serverTime" in await hub.socket.call("clock:sync")


async def test_recheck_disconnects_only_former_member(server, caregiver, remote):
    socket = await caregiver.open_socket()
    async with server.context.database.connect() as db:
        await db.execute(delete(Membership).where(Membership.user_id == UUID(caregiver.id)))

    await recheck_connections(server.context)

    assert await socket.receive("disconnect") == "server disconnect"
    assert "serverTime" in await remote.call("clock:sync")
