from datetime import timedelta

from tiptoe.context import AppContext
from tiptoe.core.database import UNAVAILABLE_ERRORS
from tiptoe.modules.hubs import presence
from tiptoe.modules.hubs.publisher import publish_hub_statuses
from tiptoe.modules.hubs.service import delete_unpaired_hubs
from tiptoe.scheduler import Job

UNPAIRED_HUB_RETENTION = timedelta(days=7)


async def flush_heartbeats(context: AppContext) -> None:
    """Stores this process's pending heartbeats with one statement, then relays them."""
    if not context.pending_heartbeats:
        return
    heartbeats = context.pending_heartbeats.copy()
    context.pending_heartbeats.clear()
    try:
        await presence.store_heartbeats(context.database.statements, heartbeats)
        # Read after the commit: a Remote that connects later finds the heartbeat in its snapshot.
        hubs = await presence.load_hubs_with_remotes(context.database.statements, heartbeats)
    except UNAVAILABLE_ERRORS:
        # Kept, so that the Hubs are online from the moment that the database returns.
        context.pending_heartbeats.update(heartbeats | context.pending_heartbeats)
        raise
    await publish_hub_statuses(context, hubs)


async def announce_offline_hubs(context: AppContext) -> None:
    """Runs in every process, since each sees its own outages. A Hub is claimed by one."""
    try:
        await context.database.check_connection()
    except UNAVAILABLE_ERRORS:
        context.uptime.record_interruption(context.now())
        raise
    now = context.now()
    # After a restart, a database outage or an overload, Hubs get the whole timeout to report again.
    if now - context.uptime.last_interruption_at <= presence.OFFLINE_TIMEOUT:
        return
    async with context.database.connect() as db:
        hubs = await presence.mark_silent_hubs_offline(db, now)
    await publish_hub_statuses(context, hubs)


async def delete_abandoned_hubs(context: AppContext) -> None:
    async with context.database.connect() as db:
        await delete_unpaired_hubs(db, seen_before=context.now() - UNPAIRED_HUB_RETENTION)


JOBS = [
    Job(flush_heartbeats, interval_sec=0.25, is_exclusive=False),
    Job(announce_offline_hubs, interval_sec=2, is_exclusive=False),
    Job(delete_abandoned_hubs, interval_sec=3600),
]
