import asyncio
from dataclasses import replace
from unittest.mock import Mock
from uuid import UUID, uuid4

import pytest

from benchmarks.statements import observe_statements
from tests.support.alerts import report_cry, update_nursery
from tests.support.sockets import wait_until
from tiptoe.adapters.apns import ApnsOutcome
from tiptoe.modules.push.sender import MAX_CONCURRENT_POST_COUNT


class StallingApns:
    """Answers a cry alert at once, and any other once `can_answer` is set."""

    def __init__(self):
        self.titles = []
        self.can_answer = asyncio.Event()

    async def post_notification(self, _device_token, message):
        self.titles.append(message.title)
        if message.data is None:
            await self.can_answer.wait()
        return ApnsOutcome.ACCEPTED

    async def close(self):
        pass


@pytest.fixture(autouse=True)
def disable_scheduled_jobs(monkeypatch):
    monkeypatch.setattr("tiptoe.app.JOBS", [])


@pytest.fixture
def adapters(adapters):
    return replace(adapters, apns=StallingApns())


async def test_burst_of_alerts_takes_one_statement(server):
    send = server.context.push_sender.send

    with observe_statements(on_statement := Mock()):
        await asyncio.gather(*(send(uuid4(), "Title", "Body") for _ in range(50)))

    assert on_statement.call_count == 1


async def test_cry_alert_overtakes_queued_alerts(server, adapters, user, hub, nursery):
    await update_nursery(nursery, cryAlertsEnabled=True)
    await user.put("/push/device-token", {"token": "ab" * 32})
    send, apns = server.context.push_sender.send, adapters.apns
    burst = asyncio.gather(*(send(UUID(user.id), "Offline", "Body") for _ in range(100)))
    await wait_until(lambda: apns.titles)

    await report_cry(hub)

    apns.can_answer.set()
    await burst
    assert apns.titles.index("Crying in Nursery A") == MAX_CONCURRENT_POST_COUNT
