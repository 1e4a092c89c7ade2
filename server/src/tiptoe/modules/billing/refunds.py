"""Reads each store's own list of refunds, in case a notification was lost."""

from datetime import timedelta

from tiptoe.adapters.stores.interface import MAX_REFUND_HISTORY, Store
from tiptoe.context import AppContext
from tiptoe.modules.billing.models import RefundPoll
from tiptoe.modules.billing.reports import apply_report

POLL_INTERVAL = timedelta(hours=1)
# Covers clock skew, and a refund that the store lists some time after its date.
POLL_OVERLAP = timedelta(hours=2)


async def poll_store_refunds(context: AppContext, store: Store) -> None:
    """Does nothing within `POLL_INTERVAL` of any process's last complete poll."""
    now = context.now()
    async with context.database.connect() as db:
        last_poll = await db.get(RefundPoll, store)
    since = now - MAX_REFUND_HISTORY
    if last_poll is not None:
        if now < last_poll.polled_at + POLL_INTERVAL:
            return
        since = max(since, last_poll.polled_at - POLL_OVERLAP)
    async for report in context.adapters.stores[store].list_refunds(since, now):
        await apply_report(context, report, claimant_id=None)
    async with context.database.begin() as db:
        await db.merge(RefundPoll(store=store, polled_at=now))
