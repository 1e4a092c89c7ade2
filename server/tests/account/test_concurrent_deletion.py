"""Work for an account that starts while its deletion holds its first locks."""

import asyncio
from contextlib import asynccontextmanager
from uuid import UUID

import pytest
from sqlalchemy import text

from tests.support.clients import get_error_code
from tests.support.lullabies import request_generation
from tests.support.sockets import poll_until
from tiptoe.modules.account.service import delete_account
from tiptoe.modules.auth.service import lock_user
from tiptoe.modules.generations.worker import run_pending_generations
from tiptoe.modules.nurseries.service import lock_owner

IS_ANY_QUERY_BLOCKED = text(
    "SELECT count(*) > 0 FROM pg_stat_activity "
    "WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


@pytest.fixture(autouse=True)
def disable_scheduled_jobs(monkeypatch):
    monkeypatch.setattr("tiptoe.app.JOBS", [])


@asynccontextmanager
async def interleave_deletion(user):
    """Takes the deletion's first locks, and finishes it once the block's task waits for one."""
    database, user_id = user.server.context.database, UUID(user.id)

    async def is_any_query_blocked():
        async with database.connect() as db:
            return await db.scalar(IS_ANY_QUERY_BLOCKED)

    async with database.begin() as db:
        await lock_owner(db, user_id)
        await lock_user(db, user_id)
        yield
        await poll_until(is_any_query_blocked)
        await delete_account(db, user_id)


@pytest.mark.parametrize("composer_error", [None, RuntimeError()], ids=["completion", "refund"])
async def test_end_of_a_generation_does_not_deadlock(
    server, user, adapters, settings, composer_error
):
    adapters.composer.error = composer_error
    await user.set_entitlement("free", credits=1)
    await request_generation(user)

    async with interleave_deletion(user):
        worker = asyncio.create_task(run_pending_generations(server.context))
    await worker

    assert list(settings.media_directory.iterdir()) == []


async def test_new_generation_is_refused(user):
    await user.set_entitlement("free", credits=1)

    async with interleave_deletion(user):
        request = asyncio.create_task(request_generation(user))

    assert get_error_code(await request) == "notFound"
