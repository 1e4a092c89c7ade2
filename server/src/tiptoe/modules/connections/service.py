from collections import defaultdict
from collections.abc import Collection
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Text,
    Uuid,
    any_,
    bindparam,
    delete,
    func,
    insert,
    literal,
    or_,
    select,
)
from sqlalchemy.ext.asyncio import AsyncSession

from tiptoe.core.prepared import SKIP_COMMIT_FLUSH, PreparedStatement, StatementPool
from tiptoe.core.principal import Principal, SessionKind
from tiptoe.modules.auth.models import AuthSession
from tiptoe.modules.connections.models import OpenSocket
from tiptoe.modules.hubs.models import Hub
from tiptoe.modules.nurseries.models import Membership

MAX_SOCKETS_PER_SESSION = {SessionKind.USER: 5, SessionKind.HUB: 1}

# These writes do not wait for the disk: `find_unregistered_sockets` reveals one that is lost.
_INSERT_SOCKET = PreparedStatement(
    insert(OpenSocket)
    .values(socket_id=bindparam("socket_id"), session_id=bindparam("session_id"))
    .returning(SKIP_COMMIT_FLUSH)
)
_excess_socket_ids = (
    select(OpenSocket.socket_id)
    .where(OpenSocket.session_id == bindparam("session_id"))
    .order_by(OpenSocket.sequence_number.desc())
    .offset(bindparam("max_count"))
)
_DELETE_EXCESS_SOCKETS = PreparedStatement(
    delete(OpenSocket)
    # With `IN`, the planner may run the subquery once for each row of the table.
    .where(OpenSocket.socket_id == any_(func.array(_excess_socket_ids.scalar_subquery())))
    .returning(OpenSocket.socket_id, SKIP_COMMIT_FLUSH)
)
_DELETE_SOCKETS = PreparedStatement(
    delete(OpenSocket)
    .where(OpenSocket.socket_id == any_(bindparam("socket_ids", type_=ARRAY(Text))))
    .returning(SKIP_COMMIT_FLUSH)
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


async def unregister_sockets(statements: StatementPool, socket_ids: list[str]) -> None:
    await statements.fetch(_DELETE_SOCKETS, socket_ids=socket_ids)


async def list_socket_ids(db: AsyncSession, condition: ColumnElement[bool]) -> list[str]:
    """Returns the open sockets of the sessions that match `condition` on `AuthSession`."""
    return list(await db.scalars(select(OpenSocket.socket_id).join(AuthSession).where(condition)))


async def find_unregistered_sockets(db: AsyncSession, socket_ids: list[str]) -> set[str]:
    """Returns those that are revoked or evicted, or that their Hub's commands would not reach."""
    registered_ids = (
        select(OpenSocket.socket_id)
        .join(AuthSession)
        .outerjoin(Hub, Hub.id == AuthSession.hub_id)
        .where(or_(Hub.id.is_(None), Hub.socket_id == OpenSocket.socket_id))
    )
    given_ids = select(func.unnest(literal(socket_ids, ARRAY(Text))))
    return set(await db.scalars(given_ids.except_(registered_ids)))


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
