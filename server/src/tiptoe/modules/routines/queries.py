"""What other modules need of routines. It imports no service, so that any service can use it."""

from collections import defaultdict
from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from tiptoe.core.prepared import PreparedStatement, StatementPool
from tiptoe.modules.nurseries.models import Nursery
from tiptoe.modules.routines.models import Routine
from tiptoe.modules.routines.schemas import RoutineDetails
from tiptoe.modules.sounds.models import Sound

FALLBACK_SOUND_ID = "white-noise"

_SELECT_ROUTINES = PreparedStatement(
    select(Routine)
    .where(Routine.nursery_id == any_(bindparam("nursery_ids", type_=ARRAY(Uuid))))
    .order_by(Routine.created_at, Routine.id)
)


async def load_routines_by_nursery(
    statements: StatementPool, nursery_ids: Collection[UUID]
) -> defaultdict[UUID, list[RoutineDetails]]:
    """Each list is in order of creation."""
    routines_by_nursery: defaultdict[UUID, list[RoutineDetails]] = defaultdict(list)
    for record in await statements.fetch(_SELECT_ROUTINES, nursery_ids=nursery_ids):
        routine = RoutineDetails.model_validate(dict(record))
        routines_by_nursery[record["nursery_id"]].append(routine)
    return routines_by_nursery


async def reset_sound_references(
    db: AsyncSession, sound_ids: Collection[str], nursery_id: UUID | None = None
) -> None:
    """Clears the Go-To Sound and moves routines to white noise, in one Nursery or in all."""
    nurseries = update(Nursery).where(Nursery.go_to_sound_id.in_(sound_ids))
    routines = update(Routine).where(Routine.sound_id.in_(sound_ids))
    if nursery_id is not None:
        nurseries = nurseries.where(Nursery.id == nursery_id)
        routines = routines.where(Routine.nursery_id == nursery_id)
    await db.execute(nurseries.values(go_to_sound_id=None))
    await db.execute(routines.values(sound_id=FALLBACK_SOUND_ID))


async def reset_member_sound_references(db: AsyncSession, nursery_id: UUID, user_id: UUID) -> None:
    """A lullaby is playable only while its owner is a member."""
    sound_ids = await db.scalars(select(Sound.id).where(Sound.owner_id == user_id))
    await reset_sound_references(db, list(sound_ids), nursery_id)
