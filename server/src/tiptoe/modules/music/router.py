from datetime import timedelta
from typing import Annotated

from fastapi import APIRouter, Query

from tiptoe.context import ContextDep
from tiptoe.modules.music import service
from tiptoe.modules.music.schemas import MusicPage, MusicQuery
from tiptoe.modules.nurseries.dependencies import MemberDep
from tiptoe.modules.rate_limits.service import RateLimit, enforce_rate_limit

PAGES_PER_USER = RateLimit("music-pages-per-user", 120, timedelta(minutes=1))

router = APIRouter(tags=["music"])


@router.get("/nurseries/{nurseryId}/music")
async def list_music(
    context: ContextDep, access: MemberDep, query: Annotated[MusicQuery, Query()]
) -> MusicPage:
    """One page of the Hub's music, by title."""
    hub = service.require_music_hub(access)
    await enforce_rate_limit(context, PAGES_PER_USER, access.user_id)
    return await service.fetch_music_page(context, hub, query)
