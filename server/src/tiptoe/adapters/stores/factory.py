from functools import partial

import httpx
from appstoreserverlibrary.api_client import AsyncAppStoreServerAPIClient

from tiptoe.adapters.id_tokens import GOOGLE_ISSUERS, GOOGLE_KEYS_URL, IdTokenVerifier
from tiptoe.adapters.stores.app_store import AppStoreClient
from tiptoe.adapters.stores.google_play import GooglePlayClient
from tiptoe.adapters.stores.interface import Store, StoreClient
from tiptoe.adapters.stores.play_api import API_URL, PlayApi, ServiceAccountKey
from tiptoe.core.clock import Clock
from tiptoe.core.settings import Settings


def create_store_clients(settings: Settings, clock: Clock) -> dict[Store, StoreClient]:
    """Returns a client for each store whose settings are complete."""
    clients: dict[Store, StoreClient] = {}
    if (
        settings.app_store_app_id
        and settings.app_store_root_certificate_file
        and settings.app_store_key_file
        and settings.app_store_key_id
        and settings.app_store_issuer_id
    ):
        clients[Store.APP_STORE] = AppStoreClient(
            create_api=partial(
                AsyncAppStoreServerAPIClient,
                settings.app_store_key_file.read_bytes(),
                settings.app_store_key_id,
                settings.app_store_issuer_id,
                settings.ios_bundle_id,
            ),
            root_certificate=settings.app_store_root_certificate_file.read_bytes(),
            bundle_id=settings.ios_bundle_id,
            app_id=settings.app_store_app_id,
            is_sandbox_allowed=settings.allow_sandbox_purchases,
        )
    if settings.play_key_file and settings.play_notification_url:
        key = ServiceAccountKey.model_validate_json(settings.play_key_file.read_bytes())
        clients[Store.GOOGLE_PLAY] = GooglePlayClient(
            api=PlayApi(
                http=httpx.AsyncClient(),
                clock=clock,
                key=key,
                package_name=settings.android_package_name,
                api_url=API_URL,
            ),
            clock=clock,
            push_tokens=IdTokenVerifier(
                keys_url=GOOGLE_KEYS_URL,
                issuers=GOOGLE_ISSUERS,
                audience=settings.play_notification_url,
            ),
            push_account=key.client_email,
            is_sandbox_allowed=settings.allow_sandbox_purchases,
        )
    return clients
