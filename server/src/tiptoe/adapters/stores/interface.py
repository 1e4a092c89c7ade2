import logging
from collections.abc import AsyncIterator, Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import datetime, timedelta
from enum import StrEnum
from typing import Protocol

from tiptoe.core.errors import ApiError, ErrorCode

# Google Play and Apple's sandbox keep 30 days.
MAX_REFUND_HISTORY = timedelta(days=29)

logger = logging.getLogger(__name__)


class Store(StrEnum):
    APP_STORE = "appStore"
    GOOGLE_PLAY = "googlePlay"


class ProductId(StrEnum):
    """The product ids, which are the same in App Store Connect and the Play Console."""

    MONTHLY = "plus_monthly"
    LIFETIME = "plus_lifetime"
    CREDITS_5 = "credits_5"
    CREDITS_20 = "credits_20"
    CREDITS_50 = "credits_50"


@dataclass(frozen=True, kw_only=True)
class VerifiedTransaction:
    """One payment as its store reports it. Each period of a subscription is a transaction."""

    store: Store
    transaction_id: str
    # Shared by all periods of one subscription.
    purchase_id: str
    product_id: ProductId
    # The User id that the app passed to the store with the purchase.
    account_token: str | None = None
    # Multiplies the product's credits.
    quantity: int = 1
    # The end of a subscription period, including any billing grace period.
    expires_at: datetime | None = None
    is_revoked: bool = False
    # Orders the reports of one transaction. None never replaces an earlier report.
    reported_at: datetime | None = None
    needs_acknowledgement: bool = False


class StoreClient(Protocol):
    """Every method raises `ApiError`: `storeUnavailable` when a retry may succeed."""

    async def verify_receipt(self, product_id: ProductId, receipt: str) -> VerifiedTransaction:
        """`product_id` is the app's claim; the result has the store's."""

    async def verify_notification(
        self, body: bytes, bearer_token: str | None
    ) -> VerifiedTransaction | None:
        """Returns None for an authentic notification that changes no transaction."""

    async def fetch_subscription(self, purchase_id: str) -> VerifiedTransaction | None:
        """Returns the subscription's latest period, or None if the store reports none."""

    def list_refunds(self, since: datetime, now: datetime) -> AsyncIterator[VerifiedTransaction]:
        """Yields the refunds and their reversals. `since` is within `MAX_REFUND_HISTORY`."""

    async def acknowledge_purchase(self, transaction: VerifiedTransaction) -> None:
        """Confirms the delivery of a transaction that has `needs_acknowledgement`."""


def parse_product_id(value: str | None) -> ProductId | None:
    return next((product_id for product_id in ProductId if product_id == value), None)


def convert_to_epoch_ms(time: datetime) -> int:
    return int(time.timestamp() * 1000)


@contextmanager
def skip_invalid_report(store: Store) -> Iterator[None]:
    """Logs and suppresses an `ApiError` that a retry would only repeat."""
    try:
        yield
    except ApiError as error:
        if error.code is ErrorCode.STORE_UNAVAILABLE:
            raise
        logger.warning("Skipped a report of store '%s': %s: %s", store, error.code, error.message)


def create_sandbox_error() -> ApiError:
    return ApiError(
        ErrorCode.RECEIPT_INVALID,
        "The purchase is not from the production store, and ALLOW_SANDBOX_PURCHASES is off.",
    )
