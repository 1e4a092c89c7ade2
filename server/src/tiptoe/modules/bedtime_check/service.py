from pydantic import ValidationError

from tiptoe.context import AppContext
from tiptoe.core.errors import ApiError, ErrorCode
from tiptoe.core.schemas import Schema
from tiptoe.modules.bedtime_check.schemas import BedtimeReport
from tiptoe.modules.nurseries.access import NurseryAccess, require_hub, require_hub_socket_id


async def fetch_bedtime_report(context: AppContext, access: NurseryAccess) -> BedtimeReport:
    """Asks the Hub itself. A stored heartbeat would not prove that it can take a command."""
    hub = require_hub(access)
    socket_id = require_hub_socket_id(hub, context.now())
    timeout_sec = context.settings.command_timeout_sec
    try:
        ack = await context.gateway.call(socket_id, "bedtime:check", Schema(), timeout_sec)
        return BedtimeReport.model_validate(ack)
    except (TimeoutError, ValidationError):
        raise ApiError(
            ErrorCode.HUB_UNREACHABLE, f"Hub {hub.id} sent no valid report within {timeout_sec} s."
        ) from None
