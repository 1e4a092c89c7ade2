from datetime import datetime
from uuid import uuid4

import pytest
from sqlalchemy import func, select

from tests.support.alerts import update_nursery
from tests.support.clients import get_error_code
from tiptoe.modules.insights.jobs import delete_expired_events
from tiptoe.modules.insights.models import InsightEvent


@pytest.fixture
async def nursery(nursery):
    await update_nursery(nursery, insightsEnabled=True)
    return nursery


def create_event(clock, event_type, **fields):
    return {"id": str(uuid4()), "type": event_type, "at": clock.now().isoformat(), **fields}


def create_start(clock):
    return create_event(clock, "playStart", soundId="ocean-waves", soundTitle="Ocean waves")


def create_cry(clock):
    return create_event(clock, "cryAlert", wasHubOffline=False)


async def upload_events(nursery, *events, hub=None):
    batch = {"nurseryId": nursery.id, "events": list(events)}
    return await (hub or nursery.hub).socket.call("insights:upload", batch)


async def get_insights(nursery):
    return (await nursery.owner.get(f"{nursery.path}/insights")).raise_for_status().json()


async def test_start_and_stop_form_a_play_period(nursery, clock):
    start = create_start(clock)
    clock.advance(minutes=30)

    await upload_events(nursery, start, create_event(clock, "playStop", startId=start["id"]))

    [period] = (await get_insights(nursery))["playPeriods"]
    assert period["soundTitle"] == "Ocean waves"
    assert datetime.fromisoformat(period["endedAt"]) == clock.now()


async def test_repeated_upload_is_stored_once(nursery, clock):
    cry = create_cry(clock)
    await upload_events(nursery, cry)

    await upload_events(nursery, cry)

    assert len((await get_insights(nursery))["cries"]) == 1


@pytest.mark.parametrize(("silence_sec", "is_playing"), [(0, True), (31, False)])
async def test_open_period_plays_only_while_the_hub_confirms(
    nursery, hub, clock, silence_sec, is_playing
):
    await hub.report_playback(status="playing")
    await upload_events(nursery, create_start(clock))
    clock.advance(seconds=silence_sec)

    [period] = (await get_insights(nursery))["playPeriods"]

    assert (period["endedAt"], period["isPlaying"]) == (None, is_playing)


async def test_caregiver_cannot_turn_insights_off(nursery, caregiver):
    response = await caregiver.patch(nursery.path, {"insightsEnabled": False})

    assert get_error_code(response) == "ownerRequired"


async def test_turning_off_stops_recording_and_keeps_earlier_events(nursery, clock):
    await upload_events(nursery, create_cry(clock))
    await update_nursery(nursery, insightsEnabled=False)

    await upload_events(nursery, create_cry(clock))

    assert len((await get_insights(nursery))["cries"]) == 1


async def test_event_from_while_insights_were_off_is_dropped(nursery, clock):
    await update_nursery(nursery, insightsEnabled=False)
    cry = create_cry(clock)
    clock.advance(minutes=1)
    await update_nursery(nursery, insightsEnabled=True)

    await upload_events(nursery, cry)

    assert (await get_insights(nursery))["cries"] == []


async def test_deletion_covers_stored_and_later_uploaded_events(nursery, user, clock):
    await upload_events(nursery, create_cry(clock))
    pending_cry = create_cry(clock)
    clock.advance(minutes=1)

    await user.request("DELETE", f"{nursery.path}/insights")
    await upload_events(nursery, pending_cry)

    assert (await get_insights(nursery))["cries"] == []


async def test_hub_cannot_upload_to_another_nursery(server, nursery, clock):
    other_hub = await server.connect_hub()
    await (await server.sign_in_user()).pair(other_hub)

    await upload_events(nursery, create_cry(clock), hub=other_hub)

    assert (await get_insights(nursery))["cries"] == []


async def test_oversized_batch_is_refused(nursery, clock):
    reply = await upload_events(nursery, *(create_cry(clock) for _ in range(26)))

    assert reply["code"] == "invalidRequest"


@pytest.mark.parametrize(("age_days", "expected_count"), [(29, 1), (30, 0)])
async def test_events_are_deleted_after_30_days(server, nursery, clock, age_days, expected_count):
    await upload_events(nursery, create_cry(clock))
    clock.advance(days=age_days)

    await delete_expired_events(server.context)

    async with server.context.database.connect() as db:
        assert await db.scalar(select(func.count()).select_from(InsightEvent)) == expected_count
