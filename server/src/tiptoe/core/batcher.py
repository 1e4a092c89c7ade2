import asyncio
from collections.abc import Awaitable, Callable
from typing import Generic, TypeVar

ItemT = TypeVar("ItemT")
ResultT = TypeVar("ResultT")


class Batcher(Generic[ItemT, ResultT]):
    """Runs `process` for one batch at a time. What is submitted meanwhile forms the next batch."""

    def __init__(self, process: Callable[[list[ItemT]], Awaitable[ResultT]]) -> None:
        self._process = process
        self._lock = asyncio.Lock()
        self._next_items: list[ItemT] = []
        self._next_run: asyncio.Task[ResultT] | None = None

    async def submit(self, item: ItemT) -> ResultT:
        """Returns or raises what `process` does for the batch of `item`."""
        self._next_items.append(item)
        self._next_run = self._next_run or asyncio.create_task(self._process_next_batch())
        # The cancellation of one caller must not fail the others.
        return await asyncio.shield(self._next_run)

    async def _process_next_batch(self) -> ResultT:
        async with self._lock:
            items, self._next_items, self._next_run = self._next_items, [], None
            return await self._process(items)
