"""A schedule is a field of its routine. The Hub runs it, and reports what comes next."""

from typing import Annotated

from pydantic import Field, field_validator

from tiptoe.core.schemas import Schema, Timestamp
from tiptoe.core.text import Name

MAX_UPCOMING_START_COUNT = 8

StartId = Annotated[str, Field(max_length=80, pattern=r"^[\w:-]+$")]
Weekday = Annotated[int, Field(ge=0, le=6)]


class Schedule(Schema):
    time: str = Field(
        pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$", description="HH:mm on the Hub's clock."
    )
    weekdays: list[Weekday] = Field(min_length=1, max_length=7, description="Sunday is 0.")

    @field_validator("weekdays")
    @classmethod
    def normalize_weekdays(cls, weekdays: list[int]) -> list[int]:
        return sorted(set(weekdays))


class UpcomingStart(Schema):
    id: StartId
    routine_name: Name
    local_time: str = Field(
        pattern=r"^[0-9]{4}-[0-9]{2}-[0-9]{2}T[0-9]{2}:[0-9]{2}$",
        description="What the Hub's clock will show.",
    )
    starts_at: Timestamp = Field(description="Server time.")
    is_skipped: bool
