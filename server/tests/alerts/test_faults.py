import asyncio
from datetime import timedelta
from unittest.mock import AsyncMock

import pytest

from tests.support.alerts import collect_alerts_on_connect, list_push_kinds, update_nursery
from tests.support.server import run_server
from tiptoe.modules.alerts.jobs import report_hub_faults
from tiptoe.modules.hubs.jobs import flush_heartbeats

CHECK_INTERVAL_SEC = 10

pytestmark = pytest.mark.usefixtures("disable_scheduled_jobs")


@pytest.fixture
async def alerting_nursery(nursery):
    await update_nursery(nursery, cryAlertsEnabled=True)
    return nursery


async def run_checks(server, clock, duration_sec):
    for _ in range(duration_sec // CHECK_INTERVAL_SEC):
        clock.advance(seconds=CHECK_INTERVAL_SEC)
        await report_hub_faults(server.context)


async def report_status(hub, **changes):
    await hub.send_heartbeat(**changes)
    await flush_heartbeats(hub.server.context)
    await report_hub_faults(hub.server.context)


async def report_battery_levels(hub, levels, *, charging):
    for battery_pct in levels:
        await report_status(hub, batteryPct=battery_pct, charging=charging)


async def test_offline_hub_alerts_each_member_once(server, clock, alerting_nursery, caregiver):
    await run_checks(server, clock, 200)

    assert await list_push_kinds(caregiver) == ["hubOffline"]


async def test_second_outage_alerts_again(server, clock, alerting_nursery, hub, user):
    await run_checks(server, clock, 60)
    await report_status(hub)

    await run_checks(server, clock, 60)

    assert await list_push_kinds(user) == ["hubOffline", "hubOffline"]


async def test_offline_hub_alerts_while_a_sound_plays(server, clock, nursery, hub, user):
    ends_at = clock.now() + timedelta(minutes=30)
    await hub.report_playback(status="playing", endsAt=ends_at.isoformat())

    await run_checks(server, clock, 60)

    assert await list_push_kinds(user) == ["hubOffline"]


async def test_offline_hub_is_ignored_after_its_timer_ends(server, clock, nursery, hub, user):
    ends_at = clock.now() + timedelta(seconds=20)
    await hub.report_playback(status="fading", endsAt=ends_at.isoformat())

    await run_checks(server, clock, 60)

    assert await list_push_kinds(user) == []


async def test_idle_hub_goes_offline_without_alert(server, clock, nursery, user):
    await run_checks(server, clock, 60)

    assert await list_push_kinds(user) == []


async def test_failed_check_leaves_the_fault_for_the_next_one(
    server, clock, alerting_nursery, hub, user, monkeypatch
):
    await hub.send_heartbeat(cryDetection="lost")
    await flush_heartbeats(server.context)
    with monkeypatch.context() as patch:
        build_alerts = AsyncMock(side_effect=[[], ConnectionResetError])
        patch.setattr("tiptoe.modules.alerts.service.build_member_alerts", build_alerts)
        with pytest.raises(ConnectionResetError):
            await report_hub_faults(server.context)

    await report_hub_faults(server.context)

    assert await list_push_kinds(user) == ["microphoneLost"]


async def test_remote_that_connects_later_gets_the_same_alert(
    server, clock, alerting_nursery, user
):
    await run_checks(server, clock, 100)

    alerts = await collect_alerts_on_connect(user)

    [push] = (await user.get("/dev/pushes", params={"to": user.email})).json()
    assert [alert["data"] for alert in alerts] == [push["data"]]


async def test_expired_alert_is_not_resent(server, clock, alerting_nursery, user):
    await run_checks(server, clock, 60)

    clock.advance(minutes=10)

    assert await collect_alerts_on_connect(user) == []


async def test_alert_is_not_resent_once_the_hub_is_back(server, clock, alerting_nursery, hub, user):
    await run_checks(server, clock, 60)

    await hub.send_heartbeat()
    await flush_heartbeats(server.context)

    assert await collect_alerts_on_connect(user) == []


async def test_alert_is_not_resent_to_another_family(server, clock, alerting_nursery):
    await run_checks(server, clock, 60)

    non_member = await server.sign_in_user()

    assert await collect_alerts_on_connect(non_member) == []


async def test_faults_beyond_the_limit_of_a_check_alert_in_the_next(
    server, alerting_nursery, user, monkeypatch
):
    monkeypatch.setattr("tiptoe.modules.alerts.faults.MAX_CLAIM_COUNT", 1)
    await user.set_entitlement("lifetime")
    second_nursery = await user.pair(await server.connect_hub())
    await update_nursery(second_nursery, cryAlertsEnabled=True)
    await second_nursery.hub.send_heartbeat(cryDetection="lost")
    await report_status(alerting_nursery.hub, cryDetection="lost")
    first_kinds = await list_push_kinds(user)

    await report_hub_faults(server.context)

    assert (len(first_kinds), len(await list_push_kinds(user))) == (1, 2)


async def test_concurrent_checks_alert_once(server, clock, alerting_nursery, user):
    await run_checks(server, clock, 50)
    clock.advance(seconds=CHECK_INTERVAL_SEC)

    await asyncio.gather(*(report_hub_faults(server.context) for _ in range(4)))

    assert await list_push_kinds(user) == ["hubOffline"]


@pytest.mark.parametrize(("uptime_sec", "expected_count"), [(40, 0), (60, 1)])
async def test_restarted_server_waits_for_hubs_to_reconnect(
    alerting_nursery, clock, settings, adapters, http, inbox, uptime_sec, expected_count
):
    clock.advance(minutes=10)

    async with run_server(settings, adapters, http, inbox) as restarted_server:
        await run_checks(restarted_server, clock, uptime_sec)

    assert len(restarted_server.context.push_sender.pushes) == expected_count


async def test_gap_in_database_access_raises_no_alarm(server, clock, alerting_nursery, hub, user):
    for _ in range(6):
        clock.advance(seconds=CHECK_INTERVAL_SEC)
        await report_status(hub)
    clock.advance(minutes=5)

    await run_checks(server, clock, 20)

    assert await list_push_kinds(user) == []


@pytest.mark.parametrize(
    ("levels", "charging", "expected_count"),
    [
        pytest.param([22, 21, 20], False, 0, id="not low"),
        pytest.param([20, 19, 18, 10], False, 1, id="low and falling"),
        pytest.param([15, 15], False, 0, id="low and steady"),
        pytest.param([10, 12, 11, 14], True, 0, id="charging"),
        pytest.param([19, 18, 17, 16], True, 1, id="weak charger"),
        pytest.param([20, 19, 21, 19], False, 1, id="fluctuating"),
        pytest.param([20, 19, 60, 20, 19], False, 2, id="recharged in between"),
        pytest.param([None, None], False, 0, id="unknown level"),
    ],
)
async def test_battery_alerts(alerting_nursery, hub, user, levels, charging, expected_count):
    await report_battery_levels(hub, levels, charging=charging)

    assert await list_push_kinds(user) == ["batteryLow"] * expected_count


async def test_idle_hub_battery_raises_no_alert(nursery, hub, user):
    await report_battery_levels(hub, [20, 19], charging=False)

    assert await list_push_kinds(user) == []


@pytest.mark.parametrize(
    ("statuses", "expected_count"),
    [
        (["listening", "lost", "lost", "starting", "lost"], 1),
        (["lost", "listening", "lost"], 2),
        (["listening", "unavailable"], 1),
        (["listening", "paused", "starting"], 0),
    ],
)
async def test_microphone_alerts(clock, alerting_nursery, hub, user, statuses, expected_count):
    clock.advance(minutes=5)

    for status in statuses:
        await report_status(hub, cryDetection=status)

    assert await list_push_kinds(user) == ["microphoneLost"] * expected_count


@pytest.mark.parametrize(("elapsed_sec", "expected_count"), [(299, 0), (300, 1)])
async def test_disabled_microphone_alerts_five_minutes_after_cry_alerts_are_turned_on(
    clock, alerting_nursery, hub, user, elapsed_sec, expected_count
):
    clock.advance(seconds=elapsed_sec)

    await report_status(hub, cryDetection="unavailable")

    assert await list_push_kinds(user) == ["microphoneLost"] * expected_count


async def test_microphone_alerts_again_after_cry_alerts_were_off(alerting_nursery, hub, user):
    await report_status(hub, cryDetection="lost")
    await update_nursery(alerting_nursery, cryAlertsEnabled=False)
    await report_status(hub, cryDetection="off")
    await update_nursery(alerting_nursery, cryAlertsEnabled=True)

    await report_status(hub, cryDetection="lost")

    assert await list_push_kinds(user) == ["microphoneLost", "microphoneLost"]
