import socket

import uvicorn
from fastapi import FastAPI

from tiptoe.context import AppContext
from tiptoe.core.settings import Settings
from tiptoe.realtime.gateway import MAX_MESSAGE_BYTES

SHUTDOWN_TIMEOUT_SEC = 5
# Above the idle timeout of common proxies, so that none reuses a connection that is being closed.
KEEP_ALIVE_TIMEOUT_SEC = 130
LISTENER_COUNT = 32


class DrainingServer(uvicorn.Server):
    """Lets commands in flight get their acks; uvicorn alone closes every WebSocket first."""

    def __init__(self, config: uvicorn.Config, context: AppContext) -> None:
        super().__init__(config)
        self._context = context

    async def shutdown(self, sockets: list[socket.socket] | None = None) -> None:
        for listener in self.servers:
            listener.close()
        # A proxy would otherwise go on sending commands over its open connections.
        for connection in list(self.server_state.connections):
            connection.retire(within=0)
        await self._context.gateway.wait_for_acks(self._context.settings.command_timeout_sec)
        await super().shutdown(sockets)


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
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SEC,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SEC,
    )
    return DrainingServer(config, app.state.context)


def bind_listeners(config: uvicorn.Config) -> list[socket.socket]:
    """Returns copies of one socket, since uvloop accepts one connection per listener and iteration.

    With one listener, a busy process leaves commands in the kernel's queue behind connecting Hubs.
    """
    listener = config.bind_socket()
    # A synthesis process that outlives a killed server would otherwise keep the port.
    listener.set_inheritable(False)
    return [listener, *(listener.dup() for _ in range(LISTENER_COUNT - 1))]
