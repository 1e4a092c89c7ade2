import itertools
from contextlib import asynccontextmanager
from uuid import UUID, uuid4

from dev.router import create_dev_router
from tests.support.clients import Client, HubClient, UserClient
from tests.support.sockets import wait_until
from tiptoe.app import create_app
from tiptoe.modules.nurseries.models import Membership
from tiptoe.modules.nurseries.publisher import subscribe_member
from tiptoe.modules.nurseries.schemas import Role
from tiptoe.server import create_server


class RunningServer:
    """The real app behind uvicorn, on an ephemeral loopback port."""

    def __init__(self, url, context, http, inbox):
        self.url = url
        self.context = context
        self.http = http
        self.inbox = inbox
        self.sockets = []
        self.pairing_codes = itertools.count(1000)
        self.anonymous = Client(self)

    async def request_code(self, email):
        response = await self.anonymous.post("/auth/email/request", {"email": email})
        response.raise_for_status()
        return self.inbox.list_emails(email)[-1].code

    async def verify_code(self, email, code):
        return await self.anonymous.post("/auth/email/verify", {"email": email, "code": code})

    async def sign_in_user(self, email=None):
        email = email or f"user-{uuid4().hex[:8]}@example.com"
        response = await self.verify_code(email, await self.request_code(email))
        return UserClient(self, response.raise_for_status().json())

    async def connect_hub(self, platform="phone"):
        response = await self.anonymous.post("/auth/device", {"platform": platform})
        hub = HubClient(self, response.raise_for_status().json())
        await hub.connect()
        return hub

    async def add_caregiver(self, nursery):
        caregiver = await self.sign_in_user()
        user_id, nursery_id = UUID(caregiver.id), UUID(nursery.id)
        async with self.context.database.begin() as db:
            db.add(
                Membership(
                    nursery_id=nursery_id,
                    user_id=user_id,
                    role=Role.CAREGIVER,
                    joined_at=self.context.now(),
                )
            )
        await subscribe_member(self.context, user_id, nursery_id)
        return caregiver

    async def wait_for_disconnect(self, socket_id):
        manager = self.context.gateway.server.manager
        await wait_until(lambda: not manager.is_sid_room("/", socket_id))


@asynccontextmanager
async def run_server(settings, adapters, http, inbox):
    app = create_app(settings, adapters)
    app.include_router(create_dev_router(inbox))
    uvicorn_server = create_server(app, settings)
    config = uvicorn_server.config
    config.load()
    uvicorn_server.lifespan = config.lifespan_class(config)
    await uvicorn_server.startup()
    port = uvicorn_server.servers[0].sockets[0].getsockname()[1]
    server = RunningServer(f"http://127.0.0.1:{port}", app.state.context, http, inbox)
    try:
        yield server
    finally:
        for socket in server.sockets:
            await socket.close()
        await uvicorn_server.shutdown()
