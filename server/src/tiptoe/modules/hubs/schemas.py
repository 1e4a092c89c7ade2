from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from tiptoe.core.schemas import Schema
from tiptoe.modules.alerts.schemas import CryDetectionStatus, CrySensitivity
from tiptoe.modules.entitlements.schemas import PlanLimits
from tiptoe.modules.routines.schemas import RoutineDetails
from tiptoe.modules.schedules.schemas import MAX_UPCOMING_START_COUNT, UpcomingStart


class HubPlatform(StrEnum):
    PHONE = "phone"
    TABLET = "tablet"


class AudioOutput(StrEnum):
    SPEAKER = "speaker"
    BLUETOOTH = "bluetooth"
    STREAMING = "streaming"


class AutoSootheStatus(StrEnum):
    OFF = "off"
    READY = "ready"
    PLAYING = "playing"
    PAUSED = "paused"
    RECENTLY_STOPPED = "recentlyStopped"
    EXHAUSTED = "exhausted"


class HubHeartbeat(Schema):
    """`hub:status`, Hub to server: on connect, every 10 s and on every change."""

    battery_pct: Annotated[int, Field(ge=0, le=100)] | None
    charging: bool
    output: AudioOutput
    is_muted: bool
    is_ducked: bool = Field(default=False, description="The monitor has lowered the sound.")
    # Enabled on the Hub and permitted by its system.
    is_camera_available: bool = False
    is_microphone_available: bool = False
    cry_detection: CryDetectionStatus = CryDetectionStatus.OFF
    auto_soothe: AutoSootheStatus = AutoSootheStatus.OFF
    upcoming_starts: list[UpcomingStart] = Field(
        default=[],
        max_length=MAX_UPCOMING_START_COUNT,
        description="The next scheduled start, preceded by the skipped ones before it.",
    )


class HubStatus(HubHeartbeat):
    hub_id: UUID
    online: bool
    last_seen_at: datetime | None
    platform: HubPlatform


class HubStatusEvent(Schema):
    """`hub:status`, server to Remote, per heartbeat. `hub` is null when none is paired."""

    nursery_id: UUID
    hub: HubStatus | None


class HubNursery(Schema):
    id: UUID
    name: str


class HubConfig(Schema):
    """`hub:config`, server to Hub: on connect and on every change."""

    nursery: HubNursery | None
    limits: PlanLimits
    fade_sec: int
    volume_limit: float
    auto_soothe_enabled: bool
    cry_alerts_enabled: bool
    cry_sensitivity: CrySensitivity
    insights_enabled: bool
    go_to_sound_id: str | None
    routines: list[RoutineDetails]
