from uuid import UUID, uuid4

import pytest
from sqlalchemy import delete

from tiptoe.modules.nurseries.models import Membership

PEER_ID = str(uuid4())
CANDIDATE = {"candidate": "candidate:1 1 udp 1 127.0.0.1 5000 typ host", "sdpMid": "0"}


def describe_peer(socket):
    return {"viewerId": socket.client.get_sid(), "peerId": PEER_ID}


async def send_offer(socket, nursery, sdp="offer"):
    return await socket.call(
        "monitor:offer", {"nurseryId": nursery.id, "peerId": PEER_ID, "sdp": sdp}
    )


async def send_answer(hub, socket):
    return await hub.socket.call("monitor:answer", describe_peer(socket) | {"sdp": "answer"})


async def remove_member(server, member):
    async with server.context.database.begin() as db:
        await db.execute(delete(Membership).where(Membership.user_id == UUID(member.id)))


@pytest.fixture
async def viewer(caregiver):
    return await caregiver.open_socket()


@pytest.fixture
async def non_member(server):
    """The socket of another Nursery's owner."""
    user = await server.sign_in_user()
    await user.pair(await server.connect_hub())
    return await user.open_socket()


async def test_offer_reaches_the_hub_with_the_viewers_name(nursery, hub, caregiver, viewer):
    name = (await caregiver.get("/me")).json()["displayName"]

    await send_offer(viewer, nursery)

    assert await hub.socket.receive("monitor:offer") == describe_peer(viewer) | {
        "viewerName": name,
        "isWatching": False,
        "sdp": "offer",
        "iceServers": [],
    }


async def test_answer_reaches_no_other_member(hub, viewer, remote):
    await send_answer(hub, viewer)

    assert (await viewer.receive("monitor:answer"))["sdp"] == "answer"
    await remote.call("clock:sync")
    assert remote.events["monitor:answer"] == []


async def test_refusal_reaches_the_viewer(hub, viewer):
    await hub.socket.call("monitor:refusal", describe_peer(viewer) | {"reason": "viewerLimit"})

    assert (await viewer.receive("monitor:refusal"))["reason"] == "viewerLimit"


async def test_hub_candidate_reaches_the_viewer(hub, viewer):
    await hub.socket.call("monitor:ice", describe_peer(viewer) | {"candidate": CANDIDATE})

    assert (await viewer.receive("monitor:ice"))["candidate"] == CANDIDATE


async def test_remote_candidate_carries_the_senders_own_id(nursery, hub, viewer, remote):
    ice = describe_peer(remote) | {"nurseryId": nursery.id, "candidate": CANDIDATE}

    await viewer.call("monitor:ice", ice)

    assert (await hub.socket.receive("monitor:ice"))["viewerId"] == viewer.client.get_sid()


async def test_candidate_requires_a_recipient(viewer):
    reply = await viewer.call("monitor:ice", {"peerId": PEER_ID, "candidate": CANDIDATE})

    assert reply["code"] == "invalidRequest"


@pytest.mark.parametrize("event_name", ["monitor:join", "monitor:offer", "monitor:ice"])
async def test_message_from_a_removed_member_is_refused(
    server, nursery, caregiver, viewer, event_name
):
    await remove_member(server, caregiver)
    message = {"nurseryId": nursery.id, "peerId": PEER_ID, "sdp": "offer", "candidate": CANDIDATE}

    reply = await viewer.call(event_name, message)

    assert reply["code"] == "nurseryNotFound"


async def test_hub_cannot_answer_a_member_of_another_nursery(nursery, hub, non_member):
    assert (await send_answer(hub, non_member))["code"] == "forbidden"


async def test_offer_to_a_disconnected_hub_fails_at_once(nursery, hub, viewer):
    await hub.disconnect()

    assert (await send_offer(viewer, nursery))["code"] == "hubUnreachable"


async def test_oversized_offer_is_refused(nursery, viewer):
    assert (await send_offer(viewer, nursery, sdp="x" * 40_000))["code"] == "invalidRequest"


async def test_lease_is_renewed_for_members_only(hub, viewer, non_member):
    viewer_ids = [viewer.client.get_sid(), non_member.client.get_sid()]

    reply = await hub.socket.call("monitor:lease", {"viewerIds": viewer_ids})

    assert reply == {"viewerIds": viewer_ids[:1]}


async def test_removed_member_is_revoked(server, hub, caregiver, viewer):
    await send_answer(hub, viewer)
    viewer_id = viewer.client.get_sid()

    await remove_member(server, caregiver)

    assert await hub.socket.receive("monitor:revoke") == {"viewerId": viewer_id}


async def test_signed_out_viewer_is_revoked(hub, caregiver, viewer):
    await send_answer(hub, viewer)
    viewer_id = viewer.client.get_sid()

    await caregiver.post("/auth/sign-out")

    assert await hub.socket.receive("monitor:revoke") == {"viewerId": viewer_id}


async def test_only_the_viewer_who_left_is_revoked(hub, viewer, remote):
    await send_answer(hub, remote)
    await send_answer(hub, viewer)
    viewer_id = viewer.client.get_sid()

    await viewer.close()

    await hub.socket.receive("monitor:revoke")
    await hub.socket.call("clock:sync")
    assert hub.socket.events["monitor:revoke"] == [{"viewerId": viewer_id}]
