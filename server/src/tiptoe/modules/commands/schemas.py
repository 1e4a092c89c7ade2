from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field
from typing_extensions import TypeAliasType

from tiptoe.core.errors import ErrorCode
from tiptoe.core.schemas import Schema, Timestamp
from tiptoe.modules.hubs.schemas import HubStatus
from tiptoe.modules.playback.schemas import Brightness, PlaybackState, SoundId, TimerChoice, Volume
from tiptoe.modules.schedules.schemas import StartId


class PlayAction(Schema):
    type: Literal["play"]
    sound_id: SoundId | None = None


class PauseAction(Schema):
    type: Literal["pause"]


class ResumeAction(Schema):
    type: Literal["resume"]


class StopAction(Schema):
    type: Literal["stop"]


class NextAction(Schema):
    type: Literal["next"]


class AddTimeAction(Schema):
    type: Literal["addTime"]
    minutes: int = Field(ge=5, le=120)


class SetVolumeAction(Schema):
    type: Literal["setVolume"]
    volume: Volume


class SetTimerAction(TimerChoice):
    type: Literal["setTimer"]


class StartRoutineAction(Schema):
    type: Literal["startRoutine"]
    routine_id: UUID


class StartQuickTimerAction(Schema):
    type: Literal["startQuickTimer"]
    routine_id: UUID | None = Field(
        default=None, description="The device's chosen routine. Ignored if it no longer exists."
    )


class SetNightLightAction(Schema):
    """Omitted and null fields keep their value."""

    type: Literal["setNightLight"]
    is_on: bool | None = None
    brightness: Brightness | None = None
    is_timed: bool | None = None


class SkipStartAction(Schema):
    """Skips one scheduled start, or restores it."""

    type: Literal["skipStart"]
    start_id: StartId
    is_skipped: bool


CommandAction = TypeAliasType(
    "CommandAction",
    Annotated[
        PlayAction
        | PauseAction
        | ResumeAction
        | StopAction
        | NextAction
        | AddTimeAction
        | SetVolumeAction
        | SetTimerAction
        | StartRoutineAction
        | StartQuickTimerAction
        | SetNightLightAction
        | SkipStartAction,
        Field(discriminator="type"),
    ],
)


class CommandStatus(StrEnum):
    SENT = "sent"
    ACKED = "acked"
    FAILED = "failed"


class CommandRequest(Schema):
    id: UUID = Field(description="Chosen by the client. A retry repeats it and is applied once.")
    action: CommandAction
    deadline: Timestamp | None = Field(
        default=None, description="Server time after which the command must not take effect."
    )


class CommandResult(Schema):
    """Includes `hub`, so that a widget needs no second request to learn that the Hub is muted."""

    hub: HubStatus | None
    playback: PlaybackState
    server_time: datetime


class CommandEvent(Schema):
    """`command`, server to Hub. The ack is a `CommandSuccess` or a `CommandRefusal`."""

    id: UUID
    user_id: UUID = Field(description="The sender. Next reaches no other member's lullabies.")
    deadline: datetime
    action: CommandAction


class CommandSuccess(Schema):
    playback: PlaybackState


class CommandRefusal(Schema):
    error_code: Literal[
        ErrorCode.COMMAND_EXPIRED,
        ErrorCode.HUB_NOT_PAIRED,
        ErrorCode.NOTHING_PLAYING,
        ErrorCode.ADD_TIME_IN_ALL_NIGHT,
        ErrorCode.TIMER_LIMIT_REACHED,
        ErrorCode.TIMER_LOCKED,
        ErrorCode.SOUND_NOT_FOUND,
        ErrorCode.ROUTINE_NOT_FOUND,
        ErrorCode.PLAYBACK_FAILED,
    ]


class CommandAckEvent(Schema):
    """`command:ack`, server to Remote: the outcome of any member's command."""

    nursery_id: UUID
    command_id: UUID
    status: CommandStatus
    error_code: ErrorCode | None
