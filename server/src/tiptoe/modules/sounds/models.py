from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tiptoe.core.database import Model
from tiptoe.modules.sounds.schemas import SoundCategory


class Sound(Model):
    """A generated lullaby, or an uploaded catalog recording when `owner_id` is null."""

    __tablename__ = "sounds"

    id: Mapped[str] = mapped_column(primary_key=True)
    owner_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    title: Mapped[str]
    subtitle: Mapped[str]
    category: Mapped[SoundCategory]
    duration_sec: Mapped[int | None]
    created_at: Mapped[datetime]

    @property
    def file_name(self) -> str:
        return f"{self.id}.{self.category.audio_format}"
