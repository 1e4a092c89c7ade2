import pytest

from tests.support.clients import get_error_code
from tests.support.stores import (
    buy_from_app_store,
    get_plan,
    get_tier_and_credits,
    notify_from_app_store,
    post_app_store_notification,
    verify_transaction,
)

BILLING_GRACE_STATUS = 4


async def start_grace_period(server, app_store, transaction):
    renewal_info = {
        "environment": "Production",
        "gracePeriodExpiresDate": app_store.get_time_ms(days=16),
    }
    await notify_from_app_store(
        server,
        app_store,
        "DID_FAIL_TO_RENEW",
        transaction,
        status=BILLING_GRACE_STATUS,
        signedRenewalInfo=app_store.sign_payload(renewal_info),
    )


async def test_purchase_is_granted_without_the_app(server, user, app_store):
    transaction = app_store.create_transaction("credits_20", user)

    await notify_from_app_store(server, app_store, "ONE_TIME_CHARGE", transaction)

    assert await get_tier_and_credits(user) == ("free", 20)


async def test_renewal_grants_its_credits_once(server, user, app_store, clock):
    renewal = app_store.create_renewal(await buy_from_app_store(user, app_store, "plus_monthly"))
    clock.advance(days=31)

    await notify_from_app_store(server, app_store, "DID_RENEW", renewal)
    await notify_from_app_store(server, app_store, "DID_RENEW", renewal)
    await verify_transaction(user, app_store, renewal)

    assert await get_tier_and_credits(user) == ("monthly", 10)


async def test_late_expiry_of_an_earlier_period_keeps_the_renewal(server, user, app_store, clock):
    transaction = await buy_from_app_store(user, app_store, "plus_monthly")
    clock.advance(days=31)
    await notify_from_app_store(
        server, app_store, "DID_RENEW", app_store.create_renewal(transaction)
    )

    await notify_from_app_store(server, app_store, "EXPIRED", transaction)

    assert (await get_plan(user))["expiresAt"] == "2030-03-16T20:00:00Z"


async def test_grace_period_keeps_access_without_new_credits(server, user, app_store, clock):
    transaction = await buy_from_app_store(user, app_store, "plus_monthly")
    clock.advance(days=31)

    await start_grace_period(server, app_store, transaction)

    assert await get_tier_and_credits(user) == ("monthly", 5)


async def test_restore_does_not_end_the_grace_period(server, user, app_store, clock):
    transaction = await buy_from_app_store(user, app_store, "plus_monthly")
    clock.advance(days=31)
    await start_grace_period(server, app_store, transaction)
    clock.advance(days=1)

    await verify_transaction(user, app_store, transaction)

    assert (await get_plan(user))["tier"] == "monthly"


async def test_expiry_ends_the_grace_period(server, user, app_store, clock):
    transaction = await buy_from_app_store(user, app_store, "plus_monthly")
    clock.advance(days=31)
    await start_grace_period(server, app_store, transaction)
    clock.advance(days=1)

    await notify_from_app_store(server, app_store, "EXPIRED", transaction)

    assert (await get_plan(user))["tier"] == "free"


@pytest.mark.parametrize("product_id", ["plus_monthly", "plus_lifetime", "credits_50"])
async def test_refund_takes_back_access_and_credits(server, user, app_store, product_id):
    transaction = await buy_from_app_store(user, app_store, product_id)

    await notify_from_app_store(server, app_store, "REFUND", app_store.create_refund(transaction))

    assert await get_tier_and_credits(user) == ("free", 0)


async def test_repeated_refund_leaves_later_credits(server, user, app_store):
    refund = app_store.create_refund(await buy_from_app_store(user, app_store, "credits_20"))
    await user.set_entitlement("free", credits=3)
    await notify_from_app_store(server, app_store, "REFUND", refund)
    await buy_from_app_store(user, app_store, "credits_5")

    await notify_from_app_store(server, app_store, "REFUND", refund)

    assert await get_tier_and_credits(user) == ("free", 5)


async def test_reversed_refund_returns_only_what_was_taken(server, user, app_store, clock):
    transaction = await buy_from_app_store(user, app_store, "plus_lifetime")
    await user.set_entitlement("lifetime", credits=3)
    await notify_from_app_store(server, app_store, "REFUND", app_store.create_refund(transaction))
    clock.advance(days=1)

    await notify_from_app_store(server, app_store, "REFUND_REVERSED", transaction)

    assert await get_tier_and_credits(user) == ("lifetime", 3)


async def test_purchase_notice_that_arrives_after_its_refund_grants_nothing(
    server, user, app_store, clock
):
    transaction = app_store.create_transaction("plus_lifetime", user)
    purchase_notification = app_store.create_notification("ONE_TIME_CHARGE", transaction)
    clock.advance(hours=1)
    await notify_from_app_store(server, app_store, "REFUND", app_store.create_refund(transaction))

    (await post_app_store_notification(server, purchase_notification)).raise_for_status()

    assert await get_tier_and_credits(user) == ("free", 0)


async def test_receipt_from_before_a_refund_grants_nothing(server, user, app_store):
    transaction = await buy_from_app_store(user, app_store, "plus_lifetime")
    await notify_from_app_store(server, app_store, "REFUND", app_store.create_refund(transaction))

    await verify_transaction(user, app_store, transaction)

    assert await get_tier_and_credits(user) == ("free", 0)


@pytest.mark.parametrize(
    ("notification_type", "fields"),
    [("DID_RENEW", {}), ("EXPIRED", {"expiresDate": 1}), ("REFUND", {"revocationDate": 1})],
)
async def test_monthly_event_never_downgrades_lifetime(
    server, user, app_store, notification_type, fields
):
    subscription = await buy_from_app_store(user, app_store, "plus_monthly")
    await buy_from_app_store(user, app_store, "plus_lifetime")

    await notify_from_app_store(server, app_store, notification_type, subscription | fields)

    assert (await get_plan(user))["tier"] == "lifetime"


async def test_lifetime_refund_falls_back_to_a_running_subscription(server, user, app_store):
    await buy_from_app_store(user, app_store, "plus_monthly")
    lifetime = await buy_from_app_store(user, app_store, "plus_lifetime")

    await notify_from_app_store(server, app_store, "REFUND", app_store.create_refund(lifetime))

    assert await get_tier_and_credits(user) == ("monthly", 5)


async def test_notification_without_a_transaction_is_accepted(server, app_store):
    response = await post_app_store_notification(server, app_store.create_notification("TEST"))

    assert response.status_code == 200


@pytest.mark.parametrize(
    "data", [{"appAppleId": 1}, {"bundleId": "com.example.other"}, {"environment": "Sandbox"}]
)
async def test_notification_of_another_app_or_environment_is_refused(server, user, app_store, data):
    transaction = app_store.create_transaction("plus_lifetime", user)
    notification = app_store.create_notification("ONE_TIME_CHARGE", transaction, **data)

    response = await post_app_store_notification(server, notification)

    assert get_error_code(response) == "receiptInvalid"


@pytest.mark.parametrize("is_sandbox_allowed", [True])
async def test_sandbox_setting_accepts_sandbox_notifications(server, user, app_store):
    transaction = app_store.create_transaction("credits_5", user, environment="Sandbox")

    await notify_from_app_store(server, app_store, "ONE_TIME_CHARGE", transaction)

    assert await get_tier_and_credits(user) == ("free", 5)


@pytest.mark.parametrize(
    ("body", "expected_code"),
    [({"signedPayload": "unsigned"}, "receiptInvalid"), ({}, "invalidRequest")],
)
async def test_unsigned_notification_is_refused(server, body, expected_code):
    response = await post_app_store_notification(server, body)

    assert get_error_code(response) == expected_code
