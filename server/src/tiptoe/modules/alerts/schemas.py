from enum import StrEnum

from pydantic import Field

from tiptoe.core.schemas import Schema, Timestamp


class CrySensitivity(StrEnum):
    LOW = "low"
    MEDIUM = "med"
    HIGH = "high"


class CryDetectionStatus(StrEnum):
    """`unavailable`: the microphone is not enabled on the Hub. `paused`: the monitor has it."""

    OFF = "off"
    UNAVAILABLE = "unavailable"
    STARTING = "starting"
    LISTENING = "listening"
    PAUSED = "paused"
    LOST = "lost"


class CryDetection(Schema):
    """`cry:detected`, Hub to server, repeated while the crying lasts. It carries no audio."""

    detected_at: Timestamp = Field(description="Server time.")


class AlertTestRequest(Schema):
    delay_sec: float = Field(default=0, ge=0, le=10, description="Time to lock the phone.")
