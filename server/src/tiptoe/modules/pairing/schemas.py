from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import BeforeValidator, Field

from tiptoe.core.schemas import Schema
from tiptoe.core.text import Name, normalize_code
from tiptoe.modules.nurseries.schemas import NurseryDetails

FourDigitCode = Annotated[str, Field(pattern=r"^[0-9]{4}$"), BeforeValidator(normalize_code)]


class ClaimStatus(StrEnum):
    LINKED = "linked"
    AWAITING_CONFIRMATION = "awaitingConfirmation"
    DECLINED = "declined"
    EXPIRED = "expired"


class PairingCodeProposal(Schema):
    code: FourDigitCode


class PairingCode(Schema):
    code: str
    expires_at: datetime
    server_time: datetime


class ClaimRequest(Schema):
    code: FourDigitCode
    name: Name
    nursery_id: UUID | None = Field(
        default=None,
        description="An owned Nursery to use instead of a new one. Linking revokes its old Hub.",
    )


class ClaimResult(Schema):
    status: ClaimStatus
    claim_id: UUID
    nursery: NurseryDetails | None


class ClaimDecision(Schema):
    is_approved: bool


class PairRequestEvent(Schema):
    """`pair:request`, server to Hub: a claim from another network awaits a decision."""

    claim_id: UUID
    nursery_name: str
    claimant_name: str
    expires_at: datetime
