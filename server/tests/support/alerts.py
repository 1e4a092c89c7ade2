async def update_nursery(nursery, **changes):
    (await nursery.owner.patch(nursery.path, changes)).raise_for_status()


async def report_cry(hub, detected_at=None):
    detected_at = detected_at or hub.server.context.now()
    return await hub.socket.call("cry:detected", {"detectedAt": detected_at.isoformat()})


async def list_push_kinds(user):
    response = await user.get("/dev/pushes", params={"to": user.email})
    return [push["data"]["kind"] for push in response.raise_for_status().json()]


async def collect_alerts_on_connect(user):
    socket = await user.open_socket()
    await socket.call("clock:sync")
    return socket.events["status:alert"]
