from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, delete, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from tiptoe.core.errors import ApiError, ErrorCode
from tiptoe.modules.auth.models import AuthSession
from tiptoe.modules.auth.service import block_user_deletion, revoke_sessions
from tiptoe.modules.entitlements.models import Entitlement
from tiptoe.modules.entitlements.service import get_limits
from tiptoe.modules.hubs.models import Hub
from tiptoe.modules.hubs.presence import build_hub_status
from tiptoe.modules.nurseries.access import NurseryAccess, require_owner
from tiptoe.modules.nurseries.models import Membership, Nursery
from tiptoe.modules.nurseries.schemas import NurseryDetails, NurseryState, NurseryUpdate, Role
from tiptoe.modules.playback.service import get_playback_state

OWNER_ONLY_FIELDS = {"insights_enabled", "name", "volume_limit"}


def build_details(access: NurseryAccess) -> NurseryDetails:
    return NurseryDetails(
        id=access.nursery.id,
        name=access.nursery.name,
        role=access.role,
        fade_sec=access.nursery.fade_sec,
        volume_limit=access.nursery.volume_limit,
        auto_soothe_enabled=access.nursery.auto_soothe_enabled,
        go_to_sound_id=access.nursery.go_to_sound_id,
        cry_alerts_enabled=access.nursery.cry_alerts_enabled,
        cry_sensitivity=access.nursery.cry_sensitivity,
        insights_enabled=access.nursery.insights_enabled,
        has_hub=access.hub is not None,
        limits=access.limits,
    )


def build_state(hub: Hub | None, now: datetime) -> NurseryState:
    return NurseryState(
        hub=build_hub_status(hub, now) if hub else None,
        playback=get_playback_state(hub),
        server_time=now,
    )


async def lock_owner(db: AsyncSession, owner_id: UUID) -> Entitlement:
    """Serialises changes to the set of an owner's Nurseries and their Hubs."""
    await block_user_deletion(db, owner_id)
    return await db.get_one(Entitlement, owner_id, with_for_update=True)


async def lock_nursery(db: AsyncSession, nursery_id: UUID) -> None:
    """Serialises changes to a Nursery's members and invites."""
    if await db.get(Nursery, nursery_id, with_for_update={"key_share": True}) is None:
        raise ApiError(ErrorCode.NURSERY_NOT_FOUND, f"Nursery {nursery_id} has been deleted.")


async def require_nursery_capacity(db: AsyncSession, owner_id: UUID, now: datetime) -> None:
    """The result holds until the transaction ends."""
    max_count = get_limits(await lock_owner(db, owner_id), now).max_nursery_count
    result = await db.execute(select(func.count()).where(Nursery.owner_id == owner_id))
    if result.scalar_one() >= max_count:
        raise ApiError(
            ErrorCode.NURSERY_LIMIT_REACHED,
            f"The owner's plan has maxNurseryCount={max_count}.",
            {"maxNurseryCount": max_count},
        )


async def create_nursery(db: AsyncSession, owner_id: UUID, name: str, now: datetime) -> Nursery:
    await require_nursery_capacity(db, owner_id, now)
    nursery = Nursery(owner_id=owner_id, name=name, created_at=now)
    db.add(nursery)
    await db.flush()
    db.add(Membership(nursery_id=nursery.id, user_id=owner_id, role=Role.OWNER, joined_at=now))
    return nursery


async def update_nursery(
    db: AsyncSession, access: NurseryAccess, changes: NurseryUpdate, now: datetime
) -> None:
    values = changes.model_dump(by_alias=False, exclude_none=True)
    if OWNER_ONLY_FIELDS & values.keys():
        require_owner(access)
    if changes.cry_alerts_enabled and not access.nursery.cry_alerts_enabled:
        values["cry_alerts_since"] = now
    if changes.insights_enabled and not access.nursery.insights_enabled:
        values["insights_since"] = now
    if values:
        await db.execute(update(Nursery).where(Nursery.id == access.nursery.id).values(values))


async def delete_nursery(db: AsyncSession, nursery_id: UUID) -> UUID | None:
    """Returns the id of its Hub, which keeps its session and becomes unpaired."""
    hub_id = await db.scalar(select(Hub.id).where(Hub.nursery_id == nursery_id))
    await db.execute(delete(Nursery).where(Nursery.id == nursery_id))
    return hub_id


async def revoke_hubs(db: AsyncSession, condition: ColumnElement[bool]) -> list[str]:
    """Deletes the matching Hubs. Returns their socket ids, to disconnect after the commit."""
    socket_ids = await revoke_sessions(db, AuthSession.hub_id.in_(select(Hub.id).where(condition)))
    await db.execute(delete(Hub).where(condition))
    return socket_ids
