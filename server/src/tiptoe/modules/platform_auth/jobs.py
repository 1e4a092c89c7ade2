from sqlalchemy import delete

from tiptoe.context import AppContext
from tiptoe.modules.platform_auth.apple_grants import revoke_orphaned_apple_grants
from tiptoe.modules.platform_auth.models import PlatformNonce
from tiptoe.scheduler import Job


async def delete_expired_nonces(context: AppContext) -> None:
    async with context.database.connect() as db:
        await db.execute(delete(PlatformNonce).where(PlatformNonce.expires_at <= context.now()))


JOBS = [
    Job(delete_expired_nonces, interval_sec=3600),
    Job(revoke_orphaned_apple_grants, interval_sec=60),
]
