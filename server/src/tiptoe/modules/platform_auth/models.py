from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tiptoe.adapters.identity import IdentityProvider
from tiptoe.core.database import Model


class PlatformIdentity(Model):
    __tablename__ = "platform_identities"

    provider: Mapped[IdentityProvider] = mapped_column(primary_key=True)
    subject: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)


class AppleGrant(Model):
    """A Sign in with Apple authorization. The row outlives its User until it is revoked."""

    __tablename__ = "apple_grants"

    subject: Mapped[str] = mapped_column(primary_key=True)
    # Apple accepts it only together with a signature from APPLE_SIGN_IN_KEY_FILE.
    refresh_token: Mapped[str]
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )


class PlatformNonce(Model):
    """A nonce that has been issued and not yet used."""

    __tablename__ = "platform_nonces"

    value: Mapped[str] = mapped_column(primary_key=True)
    expires_at: Mapped[datetime]
