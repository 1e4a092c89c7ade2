"""Schedules the garbage collector by time, in place of Python's count of allocations.

Each socket replaces its timers and tasks at every ping. That leaves the count unchanged while the
youngest generation grows to every socket's objects, whose collection pauses the process for 0.3 s.
"""

import asyncio
import gc
import sys

YOUNG_COLLECTION_INTERVAL_SEC = 0.04
YOUNG_COLLECTIONS_PER_CHECK = 50
# Only a full collection frees a closed socket, and it pauses the process for about a second.
MAX_BLOCK_GROWTH = 400_000


async def collect_garbage() -> None:
    """Runs until cancelled."""
    # What was loaded at startup is never garbage.
    gc.freeze()
    gc.disable()
    try:
        block_count = sys.getallocatedblocks()
        while True:
            for _ in range(YOUNG_COLLECTIONS_PER_CHECK):
                await asyncio.sleep(YOUNG_COLLECTION_INTERVAL_SEC)
                gc.collect(0)
            if sys.getallocatedblocks() > block_count + MAX_BLOCK_GROWTH:
                gc.collect()
                block_count = sys.getallocatedblocks()
    finally:
        gc.enable()
        gc.unfreeze()
