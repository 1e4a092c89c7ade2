import asyncio

import pytest

from tests.support.clients import get_error_code


@pytest.fixture
async def code(hub):
    return await hub.reserve_code()


async def test_retried_claim_returns_the_first_result(user, code):
    expected = (await user.claim(code)).raise_for_status().json()

    assert (await user.claim(code)).json() == expected


async def test_concurrent_copies_of_a_claim_share_one_nursery(user, code):
    responses = await asyncio.gather(*(user.claim(code) for _ in range(3)))

    assert len({response.json()["nursery"]["id"] for response in responses}) == 1


async def test_used_code_with_another_name_is_invalid(user, code):
    await user.claim(code, "Nursery A")

    assert get_error_code(await user.claim(code, "Nursery B")) == "pairingCodeInvalid"


async def test_retry_after_the_hub_has_unpaired_is_invalid(user, hub, code):
    await user.claim(code)
    await hub.post("/pair/unpair")

    assert get_error_code(await user.claim(code)) == "pairingCodeInvalid"


async def test_retry_after_twelve_minutes_is_invalid(user, code, clock):
    await user.claim(code)
    clock.advance(minutes=12)

    assert get_error_code(await user.claim(code)) == "pairingCodeInvalid"
