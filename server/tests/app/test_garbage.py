import asyncio
import gc
import weakref

import pytest

from tests.support.sockets import wait_until
from tiptoe.core import garbage


class Cycle:
    def __init__(self):
        self.reference = self


@pytest.fixture(autouse=True)
async def collector(monkeypatch):
    monkeypatch.setattr(garbage, "YOUNG_COLLECTION_INTERVAL_SEC", 0.001)
    monkeypatch.setattr(garbage, "MAX_BLOCK_GROWTH", 10_000)
    task = asyncio.create_task(garbage.collect_garbage())
    await asyncio.sleep(0)
    yield
    task.cancel()
    await asyncio.wait([task])


async def test_young_cycle_is_freed():
    reference = weakref.ref(Cycle())

    await wait_until(lambda: reference() is None)

    assert not gc.isenabled()


async def test_old_cycles_are_freed_once_memory_has_grown():
    cycles = [Cycle() for _ in range(50_000)]
    reference = weakref.ref(cycles[0])
    gc.collect()

    cycles.clear()

    await wait_until(lambda: reference() is None)
    assert reference() is None
