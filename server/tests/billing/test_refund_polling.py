"""No notification is delivered in these tests."""

import pytest

from tests.support.app_store import HISTORY_PAGE_SIZE
from tests.support.google_play import VOIDED_PAGE_SIZE
from tests.support.stores import (
    buy_from_app_store,
    get_tier_and_credits,
    verify_receipt,
    verify_transaction,
)
from tiptoe.modules.billing.jobs import poll_refunds


@pytest.fixture
def poll_after(server, clock):
    async def advance_and_poll(**duration):
        clock.advance(**duration)
        await poll_refunds(server.context)

    return advance_and_poll


async def refund_from_app_store(user, app_store, product_id="plus_lifetime"):
    transaction = await buy_from_app_store(user, app_store, product_id)
    app_store.lose_notification("REFUND", app_store.create_refund(transaction))
    return transaction


async def refund_from_play(user, play, product_id="plus_lifetime"):
    token = play.buy_product(product_id, user)
    (await verify_receipt(user, "googlePlay", product_id, token)).raise_for_status()
    play.void_purchase(token)


@pytest.mark.parametrize("product_id", ["plus_lifetime", "credits_20"])
async def test_app_store_refund_is_recorded(user, app_store, poll_after, product_id):
    await refund_from_app_store(user, app_store, product_id)

    await poll_after(minutes=1)

    assert await get_tier_and_credits(user) == ("free", 0)


@pytest.mark.parametrize("product_id", ["plus_lifetime", "credits_20"])
async def test_play_refund_is_recorded(user, play, poll_after, product_id):
    await refund_from_play(user, play, product_id)

    await poll_after(minutes=1)

    assert await get_tier_and_credits(user) == ("free", 0)


async def test_play_refund_of_a_subscription_period_is_recorded(user, play, poll_after):
    token = play.buy_subscription(user)
    await verify_receipt(user, "googlePlay", "plus_monthly", token)
    play.void_purchase(token, orderId=play.get_order_id(token))

    await poll_after(minutes=1)

    assert await get_tier_and_credits(user) == ("free", 0)


async def test_reversal_outlasts_the_refund_that_is_listed_again(user, app_store, poll_after):
    transaction = await refund_from_app_store(user, app_store)
    await poll_after(minutes=1)
    app_store.lose_notification("REFUND_REVERSED", transaction)

    await poll_after(hours=1)

    assert await get_tier_and_credits(user) == ("lifetime", 20)


async def test_refund_that_is_listed_again_leaves_later_credits(user, play, poll_after):
    await refund_from_play(user, play, "credits_20")
    await poll_after(minutes=1)
    await user.set_entitlement("free", credits=5)

    await poll_after(hours=1)

    assert await get_tier_and_credits(user) == ("free", 5)


async def test_app_store_refund_on_a_later_page_is_recorded(user, app_store, poll_after):
    unsold_transaction = app_store.create_transaction("unknown_product", user)
    for _ in range(HISTORY_PAGE_SIZE):
        app_store.lose_notification("REFUND", app_store.create_refund(unsold_transaction))
    await refund_from_app_store(user, app_store)

    await poll_after(minutes=1)

    assert await get_tier_and_credits(user) == ("free", 0)


async def test_play_refunds_on_later_pages_are_recorded(user, play, poll_after):
    for _ in range(VOIDED_PAGE_SIZE + 1):
        await refund_from_play(user, play, "credits_5")

    await poll_after(minutes=1)

    assert await get_tier_and_credits(user) == ("free", 0)


async def test_invalid_app_store_notification_holds_up_no_other(user, app_store, poll_after):
    transaction = app_store.create_transaction("credits_5", user)
    app_store.lose_notification("REFUND", transaction, bundleId="com.example.other")
    await refund_from_app_store(user, app_store)

    await poll_after(minutes=1)

    assert await get_tier_and_credits(user) == ("free", 0)


async def test_unknown_play_token_holds_up_no_other(user, play, poll_after):
    play.void_purchase("unknown-token")
    await refund_from_play(user, play)

    await poll_after(minutes=1)

    assert await get_tier_and_credits(user) == ("free", 0)


async def test_refund_during_a_long_outage_is_recorded_after_it(user, app_store, poll_after):
    await poll_after(minutes=1)
    await refund_from_app_store(user, app_store)
    app_store.is_api_available = False
    await poll_after(days=10)
    app_store.is_api_available = True

    await poll_after(minutes=10)

    assert await get_tier_and_credits(user) == ("free", 0)


async def test_outage_of_one_store_does_not_stop_the_other(user, app_store, play, poll_after):
    app_store.is_api_available = False
    await refund_from_play(user, play)

    await poll_after(minutes=1)

    assert await get_tier_and_credits(user) == ("free", 0)


async def test_poll_after_months_stays_within_the_stores_history(user, play, poll_after, clock):
    await poll_after(minutes=1)
    clock.advance(days=90)
    await refund_from_play(user, play)

    await poll_after(minutes=1)

    assert await get_tier_and_credits(user) == ("free", 0)


@pytest.mark.parametrize("is_sandbox_allowed", [True])
async def test_sandbox_refund_is_recorded_before_the_apps_release(user, app_store, poll_after):
    app_store.is_app_released = False
    transaction = app_store.create_transaction("plus_lifetime", user, environment="Sandbox")
    await verify_transaction(user, app_store, transaction)
    app_store.lose_notification("REFUND", app_store.create_refund(transaction))

    await poll_after(minutes=1)

    assert await get_tier_and_credits(user) == ("free", 0)


async def test_store_is_polled_once_an_hour(app_store, poll_after):
    await poll_after(minutes=1)
    expected_count = app_store.request_count

    await poll_after(minutes=59)

    assert app_store.request_count == expected_count
