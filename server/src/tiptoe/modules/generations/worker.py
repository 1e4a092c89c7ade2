"""Turns pending jobs into lullabies. The queue is the table, so it survives a restart."""

import asyncio
import logging
import secrets
from pathlib import Path
from uuid import uuid4

from tiptoe.adapters.composer import LullabyDetails
from tiptoe.context import AppContext
from tiptoe.modules.generations import service
from tiptoe.modules.generations.models import GenerationJob
from tiptoe.modules.sounds.models import Sound
from tiptoe.modules.sounds.publisher import publish_sound_change
from tiptoe.modules.sounds.schemas import SoundCategory

PROGRESS_INTERVAL_SEC = 0.25

logger = logging.getLogger(__name__)


async def _compose_under_lease(
    context: AppContext, job: GenerationJob, output_path: Path
) -> LullabyDetails:
    progress = 0.0

    def record_progress(fraction: float) -> None:
        nonlocal progress
        progress = fraction

    async with asyncio.TaskGroup() as tasks:
        composition = tasks.create_task(
            context.adapters.composer.compose_lullaby(
                job.mood, secrets.randbits(63), output_path, record_progress
            )
        )
        while not composition.done():
            async with context.database.connect() as db:
                await service.renew_lease(db, job, progress, context.now())
            await asyncio.wait([composition], timeout=PROGRESS_INTERVAL_SEC)
    return composition.result()


async def _create_lullaby(context: AppContext, job: GenerationJob) -> Sound:
    sound = Sound(id=str(uuid4()), owner_id=job.user_id, category=SoundCategory.LULLABY)
    async with context.media.create_file(sound.file_name) as output_path:
        details = await _compose_under_lease(context, job, output_path)
    sound.title = details.title
    sound.subtitle = details.subtitle
    sound.duration_sec = details.duration_sec
    sound.created_at = context.now()
    return sound


async def _run_job(context: AppContext, job: GenerationJob) -> None:
    try:
        sound = await _create_lullaby(context, job)
    except Exception:
        logger.exception("Generation %s failed", job.id)
        async with context.database.connect() as db:
            await service.fail_job(db, job)
        return
    async with context.database.begin() as db:
        is_saved = await service.complete_job(db, job, sound)
    if is_saved:
        await publish_sound_change(context, job.user_id)
    else:
        await context.media.delete_files([sound.file_name])


async def run_pending_generations(context: AppContext) -> None:
    """Runs jobs one after another until none is left."""
    while True:
        async with context.database.connect() as db:
            job = await service.claim_job(db, context.now())
        if job is None:
            return
        await _run_job(context, job)
