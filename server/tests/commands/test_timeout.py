import pytest

from tests.support.clients import get_error_code
from tiptoe.modules.connections.jobs import prune_ack_callbacks

PAUSE = {"type": "pause"}


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"command_timeout_sec": 0.05})


@pytest.fixture(autouse=True)
def stalled_hub(hub):
    hub.can_reply.clear()


async def test_missing_ack_fails_command(user, nursery):
    response = await user.send_command(nursery, PAUSE)

    assert (response.status_code, get_error_code(response)) == (504, "hubUnreachable")


async def test_failure_is_announced_to_room(user, nursery, remote):
    await user.send_command(nursery, PAUSE)

    ack = await remote.receive("command:ack")
    assert (ack["status"], ack["errorCode"]) == ("failed", "hubUnreachable")


async def test_timed_out_callback_is_pruned(server, user, hub, nursery):
    await user.send_command(nursery, PAUSE)

    await prune_ack_callbacks(server.context)
    await prune_ack_callbacks(server.context)

    callbacks = server.context.gateway.server.manager.callbacks[hub.socket.client.get_sid()]
    assert not any(callable(callback) for callback in callbacks.values())
