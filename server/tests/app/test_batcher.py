import asyncio
from unittest.mock import AsyncMock

import pytest

from tiptoe.core.batcher import Batcher


async def sum_items(items):
    return sum(items)


async def test_concurrent_items_share_one_batch():
    batcher = Batcher(sum_items)

    assert await asyncio.gather(*map(batcher.submit, [1, 2, 3])) == [6, 6, 6]


async def test_items_submitted_during_a_batch_form_the_next():
    has_started, can_finish = asyncio.Event(), asyncio.Event()

    async def return_items(items):
        has_started.set()
        await can_finish.wait()
        return items

    batcher = Batcher(return_items)
    first = asyncio.create_task(batcher.submit(1))
    await has_started.wait()

    later = asyncio.gather(batcher.submit(2), batcher.submit(3))
    can_finish.set()

    assert (await first, await later) == ([1], [[2, 3], [2, 3]])


async def test_failed_batch_does_not_affect_the_next():
    batcher = Batcher(AsyncMock(side_effect=[ConnectionResetError, "stored"]))
    with pytest.raises(ConnectionResetError):
        await batcher.submit(1)

    assert await batcher.submit(2) == "stored"


async def test_cancelled_caller_does_not_cancel_its_batch():
    batcher = Batcher(sum_items)
    cancelled, remaining = (asyncio.create_task(batcher.submit(item)) for item in (1, 2))
    await asyncio.sleep(0)

    cancelled.cancel()

    assert await remaining == 3
