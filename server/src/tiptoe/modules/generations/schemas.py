from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from tiptoe.core.schemas import Schema
from tiptoe.core.text import create_text_validator

MIN_MOOD_LENGTH = 5
MAX_MOOD_LENGTH = 200

Mood = Annotated[
    str,
    create_text_validator(MIN_MOOD_LENGTH, MAX_MOOD_LENGTH),
    Field(description=f"{MIN_MOOD_LENGTH} to {MAX_MOOD_LENGTH} user-perceived characters."),
]


class GenerationStatus(StrEnum):
    PENDING = "pending"
    DONE = "done"
    FAILED = "failed"


class GenerationRequest(Schema):
    id: UUID = Field(description="Chosen by the client. A retry repeats it and is debited once.")
    mood: Mood


class Generation(Schema):
    """The credit of a `failed` generation has been refunded."""

    id: UUID
    mood: str
    status: GenerationStatus
    progress: float = Field(description="From 0 to 1.")
    sound_id: str | None
