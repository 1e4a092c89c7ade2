import pytest

from tests.support.clients import get_error_code
from tests.support.google_play import create_push_token
from tests.support.id_tokens import FOREIGN_KEY
from tests.support.stores import (
    get_plan,
    get_tier_and_credits,
    post_play_notification,
    verify_receipt,
)


async def verify_token(user, product_id, token):
    return await verify_receipt(user, "googlePlay", product_id, token)


async def buy_subscription(user, play, **fields):
    token = play.buy_subscription(user, **fields)
    (await verify_token(user, "plus_monthly", token)).raise_for_status()
    return token


def create_subscription_event(token):
    return {"subscriptionNotification": {"notificationType": 2, "purchaseToken": token}}


def create_product_event(token):
    return {"oneTimeProductNotification": {"notificationType": 1, "purchaseToken": token}}


def create_voided_event(token, product_type, order_id="GPA.1"):
    event = {"purchaseToken": token, "orderId": order_id, "productType": product_type}
    return {"voidedPurchaseNotification": event}


async def test_product_is_granted_and_acknowledged_once(user, play):
    token = play.buy_product("plus_lifetime", user)

    await verify_token(user, "plus_lifetime", token)
    await verify_token(user, "plus_lifetime", token)

    assert await get_tier_and_credits(user) == ("lifetime", 20)
    assert play.acknowledgements == [("plus_lifetime", token)]


async def test_subscription_is_granted_and_acknowledged(user, play):
    token = await buy_subscription(user, play)

    assert await get_tier_and_credits(user) == ("monthly", 5)
    assert play.acknowledgements == [("plus_monthly", token)]


async def test_purchased_product_overrides_the_claimed_product(user, play):
    await verify_token(user, "plus_lifetime", play.buy_product("credits_5", user))

    assert await get_tier_and_credits(user) == ("free", 5)


async def test_pending_payment_is_neither_granted_nor_acknowledged(user, play):
    response = await verify_token(user, "credits_5", play.buy_product("credits_5", user, "PENDING"))

    assert get_error_code(response) == "purchasePending"
    assert play.acknowledgements == []


async def test_cancelled_purchase_grants_nothing(user, play):
    await verify_token(user, "credits_5", play.buy_product("credits_5", user, "CANCELLED"))

    assert await get_tier_and_credits(user) == ("free", 0)


@pytest.mark.parametrize("token", ["unknown-token", "..", "a/b", "a?b"])
async def test_unknown_or_malformed_token_is_refused(user, token):
    response = await verify_token(user, "credits_5", token)

    assert get_error_code(response) == "receiptInvalid"


async def test_licence_tester_product_is_refused_by_default(user, play):
    token = play.buy_product("credits_5", user, testPurchaseContext={"fopType": "TEST"})

    assert get_error_code(await verify_token(user, "credits_5", token)) == "receiptInvalid"


async def test_licence_tester_subscription_is_refused_by_default(user, play):
    token = play.buy_subscription(user, testPurchase={})

    assert get_error_code(await verify_token(user, "plus_monthly", token)) == "receiptInvalid"


@pytest.mark.parametrize("is_sandbox_allowed", [True])
async def test_sandbox_setting_accepts_a_licence_tester(user, play):
    await buy_subscription(user, play, testPurchase={})

    assert (await get_plan(user))["tier"] == "monthly"


async def test_token_of_another_account_is_refused(server, user, play):
    token = play.buy_product("credits_5", user)

    response = await verify_token(await server.sign_in_user(), "credits_5", token)

    assert get_error_code(response) == "purchaseOwnedByAnotherAccount"


async def test_outage_is_a_retryable_error(user, play):
    play.is_available = False

    response = await verify_token(user, "credits_5", play.buy_product("credits_5", user))

    assert get_error_code(response) == "storeUnavailable"


async def test_failed_acknowledgement_keeps_the_grant(user, play):
    play.can_acknowledge = False

    response = await verify_token(user, "credits_5", play.buy_product("credits_5", user))

    assert response.json()["plan"]["credits"] == 5


async def test_failed_acknowledgement_makes_the_notification_fail(server, user, play):
    play.can_acknowledge = False
    event = create_product_event(play.buy_product("credits_5", user))

    assert get_error_code(await post_play_notification(server, event)) == "storeUnavailable"


async def test_access_token_is_reused_until_it_expires(user, play, clock):
    await buy_subscription(user, play)
    await buy_subscription(user, play)
    clock.advance(hours=1)

    await buy_subscription(user, play)

    assert play.access_token_count == 2


async def test_invalidated_access_token_is_replaced(user, play):
    await buy_subscription(user, play)
    play.access_token = None
    token = play.buy_product("credits_5", user)
    await verify_token(user, "credits_5", token)

    response = await verify_token(user, "credits_5", token)

    assert response.status_code == 200


async def test_subscription_bought_again_in_google_play_reaches_its_account(server, user, play):
    context = {"expiredExternalAccountIdentifiers": {"obfuscatedExternalAccountId": user.id}}
    token = play.buy_subscription(buyer=None, outOfAppPurchaseContext=context)

    await post_play_notification(server, create_subscription_event(token))

    assert await get_tier_and_credits(user) == ("monthly", 5)
    assert play.acknowledgements == [("plus_monthly", token)]


async def test_notification_grants_and_acknowledges_without_the_app(server, user, play):
    token = play.buy_product("credits_20", user)

    await post_play_notification(server, create_product_event(token))

    assert await get_tier_and_credits(user) == ("free", 20)
    assert play.acknowledgements == [("credits_20", token)]


async def test_purchase_of_no_account_stays_unacknowledged(server, play):
    event = create_subscription_event(play.buy_subscription(buyer=None))

    response = await post_play_notification(server, event)

    assert (response.status_code, play.acknowledgements) == (200, [])


async def test_repeated_renewal_grants_its_credits_once(server, user, play, clock):
    token = await buy_subscription(user, play)
    clock.advance(days=30)
    play.renew_subscription(token)

    await post_play_notification(server, create_subscription_event(token))
    await post_play_notification(server, create_subscription_event(token))

    assert await get_tier_and_credits(user) == ("monthly", 10)


async def test_subscribing_again_within_a_period_grants_no_credits(user, play):
    token = await buy_subscription(user, play)

    await buy_subscription(user, play, linkedPurchaseToken=token)

    assert await get_tier_and_credits(user) == ("monthly", 5)


@pytest.mark.parametrize(
    ("state", "expected_tier"),
    [
        ("IN_GRACE_PERIOD", "monthly"),
        ("CANCELED", "monthly"),
        ("ON_HOLD", "free"),
        ("PAUSED", "free"),
        ("EXPIRED", "free"),
    ],
)
async def test_subscription_state_decides_the_tier(server, user, play, state, expected_tier):
    token = await buy_subscription(user, play)
    play.update_subscription(token, state, days_left=7)

    await post_play_notification(server, create_subscription_event(token))

    assert await get_tier_and_credits(user) == (expected_tier, 5)


async def test_voided_product_stays_voided(server, user, play, clock):
    token = play.buy_product("plus_lifetime", user)
    await verify_token(user, "plus_lifetime", token)
    await post_play_notification(server, create_voided_event(token, product_type=2))
    clock.advance(days=1)

    await verify_token(user, "plus_lifetime", token)

    assert await get_tier_and_credits(user) == ("free", 0)


async def test_voided_earlier_period_keeps_the_current_one(server, user, play, clock):
    token = await buy_subscription(user, play)
    first_order_id = play.get_order_id(token)
    clock.advance(days=30)
    play.renew_subscription(token)
    await post_play_notification(server, create_subscription_event(token))

    await post_play_notification(server, create_voided_event(token, 1, first_order_id))

    assert await get_tier_and_credits(user) == ("monthly", 5)


@pytest.mark.parametrize(
    "event", [{"testNotification": {"version": "1.0"}}, create_product_event("unknown-token")]
)
async def test_notification_that_a_retry_cannot_help_is_accepted(server, event):
    assert (await post_play_notification(server, event)).status_code == 200


@pytest.mark.parametrize(
    "claims",
    [
        {"key": FOREIGN_KEY},
        {"email": "other@project.example.com"},
        {"email_verified": False},
        {"aud": "https://other.example.com"},
        {"iss": "https://other.example.com"},
    ],
)
async def test_notification_with_a_foreign_token_is_refused(server, user, play, claims):
    event = create_product_event(play.buy_product("credits_5", user))

    response = await post_play_notification(server, event, create_push_token(**claims))

    assert get_error_code(response) == "idTokenInvalid"


async def test_notification_without_a_token_is_refused(server, user, play):
    event = create_product_event(play.buy_product("credits_5", user))

    response = await post_play_notification(server, event, token="")

    assert get_error_code(response) == "idTokenInvalid"
