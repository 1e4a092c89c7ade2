from collections.abc import Awaitable, Callable, Iterable
from dataclasses import dataclass
from datetime import UTC

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlalchemy import func, select

from tiptoe.context import AppContext


@dataclass(frozen=True)
class Job:
    """Periodic work. Every process schedules it, so `run` must be idempotent.

    An exclusive job runs in one process at a time. The others work on their own process's memory.
    """

    run: Callable[[AppContext], Awaitable[None]]
    interval_sec: float
    is_exclusive: bool = True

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


def create_scheduler(context: AppContext, jobs: Iterable[Job]) -> AsyncIOScheduler:
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    for job in jobs:
        scheduler.add_job(
            run_job, "interval", args=(context, job), seconds=job.interval_sec, name=job.name
        )
    return scheduler
