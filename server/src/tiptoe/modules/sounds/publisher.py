"""Side effects of a change to the sounds. Call these after the commit, with no session open."""

from uuid import UUID

from tiptoe.context import AppContext
from tiptoe.modules.nurseries.publisher import publish_nursery_change
from tiptoe.modules.sounds.service import DeletedSounds, list_nursery_ids


async def publish_sound_change(context: AppContext, owner_id: UUID | None) -> None:
    """Hubs and Remotes fetch their sounds again when their Nursery changes."""
    async with context.database.connect() as db:
        nursery_ids = await list_nursery_ids(db, [owner_id])
    await publish_nursery_change(context, *nursery_ids)


async def complete_sound_deletion(context: AppContext, deleted: DeletedSounds) -> None:
    await context.media.delete_files(deleted.file_names)
    await publish_nursery_change(context, *deleted.nursery_ids)
