from uuid import uuid4

import pytest
from sqlalchemy import select

from tests.support.clients import get_error_code
from tests.support.invites import create_invite, list_member_ids
from tiptoe.core.database import Model


async def delete_account(user):
    (await user.request("DELETE", "/me")).raise_for_status()


async def list_populated_tables(server):
    async with server.context.database.connect() as db:
        return {
            name
            for name, table in Model.metadata.tables.items()
            if await db.scalar(select(select(table).exists()))
        }


@pytest.mark.parametrize("name", ["🌙" * 30, "é" * 30, "<b>Mum</b>"])
async def test_display_name_is_saved_trimmed(user, name):
    await user.patch("/me", {"displayName": f" {name} "})

    assert (await user.get("/me")).json()["displayName"] == name


@pytest.mark.parametrize("name", [" ", "a" * 31])
async def test_blank_or_long_display_name_is_refused(user, name):
    response = await user.patch("/me", {"displayName": name})

    assert "body.displayName" in response.json()["details"]


async def test_sign_out_everywhere_revokes_other_sessions(server, user):
    other_phone = await server.sign_in_user(user.email)

    await user.request("DELETE", "/me/sessions")

    assert get_error_code(await other_phone.get("/me")) == "unauthenticated"


async def test_sign_out_everywhere_disconnects_sockets(user, remote):
    await user.request("DELETE", "/me/sessions")

    assert await remote.receive("disconnect") == "server disconnect"


async def test_sign_out_everywhere_leaves_the_hub_working(user, caregiver, nursery):
    await user.request("DELETE", "/me/sessions")

    assert (await caregiver.send_command(nursery, {"type": "play"})).status_code == 200


async def test_deletion_leaves_only_hashed_rate_limit_counters(server, user, nursery):
    await create_invite(nursery)
    await user.send_command(nursery, {"type": "play"})
    await server.request_code(user.email)

    await delete_account(user)

    assert await list_populated_tables(server) == {"rate_limit_counters"}


async def test_deletion_removes_lullaby_files(user, remote, settings):
    await user.set_entitlement("lifetime", credits=1)
    await remote.discard_events()
    await user.post("/generations", {"id": str(uuid4()), "mood": "calm night"})
    await remote.receive("nursery:changed")
    (lullaby_path,) = settings.media_directory.iterdir()

    await delete_account(user)

    assert not lullaby_path.exists()


async def test_deletion_disconnects_the_hub_without_a_command(user, hub, nursery):
    await delete_account(user)

    assert await hub.socket.receive("disconnect") == "server disconnect"
    assert hub.commands == []


async def test_deletion_of_the_owner_makes_caregivers_refetch(user, caregiver, nursery):
    socket = await caregiver.open_socket()

    await delete_account(user)

    assert await socket.receive("nursery:changed") == {"nurseryId": nursery.id}


async def test_deletion_of_a_caregiver_leaves_the_nursery(user, caregiver, nursery):
    await delete_account(caregiver)

    assert await list_member_ids(nursery) == [user.id]


async def test_email_of_a_deleted_account_starts_a_new_account(server, user):
    await user.set_entitlement("lifetime", credits=5)
    await delete_account(user)

    new_user = await server.sign_in_user(user.email)

    assert (await new_user.get("/me")).json()["plan"]["tier"] == "free"
