import asyncio
from datetime import datetime, timedelta
from uuid import uuid4

import pytest

from tests.support.clients import get_error_code
from tests.support.sockets import wait_until

PLAY = {"type": "play", "soundId": "white-noise"}
PAUSE = {"type": "pause"}
ADD_TIME = {"type": "addTime", "minutes": 15}


async def test_command_reaches_hub_and_returns_its_state(user, hub, nursery):
    response = await user.send_command(nursery, PLAY)

    assert [command["action"] for command in hub.commands] == [PLAY]
    assert response.json()["playback"]["status"] == "playing"


async def test_command_names_its_sender(caregiver, hub, nursery):
    await caregiver.send_command(nursery, {"type": "next"})

    assert hub.commands[0]["userId"] == caregiver.id


async def test_acked_state_is_stored(user, nursery):
    response = await user.send_command(nursery, PLAY)

    assert (await user.get_state(nursery))["playback"] == response.json()["playback"]


async def test_caregiver_command_is_announced_to_other_members(caregiver, nursery, remote):
    await caregiver.send_command(nursery, PLAY)

    assert (await remote.receive("command:ack"))["status"] == "acked"
    assert (await remote.receive("playback:state"))["playback"]["status"] == "playing"


async def test_command_returns_state_that_hub_reported_before_its_ack(user, hub, nursery):
    await hub.report_playback(status="playing")
    hub.reply = {"playback": hub.playback}

    response = await user.send_command(nursery, PLAY)

    assert response.json()["playback"] == (await user.get_state(nursery))["playback"]


async def test_deadline_falls_before_ack_timeout(user, hub, nursery, clock):
    await user.send_command(nursery, PAUSE)

    deadline = datetime.fromisoformat(hub.commands[0]["deadline"])
    assert deadline == clock.now() + timedelta(seconds=3.5)


@pytest.mark.parametrize(("requested_sec", "expected_sec"), [(1, 1), (60, 3.5)])
async def test_client_deadline_can_only_shorten(
    user, hub, nursery, clock, requested_sec, expected_sec
):
    requested_deadline = clock.now() + timedelta(seconds=requested_sec)

    await user.send_command(nursery, PAUSE, deadline=requested_deadline.isoformat())

    deadline = datetime.fromisoformat(hub.commands[0]["deadline"])
    assert deadline == clock.now() + timedelta(seconds=expected_sec)


async def test_request_arriving_after_its_deadline_is_not_sent(user, hub, nursery, clock):
    deadline = clock.now().isoformat()
    clock.advance(seconds=15)

    response = await user.send_command(nursery, PAUSE, deadline=deadline)

    assert get_error_code(response) == "hubUnreachable"
    assert hub.commands == []


async def test_command_to_disconnected_hub_is_not_queued(user, hub, nursery):
    await hub.disconnect()

    response = await user.send_command(nursery, PAUSE)
    await hub.connect()
    await user.send_command(nursery, PLAY)

    assert get_error_code(response) == "hubUnreachable"
    assert [command["action"] for command in hub.commands] == [PLAY]


async def test_command_to_silent_hub_is_not_sent(user, hub, nursery, clock):
    clock.advance(seconds=31)

    response = await user.send_command(nursery, PAUSE)

    assert get_error_code(response) == "hubUnreachable"
    assert hub.commands == []


async def test_command_to_nursery_without_hub_is_refused(user, hub, nursery):
    await hub.post("/pair/unpair")

    response = await user.send_command(nursery, PAUSE)

    assert get_error_code(response) == "hubNotPaired"


@pytest.mark.parametrize(
    ("reply", "expected_code"),
    [
        ({"errorCode": "addTimeInAllNight"}, "addTimeInAllNight"),
        ({"errorCode": "commandExpired"}, "hubUnreachable"),
        ({"errorCode": "unauthenticated"}, "playbackFailed"),
        ({"playback": {"status": "playing"}}, "playbackFailed"),
    ],
)
async def test_hub_refusal_becomes_error_code(user, hub, nursery, reply, expected_code):
    hub.reply = reply

    response = await user.send_command(nursery, ADD_TIME)

    assert get_error_code(response) == expected_code


async def test_no_database_connection_is_held_while_waiting(server, user, hub, nursery, settings):
    hub.can_reply.clear()
    command_count = settings.database_pool_size + 1
    commands = asyncio.gather(*(user.send_command(nursery, PAUSE) for _ in range(command_count)))

    await wait_until(lambda: len(hub.commands) == command_count)
    hub.can_reply.set()

    assert {response.status_code for response in await commands} == {200}


async def test_retry_adds_time_once(user, hub, nursery):
    command_id = str(uuid4())
    first = await user.send_command(nursery, ADD_TIME, id=command_id)

    retry = await user.send_command(nursery, ADD_TIME, id=command_id)

    assert len(hub.commands) == 1
    assert retry.json() == first.json()


async def test_retry_in_flight_shares_first_outcome(user, hub, nursery):
    command_id = str(uuid4())
    hub.can_reply.clear()
    requests = asyncio.gather(
        *(user.send_command(nursery, ADD_TIME, id=command_id) for _ in range(3))
    )

    await wait_until(lambda: hub.commands)
    await user.get_state(nursery)
    hub.can_reply.set()

    assert [response.status_code for response in await requests] == [200, 200, 200]
    assert len(hub.commands) == 1


async def test_retry_of_failed_command_stays_failed(user, hub, nursery):
    command_id = str(uuid4())
    await hub.disconnect()
    await user.send_command(nursery, PAUSE, id=command_id)
    await hub.connect()

    retry = await user.send_command(nursery, PAUSE, id=command_id)

    assert get_error_code(retry) == "hubUnreachable"
    assert hub.commands == []


async def test_id_of_another_command_is_refused(user, nursery):
    command_id = str(uuid4())
    await user.send_command(nursery, PLAY, id=command_id)

    response = await user.send_command(nursery, PAUSE, id=command_id)

    assert get_error_code(response) == "commandIdConflict"
