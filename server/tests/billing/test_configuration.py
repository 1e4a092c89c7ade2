import json
from dataclasses import replace

import pytest

from tests.support import google_play
from tests.support.app_store import API_KEY_PEM, APP_ID
from tests.support.clients import get_error_code
from tests.support.stores import buy_from_app_store, get_tier_and_credits, verify_receipt
from tiptoe.adapters.stores.factory import create_store_clients


@pytest.fixture
def has_store_settings():
    return True


@pytest.fixture
def adapters(adapters, settings, clock, app_store, play, tmp_path, has_store_settings):
    """The clients that the production entry creates from its settings."""
    certificate_file, key_file = tmp_path / "root.cer", tmp_path / "key.json"
    certificate_file.write_bytes(app_store.root_certificate)
    key = {
        "type": "service_account",
        "client_email": google_play.SERVICE_ACCOUNT,
        "private_key": google_play.PRIVATE_KEY_PEM,
        "token_uri": f"{play.url}/token",
    }
    key_file.write_text(json.dumps(key))
    api_key_file = tmp_path / "key.p8"
    api_key_file.write_bytes(API_KEY_PEM)
    store_settings = {
        "app_store_key_file": api_key_file,
        "app_store_key_id": "key",
        "app_store_issuer_id": "issuer",
        "app_store_app_id": APP_ID,
        "app_store_root_certificate_file": certificate_file,
        "play_key_file": key_file,
        "play_notification_url": google_play.NOTIFICATION_URL,
    }
    settings = settings.model_copy(update=store_settings if has_store_settings else {})
    return replace(adapters, stores=create_store_clients(settings, clock))


async def test_configured_stores_are_listed(user):
    assert (await user.get("/entitlements/stores")).json() == ["appStore", "googlePlay"]


async def test_root_certificate_file_verifies_a_transaction(user, app_store):
    await buy_from_app_store(user, app_store, "credits_5")

    assert await get_tier_and_credits(user) == ("free", 5)


@pytest.mark.parametrize("has_store_settings", [False])
async def test_no_store_is_listed_by_default(user):
    assert (await user.get("/entitlements/stores")).json() == []


@pytest.mark.parametrize("has_store_settings", [False])
@pytest.mark.parametrize("store", ["appStore", "googlePlay"])
async def test_store_without_settings_is_refused(user, store):
    response = await verify_receipt(user, store, "plus_lifetime", "receipt")

    assert get_error_code(response) == "storeNotConfigured"
