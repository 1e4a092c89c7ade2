import asyncio
from importlib import import_module
from pathlib import Path

from alembic import context
from sqlalchemy import Connection, func, select

from tiptoe import modules
from tiptoe.core.database import Model, create_engine
from tiptoe.core.settings import DatabaseSettings


def import_models() -> None:
    for path in sorted(Path(modules.__file__).parent.glob("*/models.py")):
        import_module(f"{modules.__name__}.{path.parent.name}.models")


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Model.metadata)
    with context.begin_transaction():
        # Servers that deploy at the same moment migrate one after the other.
        connection.execute(select(func.pg_advisory_xact_lock(func.hashtext("migrations"))))
        context.run_migrations()


async def main() -> None:
    database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
    engine = create_engine(database_url)
    async with engine.connect() as connection:
        await connection.run_sync(run_migrations)
    await engine.dispose()


import_models()
asyncio.run(main())
