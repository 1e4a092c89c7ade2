from tests.support.clients import get_error_code
from tiptoe.modules.pairing.router import CLAIMS_PER_ADDRESS, CLAIMS_PER_USER, PROPOSALS_PER_HUB

CODE = "0427"


async def test_unknown_code_is_invalid(user):
    assert get_error_code(await user.claim(CODE)) == "pairingCodeInvalid"


async def test_code_in_other_numerals_links(user, hub):
    await hub.propose_code(CODE)

    response = await user.claim(" ٠٤ ２７ ")

    assert response.json()["status"] == "linked"


async def test_code_expires_after_ten_minutes(user, hub, clock):
    await hub.propose_code(CODE)
    clock.advance(minutes=10)

    assert get_error_code(await user.claim(CODE)) == "pairingCodeExpired"


async def test_code_is_invalid_once_used(server, user, hub):
    other_user = await server.sign_in_user()
    await hub.propose_code(CODE)
    await user.claim(CODE)

    assert get_error_code(await other_user.claim(CODE)) == "pairingCodeInvalid"


async def test_code_is_invalid_while_hub_is_disconnected(user, hub):
    await hub.propose_code(CODE)
    await hub.disconnect()

    assert get_error_code(await user.claim(CODE)) == "pairingCodeInvalid"


async def test_code_survives_reconnect(user, hub):
    await hub.propose_code(CODE)
    await hub.disconnect()
    await hub.connect()

    assert (await user.claim(CODE)).json()["status"] == "linked"


async def test_new_code_replaces_previous_one(user, hub):
    await hub.propose_code(CODE)
    await hub.reserve_code()

    assert get_error_code(await user.claim(CODE)) == "pairingCodeInvalid"


async def test_live_code_is_unique(server, hub):
    other_hub = await server.connect_hub()
    await hub.propose_code(CODE)

    assert get_error_code(await other_hub.propose_code(CODE)) == "pairingCodeTaken"


async def test_expired_code_can_be_reserved_by_another_hub(server, hub, clock):
    await hub.propose_code(CODE)
    clock.advance(minutes=10)
    other_hub = await server.connect_hub()

    assert (await other_hub.propose_code(CODE)).json()["code"] == CODE


async def test_disconnected_hub_cannot_reserve_code(hub):
    await hub.disconnect()

    assert get_error_code(await hub.propose_code(CODE)) == "hubUnreachable"


async def test_paired_hub_cannot_reserve_code(nursery):
    assert get_error_code(await nursery.hub.propose_code(CODE)) == "hubAlreadyPaired"


async def test_proposals_are_limited_per_hub(hub):
    for _ in range(PROPOSALS_PER_HUB.max_count):
        await hub.reserve_code()

    assert get_error_code(await hub.propose_code(CODE)) == "rateLimited"


async def test_guesses_are_limited_per_user(user, hub):
    code = await hub.reserve_code()
    for _ in range(CLAIMS_PER_USER.max_count):
        await user.claim(CODE)

    assert get_error_code(await user.claim(code)) == "rateLimited"


async def test_guesses_are_limited_per_address(server, user):
    other_user = await server.sign_in_user()
    for _ in range(CLAIMS_PER_ADDRESS.max_count):
        await other_user.claim(CODE)

    assert get_error_code(await user.claim(CODE)) == "rateLimited"
