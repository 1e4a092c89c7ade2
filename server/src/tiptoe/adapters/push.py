from datetime import datetime
from enum import StrEnum
from typing import Protocol
from uuid import UUID

from tiptoe.core.schemas import Schema


class AlertKind(StrEnum):
    CRY = "cry"
    HUB_OFFLINE = "hubOffline"
    HUB_MISSING = "hubMissing"
    BATTERY_LOW = "batteryLow"
    MICROPHONE_LOST = "microphoneLost"
    TEST = "test"


class PushData(Schema):
    """`id` is the same on every channel, and no channel shows the alert after `expiresAt`."""

    id: UUID
    kind: AlertKind
    nursery_id: UUID
    expires_at: datetime


class PushMessage(Schema):
    """`cry:alert` for a cry and `status:alert` for anything else, server to Remote.

    A Remote acks it once the alert is shown.
    """

    title: str
    body: str
    data: PushData | None


class PushSender(Protocol):
    async def send(
        self, user_id: UUID, title: str, body: str, data: PushData | None = None
    ) -> None: ...
