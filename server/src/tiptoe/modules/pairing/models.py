from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tiptoe.core.database import Model
from tiptoe.modules.pairing.schemas import ClaimStatus


class CodeReservation(Model):
    """The pairing code that an unpaired Hub shows."""

    __tablename__ = "pairing_codes"

    code: Mapped[str] = mapped_column(primary_key=True)
    hub_id: Mapped[UUID] = mapped_column(ForeignKey("hubs.id", ondelete="CASCADE"), unique=True)
    network_id: Mapped[str | None]
    expires_at: Mapped[datetime]


class Claim(Model):
    __tablename__ = "pairing_claims"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    hub_id: Mapped[UUID] = mapped_column(ForeignKey("hubs.id", ondelete="CASCADE"), index=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    # Null while the claim is for a Nursery that is yet to be created.
    nursery_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("nurseries.id", ondelete="CASCADE"), index=True
    )
    nursery_name: Mapped[str]
    # Identifies a retry of the request, which arrives after the code has been released.
    code: Mapped[str | None]
    status: Mapped[ClaimStatus]
    expires_at: Mapped[datetime]
