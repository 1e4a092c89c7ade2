"""Many Hubs that connect, report or drop at once."""

import asyncio
from unittest.mock import AsyncMock, Mock

import pytest
from sqlalchemy import func, select
from websockets.asyncio.client import connect as connect_websocket

from benchmarks.households import HouseholdSize, create_households
from benchmarks.statements import observe_statements
from tests.support.alerts import list_push_kinds, update_nursery
from tests.support.clients import HubClient
from tests.support.sockets import HandshakeError, wait_until
from tiptoe.core.database import STATEMENT_POOL_SIZE
from tiptoe.modules.alerts.jobs import report_hub_faults
from tiptoe.modules.connections import events as connection_events
from tiptoe.modules.connections.jobs import close_unauthenticated_sockets
from tiptoe.modules.hubs.jobs import announce_offline_hubs
from tiptoe.modules.hubs.models import Hub
from tiptoe.modules.playback import events as playback_events
from tiptoe.realtime import admission
from tiptoe.realtime.admission import MAX_CONCURRENT_HANDSHAKE_COUNT
from tiptoe.socket_events import MAX_CONCURRENT_QUEUED_COUNT

HUB_COUNT = 4 * STATEMENT_POOL_SIZE


@pytest.fixture(autouse=True)
def disable_scheduled_jobs(monkeypatch):
    monkeypatch.setattr("tiptoe.app.JOBS", [])


class Blocker:
    """Holds the calls of a coroutine function until `can_continue` is set."""

    def __init__(self, monkeypatch, module, name):
        self.call_count = 0
        self.can_continue = asyncio.Event()
        self._function = getattr(module, name)
        monkeypatch.setattr(module, name, self._call)

    async def _call(self, *arguments):
        self.call_count += 1
        await self.can_continue.wait()
        return await self._function(*arguments)


@pytest.fixture
async def hubs(server):
    """Paired, and not connected."""
    context = server.context
    households = await create_households(
        context.database, context.settings.session_secret, HouseholdSize(), HUB_COUNT
    )
    return [HubClient(server, {"token": each.hub_token, "hubId": None}) for each in households]


@pytest.fixture
async def connected_hubs(hubs):
    await asyncio.gather(*(hub.connect() for hub in hubs))
    return hubs


@pytest.fixture
async def blocked_handshakes(server, hubs, monkeypatch):
    """Fills every slot with a handshake that does not finish."""
    blocker = Blocker(monkeypatch, connection_events, "enforce_rate_limit")
    connects = asyncio.gather(*(hub.connect() for hub in hubs[:MAX_CONCURRENT_HANDSHAKE_COUNT]))
    await wait_until(server.context.gateway.handshake_semaphore.locked)
    yield blocker
    blocker.can_continue.set()
    await connects


@pytest.mark.usefixtures("blocked_handshakes")
async def test_socket_is_refused_while_handshakes_are_blocked(hubs, monkeypatch):
    monkeypatch.setattr(admission, "ADMISSION_TIMEOUT_SEC", 0.05)

    with pytest.raises(HandshakeError):
        await hubs[-1].connect()


async def test_waiting_socket_is_admitted_after_the_handshakes_before_it(hubs, blocked_handshakes):
    connect = asyncio.create_task(hubs[-1].connect())

    blocked_handshakes.can_continue.set()
    await connect

    assert hubs[-1].socket.client.connected


async def test_command_is_answered_while_handshakes_are_blocked(user, nursery, blocked_handshakes):
    assert (await user.send_command(nursery, {"type": "play"})).status_code == 200


async def test_socket_that_closes_before_its_turn_is_freed(server, blocked_handshakes):
    url = server.url.replace("http", "ws", 1) + "/socket.io/?EIO=4&transport=websocket"
    with pytest.raises(TimeoutError):
        await connect_websocket(url, proxy=None, open_timeout=0.2)
    transports = server.context.gateway.server.eio.sockets
    blocked_handshakes.can_continue.set()
    await wait_until(lambda: len(transports) > MAX_CONCURRENT_HANDSHAKE_COUNT)
    await wait_until(lambda: not server.context.gateway.server.manager.pending_connect)

    await close_unauthenticated_sockets(server.context)
    await close_unauthenticated_sockets(server.context)

    assert len(transports) == MAX_CONCURRENT_HANDSHAKE_COUNT


@pytest.fixture
async def recent_overload(server, user, nursery, remote, clock, monkeypatch):
    """The Nursery's Hub has been silent for 54 s, and a socket was refused 4 s ago."""
    await update_nursery(nursery, cryAlertsEnabled=True)
    await remote.discard_events()
    for _ in range(5):
        await report_hub_faults(server.context)
        clock.advance(seconds=10)
    monkeypatch.setattr(
        admission.AdmissionMiddleware, "_try_admission", AsyncMock(return_value=False)
    )
    with pytest.raises(HandshakeError):
        await user.open_socket()
    clock.advance(seconds=4)


@pytest.mark.usefixtures("recent_overload")
async def test_overload_raises_no_offline_alert(server, user):
    await report_hub_faults(server.context)

    assert await list_push_kinds(user) == []


@pytest.mark.usefixtures("recent_overload")
async def test_overload_announces_no_offline_hub(server, remote):
    await announce_offline_hubs(server.context)

    await remote.call("clock:sync")
    assert remote.events["hub:status"] == []


@pytest.mark.usefixtures("recent_overload")
async def test_hub_that_stays_silent_after_an_overload_raises_the_alert(server, user, clock):
    for _ in range(6):
        await report_hub_faults(server.context)
        clock.advance(seconds=10)

    assert await list_push_kinds(user) == ["hubOffline"]


async def test_excess_playback_reports_wait_outside_the_database(
    server, connected_hubs, monkeypatch
):
    blocker = Blocker(monkeypatch, playback_events, "store_report")
    reports = asyncio.gather(*(hub.report_playback() for hub in connected_hubs))
    connections = server.context.gateway.connections.values()
    await wait_until(lambda: all(connection.message_count for connection in connections))

    admitted_count = blocker.call_count
    blocker.can_continue.set()

    assert (admitted_count, await reports) == (MAX_CONCURRENT_QUEUED_COUNT, [None] * HUB_COUNT)


@pytest.mark.usefixtures("connected_hubs")
async def test_mass_disconnect_takes_two_statements(server):
    gateway = server.context.gateway

    with observe_statements(on_statement := Mock()):
        await gateway.disconnect(list(gateway.connections))

    assert on_statement.call_count == 2


@pytest.mark.usefixtures("connected_hubs")
async def test_mass_disconnect_detaches_every_hub(server):
    gateway = server.context.gateway

    await gateway.disconnect(list(gateway.connections))

    async with server.context.database.connect() as db:
        assert await db.scalar(select(func.count(Hub.socket_id))) == 0
