import asyncio

import pytest

from tests.support.clients import get_error_code
from tiptoe.modules.auth.router import CODES_PER_ADDRESS

EMAIL = "parent@example.com"


async def request_code(server):
    return await server.anonymous.post("/auth/email/request", {"email": EMAIL})


async def reject_message(*_):
    return f"550 No mailbox for {EMAIL}"


async def reject_recipient(smtp, session, envelope, address, options):
    return f"550 No mailbox for {address}"


async def drop_connection(smtp, *_):
    smtp.transport.abort()
    return "250 OK"


async def stall_connection(*_):
    await asyncio.Event().wait()


@pytest.fixture(params=[reject_message, drop_connection, stall_connection])
def smtp_fault(request, inbox, monkeypatch):
    """`undo()` ends the fault."""
    monkeypatch.setattr("tiptoe.adapters.email.SMTP_TIMEOUT_SEC", 1)
    monkeypatch.setattr(inbox, "handle_DATA", request.param)
    return monkeypatch


async def test_undelivered_code_is_reported_without_logging_the_address(server, smtp_fault, caplog):
    response = await request_code(server)

    assert get_error_code(response) == "emailDeliveryFailed"
    assert EMAIL not in caplog.text


async def test_sign_in_works_once_smtp_is_back(server, smtp_fault):
    await request_code(server)

    smtp_fault.undo()

    assert (await server.sign_in_user(EMAIL)).email == EMAIL


async def test_outage_does_not_use_up_the_rate_limits(server, inbox, monkeypatch):
    monkeypatch.setattr(inbox, "handle_DATA", drop_connection)
    for _ in range(CODES_PER_ADDRESS.max_count):
        await request_code(server)

    monkeypatch.undo()

    assert (await request_code(server)).status_code == 204


async def test_refused_recipients_count_towards_the_address_limit(server, inbox, monkeypatch):
    monkeypatch.setattr(inbox, "handle_RCPT", reject_recipient, raising=False)
    for _ in range(CODES_PER_ADDRESS.max_count):
        await request_code(server)

    assert get_error_code(await request_code(server)) == "rateLimited"


async def test_failed_resend_keeps_the_delivered_code(server, inbox, monkeypatch):
    code = await server.request_code(EMAIL)
    monkeypatch.setattr(inbox, "handle_DATA", drop_connection)
    await request_code(server)

    assert (await server.verify_code(EMAIL, code)).status_code == 200
