from collections import defaultdict
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from tiptoe.core.prepared import PreparedStatement, StatementPool
from tiptoe.modules.hubs.models import Hub
from tiptoe.modules.hubs.presence import is_online
from tiptoe.modules.insights.models import InsightEvent
from tiptoe.modules.insights.schemas import InsightBatch, InsightEventType, Insights, PlayPeriod
from tiptoe.modules.nurseries.access import NurseryAccess
from tiptoe.modules.nurseries.models import Nursery
from tiptoe.modules.playback.schemas import PlaybackStatus
from tiptoe.modules.playback.service import get_playback_state

RETENTION = timedelta(days=30)
# The error of a Hub's estimate of server time.
CLOCK_TOLERANCE = timedelta(seconds=5)
MAX_LISTED_EVENT_COUNT = 10_000

_SELECT_LATEST_EVENTS = PreparedStatement(
    select(InsightEvent.id, InsightEvent.type, InsightEvent.at, InsightEvent.detail)
    .where(InsightEvent.nursery_id == bindparam("nursery_id"), InsightEvent.at > bindparam("after"))
    .order_by(InsightEvent.at.desc())
    .limit(MAX_LISTED_EVENT_COUNT)
)


async def store_events(db: AsyncSession, hub_id: UUID, batch: InsightBatch, now: datetime) -> None:
    """Drops what an offline Hub recorded while Insights were off, or before they were deleted."""
    enabled_since = await db.scalar(
        select(Nursery.insights_since)
        .join(Hub, Hub.nursery_id == Nursery.id)
        .where(Hub.id == hub_id, Nursery.id == batch.nursery_id, Nursery.insights_enabled)
        .with_for_update(read=True, of=Nursery)
    )
    if enabled_since is None:
        return
    earliest = max(enabled_since - CLOCK_TOLERANCE, now - RETENTION)
    rows = [
        {
            "nursery_id": batch.nursery_id,
            "id": event.id,
            "type": InsightEventType(event.type),
            "at": min(event.at, now),
            "detail": event.model_dump(mode="json", exclude={"id", "type", "at"}),
        }
        for event in batch.events
        if event.at >= earliest
    ]
    if rows:
        await db.execute(insert(InsightEvent).values(rows).on_conflict_do_nothing())


def _is_still_playing(period: PlayPeriod, access: NurseryAccess, now: datetime) -> bool:
    playback = get_playback_state(access.hub)
    since = access.nursery.insights_since
    return (
        period.ended_at is None
        and access.nursery.insights_enabled
        and since is not None
        and period.started_at >= since - CLOCK_TOLERANCE
        and access.hub is not None
        and is_online(access.hub, now)
        and playback is not None
        and playback.status in (PlaybackStatus.PLAYING, PlaybackStatus.FADING)
    )


async def load_insights(
    statements: StatementPool, access: NurseryAccess, now: datetime
) -> Insights:
    records = await statements.fetch(
        _SELECT_LATEST_EVENTS, nursery_id=access.nursery.id, after=now - RETENTION
    )
    events_by_type = defaultdict(list)
    for event_id, event_type, at, detail in reversed(records):
        events_by_type[event_type].append((event_id, at, detail))
    stop_times = {
        detail["startId"]: at for _, at, detail in events_by_type[InsightEventType.PLAY_STOP]
    }
    periods = [
        detail | {"startedAt": at, "endedAt": stop_times.get(str(event_id))}
        for event_id, at, detail in events_by_type[InsightEventType.PLAY_START]
    ]
    cries = [detail | {"at": at} for _, at, detail in events_by_type[InsightEventType.CRY_ALERT]]
    insights = Insights.model_validate({"playPeriods": periods, "cries": cries, "serverTime": now})
    if insights.play_periods:
        last_period = insights.play_periods[-1]
        last_period.is_playing = _is_still_playing(last_period, access, now)
    return insights


async def delete_nursery_events(db: AsyncSession, nursery_id: UUID, now: datetime) -> None:
    await db.execute(update(Nursery).where(Nursery.id == nursery_id).values(insights_since=now))
    await db.execute(delete(InsightEvent).where(InsightEvent.nursery_id == nursery_id))
