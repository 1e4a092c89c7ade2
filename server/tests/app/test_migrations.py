"""Upgrades a database that holds rows of the first release, and serves them."""

import asyncio
from pathlib import Path
from uuid import UUID

import asyncpg
import pytest
from alembic import command

from dev.database import create_alembic_config, migrate_database
from tests.support.alerts import list_push_kinds
from tests.support.clients import get_error_code
from tests.support.database import create_test_database
from tiptoe.modules.alerts.jobs import report_hub_faults

RELEASED_ROWS = Path(__file__).with_name("rows_0001.sql").read_text()
OWNER_EMAIL = "owner@example.com"


@pytest.fixture
def empty_database_url():
    with create_test_database() as url:
        yield url


@pytest.fixture
async def database_url(empty_database_url):
    await asyncio.to_thread(command.upgrade, create_alembic_config(empty_database_url), "0001")
    connection = await asyncpg.connect(empty_database_url)
    await connection.execute(RELEASED_ROWS)
    await connection.close()
    await migrate_database(empty_database_url)
    return empty_database_url


async def test_nurseries_keep_their_settings_and_hubs(server):
    owner = await server.sign_in_user(OWNER_EMAIL)

    nurseries = (await owner.get("/nurseries")).json()

    assert {(each["name"], each["cryAlertsEnabled"], each["hasHub"]) for each in nurseries} == {
        ("Paired", True, True),
        ("Unpaired", True, False),
    }


async def test_stored_heartbeat_is_served(server):
    owner = await server.sign_in_user(OWNER_EMAIL)

    hub = (await owner.get(f"/nurseries/{UUID(int=2)}/state")).json()["hub"]

    assert (hub["batteryPct"], hub["isDucked"]) == (80, False)


async def test_open_invite_can_be_redeemed(server):
    user = await server.sign_in_user()

    response = await user.post("/invites/redeem", {"code": "KP7MW4XD"})

    assert response.json()["name"] == "Paired"


async def test_used_invite_stays_used(server):
    owner = await server.sign_in_user(OWNER_EMAIL)

    response = await owner.post("/invites/redeem", {"code": "KP7MW4XE"})

    assert get_error_code(response) == "inviteInvalid"


async def test_upgrade_raises_no_alert(server):
    owner = await server.sign_in_user(OWNER_EMAIL)

    await report_hub_faults(server.context)

    assert await list_push_kinds(owner) == []
