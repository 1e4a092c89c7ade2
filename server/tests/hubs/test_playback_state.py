async def test_hub_side_pause_reaches_remotes(hub, remote):
    await hub.report_playback(status="paused", pausedBy="hub", remainingMs=600_000)

    playback = (await remote.receive("playback:state"))["playback"]

    assert (playback["pausedBy"], playback["remainingMs"]) == ("hub", 600_000)


async def test_older_revision_is_ignored(user, hub, nursery):
    await hub.report_playback(revision=5, status="paused")

    await hub.report_playback(revision=4, status="playing")

    assert (await user.get_state(nursery))["playback"]["status"] == "paused"


async def test_repeated_report_is_published_once(hub, remote):
    await hub.report_playback(revision=5)

    await hub.report_playback(revision=5)

    await remote.call("clock:sync")
    assert len(remote.events["playback:state"]) == 1


async def test_same_revision_with_corrected_time_is_stored(user, hub, nursery):
    await hub.report_playback(revision=5, endsAt="2030-01-15T20:30:00Z")

    await hub.report_playback(revision=5, endsAt="2030-01-15T20:01:00Z")

    assert (await user.get_state(nursery))["playback"]["endsAt"] == "2030-01-15T20:01:00Z"


async def test_snapshot_of_reinstalled_hub_wins(hub, remote):
    await hub.report_playback(revision=500, status="playing")
    previous = (await remote.receive("playback:state"))["playback"]
    await hub.disconnect()
    await hub.connect()

    await hub.report_playback(revision=0, status="idle")

    current = (await remote.receive("playback:state"))["playback"]
    assert current["status"] == "idle"
    assert current["revision"] > previous["revision"]


async def test_snapshot_of_replacement_hub_wins(server, user, hub, nursery, clock):
    replacement = await server.connect_hub()
    await replacement.report_playback(revision=0, status="idle")
    await hub.report_playback(revision=500, status="playing")
    previous = (await user.get_state(nursery))["playback"]
    await hub.post("/pair/unpair")
    clock.advance(seconds=1)

    await user.pair(replacement, nurseryId=nursery.id)

    current = (await user.get_state(nursery))["playback"]
    assert current["status"] == "idle"
    assert current["revision"] > previous["revision"]


async def test_unpaired_hub_no_longer_reaches_nursery(hub, remote):
    await hub.post("/pair/unpair")
    await remote.discard_events()

    await hub.report_playback(status="playing")

    await remote.call("clock:sync")
    assert remote.events["playback:state"] == []
