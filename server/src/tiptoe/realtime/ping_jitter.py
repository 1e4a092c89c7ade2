"""A Socket.IO server that varies its ping interval.

The library sends each ping a fixed interval after the last pong. The pings that came due during one
pause of the process would therefore return as a burst in every later interval, and delay commands.
"""

import random

import engineio
import socketio

MAX_JITTER_FRACTION = 0.1


class _JitteredEngineServer(engineio.AsyncServer):  # type: ignore[misc]
    @property
    def ping_interval(self) -> float:
        """Read anew for each ping."""
        return self._max_ping_interval * random.uniform(1 - MAX_JITTER_FRACTION, 1)

    @ping_interval.setter
    def ping_interval(self, interval_sec: float) -> None:
        self._max_ping_interval = interval_sec


class JitteredServer(socketio.AsyncServer):  # type: ignore[misc]
    def _engineio_server_class(self) -> type[_JitteredEngineServer]:
        return _JitteredEngineServer
