"""Field types that give text, as people type or paste it, one canonical form."""

import unicodedata
from typing import Annotated

import regex
from pydantic import AfterValidator, BeforeValidator, EmailStr, Field

# Bounds the work done on a value before its characters are counted.
MAX_INPUT_LENGTH = 2000

_CODE_SEPARATORS = regex.compile(r"[\s\p{Dash}\p{Cf}]")
_EMAIL_PADDING = regex.compile(r"^[\s\p{Cf}]+|\p{Cf}")
_CONTROL_CHARACTER = regex.compile(r"[\p{Cc}\p{Cs}]")
_VISIBLE_CHARACTER = regex.compile(r"[^\s\p{Default_Ignorable_Code_Point}]")
_GRAPHEME = regex.compile(r"\X")


def normalize_code(value: object) -> object:
    """Drops separators, maps the digits of any script to ASCII and uppercases letters."""
    if not isinstance(value, str) or len(value) > MAX_INPUT_LENGTH:
        return value
    compact = _CODE_SEPARATORS.sub("", unicodedata.normalize("NFKC", value))
    return "".join(str(unicodedata.decimal(character, character)) for character in compact).upper()


def _normalize_email(value: object) -> object:
    if not isinstance(value, str) or len(value) > MAX_INPUT_LENGTH:
        return value
    return _EMAIL_PADDING.sub("", unicodedata.normalize("NFKC", value)).strip().lower()


def create_text_validator(min_length: int, max_length: int) -> AfterValidator:
    """Collapses whitespace to single spaces, and bounds the length in perceived characters."""

    def validate_text(value: str) -> str:
        if len(value) > MAX_INPUT_LENGTH:
            raise ValueError(f"must have at most {max_length} characters")
        text = " ".join(unicodedata.normalize("NFC", value).split())
        if _CONTROL_CHARACTER.search(text):
            raise ValueError("must not contain control characters")
        length = len(_GRAPHEME.findall(text)) if _VISIBLE_CHARACTER.search(text) else 0
        if not min_length <= length <= max_length:
            raise ValueError(f"must have {min_length} to {max_length} characters, got {length}")
        return text

    return AfterValidator(validate_text)


def truncate_text(text: str, max_length: int) -> str:
    """Returns the first `max_length` user-perceived characters of `text`."""
    return "".join(_GRAPHEME.findall(text)[:max_length])


MAX_NAME_LENGTH = 30

Name = Annotated[
    str,
    create_text_validator(1, MAX_NAME_LENGTH),
    Field(description=f"1 to {MAX_NAME_LENGTH} user-perceived characters, after trimming."),
]
EmailAddress = Annotated[EmailStr, BeforeValidator(_normalize_email)]
