"""Accepts the unsigned receipts of the preview's fake Billing."""

from collections.abc import AsyncIterator
from datetime import datetime, timedelta

from pydantic import ValidationError

from tiptoe.adapters.stores.interface import ProductId, Store, VerifiedTransaction
from tiptoe.core.clock import Clock
from tiptoe.core.errors import ApiError, ErrorCode
from tiptoe.core.schemas import Schema

SUBSCRIPTION_PERIOD = timedelta(days=30)


class FakeReceipt(Schema):
    transaction_id: str
    account_id: str


class FakeStoreClient:
    def __init__(self, store: Store, clock: Clock) -> None:
        self._store = store
        self._clock = clock

    async def verify_receipt(self, product_id: ProductId, receipt: str) -> VerifiedTransaction:
        try:
            fake_receipt = FakeReceipt.model_validate_json(receipt)
        except ValidationError:
            raise ApiError(ErrorCode.RECEIPT_INVALID, "Expected a fake receipt.") from None
        is_subscription = product_id is ProductId.MONTHLY
        return VerifiedTransaction(
            store=self._store,
            transaction_id=fake_receipt.transaction_id,
            purchase_id=fake_receipt.transaction_id,
            product_id=product_id,
            account_token=fake_receipt.account_id,
            expires_at=self._clock.now() + SUBSCRIPTION_PERIOD if is_subscription else None,
        )

    async def verify_notification(self, body: bytes, bearer_token: str | None) -> None:
        """The fake store sends none; `PUT /dev/entitlements` changes a plan."""

    async def fetch_subscription(self, purchase_id: str) -> None:
        """No fake subscription renews."""

    async def list_refunds(
        self, since: datetime, now: datetime
    ) -> AsyncIterator[VerifiedTransaction]:
        """No fake transaction is refunded."""
        refunds: list[VerifiedTransaction] = []
        for refund in refunds:
            yield refund

    async def acknowledge_purchase(self, transaction: VerifiedTransaction) -> None:
        """No fake transaction needs it."""
