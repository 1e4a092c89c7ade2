import os
from uuid import UUID, uuid4

import pytest

from tests.support.clients import get_error_code
from tests.support.composer import AUDIO
from tests.support.lullabies import create_lullaby, list_sound_ids
from tiptoe.modules.sounds.jobs import delete_orphaned_files
from tiptoe.modules.sounds.publisher import complete_sound_deletion
from tiptoe.modules.sounds.service import delete_user_sounds, filter_playable_sound_ids


@pytest.fixture
async def lullaby(user):
    return await create_lullaby(user)


@pytest.fixture
async def non_member(server):
    return await server.sign_in_user()


def get_path(sound):
    return f"/sounds/{sound['id']}"


async def test_lullaby_is_listed_for_its_owner(user, lullaby):
    assert lullaby in (await user.get("/sounds")).json()


async def test_lullaby_is_listed_for_the_owners_hub(nursery, lullaby):
    assert lullaby["id"] in await list_sound_ids(nursery.hub)


async def test_lullaby_is_not_listed_for_another_hub(server, nursery, lullaby, non_member):
    other_hub = await server.connect_hub()
    await non_member.pair(other_hub)

    assert lullaby["id"] not in await list_sound_ids(other_hub)


async def test_lullaby_is_not_listed_for_a_caregiver(caregiver, lullaby):
    assert lullaby["id"] not in await list_sound_ids(caregiver)


async def test_caregiver_reads_the_title_of_a_lullaby_by_id(caregiver, lullaby):
    assert (await caregiver.get(get_path(lullaby))).json()["title"] == lullaby["title"]


async def test_caregiver_cannot_download_a_lullaby(server, caregiver, lullaby):
    audio_url = (await caregiver.get(get_path(lullaby))).json()["audioUrl"]

    assert get_error_code(await server.anonymous.get(audio_url)) == "soundNotFound"


async def test_owner_of_another_nursery_cannot_read_a_lullaby(server, nursery, lullaby, non_member):
    await non_member.pair(await server.connect_hub())

    assert get_error_code(await non_member.get(get_path(lullaby))) == "soundNotFound"


async def test_only_members_lullabies_are_playable_in_a_nursery(
    server, nursery, lullaby, non_member
):
    foreign_lullaby = await create_lullaby(non_member)
    sound_ids = ["white-noise", "fan", lullaby["id"], foreign_lullaby["id"], "unknown"]

    async with server.context.database.connect() as db:
        playable_ids = await filter_playable_sound_ids(db, UUID(nursery.id), sound_ids)

    assert playable_ids == {"white-noise", "fan", lullaby["id"]}


async def test_audio_url_works_without_a_header_and_holds_no_token(server, user, lullaby):
    response = await server.anonymous.get(lullaby["audioUrl"])

    assert (response.content, response.headers["Content-Type"]) == (AUDIO, "audio/mp4")
    assert response.headers["Cache-Control"].startswith("private")
    assert user.token not in lullaby["audioUrl"]


async def test_audio_needs_a_grant(server, lullaby):
    response = await server.anonymous.get(f"{get_path(lullaby)}/audio")

    assert get_error_code(response) == "soundNotFound"


async def test_grant_opens_no_other_lullaby(server, user, lullaby):
    other_lullaby = await create_lullaby(user)

    response = await server.anonymous.get(
        lullaby["audioUrl"].replace(lullaby["id"], other_lullaby["id"])
    )

    assert get_error_code(response) == "forbidden"


async def test_grant_ends_with_its_session(server, user, lullaby):
    await user.post("/auth/sign-out")

    assert get_error_code(await server.anonymous.get(lullaby["audioUrl"])) == "unauthenticated"


async def test_grant_of_a_hub_ends_with_its_pairing(server, nursery, lullaby):
    audio_url = (await nursery.hub.get(get_path(lullaby))).json()["audioUrl"]

    await nursery.hub.post("/pair/unpair")

    assert get_error_code(await server.anonymous.get(audio_url)) == "soundNotFound"


async def test_rename_stores_the_trimmed_title(user, lullaby):
    await user.patch(get_path(lullaby), {"title": "  Bedtime 🌙 "})

    assert (await user.get(get_path(lullaby))).json()["title"] == "Bedtime 🌙"


async def test_rename_makes_the_hub_fetch_its_sounds(lullaby, nursery):
    await nursery.hub.socket.discard_events()

    await nursery.owner.patch(get_path(lullaby), {"title": "Bedtime"})

    assert (await nursery.hub.socket.receive("hub:config"))["nursery"]["id"] == nursery.id


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
async def test_caregiver_cannot_change_a_lullaby(caregiver, lullaby, method):
    response = await caregiver.request(method, get_path(lullaby), {"title": "Mine"})

    assert get_error_code(response) == "soundNotFound"


async def test_deletion_removes_the_lullaby_and_its_file(user, lullaby, settings):
    await user.request("DELETE", get_path(lullaby))

    assert lullaby["id"] not in await list_sound_ids(user)
    assert list(settings.media_directory.iterdir()) == []


async def test_deleting_a_users_sounds_keeps_other_files(
    server, user, lullaby, non_member, settings
):
    other_lullaby = await create_lullaby(non_member)

    async with server.context.database.begin() as db:
        deleted = await delete_user_sounds(db, UUID(user.id))
    await complete_sound_deletion(server.context, deleted)

    assert [path.stem for path in settings.media_directory.iterdir()] == [other_lullaby["id"]]


async def test_sweep_deletes_only_old_files_without_a_row(server, lullaby, settings, clock):
    directory, recent_name = settings.media_directory, f"{uuid4()}.m4a"
    for name in ["fan.wav", f"{uuid4()}.m4a", f"{uuid4()}.partial", recent_name]:
        (directory / name).touch()
    for path in directory.iterdir():
        os.utime(path, (0, 0))
    os.utime(directory / recent_name, (0, clock.now().timestamp()))

    await delete_orphaned_files(server.context)

    expected_names = {"fan.wav", f"{lullaby['id']}.m4a", recent_name}
    assert {path.name for path in directory.iterdir()} == expected_names
