"""Verifies OpenID Connect ID tokens from Apple and Google."""

import asyncio
from collections.abc import Sequence

import jwt
from pydantic import BaseModel, ValidationError

from tiptoe.core.errors import ApiError, ErrorCode
from tiptoe.core.text import EmailAddress

GOOGLE_ISSUERS = ("https://accounts.google.com", "accounts.google.com")
GOOGLE_KEYS_URL = "https://www.googleapis.com/oauth2/v3/certs"
KEYS_TIMEOUT_SEC = 5
CLOCK_SKEW_SEC = 60


class IdTokenClaims(BaseModel):
    sub: str
    nonce: str | None = None
    email: EmailAddress | None = None
    # Apple sends the string "true", which pydantic converts.
    email_verified: bool = False
    # The Google Workspace domain of the account.
    hd: str | None = None


class IdTokenVerifier:
    def __init__(self, *, keys_url: str, issuers: Sequence[str], audience: str) -> None:
        self._keys = jwt.PyJWKClient(keys_url, timeout=KEYS_TIMEOUT_SEC)
        self._issuers = issuers
        self._audience = audience

    async def verify_token(self, token: str) -> IdTokenClaims:
        """Checks the signature, issuer, audience and expiry."""
        try:
            key = await asyncio.to_thread(self._keys.get_signing_key_from_jwt, token)
            claims = jwt.decode(
                token,
                key,
                ["RS256"],
                audience=self._audience,
                issuer=self._issuers,
                leeway=CLOCK_SKEW_SEC,
                options={"require": ["exp"]},
            )
            return IdTokenClaims.model_validate(claims)
        except jwt.PyJWKClientConnectionError:
            raise ApiError(
                ErrorCode.SERVICE_UNAVAILABLE, "The issuer's signing keys could not be fetched."
            ) from None
        except (jwt.PyJWTError, ValidationError) as error:
            raise ApiError(
                ErrorCode.ID_TOKEN_INVALID, f"The ID token was refused: {type(error).__name__}."
            ) from None
