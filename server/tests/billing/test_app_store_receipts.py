import json

import pytest

from tests.support.app_store import MockAppStore
from tests.support.clients import get_error_code
from tests.support.stores import (
    buy_from_app_store,
    get_tier_and_credits,
    verify_receipt,
    verify_transaction,
)


@pytest.mark.parametrize(
    ("product_id", "expected"),
    [
        ("plus_monthly", ("monthly", 5)),
        ("plus_lifetime", ("lifetime", 20)),
        ("credits_5", ("free", 5)),
        ("credits_20", ("free", 20)),
        ("credits_50", ("free", 50)),
    ],
)
async def test_purchase_grants_its_tier_and_credits(user, app_store, product_id, expected):
    await buy_from_app_store(user, app_store, product_id)

    assert await get_tier_and_credits(user) == expected


async def test_response_has_the_new_plan(user, app_store):
    transaction = app_store.create_transaction("plus_monthly", user)

    grant = (await verify_transaction(user, app_store, transaction)).json()

    assert (grant["isActive"], grant["plan"]["expiresAt"]) == (True, "2030-02-14T20:00:00Z")


async def test_signed_product_overrides_the_claimed_product(user, app_store):
    receipt = app_store.sign_payload(app_store.create_transaction("credits_5", user))

    await verify_receipt(user, "appStore", "plus_lifetime", receipt)

    assert await get_tier_and_credits(user) == ("free", 5)


async def test_expired_subscription_is_reported_as_inactive(user, app_store, clock):
    transaction = app_store.create_transaction("plus_monthly", user)
    clock.advance(days=31)

    grant = (await verify_transaction(user, app_store, transaction)).json()

    assert (grant["isActive"], grant["plan"]["tier"]) == (False, "free")


async def test_refunded_transaction_grants_nothing(user, app_store):
    transaction = app_store.create_refund(app_store.create_transaction("plus_lifetime", user))

    await verify_transaction(user, app_store, transaction)

    assert await get_tier_and_credits(user) == ("free", 0)


@pytest.mark.parametrize(
    "fields",
    [
        {"bundleId": "com.example.other"},
        {"environment": "Sandbox"},
        {"environment": "Xcode"},
        {"productId": "unknown_product"},
    ],
)
async def test_transaction_of_another_app_or_environment_is_refused(user, app_store, fields):
    receipt = app_store.sign_payload(app_store.create_transaction("plus_lifetime", user, **fields))

    response = await verify_receipt(user, "appStore", "plus_lifetime", receipt)

    assert get_error_code(response) == "receiptInvalid"


@pytest.mark.parametrize("is_sandbox_allowed", [True])
@pytest.mark.parametrize("environment", ["Sandbox", "Production"])
async def test_sandbox_setting_accepts_both_environments(user, app_store, environment):
    transaction = app_store.create_transaction("plus_lifetime", user, environment=environment)

    await verify_transaction(user, app_store, transaction)

    assert await get_tier_and_credits(user) == ("lifetime", 20)


async def test_chain_from_another_root_is_refused(user, app_store, clock):
    other_store = MockAppStore(clock)
    other_store.create_chain(app_store.url)
    transaction = other_store.create_transaction("plus_lifetime", user)

    response = await verify_transaction(user, other_store, transaction)

    assert get_error_code(response) == "receiptInvalid"


async def test_signature_by_a_key_other_than_the_leaf_is_refused(user, app_store):
    transaction = app_store.create_transaction("plus_lifetime", user)
    receipt = app_store.sign_payload(transaction, key=app_store.intermediate.key)

    response = await verify_receipt(user, "appStore", "plus_lifetime", receipt)

    assert get_error_code(response) == "receiptInvalid"


async def test_revoked_certificate_is_refused(user, app_store):
    app_store.is_leaf_revoked = True
    transaction = app_store.create_transaction("plus_lifetime", user)

    response = await verify_transaction(user, app_store, transaction)

    assert get_error_code(response) == "receiptInvalid"


async def test_unavailable_ocsp_responder_is_a_retryable_error(user, app_store):
    app_store.is_responder_available = False
    transaction = app_store.create_transaction("plus_lifetime", user)

    response = await verify_transaction(user, app_store, transaction)

    assert get_error_code(response) == "storeUnavailable"


@pytest.mark.parametrize("store", ["appStore", "googlePlay"])
async def test_fake_receipt_of_the_preview_is_refused(user, store):
    receipt = json.dumps({"transactionId": "1", "accountId": user.id})

    response = await verify_receipt(user, store, "plus_lifetime", receipt)

    assert get_error_code(response) == "receiptInvalid"
