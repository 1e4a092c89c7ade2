"""Claims. Transactions lock the Hub first and the owner second."""

from dataclasses import dataclass, field
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from tiptoe.core.errors import ApiError, ErrorCode
from tiptoe.modules.hubs.models import NO_REVISION, Hub
from tiptoe.modules.hubs.service import lock_hub
from tiptoe.modules.nurseries.access import authorize_user, require_owner
from tiptoe.modules.nurseries.models import Nursery
from tiptoe.modules.nurseries.service import (
    build_details,
    create_nursery,
    lock_owner,
    require_nursery_capacity,
    revoke_hubs,
)
from tiptoe.modules.pairing.codes import CODE_LIFETIME, lock_hub_by_code, release_code
from tiptoe.modules.pairing.models import Claim
from tiptoe.modules.pairing.schemas import ClaimRequest, ClaimResult, ClaimStatus
from tiptoe.modules.playback.service import get_min_revision

CLAIM_LIFETIME = timedelta(minutes=2)


@dataclass(frozen=True)
class ClaimOutcome:
    claim: Claim
    # The sockets of the Hub that the claimed one replaced, to disconnect after the commit.
    revoked_socket_ids: list[str] = field(default_factory=list)


def match_pending_claim(
    hub_id: UUID | ColumnElement[UUID], now: datetime | ColumnElement[datetime]
) -> ColumnElement[bool]:
    return and_(
        Claim.hub_id == hub_id,
        Claim.status == ClaimStatus.AWAITING_CONFIRMATION,
        Claim.expires_at > now,
    )


def _get_status(claim: Claim, now: datetime) -> ClaimStatus:
    is_pending = claim.status is ClaimStatus.AWAITING_CONFIRMATION
    return ClaimStatus.EXPIRED if is_pending and claim.expires_at <= now else claim.status


async def _lock_owned_nursery(
    db: AsyncSession, owner_id: UUID, nursery_id: UUID, now: datetime
) -> Nursery:
    await lock_owner(db, owner_id)
    access = await authorize_user(db, owner_id, nursery_id, now)
    require_owner(access)
    return access.nursery


async def _link_hub(db: AsyncSession, hub: Hub, claim: Claim, now: datetime) -> list[str]:
    """Revokes the Nursery's previous Hub, and returns its socket ids."""
    revoked_socket_ids = []
    if claim.nursery_id is None:
        nursery = await create_nursery(db, claim.user_id, claim.nursery_name, now)
    else:
        nursery = await _lock_owned_nursery(db, claim.user_id, claim.nursery_id, now)
        revoked_socket_ids = await revoke_hubs(db, Hub.nursery_id == nursery.id)
        nursery.name = claim.nursery_name
    hub.nursery_id = claim.nursery_id = nursery.id
    hub.reported_revision = NO_REVISION
    hub.published_revision = max(hub.published_revision, get_min_revision(now))
    claim.status = ClaimStatus.LINKED
    await release_code(db, hub.id)
    return revoked_socket_ids


async def _require_confirmable(db: AsyncSession, claim: Claim, now: datetime) -> None:
    """Refuses now what would fail after the confirming tap."""
    if claim.nursery_id is None:
        await require_nursery_capacity(db, claim.user_id, now)
    else:
        await _lock_owned_nursery(db, claim.user_id, claim.nursery_id, now)
    # A second claimant must not replace the request that someone is about to approve.
    other_claims = select(Claim).where(
        match_pending_claim(claim.hub_id, now), Claim.user_id != claim.user_id
    )
    if await db.scalar(select(other_claims.exists())):
        raise ApiError(ErrorCode.PAIRING_CLAIM_PENDING, "Another claim awaits the Hub's decision.")


async def _load_retried_claim(
    db: AsyncSession, user_id: UUID, request: ClaimRequest, now: datetime
) -> Claim:
    """Returns the claim that an identical request linked lately, unless its Hub has left since."""
    claim = await db.scalar(
        select(Claim)
        .filter_by(
            user_id=user_id, code=request.code, nursery_name=request.name, status=ClaimStatus.LINKED
        )
        .join(Hub, and_(Hub.id == Claim.hub_id, Hub.nursery_id == Claim.nursery_id))
        .where(Claim.expires_at > now - CODE_LIFETIME)
    )
    if claim is None:
        raise ApiError(ErrorCode.PAIRING_CODE_INVALID, "No connected Hub shows code.")
    return claim


async def claim_hub(
    db: AsyncSession, user_id: UUID, request: ClaimRequest, network_id: str | None, now: datetime
) -> ClaimOutcome:
    """Links at once from the Hub's own network. From any other, the Hub has to confirm."""
    match = await lock_hub_by_code(db, request.code, now)
    if match is None:
        return ClaimOutcome(await _load_retried_claim(db, user_id, request, now))
    hub, reservation = match
    claim = Claim(
        hub_id=hub.id,
        user_id=user_id,
        nursery_id=request.nursery_id,
        nursery_name=request.name,
        code=request.code,
        status=ClaimStatus.AWAITING_CONFIRMATION,
        expires_at=now + CLAIM_LIFETIME,
    )
    revoked_socket_ids = []
    if network_id is not None and network_id == reservation.network_id:
        revoked_socket_ids = await _link_hub(db, hub, claim, now)
    else:
        await _require_confirmable(db, claim, now)
    await db.execute(
        update(Claim).where(match_pending_claim(hub.id, now)).values(status=ClaimStatus.EXPIRED)
    )
    db.add(claim)
    await db.flush()
    return ClaimOutcome(claim, revoked_socket_ids)


async def load_claim(db: AsyncSession, claim_id: UUID, condition: ColumnElement[bool]) -> Claim:
    """`condition` restricts the lookup to the caller's own claims."""
    claim = await db.scalar(select(Claim).where(Claim.id == claim_id, condition))
    if claim is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"Claim {claim_id} was not found.")
    return claim


async def decide_claim(
    db: AsyncSession, hub_id: UUID, claim_id: UUID, is_approved: bool, now: datetime
) -> ClaimOutcome:
    """Repeating a decision changes nothing."""
    hub = await lock_hub(db, hub_id)
    claim = await load_claim(db, claim_id, Claim.hub_id == hub_id)
    status = _get_status(claim, now)
    if status is (ClaimStatus.LINKED if is_approved else ClaimStatus.DECLINED):
        return ClaimOutcome(claim)
    if status is not ClaimStatus.AWAITING_CONFIRMATION:
        raise ApiError(ErrorCode.PAIRING_CLAIM_CLOSED, f"Claim {claim_id} has status '{status}'.")
    if is_approved:
        return ClaimOutcome(claim, await _link_hub(db, hub, claim, now))
    claim.status = ClaimStatus.DECLINED
    return ClaimOutcome(claim)


async def build_claim_result(db: AsyncSession, claim: Claim, now: datetime) -> ClaimResult:
    nursery = None
    if claim.status is ClaimStatus.LINKED and claim.nursery_id:
        nursery = build_details(await authorize_user(db, claim.user_id, claim.nursery_id, now))
    return ClaimResult(status=_get_status(claim, now), claim_id=claim.id, nursery=nursery)


async def unpair_hub(db: AsyncSession, hub_id: UUID) -> UUID | None:
    """Returns the id of the Nursery that the Hub left, which keeps its settings and members."""
    hub = await lock_hub(db, hub_id)
    nursery_id, hub.nursery_id = hub.nursery_id, None
    return nursery_id
