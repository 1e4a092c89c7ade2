import pytest

from tests.support.clients import get_error_code

# Addresses are only written into X-Forwarded-For; nothing connects to them.
OTHER_NETWORK_ADDRESS = "203.0.113.7"


@pytest.fixture
async def code(hub):
    return await hub.reserve_code()


@pytest.fixture
async def claim_path(user, code):
    user.address = OTHER_NETWORK_ADDRESS
    return f"/pair/claims/{(await user.claim(code)).json()['claimId']}"


@pytest.mark.parametrize(
    ("hub_address", "user_address", "expected_status"),
    [
        ("203.0.113.7", "203.0.113.7", "linked"),
        ("203.0.113.7", "::ffff:203.0.113.7", "linked"),
        ("2001:db8:0:1::a", "2001:db8:0:1::b", "linked"),
        ("192.168.1.10", "192.168.1.20", "linked"),
        ("127.0.0.1", "::1", "linked"),
        ("203.0.113.7", "203.0.113.8", "awaitingConfirmation"),
        ("2001:db8:0:1::a", "2001:db8:0:2::a", "awaitingConfirmation"),
        ("192.168.1.10", "192.168.2.10", "awaitingConfirmation"),
    ],
)
async def test_only_same_network_links_at_once(
    user, hub, hub_address, user_address, expected_status
):
    hub.address, user.address = hub_address, user_address

    response = await user.claim(await hub.reserve_code())

    assert response.json()["status"] == expected_status


async def test_pending_claim_asks_hub_and_creates_nothing(user, hub, claim_path):
    request = await hub.socket.receive("pair:request")

    assert claim_path.endswith(request["claimId"])
    assert (await user.get("/nurseries")).json() == []


async def test_pending_claim_is_repeated_after_reconnect(hub, claim_path):
    await hub.disconnect()

    await hub.connect()

    assert claim_path.endswith((await hub.socket.receive("pair:request"))["claimId"])


async def test_approval_links(user, hub, claim_path):
    await hub.post(f"{claim_path}/decision", {"isApproved": True})

    result = (await user.get(claim_path)).json()
    assert (result["status"], result["nursery"]["name"]) == ("linked", "Nursery A")


async def test_repeated_approval_creates_one_nursery(user, hub, claim_path):
    await hub.post(f"{claim_path}/decision", {"isApproved": True})

    response = await hub.post(f"{claim_path}/decision", {"isApproved": True})

    assert response.status_code == 204
    assert len((await user.get("/nurseries")).json()) == 1


async def test_refusal_declines(user, hub, claim_path):
    await hub.post(f"{claim_path}/decision", {"isApproved": False})

    assert (await user.get(claim_path)).json()["status"] == "declined"


async def test_expired_claim_cannot_be_approved(user, hub, claim_path, clock):
    clock.advance(minutes=2)

    response = await hub.post(f"{claim_path}/decision", {"isApproved": True})

    assert get_error_code(response) == "pairingClaimClosed"
    assert (await user.get(claim_path)).json()["status"] == "expired"


async def test_another_hub_cannot_decide(server, claim_path):
    other_hub = await server.connect_hub()

    response = await other_hub.post(f"{claim_path}/decision", {"isApproved": True})

    assert get_error_code(response) == "notFound"


async def test_another_user_cannot_read_claim(server, claim_path):
    other_user = await server.sign_in_user()

    assert get_error_code(await other_user.get(claim_path)) == "notFound"


@pytest.mark.usefixtures("claim_path")
async def test_second_claimant_cannot_replace_pending_claim(server, code):
    other_user = await server.sign_in_user()
    other_user.address = OTHER_NETWORK_ADDRESS

    assert get_error_code(await other_user.claim(code)) == "pairingClaimPending"


async def test_same_network_claim_overrides_pending_claim(server, user, code, claim_path):
    parent = await server.sign_in_user()

    response = await parent.claim(code)

    assert response.json()["status"] == "linked"
    assert (await user.get(claim_path)).json()["status"] == "expired"


class TestUntrustedProxy:
    @pytest.fixture
    def settings(self, settings):
        return settings.model_copy(update={"trusted_proxies": []})

    async def test_forwarded_address_never_links_at_once(self, user, hub):
        hub.address = user.address = OTHER_NETWORK_ADDRESS

        response = await user.claim(await hub.reserve_code())

        assert response.json()["status"] == "awaitingConfirmation"
