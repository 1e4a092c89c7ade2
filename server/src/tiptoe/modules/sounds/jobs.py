import re
from datetime import timedelta

from sqlalchemy import select

from tiptoe.context import AppContext
from tiptoe.modules.sounds.catalog import SYNTHESIZED_SOUNDS, render_if_missing
from tiptoe.modules.sounds.models import Sound
from tiptoe.scheduler import Job

# A file is written before its row is committed.
MIN_ORPHAN_AGE = timedelta(hours=1)

_STORED_FILE_NAME = re.compile(r"(?P<sound_id>[0-9a-f-]{36})\.(wav|m4a|partial)")


async def prerender_catalog(context: AppContext) -> None:
    if context.settings.prerender_catalog:
        for sound in SYNTHESIZED_SOUNDS.values():
            await render_if_missing(context, sound)


async def delete_orphaned_files(context: AppContext) -> None:
    """Deletes what a crash left between a write or a deletion and its commit."""
    file_names = await context.media.list_files(modified_before=context.now() - MIN_ORPHAN_AGE)
    async with context.database.connect() as db:
        sound_ids = set(await db.scalars(select(Sound.id)))
    matches = filter(None, map(_STORED_FILE_NAME.fullmatch, file_names))
    await context.media.delete_files(
        match.string for match in matches if match["sound_id"] not in sound_ids
    )


JOBS = [Job(prerender_catalog, interval_sec=10), Job(delete_orphaned_files, interval_sec=3600)]
