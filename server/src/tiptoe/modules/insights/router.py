from fastapi import APIRouter

from tiptoe.context import ContextDep
from tiptoe.modules.insights import service
from tiptoe.modules.insights.schemas import Insights
from tiptoe.modules.nurseries.dependencies import OwnerDep

router = APIRouter(prefix="/nurseries/{nurseryId}/insights", tags=["insights"])


@router.get("")
async def get_insights(context: ContextDep, access: OwnerDep) -> Insights:
    return await service.load_insights(context.database.statements, access, context.now())


@router.delete("", status_code=204)
async def delete_insights(context: ContextDep, access: OwnerDep) -> None:
    """Also covers what an offline Hub has recorded and not yet uploaded."""
    async with context.database.begin() as db:
        await service.delete_nursery_events(db, access.nursery.id, context.now())
