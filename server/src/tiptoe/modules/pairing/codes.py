from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from tiptoe.core.errors import ApiError, ErrorCode
from tiptoe.modules.hubs.models import Hub
from tiptoe.modules.hubs.presence import get_live_socket_id
from tiptoe.modules.hubs.service import lock_hub
from tiptoe.modules.pairing.models import CodeReservation
from tiptoe.modules.pairing.schemas import PairingCode

CODE_LIFETIME = timedelta(minutes=10)


async def release_code(db: AsyncSession, hub_id: UUID) -> None:
    await db.execute(delete(CodeReservation).where(CodeReservation.hub_id == hub_id))


async def reserve_code(
    db: AsyncSession, hub_id: UUID, code: str, network_id: str | None, now: datetime
) -> PairingCode:
    """Replaces the Hub's previous code."""
    hub = await lock_hub(db, hub_id)
    if hub.nursery_id is not None:
        raise ApiError(ErrorCode.HUB_ALREADY_PAIRED, f"Hub {hub_id} is paired already.")
    if get_live_socket_id(hub, now) is None:
        raise ApiError(ErrorCode.HUB_UNREACHABLE, "The Hub's socket must be connected first.")
    await release_code(db, hub_id)
    expires_at = now + CODE_LIFETIME
    values = {"hub_id": hub_id, "network_id": network_id, "expires_at": expires_at}
    reserved_code = await db.scalar(
        insert(CodeReservation)
        .values(code=code, **values)
        .on_conflict_do_update(
            index_elements=[CodeReservation.code],
            set_=values,
            where=CodeReservation.expires_at <= now,
        )
        .returning(CodeReservation.code)
    )
    if reserved_code is None:
        raise ApiError(ErrorCode.PAIRING_CODE_TAKEN, "code is reserved by another Hub.")
    return PairingCode(code=code, expires_at=expires_at, server_time=now)


async def lock_hub_by_code(
    db: AsyncSession, code: str, now: datetime
) -> tuple[Hub, CodeReservation] | None:
    """Returns None unless `code` belongs to a Hub that is connected and unpaired."""
    result = await db.execute(
        select(Hub, CodeReservation)
        .join(CodeReservation)
        .where(CodeReservation.code == code, Hub.nursery_id.is_(None))
        .with_for_update(of=Hub, key_share=True)
    )
    row = result.one_or_none()
    if row is None:
        return None
    hub, reservation = row
    if reservation.expires_at <= now:
        raise ApiError(ErrorCode.PAIRING_CODE_EXPIRED, "code has expired.")
    return (hub, reservation) if get_live_socket_id(hub, now) else None
