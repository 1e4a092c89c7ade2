"""Fixed-window counters in PostgreSQL, so that limits hold across processes and restarts."""

import hashlib
import math
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import bindparam, case, update
from sqlalchemy.dialects.postgresql import insert

from tiptoe.context import AppContext
from tiptoe.core.errors import ApiError, ErrorCode
from tiptoe.core.prepared import SKIP_COMMIT_FLUSH, PreparedStatement
from tiptoe.modules.rate_limits.models import RateLimitCounter


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    window: timedelta


_is_window_open = RateLimitCounter.expires_at > bindparam("hit_at")

# Takes the parameters of `build_hit_parameters`.
COUNT_HIT = (
    insert(RateLimitCounter)
    .values(key=bindparam("hit_key"), hit_count=1, expires_at=bindparam("window_end"))
    .on_conflict_do_update(
        index_elements=[RateLimitCounter.key],
        set_={
            "hit_count": case((_is_window_open, RateLimitCounter.hit_count + 1), else_=1),
            "expires_at": case(
                (_is_window_open, RateLimitCounter.expires_at), else_=bindparam("window_end")
            ),
        },
    )
    .returning(RateLimitCounter.hit_count, RateLimitCounter.expires_at)
)
_COUNT_HIT_STATEMENT = PreparedStatement(COUNT_HIT.returning(SKIP_COMMIT_FLUSH))


def _build_key(limit: RateLimit, subject: object) -> str:
    return hashlib.sha256(f"{limit.name}:{subject}".encode()).hexdigest()


def build_hit_parameters(limit: RateLimit, subject: object, now: datetime) -> dict[str, object]:
    key = _build_key(limit, subject)
    return {"hit_key": key, "hit_at": now, "window_end": now + limit.window}


def create_rate_limit_error(limit: RateLimit, retry_after: timedelta) -> ApiError:
    return ApiError(
        ErrorCode.RATE_LIMITED,
        f"Rate limit '{limit.name}' allows {limit.max_count} requests "
        f"in {limit.window.total_seconds():.0f} s.",
        {"retryAfterSec": math.ceil(retry_after.total_seconds())},
    )


async def enforce_rate_limit(context: AppContext, limit: RateLimit, subject: object) -> None:
    """Counts a hit that no rollback undoes. Call it before opening a database session."""
    now = context.now()
    parameters = build_hit_parameters(limit, subject, now)
    [counter] = await context.database.statements.fetch(_COUNT_HIT_STATEMENT, **parameters)
    if counter["hit_count"] > limit.max_count:
        raise create_rate_limit_error(limit, counter["expires_at"] - now)


async def refund_hit(context: AppContext, limit: RateLimit, subject: object) -> None:
    """Undoes `enforce_rate_limit` for a request that failed through no fault of its caller."""
    async with context.database.connect() as db:
        await db.execute(
            update(RateLimitCounter)
            .where(RateLimitCounter.key == _build_key(limit, subject))
            .values(hit_count=RateLimitCounter.hit_count - 1)
        )
