from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from tiptoe.modules.auth.models import AuthSession, EmailCode, User
from tiptoe.modules.auth.service import lock_user, revoke_sessions
from tiptoe.modules.generations.models import GenerationJob
from tiptoe.modules.hubs.models import Hub
from tiptoe.modules.members.service import delete_memberships
from tiptoe.modules.nurseries.models import Membership, Nursery
from tiptoe.modules.nurseries.service import revoke_hubs
from tiptoe.modules.sounds.service import DeletedSounds, delete_user_sounds


@dataclass(frozen=True)
class DeletedAccount:
    """What remains to be done after the commit."""

    revoked_socket_ids: list[str]
    caregiver_socket_ids: list[str]
    owned_nursery_ids: list[UUID]
    joined_nursery_ids: list[UUID]
    sounds: DeletedSounds


async def delete_account(db: AsyncSession, user_id: UUID) -> DeletedAccount:
    """Rows that reference the User or an owned Nursery go by cascade."""
    # Pairings, purchases and generations also lock the User first, so none adds a Hub or a file.
    user = await lock_user(db, user_id)
    # A refund locks its job and then the Entitlement; the cascade might do the reverse.
    await db.execute(delete(GenerationJob).where(GenerationJob.user_id == user_id))
    owned_nursery_ids = list(await db.scalars(select(Nursery.id).filter_by(owner_id=user_id)))
    sounds = await delete_user_sounds(db, user_id)
    revoked_socket_ids = [
        *await revoke_hubs(db, Hub.nursery_id.in_(owned_nursery_ids)),
        *await revoke_sessions(db, AuthSession.user_id == user_id),
    ]
    caregiver_socket_ids = await delete_memberships(
        db, Membership.nursery_id.in_(owned_nursery_ids)
    )
    joined_nursery_ids = list(
        await db.scalars(select(Membership.nursery_id).filter_by(user_id=user_id))
    )
    await db.execute(delete(EmailCode).where(EmailCode.email == user.email))
    await db.execute(delete(User).where(User.id == user_id))
    return DeletedAccount(
        revoked_socket_ids, caregiver_socket_ids, owned_nursery_ids, joined_nursery_ids, sounds
    )
