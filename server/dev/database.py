"""Creates, migrates and drops the databases of development and tests."""

import asyncio
from pathlib import Path
from urllib.parse import unquote, urlsplit

import asyncpg
from alembic import command
from alembic.config import Config

from tiptoe.core.database import CONNECT_TIMEOUT_SEC

DEFAULT_DATABASE_URL = "postgresql://postgres@127.0.0.1:5432/tiptoe_dev"
PYPROJECT_PATH = Path(__file__).parents[1] / "pyproject.toml"


def _quote_database_name(database_url: str) -> str:
    name = unquote(urlsplit(database_url).path.removeprefix("/"))
    if not name:
        raise ValueError("the URL names no database")
    return '"' + name.replace('"', '""') + '"'


async def _execute_as_administrator(database_url: str, statement: str) -> None:
    connection = await asyncpg.connect(
        database_url, database="postgres", timeout=CONNECT_TIMEOUT_SEC
    )
    try:
        await connection.execute(statement)
    finally:
        await connection.close()


async def create_database(database_url: str) -> None:
    """Does nothing when the database exists."""
    name = _quote_database_name(database_url)
    try:
        connection = await asyncpg.connect(database_url, timeout=CONNECT_TIMEOUT_SEC)
    except asyncpg.InvalidCatalogNameError:
        await _execute_as_administrator(database_url, f"CREATE DATABASE {name}")
    else:
        await connection.close()


async def drop_database(database_url: str) -> None:
    name = _quote_database_name(database_url)
    await _execute_as_administrator(database_url, f"DROP DATABASE IF EXISTS {name} WITH (FORCE)")


def create_alembic_config(database_url: str) -> Config:
    return Config(toml_file=PYPROJECT_PATH, attributes={"database_url": database_url})


async def migrate_database(database_url: str) -> None:
    # The migration environment runs an event loop of its own.
    await asyncio.to_thread(command.upgrade, create_alembic_config(database_url), "head")
