"""Signs data as the App Store does, with a certificate chain and an OCSP responder of its own."""

import json
from base64 import b64encode
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import httpx
import jwt
from aiohttp import web
from appstoreserverlibrary.api_client import AsyncAppStoreServerAPIClient
from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from cryptography.x509 import ocsp

from tiptoe.adapters.stores.interface import convert_to_epoch_ms

BUNDLE_ID = "app.tiptoe.mobile"
APP_ID = 1234567890
INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"
LEAF_OID = "1.2.840.113635.100.6.11.1"
API_KEY = ec.generate_private_key(ec.SECP256R1())
API_KEY_PEM = API_KEY.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
TRANSACTION_NOT_FOUND = 4040010
START_DATE_TOO_FAR_IN_PAST = 4000012
HISTORY_PATH = "/inApps/v1/notifications/history"
HISTORY_PAGE_SIZE = 20
HISTORY_DAYS = {"Production": 180, "Sandbox": 30}


@dataclass
class Signer:
    key: ec.EllipticCurvePrivateKey
    certificate: x509.Certificate


def create_signer(name, issuer=None, *, marker_oid=None, ocsp_url=None):
    key = ec.generate_private_key(ec.SECP256R1())
    subject = x509.Name.from_rfc4514_string(f"CN={name}")
    issuer_key = issuer.key if issuer else key
    is_authority = marker_oid != LEAF_OID
    now = datetime.now(UTC)
    key_usage = x509.KeyUsage(
        digital_signature=True,
        key_cert_sign=is_authority,
        crl_sign=is_authority,
        content_commitment=False,
        key_encipherment=False,
        data_encipherment=False,
        key_agreement=False,
        encipher_only=False,
        decipher_only=False,
    )
    authority_id = x509.AuthorityKeyIdentifier.from_issuer_public_key(issuer_key.public_key())
    builder = (
        x509.CertificateBuilder()
        .subject_name(subject)
        .issuer_name(issuer.certificate.subject if issuer else subject)
        .public_key(key.public_key())
        .serial_number(x509.random_serial_number())
        .not_valid_before(now - timedelta(days=1))
        .not_valid_after(now + timedelta(days=1))
        .add_extension(x509.BasicConstraints(is_authority, None), critical=True)
        .add_extension(key_usage, critical=True)
        .add_extension(x509.SubjectKeyIdentifier.from_public_key(key.public_key()), critical=False)
        .add_extension(authority_id, critical=False)
    )
    if issuer:
        marker = x509.UnrecognizedExtension(x509.ObjectIdentifier(marker_oid), b"\x05\x00")
        responder = x509.AccessDescription(
            x509.AuthorityInformationAccessOID.OCSP, x509.UniformResourceIdentifier(ocsp_url)
        )
        builder = builder.add_extension(marker, critical=False).add_extension(
            x509.AuthorityInformationAccess([responder]), critical=False
        )
    return Signer(key, builder.sign(issuer_key, hashes.SHA256()))


class MockAppStore:
    def __init__(self, clock):
        self._clock = clock
        self.is_responder_available = True
        self.is_leaf_revoked = False
        self.is_api_available = True
        self.is_app_released = True
        self.request_count = 0
        self._statuses = {}
        self._history = []

    def create_api(self, environment):
        """Returns Apple's own client, whose requests this mock answers without a socket."""
        api = AsyncAppStoreServerAPIClient(API_KEY_PEM, "key", "issuer", BUNDLE_ID, environment)
        api.http_client = httpx.AsyncClient(transport=httpx.MockTransport(self._handle_request))
        return api

    def set_status(self, transaction, status=1, **fields):
        """Makes `transaction` the latest one that the App Store Server API reports."""
        purchase_id = transaction["originalTransactionId"]
        self._statuses[transaction["environment"], purchase_id] = {
            "originalTransactionId": purchase_id,
            "status": status,
            "signedTransactionInfo": self.sign_payload(transaction),
        } | fields

    def lose_notification(self, notification_type, transaction, **data):
        """Adds a notification to the history without sending it."""
        item = self.create_notification(notification_type, transaction, **data)
        self._history.append(
            (transaction["environment"], notification_type, self.get_time_ms(), item)
        )

    def _handle_request(self, request):
        self.request_count += 1
        environment = "Sandbox" if "sandbox" in request.url.host else "Production"
        if not self.is_api_available:
            return httpx.Response(503)
        if environment == "Production" and not self.is_app_released:
            return httpx.Response(401, text="Unauthenticated")
        if request.url.path == HISTORY_PATH:
            return self._get_history(request, environment)
        return self._get_statuses(request, environment)

    def _get_history(self, request, environment):
        query = json.loads(request.content)
        if query["startDate"] < self.get_time_ms(days=-HISTORY_DAYS[environment]):
            error = {"errorCode": START_DATE_TOO_FAR_IN_PAST, "errorMessage": "Too early."}
            return httpx.Response(400, json=error)
        items = [
            item
            for item_environment, notification_type, time_ms, item in self._history
            if (item_environment, notification_type) == (environment, query["notificationType"])
            and query["startDate"] <= time_ms <= query["endDate"]
        ]
        start_index = int(request.url.params.get("paginationToken", 0))
        end_index = start_index + HISTORY_PAGE_SIZE
        page = {
            "notificationHistory": items[start_index:end_index],
            "hasMore": end_index < len(items),
            "paginationToken": str(end_index),
        }
        return httpx.Response(200, json=page)

    def _get_statuses(self, request, environment):
        purchase_id = request.url.path.removeprefix("/inApps/v1/subscriptions/")
        item = self._statuses.get((environment, purchase_id))
        if item is None:
            error = {"errorCode": TRANSACTION_NOT_FOUND, "errorMessage": "Not found."}
            return httpx.Response(404, json=error)
        return httpx.Response(200, json={"data": [{"lastTransactions": [item]}]})

    def create_chain(self, ocsp_url):
        self.root = create_signer("Root")
        self.intermediate = create_signer(
            "Intermediate", self.root, marker_oid=INTERMEDIATE_OID, ocsp_url=ocsp_url
        )
        self.leaf = create_signer("Leaf", self.intermediate, marker_oid=LEAF_OID, ocsp_url=ocsp_url)

    @property
    def root_certificate(self):
        return self.root.certificate.public_bytes(Encoding.DER)

    async def handle_ocsp_request(self, request):
        if not self.is_responder_available:
            raise web.HTTPServiceUnavailable
        serial_number = ocsp.load_der_ocsp_request(await request.read()).serial_number
        is_leaf = serial_number == self.leaf.certificate.serial_number
        subject, issuer = (
            (self.leaf, self.intermediate) if is_leaf else (self.intermediate, self.root)
        )
        is_revoked = is_leaf and self.is_leaf_revoked
        now = datetime.now(UTC)
        response = (
            ocsp.OCSPResponseBuilder()
            .add_response(
                cert=subject.certificate,
                issuer=issuer.certificate,
                algorithm=hashes.SHA256(),
                cert_status=ocsp.OCSPCertStatus.REVOKED if is_revoked else ocsp.OCSPCertStatus.GOOD,
                this_update=now,
                next_update=now + timedelta(hours=1),
                revocation_time=now if is_revoked else None,
                revocation_reason=None,
            )
            .responder_id(ocsp.OCSPResponderEncoding.HASH, issuer.certificate)
            .sign(issuer.key, hashes.SHA256())
        )
        return web.Response(body=response.public_bytes(Encoding.DER))

    def sign_payload(self, payload, key=None):
        chain = [self.leaf, self.intermediate, self.root]
        x5c = [b64encode(item.certificate.public_bytes(Encoding.DER)).decode() for item in chain]
        payload = {"signedDate": self.get_time_ms()} | payload
        signing_key = jwt.Key.load(key or self.leaf.key, "ES256")
        return jwt.encode(payload, signing_key, "ES256", headers={"x5c": x5c})

    def get_time_ms(self, **offset):
        return convert_to_epoch_ms(self._clock.now() + timedelta(**offset))

    def create_transaction(self, product_id, buyer, **fields):
        transaction_id = uuid4().hex
        transaction = {
            "transactionId": transaction_id,
            "originalTransactionId": transaction_id,
            "bundleId": BUNDLE_ID,
            "environment": "Production",
            "productId": product_id,
            "quantity": 1,
            "appAccountToken": buyer.id,
        }
        if product_id == "plus_monthly":
            transaction["webOrderLineItemId"] = uuid4().hex
            transaction["expiresDate"] = self.get_time_ms(days=30)
        return transaction | fields

    def create_renewal(self, transaction):
        return transaction | {
            "transactionId": uuid4().hex,
            "webOrderLineItemId": uuid4().hex,
            "expiresDate": transaction["expiresDate"] + 30 * 86_400_000,
        }

    def create_refund(self, transaction):
        return transaction | {"revocationDate": self.get_time_ms(), "revocationReason": 0}

    def create_notification(self, notification_type, transaction=None, **data):
        environment = transaction["environment"] if transaction else "Production"
        data = {"bundleId": BUNDLE_ID, "environment": environment} | data
        if environment == "Production":
            data.setdefault("appAppleId", APP_ID)
        if transaction:
            data["signedTransactionInfo"] = self.sign_payload(transaction)
        return {
            "signedPayload": self.sign_payload(
                {"notificationType": notification_type, "data": data}
            )
        }
