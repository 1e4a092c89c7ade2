"""WebRTC signalling. Each message is authorized by itself and goes to one socket."""

from datetime import timedelta
from typing import Any
from uuid import UUID

from tiptoe.context import AppContext
from tiptoe.core.errors import ApiError, ErrorCode
from tiptoe.core.principal import SessionKind
from tiptoe.modules.auth.models import User
from tiptoe.modules.monitor.schemas import (
    MonitorAnswer,
    MonitorGrant,
    MonitorIce,
    MonitorIceEvent,
    MonitorJoin,
    MonitorLease,
    MonitorOffer,
    MonitorOfferEvent,
    MonitorPeer,
    MonitorRefusal,
)
from tiptoe.modules.monitor.service import build_ice_servers
from tiptoe.modules.nurseries.access import (
    authorize_session,
    find_reachable_hubs,
    require_hub,
    require_hub_socket_id,
)
from tiptoe.modules.rate_limits.service import RateLimit, enforce_rate_limit
from tiptoe.realtime.gateway import Connection
from tiptoe.socket_events import SocketEvent

JOINS_PER_SESSION = RateLimit("monitor-joins-per-session", 60, timedelta(minutes=1))


async def _authorize_remote(context: AppContext, remote: Connection, nursery_id: UUID) -> str:
    """Returns the id of the socket of the Nursery's Hub."""
    statements, now = context.database.statements, context.now()
    access = await authorize_session(statements, remote.principal.session_id, nursery_id, now)
    return require_hub_socket_id(require_hub(access), now)


async def _filter_viewers(context: AppContext, hub: Connection, viewer_ids: list[str]) -> list[str]:
    async with context.database.connect() as db:
        authorized = await find_reachable_hubs(db, viewer_ids)
    hub_id = hub.principal.subject_id
    return [viewer_id for viewer_id in viewer_ids if (viewer_id, hub_id) in authorized]


async def _send_to_viewer(
    context: AppContext, hub: Connection, event_name: str, payload: MonitorPeer
) -> None:
    if not await _filter_viewers(context, hub, [payload.viewer_id]):
        raise ApiError(
            ErrorCode.FORBIDDEN, f"viewerId {payload.viewer_id} is not a member's open socket."
        )
    await context.gateway.emit_to_socket(payload.viewer_id, event_name, payload)


async def join_monitor(context: AppContext, remote: Connection, join: MonitorJoin) -> MonitorGrant:
    await enforce_rate_limit(context, JOINS_PER_SESSION, remote.principal.session_id)
    await _authorize_remote(context, remote, join.nursery_id)
    user_id = remote.principal.subject_id
    return MonitorGrant(ice_servers=build_ice_servers(context.settings, user_id, context.now()))


async def relay_offer(context: AppContext, remote: Connection, offer: MonitorOffer) -> None:
    hub_socket_id = await _authorize_remote(context, remote, offer.nursery_id)
    async with context.database.connect() as db:
        user = await db.get_one(User, remote.principal.subject_id)
    event = MonitorOfferEvent(
        viewer_id=remote.socket_id,
        peer_id=offer.peer_id,
        viewer_name=user.display_name,
        is_watching=offer.is_watching,
        sdp=offer.sdp,
        ice_servers=build_ice_servers(context.settings, offer.nursery_id, context.now()),
    )
    await context.gateway.emit_to_socket(hub_socket_id, "monitor:offer", event)


async def relay_answer(context: AppContext, hub: Connection, answer: MonitorAnswer) -> None:
    # Recorded first, so that a viewer who lost access since the offer is revoked as well.
    context.monitor_viewers.add((answer.viewer_id, hub.socket_id))
    await _send_to_viewer(context, hub, "monitor:answer", answer)


async def relay_refusal(context: AppContext, hub: Connection, refusal: MonitorRefusal) -> None:
    await _send_to_viewer(context, hub, "monitor:refusal", refusal)


async def relay_candidate(context: AppContext, sender: Connection, ice: MonitorIce) -> None:
    is_from_hub = sender.principal.kind is SessionKind.HUB
    if is_from_hub and ice.viewer_id:
        event = MonitorIceEvent.model_validate(ice)
        await _send_to_viewer(context, sender, "monitor:ice", event)
    elif not is_from_hub and ice.nursery_id:
        hub_socket_id = await _authorize_remote(context, sender, ice.nursery_id)
        event = MonitorIceEvent(
            viewer_id=sender.socket_id, peer_id=ice.peer_id, candidate=ice.candidate
        )
        await context.gateway.emit_to_socket(hub_socket_id, "monitor:ice", event)
    else:
        raise ApiError(
            ErrorCode.INVALID_REQUEST, "A Hub must give viewerId, and a Remote nurseryId."
        )


async def renew_lease(context: AppContext, hub: Connection, lease: MonitorLease) -> MonitorLease:
    return MonitorLease(viewer_ids=await _filter_viewers(context, hub, lease.viewer_ids))


EVENTS: list[SocketEvent[Any]] = [
    SocketEvent("monitor:join", {SessionKind.USER}, MonitorJoin, join_monitor),
    SocketEvent("monitor:offer", {SessionKind.USER}, MonitorOffer, relay_offer),
    SocketEvent("monitor:answer", {SessionKind.HUB}, MonitorAnswer, relay_answer),
    SocketEvent("monitor:refusal", {SessionKind.HUB}, MonitorRefusal, relay_refusal),
    SocketEvent("monitor:ice", {SessionKind.USER, SessionKind.HUB}, MonitorIce, relay_candidate),
    SocketEvent("monitor:lease", {SessionKind.HUB}, MonitorLease, renew_lease),
]
