import base64
import hmac
import secrets

import pytest
from pydantic import SecretStr, ValidationError

from tiptoe.core.settings import Settings

TURN_SECRET = secrets.token_hex(32)
TURN_URL = "turn:127.0.0.1:3478"


@pytest.fixture
def settings(settings):
    return settings.model_copy(
        update={"turn_urls": [TURN_URL], "turn_secret": SecretStr(TURN_SECRET)}
    )


@pytest.fixture
async def ice_server(nursery, remote):
    (ice_server,) = (await remote.call("monitor:join", {"nurseryId": nursery.id}))["iceServers"]
    return ice_server


async def test_credential_is_the_hmac_of_the_username(ice_server):
    expected = hmac.digest(TURN_SECRET.encode(), ice_server["username"].encode(), "sha1")

    assert base64.b64decode(ice_server["credential"]) == expected


async def test_credential_expires_after_an_hour(ice_server, clock):
    expiry_sec = int(ice_server["username"].split(":")[0])

    assert expiry_sec - clock.now().timestamp() == pytest.approx(3600, abs=1)


async def test_joins_are_rate_limited(nursery, remote):
    replies = [await remote.call("monitor:join", {"nurseryId": nursery.id}) for _ in range(61)]

    assert replies[-1]["code"] == "rateLimited"


@pytest.mark.parametrize(
    "changes", [{"turn_secret": None}, {"turn_urls": ""}, {"turn_urls": "https://127.0.0.1"}]
)
def test_incomplete_turn_settings_are_rejected(settings, changes):
    with pytest.raises(ValidationError, match=r"(?i)turn_urls"):
        Settings(**dict(settings) | changes)
