import secrets
from datetime import datetime, timedelta

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from tiptoe.adapters.identity import IdentityProvider, VerifiedIdentity
from tiptoe.core.errors import ApiError, ErrorCode
from tiptoe.modules.auth.models import User
from tiptoe.modules.auth.service import get_or_create_user
from tiptoe.modules.platform_auth.models import PlatformIdentity, PlatformNonce

NONCE_LIFETIME = timedelta(minutes=10)


async def issue_nonce(db: AsyncSession, now: datetime) -> str:
    nonce = secrets.token_urlsafe()
    await db.execute(insert(PlatformNonce).values(value=nonce, expires_at=now + NONCE_LIFETIME))
    return nonce


async def consume_nonce(db: AsyncSession, nonce: str | None, now: datetime) -> None:
    consumed_nonce = await db.scalar(
        delete(PlatformNonce)
        .where(PlatformNonce.value == nonce, PlatformNonce.expires_at > now)
        .returning(PlatformNonce.value)
    )
    if consumed_nonce is None:
        raise ApiError(ErrorCode.ID_TOKEN_INVALID, "The token's nonce is unknown, used or expired.")


async def get_or_link_user(
    db: AsyncSession,
    provider: IdentityProvider,
    identity: VerifiedIdentity,
    display_name: str | None,
    now: datetime,
) -> User:
    """A known identity keeps its User. A new one links to the User of its verified email."""
    user = await db.scalar(
        select(User).join(PlatformIdentity).filter_by(provider=provider, subject=identity.subject)
    )
    if user is not None:
        return user
    # An account made from an unverified address would capture its real owner's later sign-in.
    if identity.verified_email is None:
        raise ApiError(ErrorCode.PLATFORM_EMAIL_UNVERIFIED, "The token has no verified email.")
    user = await get_or_create_user(db, identity.verified_email, now, display_name)
    await db.execute(
        insert(PlatformIdentity)
        .values(provider=provider, subject=identity.subject, user_id=user.id)
        .on_conflict_do_nothing()
    )
    return user
