"""Decides who may reach a Nursery. Every route and socket event of a member goes through here."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, Text, and_, any_, bindparam, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from tiptoe.core.errors import ApiError, ErrorCode
from tiptoe.core.prepared import ModelReader, PreparedStatement, StatementPool
from tiptoe.core.principal import SessionKind, require_kind
from tiptoe.modules.auth.models import AuthSession
from tiptoe.modules.auth.tokens import create_unauthenticated_error
from tiptoe.modules.connections.models import OpenSocket
from tiptoe.modules.entitlements.models import Entitlement
from tiptoe.modules.entitlements.schemas import PlanLimits
from tiptoe.modules.entitlements.service import get_limits
from tiptoe.modules.hubs.models import Hub
from tiptoe.modules.hubs.presence import get_live_socket_id
from tiptoe.modules.nurseries.models import Membership, Nursery
from tiptoe.modules.nurseries.schemas import Role


@dataclass(frozen=True)
class NurseryAccess:
    """A member's view of a Nursery, read once. Changes to its models are not saved."""

    user_id: UUID
    role: Role
    nursery: Nursery
    limits: PlanLimits
    hub: Hub | None


_NURSERY, _ENTITLEMENT, _HUB = ModelReader(Nursery), ModelReader(Entitlement), ModelReader(Hub)

_SELECT_BY_SESSION = PreparedStatement(
    select(AuthSession.kind, Membership.user_id, Membership.role)
    .add_columns(*_NURSERY.columns, *_ENTITLEMENT.columns, *_HUB.columns)
    .select_from(AuthSession)
    .outerjoin(
        Membership,
        and_(
            Membership.user_id == AuthSession.user_id,
            Membership.nursery_id == bindparam("nursery_id"),
        ),
    )
    .outerjoin(Nursery, Nursery.id == Membership.nursery_id)
    .outerjoin(Entitlement, Entitlement.user_id == Nursery.owner_id)
    .outerjoin(Hub, Hub.nursery_id == Nursery.id)
    .where(AuthSession.id == bindparam("session_id"))
)

_SELECT_BY_USER = (
    select(Membership, Nursery, Entitlement, Hub)
    .join(Nursery, Nursery.id == Membership.nursery_id)
    .join(Entitlement, Entitlement.user_id == Nursery.owner_id)
    .outerjoin(Hub, Hub.nursery_id == Nursery.id)
    .where(Membership.user_id == bindparam("user_id"))
    .order_by(Membership.joined_at, Nursery.id)
)


def _build_access(
    membership: Membership, nursery: Nursery, entitlement: Entitlement, hub: Hub, now: datetime
) -> NurseryAccess:
    limits = get_limits(entitlement, now)
    return NurseryAccess(membership.user_id, membership.role, nursery, limits, hub)


def _create_not_found_error(nursery_id: UUID) -> ApiError:
    return ApiError(
        ErrorCode.NURSERY_NOT_FOUND, f"Nursery {nursery_id} is not among the caller's Nurseries."
    )


async def authorize_session(
    statements: StatementPool,
    session_id: UUID,
    nursery_id: UUID,
    now: datetime,
    allowed_kinds: Collection[SessionKind] = (SessionKind.USER,),
) -> NurseryAccess:
    """Checks the session and its membership with one query."""
    record = await statements.fetch_one(
        _SELECT_BY_SESSION, session_id=session_id, nursery_id=nursery_id
    )
    if record is None:
        raise create_unauthenticated_error()
    require_kind(SessionKind(record["kind"]), allowed_kinds)
    if record["role"] is None:
        raise _create_not_found_error(nursery_id)
    return NurseryAccess(
        user_id=record["user_id"],
        role=Role(record["role"]),
        nursery=_NURSERY.read(record),
        limits=get_limits(_ENTITLEMENT.read(record), now),
        hub=_HUB.find(record),
    )


async def authorize_user(
    db: AsyncSession, user_id: UUID, nursery_id: UUID, now: datetime
) -> NurseryAccess:
    result = await db.execute(_SELECT_BY_USER.where(Nursery.id == nursery_id), {"user_id": user_id})
    row = result.one_or_none()
    if row is None:
        raise _create_not_found_error(nursery_id)
    return _build_access(*row, now)


async def list_accesses(db: AsyncSession, user_id: UUID, now: datetime) -> list[NurseryAccess]:
    rows = await db.execute(_SELECT_BY_USER, {"user_id": user_id})
    return [_build_access(*row, now) for row in rows]


async def find_reachable_hubs(db: AsyncSession, socket_ids: list[str]) -> set[tuple[str, UUID]]:
    """Returns a (socket id, Hub id) pair for each Hub that a member's open socket may reach."""
    rows = await db.execute(
        select(OpenSocket.socket_id, Hub.id)
        .join(AuthSession, AuthSession.id == OpenSocket.session_id)
        .join(Membership, Membership.user_id == AuthSession.user_id)
        .join(Hub, Hub.nursery_id == Membership.nursery_id)
        .where(OpenSocket.socket_id == any_(literal(socket_ids, ARRAY(Text))))
    )
    return {(socket_id, hub_id) for socket_id, hub_id in rows}


def require_owner(access: NurseryAccess) -> None:
    if access.role is not Role.OWNER:
        raise ApiError(ErrorCode.OWNER_REQUIRED, "Only the Nursery's owner may do this.")


def require_hub(access: NurseryAccess) -> Hub:
    if access.hub is None:
        raise ApiError(ErrorCode.HUB_NOT_PAIRED, f"Nursery {access.nursery.id} has no Hub.")
    return access.hub


def require_hub_socket_id(hub: Hub, now: datetime) -> str:
    socket_id = get_live_socket_id(hub, now)
    if socket_id is None:
        raise ApiError(ErrorCode.HUB_UNREACHABLE, f"Hub {hub.id} is offline.")
    return socket_id
