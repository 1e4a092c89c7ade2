"""The server runs in the test's process here, so that an outage can last minutes on its clock."""

import json
from contextlib import suppress
from dataclasses import replace

import pytest

from dev.stores import FakeStoreClient
from tests.support.alerts import list_push_kinds, update_nursery
from tests.support.clients import get_error_code
from tests.support.lullabies import finish_generation, request_generation
from tests.support.sockets import wait_until
from tiptoe.adapters.stores.interface import ProductId, Store
from tiptoe.core.database import UNAVAILABLE_ERRORS
from tiptoe.modules.alerts.jobs import report_hub_faults
from tiptoe.modules.generations.service import LEASE_DURATION
from tiptoe.modules.hubs.jobs import announce_offline_hubs, flush_heartbeats
from tiptoe.registry import JOBS


@pytest.fixture
def adapters(adapters, clock):
    return replace(adapters, stores={store: FakeStoreClient(store, clock) for store in Store})


@pytest.fixture(autouse=True)
def schedule_generations_only(monkeypatch):
    monkeypatch.setattr("tiptoe.app.JOBS", [job for job in JOBS if "generations" in job.name])


async def run_presence_jobs(server, clock, duration_sec):
    """The checks come before the flush, which is the order least favourable to the Hub."""
    for _ in range(duration_sec // 10):
        clock.advance(seconds=10)
        for job in (announce_offline_hubs, report_hub_faults, flush_heartbeats):
            with suppress(*UNAVAILABLE_ERRORS):
                await job(server.context)


@pytest.fixture
async def long_outage(server, postgres, clock, nursery, remote):
    """Ends with PostgreSQL back after two minutes without a stored heartbeat."""
    await update_nursery(nursery, cryAlertsEnabled=True)
    await remote.discard_events()
    await postgres.crash()
    await run_presence_jobs(server, clock, 120)
    await postgres.start()


@pytest.mark.usefixtures("long_outage")
async def test_outage_raises_no_offline_alarm(server, clock, user, remote):
    await run_presence_jobs(server, clock, 30)

    await remote.call("clock:sync")
    assert remote.events["hub:status"] == []
    assert await list_push_kinds(user) == []


@pytest.mark.usefixtures("long_outage")
async def test_hub_that_stays_silent_after_an_outage_raises_the_alarm(server, clock, user, remote):
    await run_presence_jobs(server, clock, 60)

    assert (await remote.receive("hub:status"))["hub"]["online"] is False
    assert await list_push_kinds(user) == ["hubOffline"]


async def test_heartbeat_during_an_outage_counts_afterwards(server, postgres, clock, user, nursery):
    await postgres.crash()
    clock.advance(minutes=2)
    await nursery.hub.send_heartbeat()
    await run_presence_jobs(server, clock, 10)

    await postgres.start()
    await flush_heartbeats(server.context)

    assert (await user.send_command(nursery, {"type": "play"})).status_code == 200


async def test_hub_is_disconnected_when_its_state_cannot_be_stored(postgres, hub, nursery):
    await postgres.crash()

    await hub.socket.client.emit("playback:state", hub.playback | {"revision": 1})

    assert await hub.socket.receive("disconnect") == "server disconnect"


async def test_command_during_an_outage_is_refused_and_not_sent(postgres, user, hub, nursery):
    await postgres.crash()

    response = await user.send_command(nursery, {"type": "stop"})

    assert (get_error_code(response), hub.commands) == ("serviceUnavailable", [])


async def test_stalled_query_times_out_and_the_next_succeeds(postgres, user, http):
    http.timeout = 60

    with postgres.stall():
        refusal = await user.get("/me")

    assert get_error_code(refusal) == "serviceUnavailable"
    assert (await user.get("/me")).status_code == 200


async def buy_credits(user):
    receipt = json.dumps({"transactionId": "transaction-1", "accountId": user.id})
    body = {"store": Store.APP_STORE, "productId": ProductId.CREDITS_5, "receipt": receipt}
    return await user.post("/entitlements/verify", body)


async def get_credits(user):
    return (await user.get("/me")).json()["plan"]["credits"]


async def test_granted_purchase_survives_a_crash(postgres, user):
    await buy_credits(user)

    await postgres.crash()
    await postgres.start()

    assert await get_credits(user) == 5


async def test_purchase_refused_during_an_outage_is_granted_by_its_retry(postgres, user):
    await postgres.crash()
    refusal = await buy_credits(user)

    await postgres.start()
    await buy_credits(user)

    assert (get_error_code(refusal), await get_credits(user)) == ("serviceUnavailable", 5)


async def test_generation_interrupted_by_an_outage_finishes_for_one_credit(
    postgres, clock, adapters, user_with_credit, caplog
):
    adapters.composer.can_finish.clear()
    generation_id = (await request_generation(user_with_credit)).json()["id"]
    await wait_until(lambda: adapters.composer.moods)

    await postgres.crash()
    await wait_until(lambda: generation_id in caplog.text)
    await postgres.start()
    clock.advance(seconds=LEASE_DURATION.total_seconds())
    adapters.composer.can_finish.set()

    generation = await finish_generation(user_with_credit, generation_id)
    assert (generation["status"], await get_credits(user_with_credit)) == ("done", 0)
