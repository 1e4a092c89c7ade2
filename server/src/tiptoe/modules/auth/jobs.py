from datetime import timedelta

from sqlalchemy import delete

from tiptoe.context import AppContext
from tiptoe.modules.auth.models import EmailCode
from tiptoe.scheduler import Job

# Until then, a late attempt is told that its code expired rather than that it is wrong.
EXPIRED_CODE_RETENTION = timedelta(days=1)


async def delete_expired_email_codes(context: AppContext) -> None:
    cutoff = context.now() - EXPIRED_CODE_RETENTION
    async with context.database.connect() as db:
        await db.execute(delete(EmailCode).where(EmailCode.expires_at <= cutoff))


async def reset_request_counts(context: AppContext) -> None:
    context.request_counts.clear()


JOBS = [
    Job(delete_expired_email_codes, interval_sec=3600),
    Job(reset_request_counts, interval_sec=60, is_exclusive=False),
]
