"""Every fixture of the other tests works here, on a PostgreSQL cluster that a test may stop."""

import asyncio
import tempfile
from uuid import UUID

import asyncpg
import pytest

from dev.database import migrate_database
from tests.faults.services import PostgresCluster, RedisServer


@pytest.fixture(scope="session")
def postgres():
    # pytest's own temporary directory is closed to the user that runs the cluster.
    with tempfile.TemporaryDirectory(prefix="tiptoe-postgres-") as directory:
        cluster = PostgresCluster(directory)
        asyncio.run(cluster.start())
        yield cluster
        asyncio.run(cluster.crash())


@pytest.fixture(scope="session")
def migrated_database_url(postgres):
    asyncio.run(migrate_database(postgres.url))
    return postgres.url


@pytest.fixture(autouse=True)
async def restore_postgres(postgres):
    yield
    await postgres.start()


@pytest.fixture
def query_value(database_url):
    async def query_value(statement, *arguments):
        connection = await asyncpg.connect(database_url)
        try:
            return await connection.fetchval(statement, *arguments)
        finally:
            await connection.close()

    return query_value


@pytest.fixture
async def user_with_credit(user, query_value):
    await query_value("UPDATE entitlements SET credits = 1 WHERE user_id = $1", UUID(user.id))
    return user


@pytest.fixture
async def redis(tmp_path):
    redis = RedisServer(tmp_path)
    await redis.start()
    yield redis
    await redis.kill()
