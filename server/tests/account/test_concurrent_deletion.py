import asyncio
from contextlib import asynccontextmanager
from uuid import UUID, uuid4

import pytest
from sqlalchemy import text

from tests.support.clients import get_error_code
from tests.support.lullabies import request_generation
from tests.support.sockets import poll_until
from tiptoe.modules.account.service import delete_account
from tiptoe.modules.auth.service import block_user_deletion, lock_user
from tiptoe.modules.generations.schemas import GenerationRequest
from tiptoe.modules.generations.service import create_job
from tiptoe.modules.generations.worker import run_pending_generations

IS_ANY_QUERY_BLOCKED = text(
    "SELECT count(*) > 0 FROM pg_stat_activity "
    "WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


@pytest.fixture(autouse=True)
def disable_scheduled_jobs(monkeypatch):
    monkeypatch.setattr("tiptoe.app.JOBS", [])


async def wait_for_blocked_query(database):
    async with database.connect() as db:
        await poll_until(lambda: db.scalar(IS_ANY_QUERY_BLOCKED))


@asynccontextmanager
async def interleave_deletion(user):
    """Takes the deletion's first lock, and finishes it once the block's task waits for a lock."""
    database = user.server.context.database
    async with database.begin() as db:
        await lock_user(db, UUID(user.id))
        yield
        await wait_for_blocked_query(database)
        await delete_account(db, UUID(user.id))


async def test_lullaby_that_finishes_during_a_deletion_is_discarded(server, user, settings):
    await user.set_entitlement("free", credits=1)
    await request_generation(user)

    async with interleave_deletion(user):
        worker = asyncio.create_task(run_pending_generations(server.context))
    await worker

    assert list(settings.media_directory.iterdir()) == []


async def test_generation_requested_during_a_deletion_is_refused(user):
    await user.set_entitlement("free", credits=1)

    async with interleave_deletion(user):
        request = asyncio.create_task(request_generation(user))

    assert get_error_code(await request) == "notFound"


async def test_deletion_waits_for_a_generation_that_is_being_created(server, user, clock):
    await user.set_entitlement(tier="free", credits=1)
    request = GenerationRequest(id=uuid4(), mood="Soft rain")

    async with server.context.database.begin() as db:
        await block_user_deletion(db, UUID(user.id))
        deletion = asyncio.create_task(user.request("DELETE", "/me"))
        await wait_for_blocked_query(server.context.database)
        await create_job(db, UUID(user.id), request, clock.now())

    assert (await deletion).status_code == 204
