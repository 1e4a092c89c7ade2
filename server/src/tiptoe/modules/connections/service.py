from collections import defaultdict
from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Uuid, any_, delete, func, insert, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from tiptoe.core.principal import Principal, SessionKind
from tiptoe.modules.auth.models import AuthSession
from tiptoe.modules.connections.models import OpenSocket
from tiptoe.modules.nurseries.models import Membership

MAX_SOCKETS_PER_SESSION = {SessionKind.USER: 5, SessionKind.HUB: 1}


async def register_socket(db: AsyncSession, socket_id: str, principal: Principal) -> list[str]:
    """Returns the ids of the session's oldest sockets beyond its limit, to disconnect."""
    await db.execute(
        insert(OpenSocket).values(socket_id=socket_id, session_id=principal.session_id)
    )
    excess_socket_ids = (
        select(OpenSocket.socket_id)
        .where(OpenSocket.session_id == principal.session_id)
        .order_by(OpenSocket.sequence_number.desc())
        .offset(MAX_SOCKETS_PER_SESSION[principal.kind])
    )
    evicted_socket_ids = await db.scalars(
        delete(OpenSocket)
        .where(OpenSocket.socket_id.in_(excess_socket_ids))
        .returning(OpenSocket.socket_id)
    )
    return list(evicted_socket_ids)


async def unregister_socket(db: AsyncSession, socket_id: str) -> None:
    await db.execute(delete(OpenSocket).where(OpenSocket.socket_id == socket_id))


async def list_socket_ids(db: AsyncSession, condition: ColumnElement[bool]) -> list[str]:
    """Returns the open sockets of the sessions that match `condition` on `AuthSession`."""
    return list(await db.scalars(select(OpenSocket.socket_id).join(AuthSession).where(condition)))


async def find_revoked_sessions(db: AsyncSession, session_ids: Collection[UUID]) -> set[UUID]:
    session_id = func.unnest(literal(list(session_ids), ARRAY(Uuid))).column_valued()
    is_active = select(AuthSession.id).where(AuthSession.id == session_id).exists()
    return set(await db.scalars(select(session_id).where(~is_active)))


async def load_nursery_ids_by_user(
    db: AsyncSession, user_ids: Collection[UUID]
) -> defaultdict[UUID, set[UUID]]:
    rows = await db.execute(
        select(Membership.user_id, Membership.nursery_id).where(
            Membership.user_id == any_(literal(list(user_ids), ARRAY(Uuid)))
        )
    )
    nursery_ids: defaultdict[UUID, set[UUID]] = defaultdict(set)
    for user_id, nursery_id in rows:
        nursery_ids[user_id].add(nursery_id)
    return nursery_ids
