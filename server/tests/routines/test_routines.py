import asyncio
from uuid import uuid4

import pytest

from tests.support.clients import get_error_code
from tests.support.lullabies import create_lullaby
from tiptoe.modules.routines.service import MAX_ROUTINE_COUNT


async def test_routines_are_listed_in_order_of_creation(routines, clock):
    first = await routines.create(name="Nap")
    clock.advance(seconds=1)
    second = await routines.create(name="Bedtime", soundId="goTo")

    assert await routines.list() == [first, second]


async def test_create_routine_trims_the_name(routines):
    assert (await routines.create(name="  Nap 🌙 "))["name"] == "Nap 🌙"


@pytest.mark.parametrize(
    "changes",
    [{"name": " "}, {"name": "n" * 31}, {"volume": 1.1}, {"fadeSec": 9}, {"allNight": True}],
)
async def test_create_routine_rejects_invalid_fields(routines, changes):
    assert get_error_code(await routines.post(**changes)) == "invalidRequest"


async def test_create_routine_rejects_a_non_members_lullaby(server, routines):
    lullaby = await create_lullaby(await server.sign_in_user())

    assert get_error_code(await routines.post(soundId=lullaby["id"])) == "soundNotFound"


async def test_simultaneous_creations_stop_at_the_limit(routines):
    responses = await asyncio.gather(*(routines.post() for _ in range(MAX_ROUTINE_COUNT + 2)))

    refusals = [get_error_code(response) for response in responses if response.is_error]
    assert refusals == ["routineLimitReached"] * 2


async def test_repeated_creation_saves_one_routine_with_the_latest_fields(routines):
    routine_id = str(uuid4())
    await routines.create(id=routine_id, name="Nap")

    routine = await routines.create(id=routine_id, name="Long nap")

    assert (await routines.list(), routine["name"]) == ([routine], "Long nap")


async def test_create_routine_rejects_the_id_of_another_nurserys_routine(routines, other_routines):
    routine = await other_routines.create()

    assert get_error_code(await routines.post(id=routine["id"])) == "routineNotFound"


async def test_update_routine_replaces_its_fields(routines):
    routine = await routines.create()

    await routines.put(routine, timerMin=None, allNight=True)

    assert await routines.list() == [routine | {"timerMin": None, "allNight": True}]


async def test_update_routine_rejects_another_nurserys_routine(routines, other_routines):
    routine = await other_routines.create()

    assert get_error_code(await routines.put(routine)) == "routineNotFound"


async def test_delete_routine_removes_it(routines):
    await routines.delete(await routines.create())

    assert await routines.list() == []


async def test_delete_routine_leaves_another_nurserys_routine(routines, other_routines):
    routine = await other_routines.create()

    await routines.delete(routine)

    assert await other_routines.list() == [routine]


async def test_simultaneous_saves_leave_one_quick_routine(routines):
    await asyncio.gather(*(routines.create(isQuick=True) for _ in range(5)))

    assert sorted(routine["isQuick"] for routine in await routines.list()) == [False] * 4 + [True]


async def test_refused_update_keeps_the_quick_routine(routines, other_routines):
    routine = await routines.create(isQuick=True)

    await routines.put(await other_routines.create(isQuick=True))

    assert await routines.list() == [routine]


async def test_hub_has_a_new_routine_before_the_command_that_starts_it(user, nursery, routines):
    routine = await routines.create()
    action = {"type": "startRoutine", "routineId": routine["id"]}

    await user.send_command(nursery, action)

    assert nursery.hub.commands[0]["action"] == action
    assert nursery.hub.socket.events["hub:config"][-1]["routines"] == [routine]


async def test_hubs_refusal_of_a_deleted_routine_reaches_the_remote(user, nursery, routines):
    routine = await routines.create()
    nursery.hub.reply = {"errorCode": "routineNotFound"}

    response = await user.send_command(
        nursery, {"type": "startRoutine", "routineId": routine["id"]}
    )

    assert get_error_code(response) == "routineNotFound"


async def test_replacement_hub_receives_the_routines(server, user, nursery, routines):
    routine = await routines.create()
    new_hub = await server.connect_hub()

    await user.pair(new_hub, nurseryId=nursery.id)

    assert new_hub.socket.events["hub:config"][-1]["routines"] == [routine]
