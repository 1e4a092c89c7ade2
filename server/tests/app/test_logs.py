import json
import logging

import pytest
from sqlalchemy.exc import DBAPIError

from tests.support.invites import create_invite, redeem_invite
from tiptoe.core.logs import JsonFormatter
from tiptoe.modules.auth.models import User

GRANT = f"{'a' * 32}.{'b' * 64}"


async def test_production_log_is_json_without_codes_tokens_or_emails(start_process, inbox):
    server = await start_process()
    user, hub = await server.sign_in_user(), await server.connect_hub()
    invite = await create_invite(await user.pair(hub))
    await redeem_invite(await server.sign_in_user(), invite["code"])
    await user.get("/sounds/unknown/audio", params={"grant": GRANT})
    [email] = inbox.list_emails(user.email)
    await server.verify_code(user.email, email.code)
    await hub.socket.client.eio.send(f'2["{hub.token}"')
    await hub.socket.call("clock:sync")

    log = server.log_path.read_text()

    secrets = [user.token, hub.token, user.email, email.code, invite["code"], GRANT]
    assert {json.loads(line)["level"] for line in log.splitlines()} == {"INFO", "ERROR"}
    assert [secret for secret in secrets if secret in log] == []


@pytest.mark.parametrize("field_name", ["email", "id"], ids=["duplicate", "wrong type"])
async def test_database_error_is_logged_without_its_values(server, user, field_name):
    fields = {"email": "other@example.com", "display_name": "Parent", field_name: user.email}
    with pytest.raises(DBAPIError) as failure:
        async with server.context.database.begin() as db:
            db.add(User(created_at=server.context.now(), **fields))
    record = logging.makeLogRecord({"exc_info": (failure.type, failure.value, failure.tb)})

    entry = json.loads(JsonFormatter().format(record))

    assert "INSERT INTO users" in entry["exception"]
    assert user.email not in entry["exception"]
