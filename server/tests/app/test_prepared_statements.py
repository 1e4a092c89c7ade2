from uuid import UUID

from sqlalchemy import bindparam, func, inspect, select

from tiptoe.core.prepared import SKIP_COMMIT_FLUSH, ModelReader, PreparedStatement
from tiptoe.modules.hubs.models import Hub


def describe_columns(model):
    values = {column.key: getattr(model, column.key) for column in inspect(type(model)).columns}
    return {key: (value, type(value)) for key, value in values.items()}


async def test_model_reader_returns_what_a_session_loads(server, hub, nursery):
    await hub.report_playback()
    database, reader = server.context.database, ModelReader(Hub)
    statement = PreparedStatement(select(*reader.columns).where(Hub.id == bindparam("hub_id")))
    async with database.connect() as db:
        expected = await db.get_one(Hub, UUID(hub.id))

    record = await database.statements.fetch_one(statement, hub_id=expected.id)

    assert describe_columns(reader.read(record)) == describe_columns(expected)


async def test_skipped_commit_flush_does_not_affect_the_next_statement(server):
    statements = server.context.database.statements
    select_setting = PreparedStatement(select(func.current_setting("synchronous_commit")))
    expected = await statements.fetch(select_setting)

    await statements.fetch(PreparedStatement(select(SKIP_COMMIT_FLUSH)))

    assert await statements.fetch(select_setting) == expected
