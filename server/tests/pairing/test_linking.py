import asyncio

from tests.support.clients import get_error_code


async def test_claim_creates_nursery_owned_by_claimant(user, hub):
    response = await user.claim(await hub.reserve_code(), "Nursery A")

    nursery = response.json()["nursery"]
    assert (nursery["name"], nursery["role"], nursery["hasHub"]) == ("Nursery A", "owner", True)
    assert (await user.get("/nurseries")).json() == [nursery]


async def test_open_remote_sees_new_hub_online_with_battery(user, hub):
    remote = await user.open_socket()
    await hub.send_heartbeat(batteryPct=64)

    nursery = await user.pair(hub)

    event = await remote.receive("hub:status", lambda event: event["hub"]["batteryPct"] == 64)
    assert (event["nurseryId"], event["hub"]["online"]) == (nursery.id, True)


async def test_concurrent_claims_link_hub_once(server, hub):
    users = [await server.sign_in_user() for _ in range(3)]
    code = await hub.reserve_code()

    responses = await asyncio.gather(*(user.claim(code) for user in users))

    assert sorted(response.status_code for response in responses) == [200, 400, 400]


async def test_free_plan_refuses_second_nursery(server, nursery):
    second_hub = await server.connect_hub()

    response = await nursery.owner.claim(await second_hub.reserve_code())

    assert get_error_code(response) == "nurseryLimitReached"


async def test_concurrent_claims_stop_at_paid_limit(server, user):
    await user.set_entitlement("lifetime")
    codes = [await (await server.connect_hub()).reserve_code() for _ in range(7)]

    await asyncio.gather(*(user.claim(code) for code in codes))

    assert len((await user.get("/nurseries")).json()) == 5


async def test_caregiver_membership_does_not_count_towards_limit(server, caregiver):
    own_hub = await server.connect_hub()

    response = await caregiver.claim(await own_hub.reserve_code())

    assert response.json()["status"] == "linked"


async def test_unpair_tells_hub(hub, nursery):
    await hub.post("/pair/unpair")

    assert (await hub.socket.receive("hub:config"))["nursery"] is None


async def test_unpair_clears_state_on_remotes(hub, remote):
    await hub.post("/pair/unpair")

    assert (await remote.receive("hub:status"))["hub"] is None
    assert (await remote.receive("playback:state"))["playback"] is None


async def test_new_hub_attaches_to_vacant_nursery_with_its_settings(server, user, hub, nursery):
    await user.patch(nursery.path, {"fadeSec": 120})
    await hub.post("/pair/unpair")

    await user.pair(await server.connect_hub(), nurseryId=nursery.id)

    [details] = (await user.get("/nurseries")).json()
    assert (details["id"], details["fadeSec"], details["hasHub"]) == (nursery.id, 120, True)


async def test_caregiver_cannot_attach_hub(caregiver, hub, nursery):
    await hub.post("/pair/unpair")

    response = await caregiver.claim(await hub.reserve_code(), nurseryId=nursery.id)

    assert get_error_code(response) == "ownerRequired"
