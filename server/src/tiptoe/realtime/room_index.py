from collections import defaultdict
from typing import Any

import socketio


class IndexedManager(socketio.AsyncManager):  # type: ignore[misc]
    """The library's manager with an index of each socket's rooms.

    Without it, every disconnect searches every room, and each socket has a room of its own: the
    time that a mass disconnect blocks the process grows with the square of the socket count.
    """

    def __init__(self, *args: Any, **kwargs: Any) -> None:  # noqa: ANN401
        super().__init__(*args, **kwargs)
        # Leaves out the two rooms that every socket is in: None, and its own id.
        self._rooms_by_socket: defaultdict[str, set[str]] = defaultdict(set)

    def list_entered_rooms(self, sid: str) -> list[str]:
        return list(self._rooms_by_socket.get(sid, ()))

    def basic_enter_room(
        self, sid: str, namespace: str, room: str | None, eio_sid: str | None = None
    ) -> None:
        super().basic_enter_room(sid, namespace, room, eio_sid)
        if room is not None and room != sid:
            self._rooms_by_socket[sid].add(room)

    def basic_disconnect(self, sid: str, namespace: str, **_: object) -> None:
        for room in (*self._rooms_by_socket.pop(sid, ()), sid, None):
            self.basic_leave_room(sid, namespace, room)
        self.callbacks.pop(sid, None)
        for pending in (self.pending_connect, self.pending_disconnect):
            if sid in pending.get(namespace, ()):
                pending[namespace].remove(sid)
