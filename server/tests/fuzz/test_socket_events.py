import asyncio
import json

import pytest
import schemathesis
from sqlalchemy import delete, update

from tests.fuzz.generation import (
    OPENAPI_DOCUMENT,
    generate_cases,
    generate_edge_variants,
    replace_ids,
)
from tests.support.clients import HEARTBEAT, IDLE_PLAYBACK
from tiptoe.modules.alerts.jobs import report_hub_faults
from tiptoe.modules.connections.jobs import reset_message_counts
from tiptoe.modules.hubs.jobs import flush_heartbeats
from tiptoe.modules.hubs.models import NO_REVISION, Hub
from tiptoe.modules.rate_limits.models import RateLimitCounter
from tiptoe.realtime.gateway import MAX_MESSAGE_BYTES
from tiptoe.registry import SOCKET_EVENTS

FAILURE_CODES = {"internalError", "serviceUnavailable"}
NOW = "2030-01-15T20:00:00Z"
UUID = "00000000-0000-4000-8000-000000000000"
SIGNAL = {
    "nurseryId": UUID,
    "viewerId": "viewer",
    "peerId": UUID,
    "sdp": "v=0",
    "candidate": {"candidate": "candidate:1", "sdpMid": "0"},
    "reason": "viewerLimit",
}
UPCOMING_START = {
    "id": "start",
    "routineName": "Bedtime",
    "localTime": "2030-01-15T20:00",
    "startsAt": NOW,
    "isSkipped": False,
}
PLAY_START = {"id": UUID, "at": NOW, "type": "playStart", "soundId": "rain", "soundTitle": "Rain"}
# The payloads whose leaves are replaced by edge values. Other events take `SIGNAL`.
VALID_PAYLOADS = {
    "cry:detected": {"detectedAt": NOW},
    "hub:status": HEARTBEAT | {"upcomingStarts": [UPCOMING_START]},
    "insights:upload": {"nurseryId": UUID, "events": [PLAY_START]},
    "monitor:lease": {"viewerIds": ["viewer"]},
    "playback:state": IDLE_PLAYBACK
    | {"status": "playing", "soundTitle": "Rain", "endsAt": NOW, "durationMs": 1.0},
}
SENDERS = [
    pytest.param(event, kind, id=f"{event.name} from {kind}")
    for event in SOCKET_EVENTS
    for kind in sorted(event.allowed_kinds)
]


def is_sendable(payload):
    """A message above the size limit closes its socket, which has a test of its own."""
    is_encodable = isinstance(payload, dict | list | str | int | bytes)
    return is_encodable and len(json.dumps(payload, default=repr)) < MAX_MESSAGE_BYTES - 1000


def generate_payloads(event, ids):
    """Schemathesis generates from operations, so the payload becomes the body of one."""
    schemas = OPENAPI_DOCUMENT["components"]["schemas"]
    content = {
        "application/json": {"schema": schemas.get(event.payload_type.__name__, {"const": {}})}
    }
    operation = {"requestBody": {"required": True, "content": content}, "responses": {}}
    document = OPENAPI_DOCUMENT | {"paths": {"/event": {"post": operation}}}
    cases = generate_cases(schemathesis.openapi.from_dict(document)["/event"]["POST"])
    bodies = [case.body for case in cases if is_sendable(case.body)]
    valid_payload = replace_ids(VALID_PAYLOADS.get(event.name, SIGNAL), ids)
    return [*(replace_ids(body, ids) for body in bodies), *generate_edge_variants(valid_payload)]


async def reset_filters(context):
    """Keeps a payload from being dropped for its rate or for an earlier payload's revision."""
    await reset_message_counts(context)
    async with context.database.connect() as db:
        await db.execute(delete(RateLimitCounter))
        await db.execute(update(Hub).values(reported_revision=NO_REVISION))


async def is_handled(nursery, socket, event_name, payload):
    """What one Hub stores is also read by jobs that serve every Hub. They raise on a failure."""
    context = nursery.owner.server.context
    await reset_filters(context)
    reply = await socket.call(event_name, payload) or {}
    await flush_heartbeats(context)
    await report_hub_faults(context)
    responses = [
        await nursery.owner.get(f"{nursery.path}/{each}") for each in ("state", "insights")
    ]
    return reply.get("code") not in FAILURE_CODES and all(each.is_success for each in responses)


@pytest.mark.parametrize(("event", "kind"), SENDERS)
async def test_any_payload_is_accepted_or_refused(event, kind, paid_nursery, hub, remote):
    socket = {"hub": hub.socket, "user": remote}[kind]
    ids = {"nurseryId": paid_nursery.id, "viewerId": remote.client.get_sid()}
    payloads = await asyncio.to_thread(generate_payloads, event, ids)

    failing = [
        each for each in payloads if not await is_handled(paid_nursery, socket, event.name, each)
    ]

    assert failing == []


@pytest.mark.parametrize("packet", ["", "9", "2", "2{}", "2[]", "2[1]", "3x", '51-["x"', b"\xff"])
async def test_malformed_packet_leaves_the_socket_usable(hub, packet):
    await hub.socket.client.eio.send(packet)

    assert "serverTime" in await hub.socket.call("clock:sync")


@pytest.mark.parametrize(
    "reply", [0, "", [], {}, {"playback": 1}, {"errorCode": "unknown"}, b"\x00"]
)
async def test_malformed_ack_fails_the_command(user, hub, nursery, reply):
    hub.reply = reply

    response = await user.send_command(nursery, {"type": "play"})

    assert response.json()["code"] == "playbackFailed"
