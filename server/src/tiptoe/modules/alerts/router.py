import asyncio
from datetime import timedelta

from fastapi import APIRouter, BackgroundTasks

from tiptoe.adapters.push import AlertKind
from tiptoe.context import AppContext, ContextDep
from tiptoe.modules.alerts.publisher import send_alerts
from tiptoe.modules.alerts.schemas import AlertTestRequest
from tiptoe.modules.alerts.service import build_alert
from tiptoe.modules.nurseries.access import NurseryAccess
from tiptoe.modules.nurseries.dependencies import MemberDep
from tiptoe.modules.rate_limits.service import RateLimit, enforce_rate_limit

TEST_ALERTS_PER_USER = RateLimit("test-alerts-per-user", 10, timedelta(minutes=10))

router = APIRouter(prefix="/nurseries/{nurseryId}/alerts", tags=["alerts"])


async def _send_after_delay(context: AppContext, access: NurseryAccess, delay_sec: float) -> None:
    await asyncio.sleep(delay_sec)
    alert = build_alert(AlertKind.TEST, access.nursery, access.user_id, context.now())
    await send_alerts(context, [alert])


@router.post("/test", status_code=204)
async def send_test_alert(
    context: ContextDep, access: MemberDep, body: AlertTestRequest, tasks: BackgroundTasks
) -> None:
    """Alerts the caller's own devices, through the channels of a real alert."""
    await enforce_rate_limit(context, TEST_ALERTS_PER_USER, access.user_id)
    tasks.add_task(_send_after_delay, context, access, body.delay_sec)
