from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from tiptoe.context import ContextDep
from tiptoe.core.principal import Principal, SessionKind, require_kind
from tiptoe.modules.auth.service import load_principal
from tiptoe.modules.auth.tokens import create_unauthenticated_error, decode_token

_CredentialsDep = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def get_unchecked_session_id(context: ContextDep, credentials: _CredentialsDep) -> UUID:
    """Verifies the token's signature only. The caller must check that the session exists."""
    if credentials is None:
        raise create_unauthenticated_error()
    return decode_token(credentials.credentials, context.settings.session_secret)


UncheckedSessionIdDep = Annotated[UUID, Depends(get_unchecked_session_id)]


async def get_principal(context: ContextDep, session_id: UncheckedSessionIdDep) -> Principal:
    async with context.database.connect() as db:
        principal = await load_principal(db, session_id)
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
