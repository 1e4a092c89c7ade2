from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from tiptoe.context import AppContext, ContextDep
from tiptoe.modules.members import service
from tiptoe.modules.members.publisher import disconnect_former_members
from tiptoe.modules.members.schemas import Member
from tiptoe.modules.nurseries.dependencies import MemberDep, OwnerDep
from tiptoe.modules.nurseries.models import Nursery
from tiptoe.modules.nurseries.publisher import publish_nursery_change

router = APIRouter(prefix="/nurseries/{nurseryId}", tags=["members"])


async def _end_membership(context: AppContext, nursery: Nursery, user_id: UUID) -> None:
    async with context.database.begin() as db:
        socket_ids = await service.remove_caregiver(db, nursery, user_id)
    await disconnect_former_members(context, socket_ids, nursery.id)
    await publish_nursery_change(context, nursery.id)


@router.get("/members")
async def list_members(context: ContextDep, access: OwnerDep) -> list[Member]:
    async with context.database.connect() as db:
        return await service.list_members(db, access.nursery.id)


@router.delete("/members/{userId}", status_code=204)
async def remove_member(
    context: ContextDep, access: OwnerDep, user_id: Annotated[UUID, Path(alias="userId")]
) -> None:
    await _end_membership(context, access.nursery, user_id)


@router.post("/leave", status_code=204)
async def leave_nursery(context: ContextDep, access: MemberDep) -> None:
    await _end_membership(context, access.nursery, access.user_id)
