from typing import Any

from pydantic import BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

from tiptoe.core.errors import ErrorCode, ErrorDetails


class Schema(BaseModel):
    """Base of every HTTP and socket payload: snake_case in Python, camelCase on the wire."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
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
