"""Verifies StoreKit 2 transactions, Server Notifications V2 and subscription statuses."""

import asyncio
from collections.abc import AsyncIterator, Callable
from dataclasses import replace
from datetime import UTC, datetime
from functools import partial

from appstoreserverlibrary.api_client import AsyncAppStoreServerAPIClient
from appstoreserverlibrary.models.Data import Data
from appstoreserverlibrary.models.Environment import Environment
from appstoreserverlibrary.models.JWSTransactionDecodedPayload import JWSTransactionDecodedPayload
from appstoreserverlibrary.models.LastTransactionsItem import LastTransactionsItem
from appstoreserverlibrary.models.Status import Status
from appstoreserverlibrary.signed_data_verifier import (
    SignedDataVerifier,
    VerificationException,
    VerificationStatus,
)
from pydantic import ValidationError

from tiptoe.adapters.stores.app_store_api import AppStoreApi
from tiptoe.adapters.stores.interface import (
    ProductId,
    Store,
    VerifiedTransaction,
    create_sandbox_error,
    parse_product_id,
    skip_invalid_report,
)
from tiptoe.core.errors import ApiError, ErrorCode
from tiptoe.core.schemas import Schema

# A sandbox notification has no app id, so the production verifier reports the second status.
_OTHER_ENVIRONMENT_STATUSES = {
    VerificationStatus.INVALID_ENVIRONMENT,
    VerificationStatus.INVALID_APP_IDENTIFIER,
}


class _Notification(Schema):
    signed_payload: str


class AppStoreClient:
    def __init__(
        self,
        *,
        create_api: Callable[[Environment], AsyncAppStoreServerAPIClient],
        root_certificate: bytes,
        bundle_id: str,
        app_id: int,
        is_sandbox_allowed: bool,
    ) -> None:
        def create_verifier(environment: Environment) -> SignedDataVerifier:
            return SignedDataVerifier(
                [root_certificate],
                enable_online_checks=True,
                environment=environment,
                bundle_id=bundle_id,
                app_apple_id=app_id,
            )

        self._production = create_verifier(Environment.PRODUCTION)
        self._sandbox = create_verifier(Environment.SANDBOX) if is_sandbox_allowed else None
        clients = [create_api(Environment.PRODUCTION)]
        if is_sandbox_allowed:
            clients.append(create_api(Environment.SANDBOX))
        self._api = AppStoreApi(clients)

    async def verify_receipt(self, product_id: ProductId, receipt: str) -> VerifiedTransaction:
        transaction = await self._run_verifier(partial(_decode_receipt, receipt))
        if transaction is None:
            raise ApiError(ErrorCode.RECEIPT_INVALID, "The transaction has an unknown product id.")
        return transaction

    async def verify_notification(
        self, body: bytes, bearer_token: str | None
    ) -> VerifiedTransaction | None:
        try:
            notification = _Notification.model_validate_json(body)
        except ValidationError:
            raise ApiError(ErrorCode.INVALID_REQUEST, "The body has no signedPayload.") from None
        return await self._run_verifier(partial(_decode_notification, notification.signed_payload))

    async def fetch_subscription(self, purchase_id: str) -> VerifiedTransaction | None:
        status = await self._api.find_subscription_status(purchase_id)
        return await self._run_verifier(partial(_decode_status, status))

    async def list_refunds(
        self, since: datetime, now: datetime
    ) -> AsyncIterator[VerifiedTransaction]:
        async for jws in self._api.list_refund_notifications(since, now):
            with skip_invalid_report(Store.APP_STORE):
                if transaction := await self._run_verifier(partial(_decode_notification, jws)):
                    yield transaction

    async def acknowledge_purchase(self, transaction: VerifiedTransaction) -> None:
        """The App Store has no acknowledgement: the app finishes the transaction."""

    async def _run_verifier(
        self, decode: Callable[[SignedDataVerifier], VerifiedTransaction | None]
    ) -> VerifiedTransaction | None:
        def decode_in_allowed_environment() -> VerifiedTransaction | None:
            try:
                return decode(self._production)
            except VerificationException as error:
                if self._sandbox is None or error.status not in _OTHER_ENVIRONMENT_STATUSES:
                    raise
                return decode(self._sandbox)

        try:
            # The library checks certificate revocation with blocking requests.
            return await asyncio.to_thread(decode_in_allowed_environment)
        except VerificationException as error:
            raise self._convert_error(error.status) from None

    def _convert_error(self, status: VerificationStatus) -> ApiError:
        if status is VerificationStatus.RETRYABLE_VERIFICATION_FAILURE:
            return ApiError(ErrorCode.STORE_UNAVAILABLE, "Apple's OCSP responder did not answer.")
        if status is VerificationStatus.INVALID_ENVIRONMENT and self._sandbox is None:
            return create_sandbox_error()
        return ApiError(ErrorCode.RECEIPT_INVALID, f"The signed data was refused: {status.name}.")


def _decode_receipt(jws: str, verifier: SignedDataVerifier) -> VerifiedTransaction | None:
    transaction = _convert_transaction(verifier.verify_and_decode_signed_transaction(jws))
    if transaction is None or transaction.is_revoked:
        return transaction
    # A device's copy omits the grace period, so it must not replace a notification's report.
    return replace(transaction, reported_at=None)


def _decode_notification(jws: str, verifier: SignedDataVerifier) -> VerifiedTransaction | None:
    return _decode_status(verifier.verify_and_decode_notification(jws).data, verifier)


def _decode_status(
    data: Data | LastTransactionsItem | None, verifier: SignedDataVerifier
) -> VerifiedTransaction | None:
    if data is None or data.signedTransactionInfo is None:
        return None
    payload = verifier.verify_and_decode_signed_transaction(data.signedTransactionInfo)
    transaction = _convert_transaction(payload)
    if transaction and data.status is Status.BILLING_GRACE_PERIOD and data.signedRenewalInfo:
        renewal = verifier.verify_and_decode_renewal_info(data.signedRenewalInfo)
        expires_at = _convert_timestamp(renewal.gracePeriodExpiresDate or payload.expiresDate)
        return replace(transaction, expires_at=expires_at)
    return transaction


def _convert_transaction(payload: JWSTransactionDecodedPayload) -> VerifiedTransaction | None:
    """Returns None for a product that this server does not sell."""
    product_id = parse_product_id(payload.productId)
    if product_id is None:
        return None
    if not payload.transactionId or not payload.originalTransactionId:
        raise ApiError(ErrorCode.RECEIPT_INVALID, "The signed data is not a transaction.")
    # A restore can issue a new transactionId for the same payment; these ids stay the same.
    period_id = payload.webOrderLineItemId or payload.transactionId
    is_subscription = product_id is ProductId.MONTHLY
    return VerifiedTransaction(
        store=Store.APP_STORE,
        transaction_id=period_id if is_subscription else payload.originalTransactionId,
        purchase_id=payload.originalTransactionId,
        product_id=product_id,
        account_token=payload.appAccountToken,
        quantity=payload.quantity or 1,
        expires_at=_convert_timestamp(payload.expiresDate),
        is_revoked=payload.revocationDate is not None,
        reported_at=_convert_timestamp(payload.signedDate),
    )


def _convert_timestamp(epoch_ms: int | None) -> datetime | None:
    return None if epoch_ms is None else datetime.fromtimestamp(epoch_ms / 1000, UTC)
