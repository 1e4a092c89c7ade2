import asyncio
import logging
from collections.abc import Iterable

from tiptoe.adapters.push import AlertKind, PushMessage
from tiptoe.context import AppContext
from tiptoe.modules.alerts.cries import list_latest_cry_alerts
from tiptoe.modules.alerts.faults import list_lasting_faults
from tiptoe.modules.alerts.missing_hubs import list_missing_hubs
from tiptoe.modules.alerts.service import Alert, build_alert
from tiptoe.modules.push.sender import get_event_name
from tiptoe.modules.push.service import has_device_token
from tiptoe.realtime.gateway import Connection

logger = logging.getLogger(__name__)


async def _send_alert(context: AppContext, alert: Alert) -> None:
    try:
        await context.push_sender.send(alert.user_id, alert.title, alert.body, alert.data)
    except Exception:
        logger.exception("Could not send an alert of kind %s.", alert.data.kind)


async def send_alerts(context: AppContext, alerts: Iterable[Alert]) -> None:
    """A slow or failing delivery to one member does not hold back the others."""
    await asyncio.gather(*(_send_alert(context, alert) for alert in alerts))


async def resend_alerts(context: AppContext, remote: Connection) -> None:
    """Sends the unexpired alerts that `remote` may have missed. It drops an id that it has seen."""
    user_id, now = remote.principal.subject_id, context.now()
    async with context.database.connect() as db:
        alerts = [
            build_alert(AlertKind.CRY, nursery, user_id, cry_alert.sent_at)
            for cry_alert, nursery in await list_latest_cry_alerts(db, user_id)
        ]
        alerts += [
            build_alert(AlertKind.HUB_MISSING, nursery, user_id, report.reported_at)
            for report, nursery in await list_missing_hubs(db, user_id)
        ]
        alerts += [
            build_alert(fault.kind, nursery, user_id, fault.reported_at)
            for fault, nursery in await list_lasting_faults(db, user_id, now)
        ]
        alerts = [alert for alert in alerts if alert.data.expires_at > now]
        if not alerts:
            return
        # APNs stores an alert until it expires.
        if context.adapters.apns and await has_device_token(db, remote.principal.session_id):
            return
    for alert in alerts:
        message = PushMessage(title=alert.title, body=alert.body, data=alert.data)
        await context.gateway.emit_to_socket(remote.socket_id, get_event_name(message), message)
