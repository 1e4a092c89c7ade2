from typing import Annotated
from uuid import UUID

from fastapi import Depends, Path

from tiptoe.context import ContextDep
from tiptoe.core.principal import SessionKind
from tiptoe.modules.auth.dependencies import UncheckedSessionIdDep
from tiptoe.modules.nurseries.access import NurseryAccess, authorize_session, require_owner

NurseryIdPath = Annotated[UUID, Path(alias="nurseryId")]


async def get_member_access(
    context: ContextDep, session_id: UncheckedSessionIdDep, nursery_id: NurseryIdPath
) -> NurseryAccess:
    statements = context.database.statements
    return await authorize_session(statements, session_id, nursery_id, context.now())


MemberDep = Annotated[NurseryAccess, Depends(get_member_access)]


async def get_playback_access(
    context: ContextDep, session_id: UncheckedSessionIdDep, nursery_id: NurseryIdPath
) -> NurseryAccess:
    statements = context.database.statements
    allowed_kinds = (SessionKind.USER, SessionKind.EXTENSION)
    return await authorize_session(statements, session_id, nursery_id, context.now(), allowed_kinds)


# The only dependency that admits an extension token.
MemberOrExtensionDep = Annotated[NurseryAccess, Depends(get_playback_access)]


async def get_owner_access(access: MemberDep) -> NurseryAccess:
    require_owner(access)
    return access


OwnerDep = Annotated[NurseryAccess, Depends(get_owner_access)]
