import asyncio
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from typing import Protocol

import aiosmtplib

from tiptoe.core.settings import Settings

# The app waits 8 s for the response.
SMTP_TIMEOUT_SEC = 6


class EmailDeliveryError(Exception):
    """The message names only the cause's type: the SMTP server's reply may quote the recipient."""


class RecipientRefusedError(EmailDeliveryError):
    """The SMTP server works, and does not deliver to this address."""


class EmailSender(Protocol):
    async def send_email(self, recipient: str, subject: str, body: str) -> None:
        """Raises `EmailDeliveryError` when the message was not accepted."""


class SmtpEmailSender:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings

    async def send_email(self, recipient: str, subject: str, body: str) -> None:
        settings = self._settings
        _, sender_address = parseaddr(settings.smtp_sender)
        message = EmailMessage()
        message["From"] = settings.smtp_sender
        message["To"] = recipient
        message["Subject"] = subject
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=sender_address.rpartition("@")[2])
        message.set_content(body)
        try:
            # The library's own timeout applies to each step of the exchange, not to the whole.
            async with asyncio.timeout(SMTP_TIMEOUT_SEC):
                await aiosmtplib.send(
                    message,
                    hostname=settings.smtp_host,
                    port=settings.smtp_port,
                    username=settings.smtp_username,
                    password=settings.smtp_password.get_secret_value()
                    if settings.smtp_password
                    else None,
                    use_tls=settings.smtp_security == "tls",
                    start_tls=settings.smtp_security == "starttls",
                )
        # The second is raised for a non-ASCII address, by a server without SMTPUTF8.
        except (aiosmtplib.SMTPRecipientsRefused, aiosmtplib.SMTPNotSupported) as error:
            raise RecipientRefusedError(type(error).__name__) from None
        except (aiosmtplib.SMTPException, OSError) as error:
            raise EmailDeliveryError(type(error).__name__) from None
