import logging

import uvicorn
from fastapi import FastAPI

from tiptoe.core.settings import Settings
from tiptoe.realtime.gateway import MAX_MESSAGE_BYTES

# Long enough for a command in flight to get its answer.
SHUTDOWN_TIMEOUT_SEC = 5


def configure_logging() -> None:
    logging.basicConfig(level=logging.INFO, format="%(asctime)s %(levelname)s %(name)s %(message)s")
    # It logs every run of every job, and every run skipped because the last is still going.
    logging.getLogger("apscheduler").setLevel(logging.ERROR)
    # It logs every request's URL, which can hold a purchase token.
    logging.getLogger("httpx").setLevel(logging.WARNING)


def create_server(app: FastAPI, settings: Settings) -> uvicorn.Server:
    config = uvicorn.Config(
        app,
        host=settings.host,
        port=settings.port,
        ws="websockets-sansio",
        ws_max_size=MAX_MESSAGE_BYTES,
        ws_per_message_deflate=False,
        # Socket.IO sends its own pings.
        ws_ping_interval=None,
        forwarded_allow_ips=[str(network) for network in settings.trusted_proxies],
        log_config=None,
        access_log=False,
        server_header=False,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SEC,
    )
    return uvicorn.Server(config)
