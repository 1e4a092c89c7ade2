import asyncio
import logging
from collections.abc import Iterable

from tiptoe.context import AppContext
from tiptoe.modules.alerts.service import Alert

logger = logging.getLogger(__name__)


async def _send_alert(context: AppContext, alert: Alert) -> None:
    try:
        await context.push_sender.send(alert.user_id, alert.title, alert.body, alert.data)
    except Exception:
        logger.exception("Could not send an alert of kind %s.", alert.data.kind)


async def send_alerts(context: AppContext, alerts: Iterable[Alert]) -> None:
    """A slow or failing delivery to one member does not hold back the others."""
    await asyncio.gather(*(_send_alert(context, alert) for alert in alerts))
