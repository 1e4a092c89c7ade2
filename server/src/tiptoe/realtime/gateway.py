"""The application's interface to python-socketio."""

import asyncio
import re
from collections.abc import Iterable
from contextlib import suppress
from dataclasses import dataclass
from typing import Any
from urllib.parse import urlsplit
from uuid import UUID

import socketio
from starlette.status import WS_1008_POLICY_VIOLATION

from tiptoe.core.principal import Principal
from tiptoe.core.schemas import Schema
from tiptoe.core.settings import Settings
from tiptoe.realtime.admission import MAX_CONCURRENT_HANDSHAKE_COUNT
from tiptoe.realtime.ping_jitter import MAX_JITTER_FRACTION, JitteredServer
from tiptoe.realtime.redis_manager import RedisManager
from tiptoe.realtime.room_index import IndexedManager

MAX_MESSAGE_BYTES = 64 * 1024
PING_INTERVAL_SEC = 10
PING_TIMEOUT_SEC = 10

_NAMESPACE = "/"
_NURSERY_ROOM_PREFIX = "nursery:"
# python-socketio keeps a socket's ack id counter under this key, among its callbacks.
_ACK_COUNTER_KEY = 0
_ACK_POLL_INTERVAL_SEC = 0.02


@dataclass(slots=True)
class Connection:
    """An authenticated socket of this process."""

    socket_id: str
    principal: Principal
    message_count: int = 0


def _get_room(nursery_id: UUID) -> str:
    return f"{_NURSERY_ROOM_PREFIX}{nursery_id}"


class Gateway:
    """Methods that take a socket id or a Nursery id reach the sockets of every process."""

    def __init__(self, settings: Settings) -> None:
        self._allowed_origin_regex = settings.allowed_origin_regex
        self._redis_manager = (
            RedisManager(settings.redis_url, self._resynchronize_clients)
            if settings.redis_url
            else None
        )
        self._manager = self._redis_manager or IndexedManager()
        self._resynchronization: asyncio.Task[None] | None = None
        self._unauthenticated_transport_ids: set[str] = set()
        self._pending_acks: list[tuple[str, int]] = []
        self.connections: dict[str, Connection] = {}
        self.handshake_semaphore = asyncio.Semaphore(MAX_CONCURRENT_HANDSHAKE_COUNT)
        self.server = JitteredServer(
            async_mode="asgi",
            client_manager=self._manager,
            transports=["websocket"],
            # The grace period makes up for the jitter in the interval that clients are told.
            ping_interval=(PING_INTERVAL_SEC, PING_INTERVAL_SEC * MAX_JITTER_FRACTION),
            ping_timeout=PING_TIMEOUT_SEC,
            # A WebSocket's reader already closes it after a silent interval and timeout. The
            # monitor would also wake the process once for each socket in each timeout.
            monitor_clients=False,
            max_http_buffer_size=MAX_MESSAGE_BYTES,
            cors_allowed_origins=self._is_origin_allowed,
        )

    def start(self) -> None:
        # The library would subscribe to Redis at this process's first socket. Until then, the
        # acks of commands sent to Hubs on other processes would be lost.
        self.server.manager_initialized = True
        self._manager.initialize()

    async def stop(self) -> None:
        await self.server.shutdown()
        if self._redis_manager:
            await self._redis_manager.close()

    async def is_available(self) -> bool:
        """Returns False while this process cannot exchange events with the others."""
        return self._redis_manager is None or await self._redis_manager.is_available()

    def _resynchronize_clients(self) -> None:
        """Redis drops an absent subscriber's events. A client that reconnects gets a snapshot."""
        self._resynchronization = asyncio.create_task(self.disconnect(list(self.connections)))

    async def wait_for_acks(self, timeout_sec: float) -> None:
        """Returns when no socket of this process owes an ack, or after `timeout_sec`."""
        with suppress(TimeoutError):
            async with asyncio.timeout(timeout_sec):
                while any(id_ in self.connections for id_, _ in self._list_pending_acks()):  # noqa: ASYNC110
                    await asyncio.sleep(_ACK_POLL_INTERVAL_SEC)

    def _is_origin_allowed(self, origin: str | None, environ: dict[str, Any]) -> bool:
        if origin is None:
            return True
        if self._allowed_origin_regex and re.fullmatch(self._allowed_origin_regex, origin):
            return True
        # React Native sends the server's own address. A proxy may change its scheme and port.
        try:
            return urlsplit(origin).hostname == urlsplit(f"//{environ.get('HTTP_HOST')}").hostname
        except ValueError:
            return False

    async def emit_to_socket(self, socket_id: str, event: str, payload: Schema) -> None:
        is_local = socket_id in self.connections
        await self.server.emit(event, payload.to_payload(), to=socket_id, ignore_queue=is_local)

    async def emit_to_nursery(self, nursery_id: UUID, event: str, payload: Schema) -> None:
        """Reaches the Remotes of the Nursery's members. Its Hub is not in the room."""
        await self.server.emit(event, payload.to_payload(), to=_get_room(nursery_id))

    async def call(self, socket_id: str, event: str, payload: Schema, timeout_sec: float) -> object:
        """Returns the socket's ack, or raises `TimeoutError`."""
        is_local = socket_id in self.connections
        try:
            return await self.server.call(
                event,
                payload.to_payload(),
                to=socket_id,
                timeout=timeout_sec,
                ignore_queue=is_local,
            )
        except socketio.exceptions.TimeoutError:
            raise TimeoutError from None

    async def enter_room(self, socket_id: str, nursery_id: UUID) -> None:
        # Without Redis, the library raises for a socket that has gone.
        if socket_id in self.connections or self._redis_manager:
            await self.server.enter_room(socket_id, _get_room(nursery_id))

    async def disconnect(self, socket_ids: Iterable[str]) -> None:
        await asyncio.gather(*map(self.server.disconnect, socket_ids))

    def list_established_connections(self) -> list[Connection]:
        """Returns this process's connections whose handshake has finished."""
        return [
            connection
            for connection in self.connections.values()
            if self._manager.is_connected(connection.socket_id, _NAMESPACE)
        ]

    def get_nursery_ids(self, socket_id: str) -> set[UUID]:
        """Returns the Nurseries whose rooms a socket of this process is in."""
        rooms = self._manager.list_entered_rooms(socket_id)
        return {UUID(room.removeprefix(_NURSERY_ROOM_PREFIX)) for room in rooms}

    async def close_unauthenticated_transports(self) -> None:
        """Closes the WebSockets that have no authenticated socket now and had none in the last run.

        The library keeps one open after a refusal or a disconnect, for as long as it answers pings.
        """
        transport_ids = {
            transport_id
            for transport_id in self.server.environ
            if self._manager.sid_from_eio_sid(transport_id, _NAMESPACE) not in self.connections
        }
        expired_ids = transport_ids & self._unauthenticated_transport_ids
        self._unauthenticated_transport_ids = transport_ids - expired_ids
        for transport_id in expired_ids:
            # uvicorn raises the first two, and the lookup the last, once the WebSocket has closed.
            try:
                send = self.server.environ[transport_id]["asgi.send"]
                await send({"type": "websocket.close", "code": WS_1008_POLICY_VIOLATION})
            except (OSError, RuntimeError, KeyError):
                # The library never frees a WebSocket that closed before it was accepted.
                self.server.environ.pop(transport_id, None)
                self.server.eio.sockets.pop(transport_id, None)

    def prune_callbacks(self) -> None:
        """Drops the acks pending since the previous run, which the library would keep forever."""
        callbacks = self._manager.callbacks
        for socket_id in callbacks.keys() - self.connections.keys():
            if callbacks[socket_id].keys() == {_ACK_COUNTER_KEY}:
                del callbacks[socket_id]
        for socket_id, ack_id in self._pending_acks:
            callbacks.get(socket_id, {}).pop(ack_id, None)
        self._pending_acks = self._list_pending_acks()

    def _list_pending_acks(self) -> list[tuple[str, int]]:
        return [
            (socket_id, ack_id)
            for socket_id, acks in self._manager.callbacks.items()
            for ack_id in acks
            if ack_id != _ACK_COUNTER_KEY
        ]
