from contextlib import suppress

from tiptoe.context import AppContext
from tiptoe.core.errors import ApiError
from tiptoe.modules.billing.models import StoreTransaction
from tiptoe.modules.billing.polling import claim_due_periods, stop_polling
from tiptoe.modules.billing.refunds import poll_store_refunds
from tiptoe.modules.billing.reports import apply_unclaimed_report, log_store_errors
from tiptoe.scheduler import Job


async def _poll_subscription(context: AppContext, period: StoreTransaction) -> None:
    client = context.adapters.stores[period.store]
    report = await client.fetch_subscription(period.purchase_id)
    if report is None:
        return
    await apply_unclaimed_report(context, client, report)
    if report.transaction_id != period.transaction_id:
        async with context.database.connect() as db:
            await stop_polling(db, period)


async def poll_subscriptions(context: AppContext) -> None:
    """Records the renewals, grace periods and refunds whose notification never arrived."""
    async with context.database.begin() as db:
        periods = await claim_due_periods(db, list(context.adapters.stores), context.now())
    for period in periods:
        with suppress(ApiError), log_store_errors(period.store):
            await _poll_subscription(context, period)


async def poll_refunds(context: AppContext) -> None:
    for store in context.adapters.stores:
        with suppress(ApiError), log_store_errors(store):
            await poll_store_refunds(context, store)


JOBS = [
    # Claiming a period is atomic, so no lock has to be held while the stores answer.
    Job(poll_subscriptions, interval_sec=15, is_exclusive=False),
    Job(poll_refunds, interval_sec=600),
]
