from collections import defaultdict
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, delete, func, literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from tiptoe.modules.auth.models import AuthSession
from tiptoe.modules.connections.models import OpenSocket
from tiptoe.modules.push.models import DeviceToken


@dataclass(frozen=True)
class Device:
    """The ways to reach one signed-in app."""

    socket_ids: list[str]
    token: str | None


async def store_device_token(db: AsyncSession, session_id: UUID, token: str) -> None:
    """Takes `token` from any earlier session, so a phone gets only its current user's alerts."""
    await delete_device_token(db, token)
    await db.execute(
        insert(DeviceToken)
        .values(session_id=session_id, token=token)
        .on_conflict_do_update(index_elements=[DeviceToken.session_id], set_={"token": token})
    )


async def delete_device_token(db: AsyncSession, token: str) -> None:
    await db.execute(delete(DeviceToken).where(DeviceToken.token == token))


async def has_device_token(db: AsyncSession, session_id: UUID) -> bool:
    return await db.get(DeviceToken, session_id) is not None


async def load_devices_by_user(
    db: AsyncSession, user_ids: list[UUID]
) -> defaultdict[UUID, list[Device]]:
    socket_ids = select(OpenSocket.socket_id).where(OpenSocket.session_id == AuthSession.id)
    rows = await db.execute(
        select(
            AuthSession.user_id,
            func.array(socket_ids.scalar_subquery()).label("socket_ids"),
            DeviceToken.token,
        )
        .outerjoin(DeviceToken, DeviceToken.session_id == AuthSession.id)
        .where(AuthSession.user_id == any_(literal(user_ids, ARRAY(Uuid))))
    )
    devices: defaultdict[UUID, list[Device]] = defaultdict(list)
    for row in rows:
        devices[row.user_id].append(Device(row.socket_ids, row.token))
    return devices
