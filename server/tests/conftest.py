"""Override `settings` or `adapters` in a test module to change the `server` that it gets."""

import asyncio
import gc
from ipaddress import ip_network

import asyncpg
import httpx
import pytest

from dev.database import migrate_database
from dev.inbox import Inbox
from dev.push import RecordingPushSender
from dev.settings import create_dev_settings
from tests.support.clock import FakeClock
from tests.support.composer import FakeComposer
from tests.support.database import create_test_database
from tests.support.processes import ServerProcess
from tests.support.server import run_server
from tiptoe.adapters.email import SmtpEmailSender
from tiptoe.context import Adapters
from tiptoe.core.database import Model

# These start PostgreSQL and Redis themselves, and run only when named: `npm run check:faults`.
collect_ignore = ["faults"]


def pytest_collection_finish():
    """Each test builds an app. Scanning the imported modules for garbage took 10% of its CPU."""
    gc.freeze()
    gc.set_threshold(50_000)


@pytest.fixture(scope="session")
def migrated_database_url():
    with create_test_database() as url:
        asyncio.run(migrate_database(url))
        yield url


@pytest.fixture
async def database_url(migrated_database_url):
    """The migrated database, emptied."""
    tables = reversed(Model.metadata.sorted_tables)
    connection = await asyncpg.connect(migrated_database_url)
    await connection.execute(";".join(f'DELETE FROM "{table.name}"' for table in tables))
    await connection.close()
    return migrated_database_url


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
async def inbox():
    inbox = Inbox()
    async with inbox.listen():
        yield inbox


@pytest.fixture
async def http():
    # The server speaks plain HTTP; loading the CA bundle would slow every test.
    async with httpx.AsyncClient(timeout=15, trust_env=False, verify=False) as client:
        yield client


@pytest.fixture
def settings(database_url, tmp_path, inbox):
    return create_dev_settings(database_url, inbox).model_copy(
        update={
            "host": "127.0.0.1",
            "port": 0,
            "redis_url": None,
            "media_directory": tmp_path / "media",
            "prerender_catalog": False,
            "admin_token": None,
            "trusted_proxies": [ip_network("127.0.0.1")],
            "address_rate_limit_multiplier": 1,
        }
    )


@pytest.fixture
def adapters(settings, clock):
    return Adapters(
        clock=clock,
        composer=FakeComposer(),
        decorate_push_sender=RecordingPushSender,
        email_sender=SmtpEmailSender(settings),
    )


@pytest.fixture
async def server(settings, adapters, http, inbox):
    async with run_server(settings, adapters, http, inbox) as server:
        yield server


@pytest.fixture
async def start_process(database_url, tmp_path, http, inbox):
    """Starts the production entry with more environment variables, in a process of its own."""
    processes = []

    async def start_process(**environment):
        process = ServerProcess(tmp_path, http, inbox, DATABASE_URL=database_url, **environment)
        processes.append(process)
        await process.start()
        return process

    yield start_process
    for process in processes:
        await process.close()


@pytest.fixture
async def user(server):
    """A signed-in user on the free plan."""
    return await server.sign_in_user()


@pytest.fixture
async def hub(server):
    """A connected Hub."""
    return await server.connect_hub()


@pytest.fixture
async def nursery(user, hub):
    """A Nursery that `user` owns, paired with `hub`."""
    return await user.pair(hub)


@pytest.fixture
async def caregiver(server, nursery):
    return await server.add_caregiver(nursery)


@pytest.fixture
async def remote(user, nursery):
    """The owner's socket, past its first snapshot."""
    socket = await user.open_socket()
    await socket.discard_events()
    return socket
