from datetime import timedelta

from fastapi import APIRouter

from tiptoe.context import ContextDep
from tiptoe.modules.auth.dependencies import UserIdDep
from tiptoe.modules.hubs.models import Hub
from tiptoe.modules.hubs.publisher import push_hub_configs
from tiptoe.modules.members.publisher import disconnect_former_members
from tiptoe.modules.members.service import delete_memberships
from tiptoe.modules.nurseries import service
from tiptoe.modules.nurseries.access import authorize_user, list_accesses
from tiptoe.modules.nurseries.dependencies import MemberDep, MemberOrExtensionDep, OwnerDep
from tiptoe.modules.nurseries.models import Membership
from tiptoe.modules.nurseries.publisher import publish_hub_change, publish_nursery_change
from tiptoe.modules.nurseries.schemas import NurseryDetails, NurseryState, NurseryUpdate
from tiptoe.modules.rate_limits.service import RateLimit, enforce_rate_limit

UPDATES_PER_USER = RateLimit("nursery-updates-per-user", 120, timedelta(minutes=1))

router = APIRouter(prefix="/nurseries", tags=["nurseries"])


@router.get("")
async def list_nurseries(context: ContextDep, user_id: UserIdDep) -> list[NurseryDetails]:
    async with context.database.connect() as db:
        accesses = await list_accesses(db, user_id, context.now())
    return [service.build_details(access) for access in accesses]


@router.patch("/{nurseryId}")
async def update_nursery(
    context: ContextDep, access: MemberDep, body: NurseryUpdate
) -> NurseryDetails:
    await enforce_rate_limit(context, UPDATES_PER_USER, access.user_id)
    async with context.database.begin() as db:
        await service.update_nursery(db, access, body, context.now())
        updated_access = await authorize_user(db, access.user_id, access.nursery.id, context.now())
    await publish_nursery_change(context, access.nursery.id)
    return service.build_details(updated_access)


@router.get("/{nurseryId}/state")
async def get_nursery_state(context: ContextDep, access: MemberOrExtensionDep) -> NurseryState:
    return service.build_state(access.hub, context.now())


@router.delete("/{nurseryId}", status_code=204)
async def delete_nursery(context: ContextDep, access: OwnerDep) -> None:
    """Its Hub finishes the sound that is playing, then shows a pairing code."""
    nursery_id = access.nursery.id
    async with context.database.begin() as db:
        await service.lock_owner(db, access.user_id)
        await service.lock_nursery(db, nursery_id)
        socket_ids = await delete_memberships(db, Membership.nursery_id == nursery_id)
        hub_id = await service.delete_nursery(db, nursery_id)
    await disconnect_former_members(context, socket_ids, nursery_id)
    await push_hub_configs(context, hub_id=hub_id)


@router.delete("/{nurseryId}/hub", status_code=204)
async def revoke_hub(context: ContextDep, access: OwnerDep) -> None:
    """Ends the Hub's session, online or not. The Nursery keeps its settings and members."""
    async with context.database.begin() as db:
        socket_ids = await service.revoke_hubs(db, Hub.nursery_id == access.nursery.id)
    await context.gateway.disconnect(socket_ids)
    await publish_hub_change(context, access.nursery.id)
