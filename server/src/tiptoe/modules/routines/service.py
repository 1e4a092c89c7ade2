from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from tiptoe.core.errors import ApiError, ErrorCode
from tiptoe.modules.nurseries.models import Nursery
from tiptoe.modules.nurseries.service import lock_nursery
from tiptoe.modules.routines.models import Routine
from tiptoe.modules.routines.schemas import GO_TO, RoutineCreation, RoutineFields
from tiptoe.modules.sounds.service import require_playable_sound

MAX_ROUTINE_COUNT = 50


async def _prepare_save(db: AsyncSession, nursery_id: UUID, fields: RoutineFields) -> None:
    """Locks the Nursery, checks the sound, and makes room for a new `is_quick` routine."""
    await lock_nursery(db, nursery_id)
    if fields.sound_id != GO_TO:
        await require_playable_sound(db, nursery_id, fields.sound_id)
    if fields.is_quick:
        await db.execute(
            update(Routine)
            .where(Routine.nursery_id == nursery_id, Routine.is_quick)
            .values(is_quick=False)
        )


async def create_routine(
    db: AsyncSession, nursery_id: UUID, fields: RoutineCreation, now: datetime
) -> Routine:
    await lock_nursery(db, nursery_id)
    if await db.get(Routine, fields.id):
        return await update_routine(db, nursery_id, fields.id, fields)
    await _prepare_save(db, nursery_id, fields)
    result = await db.execute(select(func.count()).where(Routine.nursery_id == nursery_id))
    if result.scalar_one() >= MAX_ROUTINE_COUNT:
        raise ApiError(
            ErrorCode.ROUTINE_LIMIT_REACHED,
            f"A Nursery may have {MAX_ROUTINE_COUNT} routines.",
            {"maxRoutineCount": MAX_ROUTINE_COUNT},
        )
    routine = Routine(nursery_id=nursery_id, created_at=now, **fields.model_dump(by_alias=False))
    db.add(routine)
    await db.flush()
    return routine


async def update_routine(
    db: AsyncSession, nursery_id: UUID, routine_id: UUID, fields: RoutineFields
) -> Routine:
    await _prepare_save(db, nursery_id, fields)
    routine = await db.scalar(
        update(Routine)
        .where(Routine.id == routine_id, Routine.nursery_id == nursery_id)
        .values(fields.model_dump(by_alias=False))
        .returning(Routine)
    )
    if routine is None:
        raise ApiError(
            ErrorCode.ROUTINE_NOT_FOUND, f"Nursery {nursery_id} has no routine {routine_id}."
        )
    return routine


async def delete_routine(db: AsyncSession, nursery_id: UUID, routine_id: UUID) -> None:
    await db.execute(
        delete(Routine).where(Routine.id == routine_id, Routine.nursery_id == nursery_id)
    )


async def set_go_to_sound(db: AsyncSession, nursery_id: UUID, sound_id: str | None) -> None:
    if sound_id is not None:
        await require_playable_sound(db, nursery_id, sound_id)
    await db.execute(
        update(Nursery).where(Nursery.id == nursery_id).values(go_to_sound_id=sound_id)
    )
