"""Verifies Google Play purchase tokens and real-time developer notifications."""

from collections.abc import AsyncIterator
from dataclasses import replace
from datetime import UTC, datetime

from pydantic import Base64Bytes, ValidationError

from tiptoe.adapters.id_tokens import IdTokenVerifier
from tiptoe.adapters.stores.interface import (
    ProductId,
    Store,
    VerifiedTransaction,
    create_sandbox_error,
    parse_product_id,
    skip_invalid_report,
)
from tiptoe.adapters.stores.play_api import PlayApi, VoidedPurchase
from tiptoe.core.clock import Clock
from tiptoe.core.errors import ApiError, ErrorCode
from tiptoe.core.schemas import Schema

# A voided order stays voided, although its purchase token can still read as purchased.
_FINAL_REPORT_TIME = datetime(9999, 1, 1, tzinfo=UTC)
_VOIDED_SUBSCRIPTION_TYPE = 1
_UNACKNOWLEDGED = "ACKNOWLEDGEMENT_STATE_PENDING"
_ENTITLED_STATES = {
    "SUBSCRIPTION_STATE_ACTIVE",
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD",
    "SUBSCRIPTION_STATE_CANCELED",
}


class _PushMessage(Schema):
    data: Base64Bytes


class _PushRequest(Schema):
    message: _PushMessage


class _PurchaseEvent(Schema):
    purchase_token: str


class _VoidedEvent(VoidedPurchase):
    product_type: int


class _Notification(Schema):
    subscription_notification: _PurchaseEvent | None = None
    one_time_product_notification: _PurchaseEvent | None = None
    voided_purchase_notification: _VoidedEvent | None = None


class GooglePlayClient:
    """`push_tokens` verifies Pub/Sub's bearer token, which must belong to `push_account`."""

    def __init__(
        self,
        *,
        api: PlayApi,
        clock: Clock,
        push_tokens: IdTokenVerifier,
        push_account: str,
        is_sandbox_allowed: bool,
    ) -> None:
        self._api = api
        self._clock = clock
        self._push_tokens = push_tokens
        self._push_account = push_account
        self._is_sandbox_allowed = is_sandbox_allowed

    async def verify_receipt(self, product_id: ProductId, receipt: str) -> VerifiedTransaction:
        if product_id is ProductId.MONTHLY:
            return await self.fetch_subscription(receipt)
        return await self._fetch_product(receipt)

    async def verify_notification(
        self, body: bytes, bearer_token: str | None
    ) -> VerifiedTransaction | None:
        claims = await self._push_tokens.verify_token(bearer_token or "")
        if not claims.email_verified or claims.email != self._push_account:
            raise ApiError(ErrorCode.ID_TOKEN_INVALID, "The token is of another service account.")
        try:
            data = _PushRequest.model_validate_json(body).message.data
            notification = _Notification.model_validate_json(data)
        except ValidationError:
            raise ApiError(ErrorCode.INVALID_REQUEST, "The body is no Play notification.") from None
        # Any error response makes Pub/Sub deliver the message again, for days.
        with skip_invalid_report(Store.GOOGLE_PLAY):
            return await self._fetch_notified_transaction(notification)
        return None

    async def list_refunds(
        self, since: datetime, now: datetime
    ) -> AsyncIterator[VerifiedTransaction]:
        # A voided purchase does not state its product type.
        purchases = await self._api.list_voided_purchases(since, includes_subscriptions=True)
        products = await self._api.list_voided_purchases(since, includes_subscriptions=False)
        for voided in purchases:
            with skip_invalid_report(Store.GOOGLE_PLAY):
                yield await self._fetch_voided_transaction(
                    voided, is_subscription=voided not in products
                )

    async def acknowledge_purchase(self, transaction: VerifiedTransaction) -> None:
        resource = "subscriptions" if transaction.product_id is ProductId.MONTHLY else "products"
        await self._api.acknowledge_purchase(
            resource, transaction.product_id, transaction.purchase_id
        )

    async def _fetch_notified_transaction(
        self, notification: _Notification
    ) -> VerifiedTransaction | None:
        """Reads the current state from the API, so the order of notifications does not matter."""
        if event := notification.subscription_notification:
            return await self.fetch_subscription(event.purchase_token)
        if event := notification.one_time_product_notification:
            return await self._fetch_product(event.purchase_token)
        if voided := notification.voided_purchase_notification:
            is_subscription = voided.product_type == _VOIDED_SUBSCRIPTION_TYPE
            return await self._fetch_voided_transaction(voided, is_subscription=is_subscription)
        return None

    async def _fetch_voided_transaction(
        self, voided: VoidedPurchase, *, is_subscription: bool
    ) -> VerifiedTransaction:
        if is_subscription:
            latest_period = await self.fetch_subscription(voided.purchase_token)
            transaction = replace(latest_period, transaction_id=voided.order_id)
        else:
            transaction = await self._fetch_product(voided.purchase_token)
        return replace(
            transaction,
            is_revoked=True,
            reported_at=_FINAL_REPORT_TIME,
            needs_acknowledgement=False,
        )

    async def _fetch_product(self, purchase_token: str) -> VerifiedTransaction:
        now = self._clock.now()
        purchase = await self._api.get_product(purchase_token)
        self._check_environment(is_test=purchase.test_purchase_context is not None)
        state = purchase.purchase_state_context.purchase_state
        if state not in {"PURCHASED", "CANCELLED"}:
            raise _create_pending_error()
        item = purchase.product_line_item[0]
        is_purchased = state == "PURCHASED"
        return VerifiedTransaction(
            store=Store.GOOGLE_PLAY,
            # A purchase with a promo code has no order id.
            transaction_id=purchase_token,
            purchase_id=purchase_token,
            product_id=_require_product_id(item.product_id),
            account_token=purchase.obfuscated_external_account_id,
            quantity=item.product_offer_details.quantity,
            is_revoked=not is_purchased,
            reported_at=now,
            needs_acknowledgement=is_purchased
            and purchase.acknowledgement_state == _UNACKNOWLEDGED,
        )

    async def fetch_subscription(self, purchase_token: str) -> VerifiedTransaction:
        now = self._clock.now()
        purchase = await self._api.get_subscription(purchase_token)
        self._check_environment(is_test=purchase.test_purchase is not None)
        item = purchase.line_items[0]
        order_id = item.latest_successful_order_id
        is_pending = purchase.subscription_state.startswith("SUBSCRIPTION_STATE_PENDING")
        if is_pending or order_id is None or item.expiry_time is None:
            raise _create_pending_error()
        is_entitled = purchase.subscription_state in _ENTITLED_STATES
        # Subscribing again before a cancelled period ends issues an order for that same period.
        # Only the order id of a renewal has a "..N" suffix.
        is_period_reissued = purchase.linked_purchase_token is not None and ".." not in order_id
        return VerifiedTransaction(
            store=Store.GOOGLE_PLAY,
            transaction_id=order_id,
            purchase_id=purchase_token,
            product_id=_require_product_id(item.product_id),
            account_token=purchase.account_id,
            quantity=0 if is_period_reissued else 1,
            expires_at=item.expiry_time if is_entitled else min(item.expiry_time, now),
            reported_at=now,
            needs_acknowledgement=is_entitled and purchase.acknowledgement_state == _UNACKNOWLEDGED,
        )

    def _check_environment(self, *, is_test: bool) -> None:
        if is_test and not self._is_sandbox_allowed:
            raise create_sandbox_error()


def _require_product_id(value: str) -> ProductId:
    product_id = parse_product_id(value)
    if product_id is None:
        raise ApiError(ErrorCode.RECEIPT_INVALID, f"Unknown product id {value!r}.")
    return product_id


def _create_pending_error() -> ApiError:
    return ApiError(ErrorCode.PURCHASE_PENDING, "Google Play has not received the payment.")
