import asyncio
from dataclasses import replace
from datetime import timedelta

import pytest

from tests.support.alerts import report_cry, update_nursery
from tests.support.apns import KEY_ID, TEAM_ID, MockApns
from tests.support.sockets import RecordingSocket
from tiptoe.adapters.apns import create_apns_client
from tiptoe.modules.alerts.jobs import report_hub_faults
from tiptoe.modules.hubs.jobs import flush_heartbeats

DEVICE_TOKEN = "ab" * 32


@pytest.fixture
async def apns(clock):
    async with MockApns(clock).listen() as apns:
        yield apns


@pytest.fixture
def settings(settings, apns, tmp_path):
    key_file = tmp_path / "key.p8"
    key_file.write_text(apns.private_key)
    return settings.model_copy(
        update={
            "apns_url": apns.url,
            "apns_key_file": key_file,
            "apns_key_id": KEY_ID,
            "apns_team_id": TEAM_ID,
        }
    )


@pytest.fixture
def adapters(adapters, settings, clock):
    return replace(adapters, apns=create_apns_client(settings, clock))


async def register_token(user, token=DEVICE_TOKEN):
    return await user.put("/push/device-token", {"token": token})


@pytest.fixture(autouse=True)
async def locked_iphone(user, nursery):
    await update_nursery(nursery, cryAlertsEnabled=True)
    (await register_token(user)).raise_for_status()


async def report_two_cries(hub, clock, **interval):
    await report_cry(hub)
    clock.advance(**interval)
    await report_cry(hub)


async def test_locked_iphone_gets_time_sensitive_alert(apns, hub):
    await report_cry(hub)

    [request] = apns.accepted
    assert request.device_token == DEVICE_TOKEN
    assert request.payload["aps"] == {
        "alert": {"title": "Crying in Nursery A", "body": "Tap to look in."},
        "sound": "default",
        "interruption-level": "time-sensitive",
    }


async def test_push_names_its_nursery(apns, hub, nursery):
    await report_cry(hub)

    assert apns.accepted[0].payload["body"]["nurseryId"] == nursery.id


async def test_cry_push_expires_after_a_minute(apns, hub, clock):
    await report_cry(hub)

    expected_expiry = (clock.now() + timedelta(minutes=1)).timestamp()
    assert int(apns.accepted[0].headers["apns-expiration"]) == expected_expiry


async def test_acked_alert_is_not_pushed(apns, hub, remote, monkeypatch):
    monkeypatch.setattr("tiptoe.modules.push.sender.ACK_TIMEOUT_SEC", 5)

    await report_cry(hub)

    assert (len(remote.events["cry:alert"]), apns.accepted) == (1, [])


async def test_unacked_alert_is_pushed_with_the_same_id(apns, hub, user):
    socket, resumed = RecordingSocket(), asyncio.Event()

    async def hold_ack(alert):
        socket.record_event("cry:alert", alert)
        await resumed.wait()

    socket.client.on("cry:alert", hold_ack)
    await user.open_socket(socket)

    await report_cry(hub)
    resumed.set()

    alert = await socket.receive("cry:alert")
    assert apns.accepted[0].headers["apns-collapse-id"] == alert["data"]["id"]


@pytest.mark.parametrize(("interval_min", "expected_token_count"), [(19, 1), (61, 2)])
async def test_provider_token_is_renewed_within_apple_limits(
    apns, hub, clock, interval_min, expected_token_count
):
    await report_two_cries(hub, clock, minutes=interval_min)

    tokens = [request.headers["authorization"] for request in apns.accepted]
    assert (len(tokens), len(set(tokens))) == (2, expected_token_count)


@pytest.mark.parametrize("error", [(410, "Unregistered"), (400, "BadDeviceToken")])
async def test_dead_token_is_not_used_again(apns, hub, clock, error):
    apns.queued_errors = [error]

    await report_two_cries(hub, clock, minutes=2)

    assert apns.request_count == 1


async def test_token_survives_a_refused_provider_key(apns, hub, clock):
    apns.queued_errors = [(403, "InvalidProviderToken")]

    await report_two_cries(hub, clock, minutes=2)

    assert len(apns.accepted) == 1


@pytest.mark.parametrize("error", [(503, "ServiceUnavailable"), (400, "IdleTimeout")])
async def test_transient_error_is_retried(apns, hub, error):
    apns.queued_errors = [error]

    await report_cry(hub)

    assert len(apns.accepted) == 1


async def test_expired_provider_token_is_replaced_for_the_retry(apns, hub, clock):
    await report_cry(hub)
    clock.advance(minutes=25)
    apns.queued_errors = [(403, "ExpiredProviderToken")]

    await report_cry(hub)

    assert len({request.headers["authorization"] for request in apns.accepted}) == 2


async def test_refused_device_token_is_logged_by_reason_only(apns, hub, caplog):
    apns.queued_errors = [(400, "DeviceTokenNotForTopic")]

    await report_cry(hub)

    assert "DeviceTokenNotForTopic" in caplog.text
    assert DEVICE_TOKEN not in caplog.text


async def test_token_ends_with_its_session(apns, hub, user):
    await user.post("/auth/sign-out")

    await report_cry(hub)

    assert apns.request_count == 0


async def test_token_moves_to_the_phones_next_user(server, apns, hub):
    await register_token(await server.sign_in_user(), DEVICE_TOKEN.upper())

    await report_cry(hub)

    assert apns.request_count == 0


async def test_new_token_replaces_the_sessions_previous_one(apns, hub, user):
    await register_token(user, "cd" * 32)

    await report_cry(hub)

    assert [request.device_token for request in apns.accepted] == ["cd" * 32]


async def test_registration_says_that_push_is_configured(user):
    assert (await register_token(user)).json() == {"isPushConfigured": True}


async def test_token_must_be_hexadecimal(user):
    assert (await register_token(user, "not a token" * 4)).status_code == 422


async def test_pushed_fault_is_not_resent_when_the_app_opens(server, hub, user):
    await hub.send_heartbeat(cryDetection="lost")
    await flush_heartbeats(server.context)
    await report_hub_faults(server.context)

    socket = await user.open_socket()
    await socket.call("clock:sync")

    assert socket.events["status:alert"] == []
