import asyncio
from collections import Counter
from collections.abc import Callable, Mapping
from dataclasses import dataclass, field
from datetime import datetime
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request

from tiptoe.adapters.apns import ApnsClient
from tiptoe.adapters.apple_tokens import AppleTokenClient
from tiptoe.adapters.composer import Composer
from tiptoe.adapters.email import EmailSender
from tiptoe.adapters.identity import IdentityProvider, IdentityVerifier
from tiptoe.adapters.push import PushSender
from tiptoe.adapters.stores.interface import Store, StoreClient
from tiptoe.core.clock import Clock
from tiptoe.core.database import Database
from tiptoe.core.media import MediaStorage
from tiptoe.core.settings import Settings
from tiptoe.modules.alerts.uptime import UptimeTracker
from tiptoe.modules.hubs.schemas import HubHeartbeat
from tiptoe.realtime.gateway import Gateway


@dataclass(frozen=True, kw_only=True)
class Adapters:
    """Everything outside the process that an entry point chooses."""

    clock: Clock
    composer: Composer
    email_sender: EmailSender
    apns: ApnsClient | None = None
    apple_tokens: AppleTokenClient | None = None
    # Receives the sender that reaches the devices, and returns the one that alerts go through.
    decorate_push_sender: Callable[[PushSender], PushSender] = lambda sender: sender
    # Requests for a provider or a store that is absent here are refused.
    identity_verifiers: Mapping[IdentityProvider, IdentityVerifier] = field(default_factory=dict)
    stores: Mapping[Store, StoreClient] = field(default_factory=dict)


@dataclass(frozen=True)
class AppContext:
    """What routers, socket events and jobs share within one server process."""

    settings: Settings
    adapters: Adapters
    database: Database
    gateway: Gateway
    media: MediaStorage
    push_sender: PushSender
    uptime: UptimeTracker
    # Lets one catalog sound or upload be rendered at a time.
    render_lock: asyncio.Lock = field(default_factory=asyncio.Lock)
    # HTTP requests by session id, in the current minute.
    request_counts: Counter[UUID] = field(default_factory=Counter)
    pending_heartbeats: dict[UUID, tuple[datetime, HubHeartbeat]] = field(default_factory=dict)
    # The viewer's and the Hub's socket id for each monitor that this process's Hubs answered.
    monitor_viewers: set[tuple[str, str]] = field(default_factory=set)

    def now(self) -> datetime:
        return self.adapters.clock.now()


async def get_context(request: Request) -> AppContext:
    context: AppContext = request.app.state.context
    return context


ContextDep = Annotated[AppContext, Depends(get_context)]
