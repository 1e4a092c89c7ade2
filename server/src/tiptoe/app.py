from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import socketio
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from tiptoe.context import Adapters, AppContext
from tiptoe.core.body_limit import BodyLimitMiddleware
from tiptoe.core.database import Database
from tiptoe.core.error_responses import register_error_handlers
from tiptoe.core.media import MediaStorage
from tiptoe.core.schemas import ErrorResponse
from tiptoe.core.settings import Settings
from tiptoe.modules.alerts.uptime import UptimeTracker
from tiptoe.modules.connections.events import register_connection_handlers
from tiptoe.modules.push.sender import DevicePushSender
from tiptoe.realtime.admission import AdmissionMiddleware
from tiptoe.realtime.gateway import Gateway
from tiptoe.registry import JOBS, ROUTERS, SOCKET_EVENTS
from tiptoe.scheduler import schedule_jobs
from tiptoe.socket_events import register_socket_event


@asynccontextmanager
async def _run_background_work(api: FastAPI) -> AsyncIterator[None]:
    context: AppContext = api.state.context
    context.gateway.start()
    async with schedule_jobs(context, JOBS):
        yield
    await context.gateway.stop()
    await context.database.close()
    if context.adapters.apns:
        await context.adapters.apns.close()


def create_api() -> FastAPI:
    """Returns the HTTP routes alone, which is all that the OpenAPI export needs."""
    api = FastAPI(
        title="Tiptoe",
        openapi_url=None,
        lifespan=_run_background_work,
        separate_input_output_schemas=False,
        generate_unique_id_function=lambda route: route.name,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
    )
    register_error_handlers(api)
    for router in ROUTERS:
        api.include_router(router)
    return api


def create_app(settings: Settings, adapters: Adapters) -> FastAPI:
    database = Database(settings.database_url, settings.database_pool_size)
    gateway = Gateway(settings)
    push_sender = DevicePushSender(database, gateway, adapters.apns)
    context = AppContext(
        settings=settings,
        adapters=adapters,
        database=database,
        gateway=gateway,
        push_sender=adapters.decorate_push_sender(push_sender),
        media=MediaStorage(settings.media_directory),
        uptime=UptimeTracker(last_interruption_at=adapters.clock.now()),
    )
    register_connection_handlers(context)
    for event in SOCKET_EVENTS:
        register_socket_event(context, event)

    api = create_api()
    api.state.context = context
    # A request passes the middleware in the reverse order.
    api.add_middleware(lambda app: socketio.ASGIApp(context.gateway.server, app))
    api.add_middleware(
        AdmissionMiddleware,
        handshake_semaphore=gateway.handshake_semaphore,
        on_refusal=lambda: context.uptime.record_refusal(context.now()),
    )
    api.add_middleware(BodyLimitMiddleware)
    if settings.allowed_origin_regex:
        api.add_middleware(
            CORSMiddleware,
            allow_origin_regex=settings.allowed_origin_regex,
            allow_methods=["*"],
            allow_headers=["*"],
        )
    return api
