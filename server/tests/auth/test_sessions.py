from uuid import uuid4

import pytest
from pydantic import SecretStr

from tests.support.clients import Client, get_error_code
from tiptoe.modules.auth.tokens import decode_token, encode_token


@pytest.mark.parametrize("token", [None, "not-a-token"])
async def test_request_without_valid_token_is_unauthenticated(server, token):
    response = await Client(server, token).get("/me")

    assert (response.status_code, get_error_code(response)) == (401, "unauthenticated")


async def test_token_signed_with_another_secret_is_unauthenticated(server, user, settings):
    session_id = decode_token(user.token, settings.session_secret)
    token = encode_token(session_id, SecretStr(uuid4().hex))

    response = await Client(server, token).get("/me")

    assert response.status_code == 401


async def test_session_does_not_expire(user, clock):
    clock.advance(days=1000)

    assert (await user.get("/me")).status_code == 200


async def test_sign_out_revokes_token(user):
    await user.post("/auth/sign-out")

    assert (await user.get("/me")).status_code == 401


async def test_sign_out_keeps_other_sessions(server, user):
    other_session = await server.sign_in_user(user.email)

    await user.post("/auth/sign-out")

    assert (await other_session.get("/me")).status_code == 200


async def test_sign_out_disconnects_socket(user, remote):
    await user.post("/auth/sign-out")

    assert await remote.receive("disconnect") == "server disconnect"


async def test_hub_sign_out_leaves_nursery_without_hub(hub, remote):
    await hub.post("/auth/sign-out")

    assert (await remote.receive("hub:status"))["hub"] is None


async def test_hub_token_is_refused_on_user_route(hub):
    assert get_error_code(await hub.get("/nurseries")) == "forbidden"


async def test_user_token_is_refused_on_hub_route(user):
    assert get_error_code(await user.post("/pair/unpair")) == "forbidden"
