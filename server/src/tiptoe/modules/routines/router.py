from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from tiptoe.context import ContextDep
from tiptoe.modules.nurseries.dependencies import MemberDep
from tiptoe.modules.nurseries.publisher import publish_nursery_change
from tiptoe.modules.rate_limits.service import RateLimit, enforce_rate_limit
from tiptoe.modules.routines import service
from tiptoe.modules.routines.queries import load_routines_by_nursery
from tiptoe.modules.routines.schemas import (
    GoToSoundUpdate,
    RoutineCreation,
    RoutineDetails,
    RoutineFields,
)

CHANGES_PER_USER = RateLimit("routine-changes-per-user", 120, timedelta(minutes=1))

RoutineIdPath = Annotated[UUID, Path(alias="routineId")]

router = APIRouter(prefix="/nurseries/{nurseryId}", tags=["routines"])


@router.get("/routines")
async def list_routines(context: ContextDep, access: MemberDep) -> list[RoutineDetails]:
    statements = context.database.statements
    routines_by_nursery = await load_routines_by_nursery(statements, [access.nursery.id])
    return routines_by_nursery[access.nursery.id]


@router.post("/routines", status_code=201)
async def create_routine(
    context: ContextDep, access: MemberDep, body: RoutineCreation
) -> RoutineDetails:
    """A Nursery may have 50 routines."""
    await enforce_rate_limit(context, CHANGES_PER_USER, access.user_id)
    async with context.database.begin() as db:
        routine = await service.create_routine(db, access.nursery.id, body, context.now())
    await publish_nursery_change(context, access.nursery.id)
    return RoutineDetails.model_validate(routine)


@router.put("/routines/{routineId}")
async def update_routine(
    context: ContextDep, access: MemberDep, routine_id: RoutineIdPath, body: RoutineFields
) -> RoutineDetails:
    await enforce_rate_limit(context, CHANGES_PER_USER, access.user_id)
    async with context.database.begin() as db:
        routine = await service.update_routine(db, access.nursery.id, routine_id, body)
    await publish_nursery_change(context, access.nursery.id)
    return RoutineDetails.model_validate(routine)


@router.delete("/routines/{routineId}", status_code=204)
async def delete_routine(context: ContextDep, access: MemberDep, routine_id: RoutineIdPath) -> None:
    """Deleting a routine that is already gone succeeds."""
    await enforce_rate_limit(context, CHANGES_PER_USER, access.user_id)
    async with context.database.connect() as db:
        await service.delete_routine(db, access.nursery.id, routine_id)
    await publish_nursery_change(context, access.nursery.id)


@router.put("/go-to-sound", status_code=204)
async def set_go_to_sound(context: ContextDep, access: MemberDep, body: GoToSoundUpdate) -> None:
    await enforce_rate_limit(context, CHANGES_PER_USER, access.user_id)
    async with context.database.connect() as db:
        await service.set_go_to_sound(db, access.nursery.id, body.sound_id)
    await publish_nursery_change(context, access.nursery.id)
