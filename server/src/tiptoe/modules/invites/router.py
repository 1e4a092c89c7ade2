from datetime import timedelta
from importlib.resources import files
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path
from fastapi.responses import HTMLResponse

from tiptoe.context import ContextDep
from tiptoe.modules.auth.dependencies import UserIdDep
from tiptoe.modules.invites import service
from tiptoe.modules.invites.schemas import InviteDetails, InviteProposal, InviteRedemption
from tiptoe.modules.nurseries.access import authorize_user, require_owner
from tiptoe.modules.nurseries.dependencies import OwnerDep
from tiptoe.modules.nurseries.publisher import publish_hub_change, subscribe_member
from tiptoe.modules.nurseries.schemas import NurseryDetails
from tiptoe.modules.nurseries.service import build_details
from tiptoe.modules.rate_limits.dependencies import limit_by_address
from tiptoe.modules.rate_limits.service import RateLimit, enforce_rate_limit

# A refused proposal reveals that a code exists, so proposals are limited like redemptions.
PROPOSALS_PER_USER = RateLimit("invite-proposals-per-user", 20, timedelta(hours=1))
PROPOSALS_PER_ADDRESS = RateLimit("invite-proposals-per-address", 60, timedelta(hours=1))
REDEMPTIONS_PER_USER = RateLimit("redemptions-per-user", 10, timedelta(minutes=10))
REDEMPTIONS_PER_ADDRESS = RateLimit("redemptions-per-address", 30, timedelta(minutes=10))

JOIN_PAGE = files("tiptoe.modules.invites").joinpath("join_page.html").read_bytes()

router = APIRouter(tags=["invites"])


@router.post("/invites", dependencies=[limit_by_address(PROPOSALS_PER_ADDRESS)])
async def create_invite(
    context: ContextDep, user_id: UserIdDep, body: InviteProposal
) -> InviteDetails:
    await enforce_rate_limit(context, PROPOSALS_PER_USER, user_id)
    async with context.database.begin() as db:
        access = await authorize_user(db, user_id, body.nursery_id, context.now())
        require_owner(access)
        invite = await service.create_invite(db, access, body.code, context.now())
    return InviteDetails.model_validate(invite)


@router.post("/invites/redeem", dependencies=[limit_by_address(REDEMPTIONS_PER_ADDRESS)])
async def redeem_invite(
    context: ContextDep, user_id: UserIdDep, body: InviteRedemption
) -> NurseryDetails:
    await enforce_rate_limit(context, REDEMPTIONS_PER_USER, user_id)
    async with context.database.begin() as db:
        nursery_id = await service.redeem_invite(db, user_id, body, context.now())
        access = await authorize_user(db, user_id, nursery_id, context.now())
    await subscribe_member(context, user_id, nursery_id)
    # Its snapshot gives the new member's open sockets the Nursery's current state.
    await publish_hub_change(context, nursery_id)
    return build_details(access)


@router.get("/nurseries/{nurseryId}/invites")
async def list_invites(context: ContextDep, access: OwnerDep) -> list[InviteDetails]:
    """Returns the invites that can still be redeemed, newest first."""
    async with context.database.connect() as db:
        invites = await service.list_open_invites(db, access.nursery.id, context.now())
    return [InviteDetails.model_validate(invite) for invite in invites]


@router.delete("/nurseries/{nurseryId}/invites/{inviteId}", status_code=204)
async def revoke_invite(
    context: ContextDep, access: OwnerDep, invite_id: Annotated[UUID, Path(alias="inviteId")]
) -> None:
    async with context.database.begin() as db:
        await service.revoke_invite(db, access.nursery.id, invite_id)


@router.get("/join", include_in_schema=False)
async def get_join_page() -> HTMLResponse:
    """The target of a shared link. Its script passes the code in the URL's fragment to the app."""
    return HTMLResponse(JOIN_PAGE)
