from datetime import timedelta

from sqlalchemy import delete

from tiptoe.context import AppContext
from tiptoe.modules.pairing.models import Claim, CodeReservation
from tiptoe.scheduler import Job

EXPIRED_ROW_RETENTION = timedelta(hours=1)


async def delete_expired_pairing_rows(context: AppContext) -> None:
    cutoff = context.now() - EXPIRED_ROW_RETENTION
    async with context.database.connect() as db:
        await db.execute(delete(CodeReservation).where(CodeReservation.expires_at <= cutoff))
        await db.execute(delete(Claim).where(Claim.expires_at <= cutoff))


JOBS = [Job(delete_expired_pairing_rows, interval_sec=3600)]
