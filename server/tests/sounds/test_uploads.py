import secrets

import numpy as np
import pytest
from pydantic import SecretStr

from tests.support.clients import Client, get_error_code
from tests.support.lullabies import create_lullaby, list_sound_ids
from tiptoe.modules.sounds.uploads import MAX_UPLOAD_BYTES
from tiptoe.synthesis.encoding import decode_audio, encode_wav
from tiptoe.synthesis.loudness import TARGET_LUFS, measure_integrated_loudness
from tiptoe.synthesis.samples import count_samples

ADMIN_TOKEN = secrets.token_hex(32)
FIELDS = {"title": "Dishwasher", "subtitle": "A warm slosh", "category": "home"}
LOUD_RECORDING = encode_wav(np.random.default_rng(1).normal(0, 0.2, count_samples(12)))


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"admin_token": SecretStr(ADMIN_TOKEN)})


@pytest.fixture
def admin(server):
    return Client(server, ADMIN_TOKEN)


async def upload_recording(client, audio=LOUD_RECORDING, **fields):
    files = {"file": ("recording.wav", audio)}
    return await client.post("/admin/sounds", data=FIELDS | fields, files=files, timeout=120)


async def test_recording_is_levelled_and_listed_in_its_category(admin, user):
    sound = (await upload_recording(admin)).raise_for_status().json()

    samples = decode_audio((await user.get(sound["audioUrl"])).content)
    sound_ids = await list_sound_ids(user)
    assert measure_integrated_loudness(samples) == pytest.approx(TARGET_LUFS, abs=0.1)
    assert sound_ids.index("fan") < sound_ids.index(sound["id"]) < sound_ids.index("car-ride")


async def test_file_that_is_not_audio_is_refused_and_not_stored(admin, settings):
    response = await upload_recording(admin, b"not audio")

    assert response.json()["details"] == {"file": "data is not a supported audio file"}
    assert list(settings.media_directory.iterdir()) == []


@pytest.mark.parametrize("fields", [{"title": " "}, {"category": "jazz"}])
async def test_invalid_field_is_named(admin, fields):
    response = await upload_recording(admin, b"", **fields)

    assert list(response.json()["details"]) == list(fields)


async def test_upload_without_a_file_is_refused(admin):
    assert get_error_code(await admin.post("/admin/sounds", data=FIELDS)) == "invalidRequest"


async def test_oversized_upload_is_refused(admin):
    response = await upload_recording(admin, bytes(MAX_UPLOAD_BYTES))

    assert response.status_code == 413


async def test_session_token_is_not_an_admin_token(user):
    assert get_error_code(await upload_recording(user, b"")) == "unauthenticated"


async def test_upload_is_off_without_an_admin_token(admin, settings):
    settings.admin_token = None

    assert get_error_code(await upload_recording(admin, b"")) == "notFound"


async def test_deleted_recording_leaves_the_catalog(admin, user):
    sound = (await upload_recording(admin)).json()

    await admin.request("DELETE", f"/admin/sounds/{sound['id']}")

    assert sound["id"] not in await list_sound_ids(user)


async def test_admin_cannot_delete_a_lullaby(admin, user):
    lullaby = await create_lullaby(user)

    response = await admin.request("DELETE", f"/admin/sounds/{lullaby['id']}")

    assert get_error_code(response) == "soundNotFound"
