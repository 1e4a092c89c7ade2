"""A local stand-in for Google's OAuth endpoint, the Play Developer API and Pub/Sub."""

import json
from base64 import b64encode
from datetime import timedelta
from uuid import uuid4

import jwt
from aiohttp import web
from cryptography.hazmat.primitives import serialization

from tests.support.id_tokens import SIGNING_KEY, handle_keys_request, sign_id_token

PACKAGE_NAME = "app.tiptoe.mobile"
SERVICE_ACCOUNT = "billing@project.example.com"
NOTIFICATION_URL = "https://api.example.com/store-notifications/googlePlay"
PRIVATE_KEY_PEM = SIGNING_KEY.private_bytes(
    serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
).decode()
ACCESS_TOKEN = "access-token"
PURCHASES_PATH = f"/androidpublisher/v3/applications/{PACKAGE_NAME}/purchases"


class MockGooglePlay:
    def __init__(self, clock):
        self._clock = clock
        self.purchases = {}
        self.acknowledgements = []
        self.access_token_count = 0
        self.is_available = True
        self.can_acknowledge = True
        self.routes = [
            web.get("/keys", handle_keys_request),
            web.post("/token", self._issue_access_token),
            web.get(PURCHASES_PATH + "/{resource}/tokens/{token}", self._get_purchase),
            web.post(
                PURCHASES_PATH + "/{resource}/{product}/tokens/{token}:acknowledge",
                self._acknowledge,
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
        return web.json_response({"access_token": ACCESS_TOKEN, "expires_in": 3599})

    def _find_purchase(self, request, subscription_resource):
        if not self.is_available:
            raise web.HTTPServiceUnavailable
        if request.headers.get("Authorization") != f"Bearer {ACCESS_TOKEN}":
            raise web.HTTPUnauthorized
        purchase = self.purchases.get(request.match_info["token"])
        is_subscription = request.match_info["resource"] == subscription_resource
        if purchase is None or is_subscription != ("lineItems" in purchase):
            raise web.HTTPBadRequest
        return purchase

    async def _get_purchase(self, request):
        return web.json_response(self._find_purchase(request, "subscriptionsv2"))

    async def _acknowledge(self, request):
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

    def subscribe(self, buyer, **fields):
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

    def renew(self, token):
        self.purchases[token]["lineItems"][0]["latestSuccessfulOrderId"] += "..0"
        self.update_subscription(token, "ACTIVE", days_left=30)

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
