from datetime import datetime
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from tiptoe.modules.entitlements.models import Entitlement
from tiptoe.modules.entitlements.schemas import Plan, PlanLimits, Tier
from tiptoe.modules.playback.schemas import MAX_TIMER_MIN

FREE_LIMITS = PlanLimits(
    max_timer_min=30, is_all_night_allowed=False, is_music_allowed=False, max_nursery_count=1
)
PAID_LIMITS = PlanLimits(
    max_timer_min=MAX_TIMER_MIN,
    is_all_night_allowed=True,
    is_music_allowed=True,
    max_nursery_count=5,
)


def get_effective_tier(entitlement: Entitlement, now: datetime) -> Tier:
    has_lapsed = entitlement.expires_at is not None and entitlement.expires_at <= now
    return Tier.FREE if has_lapsed and entitlement.tier is Tier.MONTHLY else entitlement.tier


def get_limits(entitlement: Entitlement, now: datetime) -> PlanLimits:
    return FREE_LIMITS if get_effective_tier(entitlement, now) is Tier.FREE else PAID_LIMITS


async def load_plan(db: AsyncSession, user_id: UUID, now: datetime) -> Plan:
    entitlement = await db.get_one(Entitlement, user_id)
    tier = get_effective_tier(entitlement, now)
    return Plan(
        tier=tier,
        expires_at=entitlement.expires_at if tier is Tier.MONTHLY else None,
        credits=entitlement.credits,
        limits=get_limits(entitlement, now),
    )


async def downgrade_lapsed_entitlements(db: AsyncSession, now: datetime) -> list[UUID]:
    """Returns the ids of the Users whose subscription lapsed since the previous call."""
    user_ids = await db.scalars(
        update(Entitlement)
        .where(Entitlement.tier == Tier.MONTHLY, Entitlement.expires_at <= now)
        .values(tier=Tier.FREE, expires_at=None)
        .returning(Entitlement.user_id)
    )
    return list(user_ids)
