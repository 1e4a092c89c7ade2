from dataclasses import dataclass
from enum import StrEnum
from typing import Protocol

from tiptoe.adapters.id_tokens import GOOGLE_ISSUERS, GOOGLE_KEYS_URL, IdTokenVerifier
from tiptoe.core.settings import Settings

APPLE_ISSUER = "https://appleid.apple.com"
APPLE_KEYS_URL = "https://appleid.apple.com/auth/keys"


class IdentityProvider(StrEnum):
    APPLE = "apple"
    GOOGLE = "google"


@dataclass(frozen=True)
class VerifiedIdentity:
    subject: str
    nonce: str | None
    # None unless the provider vouches that the account controls the address.
    verified_email: str | None


class IdentityVerifier(Protocol):
    async def verify_token(self, id_token: str) -> VerifiedIdentity:
        """Raises `ApiError` when `id_token` is not valid for this app."""


class AppleIdentityVerifier:
    def __init__(self, bundle_id: str, keys_url: str) -> None:
        self._tokens = IdTokenVerifier(
            keys_url=keys_url, issuers=[APPLE_ISSUER], audience=bundle_id
        )

    async def verify_token(self, id_token: str) -> VerifiedIdentity:
        claims = await self._tokens.verify_token(id_token)
        email = claims.email if claims.email_verified else None
        return VerifiedIdentity(claims.sub, claims.nonce, email)


class GoogleIdentityVerifier:
    def __init__(self, client_id: str, keys_url: str) -> None:
        self._tokens = IdTokenVerifier(
            keys_url=keys_url, issuers=GOOGLE_ISSUERS, audience=client_id
        )

    async def verify_token(self, id_token: str) -> VerifiedIdentity:
        claims = await self._tokens.verify_token(id_token)
        # Google checks another provider's address only once; it may have a new owner since.
        is_hosted_by_google = claims.hd is not None or (claims.email or "").endswith("@gmail.com")
        email = claims.email if claims.email_verified and is_hosted_by_google else None
        return VerifiedIdentity(claims.sub, claims.nonce, email)


def create_identity_verifiers(settings: Settings) -> dict[IdentityProvider, IdentityVerifier]:
    verifiers: dict[IdentityProvider, IdentityVerifier] = {
        IdentityProvider.APPLE: AppleIdentityVerifier(settings.ios_bundle_id, APPLE_KEYS_URL)
    }
    if settings.google_client_id:
        verifiers[IdentityProvider.GOOGLE] = GoogleIdentityVerifier(
            settings.google_client_id, GOOGLE_KEYS_URL
        )
    return verifiers
