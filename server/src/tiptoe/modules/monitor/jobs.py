from tiptoe.context import AppContext
from tiptoe.modules.monitor.schemas import MonitorRevocation
from tiptoe.modules.nurseries.access import find_reachable_hubs
from tiptoe.scheduler import Job


async def revoke_viewers(context: AppContext) -> None:
    """Tells this process's Hubs which viewers have lost their socket, session or membership.

    One query covers every cause, so the code that removes access needs no knowledge of the monitor.
    """
    viewers = context.monitor_viewers.copy()
    if not viewers:
        return
    async with context.database.connect() as db:
        authorized = await find_reachable_hubs(db, [viewer_id for viewer_id, _ in viewers])
    for viewer_id, hub_socket_id in viewers:
        hub = context.gateway.connections.get(hub_socket_id)
        if hub and (viewer_id, hub.principal.subject_id) in authorized:
            continue
        context.monitor_viewers.discard((viewer_id, hub_socket_id))
        revocation = MonitorRevocation(viewer_id=viewer_id)
        await context.gateway.emit_to_socket(hub_socket_id, "monitor:revoke", revocation)


JOBS = [Job(revoke_viewers, interval_sec=0.5, is_exclusive=False)]
