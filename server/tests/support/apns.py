"""A loopback HTTP/2 server that checks requests as Apple's provider API documents."""

import asyncio
import json
import re
from contextlib import asynccontextmanager
from dataclasses import dataclass

import jwt
from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import ec
from h2 import events
from h2.config import H2Configuration
from h2.connection import H2Connection

KEY_ID = "KEY1234567"
TEAM_ID = "TEAM123456"
TOPIC = "app.tiptoe.mobile"
MAX_PAYLOAD_BYTES = 4096
MAX_COLLAPSE_ID_BYTES = 64
MAX_TOKEN_AGE_SEC = 3600


@dataclass
class ApnsRequest:
    device_token: str
    headers: dict
    payload: dict


class MockApns:
    """Answers with `queued_errors` (status, reason) first, and keeps the accepted requests."""

    def __init__(self, clock):
        self._clock = clock
        self._key = ec.generate_private_key(ec.SECP256R1())
        self.private_key = self._key.private_bytes(
            serialization.Encoding.PEM,
            serialization.PrivateFormat.PKCS8,
            serialization.NoEncryption(),
        ).decode()
        self.url = None
        self.queued_errors = []
        self.request_count = 0
        self.accepted = []

    @asynccontextmanager
    async def listen(self):
        server = await asyncio.start_server(self._serve_connection, "127.0.0.1", 0)
        self.url = f"http://127.0.0.1:{server.sockets[0].getsockname()[1]}"
        yield self
        server.close()

    def _find_token_error(self, authorization):
        token = authorization.removeprefix("bearer ")
        public_key = jwt.Key.load(self._key.public_key(), "ES256")
        try:
            claims = jwt.decode(token, public_key, ["ES256"], {"verify_iat": False}, issuer=TEAM_ID)
        except jwt.InvalidTokenError:
            return 403, "InvalidProviderToken"
        if jwt.get_unverified_header(token).get("kid") != KEY_ID:
            return 403, "InvalidProviderToken"
        if self._clock.now().timestamp() - claims["iat"] > MAX_TOKEN_AGE_SEC:
            return 403, "ExpiredProviderToken"
        return None

    def _find_error(self, headers, body):
        checks = [
            (headers[":method"] == "POST", 405, "MethodNotAllowed"),
            (re.fullmatch(r"/3/device/[0-9a-f]+", headers[":path"]), 404, "BadPath"),
            (headers.get("apns-topic") == TOPIC, 400, "BadTopic"),
            (headers.get("apns-push-type") == "alert", 400, "InvalidPushType"),
            (headers.get("apns-priority", "10") in {"1", "5", "10"}, 400, "BadPriority"),
            (headers.get("apns-expiration", "0").isdigit(), 400, "BadExpirationDate"),
            (
                len(headers.get("apns-collapse-id", "")) <= MAX_COLLAPSE_ID_BYTES,
                400,
                "BadCollapseId",
            ),
            (len(body) <= MAX_PAYLOAD_BYTES, 413, "PayloadTooLarge"),
        ]
        errors = [(status, reason) for is_valid, status, reason in checks if not is_valid]
        return errors[0] if errors else self._find_token_error(headers.get("authorization", ""))

    def _send_response(self, connection, stream_id, headers, body):
        self.request_count += 1
        error = self.queued_errors.pop(0) if self.queued_errors else self._find_error(headers, body)
        if error is None:
            device_token = headers[":path"].removeprefix("/3/device/")
            self.accepted.append(ApnsRequest(device_token, headers, json.loads(body)))
            connection.send_headers(stream_id, [(":status", "200")], end_stream=True)
            return
        status, reason = error
        connection.send_headers(stream_id, [(":status", str(status))])
        connection.send_data(stream_id, json.dumps({"reason": reason}).encode(), end_stream=True)

    async def _serve_connection(self, reader, writer):
        connection = H2Connection(H2Configuration(client_side=False, header_encoding="utf-8"))
        connection.initiate_connection()
        streams = {}
        while data := await reader.read(65536):
            for event in connection.receive_data(data):
                match event:
                    case events.RequestReceived():
                        streams[event.stream_id] = (dict(event.headers), bytearray())
                    case events.DataReceived():
                        streams[event.stream_id][1].extend(event.data)
                    case events.StreamEnded():
                        self._send_response(
                            connection, event.stream_id, *streams.pop(event.stream_id)
                        )
            writer.write(connection.data_to_send())
        writer.close()
