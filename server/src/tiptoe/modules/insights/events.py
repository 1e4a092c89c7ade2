from datetime import timedelta

from tiptoe.context import AppContext
from tiptoe.core.principal import SessionKind
from tiptoe.modules.insights.schemas import InsightBatch
from tiptoe.modules.insights.service import store_events
from tiptoe.modules.rate_limits.service import RateLimit, enforce_rate_limit
from tiptoe.realtime.gateway import Connection
from tiptoe.socket_events import SocketEvent

UPLOADS_PER_HUB = RateLimit("insight-uploads-per-hub", 120, timedelta(hours=1))


async def receive_insight_batch(
    context: AppContext, connection: Connection, batch: InsightBatch
) -> None:
    hub_id = connection.principal.subject_id
    await enforce_rate_limit(context, UPLOADS_PER_HUB, hub_id)
    async with context.database.begin() as db:
        await store_events(db, hub_id, batch, context.now())


EVENTS = [
    SocketEvent(
        "insights:upload", {SessionKind.HUB}, InsightBatch, receive_insight_batch, is_queued=True
    )
]
