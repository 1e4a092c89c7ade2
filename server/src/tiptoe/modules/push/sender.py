import asyncio
from collections import defaultdict
from uuid import UUID

from tiptoe.adapters.apns import ApnsClient, ApnsOutcome
from tiptoe.adapters.push import AlertKind, PushData, PushMessage
from tiptoe.core.batcher import Batcher
from tiptoe.core.database import Database
from tiptoe.modules.push import service
from tiptoe.realtime.gateway import Gateway

# A suspended iPhone's socket looks open until its pings time out.
ACK_TIMEOUT_SEC = 1.5
# For each event name. Together they stay within the 100 streams of httpx's HTTP/2 connection.
MAX_CONCURRENT_POST_COUNT = 40


def get_event_name(message: PushMessage) -> str:
    return "cry:alert" if message.data and message.data.kind is AlertKind.CRY else "status:alert"


class DevicePushSender:
    """Sends over each device's socket, and through APNs to an iPhone that does not ack.

    A regional outage raises thousands of `status:alert` at once. Each event name has its own
    lookups and its own share of APNs, so a `cry:alert` waits behind none of them.
    """

    def __init__(self, database: Database, gateway: Gateway, apns: ApnsClient | None) -> None:
        self._database = database
        self._gateway = gateway
        self._apns = apns
        self._lookups: defaultdict[str, Batcher[UUID, defaultdict[UUID, list[service.Device]]]] = (
            defaultdict(lambda: Batcher(self._load_devices))
        )
        self._post_semaphores: defaultdict[str, asyncio.Semaphore] = defaultdict(
            lambda: asyncio.Semaphore(MAX_CONCURRENT_POST_COUNT)
        )

    async def send(
        self, user_id: UUID, title: str, body: str, data: PushData | None = None
    ) -> None:
        message = PushMessage(title=title, body=body, data=data)
        devices = (await self._lookups[get_event_name(message)].submit(user_id))[user_id]
        await asyncio.gather(*(self._send_to_device(device, message) for device in devices))

    async def _load_devices(self, user_ids: list[UUID]) -> defaultdict[UUID, list[service.Device]]:
        async with self._database.connect() as db:
            return await service.load_devices_by_user(db, user_ids)

    async def _send_to_device(self, device: service.Device, message: PushMessage) -> None:
        if device.token is None or self._apns is None:
            for socket_id in device.socket_ids:
                await self._gateway.emit_to_socket(socket_id, get_event_name(message), message)
            return
        acks = (self._request_ack(socket_id, message) for socket_id in device.socket_ids)
        if any(await asyncio.gather(*acks)):
            return
        async with self._post_semaphores[get_event_name(message)]:
            if await self._apns.post_notification(device.token, message) is ApnsOutcome.DEAD_TOKEN:
                async with self._database.connect() as db:
                    await service.delete_device_token(db, device.token)

    async def _request_ack(self, socket_id: str, message: PushMessage) -> bool:
        try:
            await self._gateway.call(socket_id, get_event_name(message), message, ACK_TIMEOUT_SEC)
        except TimeoutError:
            return False
        return True
