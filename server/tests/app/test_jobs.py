import asyncio

import pytest
from sqlalchemy import func, select

from tests.support.server import run_server
from tiptoe.modules.auth.jobs import delete_expired_email_codes
from tiptoe.modules.auth.models import EmailCode
from tiptoe.modules.commands.jobs import delete_old_commands
from tiptoe.modules.commands.models import Command
from tiptoe.modules.hubs.jobs import announce_offline_hubs, delete_abandoned_hubs
from tiptoe.modules.pairing.jobs import delete_expired_pairing_rows
from tiptoe.modules.pairing.models import Claim
from tiptoe.modules.rate_limits.jobs import delete_expired_counters
from tiptoe.modules.rate_limits.models import RateLimitCounter
from tiptoe.scheduler import Job, run_job


async def test_exclusive_job_is_skipped_while_it_runs_elsewhere(server):
    run_count = 0
    has_started, may_finish = asyncio.Event(), asyncio.Event()

    async def count_run(_):
        nonlocal run_count
        run_count += 1
        has_started.set()
        await may_finish.wait()

    job = Job(count_run, interval_sec=1)
    first_run = asyncio.create_task(run_job(server.context, job))
    await has_started.wait()

    await run_job(server.context, job)
    may_finish.set()
    await first_run

    assert run_count == 1


async def test_restart_announces_no_offline_hub(settings, adapters, http, inbox, clock):
    async with run_server(settings, adapters, http, inbox) as server:
        user = await server.sign_in_user()
        await user.pair(await server.connect_hub())
    clock.advance(minutes=5)

    async with run_server(settings, adapters, http, inbox) as user.server:
        remote = await user.open_socket()
        await remote.discard_events()
        await announce_offline_hubs(user.server.context)
        await remote.call("clock:sync")

    assert remote.events["hub:status"] == []


@pytest.mark.parametrize(
    ("delete_rows", "model"),
    [
        (delete_expired_email_codes, EmailCode),
        (delete_old_commands, Command),
        (delete_expired_pairing_rows, Claim),
        (delete_expired_counters, RateLimitCounter),
    ],
)
async def test_cleanup_deletes_only_expired_rows(server, user, nursery, clock, delete_rows, model):
    async def count_rows_after_cleanup():
        await delete_rows(server.context)
        async with server.context.database.connect() as db:
            return await db.scalar(select(func.count()).select_from(model))

    await server.request_code(user.email)
    await user.send_command(nursery, {"type": "pause"})

    fresh_row_count = await count_rows_after_cleanup()
    clock.advance(days=2)
    expired_row_count = await count_rows_after_cleanup()

    assert fresh_row_count > 0
    assert expired_row_count == 0


@pytest.mark.parametrize(("idle_days", "expected_status"), [(6, 200), (8, 401)])
async def test_unpaired_hub_is_deleted_after_a_week(server, hub, clock, idle_days, expected_status):
    clock.advance(days=idle_days)

    await delete_abandoned_hubs(server.context)

    assert (await hub.get("/sounds")).status_code == expected_status


async def test_paired_hub_is_kept_however_long_it_is_away(server, hub, nursery, clock):
    clock.advance(days=365)

    await delete_abandoned_hubs(server.context)

    assert (await hub.get("/sounds")).status_code == 200
