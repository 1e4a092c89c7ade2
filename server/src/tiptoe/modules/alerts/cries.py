from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from tiptoe.modules.alerts.models import LatestCryAlert
from tiptoe.modules.nurseries.models import Membership, Nursery


async def store_cry_alert(db: AsyncSession, nursery_id: UUID, now: datetime) -> None:
    await db.execute(
        insert(LatestCryAlert)
        .values(nursery_id=nursery_id, sent_at=now)
        .on_conflict_do_update(index_elements=[LatestCryAlert.nursery_id], set_={"sent_at": now})
    )


async def list_latest_cry_alerts(
    db: AsyncSession, user_id: UUID
) -> list[tuple[LatestCryAlert, Nursery]]:
    """Returns the latest cry alert of each Nursery of `user_id` whose cry alerts are on."""
    rows = await db.execute(
        select(LatestCryAlert, Nursery)
        .join(Nursery, Nursery.id == LatestCryAlert.nursery_id)
        .join(Membership, Membership.nursery_id == Nursery.id)
        .where(Membership.user_id == user_id, Nursery.cry_alerts_enabled)
    )
    return [(cry_alert, nursery) for cry_alert, nursery in rows]
