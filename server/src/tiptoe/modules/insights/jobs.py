from sqlalchemy import delete

from tiptoe.context import AppContext
from tiptoe.modules.insights.models import InsightEvent
from tiptoe.modules.insights.service import RETENTION
from tiptoe.scheduler import Job


async def delete_expired_events(context: AppContext) -> None:
    async with context.database.connect() as db:
        await db.execute(delete(InsightEvent).where(InsightEvent.at <= context.now() - RETENTION))


JOBS = [Job(delete_expired_events, interval_sec=600)]
