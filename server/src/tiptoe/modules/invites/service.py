"""Transactions lock the User first, the Nursery second and the Invite last."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete, or_, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from tiptoe.core.errors import ApiError, ErrorCode
from tiptoe.modules.auth.service import lock_user
from tiptoe.modules.invites.models import Invite
from tiptoe.modules.invites.schemas import InviteRedemption
from tiptoe.modules.members.service import add_caregiver, require_member_capacity
from tiptoe.modules.nurseries.access import NurseryAccess
from tiptoe.modules.nurseries.models import Membership
from tiptoe.modules.nurseries.service import lock_nursery

INVITE_LIFETIME = timedelta(hours=48)
MAX_OPEN_INVITES = 5


def _is_open(now: datetime) -> ColumnElement[bool]:
    return and_(Invite.used_by.is_(None), Invite.expires_at > now)


def _create_invalid_error() -> ApiError:
    return ApiError(ErrorCode.INVITE_INVALID, "code is unknown, used, revoked or expired.")


async def list_open_invites(db: AsyncSession, nursery_id: UUID, now: datetime) -> list[Invite]:
    invites = await db.scalars(
        select(Invite)
        .where(Invite.nursery_id == nursery_id, _is_open(now))
        .order_by(Invite.expires_at.desc(), Invite.id)
    )
    return list(invites)


async def create_invite(
    db: AsyncSession, access: NurseryAccess, code: str, now: datetime
) -> Invite:
    """Proposing the code of one of the Nursery's open invites again returns that invite."""
    nursery_id = access.nursery.id
    await lock_user(db, access.user_id)
    await lock_nursery(db, nursery_id)
    open_invites = {invite.code: invite for invite in await list_open_invites(db, nursery_id, now)}
    if code in open_invites:
        return open_invites[code]
    if len(open_invites) >= MAX_OPEN_INVITES:
        raise ApiError(
            ErrorCode.INVITE_LIMIT_REACHED, f"A Nursery may have {MAX_OPEN_INVITES} open invites."
        )
    await require_member_capacity(db, nursery_id)
    invite = await db.scalar(
        insert(Invite)
        .values(
            code=code,
            nursery_id=nursery_id,
            created_by=access.user_id,
            expires_at=now + INVITE_LIFETIME,
        )
        .on_conflict_do_nothing()
        .returning(Invite)
    )
    if invite is None:
        raise ApiError(ErrorCode.INVITE_CODE_TAKEN, "code belongs to another invite.")
    return invite


async def redeem_invite(
    db: AsyncSession, user_id: UUID, redemption: InviteRedemption, now: datetime
) -> UUID:
    """Returns the joined Nursery's id. A refusal rolls back, which leaves the invite open."""
    has_code = Invite.code == redemption.code
    is_retry = and_(Invite.used_by == user_id, Invite.redemption_id == redemption.id)
    nursery_id = await db.scalar(
        select(Invite.nursery_id).where(has_code, or_(_is_open(now), is_retry))
    )
    if nursery_id is None:
        raise _create_invalid_error()
    await lock_user(db, user_id)
    await lock_nursery(db, nursery_id)
    is_member = await db.get(Membership, (nursery_id, user_id)) is not None
    if is_member and await db.scalar(select(Invite.id).where(has_code, is_retry)):
        return nursery_id
    invite_id = await db.scalar(
        update(Invite)
        .where(has_code, _is_open(now), Invite.nursery_id == nursery_id)
        .values(used_by=user_id, redemption_id=redemption.id)
        .returning(Invite.id)
    )
    if invite_id is None:
        raise _create_invalid_error()
    await add_caregiver(db, nursery_id, user_id, now)
    return nursery_id


async def revoke_invite(db: AsyncSession, nursery_id: UUID, invite_id: UUID) -> None:
    """Refuses a used invite, so that the owner learns that someone has joined with it."""
    used_by = await db.scalar(
        delete(Invite)
        .where(Invite.id == invite_id, Invite.nursery_id == nursery_id)
        .returning(Invite.used_by)
    )
    if used_by is not None:
        raise ApiError(ErrorCode.INVITE_ALREADY_USED, f"Invite {invite_id} has been redeemed.")
