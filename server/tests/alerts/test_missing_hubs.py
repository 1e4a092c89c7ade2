import asyncio

import pytest

from tests.support.alerts import collect_alerts_on_connect, list_push_kinds, update_nursery
from tiptoe.modules.alerts.faults import SETUP_GRACE_PERIOD
from tiptoe.modules.alerts.jobs import report_hub_faults

pytestmark = pytest.mark.usefixtures("disable_scheduled_jobs")


@pytest.fixture
async def alerting_nursery(nursery, clock):
    await update_nursery(nursery, cryAlertsEnabled=True)
    clock.advance(seconds=SETUP_GRACE_PERIOD.total_seconds())
    return nursery


async def unpair_and_check(hub):
    (await hub.post("/pair/unpair")).raise_for_status()
    await report_hub_faults(hub.server.context)


@pytest.mark.parametrize("path", ["/pair/unpair", "/auth/sign-out"])
async def test_hub_that_leaves_alerts_each_member_once(
    server, alerting_nursery, hub, user, caregiver, path
):
    await hub.post(path)

    await asyncio.gather(*(report_hub_faults(server.context) for _ in range(3)))

    assert [await list_push_kinds(each) for each in (user, caregiver)] == [["hubMissing"]] * 2


async def test_removed_hub_alerts_a_caregiver(server, alerting_nursery, user, caregiver):
    await user.request("DELETE", f"{alerting_nursery.path}/hub")

    await report_hub_faults(server.context)

    assert await list_push_kinds(caregiver) == ["hubMissing"]


async def test_replaced_hub_raises_no_alert(server, alerting_nursery, user):
    await user.pair(await server.connect_hub(), nurseryId=alerting_nursery.id)

    await report_hub_faults(server.context)

    assert await list_push_kinds(user) == []


async def test_unpairing_raises_no_alert_while_cry_alerts_are_off(nursery, hub, user):
    await unpair_and_check(hub)

    assert await list_push_kinds(user) == []


async def test_turning_cry_alerts_on_without_a_hub_raises_no_alert_at_once(
    server, nursery, hub, user
):
    await unpair_and_check(hub)
    await update_nursery(nursery, cryAlertsEnabled=True)

    await report_hub_faults(server.context)

    assert await list_push_kinds(user) == []


async def test_second_unpairing_alerts_again(server, alerting_nursery, hub, user):
    await unpair_and_check(hub)
    second_hub = await server.connect_hub()
    await user.pair(second_hub, nurseryId=alerting_nursery.id)
    await report_hub_faults(server.context)

    await unpair_and_check(second_hub)

    assert await list_push_kinds(user) == ["hubMissing", "hubMissing"]


async def test_remote_that_connects_later_gets_the_same_alert(alerting_nursery, hub, user):
    await unpair_and_check(hub)

    alerts = await collect_alerts_on_connect(user)

    [push] = (await user.get("/dev/pushes", params={"to": user.email})).json()
    assert [alert["data"] for alert in alerts] == [push["data"]]


async def test_alert_is_not_resent_once_a_hub_is_paired(server, alerting_nursery, hub, user):
    await unpair_and_check(hub)

    await user.pair(await server.connect_hub(), nurseryId=alerting_nursery.id)

    assert await collect_alerts_on_connect(user) == []


async def test_alert_is_not_resent_to_a_non_member(server, alerting_nursery, hub):
    await unpair_and_check(hub)

    assert await collect_alerts_on_connect(await server.sign_in_user()) == []
