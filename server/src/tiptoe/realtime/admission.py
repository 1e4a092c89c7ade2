"""Admits new sockets no faster than the process can finish their handshakes.

After a restart, thousands arrive at once. Accepted all together, their handshakes time out in the
database's pool, their clients retry, and commands and cry alerts time out among them.
"""

import asyncio
from collections.abc import Callable

from starlette.responses import Response
from starlette.status import HTTP_503_SERVICE_UNAVAILABLE
from starlette.types import ASGIApp, Receive, Scope, Send

MAX_CONCURRENT_HANDSHAKE_COUNT = 16
# At most 500 sockets a second.
CONCURRENT_TURN_COUNT = 25
TURN_DURATION_SEC = 0.05
# Below the app's timeout, or a full queue would admit only clients that are about to leave.
ADMISSION_TIMEOUT_SEC = 6


class AdmissionMiddleware:
    """Refuses a WebSocket with status 503 when its turn does not come. Its client retries."""

    def __init__(
        self, app: ASGIApp, handshake_semaphore: asyncio.Semaphore, on_refusal: Callable[[], None]
    ) -> None:
        self._app = app
        self._handshake_semaphore = handshake_semaphore
        self._on_refusal = on_refusal
        self._turn_semaphore = asyncio.Semaphore(CONCURRENT_TURN_COUNT)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "websocket" or await self._try_admission():
            await self._app(scope, receive, send)
        else:
            self._on_refusal()
            await Response(status_code=HTTP_503_SERVICE_UNAVAILABLE)(scope, receive, send)

    async def _try_admission(self) -> bool:
        try:
            async with asyncio.timeout(ADMISSION_TIMEOUT_SEC):
                await self._wait_for_turn()
        except TimeoutError:
            return False
        return True

    async def _wait_for_turn(self) -> None:
        """A turn comes after the handshakes that are waiting. A slow client holds nothing."""
        await self._turn_semaphore.acquire()
        try:
            await self._handshake_semaphore.acquire()
            self._handshake_semaphore.release()
        finally:
            asyncio.get_running_loop().call_later(TURN_DURATION_SEC, self._turn_semaphore.release)
