from datetime import datetime
from enum import StrEnum

from tiptoe.core.schemas import Schema


class Tier(StrEnum):
    FREE = "free"
    MONTHLY = "monthly"
    LIFETIME = "lifetime"


class PlanLimits(Schema):
    max_timer_min: int
    is_all_night_allowed: bool
    is_music_allowed: bool
    max_nursery_count: int


class Plan(Schema):
    """A user's Entitlement as it applies now: a lapsed subscription reads as `free`."""

    tier: Tier
    expires_at: datetime | None
    credits: int
    limits: PlanLimits
