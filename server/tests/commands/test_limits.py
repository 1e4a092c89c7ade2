from datetime import timedelta
from uuid import uuid4

import pytest

from tests.support.clients import get_error_code
from tiptoe.modules.commands.service import COMMANDS_PER_USER
from tiptoe.modules.rate_limits.service import COUNT_HIT, build_hit_parameters

PAUSE = {"type": "pause"}
TIMER_30 = {"type": "setTimer", "timerMin": 30, "allNight": False}
TIMER_60 = {"type": "setTimer", "timerMin": 60, "allNight": False}
ALL_NIGHT = {"type": "setTimer", "timerMin": None, "allNight": True}


async def test_free_plan_allows_30_minute_timer(user, nursery):
    response = await user.send_command(nursery, TIMER_30)

    assert response.status_code == 200


@pytest.mark.parametrize("action", [TIMER_60, ALL_NIGHT])
async def test_free_plan_locks_longer_timers(user, hub, nursery, action):
    response = await user.send_command(nursery, action)

    assert get_error_code(response) == "timerLocked"
    assert hub.commands == []


async def test_caregiver_gets_limits_of_paid_owner(user, caregiver, nursery):
    await user.set_entitlement("lifetime")

    response = await caregiver.send_command(nursery, ALL_NIGHT)

    assert response.status_code == 200


async def test_paid_caregiver_gets_limits_of_free_owner(caregiver, nursery):
    await caregiver.set_entitlement("lifetime")

    response = await caregiver.send_command(nursery, ALL_NIGHT)

    assert get_error_code(response) == "timerLocked"


async def test_lapsed_subscription_locks_longer_timers(user, nursery, clock):
    expires_at = clock.now() + timedelta(seconds=5)
    await user.set_entitlement("monthly", expiresAt=expires_at.isoformat())
    clock.advance(seconds=5)

    response = await user.send_command(nursery, TIMER_60)

    assert get_error_code(response) == "timerLocked"


@pytest.mark.parametrize(
    ("action", "expected_field"),
    [
        ({"type": "setVolume", "volume": 1.5}, "volume"),
        ({"type": "addTime", "minutes": 121}, "minutes"),
        ({"type": "setTimer", "timerMin": 30, "allNight": True}, "allNight"),
        ({"type": "play", "soundId": "white\u0000noise"}, "soundId"),
        ({"type": "toggle"}, "type"),
    ],
)
async def test_invalid_action_names_its_field(user, hub, nursery, action, expected_field):
    response = await user.send_command(nursery, action)

    assert get_error_code(response) == "invalidRequest"
    assert expected_field in response.json()["message"]
    assert hub.commands == []


async def exhaust_rate_limit(server, user):
    parameters = build_hit_parameters(COMMANDS_PER_USER, user.id, server.context.now())
    async with server.context.database.begin() as db:
        connection = await db.connection()
        for _ in range(COMMANDS_PER_USER.max_count):
            await connection.execute(COUNT_HIT, parameters)


async def test_command_over_rate_limit_is_not_sent(server, user, hub, nursery):
    await exhaust_rate_limit(server, user)

    response = await user.send_command(nursery, PAUSE)

    assert get_error_code(response) == "rateLimited"
    assert hub.commands == []


async def test_retry_over_rate_limit_still_gets_first_outcome(server, user, nursery):
    command_id = str(uuid4())
    await user.send_command(nursery, PAUSE, id=command_id)
    await exhaust_rate_limit(server, user)

    retry = await user.send_command(nursery, PAUSE, id=command_id)

    assert retry.status_code == 200
