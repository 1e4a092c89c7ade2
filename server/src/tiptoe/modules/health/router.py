from fastapi import APIRouter

from tiptoe.context import ContextDep
from tiptoe.core.errors import ApiError, ErrorCode
from tiptoe.modules.health.schemas import Health

router = APIRouter(prefix="/health", tags=["health"])


@router.get("/live")
async def check_liveness() -> Health:
    return Health(status="ok")


@router.get("/ready")
async def check_readiness(context: ContextDep) -> Health:
    """Answers 503 while PostgreSQL, or a configured Redis, is unreachable."""
    await context.database.check_connection()
    if not await context.gateway.is_available():
        raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, "Redis is unavailable.")
    return Health(status="ok")
