from dataclasses import replace

import pytest
from aiohttp import web

from tests.support import google_play
from tests.support.app_store import APP_ID, BUNDLE_ID, MockAppStore
from tests.support.id_tokens import serve_routes
from tiptoe.adapters.id_tokens import GOOGLE_ISSUERS, IdTokenVerifier
from tiptoe.adapters.stores.app_store import AppStoreClient
from tiptoe.adapters.stores.google_play import GooglePlayClient
from tiptoe.adapters.stores.interface import Store
from tiptoe.adapters.stores.play_api import PlayApi, ServiceAccountKey


@pytest.fixture
def is_sandbox_allowed(settings):
    return settings.allow_sandbox_purchases


@pytest.fixture
async def app_store(clock):
    store = MockAppStore(clock)
    async with serve_routes(web.post("/", store.handle_ocsp_request)) as store.url:
        store.create_chain(store.url)
        yield store


@pytest.fixture
async def play(clock):
    store = google_play.MockGooglePlay(clock)
    async with serve_routes(*store.routes) as store.url:
        yield store


@pytest.fixture
def adapters(adapters, app_store, play, http, clock, is_sandbox_allowed):
    """The production store clients, pointed at the local stores."""
    key = ServiceAccountKey(
        client_email=google_play.SERVICE_ACCOUNT,
        private_key=google_play.PRIVATE_KEY_PEM,
        token_uri=f"{play.url}/token",
    )
    play_client = GooglePlayClient(
        api=PlayApi(
            http=http, clock=clock, key=key, package_name=google_play.PACKAGE_NAME, api_url=play.url
        ),
        clock=clock,
        push_tokens=IdTokenVerifier(
            keys_url=f"{play.url}/keys",
            issuers=GOOGLE_ISSUERS,
            audience=google_play.NOTIFICATION_URL,
        ),
        push_account=key.client_email,
        is_sandbox_allowed=is_sandbox_allowed,
    )
    app_store_client = AppStoreClient(
        create_api=app_store.create_api,
        root_certificate=app_store.root_certificate,
        bundle_id=BUNDLE_ID,
        app_id=APP_ID,
        is_sandbox_allowed=is_sandbox_allowed,
    )
    return replace(
        adapters, stores={Store.APP_STORE: app_store_client, Store.GOOGLE_PLAY: play_client}
    )
