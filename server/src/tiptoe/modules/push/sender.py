import asyncio
from uuid import UUID

from tiptoe.adapters.apns import ApnsClient, ApnsOutcome
from tiptoe.adapters.push import AlertKind, PushData, PushMessage
from tiptoe.core.database import Database
from tiptoe.modules.push import service
from tiptoe.realtime.gateway import Gateway

# A suspended iPhone's socket looks open until its pings time out.
ACK_TIMEOUT_SEC = 1.5
# A regional outage raises thousands of alerts at once, whose queries would time out in the pool.
MAX_CONCURRENT_LOOKUP_COUNT = 4


def get_event_name(message: PushMessage) -> str:
    return "cry:alert" if message.data and message.data.kind is AlertKind.CRY else "status:alert"


class DevicePushSender:
    """Sends over each device's socket, and through APNs to an iPhone that does not ack."""

    def __init__(self, database: Database, gateway: Gateway, apns: ApnsClient | None) -> None:
        self._database = database
        self._gateway = gateway
        self._apns = apns
        self._lookup_semaphore = asyncio.Semaphore(MAX_CONCURRENT_LOOKUP_COUNT)

    async def send(
        self, user_id: UUID, title: str, body: str, data: PushData | None = None
    ) -> None:
        message = PushMessage(title=title, body=body, data=data)
        async with self._lookup_semaphore, self._database.connect() as db:
            devices = await service.list_devices(db, user_id)
        await asyncio.gather(*(self._send_to_device(device, message) for device in devices))

    async def _send_to_device(self, device: service.Device, message: PushMessage) -> None:
        if device.token is None or self._apns is None:
            for socket_id in device.socket_ids:
                await self._gateway.emit_to_socket(socket_id, get_event_name(message), message)
            return
        acks = (self._request_ack(socket_id, message) for socket_id in device.socket_ids)
        if any(await asyncio.gather(*acks)):
            return
        if await self._apns.post_notification(device.token, message) is ApnsOutcome.DEAD_TOKEN:
            async with self._database.connect() as db:
                await service.delete_device_token(db, device.token)

    async def _request_ack(self, socket_id: str, message: PushMessage) -> bool:
        try:
            await self._gateway.call(socket_id, get_event_name(message), message, ACK_TIMEOUT_SEC)
        except TimeoutError:
            return False
        return True
