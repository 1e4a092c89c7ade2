from uuid import UUID

from sqlalchemy import bindparam, select

from tiptoe.context import AppContext
from tiptoe.core.prepared import PreparedStatement
from tiptoe.modules.auth.models import User
from tiptoe.modules.hubs.models import Hub
from tiptoe.modules.nurseries.publisher import publish_hub_change, subscribe_member
from tiptoe.modules.pairing.models import Claim
from tiptoe.modules.pairing.schemas import ClaimStatus, PairRequestEvent
from tiptoe.modules.pairing.service import ClaimOutcome, match_pending_claim

_SELECT_PENDING_CLAIMS = PreparedStatement(
    select(
        Hub.socket_id,
        Claim.id.label("claim_id"),
        Claim.nursery_name,
        User.display_name.label("claimant_name"),
        Claim.expires_at,
    )
    .select_from(Claim)
    .join(User, User.id == Claim.user_id)
    .join(Hub, Hub.id == Claim.hub_id)
    .where(Hub.socket_id.is_not(None), match_pending_claim(bindparam("hub_id"), bindparam("now")))
)


async def push_pending_claim(context: AppContext, hub_id: UUID) -> None:
    """Sends `pair:request` when a claim awaits this Hub's decision."""
    statements = context.database.statements
    for record in await statements.fetch(_SELECT_PENDING_CLAIMS, hub_id=hub_id, now=context.now()):
        event = PairRequestEvent.model_validate(dict(record))
        await context.gateway.emit_to_socket(record["socket_id"], "pair:request", event)


async def publish_claim(context: AppContext, outcome: ClaimOutcome) -> None:
    claim = outcome.claim
    if claim.status is ClaimStatus.AWAITING_CONFIRMATION:
        await push_pending_claim(context, claim.hub_id)
    elif claim.status is ClaimStatus.LINKED and claim.nursery_id:
        await context.gateway.disconnect(outcome.revoked_socket_ids)
        await subscribe_member(context, claim.user_id, claim.nursery_id)
        await publish_hub_change(context, claim.nursery_id)
