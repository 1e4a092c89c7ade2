from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tiptoe.core.database import Model
from tiptoe.modules.insights.schemas import InsightEventType


class InsightEvent(Model):
    __tablename__ = "insight_events"

    nursery_id: Mapped[UUID] = mapped_column(
        ForeignKey("nurseries.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(primary_key=True)
    type: Mapped[InsightEventType]
    at: Mapped[datetime] = mapped_column(index=True)
    # The remaining fields of the uploaded event.
    detail: Mapped[dict[str, Any]]
