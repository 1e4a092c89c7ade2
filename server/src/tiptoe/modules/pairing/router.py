from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Request

from tiptoe.context import ContextDep
from tiptoe.core.network import get_network_id
from tiptoe.modules.auth.dependencies import HubIdDep, UserIdDep
from tiptoe.modules.hubs.publisher import push_hub_configs
from tiptoe.modules.nurseries.publisher import publish_hub_change
from tiptoe.modules.pairing import service
from tiptoe.modules.pairing.codes import reserve_code
from tiptoe.modules.pairing.models import Claim
from tiptoe.modules.pairing.publisher import publish_claim
from tiptoe.modules.pairing.schemas import (
    ClaimDecision,
    ClaimRequest,
    ClaimResult,
    PairingCode,
    PairingCodeProposal,
)
from tiptoe.modules.rate_limits.dependencies import limit_by_address
from tiptoe.modules.rate_limits.service import RateLimit, enforce_rate_limit

# A refused proposal reveals that a code is live, so proposals are limited like claims.
PROPOSALS_PER_HUB = RateLimit("proposals-per-hub", 15, timedelta(minutes=10))
PROPOSALS_PER_ADDRESS = RateLimit("proposals-per-address", 40, timedelta(minutes=10))
CLAIMS_PER_USER = RateLimit("claims-per-user", 10, timedelta(minutes=10))
CLAIMS_PER_ADDRESS = RateLimit("claims-per-address", 20, timedelta(minutes=10))

ClaimIdPath = Annotated[UUID, Path(alias="claimId")]

router = APIRouter(prefix="/pair", tags=["pairing"])


@router.post("/code", dependencies=[limit_by_address(PROPOSALS_PER_ADDRESS)])
async def propose_pairing_code(
    context: ContextDep, request: Request, hub_id: HubIdDep, body: PairingCodeProposal
) -> PairingCode:
    await enforce_rate_limit(context, PROPOSALS_PER_HUB, hub_id)
    async with context.database.begin() as db:
        return await reserve_code(db, hub_id, body.code, get_network_id(request), context.now())


@router.post("/claim", dependencies=[limit_by_address(CLAIMS_PER_ADDRESS)])
async def claim_hub(
    context: ContextDep, request: Request, user_id: UserIdDep, body: ClaimRequest
) -> ClaimResult:
    """A retry of a request that linked the Hub gets the same result."""
    await enforce_rate_limit(context, CLAIMS_PER_USER, user_id)
    async with context.database.begin() as db:
        outcome = await service.claim_hub(db, user_id, body, get_network_id(request), context.now())
        result = await service.build_claim_result(db, outcome.claim, context.now())
    await publish_claim(context, outcome)
    return result


@router.get("/claims/{claimId}")
async def get_claim(context: ContextDep, user_id: UserIdDep, claim_id: ClaimIdPath) -> ClaimResult:
    async with context.database.connect() as db:
        claim = await service.load_claim(db, claim_id, Claim.user_id == user_id)
        return await service.build_claim_result(db, claim, context.now())


@router.post("/claims/{claimId}/decision", status_code=204)
async def decide_claim(
    context: ContextDep, hub_id: HubIdDep, claim_id: ClaimIdPath, body: ClaimDecision
) -> None:
    async with context.database.begin() as db:
        outcome = await service.decide_claim(db, hub_id, claim_id, body.is_approved, context.now())
    await publish_claim(context, outcome)


@router.post("/unpair", status_code=204)
async def unpair_hub(context: ContextDep, hub_id: HubIdDep) -> None:
    async with context.database.begin() as db:
        nursery_id = await service.unpair_hub(db, hub_id)
    await push_hub_configs(context, hub_id=hub_id)
    if nursery_id:
        await publish_hub_change(context, nursery_id)
