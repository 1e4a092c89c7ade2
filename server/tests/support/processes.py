import asyncio
import itertools
import signal
import socket
import sys

import httpx

from dev.settings import SESSION_SECRET
from tests.support.server import RunningServer
from tests.support.sockets import poll_until

STARTUP_TIMEOUT_SEC = 240


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


class ChildProcess:
    _process = None

    def send_signal(self, signal_number):
        self._process.send_signal(signal_number)

    async def wait(self):
        return await asyncio.wait_for(self._process.wait(), STARTUP_TIMEOUT_SEC)

    async def kill(self):
        if self._process.returncode is None:
            self.send_signal(signal.SIGKILL)
        await self.wait()


class ServerProcess(ChildProcess, RunningServer):
    """The production entry. It keeps its port and its log across restarts."""

    _pairing_codes = itertools.count(1000)

    def __init__(self, directory, http, inbox, **environment):
        port = find_free_port()
        super().__init__(f"http://127.0.0.1:{port}", None, http, inbox)
        self.pairing_codes = self._pairing_codes
        self.log_path = directory / f"server-{port}.log"
        self._environment = {
            "PORT": str(port),
            "SESSION_SECRET": SESSION_SECRET.get_secret_value(),
            "MEDIA_DIRECTORY": str(directory / "media"),
            "PRERENDER_CATALOG": "false",
            "SMTP_HOST": "127.0.0.1",
            "SMTP_PORT": str(inbox.port),
            "SMTP_SECURITY": "none",
            "SMTP_SENDER": "hello@example.com",
            **environment,
        }

    async def start(self):
        with self.log_path.open("ab") as log:
            self._process = await asyncio.create_subprocess_exec(
                sys.executable, "-m", "tiptoe", env=self._environment, stdout=log, stderr=log
            )
        await poll_until(self._has_started, STARTUP_TIMEOUT_SEC)

    async def _has_started(self):
        assert self._process.returncode is None, self.log_path.read_text()
        return await self.is_ready()

    async def is_ready(self):
        try:
            return (await self.anonymous.get("/health/ready")).is_success
        except httpx.TransportError:
            return False

    async def is_refusing_connections(self):
        try:
            _, writer = await asyncio.open_connection("127.0.0.1", int(self._environment["PORT"]))
        except ConnectionError:
            return True
        writer.close()
        return False

    async def close(self):
        for client_socket in self.sockets:
            await client_socket.close()
        await self.kill()
