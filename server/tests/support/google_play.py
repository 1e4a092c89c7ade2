"""A local stand-in for Google's OAuth endpoint, the Play Developer API and Pub/Sub."""

import json
from base64 import b64encode
from datetime import timedelta
from uuid import uuid4

import jwt
from aiohttp import web
from cryptography.hazmat.primitives import serialization

from tests.support.id_tokens import SIGNING_KEY, handle_keys_request, sign_id_token
from tiptoe.adapters.stores.interface import convert_to_epoch_ms

PACKAGE_NAME = "app.tiptoe.mobile"
SERVICE_ACCOUNT = "billing@project.example.com"
NOTIFICATION_URL = "https://api.example.com/store-notifications/googlePlay"
PRIVATE_KEY_PEM = SIGNING_KEY.private_bytes(
    serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
).decode()
VOIDED_PAGE_SIZE = 2
PURCHASES_PATH = f"/androidpublisher/v3/applications/{PACKAGE_NAME}/purchases"


class MockGooglePlay:
    def __init__(self, clock):
        self._clock = clock
        self.purchases = {}
        self.acknowledgements = []
        self.access_token = None
        self.access_token_count = 0
        self.is_available = True
        self.can_acknowledge = True
        self._voided = []
        self.routes = [
            web.get("/keys", handle_keys_request),
            web.post("/token", self._issue_access_token),
            web.get(PURCHASES_PATH + "/voidedpurchases", self._list_voided_purchases),
            web.get(PURCHASES_PATH + "/{resource}/tokens/{token}", self._get_purchase),
            web.post(
                PURCHASES_PATH + "/{resource}/{product}/tokens/{token}:acknowledge",
                self._acknowledge_purchase,
            ),
        ]

    async def _issue_access_token(self, request):
        form = await request.post()
        claims = jwt.decode(
            form["assertion"],
            jwt.Key.load(SIGNING_KEY.public_key(), "RS256"),
            ["RS256"],
            audience=str(request.url),
            issuer=SERVICE_ACCOUNT,
            options={"verify_iat": False, "verify_exp": False},
        )
        assert form["grant_type"] == "urn:ietf:params:oauth:grant-type:jwt-bearer"
        assert claims["scope"] == "https://www.googleapis.com/auth/androidpublisher"
        self.access_token_count += 1
        self.access_token = uuid4().hex
        return web.json_response({"access_token": self.access_token, "expires_in": 3599})

    def _check_request(self, request):
        if not self.is_available:
            raise web.HTTPServiceUnavailable
        if request.headers.get("Authorization") != f"Bearer {self.access_token}":
            raise web.HTTPUnauthorized

    async def _list_voided_purchases(self, request):
        self._check_request(request)
        start_time_ms = int(request.query["startTime"])
        if start_time_ms < convert_to_epoch_ms(self._clock.now() - timedelta(days=30)):
            raise web.HTTPBadRequest
        items = [
            item
            for item in self._voided
            if int(item["voidedTimeMillis"]) >= start_time_ms
            and (request.query["type"] == "1" or not self._is_subscription(item["purchaseToken"]))
        ]
        start_index = int(request.query.get("token", 0))
        end_index = start_index + VOIDED_PAGE_SIZE
        # Google leaves out the fields that are empty.
        page = {"voidedPurchases": items[start_index:end_index]} if items else {}
        if end_index < len(items):
            page["tokenPagination"] = {"nextPageToken": str(end_index)}
        return web.json_response(page)

    def _is_subscription(self, token):
        return "lineItems" in self.purchases.get(token, {})

    def _find_purchase(self, request, subscription_resource):
        self._check_request(request)
        purchase = self.purchases.get(request.match_info["token"])
        is_subscription = request.match_info["resource"] == subscription_resource
        if purchase is None or is_subscription != ("lineItems" in purchase):
            raise web.HTTPBadRequest
        return purchase

    async def _get_purchase(self, request):
        return web.json_response(self._find_purchase(request, "subscriptionsv2"))

    async def _acknowledge_purchase(self, request):
        if not self.can_acknowledge:
            raise web.HTTPServiceUnavailable
        purchase = self._find_purchase(request, "subscriptions")
        purchase["acknowledgementState"] = "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"
        self.acknowledgements.append((request.match_info["product"], request.match_info["token"]))
        return web.Response(status=204)

    def _add_purchase(self, purchase):
        token = f"{uuid4().hex}.AO-J1_{uuid4().hex}"
        self.purchases[token] = {"acknowledgementState": "ACKNOWLEDGEMENT_STATE_PENDING"} | purchase
        return token

    def buy_product(self, product_id, buyer, state="PURCHASED", **fields):
        """Returns the purchase token."""
        purchase = {
            "productLineItem": [{"productId": product_id, "productOfferDetails": {"quantity": 1}}],
            "purchaseStateContext": {"purchaseState": state},
            "obfuscatedExternalAccountId": buyer.id,
        }
        return self._add_purchase(purchase | fields)

    def buy_subscription(self, buyer, **fields):
        """Returns the purchase token."""
        item = {"productId": "plus_monthly", "latestSuccessfulOrderId": f"GPA.{uuid4().hex}"}
        identifiers = {"obfuscatedExternalAccountId": buyer.id} if buyer else {}
        token = self._add_purchase({"lineItems": [item], "externalAccountIdentifiers": identifiers})
        self.update_subscription(token, "ACTIVE", days_left=30)
        self.purchases[token] |= fields
        return token

    def update_subscription(self, token, state, days_left):
        purchase = self.purchases[token]
        purchase["subscriptionState"] = f"SUBSCRIPTION_STATE_{state}"
        expiry_time = self._clock.now() + timedelta(days=days_left)
        purchase["lineItems"][0]["expiryTime"] = expiry_time.isoformat()

    def renew_subscription(self, token):
        self.purchases[token]["lineItems"][0]["latestSuccessfulOrderId"] += "..0"
        self.update_subscription(token, "ACTIVE", days_left=30)

    def void_purchase(self, token, **fields):
        """Lists the purchase as voided without sending a notification."""
        voided_time_ms = str(convert_to_epoch_ms(self._clock.now()))
        self._voided.append({"purchaseToken": token, "voidedTimeMillis": voided_time_ms} | fields)

    def get_order_id(self, token):
        return self.purchases[token]["lineItems"][0]["latestSuccessfulOrderId"]


def create_push_request(event):
    data = json.dumps({"version": "1.0", "packageName": PACKAGE_NAME} | event)
    return {"message": {"data": b64encode(data.encode()).decode(), "messageId": uuid4().hex}}


def create_push_token(key=SIGNING_KEY, **claims):
    defaults = {
        "iss": "https://accounts.google.com",
        "aud": NOTIFICATION_URL,
        "sub": "1",
        "email": SERVICE_ACCOUNT,
        "email_verified": True,
    }
    return sign_id_token(defaults | claims, key)
