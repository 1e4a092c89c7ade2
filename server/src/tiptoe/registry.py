"""Everything that the modules contribute to the application."""

from typing import Any

from tiptoe.modules.account import router as account_router
from tiptoe.modules.alerts import events as alert_events
from tiptoe.modules.alerts import jobs as alert_jobs
from tiptoe.modules.alerts import router as alert_router
from tiptoe.modules.auth import jobs as auth_jobs
from tiptoe.modules.auth import router as auth_router
from tiptoe.modules.bedtime_check import router as bedtime_check_router
from tiptoe.modules.billing import jobs as billing_jobs
from tiptoe.modules.billing import router as billing_router
from tiptoe.modules.commands import jobs as command_jobs
from tiptoe.modules.commands import router as command_router
from tiptoe.modules.connections import events as connection_events
from tiptoe.modules.connections import jobs as connection_jobs
from tiptoe.modules.entitlements import jobs as entitlement_jobs
from tiptoe.modules.generations import jobs as generation_jobs
from tiptoe.modules.generations import router as generation_router
from tiptoe.modules.health import router as health_router
from tiptoe.modules.hubs import events as hub_events
from tiptoe.modules.hubs import jobs as hub_jobs
from tiptoe.modules.insights import events as insight_events
from tiptoe.modules.insights import jobs as insight_jobs
from tiptoe.modules.insights import router as insight_router
from tiptoe.modules.invites import jobs as invite_jobs
from tiptoe.modules.invites import router as invite_router
from tiptoe.modules.legal import router as legal_router
from tiptoe.modules.members import router as member_router
from tiptoe.modules.monitor import events as monitor_events
from tiptoe.modules.monitor import jobs as monitor_jobs
from tiptoe.modules.music import router as music_router
from tiptoe.modules.nurseries import router as nursery_router
from tiptoe.modules.pairing import jobs as pairing_jobs
from tiptoe.modules.pairing import router as pairing_router
from tiptoe.modules.platform_auth import jobs as platform_auth_jobs
from tiptoe.modules.platform_auth import router as platform_auth_router
from tiptoe.modules.playback import events as playback_events
from tiptoe.modules.push import router as push_router
from tiptoe.modules.rate_limits import jobs as rate_limit_jobs
from tiptoe.modules.routines import router as routine_router
from tiptoe.modules.sounds import jobs as sound_jobs
from tiptoe.modules.sounds import router as sound_router
from tiptoe.socket_events import SocketEvent

ROUTERS = [
    command_router.router,
    account_router.router,
    alert_router.router,
    auth_router.router,
    bedtime_check_router.router,
    billing_router.router,
    generation_router.router,
    health_router.router,
    insight_router.router,
    invite_router.router,
    legal_router.router,
    member_router.router,
    music_router.router,
    nursery_router.router,
    pairing_router.router,
    platform_auth_router.router,
    push_router.router,
    routine_router.router,
    sound_router.router,
    sound_router.admin_router,
]

SOCKET_EVENTS: list[SocketEvent[Any]] = [
    *alert_events.EVENTS,
    *connection_events.EVENTS,
    *hub_events.EVENTS,
    *insight_events.EVENTS,
    *monitor_events.EVENTS,
    *playback_events.EVENTS,
]

JOBS = [
    *alert_jobs.JOBS,
    *auth_jobs.JOBS,
    *billing_jobs.JOBS,
    *command_jobs.JOBS,
    *connection_jobs.JOBS,
    *entitlement_jobs.JOBS,
    *generation_jobs.JOBS,
    *hub_jobs.JOBS,
    *insight_jobs.JOBS,
    *invite_jobs.JOBS,
    *monitor_jobs.JOBS,
    *pairing_jobs.JOBS,
    *platform_auth_jobs.JOBS,
    *rate_limit_jobs.JOBS,
    *sound_jobs.JOBS,
]
