import asyncio
from dataclasses import replace
from uuid import uuid4

import pytest

from tests.support.clients import get_error_code
from tests.support.composer import FakeComposer
from tests.support.lullabies import (
    create_lullaby,
    finish_generation,
    request_generation,
    wait_for_generation,
)
from tests.support.server import run_server
from tests.support.sockets import wait_until
from tiptoe.modules.generations import service
from tiptoe.modules.generations.jobs import WORKER_COUNT, sweep_generations
from tiptoe.modules.generations.models import GenerationJob
from tiptoe.modules.generations.worker import run_pending_generations


@pytest.fixture
def composer(adapters):
    return adapters.composer


@pytest.fixture
async def user(user):
    await user.set_entitlement("free", credits=1)
    return user


async def get_credits(user):
    return (await user.get("/me")).json()["plan"]["credits"]


async def insert_claimed_job(user, attempt_count):
    """Leaves what a worker leaves when its process dies: a debit and a leased job."""
    context = user.server.context
    await user.set_entitlement("free", credits=0)
    job = GenerationJob(
        id=uuid4(),
        user_id=user.id,
        mood="Soft rain",
        created_at=context.now(),
        attempt_count=attempt_count,
        lease_expires_at=context.now() + service.LEASE_DURATION,
    )
    async with context.database.begin() as db:
        db.add(job)
    return job


def expire_leases(clock):
    clock.advance(seconds=service.LEASE_DURATION.total_seconds())


async def test_generation_costs_one_credit_and_saves_a_lullaby(user):
    generation = await finish_generation(user, (await request_generation(user)).json()["id"])

    sound = (await user.get(f"/sounds/{generation['soundId']}")).json()
    assert (sound["source"], sound["title"]) == ("generated", "Moonlit Lullaby")
    assert await get_credits(user) == 0


async def test_generation_is_blocked_without_credits(user):
    await user.set_entitlement("lifetime", credits=0)

    assert get_error_code(await request_generation(user)) == "noCredits"
    assert (await user.get("/generations")).json() == []


async def test_ten_simultaneous_requests_with_one_credit_start_one_job(user):
    responses = await asyncio.gather(*(request_generation(user) for _ in range(10)))

    assert sorted(response.status_code for response in responses) == [202] + [402] * 9
    assert len((await user.get("/generations")).json()) == 1


async def test_repeated_request_is_debited_once(user):
    await user.set_entitlement("free", credits=5)
    generation_id = str(uuid4())

    await asyncio.gather(*(request_generation(user, "Soft rain", generation_id) for _ in range(3)))

    assert await get_credits(user) == 4


@pytest.mark.parametrize("mood", ["rain", "  rain \n", "a" * 201, "🌙" * 4, "rain\0fall"])
async def test_invalid_mood_costs_nothing(user, mood):
    assert get_error_code(await request_generation(user, mood)) == "invalidRequest"
    assert await get_credits(user) == 1


@pytest.mark.parametrize(
    ("mood", "expected_mood"),
    [(" soft\nrain\t ", "soft rain"), ("👩‍👧" * 200, "👩‍👧" * 200)],
    ids=["line breaks", "200 emoji"],
)
async def test_mood_is_accepted_as_typed(user, mood, expected_mood):
    assert (await request_generation(user, mood)).json()["mood"] == expected_mood


async def test_full_library_costs_nothing(user, monkeypatch):
    monkeypatch.setattr(service, "MAX_LULLABY_COUNT", 1)
    await create_lullaby(user)
    await user.set_entitlement("free", credits=1)

    assert get_error_code(await request_generation(user)) == "soundLimitReached"
    assert await get_credits(user) == 1


async def test_generation_is_private(server, user):
    generation_id = (await request_generation(user)).json()["id"]
    non_member = await server.sign_in_user()

    assert get_error_code(await non_member.get(f"/generations/{generation_id}")) == "notFound"


async def test_progress_comes_from_the_composer(user, composer):
    composer.can_finish.clear()
    generation_id = (await request_generation(user)).json()["id"]

    generation = await wait_for_generation(user, generation_id, lambda job: job["progress"] > 0)

    assert (generation["status"], generation["progress"]) == ("pending", 0.5)


async def test_only_a_bounded_number_of_jobs_run_at_once(user, composer):
    composer.can_finish.clear()
    await user.set_entitlement("free", credits=5)
    responses = [await request_generation(user) for _ in range(5)]

    await wait_until(lambda: len(composer.moods) >= WORKER_COUNT)
    generations = [
        (await user.get(f"/generations/{response.json()['id']}")).json() for response in responses
    ]

    assert {generation["status"] for generation in generations} == {"pending"}
    assert len(composer.moods) == WORKER_COUNT


async def test_failed_job_is_refunded_once(server, user, composer, clock, settings):
    composer.error = RuntimeError("Out of memory")
    generation = await finish_generation(user, (await request_generation(user)).json()["id"])

    clock.advance(seconds=service.MAX_PENDING_AGE.total_seconds())
    await sweep_generations(server.context)

    assert (generation["status"], await get_credits(user)) == ("failed", 1)
    assert list(settings.media_directory.iterdir()) == []


async def test_leased_job_is_not_run_twice(server, user, composer):
    await insert_claimed_job(user, attempt_count=1)

    await run_pending_generations(server.context)

    assert composer.moods == []


async def test_job_continues_after_a_restart(settings, adapters, http, inbox, clock):
    adapters.composer.can_finish.clear()
    async with run_server(settings, adapters, http, inbox) as first_server:
        user = await first_server.sign_in_user()
        await user.set_entitlement("free", credits=1)
        generation_id = (await request_generation(user)).json()["id"]
        await wait_until(lambda: adapters.composer.moods)

    async with run_server(
        settings, replace(adapters, composer=FakeComposer()), http, inbox
    ) as user.server:
        expire_leases(clock)
        generation = await finish_generation(user, generation_id)

        assert (generation["status"], await get_credits(user)) == ("done", 0)


async def test_abandoned_jobs_are_refunded_once_each(server, user, clock):
    for _ in range(2):
        await insert_claimed_job(user, service.MAX_ATTEMPT_COUNT)
    expire_leases(clock)

    await asyncio.gather(*(sweep_generations(server.context) for _ in range(3)))

    assert await get_credits(user) == 2


async def test_worker_that_lost_its_lease_cannot_refund(server, user, composer, clock):
    composer.can_finish.clear()
    stale_job = await insert_claimed_job(user, attempt_count=1)
    expire_leases(clock)
    await wait_until(lambda: composer.moods)

    async with server.context.database.connect() as db:
        await service.fail_job(db, stale_job)

    assert await get_credits(user) == 0
