from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from tiptoe.core.schemas import Schema, Timestamp
from tiptoe.modules.playback.schemas import SoundId, SoundTitle

MAX_BATCH_SIZE = 25


class InsightEventType(StrEnum):
    PLAY_START = "playStart"
    PLAY_STOP = "playStop"
    CRY_ALERT = "cryAlert"


class _RecordedEvent(Schema):
    id: UUID = Field(description="Chosen by the Hub. An id that is already stored is ignored.")
    at: Timestamp = Field(description="Server time.")


class PlayStartEvent(_RecordedEvent):
    type: Literal["playStart"]
    sound_id: SoundId
    sound_title: SoundTitle


class PlayStopEvent(_RecordedEvent):
    type: Literal["playStop"]
    start_id: UUID


class CryAlertEvent(_RecordedEvent):
    type: Literal["cryAlert"]
    was_hub_offline: bool


RecordedEvent = Annotated[
    PlayStartEvent | PlayStopEvent | CryAlertEvent, Field(discriminator="type")
]


class InsightBatch(Schema):
    """`insights:upload`, Hub to server. An empty ack means that the Hub may forget the events."""

    nursery_id: UUID
    events: list[RecordedEvent] = Field(max_length=MAX_BATCH_SIZE)


class PlayPeriod(Schema):
    sound_id: str
    sound_title: str
    started_at: datetime
    ended_at: datetime | None = Field(description="Null until the Hub has reported the end.")
    is_playing: bool = False


class RecordedCry(Schema):
    at: datetime
    was_hub_offline: bool


class Insights(Schema):
    """The last 30 days, oldest first. Clients group them into nights in their own time zone."""

    play_periods: list[PlayPeriod]
    cries: list[RecordedCry]
    server_time: datetime
