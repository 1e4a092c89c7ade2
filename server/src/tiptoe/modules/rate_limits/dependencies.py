from dataclasses import replace

from fastapi import Request, params

from tiptoe.context import ContextDep
from tiptoe.core.network import get_address_key
from tiptoe.modules.rate_limits.service import RateLimit, enforce_rate_limit


def limit_by_address(limit: RateLimit) -> params.Depends:
    """Returns a route dependency that applies `limit` to the client's address."""

    async def enforce_address_limit(request: Request, context: ContextDep) -> None:
        max_count = limit.max_count * context.settings.address_rate_limit_multiplier
        await enforce_rate_limit(
            context, replace(limit, max_count=max_count), get_address_key(request)
        )

    return params.Depends(enforce_address_limit)
