from collections.abc import Iterable, Mapping, Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ARRAY, DateTime, Text, Uuid, any_, bindparam, column, func, select, update
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.ext.asyncio import AsyncSession

from tiptoe.core.prepared import SKIP_COMMIT_FLUSH, ModelReader, PreparedStatement, StatementPool
from tiptoe.modules.auth.models import AuthSession
from tiptoe.modules.connections.models import OpenSocket
from tiptoe.modules.hubs.models import NO_REVISION, Hub
from tiptoe.modules.hubs.schemas import HubHeartbeat, HubStatus
from tiptoe.modules.nurseries.models import Membership

OFFLINE_TIMEOUT = timedelta(seconds=30)

_is_listed = Hub.id == any_(bindparam("hub_ids", type_=ARRAY(Uuid)))
# Statements that change several Hubs lock them in one order, so that no two deadlock.
_locked_hub_ids = select(Hub.id).where(_is_listed).order_by(Hub.id).with_for_update(key_share=True)
_is_locked = Hub.id == any_(func.array(_locked_hub_ids.correlate(None).scalar_subquery()))

_batch = (
    func.jsonb_to_recordset(bindparam("batch", type_=JSONB))
    .table_valued(
        column("id", Uuid),
        column("received_at", DateTime(timezone=True)),
        column("heartbeat", JSONB),
    )
    .render_derived(with_types=True)
)
_STORE_HEARTBEATS = PreparedStatement(
    update(Hub)
    .where(_is_locked, Hub.id == _batch.c.id)
    .values(
        heartbeat=_batch.c.heartbeat,
        last_seen_at=func.greatest(Hub.last_seen_at, _batch.c.received_at),
        is_announced_online=True,
    )
    .returning(SKIP_COMMIT_FLUSH)
)

_ATTACH_SOCKET = PreparedStatement(
    update(Hub)
    .where(Hub.id == bindparam("hub_id"))
    .values(
        socket_id=bindparam("new_socket_id"),
        last_seen_at=bindparam("now"),
        is_announced_online=True,
        reported_revision=NO_REVISION,
    )
    .returning(SKIP_COMMIT_FLUSH)
)
_DETACH_SOCKETS = PreparedStatement(
    update(Hub)
    .where(_is_locked, Hub.socket_id == any_(bindparam("socket_ids", type_=ARRAY(Text))))
    .values(socket_id=None)
    .returning(SKIP_COMMIT_FLUSH)
)

_HUB = ModelReader(Hub)
_has_connected_member = (
    select(Membership.user_id)
    .join(AuthSession, AuthSession.user_id == Membership.user_id)
    .join(OpenSocket, OpenSocket.session_id == AuthSession.id)
    .where(Membership.nursery_id == Hub.nursery_id)
    .exists()
)
_SELECT_HUBS_WITH_REMOTES = PreparedStatement(
    select(*_HUB.columns).where(_is_listed, _has_connected_member)
)


def is_online(hub: Hub, now: datetime) -> bool:
    return hub.last_seen_at is not None and now - hub.last_seen_at <= OFFLINE_TIMEOUT


def get_live_socket_id(hub: Hub, now: datetime) -> str | None:
    """Returns None when the Hub is known to be unreachable."""
    return hub.socket_id if is_online(hub, now) else None


def build_hub_status(hub: Hub, now: datetime) -> HubStatus:
    return HubStatus(
        **hub.heartbeat,
        hub_id=hub.id,
        online=is_online(hub, now),
        last_seen_at=hub.last_seen_at,
        platform=hub.platform,
    )


async def attach_socket(
    statements: StatementPool, hub_id: UUID, socket_id: str, now: datetime
) -> None:
    """A reinstalled Hub counts revisions from zero, so each socket starts a new ordering."""
    await statements.fetch(_ATTACH_SOCKET, hub_id=hub_id, new_socket_id=socket_id, now=now)


async def detach_sockets(statements: StatementPool, hub_ids_by_socket: Mapping[str, UUID]) -> None:
    await statements.fetch(
        _DETACH_SOCKETS,
        hub_ids=list(hub_ids_by_socket.values()),
        socket_ids=list(hub_ids_by_socket),
    )


async def store_heartbeats(
    statements: StatementPool, heartbeats: Mapping[UUID, tuple[datetime, HubHeartbeat]]
) -> None:
    batch = [
        {"id": hub_id, "received_at": received_at, "heartbeat": heartbeat}
        for hub_id, (received_at, heartbeat) in heartbeats.items()
    ]
    await statements.fetch(_STORE_HEARTBEATS, hub_ids=list(heartbeats), batch=batch)


async def load_hubs_with_remotes(statements: StatementPool, hub_ids: Iterable[UUID]) -> list[Hub]:
    """Returns those of the Hubs whose Nursery has a member connected to any process."""
    records = await statements.fetch(_SELECT_HUBS_WITH_REMOTES, hub_ids=list(hub_ids))
    return [_HUB.read(record) for record in records]


async def mark_silent_hubs_offline(db: AsyncSession, now: datetime) -> Sequence[Hub]:
    """Returns the Hubs that went offline since the previous call."""
    silent_hub_ids = (
        select(Hub.id)
        .where(Hub.is_announced_online, Hub.last_seen_at < now - OFFLINE_TIMEOUT)
        .with_for_update(skip_locked=True, key_share=True)
    )
    hubs = await db.scalars(
        update(Hub)
        .where(Hub.id.in_(silent_hub_ids))
        .values(is_announced_online=False)
        .returning(Hub)
    )
    return hubs.all()
