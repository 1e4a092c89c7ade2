import asyncio
from datetime import datetime
from uuid import UUID

import pytest
from sqlalchemy import delete

from tests.support.clients import IDLE_PLAYBACK, Client
from tests.support.sockets import HandshakeError
from tiptoe.modules.auth.models import AuthSession
from tiptoe.modules.connections.jobs import recheck_connections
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


async def test_recheck_disconnects_revoked_session(server, hub):
    async with server.context.database.connect() as db:
        await db.execute(delete(AuthSession))

    await recheck_connections(server.context)

    assert await hub.socket.receive("disconnect") == "server disconnect"


async def test_recheck_disconnects_only_former_member(server, caregiver, remote):
    socket = await caregiver.open_socket()
    async with server.context.database.connect() as db:
        await db.execute(delete(Membership).where(Membership.user_id == UUID(caregiver.id)))

    await recheck_connections(server.context)

    assert await socket.receive("disconnect") == "server disconnect"
    assert "serverTime" in await remote.call("clock:sync")
