from datetime import timedelta

from tiptoe.adapters.push import AlertKind
from tiptoe.context import AppContext
from tiptoe.core.principal import SessionKind
from tiptoe.modules.alerts import service
from tiptoe.modules.alerts.cries import store_cry_alert
from tiptoe.modules.alerts.publisher import send_alerts
from tiptoe.modules.alerts.schemas import CryDetection
from tiptoe.modules.rate_limits.service import RateLimit, enforce_rate_limit
from tiptoe.realtime.gateway import Connection
from tiptoe.socket_events import SocketEvent

# The window opens with an alert, so two alerts are never less than a window apart.
CRY_ALERTS_PER_NURSERY = RateLimit("cry-alerts-per-nursery", 1, timedelta(minutes=2))
# A stalled connection delivers a detection when it recovers.
MAX_DETECTION_AGE = timedelta(seconds=20)


async def receive_cry_detection(
    context: AppContext, connection: Connection, detection: CryDetection
) -> None:
    if context.now() - detection.detected_at > MAX_DETECTION_AGE:
        return
    hub_id = connection.principal.subject_id
    async with context.database.connect() as db:
        nursery_id = await service.find_alerting_nursery_id(db, hub_id)
    if nursery_id is None:
        return
    await enforce_rate_limit(context, CRY_ALERTS_PER_NURSERY, nursery_id)
    now = context.now()
    async with context.database.begin() as db:
        await store_cry_alert(db, nursery_id, now)
        alerts = await service.build_member_alerts(db, AlertKind.CRY, [nursery_id], now)
    await send_alerts(context, alerts)


EVENTS = [SocketEvent("cry:detected", {SessionKind.HUB}, CryDetection, receive_cry_detection)]
