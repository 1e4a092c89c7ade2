from collections import defaultdict
from collections.abc import Collection
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Uuid,
    any_,
    bindparam,
    delete,
    func,
    insert,
    literal,
    select,
)
from sqlalchemy.ext.asyncio import AsyncSession

from tiptoe.core.prepared import PreparedStatement, StatementPool
from tiptoe.core.principal import Principal, SessionKind
from tiptoe.modules.auth.models import AuthSession
from tiptoe.modules.connections.models import OpenSocket
from tiptoe.modules.nurseries.models import Membership

MAX_SOCKETS_PER_SESSION = {SessionKind.USER: 5, SessionKind.HUB: 1}

_INSERT_SOCKET = PreparedStatement(
    insert(OpenSocket).values(socket_id=bindparam("socket_id"), session_id=bindparam("session_id"))
)
_excess_socket_ids = (
    select(OpenSocket.socket_id)
    .where(OpenSocket.session_id == bindparam("session_id"))
    .order_by(OpenSocket.sequence_number.desc())
    .offset(bindparam("max_count"))
)
_DELETE_EXCESS_SOCKETS = PreparedStatement(
    delete(OpenSocket)
    .where(OpenSocket.socket_id.in_(_excess_socket_ids))
    .returning(OpenSocket.socket_id)
)
_DELETE_SOCKET = PreparedStatement(
    delete(OpenSocket).where(OpenSocket.socket_id == bindparam("socket_id"))
)


async def register_socket(
    statements: StatementPool, socket_id: str, principal: Principal
) -> list[str]:
    """Returns the ids of the session's oldest sockets beyond its limit, to disconnect."""
    session_id, max_count = principal.session_id, MAX_SOCKETS_PER_SESSION[principal.kind]
    await statements.fetch(_INSERT_SOCKET, socket_id=socket_id, session_id=session_id)
    evicted = await statements.fetch(
        _DELETE_EXCESS_SOCKETS, session_id=session_id, max_count=max_count
    )
    return [record["socket_id"] for record in evicted]


async def unregister_socket(statements: StatementPool, socket_id: str) -> None:
    await statements.fetch(_DELETE_SOCKET, socket_id=socket_id)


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
