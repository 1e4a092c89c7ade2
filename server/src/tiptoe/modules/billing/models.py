from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tiptoe.adapters.stores.interface import ProductId, Store
from tiptoe.core.database import Model


class StoreTransaction(Model):
    """One payment. The row outlives its User, so that its credits are never granted again."""

    __tablename__ = "store_transactions"

    store: Mapped[Store] = mapped_column(primary_key=True)
    transaction_id: Mapped[str] = mapped_column(primary_key=True)
    purchase_id: Mapped[str] = mapped_column(index=True)
    product_id: Mapped[ProductId]
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    # Credits granted, less those that a refund took back.
    granted_credits: Mapped[int]
    expires_at: Mapped[datetime | None]
    is_revoked: Mapped[bool]
    reported_at: Mapped[datetime | None]
    # Set while the store is to be asked whether this subscription period is still the latest.
    next_poll_at: Mapped[datetime | None] = mapped_column(index=True)


class RefundPoll(Model):
    """The start of the latest poll that read all of a store's refunds."""

    __tablename__ = "refund_polls"

    store: Mapped[Store] = mapped_column(primary_key=True)
    polled_at: Mapped[datetime]
