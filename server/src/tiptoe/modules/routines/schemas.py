from uuid import UUID

from pydantic import Field

from tiptoe.core.schemas import Schema
from tiptoe.core.text import Name
from tiptoe.modules.playback.schemas import FadeSec, SoundId, TimerChoice, Volume

GO_TO = "goTo"


class RoutineFields(TimerChoice):
    """A timer above the plan's limit is stored as given, and shortened when the routine starts."""

    name: Name
    sound_id: SoundId = Field(description=f"A sound's id, or `{GO_TO}` for the Go-To Sound.")
    volume: Volume
    fade_sec: FadeSec
    is_quick: bool = Field(description="Setting it clears it on the Nursery's other routines.")


class RoutineDetails(RoutineFields):
    id: UUID


class GoToSoundUpdate(Schema):
    sound_id: SoundId | None
