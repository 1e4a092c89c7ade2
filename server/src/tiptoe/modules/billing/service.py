"""Records store transactions, and derives the Entitlement from them."""

from contextlib import suppress
from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from tiptoe.adapters.stores.interface import ProductId, VerifiedTransaction
from tiptoe.modules.auth.models import User
from tiptoe.modules.billing.models import StoreTransaction
from tiptoe.modules.billing.polling import get_next_poll_time
from tiptoe.modules.entitlements.models import Entitlement
from tiptoe.modules.entitlements.schemas import Tier

CREDITS_BY_PRODUCT = {
    ProductId.MONTHLY: 5,
    ProductId.LIFETIME: 20,
    ProductId.CREDITS_5: 5,
    ProductId.CREDITS_20: 20,
    ProductId.CREDITS_50: 50,
}
PLAN_PRODUCTS = {ProductId.MONTHLY, ProductId.LIFETIME}


def is_transaction_active(transaction: StoreTransaction, now: datetime) -> bool:
    has_expired = transaction.expires_at is not None and transaction.expires_at <= now
    return not transaction.is_revoked and not has_expired


async def record_transaction(
    db: AsyncSession, report: VerifiedTransaction, claimant_id: UUID | None, now: datetime
) -> StoreTransaction:
    """Applies `report` to its owner's Entitlement. Repeating a report changes nothing.

    `claimant_id` is the User who presented the receipt, or None for a store's notification.
    """
    lock_key = func.hashtextextended(f"{report.store}:{report.purchase_id}", 0)
    await db.execute(select(func.pg_advisory_xact_lock(lock_key)))
    transaction = await db.get(StoreTransaction, (report.store, report.transaction_id))
    owner_id = await _find_owner_id(db, report, transaction, claimant_id)

    if transaction is None:
        transaction = StoreTransaction(
            store=report.store,
            transaction_id=report.transaction_id,
            purchase_id=report.purchase_id,
            product_id=report.product_id,
            granted_credits=0,
        )
        db.add(transaction)
        was_revoked, is_latest = False, True
    else:
        was_revoked, is_latest = transaction.is_revoked, _is_latest_report(report, transaction)
    transaction.user_id = owner_id
    if is_latest:
        transaction.expires_at = report.expires_at
        transaction.is_revoked = report.is_revoked
        transaction.reported_at = report.reported_at
        transaction.next_poll_at = get_next_poll_time(report.expires_at, now)
    if owner_id is None:
        return transaction

    entitlement = await db.get_one(Entitlement, owner_id, with_for_update=True)
    if not transaction.is_revoked:
        full_credits = CREDITS_BY_PRODUCT[report.product_id] * report.quantity
        _move_credits(transaction, entitlement, full_credits - transaction.granted_credits)
    elif not was_revoked:
        unspent_credits = min(transaction.granted_credits, entitlement.credits)
        _move_credits(transaction, entitlement, -unspent_credits)
    if transaction.product_id in PLAN_PRODUCTS:
        entitlement.tier, entitlement.expires_at = await _derive_tier(db, owner_id, now)
    return transaction


def _is_latest_report(report: VerifiedTransaction, transaction: StoreTransaction) -> bool:
    if report.reported_at is None:
        return False
    return transaction.reported_at is None or report.reported_at >= transaction.reported_at


def _move_credits(transaction: StoreTransaction, entitlement: Entitlement, credits: int) -> None:
    transaction.granted_credits += credits
    entitlement.credits += credits


async def _find_owner_id(
    db: AsyncSession,
    report: VerifiedTransaction,
    transaction: StoreTransaction | None,
    claimant_id: UUID | None,
) -> UUID | None:
    """Returns the first of these Users that exists, and blocks its deletion until the commit.

    The recorded owner, the buyer, the owner of the subscription's latest period, the claimant.
    """
    subscriber_id = await db.scalar(
        select(StoreTransaction.user_id)
        .filter_by(store=report.store, purchase_id=report.purchase_id)
        .where(StoreTransaction.user_id.is_not(None))
        .order_by(StoreTransaction.expires_at.desc())
        .limit(1)
    )
    recorded_id = transaction.user_id if transaction else None
    candidate_ids = [recorded_id, _parse_user_id(report.account_token), subscriber_id, claimant_id]
    existing_ids = set(
        await db.scalars(
            select(User.id)
            .where(User.id.in_(candidate_ids))
            .with_for_update(read=True, key_share=True)
        )
    )
    return next((user_id for user_id in candidate_ids if user_id in existing_ids), None)


def _parse_user_id(account_token: str | None) -> UUID | None:
    with suppress(ValueError):
        return UUID(account_token or "")
    return None


async def _derive_tier(
    db: AsyncSession, user_id: UUID, now: datetime
) -> tuple[Tier, datetime | None]:
    result = await db.execute(
        select(
            func.bool_or(StoreTransaction.product_id == ProductId.LIFETIME),
            func.max(StoreTransaction.expires_at),
        ).where(StoreTransaction.user_id == user_id, ~StoreTransaction.is_revoked)
    )
    has_lifetime, expires_at = result.one()
    if has_lifetime:
        return Tier.LIFETIME, None
    if expires_at is not None and expires_at > now:
        return Tier.MONTHLY, expires_at
    return Tier.FREE, None
