from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete, func, or_, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from tiptoe.core.errors import ApiError, ErrorCode
from tiptoe.modules.auth.service import block_user_deletion
from tiptoe.modules.entitlements.models import Entitlement
from tiptoe.modules.generations.models import GenerationJob
from tiptoe.modules.generations.schemas import GenerationRequest, GenerationStatus
from tiptoe.modules.sounds.models import Sound

LEASE_DURATION = timedelta(seconds=20)
MAX_ATTEMPT_COUNT = 3
MAX_PENDING_AGE = timedelta(hours=1)
RETENTION = timedelta(days=1)
MAX_LISTED_COUNT = 20
MAX_LULLABY_COUNT = 500

_IS_PENDING = GenerationJob.status == GenerationStatus.PENDING


def _is_current_attempt(job: GenerationJob) -> ColumnElement[bool]:
    return and_(
        GenerationJob.id == job.id, GenerationJob.attempt_count == job.attempt_count, _IS_PENDING
    )


async def _debit_credit(db: AsyncSession, user_id: UUID) -> None:
    balance = await db.scalar(
        update(Entitlement)
        .where(Entitlement.user_id == user_id, Entitlement.credits > 0)
        .values(credits=Entitlement.credits - 1)
        .returning(Entitlement.credits)
    )
    if balance is None:
        raise ApiError(ErrorCode.NO_CREDITS, "A generation needs 1 credit; the balance is 0.")


async def _require_within_lullaby_limit(db: AsyncSession, user_id: UUID) -> None:
    saved = select(func.count()).where(Sound.owner_id == user_id)
    pending = select(func.count()).where(GenerationJob.user_id == user_id, _IS_PENDING)
    lullaby_count = await db.scalar(select(saved.scalar_subquery() + pending.scalar_subquery()))
    if (lullaby_count or 0) > MAX_LULLABY_COUNT:
        message = f"A User keeps at most {MAX_LULLABY_COUNT} lullabies."
        raise ApiError(ErrorCode.SOUND_LIMIT_REACHED, message)


async def load_job(db: AsyncSession, user_id: UUID, job_id: UUID) -> GenerationJob:
    job = await db.get(GenerationJob, job_id)
    if job is None or job.user_id != user_id:
        raise ApiError(ErrorCode.NOT_FOUND, f"Generation {job_id} is not among the caller's.")
    return job


async def create_job(
    db: AsyncSession, user_id: UUID, request: GenerationRequest, now: datetime
) -> GenerationJob:
    """Debits one credit, unless `request` repeats an earlier one. Needs a transaction."""
    job = await db.scalar(
        insert(GenerationJob)
        .values(
            id=request.id, user_id=user_id, mood=request.mood, created_at=now, lease_expires_at=now
        )
        .on_conflict_do_nothing()
        .returning(GenerationJob)
    )
    if job is None:
        return await load_job(db, user_id, request.id)
    await _debit_credit(db, user_id)
    await _require_within_lullaby_limit(db, user_id)
    return job


async def list_jobs(db: AsyncSession, user_id: UUID) -> list[GenerationJob]:
    jobs = await db.scalars(
        select(GenerationJob)
        .where(GenerationJob.user_id == user_id)
        .order_by(GenerationJob.created_at.desc(), GenerationJob.id)
        .limit(MAX_LISTED_COUNT)
    )
    return list(jobs)


async def claim_job(db: AsyncSession, now: datetime) -> GenerationJob | None:
    """Leases the oldest pending job that no worker holds."""
    job_id = (
        select(GenerationJob.id)
        .where(
            _IS_PENDING,
            GenerationJob.lease_expires_at <= now,
            GenerationJob.attempt_count < MAX_ATTEMPT_COUNT,
        )
        .order_by(GenerationJob.created_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    return await db.scalar(
        update(GenerationJob)
        .where(GenerationJob.id == job_id.scalar_subquery())
        .values(
            attempt_count=GenerationJob.attempt_count + 1, lease_expires_at=now + LEASE_DURATION
        )
        .returning(GenerationJob)
    )


async def renew_lease(db: AsyncSession, job: GenerationJob, progress: float, now: datetime) -> None:
    await db.execute(
        update(GenerationJob)
        .where(_is_current_attempt(job))
        .values(progress=progress, lease_expires_at=now + LEASE_DURATION)
    )


async def complete_job(db: AsyncSession, job: GenerationJob, sound: Sound) -> bool:
    """Returns False, and saves nothing, if the job was refunded, reclaimed or deleted meanwhile."""
    await block_user_deletion(db, job.user_id)
    current_job = await db.scalar(
        select(GenerationJob).where(_is_current_attempt(job)).with_for_update()
    )
    if current_job is None:
        return False
    db.add(sound)
    await db.flush()
    current_job.status = GenerationStatus.DONE
    current_job.progress = 1
    current_job.sound_id = sound.id
    return True


async def _fail_jobs(db: AsyncSession, condition: ColumnElement[bool]) -> None:
    """One statement fails and refunds, and a job leaves `pending` once, so it is refunded once."""
    failed_jobs = (
        update(GenerationJob)
        .where(condition, _IS_PENDING)
        .values(status=GenerationStatus.FAILED)
        .returning(GenerationJob.user_id)
        .cte("failed_jobs")
    )
    refunds = (
        select(failed_jobs.c.user_id, func.count().label("credit_count"))
        .group_by(failed_jobs.c.user_id)
        .subquery()
    )
    await db.execute(
        update(Entitlement)
        .where(Entitlement.user_id == refunds.c.user_id)
        .values(credits=Entitlement.credits + refunds.c.credit_count)
        .execution_options(synchronize_session=False)
    )


async def fail_job(db: AsyncSession, job: GenerationJob) -> None:
    await _fail_jobs(db, _is_current_attempt(job))


async def fail_abandoned_jobs(db: AsyncSession, now: datetime) -> None:
    is_exhausted = or_(
        GenerationJob.attempt_count >= MAX_ATTEMPT_COUNT,
        GenerationJob.created_at <= now - MAX_PENDING_AGE,
    )
    await _fail_jobs(db, and_(GenerationJob.lease_expires_at <= now, is_exhausted))


async def delete_finished_jobs(db: AsyncSession, now: datetime) -> None:
    await db.execute(
        delete(GenerationJob).where(~_IS_PENDING, GenerationJob.created_at <= now - RETENTION)
    )
