from contextlib import suppress
from datetime import timedelta

from fastapi import APIRouter, Request
from fastapi.security.utils import get_authorization_scheme_param

from tiptoe.adapters.stores.interface import Store, StoreClient
from tiptoe.context import AppContext, ContextDep
from tiptoe.core.errors import ApiError, ErrorCode
from tiptoe.modules.auth.dependencies import UserIdDep
from tiptoe.modules.billing import service
from tiptoe.modules.billing.reports import apply_report, apply_unclaimed_report, log_store_errors
from tiptoe.modules.billing.schemas import PurchaseGrant, PurchaseReceipt
from tiptoe.modules.entitlements.service import load_plan
from tiptoe.modules.rate_limits.dependencies import limit_by_address
from tiptoe.modules.rate_limits.service import RateLimit, enforce_rate_limit

RECEIPTS_PER_USER = RateLimit("receipts-per-user", 60, timedelta(minutes=10))
NOTIFICATIONS_PER_ADDRESS = RateLimit("notifications-per-address", 600, timedelta(minutes=1))

router = APIRouter(tags=["billing"])


@router.get("/entitlements/stores")
async def list_stores(context: ContextDep, _: UserIdDep) -> list[Store]:
    """The stores whose receipts this server can verify. The app sells through no other."""
    return list(context.adapters.stores)


@router.post("/entitlements/verify")
async def verify_purchase(
    context: ContextDep, user_id: UserIdDep, body: PurchaseReceipt
) -> PurchaseGrant:
    """Idempotent. After `purchaseOwnedByAnotherAccount`, that account has been granted it."""
    await enforce_rate_limit(context, RECEIPTS_PER_USER, user_id)
    client = _get_store_client(context, body.store)
    with log_store_errors(body.store):
        report = await client.verify_receipt(body.product_id, body.receipt)
    transaction = await apply_report(context, report, user_id)
    if report.needs_acknowledgement:
        # The grant stands. The store's notification and the app's next launch both retry this.
        with suppress(ApiError), log_store_errors(body.store):
            await client.acknowledge_purchase(report)
    if transaction.user_id != user_id:
        raise ApiError(
            ErrorCode.PURCHASE_OWNED_BY_ANOTHER_ACCOUNT, "The transaction belongs to another User."
        )
    now = context.now()
    async with context.database.connect() as db:
        plan = await load_plan(db, user_id, now)
    return PurchaseGrant(is_active=service.is_transaction_active(transaction, now), plan=plan)


@router.post(
    "/store-notifications/{store}",
    dependencies=[limit_by_address(NOTIFICATIONS_PER_ADDRESS)],
)
async def receive_store_notification(context: ContextDep, store: Store, request: Request) -> None:
    """Called by the store, which delivers the notification again after an error response."""
    client = _get_store_client(context, store)
    _, bearer_token = get_authorization_scheme_param(request.headers.get("Authorization"))
    with log_store_errors(store):
        report = await client.verify_notification(await request.body(), bearer_token)
        if report is not None:
            await apply_unclaimed_report(context, client, report)


def _get_store_client(context: AppContext, store: Store) -> StoreClient:
    client = context.adapters.stores.get(store)
    if client is None:
        raise ApiError(
            ErrorCode.STORE_NOT_CONFIGURED, f"The server has no settings for the store '{store}'."
        )
    return client
