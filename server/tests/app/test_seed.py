import pytest
from sqlalchemy import select

from dev.seed import CAREGIVER_EMAIL, FREE_OWNER_EMAIL, PAID_OWNER_EMAIL, seed_accounts
from tiptoe.core.database import Model


async def dump_tables(server):
    async with server.context.database.connect() as db:
        return {
            name: (await db.execute(select(table))).all()
            for name, table in Model.metadata.tables.items()
        }


@pytest.mark.parametrize(
    ("email", "tier", "roles"),
    [
        (FREE_OWNER_EMAIL, "free", ["owner"]),
        (PAID_OWNER_EMAIL, "lifetime", ["owner"]),
        (CAREGIVER_EMAIL, "free", ["caregiver", "caregiver"]),
    ],
)
async def test_seeded_account_has_its_plan_and_roles(server, email, tier, roles):
    await seed_accounts(server.context)

    user = await server.sign_in_user(email)

    assert (await user.get("/me")).json()["plan"]["tier"] == tier
    assert [nursery["role"] for nursery in (await user.get("/nurseries")).json()] == roles


async def test_seeding_twice_changes_nothing(server):
    await seed_accounts(server.context)
    tables = await dump_tables(server)

    await seed_accounts(server.context)

    assert await dump_tables(server) == tables
