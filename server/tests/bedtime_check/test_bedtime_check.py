import asyncio

import pytest

from tests.support.clients import HEARTBEAT, get_error_code

REPORT = {
    "device": HEARTBEAT,
    "isVolumeZero": False,
    "soundTitle": "Ocean waves",
    "soundAvailability": "stored",
    "microphone": "working",
}


async def run_check(client, nursery):
    return await client.post(f"{nursery.path}/bedtime-check")


async def test_check_returns_the_hubs_answer_instead_of_its_last_heartbeat(nursery, caregiver):
    report = REPORT | {"device": HEARTBEAT | {"batteryPct": 7}}
    nursery.hub.socket.client.on("bedtime:check", lambda _: report)

    assert (await run_check(caregiver, nursery)).json()["device"]["batteryPct"] == 7


async def test_check_fails_for_an_offline_hub(user, nursery):
    await nursery.hub.disconnect()

    assert get_error_code(await run_check(user, nursery)) == "hubUnreachable"


async def test_check_rejects_an_invalid_report(user, nursery):
    nursery.hub.socket.client.on("bedtime:check", lambda _: {"microphone": "working"})

    assert get_error_code(await run_check(user, nursery)) == "hubUnreachable"


class TestStalledHub:
    @pytest.fixture
    def settings(self, settings):
        return settings.model_copy(update={"command_timeout_sec": 0.05})

    async def test_check_fails_after_the_timeout(self, user, nursery):
        can_reply = asyncio.Event()

        async def handle_check(_):
            await can_reply.wait()
            return REPORT

        nursery.hub.socket.client.on("bedtime:check", handle_check)

        response = await run_check(user, nursery)
        can_reply.set()

        assert get_error_code(response) == "hubUnreachable"
