import asyncio
from datetime import timedelta

import pytest

from tests.support.clients import get_error_code

PAUSE = {"type": "pause"}


@pytest.fixture
async def extension(user):
    return await user.create_extension()


async def test_extension_command_reaches_hub(extension, hub, nursery):
    response = await extension.send_command(nursery, PAUSE)

    assert response.json()["playback"]["status"] == "paused"
    assert [command["action"] for command in hub.commands] == [PAUSE]


async def test_command_that_arrives_after_its_deadline_is_not_sent(server, extension, hub, nursery):
    deadline = server.context.now() - timedelta(seconds=1)

    response = await extension.send_command(nursery, PAUSE, deadline=deadline.isoformat())

    assert get_error_code(response) == "hubUnreachable"
    assert hub.commands == []


async def test_concurrent_requests_share_one_extension_session(user):
    extensions = await asyncio.gather(*(user.create_extension() for _ in range(4)))

    assert len({extension.token for extension in extensions}) == 1


async def test_sign_out_revokes_extension_token(user, extension, nursery):
    await user.post("/auth/sign-out")

    assert get_error_code(await extension.send_command(nursery, PAUSE)) == "unauthenticated"


async def test_sign_out_on_another_phone_keeps_extension_token(server, user, extension, nursery):
    other_phone = await server.sign_in_user(user.email)
    await other_phone.create_extension()

    await other_phone.post("/auth/sign-out")

    assert (await extension.get(f"{nursery.path}/state")).status_code == 200


async def test_extension_loses_nursery_that_its_user_has_left(caregiver, nursery):
    extension = await caregiver.create_extension()

    await caregiver.post(f"{nursery.path}/leave")

    assert get_error_code(await extension.send_command(nursery, PAUSE)) == "nurseryNotFound"


async def test_command_result_says_that_hub_is_muted(extension, hub, nursery, remote):
    await hub.send_heartbeat(isMuted=True)
    await remote.receive("hub:status", lambda event: event["hub"]["isMuted"])

    response = await extension.send_command(nursery, {"type": "play"})

    assert response.json()["hub"]["isMuted"] is True
