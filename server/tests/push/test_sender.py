import asyncio
from uuid import uuid4

from tiptoe.modules.push.sender import MAX_CONCURRENT_LOOKUP_COUNT


async def test_burst_of_alerts_takes_few_database_connections(server, monkeypatch):
    running_user_ids, concurrent_counts = set(), []

    async def list_devices(_db, user_id):
        running_user_ids.add(user_id)
        concurrent_counts.append(len(running_user_ids))
        await asyncio.sleep(0)
        running_user_ids.remove(user_id)
        return []

    monkeypatch.setattr("tiptoe.modules.push.service.list_devices", list_devices)
    send = server.context.push_sender.send

    await asyncio.gather(*(send(uuid4(), "Title", "Body") for _ in range(50)))

    assert max(concurrent_counts) == MAX_CONCURRENT_LOOKUP_COUNT
