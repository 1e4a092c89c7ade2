"""No notification is delivered in these tests."""

import pytest

from tests.support.stores import (
    buy_from_app_store,
    get_tier_and_credits,
    verify_receipt,
    verify_transaction,
)
from tiptoe.modules.billing.jobs import poll_subscriptions


@pytest.fixture
async def subscription(user, app_store):
    transaction = await buy_from_app_store(user, app_store, "plus_monthly")
    app_store.set_status(transaction)
    return transaction


@pytest.fixture
def poll_after(server, clock):
    async def advance_and_poll(**duration):
        clock.advance(**duration)
        await poll_subscriptions(server.context)

    return advance_and_poll


async def test_app_store_renewal_is_recorded_before_the_period_ends(
    user, app_store, subscription, poll_after, clock
):
    await poll_after(days=29, hours=20)
    app_store.set_status(app_store.create_renewal(subscription))

    await poll_after(hours=2, minutes=1)
    clock.advance(hours=3)

    assert await get_tier_and_credits(user) == ("monthly", 10)


async def test_play_renewal_is_recorded(user, play, poll_after, clock):
    token = play.buy_subscription(user)
    await verify_receipt(user, "googlePlay", "plus_monthly", token)
    clock.advance(days=30)
    play.renew_subscription(token)

    await poll_after(seconds=1)

    assert await get_tier_and_credits(user) == ("monthly", 10)


async def test_grace_period_is_recorded(user, app_store, subscription, poll_after):
    renewal = {
        "environment": "Production",
        "gracePeriodExpiresDate": app_store.get_time_ms(days=46),
    }
    app_store.set_status(subscription, status=4, signedRenewalInfo=app_store.sign_payload(renewal))

    await poll_after(days=31)

    assert await get_tier_and_credits(user) == ("monthly", 5)


async def test_refund_is_recorded_within_a_day(user, app_store, subscription, poll_after):
    app_store.set_status(app_store.create_refund(subscription), status=5)

    await poll_after(days=1)

    assert await get_tier_and_credits(user) == ("free", 0)


async def test_poll_is_repeated_after_an_outage(user, app_store, subscription, poll_after):
    app_store.set_status(app_store.create_renewal(subscription))
    app_store.is_api_available = False
    await poll_after(days=30)
    app_store.is_api_available = True

    await poll_after(minutes=1)

    assert await get_tier_and_credits(user) == ("monthly", 10)


@pytest.mark.parametrize("is_sandbox_allowed", [True])
@pytest.mark.parametrize("is_app_released", [True, False])
async def test_sandbox_renewal_is_recorded(user, app_store, poll_after, is_app_released):
    app_store.is_app_released = is_app_released
    transaction = app_store.create_transaction("plus_monthly", user, environment="Sandbox")
    await verify_transaction(user, app_store, transaction)
    app_store.set_status(app_store.create_renewal(transaction))

    await poll_after(days=31)

    assert await get_tier_and_credits(user) == ("monthly", 10)


async def test_only_the_latest_period_is_polled_again(app_store, subscription, poll_after):
    app_store.set_status(app_store.create_renewal(subscription))
    await poll_after(days=30)

    await poll_after(days=1)

    assert app_store.request_count == 2


async def test_polling_ends_after_the_billing_retry_period(app_store, subscription, poll_after):
    await poll_after(days=91)

    await poll_after(days=1)

    assert app_store.request_count == 1
