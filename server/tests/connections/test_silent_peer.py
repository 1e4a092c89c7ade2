import json

import pytest
from websockets.asyncio.client import connect

from tests.support.sockets import wait_until
from tiptoe.realtime import gateway

SOCKET_IO_CONNECT = "40"


@pytest.fixture
def settings(settings, monkeypatch):
    monkeypatch.setattr(gateway, "PING_INTERVAL_SEC", 1)
    monkeypatch.setattr(gateway, "PING_TIMEOUT_SEC", 1)
    return settings


async def test_socket_that_answers_no_ping_is_released(server):
    response = await server.anonymous.post("/auth/device", {"platform": "phone"})
    url = server.url.replace("http", "ws", 1) + "/socket.io/?EIO=4&transport=websocket"
    server_gateway = server.context.gateway

    async with connect(url, proxy=None) as websocket:
        await websocket.send(SOCKET_IO_CONNECT + json.dumps({"token": response.json()["token"]}))
        await wait_until(lambda: server_gateway.connections)
        websocket.transport.pause_reading()

        await wait_until(lambda: not server_gateway.server.eio.sockets)
        websocket.transport.resume_reading()

    assert server_gateway.connections == {}
