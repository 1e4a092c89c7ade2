import asyncio
from dataclasses import replace

import pytest
from aiohttp import web

from tests.support.clients import UserClient, get_error_code
from tests.support.id_tokens import (
    FOREIGN_KEY,
    SIGNING_KEY,
    handle_keys_request,
    serve_routes,
    sign_id_token,
)
from tiptoe.adapters.identity import AppleIdentityVerifier, GoogleIdentityVerifier, IdentityProvider

BUNDLE_ID = "app.tiptoe.mobile"
CLIENT_ID = "client.apps.example.com"
EMAIL = "parent@example.com"
CLAIMS = {
    "apple": {"iss": "https://appleid.apple.com", "aud": BUNDLE_ID, "email_verified": "true"},
    "google": {
        "iss": "https://accounts.google.com",
        "aud": CLIENT_ID,
        "email_verified": True,
        "hd": "example.com",
    },
}


@pytest.fixture
def keys_path():
    return "/keys"


@pytest.fixture
async def adapters(adapters, keys_path):
    async with serve_routes(web.get("/keys", handle_keys_request)) as url:
        verifiers = {
            IdentityProvider.APPLE: AppleIdentityVerifier(BUNDLE_ID, url + keys_path),
            IdentityProvider.GOOGLE: GoogleIdentityVerifier(CLIENT_ID, url + keys_path),
        }
        yield replace(adapters, identity_verifiers=verifiers)


async def create_request(server, provider="apple", key=SIGNING_KEY, **claims):
    nonce = (await server.anonymous.post("/auth/platform/nonce")).json()["nonce"]
    claims = CLAIMS[provider] | {"sub": "subject-1", "email": EMAIL, "nonce": nonce} | claims
    return {"provider": provider, "idToken": sign_id_token(claims, key)}


async def post_request(server, body):
    return await server.anonymous.post("/auth/platform", body)


async def sign_in(server, provider="apple", **claims):
    return await post_request(server, await create_request(server, provider, **claims))


def get_user(response):
    return response.raise_for_status().json()["user"]


@pytest.mark.parametrize("provider", CLAIMS)
async def test_new_identity_gets_an_account_and_a_session(server, provider):
    user = UserClient(server, (await sign_in(server, provider)).json())

    account = (await user.get("/me")).json()

    assert (account["email"], account["plan"]["tier"]) == (EMAIL, "free")


@pytest.mark.parametrize("provider", CLAIMS)
async def test_verified_email_links_to_the_existing_account(server, user, provider):
    response = await sign_in(server, provider, email=user.email.upper())

    assert get_user(response)["id"] == user.id


@pytest.mark.parametrize(
    ("provider", "claims"),
    [
        ("apple", {"email_verified": "false"}),
        ("apple", {"email_verified": None}),
        ("google", {"email_verified": False}),
        ("google", {"hd": None}),
    ],
)
async def test_unverified_email_does_not_link(server, user, provider, claims):
    response = await sign_in(server, provider, email=user.email, **claims)

    assert get_error_code(response) == "platformEmailUnverified"


async def test_gmail_address_needs_no_workspace_domain(server):
    response = await sign_in(server, "google", email="tiptoe-test@gmail.com", hd=None)

    assert response.status_code == 200


@pytest.mark.parametrize("email", [None, "changed@example.com"])
async def test_known_identity_keeps_its_account(server, email):
    first_user = get_user(await sign_in(server))

    assert get_user(await sign_in(server, email=email)) == first_user


async def test_same_subject_at_another_provider_is_another_identity(server):
    apple_user = get_user(await sign_in(server, "apple"))

    google_user = get_user(await sign_in(server, "google", email="other@example.com"))

    assert google_user["id"] != apple_user["id"]


async def test_concurrent_first_sign_ins_share_one_account(server):
    responses = await asyncio.gather(*(sign_in(server) for _ in range(4)))

    assert len({get_user(response)["id"] for response in responses}) == 1


async def test_deleted_account_is_created_anew(server):
    user = UserClient(server, (await sign_in(server)).json())
    (await user.request("DELETE", "/me")).raise_for_status()

    assert get_user(await sign_in(server))["id"] != user.id


@pytest.mark.parametrize(
    ("display_name", "expected"), [(" Parent ", "Parent"), ("a" * 40, "a" * 30), ("", "parent")]
)
async def test_display_name_names_a_new_account(server, display_name, expected):
    body = await create_request(server) | {"displayName": display_name}

    assert get_user(await post_request(server, body))["displayName"] == expected


@pytest.mark.parametrize("provider", CLAIMS)
@pytest.mark.parametrize(
    "claims",
    [
        {"key": FOREIGN_KEY},
        {"iss": "https://other.example.com"},
        {"aud": "com.example.other"},
        {"exp": 1},
        {"exp": None},
        {"nonce": "never-issued"},
        {"nonce": None},
    ],
)
async def test_invalid_token_is_refused(server, provider, claims):
    assert get_error_code(await sign_in(server, provider, **claims)) == "idTokenInvalid"


async def test_malformed_token_is_refused(server):
    response = await post_request(server, {"provider": "apple", "idToken": '{"email": "a"}'})

    assert get_error_code(response) == "idTokenInvalid"


async def test_token_signs_in_once(server):
    body = await create_request(server)

    responses = await asyncio.gather(post_request(server, body), post_request(server, body))

    assert sorted(response.status_code for response in responses) == [200, 400]


async def test_nonce_expires_after_ten_minutes(server, clock):
    body = await create_request(server)
    clock.advance(minutes=10)

    assert get_error_code(await post_request(server, body)) == "idTokenInvalid"


@pytest.mark.parametrize("keys_path", ["/missing"])
async def test_unavailable_signing_keys_are_a_retryable_error(server):
    assert get_error_code(await sign_in(server)) == "serviceUnavailable"


async def test_provider_without_settings_is_refused(server, adapters):
    del adapters.identity_verifiers[IdentityProvider.GOOGLE]

    assert get_error_code(await sign_in(server, "google")) == "platformNotConfigured"
