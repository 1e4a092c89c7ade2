from collections.abc import Collection
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID, uuid5

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from tiptoe.adapters.push import AlertKind, PushData
from tiptoe.modules.hubs.models import Hub
from tiptoe.modules.nurseries.models import Membership, Nursery


@dataclass(frozen=True)
class AlertTemplate:
    title: str
    body: str
    lifetime: timedelta = timedelta(minutes=10)


ALERT_TEMPLATES = {
    AlertKind.CRY: AlertTemplate("Crying in {name}", "Tap to look in.", timedelta(minutes=1)),
    AlertKind.HUB_OFFLINE: AlertTemplate(
        "The Hub in {name} is offline", "It can't alert you. Check its power and Wi-Fi."
    ),
    AlertKind.HUB_MISSING: AlertTemplate(
        "{name} has no Hub", "Cry alerts won't work until the owner pairs one."
    ),
    AlertKind.BATTERY_LOW: AlertTemplate(
        "The Hub in {name} is low on battery", "Plug it in, or check its charger."
    ),
    AlertKind.MICROPHONE_LOST: AlertTemplate(
        "The Hub in {name} can't listen",
        "Cry alerts aren't working. Open Tiptoe on the Hub and check that its microphone is on.",
    ),
    AlertKind.TEST: AlertTemplate(
        "Test alert from {name}", "Alerts reach this phone.", timedelta(minutes=1)
    ),
}


@dataclass(frozen=True)
class Alert:
    user_id: UUID
    title: str
    body: str
    data: PushData


def build_alert(kind: AlertKind, nursery: Nursery, user_id: UUID, now: datetime) -> Alert:
    """The same arguments give the same id, by which a Remote recognises a repeat."""
    template = ALERT_TEMPLATES[kind]
    alert_id = uuid5(nursery.id, f"{kind}:{user_id}:{now.timestamp()}")
    data = PushData(
        id=alert_id, kind=kind, nursery_id=nursery.id, expires_at=now + template.lifetime
    )
    return Alert(user_id, template.title.format(name=nursery.name), template.body, data)


async def build_member_alerts(
    db: AsyncSession, kind: AlertKind, nursery_ids: Collection[UUID], now: datetime
) -> list[Alert]:
    """Returns one alert for each member of each Nursery of `nursery_ids`."""
    if not nursery_ids:
        return []
    rows = await db.execute(
        select(Nursery, Membership.user_id)
        .join(Membership, Membership.nursery_id == Nursery.id)
        .where(Nursery.id.in_(nursery_ids))
    )
    return [build_alert(kind, nursery, user_id, now) for nursery, user_id in rows]


async def find_alerting_nursery_id(db: AsyncSession, hub_id: UUID) -> UUID | None:
    """Returns None unless the Hub is paired with a Nursery whose cry alerts are on."""
    return await db.scalar(
        select(Nursery.id)
        .join(Hub, Hub.nursery_id == Nursery.id)
        .where(Hub.id == hub_id, Nursery.cry_alerts_enabled)
    )
