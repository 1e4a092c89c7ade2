from collections.abc import Collection, Iterable
from uuid import UUID

from tiptoe.context import AppContext
from tiptoe.modules.hubs.models import Hub
from tiptoe.modules.hubs.presence import build_hub_status
from tiptoe.modules.hubs.schemas import HubStatusEvent
from tiptoe.modules.hubs.service import load_configs_by_socket


async def push_hub_configs(
    context: AppContext, *, hub_id: UUID | None = None, nursery_ids: Collection[UUID] = ()
) -> None:
    """Sends `hub:config` to the Hub `hub_id` and the Hubs of `nursery_ids`, where connected."""
    statements = context.database.statements
    configs = await load_configs_by_socket(statements, hub_id, nursery_ids, context.now())
    for socket_id, config in configs.items():
        await context.gateway.emit_to_socket(socket_id, "hub:config", config)


async def publish_hub_statuses(context: AppContext, hubs: Iterable[Hub]) -> None:
    now = context.now()
    for hub in hubs:
        if hub.nursery_id:
            event = HubStatusEvent(nursery_id=hub.nursery_id, hub=build_hub_status(hub, now))
            await context.gateway.emit_to_nursery(hub.nursery_id, "hub:status", event)
