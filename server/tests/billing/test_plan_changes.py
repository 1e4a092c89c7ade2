import pytest

from tests.support.clients import get_error_code
from tests.support.stores import buy_from_app_store, notify_from_app_store, verify_transaction
from tiptoe.modules.entitlements.jobs import announce_lapsed_plans

ALL_NIGHT = {"type": "setTimer", "timerMin": None, "allNight": True}


@pytest.fixture
async def subscription(user, app_store, nursery):
    """The owner's Monthly transaction, with 10 s left and All Night playing on the Hub."""
    expires_at_ms = app_store.get_time_ms(seconds=10)
    transaction = app_store.create_transaction("plus_monthly", user, expiresDate=expires_at_ms)
    (await verify_transaction(user, app_store, transaction)).raise_for_status()
    await nursery.hub.report_playback(status="playing", timerMin=None, allNight=True)
    await nursery.hub.socket.discard_events()
    return transaction


@pytest.fixture
async def lapsed_nursery(server, nursery, subscription, clock):
    clock.advance(seconds=10)
    await announce_lapsed_plans(server.context)
    return nursery


async def test_purchase_sends_the_hub_its_new_limits(user, app_store, nursery):
    await nursery.hub.socket.discard_events()

    await buy_from_app_store(user, app_store, "plus_monthly")

    config = await nursery.hub.socket.receive("hub:config")
    assert config["limits"]["isAllNightAllowed"] is True


async def test_refund_reaches_a_caregivers_remote(
    server, app_store, nursery, subscription, caregiver
):
    socket = await caregiver.open_socket()
    await socket.discard_events()

    await notify_from_app_store(server, app_store, "REFUND", app_store.create_refund(subscription))

    assert await socket.receive("nursery:changed") == {"nurseryId": nursery.id}


async def test_purchase_by_a_caregiver_leaves_the_nursery_free(app_store, caregiver):
    await buy_from_app_store(caregiver, app_store, "plus_lifetime")

    [details] = (await caregiver.get("/nurseries")).json()
    assert details["limits"]["isAllNightAllowed"] is False


async def test_lapse_sends_the_hub_free_limits_and_no_command(lapsed_nursery):
    config = await lapsed_nursery.hub.socket.receive("hub:config")

    assert (config["limits"]["maxTimerMin"], lapsed_nursery.hub.commands) == (30, [])


@pytest.mark.parametrize(
    "action", [{"type": "pause"}, {"type": "resume"}, {"type": "setVolume", "volume": 0.2}]
)
async def test_all_night_stays_controllable_after_a_lapse(user, lapsed_nursery, action):
    response = await user.send_command(lapsed_nursery, action)

    assert response.raise_for_status().json()["playback"]["allNight"] is True


async def test_new_all_night_timer_is_locked_after_a_lapse(user, lapsed_nursery):
    assert get_error_code(await user.send_command(lapsed_nursery, ALL_NIGHT)) == "timerLocked"
