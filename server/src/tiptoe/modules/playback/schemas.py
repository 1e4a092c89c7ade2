from datetime import datetime
from enum import StrEnum
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from tiptoe.core.schemas import Schema, Timestamp
from tiptoe.core.text import MAX_INPUT_LENGTH

DEFAULT_FADE_SEC = 60
MAX_TIMER_MIN = 180
NO_VOLUME_LIMIT = 1.0
_MAX_SAFE_INTEGER = 2**53 - 1

SoundId = Annotated[str, Field(min_length=1, max_length=200, pattern=r"^[\w.:/-]+$")]
SoundTitle = Annotated[str, Field(max_length=MAX_INPUT_LENGTH, pattern=r"^[^\x00]*$")]
Volume = Annotated[float, Field(ge=0, le=1)]
VolumeLimit = Annotated[float, Field(ge=0.1, le=1)]
Brightness = Annotated[float, Field(ge=0.05, le=1)]
FadeSec = Annotated[int, Field(ge=10, le=300)]
TimerMin = Annotated[int, Field(ge=1, le=MAX_TIMER_MIN)]
Milliseconds = Annotated[float, Field(ge=0)]


class TimerChoice(Schema):
    timer_min: TimerMin | None
    all_night: bool

    @model_validator(mode="after")
    def validate_mode(self) -> Self:
        if self.all_night != (self.timer_min is None):
            raise ValueError("timerMin must be null exactly when allNight is true")
        return self


class PlaybackStatus(StrEnum):
    IDLE = "idle"
    PLAYING = "playing"
    FADING = "fading"
    PAUSED = "paused"


class PausedBy(StrEnum):
    REMOTE = "remote"
    HUB = "hub"


class StartReason(StrEnum):
    PERSON = "person"
    SCHEDULE = "schedule"
    AUTO_SOOTHE = "autoSoothe"


class PlaybackState(Schema):
    """The state that a Hub reports, also as its `playback:state` event. Times are server time."""

    revision: int = Field(
        ge=0,
        le=_MAX_SAFE_INTEGER,
        description="Orders states. The server renumbers it, so for a Nursery it never decreases.",
    )
    status: PlaybackStatus
    sound_id: SoundId
    sound_title: SoundTitle | None = None
    failed_sound_title: SoundTitle | None = Field(
        default=None, description="Set while white noise replaces a sound that would not play."
    )
    pending_sound_id: SoundId | None = Field(
        default=None, description="That sound, while the Hub waits for its download to play it."
    )
    volume: Volume
    volume_limit: VolumeLimit = Field(
        default=NO_VOLUME_LIMIT, description="The limit that the Hub is applying."
    )
    timer_min: TimerMin | None
    all_night: bool
    ends_at: Timestamp | None
    remaining_ms: Milliseconds | None
    duration_ms: Milliseconds | None
    fade_sec: FadeSec
    routine_id: UUID | None = Field(default=None, description="The routine that started this run.")
    is_timer_shortened: bool = Field(
        default=False, description="The routine's timer was above the plan's limit."
    )
    start_reason: StartReason | None = None
    started_at: Timestamp | None = None
    silenced_at: Timestamp | None = Field(
        default=None, description="When a person last paused or stopped the sound."
    )
    is_light_on: bool = False
    light_brightness: Brightness | None = None
    is_light_timed: bool = Field(default=True, description="The light ends with the timer.")
    paused_by: PausedBy | None
    is_interrupted: bool
    updated_at: Timestamp


class PlaybackStateEvent(Schema):
    """`playback:state`, server to Remote. `playback` is null until a paired Hub has reported."""

    nursery_id: UUID
    playback: PlaybackState | None
    server_time: datetime
