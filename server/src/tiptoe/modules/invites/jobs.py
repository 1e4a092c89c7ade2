from sqlalchemy import delete

from tiptoe.context import AppContext
from tiptoe.modules.invites.models import Invite
from tiptoe.scheduler import Job


async def delete_expired_invites(context: AppContext) -> None:
    async with context.database.connect() as db:
        await db.execute(delete(Invite).where(Invite.expires_at <= context.now()))


JOBS = [Job(delete_expired_invites, interval_sec=3600)]
