from contextlib import AbstractAsyncContextManager
from datetime import datetime
from enum import StrEnum
from functools import partial
from typing import Any

import asyncpg
from pydantic_core import from_json
from sqlalchemy import DateTime, Enum, MetaData, Text, event, exc, select
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.engine import ExceptionContext
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)
from sqlalchemy.orm import DeclarativeBase
from sqlalchemy.pool import ConnectionPoolEntry

from tiptoe.core.prepared import Connector, StatementPool

CONNECT_TIMEOUT_SEC = 5
# Without it, a query to a host that has stopped answering waits until TCP gives up.
QUERY_TIMEOUT_SEC = 10
STATEMENT_POOL_SIZE = 10

# What a query raises while PostgreSQL is down, restarting or saturated.
UNAVAILABLE_ERRORS: tuple[type[Exception], ...] = (
    OSError,
    exc.InterfaceError,
    exc.OperationalError,
    exc.TimeoutError,
    # SQLAlchemy wraps these as the errors above, except on connecting and in `StatementPool`.
    asyncpg.InsufficientResourcesError,
    asyncpg.InterfaceError,
    asyncpg.ObjectNotInPrerequisiteStateError,
    asyncpg.OperatorInterventionError,
    asyncpg.PostgresConnectionError,
    asyncpg.TransactionRollbackError,
)


class Model(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "%(table_name)s_pkey",
            "fk": "%(table_name)s_%(column_0_N_name)s_fkey",
            "uq": "%(table_name)s_%(column_0_N_name)s_key",
            "ix": "%(table_name)s_%(column_0_N_name)s_idx",
            "ck": "%(table_name)s_%(constraint_name)s_check",
        }
    )
    type_annotation_map = {  # noqa: RUF012
        str: Text,
        datetime: DateTime(timezone=True),
        dict[str, Any]: JSONB(none_as_null=True),
        StrEnum: Enum(
            StrEnum,
            native_enum=False,
            length=40,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


def _create_connector(database_url: str, query_timeout_sec: float | None) -> Connector:
    """`database_url` goes to asyncpg unchanged, so libpq parameters such as `sslmode` apply."""
    return partial(
        asyncpg.connect,
        database_url,
        timeout=CONNECT_TIMEOUT_SEC,
        command_timeout=query_timeout_sec,
    )


def create_engine(
    database_url: str, pool_size: int = 5, query_timeout_sec: float | None = None
) -> AsyncEngine:
    engine = create_async_engine(
        "postgresql+asyncpg://",
        async_creator=_create_connector(database_url, query_timeout_sec),
        pool_size=pool_size,
        max_overflow=0,
        pool_timeout=CONNECT_TIMEOUT_SEC,
        hide_parameters=True,
        json_deserializer=from_json,
    )
    event.listen(engine.sync_engine, "checkout", _reject_closed_connection)
    event.listen(engine.sync_engine, "handle_error", _hide_driver_error)
    return engine


def _hide_driver_error(context: ExceptionContext) -> None:
    """asyncpg's own errors quote the values that `hide_parameters` keeps out of logs."""
    context.original_exception.__cause__ = None


def _reject_closed_connection(_: object, entry: ConnectionPoolEntry, __: object) -> None:
    """Makes the pool reconnect after a PostgreSQL restart, without a ping per checkout."""
    if entry.driver_connection is None or entry.driver_connection.is_closed():
        raise exc.DisconnectionError


class Database:
    def __init__(self, database_url: str, pool_size: int) -> None:
        connect = _create_connector(database_url, QUERY_TIMEOUT_SEC)
        self.statements = StatementPool(connect, STATEMENT_POOL_SIZE, CONNECT_TIMEOUT_SEC)
        self._engine = create_engine(database_url, pool_size, QUERY_TIMEOUT_SEC)
        self._create_session = async_sessionmaker(self._engine, expire_on_commit=False)
        self._create_autocommit_session = async_sessionmaker(
            self._engine.execution_options(isolation_level="AUTOCOMMIT"), expire_on_commit=False
        )

    def begin(self) -> AbstractAsyncContextManager[AsyncSession]:
        """One transaction, committed when the block ends and rolled back when it raises."""
        return self._create_session.begin()

    def connect(self) -> AbstractAsyncContextManager[AsyncSession]:
        """An autocommit session, for reads and single statements: no BEGIN or COMMIT is sent."""
        return self._create_autocommit_session()

    async def check_connection(self) -> None:
        """Raises one of `UNAVAILABLE_ERRORS` unless PostgreSQL answers."""
        async with self.connect() as db:
            await db.execute(select(1))

    async def close(self) -> None:
        await self.statements.close()
        await self._engine.dispose()
