from uuid import UUID

from sqlalchemy import select

from tiptoe.context import AppContext
from tiptoe.modules.auth.models import User
from tiptoe.modules.hubs.models import Hub
from tiptoe.modules.nurseries.publisher import publish_hub_change, subscribe_member
from tiptoe.modules.pairing.models import Claim
from tiptoe.modules.pairing.schemas import ClaimStatus, PairRequestEvent
from tiptoe.modules.pairing.service import match_pending_claim


async def push_pending_claim(context: AppContext, hub_id: UUID) -> None:
    """Sends `pair:request` when a claim awaits this Hub's decision."""
    async with context.database.connect() as db:
        rows = await db.execute(
            select(Claim, User.display_name, Hub.socket_id)
            .join(User, User.id == Claim.user_id)
            .join(Hub, Hub.id == Claim.hub_id)
            .where(match_pending_claim(hub_id, context.now()))
        )
        pending_claims = rows.all()
    for claim, claimant_name, socket_id in pending_claims:
        event = PairRequestEvent(
            claim_id=claim.id,
            nursery_name=claim.nursery_name,
            claimant_name=claimant_name,
            expires_at=claim.expires_at,
        )
        if socket_id:
            await context.gateway.emit_to_socket(socket_id, "pair:request", event)


async def publish_claim(context: AppContext, claim: Claim) -> None:
    if claim.status is ClaimStatus.AWAITING_CONFIRMATION:
        await push_pending_claim(context, claim.hub_id)
    elif claim.status is ClaimStatus.LINKED and claim.nursery_id:
        await subscribe_member(context, claim.user_id, claim.nursery_id)
        await publish_hub_change(context, claim.nursery_id)
