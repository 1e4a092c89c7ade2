"""Accepts the unsigned ID tokens of the preview's platform sign-in."""

from pydantic import ValidationError

from tiptoe.adapters.identity import VerifiedIdentity
from tiptoe.core.errors import ApiError, ErrorCode
from tiptoe.core.schemas import Schema
from tiptoe.core.text import EmailAddress


class FakeIdToken(Schema):
    email: EmailAddress
    nonce: str


class FakeIdentityVerifier:
    async def verify_token(self, id_token: str) -> VerifiedIdentity:
        try:
            token = FakeIdToken.model_validate_json(id_token)
        except ValidationError:
            raise ApiError(ErrorCode.ID_TOKEN_INVALID, "Expected a fake ID token.") from None
        return VerifiedIdentity(subject=token.email, nonce=token.nonce, verified_email=token.email)
