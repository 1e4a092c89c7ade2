import asyncio

import pytest

from tests.support.clients import get_error_code
from tests.support.sockets import wait_until
from tiptoe.modules.sounds import catalog
from tiptoe.modules.sounds.jobs import prerender_catalog
from tiptoe.synthesis.catalog import CATALOG_SOUNDS

AUDIO = b"0123456789"
CATALOG_RECIPES = {recipe.id: recipe for recipe in CATALOG_SOUNDS}


class FakeRenderer:
    def __init__(self):
        self.sound_ids = []
        self.error = None
        self.can_finish = asyncio.Event()
        self.can_finish.set()

    async def run_task(self, task, sound_id, output_path):
        self.sound_ids.append(sound_id)
        output_path.write_bytes(AUDIO)
        await self.can_finish.wait()
        if self.error:
            raise self.error


@pytest.fixture
def renderer(monkeypatch):
    renderer = FakeRenderer()
    monkeypatch.setattr(catalog, "run_synthesis_task", renderer.run_task)
    return renderer


async def test_catalog_is_listed_before_anything_is_rendered(user, settings):
    sounds = (await user.get("/sounds")).json()

    assert {sound["id"] for sound in sounds} == CATALOG_RECIPES.keys()
    assert list(settings.media_directory.iterdir()) == []


def test_every_recipe_renders_the_file_that_is_served():
    file_names = [sound.file_name for sound in catalog.SYNTHESIZED_SOUNDS.values()]

    assert file_names == [recipe.file_name for recipe in CATALOG_SOUNDS]


async def test_requested_sound_is_rendered_by_a_child_process(server):
    expected_audio = CATALOG_RECIPES["pink-noise"].render_file()

    response = await server.anonymous.get("/sounds/pink-noise/audio", timeout=120)

    assert response.headers["Content-Type"] == "audio/wav"
    assert response.content == expected_audio


async def test_range_request_gets_part_of_the_audio(server, renderer):
    response = await server.anonymous.get("/sounds/fan/audio", headers={"Range": "bytes=2-5"})

    assert (response.status_code, response.content) == (206, b"2345")
    assert response.headers["Content-Range"] == "bytes 2-5/10"


async def test_range_beyond_the_audio_is_refused(server, renderer):
    response = await server.anonymous.get("/sounds/fan/audio", headers={"Range": "bytes=99-"})

    assert response.status_code == 416


@pytest.mark.parametrize(
    ("validator", "condition"), [("ETag", "If-None-Match"), ("Last-Modified", "If-Modified-Since")]
)
async def test_unchanged_audio_is_not_sent_again(server, renderer, validator, condition):
    first_response = await server.anonymous.get("/sounds/fan/audio")

    headers = {condition: first_response.headers[validator]}
    response = await server.anonymous.get("/sounds/fan/audio", headers=headers)

    assert (response.status_code, response.content) == (304, b"")


async def test_unknown_sound_has_no_audio(server):
    response = await server.anonymous.get("/sounds/unknown/audio")

    assert get_error_code(response) == "soundNotFound"


async def test_simultaneous_requests_render_once(server, renderer):
    await asyncio.gather(*(server.anonymous.get("/sounds/fan/audio") for _ in range(5)))

    assert renderer.sound_ids == ["fan"]


async def test_failed_render_leaves_no_file(server, renderer, settings):
    renderer.error = RuntimeError("Out of memory")

    response = await server.anonymous.get("/sounds/fan/audio")

    assert response.status_code == 500
    assert list(settings.media_directory.iterdir()) == []


async def test_requested_sound_overtakes_the_prerendering(server, renderer, monkeypatch):
    context = server.context
    monkeypatch.setattr(context.settings, "prerender_catalog", True)
    renderer.can_finish.clear()
    prerendering = asyncio.create_task(prerender_catalog(context))
    await wait_until(lambda: renderer.sound_ids)

    request = asyncio.create_task(server.anonymous.get("/sounds/train/audio"))
    await wait_until(lambda: "waiters:1" in repr(context.render_lock))
    renderer.can_finish.set()
    await asyncio.gather(prerendering, request)

    assert renderer.sound_ids[:2] == ["pink-noise", "train"]
    assert len(renderer.sound_ids) == len(CATALOG_SOUNDS)
