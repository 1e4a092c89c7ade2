"""Apple requires an app to revoke a user's authorization when their account is deleted."""

import logging
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from tiptoe.adapters.apple_tokens import AppleTokenError
from tiptoe.context import AppContext
from tiptoe.modules.platform_auth.models import AppleGrant

REVOCATION_BATCH_SIZE = 100

logger = logging.getLogger(__name__)


async def store_apple_grant(
    context: AppContext, subject: str, user_id: UUID, authorization_code: str
) -> None:
    """A failure does not fail the sign-in, and the next sign-in brings a new code."""
    client = context.adapters.apple_tokens
    if client is None:
        logger.warning("APPLE_SIGN_IN_KEY_FILE is not set, so this sign-in cannot be revoked.")
        return
    try:
        refresh_token = await client.exchange_code(authorization_code)
    except AppleTokenError as error:
        logger.error("The Apple authorization code was not exchanged: %s", error)
        return
    values = {"refresh_token": refresh_token, "user_id": user_id}
    async with context.database.connect() as db:
        await db.execute(
            insert(AppleGrant)
            .values(subject=subject, **values)
            .on_conflict_do_update(index_elements=[AppleGrant.subject], set_=values)
        )


async def revoke_orphaned_apple_grants(context: AppContext) -> None:
    """A grant stays until Apple confirms its revocation, so the next run repeats a failed one."""
    client = context.adapters.apple_tokens
    if client is None:
        return
    is_orphaned = AppleGrant.user_id.is_(None)
    async with context.database.connect() as db:
        grants = list(
            await db.scalars(select(AppleGrant).where(is_orphaned).limit(REVOCATION_BATCH_SIZE))
        )
    for grant in grants:
        try:
            await client.revoke_token(grant.refresh_token)
        except AppleTokenError as error:
            logger.warning("An Apple authorization was not revoked: %s", error)
            continue
        async with context.database.connect() as db:
            await db.execute(
                delete(AppleGrant).where(AppleGrant.subject == grant.subject, is_orphaned)
            )
