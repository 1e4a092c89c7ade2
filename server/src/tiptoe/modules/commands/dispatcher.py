"""Carries a command to the Hub and its outcome back. No database session spans a wait."""

import asyncio
import time
from datetime import timedelta
from uuid import UUID

from pydantic import TypeAdapter, ValidationError

from tiptoe.context import AppContext
from tiptoe.core.errors import ApiError, ErrorCode
from tiptoe.modules.commands import service
from tiptoe.modules.commands.models import Command
from tiptoe.modules.commands.schemas import (
    CommandAckEvent,
    CommandEvent,
    CommandRefusal,
    CommandRequest,
    CommandStatus,
    CommandSuccess,
)
from tiptoe.modules.hubs.models import Hub
from tiptoe.modules.hubs.presence import get_live_socket_id
from tiptoe.modules.nurseries.access import NurseryAccess, require_hub
from tiptoe.modules.playback.publisher import publish_playback_state
from tiptoe.modules.playback.schemas import PlaybackState
from tiptoe.modules.playback.service import PlaybackReport, load_playback_state

# The rest of the timeout is left for the ack's way back.
DEADLINE_FRACTION = 7 / 8
RETRY_POLL_INTERVAL_SEC = 0.05

_REPLY_ADAPTER: TypeAdapter[CommandSuccess | CommandRefusal] = TypeAdapter(
    CommandSuccess | CommandRefusal
)


def _create_failure(command_id: UUID, code: ErrorCode) -> ApiError:
    return ApiError(code, f"Command {command_id} failed with code '{code}'.")


async def _call_hub(
    context: AppContext, hub: Hub, user_id: UUID, request: CommandRequest
) -> PlaybackReport | ErrorCode:
    now, timeout_sec = context.now(), context.settings.command_timeout_sec
    deadline = now + timedelta(seconds=timeout_sec * DEADLINE_FRACTION)
    deadline = min(deadline, request.deadline or deadline)
    socket_id = get_live_socket_id(hub, now)
    if socket_id is None or deadline <= now:
        return ErrorCode.HUB_UNREACHABLE
    event = CommandEvent(id=request.id, user_id=user_id, deadline=deadline, action=request.action)
    try:
        ack = await context.gateway.call(socket_id, "command", event, timeout_sec)
        reply = _REPLY_ADAPTER.validate_python(ack)
    except TimeoutError:
        return ErrorCode.HUB_UNREACHABLE
    except ValidationError:
        return ErrorCode.PLAYBACK_FAILED
    if isinstance(reply, CommandSuccess):
        return PlaybackReport(hub.id, socket_id, reply.playback, context.now())
    is_expired = reply.error_code is ErrorCode.COMMAND_EXPIRED
    return ErrorCode.HUB_UNREACHABLE if is_expired else reply.error_code


async def _publish_ack(
    context: AppContext, nursery_id: UUID, command_id: UUID, error_code: ErrorCode | None
) -> None:
    event = CommandAckEvent(
        nursery_id=nursery_id,
        command_id=command_id,
        status=CommandStatus.FAILED if error_code else CommandStatus.ACKED,
        error_code=error_code,
    )
    await context.gateway.emit_to_nursery(nursery_id, "command:ack", event)


async def _load_playback_state(context: AppContext, nursery_id: UUID) -> PlaybackState:
    state = await load_playback_state(context.database.statements, nursery_id)
    if state is None:
        raise ApiError(ErrorCode.HUB_NOT_PAIRED, f"The Hub has left Nursery {nursery_id}.")
    return state


async def _repeat_outcome(context: AppContext, command: Command) -> PlaybackState:
    """Answers a retry. The first request may still be waiting, in this process or another."""
    age_sec = (context.now() - command.created_at).total_seconds()
    poll_end = time.monotonic() + context.settings.command_timeout_sec - age_sec
    while command.status is CommandStatus.SENT and time.monotonic() < poll_end:
        await asyncio.sleep(RETRY_POLL_INTERVAL_SEC)
        async with context.database.connect() as db:
            command = await db.get(Command, command.id) or command
    if command.status is not CommandStatus.ACKED:
        raise _create_failure(command.id, command.error_code or ErrorCode.HUB_UNREACHABLE)
    return await _load_playback_state(context, command.nursery_id)


async def dispatch_command(
    context: AppContext, access: NurseryAccess, request: CommandRequest
) -> PlaybackState:
    nursery_id, hub = access.nursery.id, require_hub(access)
    service.require_within_limits(request.action, access)
    statements = context.database.statements
    if not await service.register_command(statements, access, request, context.now()):
        async with context.database.connect() as db:
            original = await service.load_original_command(db, access, request)
        return await _repeat_outcome(context, original)

    outcome = await _call_hub(context, hub, access.user_id, request)

    if isinstance(outcome, ErrorCode):
        async with context.database.connect() as db:
            await service.mark_failed(db, request.id, outcome)
        await _publish_ack(context, nursery_id, request.id, outcome)
        raise _create_failure(request.id, outcome)

    event = await service.mark_acked(statements, request.id, outcome)
    await _publish_ack(context, nursery_id, request.id, None)
    if event is None or event.playback is None:
        # The Hub's own `playback:state` event got there first.
        return await _load_playback_state(context, nursery_id)
    await publish_playback_state(context, event)
    return event.playback
