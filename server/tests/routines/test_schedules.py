import pytest

from tests.support.clients import get_error_code

SCHEDULE = {"time": "19:30", "weekdays": [1, 3]}
START = {
    "id": "routine-1:2030-01-15:19:30",
    "routineName": "Bedtime",
    "localTime": "2030-01-15T19:30",
    "startsAt": "2030-01-16T00:30:00Z",
    "isSkipped": False,
}


async def test_schedule_and_light_reach_the_hub(nursery, routines):
    await routines.create(schedule=SCHEDULE, lightBrightness=0.2)

    config = await nursery.hub.socket.receive("hub:config", lambda config: config["routines"])
    [routine] = config["routines"]
    assert (routine["schedule"], routine["lightBrightness"]) == (SCHEDULE, 0.2)


async def test_weekdays_are_sorted_without_repeats(routines):
    routine = await routines.create(schedule=SCHEDULE | {"weekdays": [3, 1, 3]})

    assert routine["schedule"] == SCHEDULE


async def test_update_removes_the_schedule(routines):
    routine = await routines.create(schedule=SCHEDULE)

    await routines.put(routine, schedule=None)

    assert (await routines.list())[0]["schedule"] is None


@pytest.mark.parametrize(
    "changes", [{"time": "24:00"}, {"time": "7:30"}, {"weekdays": []}, {"weekdays": [7]}]
)
async def test_invalid_schedule_is_rejected(routines, changes):
    assert get_error_code(await routines.post(schedule=SCHEDULE | changes)) == "invalidRequest"


async def test_upcoming_starts_reach_remotes(nursery, remote):
    await nursery.hub.send_heartbeat(upcomingStarts=[START])

    event = await remote.receive("hub:status", lambda event: event["hub"]["upcomingStarts"])
    assert event["hub"]["upcomingStarts"] == [START]
