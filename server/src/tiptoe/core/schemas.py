from datetime import UTC, datetime
from typing import Annotated, Any

from pydantic import AfterValidator, AwareDatetime, BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

from tiptoe.core.errors import ErrorCode, ErrorDetails

MIN_YEAR = 1900
MAX_YEAR = 9000


def _normalize_timestamp(value: datetime) -> datetime:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError(f"year must be from {MIN_YEAR} to {MAX_YEAR}, got {value.year}")
    return value.astimezone(UTC)


# A time from a client. PostgreSQL rejects offsets above 16 hours, and arithmetic near the ends
# of Python's range overflows.
Timestamp = Annotated[AwareDatetime, AfterValidator(_normalize_timestamp)]


class Schema(BaseModel):
    """Base of every HTTP and socket payload: snake_case in Python, camelCase on the wire."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
        hide_input_in_errors=True,
    )

    def to_payload(self) -> dict[str, Any]:
        return self.model_dump(mode="json")


class ErrorResponse(Schema):
    """Body of every HTTP error, and `data` of a socket's `connect_error`."""

    code: ErrorCode
    message: str
    details: ErrorDetails = Field(
        description="`invalidRequest`: the reason by field path. `rateLimited`: `retryAfterSec`."
    )
