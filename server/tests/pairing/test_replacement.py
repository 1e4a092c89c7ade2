import pytest

from tests.support.clients import get_error_code

# Only written into X-Forwarded-For; nothing connects to it.
OTHER_NETWORK_ADDRESS = "203.0.113.7"
PLAY = {"type": "play"}


@pytest.fixture
async def new_hub(server, nursery):
    return await server.connect_hub()


@pytest.fixture
async def decision_path(user, nursery, new_hub):
    """A replacement that awaits the new Hub's confirmation."""
    user.address = OTHER_NETWORK_ADDRESS
    response = await user.claim(await new_hub.reserve_code(), nurseryId=nursery.id)
    return f"/pair/claims/{response.json()['claimId']}/decision"


async def test_commands_reach_the_new_hub(user, hub, nursery, new_hub):
    await user.pair(new_hub, nurseryId=nursery.id)

    await user.send_command(nursery, PLAY)

    assert (len(hub.commands), len(new_hub.commands)) == (0, 1)


async def test_replaced_hub_loses_its_session(user, hub, nursery, new_hub):
    await user.pair(new_hub, nurseryId=nursery.id)

    assert get_error_code(await hub.get("/sounds")) == "unauthenticated"


async def test_remote_gets_the_new_hubs_state_at_a_higher_revision(
    user, hub, nursery, new_hub, remote, clock
):
    await hub.report_playback(status="playing")
    previous = (await remote.receive("playback:state"))["playback"]
    await new_hub.report_playback(status="idle")
    clock.advance(seconds=1)

    await user.pair(new_hub, nurseryId=nursery.id)

    current = (await remote.receive("playback:state"))["playback"]
    assert current["status"] == "idle"
    assert current["revision"] > previous["revision"]


async def test_wrong_code_keeps_the_current_hub(user, nursery):
    await user.claim("0427", nurseryId=nursery.id)

    assert (await user.send_command(nursery, PLAY)).is_success


async def test_declined_replacement_keeps_the_current_hub(
    user, hub, nursery, new_hub, decision_path
):
    await new_hub.post(decision_path, {"isApproved": False})

    await user.send_command(nursery, PLAY)

    assert len(hub.commands) == 1


async def test_approved_replacement_disconnects_the_current_hub(hub, new_hub, decision_path):
    await new_hub.post(decision_path, {"isApproved": True})

    assert await hub.socket.receive("disconnect") == "server disconnect"


async def test_caregiver_cannot_replace_the_hub(caregiver, nursery, new_hub):
    response = await caregiver.claim(await new_hub.reserve_code(), nurseryId=nursery.id)

    assert get_error_code(response) == "ownerRequired"
