from sqlalchemy import delete

from tiptoe.context import AppContext
from tiptoe.modules.rate_limits.models import RateLimitCounter
from tiptoe.scheduler import Job


async def delete_expired_counters(context: AppContext) -> None:
    async with context.database.connect() as db:
        await db.execute(
            delete(RateLimitCounter).where(RateLimitCounter.expires_at <= context.now())
        )


JOBS = [Job(delete_expired_counters, interval_sec=600)]
