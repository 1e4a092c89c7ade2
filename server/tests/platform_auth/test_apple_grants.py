from dataclasses import replace

import jwt
import pytest
from aiohttp import web

from tests.support.app_store import API_KEY, API_KEY_PEM, BUNDLE_ID
from tests.support.clients import UserClient
from tests.support.id_tokens import handle_keys_request, serve_routes, sign_id_token
from tiptoe.adapters.apple_tokens import create_apple_token_client
from tiptoe.adapters.identity import AppleIdentityVerifier, IdentityProvider
from tiptoe.modules.platform_auth.apple_grants import revoke_orphaned_apple_grants

ISSUER = "https://appleid.apple.com"
TEAM_ID = "TEAM123456"
KEY_ID = "KEY1234567"


class MockAppleId:
    def __init__(self):
        self.is_available = True
        self.revoked_tokens = []
        self.routes = [
            web.get("/keys", handle_keys_request),
            web.post("/auth/token", self._exchange_code),
            web.post("/auth/revoke", self._revoke_token),
        ]

    async def _read_form(self, request):
        if not self.is_available:
            raise web.HTTPServiceUnavailable
        form = await request.post()
        claims = jwt.decode(
            form["client_secret"],
            jwt.Key.load(API_KEY.public_key(), "ES256"),
            ["ES256"],
            audience=ISSUER,
            issuer=TEAM_ID,
            options={"require": ["iat", "exp"], "verify_iat": False, "verify_exp": False},
        )
        assert request.content_type == "application/x-www-form-urlencoded"
        assert jwt.get_unverified_header(form["client_secret"])["kid"] == KEY_ID
        assert claims["sub"] == form["client_id"] == BUNDLE_ID
        return form

    async def _exchange_code(self, request):
        form = await self._read_form(request)
        assert form["grant_type"] == "authorization_code"
        return web.json_response({"refresh_token": f"refresh-{form['code']}"})

    async def _revoke_token(self, request):
        form = await self._read_form(request)
        assert form["token_type_hint"] == "refresh_token"
        self.revoked_tokens.append(form["token"])
        return web.Response()


@pytest.fixture
def apple():
    return MockAppleId()


@pytest.fixture
async def adapters(adapters, settings, clock, apple, tmp_path):
    key_file = tmp_path / "key.p8"
    key_file.write_bytes(API_KEY_PEM)
    key_settings = {
        "apple_sign_in_key_file": key_file,
        "apple_sign_in_key_id": KEY_ID,
        "apple_team_id": TEAM_ID,
    }
    settings = settings.model_copy(update=key_settings)
    async with serve_routes(*apple.routes) as url:
        verifier = AppleIdentityVerifier(BUNDLE_ID, f"{url}/keys")
        yield replace(
            adapters,
            apple_tokens=create_apple_token_client(settings, clock, url),
            identity_verifiers={IdentityProvider.APPLE: verifier},
        )


async def sign_in(server, code="code-1"):
    nonce = (await server.anonymous.post("/auth/platform/nonce")).json()["nonce"]
    identity = {"sub": "subject-1", "email": "parent@example.com", "email_verified": "true"}
    id_token = sign_id_token({"iss": ISSUER, "aud": BUNDLE_ID, "nonce": nonce} | identity)
    body = {"provider": "apple", "idToken": id_token, "authorizationCode": code}
    response = await server.anonymous.post("/auth/platform", body)
    return UserClient(server, response.raise_for_status().json())


async def delete_account(user):
    (await user.request("DELETE", "/me")).raise_for_status()


async def test_deleted_accounts_grant_is_revoked_once(server, apple):
    await delete_account(await sign_in(server))

    await revoke_orphaned_apple_grants(server.context)
    await revoke_orphaned_apple_grants(server.context)

    assert apple.revoked_tokens == ["refresh-code-1"]


async def test_existing_accounts_grant_is_kept(server, apple):
    await sign_in(server)

    await revoke_orphaned_apple_grants(server.context)

    assert apple.revoked_tokens == []


async def test_failed_revocation_is_repeated(server, apple):
    await delete_account(await sign_in(server))
    apple.is_available = False
    await revoke_orphaned_apple_grants(server.context)
    apple.is_available = True

    await revoke_orphaned_apple_grants(server.context)

    assert apple.revoked_tokens == ["refresh-code-1"]


async def test_signing_up_again_cancels_a_pending_revocation(server, apple):
    await delete_account(await sign_in(server))
    await sign_in(server, "code-2")

    await revoke_orphaned_apple_grants(server.context)

    assert apple.revoked_tokens == []


async def test_sign_in_succeeds_when_the_code_exchange_fails(server, apple):
    apple.is_available = False

    user = await sign_in(server)

    assert (await user.get("/me")).is_success
