import asyncio
import logging
import random
from collections.abc import AsyncIterator, Awaitable, Callable, Iterable
from contextlib import asynccontextmanager, suppress
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlalchemy import func, select

from tiptoe.context import AppContext
from tiptoe.core.database import UNAVAILABLE_ERRORS

# An hourly job then runs between frequent restarts too.
MAX_FIRST_RUN_DELAY_SEC = 300

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class Job:
    """Periodic work. Every process schedules it, so `run` must be idempotent.

    An exclusive job runs in one process at a time. The others work on their own process's memory.
    """

    run: Callable[[AppContext], Awaitable[None]]
    interval_sec: float
    is_exclusive: bool = True
    # A run that is due while this many are under way in the process is skipped.
    max_run_count: int = 1

    @property
    def name(self) -> str:
        return f"{self.run.__module__}.{self.run.__name__}"


async def run_job(context: AppContext, job: Job) -> None:
    if not job.is_exclusive:
        await job.run(context)
        return
    async with context.database.begin() as db:
        if await db.scalar(select(func.pg_try_advisory_xact_lock(func.hashtext(job.name)))):
            await job.run(context)


async def _run_and_log_errors(context: AppContext, job: Job) -> None:
    try:
        await run_job(context, job)
    except UNAVAILABLE_ERRORS as error:
        logger.warning("Job %s found a dependency unavailable: %r", job.name, error)
    except Exception:
        logger.exception("Job %s failed", job.name)


@asynccontextmanager
async def schedule_jobs(context: AppContext, jobs: Iterable[Job]) -> AsyncIterator[None]:
    """Runs `jobs` during the block. On leaving it, cancels the runs under way and awaits them."""
    runs: set[asyncio.Task[None]] = set()

    async def start_run(job: Job) -> None:
        run = asyncio.create_task(_run_and_log_errors(context, job))
        runs.add(run)
        run.add_done_callback(runs.discard)
        # APScheduler cancels its tasks at shutdown, awaits none, and logs each as a failure.
        with suppress(asyncio.CancelledError):
            await run

    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    for job in jobs:
        # Jobs that all came due together would hold up the requests of that moment.
        first_delay_sec = min(job.interval_sec, MAX_FIRST_RUN_DELAY_SEC) * random.uniform(0.5, 1)
        scheduler.add_job(
            start_run,
            "interval",
            args=(job,),
            seconds=job.interval_sec,
            name=job.name,
            max_instances=job.max_run_count,
            next_run_time=datetime.now(UTC) + timedelta(seconds=first_delay_sec),
        )
    scheduler.start()
    yield
    scheduler.shutdown()
    await asyncio.gather(*runs, return_exceptions=True)
