from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from tiptoe.context import ContextDep
from tiptoe.modules.auth.dependencies import UserIdDep
from tiptoe.modules.generations import service
from tiptoe.modules.generations.schemas import Generation, GenerationRequest
from tiptoe.modules.rate_limits.service import RateLimit, enforce_rate_limit

GENERATIONS_PER_USER = RateLimit("generations-per-user", 20, timedelta(minutes=10))

router = APIRouter(prefix="/generations", tags=["generations"])


@router.post("", status_code=202)
async def create_generation(
    context: ContextDep, user_id: UserIdDep, body: GenerationRequest
) -> Generation:
    """Debits 1 credit, which is refunded if the generation fails."""
    await enforce_rate_limit(context, GENERATIONS_PER_USER, user_id)
    async with context.database.begin() as db:
        job = await service.create_job(db, user_id, body, context.now())
    return Generation.model_validate(job)


@router.get("")
async def list_generations(context: ContextDep, user_id: UserIdDep) -> list[Generation]:
    """The caller's latest 20 of the past day, newest first."""
    async with context.database.connect() as db:
        jobs = await service.list_jobs(db, user_id)
    return [Generation.model_validate(job) for job in jobs]


@router.get("/{generationId}")
async def get_generation(
    context: ContextDep,
    user_id: UserIdDep,
    generation_id: Annotated[UUID, Path(alias="generationId")],
) -> Generation:
    async with context.database.connect() as db:
        return Generation.model_validate(await service.load_job(db, user_id, generation_id))
