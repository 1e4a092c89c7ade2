"""Who gets past the access check of each route and socket event. One line adds one.

A line is `name: callers`, or `name: (callers, body)` when the body is validated before the check.
`{nurseryId}` is the id of the owner's Nursery, in a path or a body. Any other path parameter is an
id that names nothing: each module's own tests cover access to one user's objects.
"""

from tests.support.clients import HEARTBEAT, IDLE_PLAYBACK

ADMIN_ONLY = set()
OWNER = {"owner"}
MEMBERS = OWNER | {"caregiver"}
USERS = MEMBERS | {"non_member"}
OWN_HUB = {"own_hub"}
HUBS = OWN_HUB | {"other_hub"}
SIGNED_IN = USERS | HUBS
# The extension token of the owner's session.
EXTENSION = {"extension"}
PUBLIC = SIGNED_IN | EXTENSION | {"anonymous"}

ROUTE_RULES = {
    "GET /health/live": PUBLIC,
    "GET /health/ready": PUBLIC,
    "POST /auth/email/request": PUBLIC,
    "POST /auth/email/verify": PUBLIC,
    "POST /auth/device": PUBLIC,
    "POST /auth/extension": USERS,
    "POST /auth/sign-out": SIGNED_IN,
    "POST /auth/platform/nonce": PUBLIC,
    "POST /auth/platform": PUBLIC,
    "GET /entitlements/stores": USERS,
    "POST /entitlements/verify": USERS,
    "POST /store-notifications/{store}": PUBLIC,
    "GET /me": USERS,
    "PATCH /me": USERS,
    "DELETE /me": USERS,
    "DELETE /me/sessions": USERS,
    "POST /pair/code": HUBS,
    "POST /pair/claim": USERS,
    "GET /pair/claims/{claimId}": USERS,
    "POST /pair/claims/{claimId}/decision": HUBS,
    "POST /pair/unpair": HUBS,
    "GET /nurseries": USERS,
    "PATCH /nurseries/{nurseryId}": (MEMBERS, {"fadeSec": 30}),
    "DELETE /nurseries/{nurseryId}": OWNER,
    "DELETE /nurseries/{nurseryId}/hub": OWNER,
    "GET /nurseries/{nurseryId}/state": MEMBERS | EXTENSION,
    "POST /nurseries/{nurseryId}/commands": MEMBERS | EXTENSION,
    "GET /nurseries/{nurseryId}/members": OWNER,
    "DELETE /nurseries/{nurseryId}/members/{userId}": OWNER,
    "POST /nurseries/{nurseryId}/leave": MEMBERS,
    "GET /nurseries/{nurseryId}/invites": OWNER,
    "DELETE /nurseries/{nurseryId}/invites/{inviteId}": OWNER,
    "POST /nurseries/{nurseryId}/alerts/test": (MEMBERS, {}),
    "GET /nurseries/{nurseryId}/insights": OWNER,
    "DELETE /nurseries/{nurseryId}/insights": OWNER,
    "PUT /push/device-token": USERS,
    "POST /invites": (OWNER, {"nurseryId": "{nurseryId}", "code": "ABCDEFGH"}),
    "POST /invites/redeem": USERS,
    "GET /join": PUBLIC,
    "GET /nurseries/{nurseryId}/routines": MEMBERS,
    "POST /nurseries/{nurseryId}/routines": MEMBERS,
    "PUT /nurseries/{nurseryId}/routines/{routineId}": MEMBERS,
    "DELETE /nurseries/{nurseryId}/routines/{routineId}": MEMBERS,
    "PUT /nurseries/{nurseryId}/go-to-sound": MEMBERS,
    "POST /nurseries/{nurseryId}/bedtime-check": MEMBERS,
    "GET /nurseries/{nurseryId}/music": MEMBERS,
    "GET /terms": PUBLIC,
    "GET /privacy": PUBLIC,
    "GET /sounds": SIGNED_IN,
    "GET /sounds/{soundId}": SIGNED_IN,
    "GET /sounds/{soundId}/audio": PUBLIC,
    "PATCH /sounds/{soundId}": USERS,
    "DELETE /sounds/{soundId}": USERS,
    "POST /admin/sounds": ADMIN_ONLY,
    "DELETE /admin/sounds/{soundId}": ADMIN_ONLY,
    "POST /generations": USERS,
    "GET /generations": USERS,
    "GET /generations/{generationId}": USERS,
}

MONITOR_SIGNAL = {
    "nurseryId": "{nurseryId}",
    "viewerId": "unknown",
    "peerId": "00000000-0000-4000-8000-000000000000",
    "sdp": "v=0",
    "candidate": {"candidate": "", "sdpMid": "0"},
    "reason": "viewerLimit",
}

EVENT_RULES = {
    "clock:sync": SIGNED_IN,
    "hub:status": (HUBS, HEARTBEAT),
    "cry:detected": (HUBS, {"detectedAt": "2030-01-15T20:00:00Z"}),
    "insights:upload": (HUBS, {"nurseryId": "{nurseryId}", "events": []}),
    "monitor:join": (MEMBERS, {"nurseryId": "{nurseryId}"}),
    "monitor:offer": (MEMBERS, MONITOR_SIGNAL),
    "monitor:ice": (MEMBERS, MONITOR_SIGNAL),
    # No Hub may reach a `viewerId` that is not a member's socket.
    "monitor:answer": (set(), MONITOR_SIGNAL),
    "monitor:refusal": (set(), MONITOR_SIGNAL),
    "monitor:lease": (HUBS, {"viewerIds": []}),
    "playback:state": (HUBS, IDLE_PLAYBACK),
}
