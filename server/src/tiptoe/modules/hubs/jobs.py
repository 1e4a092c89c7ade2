from tiptoe.context import AppContext
from tiptoe.modules.hubs import presence
from tiptoe.modules.hubs.publisher import publish_hub_statuses
from tiptoe.scheduler import Job


async def flush_heartbeats(context: AppContext) -> None:
    """Stores this process's pending heartbeats with one statement, then relays them."""
    if not context.pending_heartbeats:
        return
    heartbeats = context.pending_heartbeats.copy()
    context.pending_heartbeats.clear()
    async with context.database.connect() as db:
        hubs = await presence.store_heartbeats(db, heartbeats)
    await publish_hub_statuses(context, hubs)


async def announce_offline_hubs(context: AppContext) -> None:
    now = context.now()
    # After a server restart, Hubs get the whole timeout to reconnect.
    if now - context.started_at <= presence.OFFLINE_TIMEOUT:
        return
    async with context.database.connect() as db:
        hubs = await presence.mark_silent_hubs_offline(db, now)
    await publish_hub_statuses(context, hubs)


JOBS = [
    Job(flush_heartbeats, interval_sec=0.25, is_exclusive=False),
    Job(announce_offline_hubs, interval_sec=2),
]
