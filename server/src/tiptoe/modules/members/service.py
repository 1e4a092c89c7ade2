from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from tiptoe.core.errors import ApiError, ErrorCode
from tiptoe.modules.auth.models import AuthSession, User
from tiptoe.modules.connections.service import list_socket_ids
from tiptoe.modules.members.schemas import Member
from tiptoe.modules.nurseries.models import Membership, Nursery
from tiptoe.modules.nurseries.schemas import Role
from tiptoe.modules.routines.queries import reset_member_sound_references

MAX_MEMBERS = 10
MAX_JOINED_NURSERIES = 20


async def list_members(db: AsyncSession, nursery_id: UUID) -> list[Member]:
    rows = await db.execute(
        select(
            Membership.user_id, User.display_name, User.email, Membership.role, Membership.joined_at
        )
        .join(User)
        .where(Membership.nursery_id == nursery_id)
        .order_by(Membership.role != Role.OWNER, Membership.joined_at, Membership.user_id)
    )
    return [Member.model_validate(row) for row in rows]


async def _count_memberships(db: AsyncSession, *conditions: ColumnElement[bool]) -> int:
    return (await db.execute(select(func.count()).where(*conditions))).scalar_one()


async def require_member_capacity(db: AsyncSession, nursery_id: UUID) -> None:
    if await _count_memberships(db, Membership.nursery_id == nursery_id) >= MAX_MEMBERS:
        raise ApiError(ErrorCode.MEMBER_LIMIT_REACHED, f"A Nursery may have {MAX_MEMBERS} members.")


async def add_caregiver(db: AsyncSession, nursery_id: UUID, user_id: UUID, now: datetime) -> None:
    """The limits hold only while the caller has locked the User and the Nursery."""
    if await db.get(Membership, (nursery_id, user_id)):
        raise ApiError(ErrorCode.ALREADY_MEMBER, f"The caller is a member of Nursery {nursery_id}.")
    await require_member_capacity(db, nursery_id)
    joined_count = await _count_memberships(
        db, Membership.user_id == user_id, Membership.role == Role.CAREGIVER
    )
    if joined_count >= MAX_JOINED_NURSERIES:
        raise ApiError(
            ErrorCode.JOIN_LIMIT_REACHED, f"A User may join {MAX_JOINED_NURSERIES} Nurseries."
        )
    db.add(Membership(nursery_id=nursery_id, user_id=user_id, role=Role.CAREGIVER, joined_at=now))


async def delete_memberships(db: AsyncSession, condition: ColumnElement[bool]) -> list[str]:
    """Returns the former members' socket ids, for `disconnect_former_members`."""
    user_ids = await db.scalars(delete(Membership).where(condition).returning(Membership.user_id))
    return await list_socket_ids(db, AuthSession.user_id.in_(set(user_ids)))


async def remove_caregiver(db: AsyncSession, nursery: Nursery, user_id: UUID) -> list[str]:
    """Returns the caregiver's socket ids. Removing a non-member changes nothing."""
    if user_id == nursery.owner_id:
        raise ApiError(ErrorCode.OWNER_CANNOT_LEAVE, "The owner's membership cannot be removed.")
    await reset_member_sound_references(db, nursery.id, user_id)
    return await delete_memberships(
        db, (Membership.nursery_id == nursery.id) & (Membership.user_id == user_id)
    )
