from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tiptoe.core.database import Model
from tiptoe.modules.entitlements.schemas import Tier


class Entitlement(Model):
    """Every User has exactly one."""

    __tablename__ = "entitlements"
    __table_args__ = (CheckConstraint("credits >= 0", name="credits"),)

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    tier: Mapped[Tier] = mapped_column(default=Tier.FREE)
    expires_at: Mapped[datetime | None]
    credits: Mapped[int] = mapped_column(default=0)
