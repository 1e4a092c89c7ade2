"""Accounts for local work. Each signs in with the code that the dev entry prints."""

from datetime import datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from tiptoe.context import AppContext
from tiptoe.modules.auth.models import User
from tiptoe.modules.auth.service import get_or_create_user
from tiptoe.modules.entitlements.schemas import Tier
from tiptoe.modules.members.service import add_caregiver
from tiptoe.modules.nurseries.service import create_nursery, lock_owner

FREE_OWNER_EMAIL = "free-owner@example.com"
PAID_OWNER_EMAIL = "paid-owner@example.com"
CAREGIVER_EMAIL = "caregiver@example.com"
PAID_OWNER_CREDITS = 20

_DESCRIPTIONS = {
    FREE_OWNER_EMAIL: "free plan, owns Nursery A",
    PAID_OWNER_EMAIL: f"Lifetime with {PAID_OWNER_CREDITS} credits, owns Nursery B",
    CAREGIVER_EMAIL: "caregiver in both Nurseries",
}


async def _create_accounts(db: AsyncSession, now: datetime) -> None:
    free_owner = await get_or_create_user(db, FREE_OWNER_EMAIL, now)
    paid_owner = await get_or_create_user(db, PAID_OWNER_EMAIL, now)
    caregiver = await get_or_create_user(db, CAREGIVER_EMAIL, now)
    await db.flush()
    entitlement = await lock_owner(db, paid_owner.id)
    entitlement.tier, entitlement.credits = Tier.LIFETIME, PAID_OWNER_CREDITS
    for owner, name in [(free_owner, "Nursery A"), (paid_owner, "Nursery B")]:
        nursery = await create_nursery(db, owner.id, name, now)
        await add_caregiver(db, nursery.id, caregiver.id, now)


async def seed_accounts(context: AppContext) -> None:
    """Does nothing while any of the accounts exists, so that a restart keeps changes to them."""
    async with context.database.begin() as db:
        if not await db.scalar(select(select(User).where(User.email.in_(_DESCRIPTIONS)).exists())):
            await _create_accounts(db, context.now())


def format_accounts() -> str:
    lines = [f"{email:<24}{description}" for email, description in _DESCRIPTIONS.items()]
    return "Accounts " + "\n         ".join(lines)
