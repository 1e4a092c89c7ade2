from pydantic import Field

from tiptoe.adapters.stores.interface import ProductId, Store
from tiptoe.core.schemas import Schema
from tiptoe.modules.entitlements.schemas import Plan

MAX_RECEIPT_LENGTH = 16_384


class PurchaseReceipt(Schema):
    store: Store
    product_id: ProductId
    receipt: str = Field(
        max_length=MAX_RECEIPT_LENGTH,
        pattern=r"^[ -~]+$",
        description="The App Store's signed transaction, or Google Play's purchase token.",
    )


class PurchaseGrant(Schema):
    """The transaction is recorded, so the app may finish it."""

    is_active: bool = Field(description="False when the transaction has expired or was refunded.")
    plan: Plan
