from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tiptoe.core.database import Model


class Invite(Model):
    __tablename__ = "invites"

    # URLs carry the id, so that no access log holds a code.
    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    code: Mapped[str] = mapped_column(unique=True)
    nursery_id: Mapped[UUID] = mapped_column(
        ForeignKey("nurseries.id", ondelete="CASCADE"), index=True
    )
    created_by: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime]
    # SET NULL would reopen the invite when its user deletes the account.
    used_by: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    redemption_id: Mapped[UUID | None]
