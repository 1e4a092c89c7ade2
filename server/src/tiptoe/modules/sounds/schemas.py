from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from tiptoe.core.schemas import Schema
from tiptoe.core.text import Name, create_text_validator
from tiptoe.synthesis.encoding import AudioFormat

MAX_SUBTITLE_LENGTH = 60


class SoundSource(StrEnum):
    CATALOG = "catalog"
    GENERATED = "generated"


class SoundCategory(StrEnum):
    """In the order that the catalog is listed."""

    NOISE = "noise"
    COMFORT = "comfort"
    NATURE = "nature"
    HOME = "home"
    TRAVEL = "travel"
    LULLABY = "lullaby"

    @property
    def audio_format(self) -> AudioFormat:
        return "m4a" if self is SoundCategory.LULLABY else "wav"


class SoundDetails(Schema):
    """A sound that the server stores. Bundled sounds ship with the app and are not listed."""

    id: str
    source: SoundSource
    title: str
    subtitle: str
    category: SoundCategory
    owner_id: UUID | None
    duration_sec: int | None
    audio_format: AudioFormat
    audio_url: str = Field(
        description="Relative to the API. Needs no header, and is valid while the session is."
    )


class SoundUpdate(Schema):
    title: Name


class RecordingFields(Schema):
    """The text fields of an upload."""

    title: Name
    subtitle: Annotated[str, create_text_validator(1, MAX_SUBTITLE_LENGTH)]
    category: SoundCategory
