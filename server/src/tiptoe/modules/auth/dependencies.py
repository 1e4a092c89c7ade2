from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from tiptoe.context import AppContext, ContextDep
from tiptoe.core.principal import Principal, SessionKind, require_kind
from tiptoe.modules.auth.service import load_principal
from tiptoe.modules.auth.tokens import create_unauthenticated_error, decode_token
from tiptoe.modules.rate_limits.service import RateLimit, create_rate_limit_error

_CredentialsDep = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


def _enforce_request_limit(context: AppContext, session_id: UUID) -> None:
    """Counts in this process's memory, so that reads cost no write to the database."""
    context.request_counts[session_id] += 1
    max_count = context.settings.session_requests_per_minute
    if context.request_counts[session_id] > max_count:
        limit = RateLimit("requests-per-session", max_count, timedelta(minutes=1))
        raise create_rate_limit_error(limit, limit.window)


async def get_unchecked_session_id(context: ContextDep, credentials: _CredentialsDep) -> UUID:
    """Verifies the token's signature only. The caller must check that the session exists."""
    if credentials is None:
        raise create_unauthenticated_error()
    session_id = decode_token(credentials.credentials, context.settings.session_secret)
    _enforce_request_limit(context, session_id)
    return session_id


UncheckedSessionIdDep = Annotated[UUID, Depends(get_unchecked_session_id)]


async def get_principal(context: ContextDep, session_id: UncheckedSessionIdDep) -> Principal:
    principal = await load_principal(context.database.statements, session_id)
    require_kind(principal.kind, {SessionKind.USER, SessionKind.HUB})
    return principal


PrincipalDep = Annotated[Principal, Depends(get_principal)]


async def get_user_id(principal: PrincipalDep) -> UUID:
    require_kind(principal.kind, {SessionKind.USER})
    return principal.subject_id


async def get_hub_id(principal: PrincipalDep) -> UUID:
    require_kind(principal.kind, {SessionKind.HUB})
    return principal.subject_id


UserIdDep = Annotated[UUID, Depends(get_user_id)]
HubIdDep = Annotated[UUID, Depends(get_hub_id)]
