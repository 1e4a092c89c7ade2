"""Each step of a command is one prepared statement, because a person is waiting for the sound."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, literal, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from tiptoe.core.errors import ApiError, ErrorCode
from tiptoe.core.prepared import SKIP_COMMIT_FLUSH, PreparedStatement, StatementPool
from tiptoe.modules.commands.models import Command
from tiptoe.modules.commands.schemas import (
    CommandAction,
    CommandRequest,
    CommandStatus,
    PlayAction,
    SetTimerAction,
)
from tiptoe.modules.music.schemas import MUSIC_SOUND_PREFIX
from tiptoe.modules.music.service import require_music_hub
from tiptoe.modules.nurseries.access import NurseryAccess
from tiptoe.modules.playback.schemas import PlaybackStateEvent
from tiptoe.modules.playback.service import STORE_REPORT, PlaybackReport, store_report
from tiptoe.modules.rate_limits.service import (
    COUNT_HIT,
    RateLimit,
    build_hit_parameters,
    create_rate_limit_error,
)

COMMANDS_PER_USER = RateLimit("commands-per-user", 600, timedelta(minutes=1))

_counter = COUNT_HIT.cte("counter")
_INSERTED_COLUMNS = [
    Command.id,
    Command.nursery_id,
    Command.user_id,
    Command.action,
    Command.status,
    Command.created_at,
]
# Storing the outcome flushes this write too. If PostgreSQL crashes before that, a retry reaches
# the Hub again, which ignores a repeated id.
_INSERT_WITHIN_RATE_LIMIT = PreparedStatement(
    insert(Command)
    .from_select(
        _INSERTED_COLUMNS,
        select(
            *(bindparam(f"new_{column.key}", type_=column.type) for column in _INSERTED_COLUMNS)
        ).where(_counter.c.hit_count <= COMMANDS_PER_USER.max_count),
    )
    .on_conflict_do_nothing()
    .returning(SKIP_COMMIT_FLUSH)
)
_STORE_REPORT_AND_ACK = PreparedStatement(
    STORE_REPORT.add_cte(
        update(Command)
        .where(Command.id == bindparam("command_id"))
        .values(status=literal(CommandStatus.ACKED.value))
        .cte("acked_command")
    )
)


def require_within_limits(action: CommandAction, access: NurseryAccess) -> None:
    """The Hub caps add-time, since it knows the time remaining, and shortens a routine's timer."""
    limits = access.limits
    if isinstance(action, PlayAction) and (action.sound_id or "").startswith(MUSIC_SOUND_PREFIX):
        require_music_hub(access)
    if not isinstance(action, SetTimerAction):
        return
    if action.timer_min is None and not limits.is_all_night_allowed:
        raise ApiError(ErrorCode.TIMER_LOCKED, "allNight needs the owner to have paid access.")
    if action.timer_min is not None and action.timer_min > limits.max_timer_min:
        raise ApiError(
            ErrorCode.TIMER_LOCKED,
            f"timerMin={action.timer_min} exceeds maxTimerMin={limits.max_timer_min}.",
            {"maxTimerMin": limits.max_timer_min},
        )


async def register_command(
    statements: StatementPool, access: NurseryAccess, request: CommandRequest, now: datetime
) -> bool:
    """Returns False, having stored nothing, for a repeated id or above the rate limit."""
    record = await statements.fetch_one(
        _INSERT_WITHIN_RATE_LIMIT,
        new_id=request.id,
        new_nursery_id=access.nursery.id,
        new_user_id=access.user_id,
        new_action=request.action,
        new_status=CommandStatus.SENT,
        new_created_at=now,
        **build_hit_parameters(COMMANDS_PER_USER, access.user_id, now),
    )
    return record is not None


async def load_original_command(
    db: AsyncSession, access: NurseryAccess, request: CommandRequest
) -> Command:
    """Returns the command that `request` repeats, or raises why `register_command` refused it."""
    original = await db.get(Command, request.id)
    if original is None:
        raise create_rate_limit_error(COMMANDS_PER_USER, COMMANDS_PER_USER.window)
    if (original.nursery_id, original.user_id, original.action) != (
        access.nursery.id,
        access.user_id,
        request.action.to_payload(),
    ):
        raise ApiError(ErrorCode.COMMAND_ID_CONFLICT, f"id={request.id} names another command.")
    return original


async def mark_acked(
    statements: StatementPool, command_id: UUID, report: PlaybackReport
) -> PlaybackStateEvent | None:
    """Stores the acked state as `store_report` does, in the same statement."""
    return await store_report(statements, report, _STORE_REPORT_AND_ACK, command_id=command_id)


async def mark_failed(db: AsyncSession, command_id: UUID, error_code: ErrorCode) -> None:
    await db.execute(
        update(Command)
        .where(Command.id == command_id)
        .values(status=CommandStatus.FAILED, error_code=error_code)
    )
