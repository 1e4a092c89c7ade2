import asyncio
import logging
from collections.abc import Iterable

from tiptoe.adapters.push import PushMessage
from tiptoe.context import AppContext
from tiptoe.modules.alerts.faults import list_lasting_faults
from tiptoe.modules.alerts.service import Alert, build_alert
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


async def resend_fault_alerts(context: AppContext, remote: Connection) -> None:
    """A fault alerts only once, so a phone that was disconnected then gets it on connecting."""
    user_id, now = remote.principal.subject_id, context.now()
    async with context.database.connect() as db:
        faults = await list_lasting_faults(db, user_id, now)
        if not faults:
            return
        # APNs stores an alert until it expires.
        if context.adapters.apns and await has_device_token(db, remote.principal.session_id):
            return
    for fault, nursery in faults:
        alert = build_alert(fault.kind, nursery, user_id, fault.reported_at)
        if alert.data.expires_at > now:
            message = PushMessage(title=alert.title, body=alert.body, data=alert.data)
            await context.gateway.emit_to_socket(remote.socket_id, "status:alert", message)
