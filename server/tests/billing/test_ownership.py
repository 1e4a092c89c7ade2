import asyncio

import pytest

from tests.support.clients import get_error_code
from tests.support.stores import (
    buy_from_app_store,
    get_tier_and_credits,
    notify_from_app_store,
    verify_transaction,
)


async def recreate_account(server, user):
    (await user.request("DELETE", "/me")).raise_for_status()
    return await server.sign_in_user(user.email)


@pytest.mark.parametrize(
    ("product_id", "expected"),
    [("plus_monthly", ("monthly", 5)), ("plus_lifetime", ("lifetime", 20))],
)
async def test_restore_grants_no_credits_again(user, app_store, product_id, expected):
    transaction = await buy_from_app_store(user, app_store, product_id)

    await verify_transaction(user, app_store, transaction | {"transactionId": "restored"})

    assert await get_tier_and_credits(user) == expected


async def test_concurrent_copies_of_a_receipt_grant_once(user, app_store):
    transaction = app_store.create_transaction("credits_20", user)

    responses = await asyncio.gather(
        *(verify_transaction(user, app_store, transaction) for _ in range(8))
    )

    assert {response.status_code for response in responses} == {200}
    assert await get_tier_and_credits(user) == ("free", 20)


async def test_concurrent_purchases_all_count(user, app_store):
    product_ids = ["plus_lifetime", "plus_monthly", *["credits_5"] * 5]

    await asyncio.gather(*(buy_from_app_store(user, app_store, item) for item in product_ids))

    assert await get_tier_and_credits(user) == ("lifetime", 50)


async def test_receipt_of_another_account_is_refused(server, user, app_store):
    transaction = await buy_from_app_store(user, app_store, "plus_lifetime")
    other_user = await server.sign_in_user()

    response = await verify_transaction(other_user, app_store, transaction)

    assert get_error_code(response) == "purchaseOwnedByAnotherAccount"
    assert await get_tier_and_credits(other_user) == ("free", 0)


async def test_receipt_sent_first_by_another_account_goes_to_its_buyer(server, user, app_store):
    transaction = app_store.create_transaction("credits_20", user)

    await verify_transaction(await server.sign_in_user(), app_store, transaction)

    assert await get_tier_and_credits(user) == ("free", 20)


async def test_unbound_receipt_goes_to_one_of_its_concurrent_claimants(server, user, app_store):
    transaction = app_store.create_transaction("plus_lifetime", user, appAccountToken=None)
    claimants = [await server.sign_in_user() for _ in range(3)]

    await asyncio.gather(*(verify_transaction(item, app_store, transaction) for item in claimants))

    plans = [await get_tier_and_credits(claimant) for claimant in claimants]
    assert sorted(plans) == [("free", 0), ("free", 0), ("lifetime", 20)]


@pytest.mark.parametrize(
    ("product_id", "expected_tier"),
    [("plus_lifetime", "lifetime"), ("plus_monthly", "monthly"), ("credits_50", "free")],
)
async def test_recreated_account_restores_the_plan_without_credits(
    server, user, app_store, product_id, expected_tier
):
    transaction = await buy_from_app_store(user, app_store, product_id)
    new_user = await recreate_account(server, user)

    await verify_transaction(new_user, app_store, transaction)

    assert await get_tier_and_credits(new_user) == (expected_tier, 0)


async def test_restored_purchase_cannot_move_to_a_third_account(server, user, app_store):
    transaction = await buy_from_app_store(user, app_store, "plus_lifetime")
    await verify_transaction(await recreate_account(server, user), app_store, transaction)

    response = await verify_transaction(await server.sign_in_user(), app_store, transaction)

    assert get_error_code(response) == "purchaseOwnedByAnotherAccount"


async def test_renewal_reaches_the_account_that_restored_it(server, user, app_store, clock):
    transaction = await buy_from_app_store(user, app_store, "plus_monthly")
    new_user = await recreate_account(server, user)
    await verify_transaction(new_user, app_store, transaction)
    clock.advance(days=30)

    await notify_from_app_store(
        server, app_store, "DID_RENEW", app_store.create_renewal(transaction)
    )

    assert await get_tier_and_credits(new_user) == ("monthly", 5)


async def test_period_paid_with_no_account_grants_its_credits_on_restore(server, user, app_store):
    renewal = app_store.create_renewal(await buy_from_app_store(user, app_store, "plus_monthly"))
    new_user = await recreate_account(server, user)
    await notify_from_app_store(server, app_store, "DID_RENEW", renewal)

    await verify_transaction(new_user, app_store, renewal)

    assert await get_tier_and_credits(new_user) == ("monthly", 5)


async def test_resubscribing_from_another_account_grants_that_account(
    server, user, app_store, clock
):
    transaction = await buy_from_app_store(user, app_store, "plus_monthly")
    clock.advance(days=40)
    other_user = await server.sign_in_user()

    await verify_transaction(
        other_user,
        app_store,
        app_store.create_renewal(transaction) | {"appAccountToken": other_user.id},
    )

    assert await get_tier_and_credits(other_user) == ("monthly", 5)
    assert await get_tier_and_credits(user) == ("free", 5)
