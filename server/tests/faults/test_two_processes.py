"""The Hub is connected to one server process, and its owner to the other."""

import asyncio
import signal
from datetime import UTC, datetime

import pytest

from tests.support.alerts import report_cry, update_nursery
from tests.support.clients import get_error_code
from tests.support.lullabies import request_generation
from tests.support.sockets import poll_until, wait_until
from tiptoe.modules.auth.router import CODES_PER_EMAIL
from tiptoe.realtime.gateway import Gateway
from tiptoe.realtime.schemas import EmptyPayload

FAULT_CHECK_INTERVAL_SEC = 5


@pytest.fixture
async def servers(start_process, redis):
    return await asyncio.gather(*(start_process(REDIS_URL=redis.url) for _ in range(2)))


@pytest.fixture
def server(servers):
    return servers[0]


@pytest.fixture
async def hub(servers):
    return await servers[1].connect_hub()


async def wait_until_ready(servers):
    for server in servers:
        await poll_until(server.is_ready)


async def test_rate_limit_is_shared(servers):
    statuses = []
    for index in range(CODES_PER_EMAIL.max_count + 1):
        client = servers[index % 2].anonymous
        response = await client.post("/auth/email/request", {"email": "parent@example.com"})
        statuses.append(response.status_code)

    assert statuses == [204] * CODES_PER_EMAIL.max_count + [429]


async def test_alert_limit_holds_when_the_hub_changes_process(server, hub, nursery, remote):
    await update_nursery(nursery, cryAlertsEnabled=True)
    await report_cry(hub, datetime.now(UTC))
    await remote.receive("cry:alert")
    hub.server = server
    await hub.connect()

    reply = await report_cry(hub, datetime.now(UTC))

    await remote.call("clock:sync")
    assert (reply["code"], len(remote.events["cry:alert"])) == ("rateLimited", 1)


async def test_fault_alerts_once(hub, nursery, remote):
    await update_nursery(nursery, cryAlertsEnabled=True)

    await hub.send_heartbeat(cryDetection="lost")
    await remote.receive("status:alert")
    await asyncio.sleep(FAULT_CHECK_INTERVAL_SEC + 1)

    assert len(remote.events["status:alert"]) == 1


async def test_generation_is_claimed_by_one_worker(user_with_credit, query_value):
    await request_generation(user_with_credit)

    await poll_until(lambda: query_value("SELECT progress > 0 FROM generation_jobs"), 120)

    assert await query_value("SELECT attempt_count FROM generation_jobs") == 1


async def test_hub_of_a_killed_process_is_reached_through_the_other(servers, user, hub, nursery):
    await servers[1].kill()
    hub.server = servers[0]
    await hub.connect()

    assert (await user.send_command(nursery, {"type": "play"})).status_code == 200


async def test_change_during_a_redis_outage_reaches_the_hub(servers, redis, hub, nursery):
    await redis.kill()
    await update_nursery(nursery, cryAlertsEnabled=True)

    await redis.start()
    await hub.socket.receive("disconnect")
    await hub.connect()

    assert (await hub.socket.receive("hub:config"))["cryAlertsEnabled"] is True


async def test_commands_cross_processes_after_a_redis_restart(servers, redis, user, hub, nursery):
    await redis.kill()
    await redis.start()

    await hub.socket.receive("disconnect")
    await hub.connect()
    await wait_until_ready(servers)

    assert (await user.send_command(nursery, {"type": "play"})).status_code == 200


async def test_stalled_redis_fails_readiness_and_commands(server, redis, user, nursery):
    redis.send_signal(signal.SIGSTOP)

    response = await user.send_command(nursery, {"type": "play"})

    assert (get_error_code(response), await server.is_ready()) == ("hubUnreachable", False)


async def test_burst_of_events_crosses_processes(settings, redis, remote):
    gateway = Gateway(settings.model_copy(update={"redis_url": redis.url}))
    socket_id, event_count = remote.client.get_sid(), 300

    await asyncio.gather(
        *(gateway.emit_to_socket(socket_id, "burst", EmptyPayload()) for _ in range(event_count))
    )

    await wait_until(lambda: len(remote.events["burst"]) == event_count)
    assert remote.events["burst"] == [{}] * event_count
