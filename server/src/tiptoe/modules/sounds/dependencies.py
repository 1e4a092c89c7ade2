import hmac
from typing import Annotated

from fastapi import Depends, Path
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from tiptoe.context import ContextDep
from tiptoe.core.errors import ApiError, ErrorCode
from tiptoe.modules.playback.schemas import SoundId

SoundIdPath = Annotated[SoundId, Path(alias="soundId")]


async def require_admin_token(
    context: ContextDep,
    credentials: Annotated[
        HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
    ],
) -> None:
    admin_token = context.settings.admin_token
    if admin_token is None:
        raise ApiError(ErrorCode.NOT_FOUND, "The admin routes are off: ADMIN_TOKEN is not set.")
    given_token = credentials.credentials if credentials else ""
    if not hmac.compare_digest(given_token.encode(), admin_token.get_secret_value().encode()):
        raise ApiError(ErrorCode.UNAUTHENTICATED, "The bearer token is not ADMIN_TOKEN.")
