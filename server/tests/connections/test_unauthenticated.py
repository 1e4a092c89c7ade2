import aiohttp
import pytest

from tests.support.sockets import WAIT_TIMEOUT_SEC
from tiptoe.modules.connections.jobs import close_unauthenticated_sockets


@pytest.fixture(autouse=True)
def disable_scheduled_jobs(monkeypatch):
    monkeypatch.setattr("tiptoe.app.JOBS", [])


@pytest.fixture
async def websocket(server):
    """A WebSocket that Engine.IO has opened, with no Socket.IO handshake yet."""
    url = f"{server.url}/socket.io/?EIO=4&transport=websocket"
    async with aiohttp.ClientSession() as session, session.ws_connect(url) as websocket:
        await websocket.receive(WAIT_TIMEOUT_SEC)
        yield websocket


async def exchange_handshake(websocket, token):
    await websocket.send_str(f'40{{"token":"{token}"}}')
    return await websocket.receive_str(timeout=WAIT_TIMEOUT_SEC)


async def run_job_twice(server):
    for _ in range(2):
        await close_unauthenticated_sockets(server.context)


async def test_websocket_without_handshake_is_closed(server, websocket):
    await run_job_twice(server)

    assert (await websocket.receive(WAIT_TIMEOUT_SEC)).type is aiohttp.WSMsgType.CLOSE


async def test_websocket_with_refused_handshake_is_closed(server, websocket):
    await exchange_handshake(websocket, "invalid")

    await run_job_twice(server)

    assert (await websocket.receive(WAIT_TIMEOUT_SEC)).type is aiohttp.WSMsgType.CLOSE


async def test_new_websocket_has_one_interval_for_its_handshake(server, user, websocket):
    await close_unauthenticated_sockets(server.context)

    assert (await exchange_handshake(websocket, user.token)).startswith('40{"sid"')


async def test_authenticated_socket_stays_open(server, hub):
    await run_job_twice(server)

    assert "serverTime" in await hub.socket.call("clock:sync")
