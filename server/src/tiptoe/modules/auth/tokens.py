"""Session tokens carry only a session id and never expire; deleting the session revokes them."""

from functools import cache
from uuid import UUID

import jwt
from pydantic import SecretStr

from tiptoe.core.errors import ApiError, ErrorCode

_ALGORITHM = "HS256"


def create_unauthenticated_error() -> ApiError:
    return ApiError(ErrorCode.UNAUTHENTICATED, "The session token is missing, invalid or revoked.")


@cache
def _load_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret.get_secret_value(), _ALGORITHM)


def encode_token(session_id: UUID, secret: SecretStr) -> str:
    return jwt.encode({"sid": str(session_id)}, _load_key(secret), _ALGORITHM)


def decode_token(token: str, secret: SecretStr) -> UUID:
    try:
        claims = jwt.decode(token, _load_key(secret), [_ALGORITHM], options={"require": ["sid"]})
    except jwt.InvalidTokenError:
        raise create_unauthenticated_error() from None
    return UUID(claims["sid"])
