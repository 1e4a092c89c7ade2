"""The server's callers, speaking real HTTP and Socket.IO with real tokens."""

import asyncio
import copy
from dataclasses import dataclass
from uuid import uuid4

from tests.support.sockets import RecordingSocket

IDLE_PLAYBACK = {
    "revision": 0,
    "status": "idle",
    "soundId": "white-noise",
    "volume": 0.5,
    "timerMin": 30,
    "allNight": False,
    "endsAt": None,
    "remainingMs": None,
    "durationMs": None,
    "fadeSec": 60,
    "pausedBy": None,
    "isInterrupted": False,
    "updatedAt": "2030-01-15T20:00:00Z",
}
HEARTBEAT = {"batteryPct": 80, "charging": True, "output": "speaker", "isMuted": False}
_STATUS_BY_ACTION = {"play": "playing", "resume": "playing", "pause": "paused", "stop": "idle"}


def get_error_code(response):
    return response.json()["code"]


class Client:
    """`address` is the client address that the server sees; None means loopback."""

    def __init__(self, server, token=None, address=None):
        self.server = server
        self.token = token
        self.address = address

    async def request(self, method, path, body=None, **options):
        headers = options.pop("headers", {})
        if self.token:
            headers["Authorization"] = f"Bearer {self.token}"
        if self.address:
            headers["X-Forwarded-For"] = self.address
        url = self.server.url + path
        return await self.server.http.request(method, url, json=body, headers=headers, **options)

    async def get(self, path, **options):
        return await self.request("GET", path, **options)

    async def post(self, path, body=None, **options):
        return await self.request("POST", path, body, **options)

    async def put(self, path, body=None, **options):
        return await self.request("PUT", path, body, **options)

    async def patch(self, path, body=None, **options):
        return await self.request("PATCH", path, body, **options)

    async def open_socket(self, socket=None, headers=None):
        socket = socket or RecordingSocket()
        self.server.sockets.append(socket)
        await socket.connect(self.server.url, {"token": self.token}, headers)
        return socket


class UserClient(Client):
    def __init__(self, server, session):
        super().__init__(server, session["token"])
        self.id = session["user"]["id"]
        self.email = session["user"]["email"]

    async def set_entitlement(self, tier, **fields):
        body = {"email": self.email, "tier": tier, **fields}
        (await self.put("/dev/entitlements", body)).raise_for_status()

    async def create_extension(self):
        """Returns the same user, calling with the extension token of this session."""
        extension = copy.copy(self)
        extension.token = (await self.post("/auth/extension")).raise_for_status().json()["token"]
        return extension

    async def claim(self, code, name="Nursery A", **fields):
        return await self.post("/pair/claim", {"code": code, "name": name, **fields})

    async def pair(self, hub, name="Nursery A", **fields):
        response = await self.claim(await hub.reserve_code(), name, **fields)
        nursery_id = response.raise_for_status().json()["nursery"]["id"]
        await hub.socket.receive("hub:config", lambda config: config["nursery"])
        return PairedNursery(nursery_id, self, hub)

    async def send_command(self, nursery, action, **fields):
        body = {"id": str(uuid4()), "action": action, **fields}
        return await self.post(f"{nursery.path}/commands", body)

    async def get_state(self, nursery):
        return (await self.get(f"{nursery.path}/state")).raise_for_status().json()


class HubClient(Client):
    """Acks each command with its next state, or with `reply`. Clear `can_reply` to hold acks."""

    def __init__(self, server, session):
        super().__init__(server, session["token"])
        self.id = session["hubId"]
        self.socket = None
        self.playback = IDLE_PLAYBACK
        self.commands = []
        self.reply = None
        self.can_reply = asyncio.Event()
        self.can_reply.set()

    async def connect(self):
        self.socket = RecordingSocket()
        self.socket.client.on("command", self._handle_command)
        await self.open_socket(self.socket)

    async def disconnect(self):
        """Returns once the server has recorded the disconnect."""
        socket_id = self.socket.client.get_sid()
        await self.socket.close()
        await self.server.wait_for_disconnect(socket_id)

    async def _handle_command(self, command):
        self.commands.append(command)
        await self.can_reply.wait()
        if self.reply is not None:
            return self.reply
        status = _STATUS_BY_ACTION.get(command["action"]["type"], self.playback["status"])
        return {"playback": self._change_playback(status=status)}

    def _change_playback(self, **changes):
        self.playback = self.playback | {"revision": self.playback["revision"] + 1} | changes
        return self.playback

    async def report_playback(self, **changes):
        return await self.socket.call("playback:state", self._change_playback(**changes))

    async def send_heartbeat(self, **changes):
        return await self.socket.call("hub:status", HEARTBEAT | changes)

    async def propose_code(self, code):
        return await self.post("/pair/code", {"code": code})

    async def reserve_code(self):
        code = f"{next(self.server.pairing_codes):04d}"
        (await self.propose_code(code)).raise_for_status()
        return code


@dataclass
class PairedNursery:
    id: str
    owner: UserClient
    hub: HubClient

    @property
    def path(self):
        return f"/nurseries/{self.id}"
