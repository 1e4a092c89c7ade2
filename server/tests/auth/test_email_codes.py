import asyncio

import pytest
from sqlalchemy import select

from tests.support.clients import Client, get_error_code
from tiptoe.modules.auth.email_codes import MAX_ATTEMPTS
from tiptoe.modules.auth.models import EmailCode
from tiptoe.modules.auth.router import ATTEMPTS_PER_EMAIL, CODES_PER_EMAIL

EMAIL = "parent@example.com"


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


async def use_all_attempts(server):
    code = await server.request_code(EMAIL)
    await asyncio.gather(
        *(server.verify_code(EMAIL, get_wrong_code(code)) for _ in range(MAX_ATTEMPTS))
    )
    return code


async def test_emailed_code_signs_in_with_free_plan(server):
    response = await server.verify_code(EMAIL, await server.request_code(EMAIL))

    account = (await Client(server, response.json()["token"]).get("/me")).json()
    assert (account["email"], account["plan"]["tier"]) == (EMAIL, "free")


async def test_second_sign_in_reaches_same_user(server, user):
    second_session = await server.sign_in_user(user.email)

    assert second_session.id == user.id


async def test_pasted_email_and_code_equal_clean_form(server):
    await server.anonymous.post("/auth/email/request", {"email": " Parent@Example.com "})
    code = server.inbox.list_emails(EMAIL)[0].code

    response = await server.verify_code("PARENT@example.com\n", f"{code[:3]} {code[3:]}")

    assert response.json()["user"]["email"] == EMAIL


async def test_wrong_code_is_refused(server):
    code = await server.request_code(EMAIL)

    response = await server.verify_code(EMAIL, get_wrong_code(code))

    assert get_error_code(response) == "emailCodeInvalid"


async def test_code_works_once_under_concurrent_requests(server):
    code = await server.request_code(EMAIL)

    responses = await asyncio.gather(*(server.verify_code(EMAIL, code) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [200, 400, 400]


async def test_code_expires_after_ten_minutes(server, clock):
    code = await server.request_code(EMAIL)
    clock.advance(minutes=10)

    response = await server.verify_code(EMAIL, code)

    assert get_error_code(response) == "emailCodeExpired"


async def test_code_is_refused_after_five_wrong_attempts(server):
    code = await use_all_attempts(server)

    response = await server.verify_code(EMAIL, code)

    assert get_error_code(response) == "emailCodeAttemptsExceeded"


async def test_new_code_has_attempts_of_its_own(server):
    await use_all_attempts(server)

    response = await server.verify_code(EMAIL, await server.request_code(EMAIL))

    assert response.status_code == 200


async def test_attempts_are_capped_across_resends(server):
    for _ in range(ATTEMPTS_PER_EMAIL.max_count // MAX_ATTEMPTS):
        await use_all_attempts(server)

    response = await server.verify_code(EMAIL, await server.request_code(EMAIL))

    assert get_error_code(response) == "rateLimited"


async def test_resends_are_capped(server):
    for _ in range(CODES_PER_EMAIL.max_count):
        await server.request_code(EMAIL)

    response = await server.anonymous.post("/auth/email/request", {"email": EMAIL})

    assert get_error_code(response) == "rateLimited"
    assert len(server.inbox.list_emails(EMAIL)) == CODES_PER_EMAIL.max_count


async def test_code_is_not_stored_in_plain_text(server):
    code = await server.request_code(EMAIL)

    async with server.context.database.connect() as db:
        assert await db.scalar(select(EmailCode.code_hash)) not in (code, None)


class TestRefusingSmtpServer:
    @pytest.fixture
    def settings(self, settings):
        # The local inbox offers no STARTTLS.
        return settings.model_copy(update={"smtp_security": "starttls"})

    async def test_delivery_failure_is_reported(self, server):
        response = await server.anonymous.post("/auth/email/request", {"email": EMAIL})

        assert get_error_code(response) == "emailDeliveryFailed"
