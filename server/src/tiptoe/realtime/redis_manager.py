import asyncio
import logging
from collections.abc import AsyncIterator, Callable
from typing import Any

import socketio
from redis.asyncio import Redis
from redis.exceptions import RedisError

from tiptoe.realtime.room_index import IndexedManager

# The library tries each publication twice, and a command waits for its publication.
TIMEOUT_SEC = 1
RESUBSCRIBE_DELAY_SEC = 0.5
# The client's pool refuses more than 100 at once, and the library then drops the event.
MAX_CONCURRENT_PUBLICATION_COUNT = 50

logger = logging.getLogger(__name__)


class RedisManager(IndexedManager, socketio.AsyncRedisManager):  # type: ignore[misc]
    """The library's manager with another listener.

    Its own backs off for up to 60 s after an outage, and does not tell whether it is subscribed.
    """

    def __init__(self, url: str, on_subscribe: Callable[[], None]) -> None:
        options: dict[str, Any] = {
            "socket_timeout": TIMEOUT_SEC,
            "socket_connect_timeout": TIMEOUT_SEC,
        }
        super().__init__(url, redis_options=options)
        self._subscriber: Redis = Redis.from_url(url, **options)
        self._on_subscribe = on_subscribe
        self._is_subscribed = False
        self._publication_semaphore = asyncio.Semaphore(MAX_CONCURRENT_PUBLICATION_COUNT)

    async def is_available(self) -> bool:
        try:
            return self._is_subscribed and bool(await self._subscriber.ping())
        except RedisError:
            return False

    async def close(self) -> None:
        self.thread.cancel()
        await asyncio.wait([self.thread])
        await self._subscriber.aclose()

    async def _publish(self, data: object) -> None:
        async with self._publication_semaphore:
            await super()._publish(data)

    async def _listen(self) -> AsyncIterator[bytes]:
        while True:
            try:
                async with self._subscriber.pubsub() as subscription:
                    await subscription.subscribe(self.channel)
                    async for message in subscription.listen():
                        if message["type"] == "message":
                            yield message["data"]
                        elif message["type"] == "subscribe":
                            self._is_subscribed = True
                            self._on_subscribe()
            except (RedisError, OSError) as error:
                logger.warning("The Redis subscription failed: %r", error)
            self._is_subscribed = False
            await asyncio.sleep(RESUBSCRIBE_DELAY_SEC)
