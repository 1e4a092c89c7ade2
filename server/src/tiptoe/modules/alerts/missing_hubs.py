"""Finds the Nurseries that have cry alerts on and no Hub, whichever way the Hub left."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import DateTime, and_, delete, literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from tiptoe.modules.alerts.faults import MAX_CLAIM_COUNT, build_setup_ended_condition
from tiptoe.modules.alerts.models import ReportedMissingHub
from tiptoe.modules.hubs.models import Hub
from tiptoe.modules.nurseries.models import Membership, Nursery

_has_hub = select(Hub.id).where(Hub.nursery_id == Nursery.id).exists()
_is_hub_missing = and_(Nursery.cry_alerts_enabled, ~_has_hub)
_is_nursery_report = ReportedMissingHub.nursery_id == Nursery.id


async def clear_resolved_reports(db: AsyncSession) -> None:
    await db.execute(delete(ReportedMissingHub).where(_is_nursery_report, ~_is_hub_missing))


async def claim_missing_hubs(db: AsyncSession, now: datetime) -> Sequence[UUID]:
    """Returns the ids of the Nurseries whose missing Hub is unreported, to one caller only."""
    is_reported = select(ReportedMissingHub).where(_is_nursery_report).exists()
    nurseries = (
        select(Nursery.id, literal(now, DateTime(timezone=True)))
        .where(_is_hub_missing, build_setup_ended_condition(now), ~is_reported)
        .order_by(Nursery.id)
        .limit(MAX_CLAIM_COUNT)
    )
    nursery_ids = await db.scalars(
        insert(ReportedMissingHub)
        .from_select(["nursery_id", "reported_at"], nurseries)
        .on_conflict_do_nothing()
        .returning(ReportedMissingHub.nursery_id)
    )
    return nursery_ids.all()


async def list_missing_hubs(
    db: AsyncSession, user_id: UUID
) -> list[tuple[ReportedMissingHub, Nursery]]:
    """Returns the reports for the Nurseries of `user_id` whose Hub is still missing."""
    rows = await db.execute(
        select(ReportedMissingHub, Nursery)
        .join(Nursery, _is_nursery_report)
        .join(Membership, Membership.nursery_id == Nursery.id)
        .where(Membership.user_id == user_id, _is_hub_missing)
    )
    return [(report, nursery) for report, nursery in rows]
