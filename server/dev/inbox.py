"""A local SMTP server that keeps what it receives."""

import asyncio
import re
from collections import deque
from collections.abc import AsyncIterator, Callable
from contextlib import asynccontextmanager
from email import message_from_bytes, policy

from aiosmtpd.smtp import SMTP, Envelope

from tiptoe.core.schemas import Schema

MAX_STORED_EMAILS = 1000


class ReceivedEmail(Schema):
    to: str
    subject: str
    text: str
    code: str | None


class Inbox:
    def __init__(self, on_email: Callable[[ReceivedEmail], None] | None = None) -> None:
        self.port = 0
        self._on_email = on_email
        self._emails: deque[ReceivedEmail] = deque(maxlen=MAX_STORED_EMAILS)

    def list_emails(self, recipient: str) -> list[ReceivedEmail]:
        """Returns the emails sent to `recipient`, oldest first."""
        return [email for email in self._emails if email.to == recipient]

    @asynccontextmanager
    async def listen(self) -> AsyncIterator[None]:
        """Accepts SMTP on an ephemeral loopback port, which `port` then holds."""
        server = await asyncio.get_running_loop().create_server(
            lambda: SMTP(self, hostname="localhost", enable_SMTPUTF8=True), "127.0.0.1", 0
        )
        self.port = server.sockets[0].getsockname()[1]
        async with server:
            yield

    async def handle_DATA(self, _: SMTP, __: object, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        text = message.get_content()
        code_match = re.search(r"\b[0-9]{6}\b", text)
        email = ReceivedEmail(
            to=envelope.rcpt_tos[0],
            subject=message["Subject"],
            text=text,
            code=code_match[0] if code_match else None,
        )
        self._emails.append(email)
        if self._on_email:
            self._on_email(email)
        return "250 OK"
