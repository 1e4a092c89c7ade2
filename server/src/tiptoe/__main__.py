"""Production entry: `python -m tiptoe`, after `alembic upgrade head`."""

import asyncio
import sys

import uvicorn
from pydantic import ValidationError

from tiptoe.adapters.apns import create_apns_client
from tiptoe.adapters.apple_tokens import create_apple_token_client
from tiptoe.adapters.composer import SynthesisComposer
from tiptoe.adapters.email import SmtpEmailSender
from tiptoe.adapters.identity import create_identity_verifiers
from tiptoe.adapters.stores.factory import create_store_clients
from tiptoe.app import create_app
from tiptoe.context import Adapters
from tiptoe.core.clock import SystemClock
from tiptoe.core.crash_reports import start_crash_reports
from tiptoe.core.garbage import collect_garbage
from tiptoe.core.logs import JsonFormatter, configure_logging
from tiptoe.core.settings import Settings
from tiptoe.server import bind_listeners, create_server


def load_settings() -> Settings:
    try:
        return Settings()
    except ValidationError as error:
        # The error of a rule over several settings has no location.
        reasons = (
            f"{str(item['loc'][0]).upper()}: {item['msg']}" if item["loc"] else item["msg"]
            for item in error.errors()
        )
        sys.exit(f"Invalid environment. {'; '.join(reasons)}")


async def serve_requests(server: uvicorn.Server) -> None:
    collector = asyncio.create_task(collect_garbage())
    await server.serve(bind_listeners(server.config))
    collector.cancel()


def main() -> None:
    settings = load_settings()
    configure_logging(JsonFormatter())
    start_crash_reports(settings.sentry_dsn)
    clock = SystemClock()
    adapters = Adapters(
        clock=clock,
        apns=create_apns_client(settings, clock),
        apple_tokens=create_apple_token_client(settings, clock),
        composer=SynthesisComposer(),
        email_sender=SmtpEmailSender(settings),
        identity_verifiers=create_identity_verifiers(settings),
        stores=create_store_clients(settings, clock),
    )
    server = create_server(create_app(settings, adapters), settings)
    with asyncio.Runner(loop_factory=server.config.get_loop_factory()) as runner:
        runner.run(serve_requests(server))


if __name__ == "__main__":
    main()
