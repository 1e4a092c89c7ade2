from datetime import timedelta

import pytest

from tests.support.clients import get_error_code
from tiptoe.modules.entitlements.jobs import announce_lapsed_plans


async def test_fade_length_is_pushed_to_hub(user, hub, nursery):
    await user.patch(nursery.path, {"fadeSec": 120})

    assert (await hub.socket.receive("hub:config"))["fadeSec"] == 120


async def test_update_is_announced_to_remotes(user, nursery, remote):
    await user.patch(nursery.path, {"name": "Twins"})

    assert await remote.receive("nursery:changed") == {"nurseryId": nursery.id}


async def test_update_keeps_omitted_fields(user, nursery):
    details = (await user.patch(nursery.path, {"name": " Twins "})).json()

    assert (details["name"], details["fadeSec"]) == ("Twins", 60)


@pytest.mark.parametrize("fade_sec", [9, 301])
async def test_invalid_fade_length_changes_nothing(user, nursery, fade_sec):
    response = await user.patch(nursery.path, {"name": "Twins", "fadeSec": fade_sec})

    assert list(response.json()["details"]) == ["body.fadeSec"]
    assert (await user.get("/nurseries")).json()[0]["name"] == "Nursery A"


async def test_caregiver_can_change_fade_length(caregiver, nursery):
    assert (await caregiver.patch(nursery.path, {"fadeSec": 30})).json()["fadeSec"] == 30


async def test_caregiver_cannot_rename(caregiver, nursery):
    assert get_error_code(await caregiver.patch(nursery.path, {"name": "Twins"})) == "ownerRequired"


async def test_non_member_cannot_reach_nursery(server, nursery):
    non_member = await server.sign_in_user()

    responses = [
        await non_member.get(f"{nursery.path}/state"),
        await non_member.patch(nursery.path, {"fadeSec": 30}),
        await non_member.send_command(nursery, {"type": "pause"}),
    ]

    assert {get_error_code(response) for response in responses} == {"nurseryNotFound"}


async def test_revoked_session_cannot_reach_nursery(user, nursery):
    await user.post("/auth/sign-out")

    assert get_error_code(await user.get(f"{nursery.path}/state")) == "unauthenticated"


async def test_hub_token_cannot_use_member_routes(hub, nursery):
    assert get_error_code(await hub.get(f"{nursery.path}/state")) == "forbidden"


async def test_upgrade_is_pushed_to_hub(user, nursery):
    await user.set_entitlement("lifetime")

    assert (await nursery.hub.socket.receive("hub:config"))["limits"]["maxTimerMin"] == 180


async def test_lapse_is_pushed_to_hub(server, user, nursery, clock):
    expires_at = clock.now() + timedelta(days=30)
    await user.set_entitlement("monthly", expiresAt=expires_at.isoformat())
    await nursery.hub.socket.discard_events()
    clock.advance(days=30)

    await announce_lapsed_plans(server.context)

    assert (await nursery.hub.socket.receive("hub:config"))["limits"]["maxTimerMin"] == 30
