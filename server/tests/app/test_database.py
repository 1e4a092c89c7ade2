from urllib.parse import urlsplit

import asyncpg
import pytest
from alembic import command

from dev.database import create_alembic_config
from tests.support.clients import get_error_code
from tests.support.sockets import HandshakeError


def test_migrations_match_models(migrated_database_url):
    config = create_alembic_config(migrated_database_url)

    # Raises when a model differs from the migrated schema.
    assert command.check(config) is None


@pytest.fixture
async def set_database_available(database_url):
    """Opens or closes the test database to connections, as a PostgreSQL restart does."""
    name = urlsplit(database_url).path.removeprefix("/")
    connection = await asyncpg.connect(database_url, database="postgres")

    async def set_available(is_available):
        await connection.execute(f"ALTER DATABASE {name} ALLOW_CONNECTIONS {is_available}")
        await connection.execute(
            "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = $1", name
        )

    yield set_available
    await set_available(True)
    await connection.close()


async def test_server_is_live_but_not_ready_without_database(server, set_database_available):
    await set_database_available(False)

    assert (await server.anonymous.get("/health/live")).status_code == 200
    assert get_error_code(await server.anonymous.get("/health/ready")) == "serviceUnavailable"


async def test_handshake_without_database_is_refused_as_retryable(user, set_database_available):
    await set_database_available(False)

    with pytest.raises(HandshakeError, match="serviceUnavailable"):
        await user.open_socket()


async def test_first_request_after_database_restart_succeeds(user, set_database_available):
    await set_database_available(False)
    await set_database_available(True)

    assert (await user.get("/me")).status_code == 200
