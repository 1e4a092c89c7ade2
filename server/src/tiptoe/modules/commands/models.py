from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tiptoe.core.database import Model
from tiptoe.core.errors import ErrorCode
from tiptoe.modules.commands.schemas import CommandStatus


class Command(Model):
    __tablename__ = "commands"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    nursery_id: Mapped[UUID] = mapped_column(
        ForeignKey("nurseries.id", ondelete="CASCADE"), index=True
    )
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    # The `CommandAction` as the client sent it.
    action: Mapped[dict[str, Any]]
    status: Mapped[CommandStatus]
    error_code: Mapped[ErrorCode | None]
    created_at: Mapped[datetime]
