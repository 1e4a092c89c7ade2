from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, delete, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from tiptoe.core.prepared import ModelReader, PreparedStatement, StatementPool
from tiptoe.modules.alerts.schemas import CrySensitivity
from tiptoe.modules.auth.tokens import create_unauthenticated_error
from tiptoe.modules.entitlements.models import Entitlement
from tiptoe.modules.entitlements.service import FREE_LIMITS, get_limits
from tiptoe.modules.hubs.models import Hub
from tiptoe.modules.hubs.schemas import (
    AudioOutput,
    HubConfig,
    HubHeartbeat,
    HubNursery,
    HubPlatform,
)
from tiptoe.modules.nurseries.models import Nursery
from tiptoe.modules.playback.schemas import DEFAULT_FADE_SEC, NO_VOLUME_LIMIT
from tiptoe.modules.routines.queries import load_routines_by_nursery
from tiptoe.modules.routines.schemas import RoutineDetails

_INITIAL_HEARTBEAT = HubHeartbeat(
    battery_pct=None, charging=False, output=AudioOutput.SPEAKER, is_muted=False
)

_NURSERY, _ENTITLEMENT = ModelReader(Nursery), ModelReader(Entitlement)
_SELECT_CONNECTED_HUBS = PreparedStatement(
    select(Hub.socket_id, Hub.nursery_id, *_NURSERY.columns, *_ENTITLEMENT.columns)
    .select_from(Hub)
    .outerjoin(Nursery, Nursery.id == Hub.nursery_id)
    .outerjoin(Entitlement, Entitlement.user_id == Nursery.owner_id)
    .where(
        Hub.socket_id.is_not(None),
        or_(
            Hub.id == bindparam("hub_id"),
            Hub.nursery_id == any_(bindparam("nursery_ids", type_=ARRAY(Uuid))),
        ),
    )
)


async def create_hub(db: AsyncSession, platform: HubPlatform, now: datetime) -> Hub:
    hub = Hub(platform=platform, created_at=now, heartbeat=_INITIAL_HEARTBEAT.to_payload())
    db.add(hub)
    await db.flush()
    return hub


async def lock_hub(db: AsyncSession, hub_id: UUID) -> Hub:
    """Serialises changes to the calling Hub's pairing."""
    hub = await db.get(Hub, hub_id, with_for_update={"key_share": True})
    if hub is None:
        raise create_unauthenticated_error()
    return hub


async def find_nursery_hub(db: AsyncSession, nursery_id: UUID) -> Hub | None:
    return await db.scalar(select(Hub).where(Hub.nursery_id == nursery_id))


async def delete_hub(db: AsyncSession, hub_id: UUID) -> UUID | None:
    """Returns the id of the Nursery that the Hub was paired with."""
    return await db.scalar(delete(Hub).where(Hub.id == hub_id).returning(Hub.nursery_id))


async def delete_unpaired_hubs(db: AsyncSession, seen_before: datetime) -> None:
    """Their sessions go by cascade."""
    seen_at = func.coalesce(Hub.last_seen_at, Hub.created_at)
    await db.execute(delete(Hub).where(Hub.nursery_id.is_(None), seen_at < seen_before))


async def load_configs_by_socket(
    statements: StatementPool, hub_id: UUID | None, nursery_ids: Collection[UUID], now: datetime
) -> dict[str, HubConfig]:
    """Returns the configs of the Hub `hub_id` and the Hubs of `nursery_ids`, where connected."""
    records = await statements.fetch(_SELECT_CONNECTED_HUBS, hub_id=hub_id, nursery_ids=nursery_ids)
    routines = await load_routines_by_nursery(
        statements, [record["nursery_id"] for record in records if record["nursery_id"]]
    )
    return {
        record["socket_id"]: _build_config(
            _NURSERY.find(record), _ENTITLEMENT.find(record), routines, now
        )
        for record in records
    }


def _build_config(
    nursery: Nursery | None,
    entitlement: Entitlement | None,
    routines_by_nursery: dict[UUID, list[RoutineDetails]],
    now: datetime,
) -> HubConfig:
    if nursery is None or entitlement is None:
        return HubConfig(
            nursery=None,
            limits=FREE_LIMITS,
            fade_sec=DEFAULT_FADE_SEC,
            volume_limit=NO_VOLUME_LIMIT,
            auto_soothe_enabled=False,
            cry_alerts_enabled=False,
            cry_sensitivity=CrySensitivity.MEDIUM,
            insights_enabled=False,
            go_to_sound_id=None,
            routines=[],
        )
    return HubConfig(
        nursery=HubNursery.model_validate(nursery),
        limits=get_limits(entitlement, now),
        fade_sec=nursery.fade_sec,
        volume_limit=nursery.volume_limit,
        auto_soothe_enabled=nursery.auto_soothe_enabled,
        cry_alerts_enabled=nursery.cry_alerts_enabled,
        cry_sensitivity=nursery.cry_sensitivity,
        insights_enabled=nursery.insights_enabled,
        go_to_sound_id=nursery.go_to_sound_id,
        routines=routines_by_nursery[nursery.id],
    )
