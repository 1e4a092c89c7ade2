from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tiptoe.core.database import Model
from tiptoe.modules.alerts.schemas import CrySensitivity
from tiptoe.modules.nurseries.schemas import Role
from tiptoe.modules.playback.schemas import DEFAULT_FADE_SEC, NO_VOLUME_LIMIT


class Nursery(Model):
    __tablename__ = "nurseries"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    name: Mapped[str]
    fade_sec: Mapped[int] = mapped_column(default=DEFAULT_FADE_SEC)
    volume_limit: Mapped[float] = mapped_column(default=NO_VOLUME_LIMIT)
    auto_soothe_enabled: Mapped[bool] = mapped_column(default=False)
    go_to_sound_id: Mapped[str | None] = mapped_column(index=True)
    cry_alerts_enabled: Mapped[bool] = mapped_column(default=False)
    # When cry alerts were last turned on.
    cry_alerts_since: Mapped[datetime | None]
    cry_sensitivity: Mapped[CrySensitivity] = mapped_column(default=CrySensitivity.MEDIUM)
    insights_enabled: Mapped[bool] = mapped_column(default=False)
    # When Insights were last turned on or deleted. Uploads of earlier events are dropped.
    insights_since: Mapped[datetime | None]
    created_at: Mapped[datetime]


class Membership(Model):
    """The owner has one too."""

    __tablename__ = "memberships"

    nursery_id: Mapped[UUID] = mapped_column(
        ForeignKey("nurseries.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    role: Mapped[Role]
    joined_at: Mapped[datetime]
