"""Apple's push channel, the only way to reach a suspended iPhone."""

import logging
from datetime import datetime, timedelta
from enum import Enum, auto

import httpx
import jwt

from tiptoe.adapters.push import PushMessage
from tiptoe.core.clock import Clock
from tiptoe.core.settings import Settings

# APNs refuses a provider token older than 60 minutes, and renewals less than 20 minutes apart.
PROVIDER_TOKEN_LIFETIME = timedelta(minutes=40)
REQUEST_TIMEOUT_SEC = 5
# Apple asks for 15 minutes before a retry of a 5xx, by when every alert has expired.
MAX_ATTEMPT_COUNT = 2

_DEAD_TOKEN_REASONS = {"BadDeviceToken", "DeviceTokenNotForTopic", "ExpiredToken", "Unregistered"}

logger = logging.getLogger(__name__)


class ApnsOutcome(Enum):
    ACCEPTED = auto()
    DEAD_TOKEN = auto()
    FAILED = auto()


def _build_payload(message: PushMessage) -> dict[str, object]:
    aps = {
        "alert": {"title": message.title, "body": message.body},
        "sound": "default",
        # Lets the alert through a Sleep focus.
        "interruption-level": "time-sensitive",
    }
    # expo-notifications reads a remote notification's data from the key "body".
    return {"aps": aps, "body": message.data.to_payload() if message.data else {}}


class ApnsClient:
    def __init__(self, settings: Settings, private_key: str, clock: Clock) -> None:
        self._settings = settings
        self._private_key = jwt.Key.load(private_key, "ES256")
        self._clock = clock
        self._provider_token: tuple[str, datetime] | None = None
        self._http = httpx.AsyncClient(
            base_url=settings.apns_url,
            http1=False,
            http2=True,
            timeout=REQUEST_TIMEOUT_SEC,
            # Apple asks providers to keep their connection open between notifications.
            limits=httpx.Limits(keepalive_expiry=600),
        )

    def _get_provider_token(self) -> str:
        now = self._clock.now()
        if self._provider_token is None or now - self._provider_token[1] >= PROVIDER_TOKEN_LIFETIME:
            token = jwt.encode(
                {"iss": self._settings.apns_team_id, "iat": now},
                self._private_key,
                algorithm="ES256",
                headers={"kid": self._settings.apns_key_id},
            )
            self._provider_token = (token, now)
        return self._provider_token[0]

    def _build_headers(self, message: PushMessage) -> dict[str, str]:
        headers = {
            "authorization": f"bearer {self._get_provider_token()}",
            "apns-topic": self._settings.ios_bundle_id,
            "apns-push-type": "alert",
            "apns-priority": "10",
            # Zero means one delivery attempt and no storage.
            "apns-expiration": "0",
        }
        if message.data:
            headers["apns-expiration"] = str(int(message.data.expires_at.timestamp()))
            # iOS uses it as the notification's identifier, so a second copy replaces the first.
            headers["apns-collapse-id"] = str(message.data.id)
        return headers

    async def post_notification(self, device_token: str, message: PushMessage) -> ApnsOutcome:
        for _ in range(MAX_ATTEMPT_COUNT):
            try:
                response = await self._http.post(
                    f"/3/device/{device_token}",
                    headers=self._build_headers(message),
                    json=_build_payload(message),
                )
            except httpx.TransportError as error:
                logger.warning("APNs request failed with %s.", type(error).__name__)
                continue
            if response.is_success:
                return ApnsOutcome.ACCEPTED
            if response.is_server_error:
                logger.warning("APNs answered with status %d.", response.status_code)
                continue
            reason = response.json()["reason"]
            if reason in _DEAD_TOKEN_REASONS:
                # A wrong APNS_URL or IOS_BUNDLE_ID shows nowhere else.
                logger.warning("APNs refused a device token with reason %s.", reason)
                return ApnsOutcome.DEAD_TOKEN
            logger.error("APNs refused a notification with reason %s.", reason)
            if reason == "ExpiredProviderToken":
                self._provider_token = None
            elif reason != "IdleTimeout":
                break
        return ApnsOutcome.FAILED

    async def close(self) -> None:
        await self._http.aclose()


def create_apns_client(settings: Settings, clock: Clock) -> ApnsClient | None:
    """Returns None unless the key, its id and the team id are all set."""
    if not (settings.apns_key_file and settings.apns_key_id and settings.apns_team_id):
        return None
    return ApnsClient(settings, settings.apns_key_file.read_text(), clock)
