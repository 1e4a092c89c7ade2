import asyncio
import socket
from contextlib import ExitStack
from unittest.mock import Mock

import pytest
import uvicorn
import uvloop

from tiptoe.server import LISTENER_COUNT, bind_listeners


@pytest.fixture
def listeners():
    config = uvicorn.Config(None, host="127.0.0.1", port=0, log_config=None)
    with ExitStack() as stack:
        yield [stack.enter_context(listener) for listener in bind_listeners(config)]


async def count_accepts_of_one_iteration(listeners):
    loop, create_protocol = asyncio.get_running_loop(), Mock(side_effect=asyncio.Protocol)
    address = listeners[0].getsockname()
    with ExitStack() as stack:
        for listener in listeners:
            stack.callback((await loop.create_server(create_protocol, sock=listener)).close)
        for _ in range(LISTENER_COUNT):
            stack.enter_context(socket.create_connection(address))
        await asyncio.sleep(0)
        return create_protocol.call_count


def test_waiting_connections_are_accepted_together(listeners):
    assert uvloop.run(count_accepts_of_one_iteration(listeners)) == LISTENER_COUNT


def test_child_process_inherits_no_listener(listeners):
    assert not any(listener.get_inheritable() for listener in listeners)
