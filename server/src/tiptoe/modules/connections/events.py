"""The life cycle of a socket: handshake, first snapshot and disconnect."""

import logging
from datetime import timedelta
from functools import partial
from uuid import UUID

from pydantic import ValidationError
from socketio.exceptions import ConnectionRefusedError as HandshakeRefusedError

from tiptoe.context import AppContext
from tiptoe.core.batcher import Batcher
from tiptoe.core.error_responses import describe_error
from tiptoe.core.principal import SessionKind, require_kind
from tiptoe.modules.alerts.publisher import resend_alerts
from tiptoe.modules.auth.service import load_principal
from tiptoe.modules.auth.tokens import create_unauthenticated_error, decode_token
from tiptoe.modules.connections import service
from tiptoe.modules.hubs.presence import attach_socket, detach_sockets
from tiptoe.modules.hubs.publisher import push_hub_configs
from tiptoe.modules.nurseries.access import list_accesses
from tiptoe.modules.nurseries.publisher import build_snapshot_events
from tiptoe.modules.nurseries.service import build_state
from tiptoe.modules.pairing.publisher import push_pending_claim
from tiptoe.modules.rate_limits.service import RateLimit, enforce_rate_limit
from tiptoe.realtime.gateway import Connection
from tiptoe.realtime.schemas import ClockSyncReply, EmptyPayload, SocketAuth
from tiptoe.socket_events import SocketEvent

logger = logging.getLogger(__name__)

HANDSHAKES_PER_SESSION = RateLimit("handshakes-per-session", 60, timedelta(minutes=1))


async def _open_hub(context: AppContext, connection: Connection) -> None:
    hub_id = connection.principal.subject_id
    await attach_socket(context.database.statements, hub_id, connection.socket_id, context.now())
    await push_hub_configs(context, hub_id=hub_id)
    await push_pending_claim(context, hub_id)


async def _open_remote(context: AppContext, connection: Connection) -> None:
    user_id, now = connection.principal.subject_id, context.now()
    async with context.database.connect() as db:
        nursery_ids = await service.load_nursery_ids_by_user(db, [user_id])
    for nursery_id in nursery_ids[user_id]:
        await context.gateway.enter_room(connection.socket_id, nursery_id)
    # The snapshot is read after entering the rooms, so that no change falls between the two.
    async with context.database.connect() as db:
        accesses = await list_accesses(db, user_id, now)
    for access in accesses:
        events = build_snapshot_events(access.nursery.id, build_state(access.hub, now))
        for name, event in events.items():
            await context.gateway.emit_to_socket(connection.socket_id, name, event)
    await resend_alerts(context, connection)


_OPENERS = {SessionKind.USER: _open_remote, SessionKind.HUB: _open_hub}


def _read_session_id(context: AppContext, auth: object) -> UUID:
    try:
        token = SocketAuth.model_validate(auth).token
    except ValidationError:
        raise create_unauthenticated_error() from None
    return decode_token(token, context.settings.session_secret)


async def _open_connection(context: AppContext, socket_id: str, session_id: UUID) -> None:
    await enforce_rate_limit(context, HANDSHAKES_PER_SESSION, session_id)
    statements = context.database.statements
    principal = await load_principal(statements, session_id)
    require_kind(principal.kind, _OPENERS)
    evicted_socket_ids = await service.register_socket(statements, socket_id, principal)
    connection = context.gateway.connections[socket_id] = Connection(socket_id, principal)
    await context.gateway.disconnect(evicted_socket_ids)
    await _OPENERS[principal.kind](context, connection)


async def _store_disconnects(context: AppContext, connections: list[Connection]) -> None:
    statements = context.database.statements
    hubs = [each for each in connections if each.principal.kind is SessionKind.HUB]
    try:
        await service.unregister_sockets(statements, [each.socket_id for each in connections])
        await detach_sockets(statements, {hub.socket_id: hub.principal.subject_id for hub in hubs})
    except Exception as error:
        # An exception here would stop the library from freeing the sockets' rooms.
        logger.error("Closing %d sockets failed: %r", len(connections), error)


def register_connection_handlers(context: AppContext) -> None:
    disconnects = Batcher(partial(_store_disconnects, context))

    async def handle_connect(socket_id: str, _environ: object, auth: object) -> None:
        try:
            session_id = _read_session_id(context, auth)
            async with context.gateway.handshake_semaphore:
                await _open_connection(context, socket_id, session_id)
        except Exception as error:
            # Any other exception would leave the client waiting for an answer.
            response = describe_error(error)
            await handle_disconnect(socket_id)
            raise HandshakeRefusedError(response.message, response.to_payload()) from None

    async def handle_disconnect(socket_id: str, _reason: object = None) -> None:
        if connection := context.gateway.connections.pop(socket_id, None):
            await disconnects.submit(connection)

    context.gateway.server.on("connect", handle_connect)
    context.gateway.server.on("disconnect", handle_disconnect)


async def sync_clock(context: AppContext, _: Connection, __: EmptyPayload) -> ClockSyncReply:
    return ClockSyncReply(server_time=context.now())


EVENTS = [SocketEvent("clock:sync", _OPENERS.keys(), EmptyPayload, sync_clock)]
