from datetime import datetime
from enum import StrEnum
from uuid import UUID

from tiptoe.core.schemas import Schema
from tiptoe.core.text import Name
from tiptoe.modules.alerts.schemas import CrySensitivity
from tiptoe.modules.entitlements.schemas import PlanLimits
from tiptoe.modules.hubs.schemas import HubStatus
from tiptoe.modules.playback.schemas import FadeSec, PlaybackState, VolumeLimit


class Role(StrEnum):
    OWNER = "owner"
    CAREGIVER = "caregiver"


class NurseryDetails(Schema):
    """A Nursery as one member sees it. `limits` follow the owner's Entitlement."""

    id: UUID
    name: str
    role: Role
    fade_sec: int
    volume_limit: float
    auto_soothe_enabled: bool
    go_to_sound_id: str | None
    cry_alerts_enabled: bool
    cry_sensitivity: CrySensitivity
    insights_enabled: bool
    has_hub: bool
    limits: PlanLimits


class NurseryUpdate(Schema):
    """Omitted and null fields keep their value.

    `name`, `volumeLimit` and `insightsEnabled` need the owner.
    """

    name: Name | None = None
    fade_sec: FadeSec | None = None
    volume_limit: VolumeLimit | None = None
    auto_soothe_enabled: bool | None = None
    cry_alerts_enabled: bool | None = None
    cry_sensitivity: CrySensitivity | None = None
    insights_enabled: bool | None = None


class NurseryState(Schema):
    hub: HubStatus | None
    playback: PlaybackState | None
    server_time: datetime


class NurseryChangedEvent(Schema):
    """`nursery:changed`, server to Remote: the result of `list_nurseries` is out of date."""

    nursery_id: UUID
