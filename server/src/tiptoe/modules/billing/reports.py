"""Applies what a store reports, whether through a receipt, a notification or a poll."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from tiptoe.adapters.stores.interface import Store, StoreClient, VerifiedTransaction
from tiptoe.context import AppContext
from tiptoe.core.errors import ApiError
from tiptoe.modules.billing import service
from tiptoe.modules.billing.models import StoreTransaction
from tiptoe.modules.nurseries.publisher import publish_plan_change

logger = logging.getLogger(__name__)


@contextmanager
def log_store_errors(store: Store) -> Iterator[None]:
    """A wrong key or app id in the settings shows nowhere else."""
    try:
        yield
    except ApiError as error:
        logger.warning("Store '%s': %s: %s", store, error.code, error.message)
        raise


async def apply_report(
    context: AppContext, report: VerifiedTransaction, claimant_id: UUID | None
) -> StoreTransaction:
    async with context.database.begin() as db:
        transaction = await service.record_transaction(db, report, claimant_id, context.now())
    if transaction.user_id:
        await publish_plan_change(context, transaction.user_id)
    return transaction


async def apply_unclaimed_report(
    context: AppContext, client: StoreClient, report: VerifiedTransaction
) -> None:
    transaction = await apply_report(context, report, claimant_id=None)
    # Left unacknowledged, a purchase that no account has received is refunded by the store.
    if report.needs_acknowledgement and transaction.user_id:
        await client.acknowledge_purchase(report)
