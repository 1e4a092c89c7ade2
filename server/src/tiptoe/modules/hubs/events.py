from tiptoe.context import AppContext
from tiptoe.core.principal import SessionKind
from tiptoe.modules.hubs.schemas import HubHeartbeat
from tiptoe.realtime.gateway import Connection
from tiptoe.socket_events import SocketEvent


async def receive_heartbeat(
    context: AppContext, connection: Connection, heartbeat: HubHeartbeat
) -> None:
    context.pending_heartbeats[connection.principal.subject_id] = (context.now(), heartbeat)


EVENTS = [SocketEvent("hub:status", {SessionKind.HUB}, HubHeartbeat, receive_heartbeat)]
