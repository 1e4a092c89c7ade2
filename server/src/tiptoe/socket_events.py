import asyncio
from collections.abc import Awaitable, Callable, Collection
from contextlib import nullcontext
from dataclasses import dataclass
from typing import Any, Generic, TypeVar

from pydantic import ValidationError

from tiptoe.context import AppContext
from tiptoe.core.error_responses import describe_error, describe_validation_error
from tiptoe.core.errors import ApiError, ErrorCode
from tiptoe.core.principal import SessionKind, require_kind
from tiptoe.core.schemas import Schema
from tiptoe.realtime.gateway import Connection

MAX_MESSAGES_PER_WINDOW = 300
MESSAGE_WINDOW_SEC = 10
MAX_CONCURRENT_QUEUED_COUNT = 10

PayloadT = TypeVar("PayloadT", bound=Schema)


@dataclass(frozen=True)
class SocketEvent(Generic[PayloadT]):
    """An event that clients send. The ack is what `handle` returns, or an `ErrorResponse`."""

    name: str
    allowed_kinds: Collection[SessionKind]
    payload_type: type[PayloadT]
    handle: Callable[[AppContext, Connection, PayloadT], Awaitable[Schema | None]]
    # For what thousands of Hubs can send at once, such as at a common bedtime. Those messages wait
    # their turn here and not in the database's pool, where they would time out.
    is_queued: bool = False


async def _dispatch_event(
    context: AppContext,
    event: SocketEvent[Any],
    queue: asyncio.Semaphore,
    socket_id: str,
    data: object,
) -> Schema | None:
    connection = context.gateway.connections.get(socket_id)
    if connection is None:
        return None
    connection.message_count += 1
    if connection.message_count > MAX_MESSAGES_PER_WINDOW:
        raise ApiError(
            ErrorCode.RATE_LIMITED,
            f"A socket may send {MAX_MESSAGES_PER_WINDOW} messages in {MESSAGE_WINDOW_SEC} s.",
            {"retryAfterSec": MESSAGE_WINDOW_SEC},
        )
    require_kind(connection.principal.kind, event.allowed_kinds)
    try:
        payload = event.payload_type.model_validate({} if data is None else data)
    except ValidationError as error:
        return describe_validation_error(error)
    async with queue if event.is_queued else nullcontext():
        return await event.handle(context, connection, payload)


def register_socket_event(context: AppContext, event: SocketEvent[Any]) -> None:
    queue = asyncio.Semaphore(MAX_CONCURRENT_QUEUED_COUNT)

    async def handle_message(socket_id: str, data: object = None, *_: object) -> object:
        try:
            reply = await _dispatch_event(context, event, queue, socket_id, data)
        except Exception as error:
            reply = describe_error(error)
        return reply.to_payload() if reply else None

    context.gateway.server.on(event.name, handle_message)
