from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import delete, func, or_, select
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


async def list_devices(db: AsyncSession, user_id: UUID) -> list[Device]:
    rows = await db.execute(
        select(func.array_remove(func.array_agg(OpenSocket.socket_id), None), DeviceToken.token)
        .select_from(AuthSession)
        .outerjoin(OpenSocket, OpenSocket.session_id == AuthSession.id)
        .outerjoin(DeviceToken, DeviceToken.session_id == AuthSession.id)
        .where(
            AuthSession.user_id == user_id,
            or_(OpenSocket.socket_id.is_not(None), DeviceToken.token.is_not(None)),
        )
        .group_by(AuthSession.id, DeviceToken.token)
    )
    return [Device(socket_ids, token) for socket_ids, token in rows]
