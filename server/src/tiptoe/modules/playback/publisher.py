from tiptoe.context import AppContext
from tiptoe.modules.playback.schemas import PlaybackStateEvent


async def publish_playback_state(context: AppContext, event: PlaybackStateEvent) -> None:
    await context.gateway.emit_to_nursery(event.nursery_id, "playback:state", event)
