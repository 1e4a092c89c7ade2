from fastapi import APIRouter

from tiptoe.context import ContextDep
from tiptoe.modules.commands.dispatcher import dispatch_command
from tiptoe.modules.commands.schemas import CommandRequest, CommandResult
from tiptoe.modules.hubs.presence import build_hub_status
from tiptoe.modules.nurseries.dependencies import MemberOrExtensionDep

router = APIRouter(tags=["commands"])


@router.post("/nurseries/{nurseryId}/commands")
async def send_command(
    context: ContextDep, access: MemberOrExtensionDep, body: CommandRequest
) -> CommandResult:
    """Answers once the Hub has applied the command. Nothing is queued for an offline Hub."""
    playback = await dispatch_command(context, access, body)
    now = context.now()
    hub = build_hub_status(access.hub, now) if access.hub else None
    return CommandResult(hub=hub, playback=playback, server_time=now)
