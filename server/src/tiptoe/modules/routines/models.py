from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from tiptoe.core.database import Model


class Routine(Model):
    __tablename__ = "routines"
    __table_args__ = (
        Index(
            "routines_is_quick_key", "nursery_id", unique=True, postgresql_where=text("is_quick")
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    nursery_id: Mapped[UUID] = mapped_column(
        ForeignKey("nurseries.id", ondelete="CASCADE"), index=True
    )
    name: Mapped[str]
    # No foreign key: bundled and synthesized sounds have no row.
    sound_id: Mapped[str] = mapped_column(index=True)
    volume: Mapped[float]
    timer_min: Mapped[int | None]
    all_night: Mapped[bool]
    fade_sec: Mapped[int]
    is_quick: Mapped[bool]
    light_brightness: Mapped[float | None]
    schedule: Mapped[dict[str, Any] | None]
    created_at: Mapped[datetime]
