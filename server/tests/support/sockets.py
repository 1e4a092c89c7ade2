import asyncio
from collections import defaultdict

import socketio

WAIT_TIMEOUT_SEC = 10


async def wait_until(condition):
    async with asyncio.timeout(WAIT_TIMEOUT_SEC):
        while not condition():  # noqa: ASYNC110
            await asyncio.sleep(0.005)


async def poll_until(check_condition, timeout_sec=WAIT_TIMEOUT_SEC):
    """Like `wait_until`, for a coroutine function."""
    async with asyncio.timeout(timeout_sec):
        while not await check_condition():  # noqa: ASYNC110
            await asyncio.sleep(0.05)


class HandshakeError(Exception):
    """The server refused the socket. `code` is None when it refused the WebSocket itself."""

    def __init__(self, code):
        super().__init__(code)
        self.code = code


class RecordingSocket:
    """A real Socket.IO client that keeps the events it receives."""

    def __init__(self):
        self.client = socketio.AsyncClient(reconnection=False, handle_sigint=False)
        self.events = defaultdict(list)
        self._read_counts = defaultdict(int)
        self._refusal_code = None
        self.client.on("*", self.record_event)
        self.client.on("disconnect", lambda reason: self.record_event("disconnect", reason))
        self.client.on("connect_error", self._record_refusal)

    def record_event(self, name, payload):
        self.events[name].append(payload)

    def _record_refusal(self, error):
        if isinstance(error, dict):
            self._refusal_code = error["data"]["code"]

    async def connect(self, url, auth, headers=None):
        try:
            await self.client.connect(
                url,
                auth=auth,
                headers=headers or {},
                transports=["websocket"],
                wait_timeout=WAIT_TIMEOUT_SEC,
            )
        except socketio.exceptions.ConnectionError:
            raise HandshakeError(self._refusal_code) from None

    async def call(self, name, payload=None):
        """Sends an event and returns its ack, so the server has handled it on return."""
        return await self.client.call(name, payload, timeout=WAIT_TIMEOUT_SEC)

    async def receive(self, name, condition=lambda payload: True):
        """Returns the next unread `name` event that meets `condition`, skipping earlier ones."""
        while True:
            await wait_until(lambda: len(self.events[name]) > self._read_counts[name])
            payload = self.events[name][self._read_counts[name]]
            self._read_counts[name] += 1
            if condition(payload):
                return payload

    async def discard_events(self):
        """Forgets everything that the server has sent so far."""
        await self.call("clock:sync")
        self.events.clear()
        self._read_counts.clear()

    async def close(self):
        await self.client.disconnect()
