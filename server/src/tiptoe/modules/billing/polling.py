"""When to ask a store about a subscription, in case one of its notifications was lost."""

from collections.abc import Collection
from datetime import datetime, timedelta

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from tiptoe.adapters.stores.interface import Store
from tiptoe.modules.billing.models import StoreTransaction

MIN_POLL_INTERVAL = timedelta(minutes=1)
MAX_POLL_INTERVAL = timedelta(days=1)
# Both stores retry a failed renewal for up to 60 days.
BILLING_RETRY_PERIOD = timedelta(days=60)
BATCH_SIZE = 100


def get_next_poll_time(expires_at: datetime | None, now: datetime) -> datetime | None:
    """Polls are densest around `expires_at`, when the renewal is charged."""
    if expires_at is None or now > expires_at + BILLING_RETRY_PERIOD:
        return None
    return now + max(MIN_POLL_INTERVAL, min(abs(expires_at - now) / 2, MAX_POLL_INTERVAL))


async def claim_due_periods(
    db: AsyncSession, stores: Collection[Store], now: datetime
) -> list[StoreTransaction]:
    """Schedules each period's next poll first, so that a failing one holds up no other."""
    periods = list(
        await db.scalars(
            select(StoreTransaction)
            .where(StoreTransaction.next_poll_at <= now, StoreTransaction.store.in_(stores))
            .order_by(StoreTransaction.next_poll_at)
            .limit(BATCH_SIZE)
            .with_for_update(skip_locked=True)
        )
    )
    for period in periods:
        period.next_poll_at = get_next_poll_time(period.expires_at, now)
    return periods


async def stop_polling(db: AsyncSession, period: StoreTransaction) -> None:
    await db.execute(
        update(StoreTransaction)
        .filter_by(store=period.store, transaction_id=period.transaction_id)
        .values(next_poll_at=None)
    )
