import pytest

from tests.support.clients import get_error_code
from tests.support.lullabies import create_lullaby, finish_generation, request_generation
from tiptoe.modules.sounds.catalog import SYNTHESIZED_SOUNDS


@pytest.fixture
async def lullaby(user):
    return await create_lullaby(user)


@pytest.fixture(autouse=True)
def restore_directory(settings, lullaby):
    """Puts a file where the directory was, which fails for root too, unlike a permission."""
    directory = settings.media_directory
    moved_directory = directory.rename(directory.with_name("moved"))
    directory.touch()

    def restore_directory():
        directory.unlink()
        moved_directory.rename(directory)

    return restore_directory


async def test_generation_is_refunded(user):
    await user.set_entitlement("free", credits=1)

    generation = await finish_generation(user, (await request_generation(user)).json()["id"])

    credits = (await user.get("/me")).json()["plan"]["credits"]
    assert (generation["status"], credits) == ("failed", 1)


async def test_lullaby_audio_is_unavailable_not_missing(user, lullaby):
    assert get_error_code(await user.get(lullaby["audioUrl"])) == "serviceUnavailable"


async def test_catalog_audio_is_unavailable(user):
    response = await user.get(f"/sounds/{next(iter(SYNTHESIZED_SOUNDS))}/audio")

    assert get_error_code(response) == "serviceUnavailable"


async def test_account_can_be_deleted(user):
    assert (await user.request("DELETE", "/me")).status_code == 204


async def test_commands_work(user, nursery):
    assert (await user.send_command(nursery, {"type": "play"})).status_code == 200


async def test_audio_returns_with_the_directory(user, lullaby, restore_directory):
    await user.get(lullaby["audioUrl"])

    restore_directory()

    assert (await user.get(lullaby["audioUrl"])).status_code == 200
