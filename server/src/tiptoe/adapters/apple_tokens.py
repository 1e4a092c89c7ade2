"""The token endpoints of the Sign in with Apple REST API."""

from datetime import timedelta

import httpx
import jwt

from tiptoe.adapters.identity import APPLE_ISSUER
from tiptoe.core.clock import Clock
from tiptoe.core.settings import Settings

# A sign-in waits for the exchange, and the app waits 8 s for the sign-in.
REQUEST_TIMEOUT_SEC = 3
CLIENT_SECRET_LIFETIME = timedelta(minutes=10)


class AppleTokenError(Exception):
    """Apple refused the request or did not answer. The message holds no token."""


class AppleTokenClient:
    def __init__(self, settings: Settings, private_key: str, clock: Clock, api_url: str) -> None:
        self._settings = settings
        self._private_key = jwt.Key.load(private_key, "ES256")
        self._clock = clock
        self._api_url = api_url

    async def exchange_code(self, authorization_code: str) -> str:
        """Returns the refresh token. A code works once, for five minutes."""
        form = {"grant_type": "authorization_code", "code": authorization_code}
        refresh_token: str = (await self._post_form("/auth/token", form)).json()["refresh_token"]
        return refresh_token

    async def revoke_token(self, refresh_token: str) -> None:
        """Also succeeds for a token that is already invalid."""
        form = {"token": refresh_token, "token_type_hint": "refresh_token"}
        await self._post_form("/auth/revoke", form)

    def _create_client_secret(self) -> str:
        now = self._clock.now()
        claims = {
            "iss": self._settings.apple_team_id,
            "sub": self._settings.ios_bundle_id,
            "aud": APPLE_ISSUER,
            "iat": now,
            "exp": now + CLIENT_SECRET_LIFETIME,
        }
        headers = {"kid": self._settings.apple_sign_in_key_id}
        return jwt.encode(claims, self._private_key, "ES256", headers=headers)

    async def _post_form(self, path: str, form: dict[str, str]) -> httpx.Response:
        credentials = {
            "client_id": self._settings.ios_bundle_id,
            "client_secret": self._create_client_secret(),
        }
        try:
            async with httpx.AsyncClient(timeout=REQUEST_TIMEOUT_SEC) as http:
                response = await http.post(self._api_url + path, data=credentials | form)
        except httpx.HTTPError as error:
            raise AppleTokenError(f"{path} failed with {type(error).__name__}.") from None
        if not response.is_success:
            reason = response.text[:100]
            raise AppleTokenError(f"{path} answered with HTTP {response.status_code}: {reason!r}.")
        return response


def create_apple_token_client(
    settings: Settings, clock: Clock, api_url: str = APPLE_ISSUER
) -> AppleTokenClient | None:
    """Returns None unless the key, its id and the team id are all set."""
    key_file = settings.apple_sign_in_key_file
    if not (key_file and settings.apple_sign_in_key_id and settings.apple_team_id):
        return None
    return AppleTokenClient(settings, key_file.read_text(), clock, api_url)
