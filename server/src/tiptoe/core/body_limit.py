from fastapi.responses import JSONResponse
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from tiptoe.core.errors import ErrorCode
from tiptoe.core.schemas import ErrorResponse

# A route that takes more declares its own `max_body_size`.
MAX_BODY_BYTES = 64 * 1024

_REFUSAL = ErrorResponse(
    code=ErrorCode.PAYLOAD_TOO_LARGE,
    message=f"The body exceeds the route's limit, by default {MAX_BODY_BYTES} bytes.",
    details={},
)


class BodyLimitMiddleware:
    """Starlette's body limit, with its plain-text refusal replaced by an `ErrorResponse`."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = RequestBodyLimitMiddleware(app, MAX_BODY_BYTES)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_refused = False

        async def send_unless_refused(message: Message) -> None:
            nonlocal is_refused
            is_refused = is_refused or message.get("status") == _REFUSAL.code.http_status
            if not is_refused:
                await send(message)

        await self._app(scope, receive, send_unless_refused)
        if is_refused:
            response = JSONResponse(_REFUSAL.to_payload(), _REFUSAL.code.http_status)
            await response(scope, receive, send)
