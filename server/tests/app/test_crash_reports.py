"""Sentry patches its process for good, so the reporting server runs in a process of its own."""

import secrets

import asyncpg
import pytest
from aiohttp import web
from aiohttp.test_utils import RawTestServer

from tests.support.sockets import wait_until


@pytest.fixture
async def sentry():
    async def record_envelope(request):
        body = await request.text()
        sentry.events += [line for line in body.splitlines() if '"exception"' in line]
        return web.Response()

    async with RawTestServer(record_envelope) as sentry:
        sentry.events = []
        yield sentry


@pytest.fixture
async def production_url(start_process, sentry):
    return (await start_process(SENTRY_DSN=f"http://key@127.0.0.1:{sentry.port}/1")).url


@pytest.fixture
async def missing_table(database_url):
    connection = await asyncpg.connect(database_url)
    await connection.execute("ALTER TABLE email_codes RENAME TO renamed_email_codes")
    yield
    await connection.execute("ALTER TABLE renamed_email_codes RENAME TO email_codes")
    await connection.close()


@pytest.mark.usefixtures("missing_table")
async def test_crash_is_reported_without_request_data(production_url, sentry, http):
    email, code, token = "private@example.com", "918273", secrets.token_hex(8)

    response = await http.post(
        f"{production_url}/auth/email/verify",
        json={"email": email, "code": code},
        headers={"Authorization": f"Bearer {token}"},
    )

    await wait_until(lambda: sentry.events)
    assert response.json()["code"] == "internalError"
    assert [value for value in (email, f'"{code}"', token) if value in sentry.events[0]] == []
