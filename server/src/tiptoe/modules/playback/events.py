from tiptoe.context import AppContext
from tiptoe.core.database import UNAVAILABLE_ERRORS
from tiptoe.core.principal import SessionKind
from tiptoe.modules.playback.publisher import publish_playback_state
from tiptoe.modules.playback.schemas import PlaybackState
from tiptoe.modules.playback.service import PlaybackReport, store_report
from tiptoe.realtime.gateway import Connection
from tiptoe.socket_events import SocketEvent


async def receive_playback_state(
    context: AppContext, connection: Connection, state: PlaybackState
) -> None:
    report = PlaybackReport(
        connection.principal.subject_id, connection.socket_id, state, context.now()
    )
    try:
        event = await store_report(context.database.statements, report)
    except UNAVAILABLE_ERRORS:
        # The Hub repeats its state only when it connects.
        await context.gateway.disconnect([connection.socket_id])
        raise
    if event:
        await publish_playback_state(context, event)


EVENTS = [
    SocketEvent(
        "playback:state", {SessionKind.HUB}, PlaybackState, receive_playback_state, is_queued=True
    )
]
