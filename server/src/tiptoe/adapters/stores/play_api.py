"""The purchase resources of the Google Play Developer API, v3."""

import re
from datetime import datetime, timedelta

import httpx
import jwt
from pydantic import BaseModel, ConfigDict, Field, SecretStr

from tiptoe.adapters.stores.interface import convert_to_epoch_ms
from tiptoe.core.clock import Clock
from tiptoe.core.errors import ApiError, ErrorCode
from tiptoe.core.schemas import Schema

API_URL = "https://androidpublisher.googleapis.com"
OAUTH_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
REQUEST_TIMEOUT_SEC = 5
ASSERTION_LIFETIME = timedelta(minutes=10)
ACCESS_TOKEN_MARGIN = timedelta(minutes=1)

_PURCHASE_TOKEN = re.compile(r"[\w-][\w.-]*", re.ASCII)
_UNKNOWN_TOKEN_STATUSES = {400, 404, 410}


class ServiceAccountKey(BaseModel):
    """The JSON key file that Google Cloud issues."""

    model_config = ConfigDict(hide_input_in_errors=True)

    client_email: str
    private_key: SecretStr
    token_uri: str


class _OfferDetails(Schema):
    quantity: int = 1


class _ProductLineItem(Schema):
    product_id: str
    product_offer_details: _OfferDetails = _OfferDetails()


class _PurchaseStateContext(Schema):
    purchase_state: str


class ProductPurchase(Schema):
    product_line_item: list[_ProductLineItem]
    purchase_state_context: _PurchaseStateContext
    acknowledgement_state: str | None = None
    obfuscated_external_account_id: str | None = None
    test_purchase_context: dict[str, object] | None = None


class _SubscriptionLineItem(Schema):
    product_id: str
    expiry_time: datetime | None = None
    latest_successful_order_id: str | None = None


class _AccountIdentifiers(Schema):
    obfuscated_external_account_id: str | None = None


class _OutOfAppContext(Schema):
    expired_external_account_identifiers: _AccountIdentifiers = _AccountIdentifiers()


class SubscriptionPurchase(Schema):
    line_items: list[_SubscriptionLineItem]
    subscription_state: str
    acknowledgement_state: str | None = None
    linked_purchase_token: str | None = None
    external_account_identifiers: _AccountIdentifiers = _AccountIdentifiers()
    out_of_app_purchase_context: _OutOfAppContext = _OutOfAppContext()
    test_purchase: dict[str, object] | None = None

    @property
    def account_id(self) -> str | None:
        """A subscription bought again in Google Play has only the expired one's account id."""
        expired_identifiers = self.out_of_app_purchase_context.expired_external_account_identifiers
        return (
            self.external_account_identifiers.obfuscated_external_account_id
            or expired_identifiers.obfuscated_external_account_id
        )


class VoidedPurchase(Schema):
    purchase_token: str
    # Absent for a product that was bought with a promo code.
    order_id: str = ""


class _TokenPagination(Schema):
    next_page_token: str | None = None


class _VoidedPurchasePage(Schema):
    voided_purchases: list[VoidedPurchase] = Field(default_factory=list)
    token_pagination: _TokenPagination = _TokenPagination()


class PlayApi:
    def __init__(
        self,
        *,
        http: httpx.AsyncClient,
        clock: Clock,
        key: ServiceAccountKey,
        package_name: str,
        api_url: str,
    ) -> None:
        self._http = http
        self._clock = clock
        self._key = key
        self._signing_key = jwt.Key.load(key.private_key.get_secret_value(), "RS256")
        self._purchases_url = f"{api_url}/androidpublisher/v3/applications/{package_name}/purchases"
        self._access_token = ""
        self._access_token_expires_at = clock.now()

    async def get_product(self, purchase_token: str) -> ProductPurchase:
        return ProductPurchase.model_validate_json(
            await self._get_purchase("productsv2", purchase_token)
        )

    async def get_subscription(self, purchase_token: str) -> SubscriptionPurchase:
        body = await self._get_purchase("subscriptionsv2", purchase_token)
        return SubscriptionPurchase.model_validate_json(body)

    async def list_voided_purchases(
        self, start: datetime, *, includes_subscriptions: bool
    ) -> list[VoidedPurchase]:
        """Lists up to the present: Google refuses an `endTime` that is ahead of its own clock."""
        url = httpx.URL(
            f"{self._purchases_url}/voidedpurchases",
            params={"startTime": convert_to_epoch_ms(start), "type": int(includes_subscriptions)},
        )
        purchases: list[VoidedPurchase] = []
        while True:
            response = _require_success(await self._send_authorized_request("GET", str(url)))
            page = _VoidedPurchasePage.model_validate_json(response.content)
            purchases += page.voided_purchases
            if not page.token_pagination.next_page_token:
                return purchases
            url = url.copy_set_param("token", page.token_pagination.next_page_token)

    async def acknowledge_purchase(
        self, resource: str, product_id: str, purchase_token: str
    ) -> None:
        """`resource` is `products` or `subscriptions`."""
        url = f"{self._purchases_url}/{resource}/{product_id}/tokens/{purchase_token}:acknowledge"
        _require_success(await self._send_authorized_request("POST", url, json={}))

    async def _get_purchase(self, resource: str, purchase_token: str) -> bytes:
        if not _PURCHASE_TOKEN.fullmatch(purchase_token):
            raise ApiError(ErrorCode.RECEIPT_INVALID, "The purchase token is malformed.")
        url = f"{self._purchases_url}/{resource}/tokens/{purchase_token}"
        response = await self._send_authorized_request("GET", url)
        if response.status_code in _UNKNOWN_TOKEN_STATUSES:
            raise ApiError(ErrorCode.RECEIPT_INVALID, "Google Play has no such purchase token.")
        return _require_success(response).content

    async def _send_authorized_request(
        self, method: str, url: str, json: dict[str, str] | None = None
    ) -> httpx.Response:
        response = await self._send_request(
            method, url, await self._get_authorization_header(), json=json
        )
        if response.status_code == httpx.codes.UNAUTHORIZED:
            # Google can invalidate an access token before it expires.
            self._access_token_expires_at = self._clock.now()
        return response

    async def _get_authorization_header(self) -> dict[str, str]:
        now = self._clock.now()
        if now >= self._access_token_expires_at:
            claims = {
                "iss": self._key.client_email,
                "aud": self._key.token_uri,
                "scope": OAUTH_SCOPE,
                "iat": now,
                "exp": now + ASSERTION_LIFETIME,
            }
            form = {
                "grant_type": "urn:ietf:params:oauth:grant-type:jwt-bearer",
                "assertion": jwt.encode(claims, self._signing_key, "RS256"),
            }
            response = await self._send_request("POST", self._key.token_uri, {}, form=form)
            grant = _require_success(response).json()
            self._access_token = grant["access_token"]
            lifetime = timedelta(seconds=grant["expires_in"])
            self._access_token_expires_at = now + lifetime - ACCESS_TOKEN_MARGIN
        return {"Authorization": f"Bearer {self._access_token}"}

    async def _send_request(
        self,
        method: str,
        url: str,
        headers: dict[str, str],
        *,
        json: dict[str, str] | None = None,
        form: dict[str, str] | None = None,
    ) -> httpx.Response:
        try:
            return await self._http.request(
                method, url, headers=headers, json=json, data=form, timeout=REQUEST_TIMEOUT_SEC
            )
        except httpx.HTTPError as error:
            raise ApiError(
                ErrorCode.STORE_UNAVAILABLE, f"Google did not answer: {type(error).__name__}."
            ) from None


def _require_success(response: httpx.Response) -> httpx.Response:
    if not response.is_success:
        raise ApiError(
            ErrorCode.STORE_UNAVAILABLE,
            f"{response.url.host} answered with HTTP {response.status_code}.",
        )
    return response
