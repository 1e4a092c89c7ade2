from datetime import datetime

from pydantic import Field

from tiptoe.core.schemas import Schema


class SocketAuth(Schema):
    """The `auth` option of the Socket.IO handshake."""

    token: str = Field(max_length=1024)


class ClockSyncReply(Schema):
    """The ack of `clock:sync`."""

    server_time: datetime


class EmptyPayload(Schema):
    """The payload of an event that takes no arguments."""
