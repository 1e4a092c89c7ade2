from typing import Annotated

from pydantic import Field

from tiptoe.adapters.identity import IdentityProvider
from tiptoe.core.schemas import Schema
from tiptoe.core.text import create_text_validator

MAX_ID_TOKEN_LENGTH = 8192


class SignInNonce(Schema):
    nonce: str


class PlatformSignIn(Schema):
    provider: IdentityProvider
    id_token: str = Field(max_length=MAX_ID_TOKEN_LENGTH, pattern=r"^[ -~]+$")
    authorization_code: str | None = Field(
        default=None,
        max_length=MAX_ID_TOKEN_LENGTH,
        pattern=r"^[ -~]+$",
        description="Apple only. Lets the server revoke the grant when the account is deleted.",
    )
    display_name: Annotated[str, create_text_validator(0, 200)] | None = Field(
        default=None, description="Names a new User. Apple gives it to the app alone, and once."
    )
