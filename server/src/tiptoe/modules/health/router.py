from fastapi import APIRouter
from sqlalchemy import select

from tiptoe.context import ContextDep
from tiptoe.modules.health.schemas import Health

router = APIRouter(prefix="/health", tags=["health"])


@router.get("/live")
async def check_liveness() -> Health:
    return Health(status="ok")


@router.get("/ready")
async def check_readiness(context: ContextDep) -> Health:
    """Answers 503 while PostgreSQL is unreachable."""
    async with context.database.connect() as db:
        await db.execute(select(1))
    return Health(status="ok")
