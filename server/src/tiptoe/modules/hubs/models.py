from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tiptoe.core.database import Model
from tiptoe.modules.hubs.schemas import HubPlatform

# Lower than any revision that a Hub reports, so the next report is accepted.
NO_REVISION = -1


class Hub(Model):
    __tablename__ = "hubs"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    nursery_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("nurseries.id", ondelete="SET NULL"), unique=True
    )
    platform: Mapped[HubPlatform]
    created_at: Mapped[datetime]

    socket_id: Mapped[str | None]
    last_seen_at: Mapped[datetime | None]
    # Presence derives from `last_seen_at`; this only makes the offline announcement happen once.
    is_announced_online: Mapped[bool] = mapped_column(default=False)
    # The latest `HubHeartbeat`.
    heartbeat: Mapped[dict[str, Any]]

    # The latest `PlaybackState`, the Hub's own revision of it, and the revision that Remotes see.
    playback: Mapped[dict[str, Any] | None]
    reported_revision: Mapped[int] = mapped_column(BigInteger, default=NO_REVISION)
    published_revision: Mapped[int] = mapped_column(BigInteger, default=0)
