import asyncio
from datetime import timedelta

import pytest

from tests.support.alerts import list_push_kinds, report_cry, update_nursery
from tests.support.clients import HubClient
from tests.support.server import run_server


@pytest.fixture
async def alerting_nursery(nursery):
    await update_nursery(nursery, cryAlertsEnabled=True)
    return nursery


async def collect_cry_alerts_on_connect(user):
    socket = await user.open_socket()
    await socket.call("clock:sync")
    return socket.events["cry:alert"]


async def test_cry_alerts_and_insights_are_off_by_default(user, nursery):
    [details] = (await user.get("/nurseries")).json()

    assert (details["cryAlertsEnabled"], details["insightsEnabled"]) == (False, False)


async def test_hub_receives_alert_settings(nursery, hub):
    await update_nursery(nursery, cryAlertsEnabled=True, crySensitivity="high")

    config = await hub.socket.receive("hub:config", lambda config: config["cryAlertsEnabled"])

    assert config["crySensitivity"] == "high"


async def test_cry_alerts_every_member(alerting_nursery, hub, user, caregiver):
    await report_cry(hub)

    assert [await list_push_kinds(user), await list_push_kinds(caregiver)] == [["cry"], ["cry"]]


async def test_cry_does_not_alert_other_users(server, alerting_nursery, hub):
    non_member = await server.sign_in_user()

    await report_cry(hub)

    assert await list_push_kinds(non_member) == []


async def test_open_app_receives_cry_over_socket(alerting_nursery, hub, remote):
    await report_cry(hub)

    alert = await remote.receive("cry:alert")

    assert (alert["title"], alert["data"]["nurseryId"]) == (
        "Crying in Nursery A",
        alerting_nursery.id,
    )


async def test_cry_is_ignored_while_alerts_are_off(nursery, hub, user):
    await report_cry(hub)

    assert await list_push_kinds(user) == []


@pytest.mark.parametrize(("interval_sec", "expected_count"), [(119, 1), (120, 2)])
async def test_cry_alerts_are_two_minutes_apart(
    alerting_nursery, hub, user, clock, interval_sec, expected_count
):
    await report_cry(hub)
    clock.advance(seconds=interval_sec)

    await report_cry(hub)

    assert len(await list_push_kinds(user)) == expected_count


async def test_concurrent_detections_alert_once(alerting_nursery, hub, user):
    await asyncio.gather(*(report_cry(hub) for _ in range(10)))

    assert await list_push_kinds(user) == ["cry"]


async def test_limit_holds_in_another_process(
    alerting_nursery, hub, settings, adapters, http, inbox
):
    await report_cry(hub)
    await hub.disconnect()

    async with run_server(settings, adapters, http, inbox) as other_server:
        moved_hub = HubClient(other_server, {"token": hub.token, "hubId": hub.id})
        await moved_hub.connect()
        await report_cry(moved_hub)

    assert other_server.context.push_sender.pushes == []


async def test_delayed_detection_is_dropped(alerting_nursery, hub, user, clock):
    await report_cry(hub, clock.now() - timedelta(seconds=21))

    assert await list_push_kinds(user) == []


async def test_remote_that_reconnects_gets_the_same_alert(alerting_nursery, hub, user, clock):
    await report_cry(hub)
    clock.advance(seconds=30)

    alerts = await collect_cry_alerts_on_connect(user)

    [push] = (await user.get("/dev/pushes", params={"to": user.email})).json()
    assert [alert["data"] for alert in alerts] == [push["data"]]


async def test_expired_cry_alert_is_not_resent(alerting_nursery, hub, user, clock):
    await report_cry(hub)

    clock.advance(seconds=60)

    assert await collect_cry_alerts_on_connect(user) == []


async def test_cry_alert_is_not_resent_after_alerts_are_turned_off(alerting_nursery, hub, user):
    await report_cry(hub)

    await update_nursery(alerting_nursery, cryAlertsEnabled=False)

    assert await collect_cry_alerts_on_connect(user) == []


async def test_cry_alert_is_not_resent_to_other_users(server, alerting_nursery, hub):
    await report_cry(hub)

    non_member = await server.sign_in_user()

    assert await collect_cry_alerts_on_connect(non_member) == []


async def test_failed_delivery_does_not_stop_other_members(
    server, alerting_nursery, hub, user, caregiver, monkeypatch
):
    sender = server.context.push_sender
    send = sender.send

    async def fail_for_owner(user_id, *arguments):
        if str(user_id) == user.id:
            raise OSError
        await send(user_id, *arguments)

    monkeypatch.setattr(sender, "send", fail_for_owner)

    await report_cry(hub)

    assert await list_push_kinds(caregiver) == ["cry"]


async def test_test_alert_reaches_only_the_caller(nursery, user, caregiver, remote):
    await user.post(f"{nursery.path}/alerts/test", {})

    alert = await remote.receive("status:alert")

    assert (alert["data"]["kind"], await list_push_kinds(caregiver)) == ("test", [])
