from uuid import UUID, uuid4

from pydantic import Field

from tiptoe.core.schemas import Schema
from tiptoe.core.text import Name
from tiptoe.modules.playback.schemas import Brightness, FadeSec, SoundId, TimerChoice, Volume
from tiptoe.modules.schedules.schemas import Schedule

GO_TO = "goTo"


class RoutineFields(TimerChoice):
    """A timer above the plan's limit is stored as given, and shortened when the routine starts."""

    name: Name
    sound_id: SoundId = Field(description=f"A sound's id, or `{GO_TO}` for the Go-To Sound.")
    volume: Volume
    fade_sec: FadeSec
    is_quick: bool = Field(description="Setting it clears it on the Nursery's other routines.")
    light_brightness: Brightness | None = Field(
        default=None, description="Turns the night light on. Null leaves it as it is."
    )
    schedule: Schedule | None = None


class RoutineCreation(RoutineFields):
    id: UUID = Field(
        default_factory=uuid4,
        description="Chosen by the client. A request that repeats it updates that routine.",
    )


class RoutineDetails(RoutineFields):
    id: UUID


class GoToSoundUpdate(Schema):
    sound_id: SoundId | None
