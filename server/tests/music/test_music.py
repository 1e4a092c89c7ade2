import pytest

from tests.support.clients import get_error_code
from tiptoe.modules.music.schemas import MAX_PAGE_SIZE, MAX_TEXT_LENGTH

ITEM = {"soundId": "music:device:album:1", "title": "Cradle songs", "subtitle": ""}
PAGE = {"provider": "device", "items": [ITEM], "nextOffset": None}
PLAY_MUSIC = {"type": "play", "soundId": ITEM["soundId"]}


@pytest.fixture
async def paid_nursery(user, nursery):
    await user.set_entitlement("lifetime")
    return nursery


@pytest.fixture
async def tablet_nursery(server, user):
    await user.set_entitlement("lifetime")
    return await user.pair(await server.connect_hub("tablet"))


def set_hub_reply(nursery, reply):
    """Returns the growing list of the queries that the Hub receives."""
    queries = []

    def handle_query(query):
        queries.append(query)
        return reply

    nursery.hub.socket.client.on("music:list", handle_query)
    return queries


async def list_albums(client, nursery, **params):
    return await client.get(f"{nursery.path}/music", params={"kind": "album", **params})


async def test_caregiver_browses_music_on_the_owners_plan(paid_nursery, caregiver):
    set_hub_reply(paid_nursery, PAGE)

    assert (await list_albums(caregiver, paid_nursery)).json() == PAGE


async def test_list_music_passes_the_query_to_the_hub(user, paid_nursery):
    queries = set_hub_reply(paid_nursery, PAGE)

    await list_albums(user, paid_nursery, search="cradle", offset=40)

    assert queries == [{"kind": "album", "search": "cradle", "offset": 40}]


async def test_list_music_is_locked_on_the_free_plan(user, nursery):
    assert get_error_code(await list_albums(user, nursery)) == "musicLocked"


async def test_list_music_rejects_a_tablet_hub(user, tablet_nursery):
    assert get_error_code(await list_albums(user, tablet_nursery)) == "musicNeedsPhone"


async def test_list_music_fails_for_an_offline_hub(user, paid_nursery):
    await paid_nursery.hub.disconnect()

    assert get_error_code(await list_albums(user, paid_nursery)) == "hubUnreachable"


async def test_list_music_reports_missing_authorization(user, paid_nursery):
    set_hub_reply(paid_nursery, {"errorCode": "musicNotAuthorized"})

    assert get_error_code(await list_albums(user, paid_nursery)) == "musicNotAuthorized"


async def test_list_music_rejects_a_page_with_too_many_items(user, paid_nursery):
    set_hub_reply(paid_nursery, PAGE | {"items": [ITEM] * (MAX_PAGE_SIZE + 1)})

    assert get_error_code(await list_albums(user, paid_nursery)) == "musicUnavailable"


async def test_list_music_rejects_an_overlong_search(user, paid_nursery):
    response = await list_albums(user, paid_nursery, search="a" * (MAX_TEXT_LENGTH + 1))

    assert get_error_code(response) == "invalidRequest"


async def test_play_music_reaches_a_paid_phone_hub(user, paid_nursery):
    await user.send_command(paid_nursery, PLAY_MUSIC)

    assert [command["action"] for command in paid_nursery.hub.commands] == [PLAY_MUSIC]


async def test_play_music_is_locked_on_the_free_plan(user, nursery):
    response = await user.send_command(nursery, PLAY_MUSIC)

    assert (get_error_code(response), nursery.hub.commands) == ("musicLocked", [])


async def test_play_music_rejects_a_tablet_hub(user, tablet_nursery):
    assert get_error_code(await user.send_command(tablet_nursery, PLAY_MUSIC)) == "musicNeedsPhone"
