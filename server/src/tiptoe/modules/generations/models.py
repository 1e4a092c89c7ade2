from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tiptoe.core.database import Model
from tiptoe.modules.generations.schemas import GenerationStatus


class GenerationJob(Model):
    __tablename__ = "generation_jobs"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    mood: Mapped[str]
    status: Mapped[GenerationStatus] = mapped_column(default=GenerationStatus.PENDING, index=True)
    progress: Mapped[float] = mapped_column(default=0)
    sound_id: Mapped[str | None] = mapped_column(
        ForeignKey("sounds.id", ondelete="CASCADE"), index=True
    )
    created_at: Mapped[datetime]

    # A worker renews its lease while it runs. Once the lease expires, any worker may claim the
    # job, which raises `attempt_count` and so voids the previous worker's writes.
    attempt_count: Mapped[int] = mapped_column(default=0)
    lease_expires_at: Mapped[datetime]
