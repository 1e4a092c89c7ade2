from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import AfterValidator, BeforeValidator, Field

from tiptoe.core.schemas import Schema
from tiptoe.core.text import normalize_code

# Keeps at most one character of each look-alike group: 0OQ, 1IL, 2Z, 5S, 6G, 8B and UV.
CODE_ALPHABET = "ABCDEFGHJKMNPRSTVWXYZ3479"
CODE_LENGTH = 8

_CONFUSABLE_CHARACTERS = str.maketrans("2568U", "ZSGBV")


def _replace_confusable_characters(code: str) -> str:
    return code.translate(_CONFUSABLE_CHARACTERS)


class InviteProposal(Schema):
    nursery_id: UUID
    code: str = Field(pattern=f"^[{CODE_ALPHABET}]{{{CODE_LENGTH}}}$")


class InviteRedemption(Schema):
    id: UUID = Field(
        default_factory=uuid4,
        description="Chosen by the client. A retry repeats it, and gets the same result.",
    )
    code: Annotated[
        str,
        Field(pattern=f"^[0-9A-Z]{{{CODE_LENGTH}}}$"),
        BeforeValidator(normalize_code),
        AfterValidator(_replace_confusable_characters),
    ]


class InviteDetails(Schema):
    id: UUID
    code: str
    expires_at: datetime
