from enum import StrEnum
from typing import Annotated, Literal

from pydantic import Field

from tiptoe.core.errors import ErrorCode
from tiptoe.core.schemas import Schema
from tiptoe.modules.playback.schemas import SoundId

MUSIC_SOUND_PREFIX = "music:"
# A full page of the longest items, at 4 bytes a character, fits in one socket message.
MAX_PAGE_SIZE = 40
MAX_TEXT_LENGTH = 100
MAX_OFFSET = 10_000

MusicText = Annotated[str, Field(max_length=MAX_TEXT_LENGTH)]


class MusicKind(StrEnum):
    PLAYLIST = "playlist"
    ALBUM = "album"
    SONG = "song"


class MusicProvider(StrEnum):
    APPLE = "apple"
    DEVICE = "device"


class MusicQuery(Schema):
    """Also `music:list`, server to Hub. The ack is a `MusicPage` or a `MusicRefusal`."""

    kind: MusicKind
    search: MusicText = ""
    offset: int = Field(default=0, ge=0, le=MAX_OFFSET)


class MusicItem(Schema):
    sound_id: SoundId = Field(description="`music:<provider>:<kind>:<id>`, for a play command.")
    title: MusicText
    subtitle: MusicText


class MusicPage(Schema):
    provider: MusicProvider
    items: list[MusicItem] = Field(max_length=MAX_PAGE_SIZE)
    next_offset: Annotated[int, Field(ge=1, le=MAX_OFFSET)] | None


class MusicRefusal(Schema):
    error_code: Literal[ErrorCode.MUSIC_NOT_AUTHORIZED, ErrorCode.MUSIC_UNAVAILABLE]
