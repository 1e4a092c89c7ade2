from collections.abc import Collection
from dataclasses import dataclass
from enum import StrEnum
from uuid import UUID

from tiptoe.core.errors import ApiError, ErrorCode


class SessionKind(StrEnum):
    USER = "user"
    HUB = "hub"
    # For widgets, the watch and shortcuts: reads state and sends commands, and nothing else.
    EXTENSION = "extension"


@dataclass(frozen=True, slots=True)
class Principal:
    """An authenticated caller. `subject_id` is a Hub id for kind `hub`, else a User id."""

    session_id: UUID
    kind: SessionKind
    subject_id: UUID


def require_kind(kind: SessionKind, allowed_kinds: Collection[SessionKind]) -> None:
    if kind not in allowed_kinds:
        raise ApiError(ErrorCode.FORBIDDEN, f"A session of kind '{kind}' may not do this.")
