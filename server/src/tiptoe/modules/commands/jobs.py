from datetime import timedelta

from sqlalchemy import delete

from tiptoe.context import AppContext
from tiptoe.modules.commands.models import Command
from tiptoe.scheduler import Job

COMMAND_RETENTION = timedelta(days=1)


async def delete_old_commands(context: AppContext) -> None:
    cutoff = context.now() - COMMAND_RETENTION
    async with context.database.connect() as db:
        await db.execute(delete(Command).where(Command.created_at <= cutoff))


JOBS = [Job(delete_old_commands, interval_sec=3600)]
