"""Finds the Hubs that can no longer be relied on, with a fixed number of statements."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, DateTime, and_, case, cast, delete, literal, or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from tiptoe.adapters.push import AlertKind
from tiptoe.modules.alerts.models import BatteryPeak, ReportedFault
from tiptoe.modules.alerts.schemas import CryDetectionStatus
from tiptoe.modules.hubs.models import Hub
from tiptoe.modules.nurseries.models import Membership, Nursery
from tiptoe.modules.playback.schemas import PlaybackStatus

# Longer than the presence timeout, so that a Wi-Fi drop of a few heartbeats wakes nobody.
OFFLINE_ALERT_DELAY = timedelta(seconds=45)
# Whoever turns cry alerts on is shown what is missing, and gets this long to fix it.
SETUP_GRACE_PERIOD = timedelta(minutes=5)
LOW_BATTERY_PCT = 20
RECOVERED_BATTERY_PCT = 25
# The level of a charging battery fluctuates, but a weak charger lets it keep falling.
MIN_CHARGING_DROP_PCT = 3
# Of one kind in one check, which bounds how long a mass outage occupies the process at a time.
MAX_CLAIM_COUNT = 500
FAULT_KINDS = (AlertKind.HUB_OFFLINE, AlertKind.BATTERY_LOW, AlertKind.MICROPHONE_LOST)

_battery_pct = Hub.heartbeat["batteryPct"].as_integer()
_cry_detection = Hub.heartbeat["cryDetection"].as_string()


def build_setup_ended_condition(now: datetime) -> ColumnElement[bool]:
    since = Nursery.cry_alerts_since
    return or_(since.is_(None), since <= now - SETUP_GRACE_PERIOD)


def _build_in_use_condition(now: datetime) -> ColumnElement[bool]:
    ends_at = cast(Hub.playback["endsAt"].as_string(), DateTime(timezone=True))
    is_playing = and_(
        Hub.playback["status"].as_string().in_([PlaybackStatus.PLAYING, PlaybackStatus.FADING]),
        or_(ends_at.is_(None), ends_at > now),
    )
    return or_(Nursery.cry_alerts_enabled, is_playing)


def _build_fault_condition(kind: AlertKind, now: datetime) -> ColumnElement[bool]:
    is_offline = Hub.last_seen_at < now - OFFLINE_ALERT_DELAY
    peak_pct = select(BatteryPeak.battery_pct).where(BatteryPeak.hub_id == Hub.id).scalar_subquery()
    min_drop_pct = case((Hub.heartbeat["charging"].as_boolean(), MIN_CHARGING_DROP_PCT), else_=1)
    is_microphone_disabled = and_(
        _cry_detection == CryDetectionStatus.UNAVAILABLE, build_setup_ended_condition(now)
    )
    return {
        AlertKind.HUB_OFFLINE: is_offline,
        AlertKind.BATTERY_LOW: and_(
            ~is_offline, _battery_pct < LOW_BATTERY_PCT, _battery_pct <= peak_pct - min_drop_pct
        ),
        AlertKind.MICROPHONE_LOST: and_(
            ~is_offline,
            Nursery.cry_alerts_enabled,
            or_(_cry_detection == CryDetectionStatus.LOST, is_microphone_disabled),
        ),
    }[kind]


async def track_battery_peaks(db: AsyncSession) -> None:
    await db.execute(
        delete(BatteryPeak).where(
            BatteryPeak.hub_id == Hub.id, _battery_pct >= RECOVERED_BATTERY_PCT
        )
    )
    new_peaks = (
        select(Hub.id, _battery_pct)
        .outerjoin(BatteryPeak, BatteryPeak.hub_id == Hub.id)
        .where(
            _battery_pct < RECOVERED_BATTERY_PCT,
            or_(BatteryPeak.battery_pct.is_(None), _battery_pct > BatteryPeak.battery_pct),
        )
    )
    upsert = insert(BatteryPeak).from_select(["hub_id", "battery_pct"], new_peaks)
    await db.execute(
        upsert.on_conflict_do_update(
            index_elements=[BatteryPeak.hub_id], set_={"battery_pct": upsert.excluded.battery_pct}
        )
    )


async def clear_recovered_faults(db: AsyncSession, now: datetime) -> None:
    has_cry_alerts = (
        select(Nursery.id)
        .where(Nursery.id == Hub.nursery_id, Nursery.cry_alerts_enabled)
        .correlate(Hub)
        .exists()
    )
    recoveries = {
        AlertKind.HUB_OFFLINE: Hub.last_seen_at >= now - OFFLINE_ALERT_DELAY,
        AlertKind.BATTERY_LOW: _battery_pct >= RECOVERED_BATTERY_PCT,
        AlertKind.MICROPHONE_LOST: or_(
            _cry_detection == CryDetectionStatus.LISTENING, ~has_cry_alerts
        ),
    }
    has_recovered = (and_(ReportedFault.kind == kind, test) for kind, test in recoveries.items())
    await db.execute(
        delete(ReportedFault).where(
            ReportedFault.hub_id == Hub.id, or_(Hub.nursery_id.is_(None), *has_recovered)
        )
    )


async def claim_new_faults(db: AsyncSession, kind: AlertKind, now: datetime) -> Sequence[UUID]:
    """Returns the ids of the Nurseries with an unreported fault of `kind`, to one caller only."""
    is_reported = select(ReportedFault).filter_by(hub_id=Hub.id, kind=kind).exists()
    faulty_hubs = (
        select(Hub.id, literal(kind.value), literal(now, DateTime(timezone=True)))
        .join(Nursery, Nursery.id == Hub.nursery_id)
        .where(_build_in_use_condition(now), _build_fault_condition(kind, now), ~is_reported)
        # Concurrent callers would deadlock if they inserted in different orders.
        .order_by(Hub.id)
        .limit(MAX_CLAIM_COUNT)
    )
    claims = (
        insert(ReportedFault)
        .from_select(["hub_id", "kind", "reported_at"], faulty_hubs)
        .on_conflict_do_nothing()
        .returning(ReportedFault.hub_id)
        .cte()
    )
    nursery_ids = await db.scalars(
        select(Nursery.id)
        .join(Hub, Hub.nursery_id == Nursery.id)
        .join(claims, claims.c.hub_id == Hub.id)
    )
    return nursery_ids.all()


async def list_lasting_faults(
    db: AsyncSession, user_id: UUID, now: datetime
) -> list[tuple[ReportedFault, Nursery]]:
    """Returns the reported faults in the Nurseries of `user_id` whose condition still holds."""
    conditions = (
        and_(ReportedFault.kind == kind, _build_fault_condition(kind, now)) for kind in FAULT_KINDS
    )
    rows = await db.execute(
        select(ReportedFault, Nursery)
        .join(Hub, Hub.id == ReportedFault.hub_id)
        .join(Nursery, Nursery.id == Hub.nursery_id)
        .join(Membership, Membership.nursery_id == Nursery.id)
        .where(Membership.user_id == user_id, _build_in_use_condition(now), or_(*conditions))
    )
    return [(fault, nursery) for fault, nursery in rows]
