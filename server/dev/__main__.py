"""Development entry: `python -m dev`, with a local inbox and a database that it prepares itself."""

import argparse
import asyncio
import contextlib
import logging
import os
import socket
import sys
from collections.abc import Iterator

import asyncpg

from dev.composer import DevComposer
from dev.database import DEFAULT_DATABASE_URL, create_database, drop_database, migrate_database
from dev.identity import FakeIdentityVerifier
from dev.inbox import Inbox, ReceivedEmail
from dev.push import RecordingPushSender
from dev.router import create_dev_router
from dev.seed import format_accounts, seed_accounts
from dev.settings import create_dev_settings
from dev.stores import FakeStoreClient
from tiptoe.adapters.email import SmtpEmailSender
from tiptoe.adapters.identity import IdentityProvider
from tiptoe.adapters.stores.interface import Store
from tiptoe.app import create_app
from tiptoe.context import Adapters
from tiptoe.core.clock import SystemClock
from tiptoe.core.logs import configure_logging
from tiptoe.core.settings import Settings
from tiptoe.server import create_server

LOG_FORMAT = "%(asctime)s %(levelname)s %(name)s %(message)s"


class StartupError(Exception):
    pass


@contextlib.contextmanager
def translate_database_errors() -> Iterator[None]:
    try:
        yield
    except (OSError, ValueError, asyncpg.PostgresError, asyncpg.InterfaceError) as error:
        reason = str(error).partition("\n")[0] or type(error).__name__
        raise StartupError(
            f"Cannot use the PostgreSQL database ({reason}). Start PostgreSQL, or set DATABASE_URL "
            f"(default: {DEFAULT_DATABASE_URL})."
        ) from None


def bind_listener(settings: Settings) -> socket.socket:
    try:
        listener = socket.create_server((settings.host, settings.port))
    except OSError as error:
        raise StartupError(
            f"Cannot listen on {settings.host}:{settings.port} ({os.strerror(error.errno or 0)}). "
            "Free the port, or set PORT to another."
        ) from None
    # asyncio leaves Nagle's algorithm on for a socket made this way, which adds 40 ms to a reply.
    listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
    return listener


def print_code(email: ReceivedEmail) -> None:
    print(f"Sign-in code for {email.to}: {email.code}", flush=True)


async def run_server(database_url: str) -> None:
    with translate_database_errors():
        await create_database(database_url)
    inbox = Inbox(on_email=print_code)
    async with inbox.listen():
        settings = create_dev_settings(database_url, inbox)
        listener = bind_listener(settings)
        await migrate_database(database_url)
        clock = SystemClock()
        adapters = Adapters(
            clock=clock,
            composer=DevComposer(),
            decorate_push_sender=RecordingPushSender,
            email_sender=SmtpEmailSender(settings),
            identity_verifiers=dict.fromkeys(IdentityProvider, FakeIdentityVerifier()),
            stores={store: FakeStoreClient(store, clock) for store in Store},
        )
        app = create_app(settings, adapters)
        app.include_router(create_dev_router(inbox))
        await seed_accounts(app.state.context)
        print(format_accounts(), flush=True)
        print(f"Server   http://{settings.host}:{listener.getsockname()[1]}", flush=True)
        await create_server(app, settings).serve([listener])


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m dev", description=__doc__)
    parser.add_argument(
        "--drop-database", action="store_true", help="drop the database in DATABASE_URL and exit"
    )
    arguments = parser.parse_args()
    database_url = os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL
    configure_logging(logging.Formatter(LOG_FORMAT), logging.WARNING)
    try:
        if arguments.drop_database:
            with translate_database_errors():
                asyncio.run(drop_database(database_url))
        else:
            with contextlib.suppress(KeyboardInterrupt):
                asyncio.run(run_server(database_url))
    except StartupError as error:
        sys.exit(str(error))


if __name__ == "__main__":
    main()
