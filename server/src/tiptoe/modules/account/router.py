from datetime import timedelta

from fastapi import APIRouter

from tiptoe.context import ContextDep
from tiptoe.modules.account import service
from tiptoe.modules.account.schemas import AccountUpdate
from tiptoe.modules.auth.dependencies import UserIdDep
from tiptoe.modules.auth.models import AuthSession
from tiptoe.modules.auth.schemas import UserProfile
from tiptoe.modules.auth.service import lock_user, revoke_sessions
from tiptoe.modules.members.publisher import disconnect_former_members
from tiptoe.modules.nurseries.publisher import publish_nursery_change
from tiptoe.modules.rate_limits.service import RateLimit, enforce_rate_limit
from tiptoe.modules.sounds.publisher import complete_sound_deletion

UPDATES_PER_USER = RateLimit("account-updates-per-user", 20, timedelta(minutes=1))

router = APIRouter(prefix="/me", tags=["account"])


@router.patch("")
async def update_account(
    context: ContextDep, user_id: UserIdDep, body: AccountUpdate
) -> UserProfile:
    await enforce_rate_limit(context, UPDATES_PER_USER, user_id)
    async with context.database.begin() as db:
        user = await lock_user(db, user_id)
        user.display_name = body.display_name
    return UserProfile.model_validate(user)


@router.delete("/sessions", status_code=204)
async def sign_out_everywhere(context: ContextDep, user_id: UserIdDep) -> None:
    """Revokes every session of the caller, this one included. Hubs have their own sessions."""
    async with context.database.begin() as db:
        socket_ids = await revoke_sessions(db, AuthSession.user_id == user_id)
    await context.gateway.disconnect(socket_ids)


@router.delete("", status_code=204)
async def delete_account(context: ContextDep, user_id: UserIdDep) -> None:
    """Deletes the caller's Nurseries, lullabies and Entitlement, and revokes their Hubs."""
    async with context.database.begin() as db:
        deleted = await service.delete_account(db, user_id)
    await context.gateway.disconnect(deleted.revoked_socket_ids)
    await disconnect_former_members(
        context, deleted.caregiver_socket_ids, *deleted.owned_nursery_ids
    )
    await complete_sound_deletion(context, deleted.sounds)
    await publish_nursery_change(context, *deleted.joined_nursery_ids)
