"""The OpenAPI document, extended with the Socket.IO payloads so that the app's types cover both."""

from typing import Any

from fastapi import FastAPI
from pydantic.json_schema import models_json_schema

from tiptoe.adapters.push import PushMessage
from tiptoe.core.schemas import Schema
from tiptoe.modules.alerts.schemas import CryDetection
from tiptoe.modules.commands.schemas import (
    CommandAckEvent,
    CommandEvent,
    CommandRefusal,
    CommandSuccess,
)
from tiptoe.modules.hubs.schemas import HubConfig, HubHeartbeat, HubStatusEvent
from tiptoe.modules.insights.schemas import InsightBatch
from tiptoe.modules.monitor import schemas as monitor
from tiptoe.modules.music.schemas import MusicQuery, MusicRefusal
from tiptoe.modules.nurseries.schemas import NurseryChangedEvent
from tiptoe.modules.pairing.schemas import PairRequestEvent
from tiptoe.modules.playback.schemas import PlaybackStateEvent
from tiptoe.realtime.schemas import ClockSyncReply, SocketAuth

SOCKET_PAYLOADS: list[type[Schema]] = [
    ClockSyncReply,
    CommandAckEvent,
    CommandEvent,
    CommandRefusal,
    CommandSuccess,
    CryDetection,
    HubConfig,
    HubHeartbeat,
    HubStatusEvent,
    InsightBatch,
    MusicQuery,
    MusicRefusal,
    monitor.MonitorAnswer,
    monitor.MonitorGrant,
    monitor.MonitorIce,
    monitor.MonitorIceEvent,
    monitor.MonitorJoin,
    monitor.MonitorLease,
    monitor.MonitorOffer,
    monitor.MonitorOfferEvent,
    monitor.MonitorRefusal,
    monitor.MonitorRevocation,
    NurseryChangedEvent,
    PairRequestEvent,
    PlaybackStateEvent,
    PushMessage,
    SocketAuth,
]


def build_openapi_document(api: FastAPI) -> dict[str, Any]:
    document = api.openapi()
    _, socket_schema = models_json_schema(
        [(payload, "validation") for payload in SOCKET_PAYLOADS],
        ref_template="#/components/schemas/{model}",
    )
    schemas = socket_schema["$defs"] | document["components"]["schemas"]
    document["components"]["schemas"] = dict(sorted(schemas.items()))
    return document
