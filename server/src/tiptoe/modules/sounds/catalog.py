"""The synthesized part of the catalog. It has no rows, and its files are rendered on demand."""

from tiptoe.adapters.synthesis_process import run_synthesis_task
from tiptoe.context import AppContext
from tiptoe.modules.sounds.models import Sound
from tiptoe.modules.sounds.schemas import SoundCategory
from tiptoe.synthesis.catalog import CATALOG_SOUNDS

# Never added to a session.
SYNTHESIZED_SOUNDS = {
    recipe.id: Sound(
        id=recipe.id,
        title=recipe.title,
        subtitle=recipe.subtitle,
        category=SoundCategory(recipe.category),
    )
    for recipe in CATALOG_SOUNDS
}


async def render_if_missing(context: AppContext, sound: Sound) -> None:
    """The lock is FIFO and prerendering takes it per sound, so a requested sound goes next.

    Two processes may render the same sound. Both write the same bytes, atomically.
    """
    if await context.media.has_file(sound.file_name):
        return
    async with context.render_lock:
        if await context.media.has_file(sound.file_name):
            return
        async with context.media.create_file(sound.file_name) as output_path:
            await run_synthesis_task("catalog", sound.id, output_path)
