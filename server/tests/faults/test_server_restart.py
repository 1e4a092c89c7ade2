import asyncio
import json
import signal

import pytest

from tests.support.lullabies import request_generation
from tests.support.sockets import poll_until, wait_until

COMPOSITION_TIMEOUT_SEC = 180


@pytest.fixture
async def server(start_process):
    return await start_process()


async def test_playback_is_controllable_after_a_kill(server, user, hub, nursery):
    await user.send_command(nursery, {"type": "play"})

    await server.kill()
    await server.start()
    restored_state = await user.get_state(nursery)
    await hub.connect()
    response = await user.send_command(nursery, {"type": "pause"})

    assert restored_state["playback"]["status"] == "playing"
    assert response.json()["playback"]["status"] == "paused"


async def test_generation_finishes_for_one_credit_after_a_kill(
    server, user_with_credit, query_value
):
    user = user_with_credit
    generation_id = (await request_generation(user)).json()["id"]
    await poll_until(lambda: query_value("SELECT attempt_count FROM generation_jobs"))

    await server.kill()
    await query_value("UPDATE generation_jobs SET lease_expires_at = now()")
    await server.start()
    await poll_until(
        lambda: query_value("SELECT status <> 'pending' FROM generation_jobs"),
        COMPOSITION_TIMEOUT_SEC,
    )

    generation = (await user.get(f"/generations/{generation_id}")).json()
    sound = (await user.get(f"/sounds/{generation['soundId']}")).json()
    assert (await user.get(sound["audioUrl"])).status_code == 200
    assert await query_value("SELECT attempt_count FROM generation_jobs") == 2
    assert (await user.get("/me")).json()["plan"]["credits"] == 0


async def test_command_in_flight_is_answered_during_shutdown(server, user, hub, nursery):
    hub.can_reply.clear()
    command = asyncio.create_task(user.send_command(nursery, {"type": "play"}))
    await wait_until(lambda: hub.commands)

    server.send_signal(signal.SIGTERM)
    await poll_until(server.is_refusing_connections)
    await asyncio.sleep(0.3)
    hub.can_reply.set()

    assert (await command).json()["playback"]["status"] == "playing"


async def test_shutdown_during_a_generation_logs_no_error(server, user_with_credit, query_value):
    await request_generation(user_with_credit)
    await poll_until(lambda: query_value("SELECT attempt_count FROM generation_jobs"))

    server.send_signal(signal.SIGTERM)
    await server.wait()

    entries = [json.loads(line) for line in server.log_path.read_text().splitlines()]
    assert [entry for entry in entries if entry["level"] != "INFO"] == []
    assert await query_value("SELECT status FROM generation_jobs") == "pending"
