import pytest

from tests.support.clients import get_error_code


async def test_new_nursery_has_no_limit_and_no_auto_soothe(user, nursery):
    [details] = (await user.get("/nurseries")).json()

    assert (details["volumeLimit"], details["autoSootheEnabled"]) == (1, False)


@pytest.mark.parametrize(("field", "value"), [("volumeLimit", 0.4), ("autoSootheEnabled", True)])
async def test_setting_is_pushed_to_hub(user, hub, nursery, field, value):
    await user.patch(nursery.path, {field: value})

    assert (await hub.socket.receive("hub:config"))[field] == value


async def test_caregiver_cannot_change_the_volume_limit(nursery, caregiver):
    response = await caregiver.patch(nursery.path, {"volumeLimit": 1})

    assert get_error_code(response) == "ownerRequired"


@pytest.mark.parametrize("volume_limit", [0, 0.09, 1.01])
async def test_volume_limit_out_of_range_is_rejected(user, nursery, volume_limit):
    response = await user.patch(nursery.path, {"volumeLimit": volume_limit})

    assert get_error_code(response) == "invalidRequest"


@pytest.mark.parametrize(
    "action",
    [
        {"type": "setNightLight", "isOn": True, "brightness": 0.2, "isTimed": None},
        {"type": "skipStart", "startId": "routine-1:2030-01-15:19:30", "isSkipped": True},
    ],
)
async def test_caregivers_command_reaches_hub(nursery, caregiver, action):
    await caregiver.send_command(nursery, action)

    assert nursery.hub.commands[0]["action"] == action
