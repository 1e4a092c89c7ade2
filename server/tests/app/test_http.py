import pytest

from tests.support.clients import Client, get_error_code
from tiptoe.core.body_limit import MAX_BODY_BYTES
from tiptoe.modules.auth.jobs import reset_request_counts
from tiptoe.modules.auth.router import DEVICES_PER_ADDRESS

JSON_HEADERS = {"Content-Type": "application/json"}
DEVICE = {"platform": "phone"}


async def test_unknown_route_has_error_shape(server):
    response = await server.anonymous.get("/unknown")

    assert response.json() == {"code": "notFound", "message": "Not Found", "details": {}}


@pytest.mark.parametrize(
    "content", [b"{", b"[]", b"\xff", b'{"code": "1234", "name": "\\ud800"}', b'{"code": 1234}']
)
async def test_malformed_body_is_invalid_request(user, content):
    response = await user.post("/pair/claim", content=content, headers=dict(JSON_HEADERS))

    assert get_error_code(response) == "invalidRequest"


async def test_oversized_body_is_refused(server):
    response = await server.anonymous.post("/auth/device", {"platform": "x" * MAX_BODY_BYTES})

    assert (response.status_code, get_error_code(response)) == (413, "payloadTooLarge")


@pytest.fixture
async def limited_client(server):
    client = Client(server, address="2001:db8:0:1::a")
    for _ in range(DEVICES_PER_ADDRESS.max_count):
        (await client.post("/auth/device", DEVICE)).raise_for_status()
    return client


async def test_rate_limit_says_when_to_retry(limited_client, clock):
    clock.advance(minutes=59)

    response = await limited_client.post("/auth/device", DEVICE)

    assert (response.status_code, response.headers["Retry-After"]) == (429, "60")


async def test_rate_limit_ends_with_its_window(limited_client, clock):
    clock.advance(hours=1)

    assert (await limited_client.post("/auth/device", DEVICE)).status_code == 200


@pytest.mark.parametrize(
    ("address", "expected_status"), [("2001:db8:0:1::b", 429), ("2001:db8:0:2::a", 200)]
)
async def test_rate_limit_covers_ipv6_subnet(limited_client, address, expected_status):
    limited_client.address = address

    assert (await limited_client.post("/auth/device", DEVICE)).status_code == expected_status


@pytest.mark.parametrize("path", ["/auth/device", "/socket.io/?transport=websocket"])
async def test_oversized_body_of_undeclared_length_is_refused(server, path):
    async def stream_body():
        yield b" " * (MAX_BODY_BYTES + 1)

    response = await server.anonymous.post(path, content=stream_body(), headers=dict(JSON_HEADERS))

    assert get_error_code(response) == "payloadTooLarge"


async def test_address_that_a_client_puts_before_the_proxys_is_ignored(limited_client):
    limited_client.address = f"2001:db8:0:2::a, {limited_client.address}"

    assert (await limited_client.post("/auth/device", DEVICE)).status_code == 429


class TestWithoutTrustedProxy:
    @pytest.fixture
    def settings(self, settings):
        return settings.model_copy(update={"trusted_proxies": []})

    async def test_forwarded_address_is_ignored(self, limited_client):
        limited_client.address = "2001:db8:0:2::a"

        assert (await limited_client.post("/auth/device", DEVICE)).status_code == 429


class TestSessionRequestLimit:
    @pytest.fixture
    def settings(self, settings):
        return settings.model_copy(update={"session_requests_per_minute": 1})

    async def test_reads_are_limited(self, user):
        await user.get("/me")

        assert get_error_code(await user.get("/nurseries")) == "rateLimited"

    async def test_other_sessions_are_unaffected(self, server, user):
        await user.get("/me")

        assert (await (await server.sign_in_user()).get("/me")).status_code == 200

    async def test_limit_ends_with_its_window(self, server, user):
        await user.get("/me")

        await reset_request_counts(server.context)

        assert (await user.get("/me")).status_code == 200
