from collections.abc import Collection
from uuid import UUID

from tiptoe.context import AppContext
from tiptoe.modules.nurseries.schemas import NurseryChangedEvent


async def disconnect_former_members(
    context: AppContext, socket_ids: Collection[str], *nursery_ids: UUID
) -> None:
    """Their Remotes drop the Nurseries at once, and reconnect into the rooms that remain."""
    for nursery_id in nursery_ids:
        event = NurseryChangedEvent(nursery_id=nursery_id)
        for socket_id in socket_ids:
            await context.gateway.emit_to_socket(socket_id, "nursery:changed", event)
    await context.gateway.disconnect(socket_ids)
