import pytest

from tests.support.clients import get_error_code
from tests.support.invites import create_invite, redeem_invite
from tests.support.lullabies import create_lullaby


async def get_saved_sound_ids(routines):
    routine_sound_ids = {routine["soundId"] for routine in await routines.list()}
    return await routines.get_go_to_sound_id(), routine_sound_ids


async def save_lullaby(routines, owner):
    """Makes a new lullaby of `owner` the Go-To Sound, and the sound of one of two routines."""
    lullaby = await create_lullaby(owner)
    (await routines.set_go_to_sound(lullaby["id"])).raise_for_status()
    await routines.create(soundId=lullaby["id"])
    await routines.create(soundId="goTo")
    return lullaby


async def test_go_to_sound_reaches_the_hub(nursery, routines):
    await nursery.hub.socket.discard_events()

    await routines.set_go_to_sound("ocean-waves")

    assert (await nursery.hub.socket.receive("hub:config"))["goToSoundId"] == "ocean-waves"


async def test_go_to_sound_can_be_cleared(routines):
    await routines.set_go_to_sound("ocean-waves")

    await routines.set_go_to_sound(None)

    assert await routines.get_go_to_sound_id() is None


@pytest.mark.parametrize("sound_id", ["unknown", "goTo", "music:device:album:1"])
async def test_set_go_to_sound_rejects_a_sound_that_the_hub_cannot_store(routines, sound_id):
    assert get_error_code(await routines.set_go_to_sound(sound_id)) == "soundNotFound"


async def test_deleted_lullaby_falls_back(user, routines):
    lullaby = await save_lullaby(routines, user)

    await user.request("DELETE", f"/sounds/{lullaby['id']}")

    assert await get_saved_sound_ids(routines) == (None, {"white-noise", "goTo"})


async def test_lullaby_falls_back_when_its_owner_leaves(nursery, caregiver, routines):
    await save_lullaby(routines, caregiver)

    await caregiver.post(f"{nursery.path}/leave")

    assert await get_saved_sound_ids(routines) == (None, {"white-noise", "goTo"})


async def test_lullaby_falls_back_when_its_owner_deletes_the_account(caregiver, routines):
    await save_lullaby(routines, caregiver)

    await caregiver.request("DELETE", "/me")

    assert await get_saved_sound_ids(routines) == (None, {"white-noise", "goTo"})


async def test_leaving_keeps_the_lullaby_in_other_nurseries(nursery, other_routines):
    caregiver = other_routines.client
    (await redeem_invite(caregiver, (await create_invite(nursery))["code"])).raise_for_status()
    lullaby = await save_lullaby(other_routines, caregiver)

    await caregiver.post(f"{nursery.path}/leave")

    assert await get_saved_sound_ids(other_routines) == (lullaby["id"], {lullaby["id"], "goTo"})
