from tiptoe.modules.hubs.jobs import announce_offline_hubs


def is_offline(event):
    return not event["hub"]["online"]


async def test_heartbeat_is_relayed_to_remotes(hub, remote):
    await hub.send_heartbeat(batteryPct=15, charging=False, output="bluetooth", isMuted=True)

    status = (await remote.receive("hub:status"))["hub"]

    assert status == {
        "hubId": hub.id,
        "online": True,
        "lastSeenAt": "2030-01-15T20:00:00Z",
        "platform": "phone",
        "batteryPct": 15,
        "charging": False,
        "output": "bluetooth",
        "isMuted": True,
        "isDucked": False,
        "isCameraAvailable": False,
        "isMicrophoneAvailable": False,
        "cryDetection": "off",
        "autoSoothe": "off",
        "upcomingStarts": [],
    }


async def test_heartbeats_of_one_batch_reach_their_own_nurseries(server, user, hub, remote):
    await user.set_entitlement("lifetime")
    second = await user.pair(await server.connect_hub())
    await remote.discard_events()

    await hub.send_heartbeat(batteryPct=11)
    await second.hub.send_heartbeat(batteryPct=22)

    events = [await remote.receive("hub:status") for _ in range(2)]
    levels = {event["hub"]["hubId"]: event["hub"]["batteryPct"] for event in events}
    assert levels == {hub.id: 11, second.hub.id: 22}


async def test_hub_is_online_for_30_seconds_after_heartbeat(user, hub, nursery, remote, clock):
    clock.advance(seconds=20)
    await hub.send_heartbeat()
    await remote.receive("hub:status")

    clock.advance(seconds=30)

    assert (await user.get_state(nursery))["hub"]["online"] is True


async def test_hub_is_offline_after_30_silent_seconds(user, nursery, clock):
    clock.advance(seconds=31)

    assert (await user.get_state(nursery))["hub"]["online"] is False


async def test_offline_hub_is_announced_once(server, remote, clock):
    clock.advance(seconds=31)

    await announce_offline_hubs(server.context)
    await remote.receive("hub:status", is_offline)
    await announce_offline_hubs(server.context)

    await remote.call("clock:sync")
    assert len(remote.events["hub:status"]) == 1


async def test_heartbeat_brings_offline_hub_back(server, hub, remote, clock):
    clock.advance(seconds=31)
    await announce_offline_hubs(server.context)
    await remote.receive("hub:status", is_offline)

    await hub.send_heartbeat()

    assert (await remote.receive("hub:status"))["hub"]["online"] is True


async def test_invalid_heartbeat_is_refused(hub):
    reply = await hub.send_heartbeat(batteryPct=101)

    assert (reply["code"], list(reply["details"])) == ("invalidRequest", ["batteryPct"])
