"""Routes for local work and end-to-end tests. The production app does not have them."""

from typing import cast

from fastapi import APIRouter
from pydantic import AwareDatetime, Field
from sqlalchemy import select, update

from dev.inbox import Inbox, ReceivedEmail
from dev.push import RecordedPush, RecordingPushSender
from tiptoe.context import ContextDep
from tiptoe.core.schemas import Schema
from tiptoe.core.text import EmailAddress
from tiptoe.modules.auth.models import User
from tiptoe.modules.auth.service import get_or_create_user
from tiptoe.modules.entitlements.models import Entitlement
from tiptoe.modules.entitlements.schemas import Tier
from tiptoe.modules.nurseries.publisher import publish_plan_change


class EntitlementOverride(Schema):
    email: EmailAddress
    tier: Tier
    credits: int = Field(default=0, ge=0, le=10_000)
    expires_at: AwareDatetime | None = None


async def set_entitlement(context: ContextDep, body: EntitlementOverride) -> None:
    """Creates the User when there is none yet."""
    async with context.database.begin() as db:
        user = await get_or_create_user(db, body.email, context.now())
        await db.execute(
            update(Entitlement)
            .where(Entitlement.user_id == user.id)
            .values(tier=body.tier, credits=body.credits, expires_at=body.expires_at)
        )
    await publish_plan_change(context, user.id)


async def list_pushes(context: ContextDep, to: EmailAddress | None = None) -> list[RecordedPush]:
    """Oldest first. `to` selects one User's."""
    pushes = cast(RecordingPushSender, context.push_sender).pushes
    if to is None:
        return pushes
    async with context.database.connect() as db:
        user_id = await db.scalar(select(User.id).where(User.email == to))
    return [push for push in pushes if push.user_id == user_id]


def create_dev_router(inbox: Inbox) -> APIRouter:
    router = APIRouter(prefix="/dev")
    router.add_api_route("/pushes", list_pushes)
    router.add_api_route("/entitlements", set_entitlement, methods=["PUT"], status_code=204)

    @router.get("/emails")
    async def list_emails(to: EmailAddress) -> list[ReceivedEmail]:
        return inbox.list_emails(to)

    return router
