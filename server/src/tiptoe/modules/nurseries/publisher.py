"""Tells Remotes and Hubs about changes. Call these after the commit, with no session open."""

from uuid import UUID

from sqlalchemy import select

from tiptoe.context import AppContext
from tiptoe.core.schemas import Schema
from tiptoe.modules.auth.models import AuthSession
from tiptoe.modules.connections.service import list_socket_ids
from tiptoe.modules.hubs.publisher import push_hub_configs
from tiptoe.modules.hubs.schemas import HubStatusEvent
from tiptoe.modules.hubs.service import find_nursery_hub
from tiptoe.modules.nurseries.models import Nursery
from tiptoe.modules.nurseries.schemas import NurseryChangedEvent, NurseryState
from tiptoe.modules.nurseries.service import build_state
from tiptoe.modules.playback.schemas import PlaybackStateEvent

# A change of the catalog reaches every Nursery, and their configs would block the process at once.
CHANGE_BATCH_SIZE = 100


def build_snapshot_events(nursery_id: UUID, state: NurseryState) -> dict[str, Schema]:
    return {
        "hub:status": HubStatusEvent(nursery_id=nursery_id, hub=state.hub),
        "playback:state": PlaybackStateEvent(
            nursery_id=nursery_id, playback=state.playback, server_time=state.server_time
        ),
    }


async def subscribe_member(context: AppContext, user_id: UUID, nursery_id: UUID) -> None:
    """Adds a new member's open sockets to the Nursery's room."""
    async with context.database.connect() as db:
        socket_ids = await list_socket_ids(db, AuthSession.user_id == user_id)
    for socket_id in socket_ids:
        await context.gateway.enter_room(socket_id, nursery_id)


async def publish_nursery_change(context: AppContext, *nursery_ids: UUID) -> None:
    """Makes Remotes refetch the Nurseries, and sends their Hubs a new config."""
    for start_index in range(0, len(nursery_ids), CHANGE_BATCH_SIZE):
        batch = nursery_ids[start_index : start_index + CHANGE_BATCH_SIZE]
        for nursery_id in batch:
            event = NurseryChangedEvent(nursery_id=nursery_id)
            await context.gateway.emit_to_nursery(nursery_id, "nursery:changed", event)
        await push_hub_configs(context, nursery_ids=batch)


async def publish_hub_change(context: AppContext, nursery_id: UUID) -> None:
    """Announces that the Nursery gained or lost its Hub, with a snapshot of the new state."""
    async with context.database.connect() as db:
        hub = await find_nursery_hub(db, nursery_id)
    for name, event in build_snapshot_events(nursery_id, build_state(hub, context.now())).items():
        await context.gateway.emit_to_nursery(nursery_id, name, event)
    await publish_nursery_change(context, nursery_id)


async def publish_plan_change(context: AppContext, *owner_ids: UUID) -> None:
    """Announces new plan limits in every Nursery of these owners."""
    if not owner_ids:
        return
    async with context.database.connect() as db:
        nursery_ids = await db.scalars(select(Nursery.id).where(Nursery.owner_id.in_(owner_ids)))
    await publish_nursery_change(context, *nursery_ids)
