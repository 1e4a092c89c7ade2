from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from tiptoe.core.schemas import Schema

MAX_VIEWER_COUNT = 2

# The id of the viewer's socket.
ViewerId = Annotated[str, Field(pattern=r"^[A-Za-z0-9_-]{1,64}$")]
SessionDescription = Annotated[str, Field(min_length=1, max_length=32 * 1024)]


class IceServer(Schema):
    urls: list[str]
    username: str
    credential: str


class IceCandidate(Schema):
    candidate: str = Field(max_length=1024)
    sdp_mid: Annotated[str, Field(max_length=32)] | None


class MonitorJoin(Schema):
    """`monitor:join`, Remote to server, before each offer. The ack is a `MonitorGrant`."""

    nursery_id: UUID


class MonitorGrant(Schema):
    ice_servers: list[IceServer]


class MonitorOffer(MonitorJoin):
    """`monitor:offer`, Remote to server. `peerId` names one connection attempt."""

    peer_id: UUID
    sdp: SessionDescription
    is_watching: bool = Field(default=False, description="Starts the camera while connecting.")


class MonitorPeer(Schema):
    viewer_id: ViewerId
    peer_id: UUID


class MonitorOfferEvent(MonitorPeer, MonitorGrant):
    """`monitor:offer`, server to Hub."""

    viewer_name: str
    is_watching: bool
    sdp: SessionDescription


class MonitorAnswer(MonitorPeer):
    """`monitor:answer`, Hub to Remote."""

    sdp: SessionDescription


class MonitorIce(Schema):
    """`monitor:ice`, to the server. A Remote gives `nurseryId`, and a Hub gives `viewerId`."""

    nursery_id: UUID | None = None
    viewer_id: ViewerId | None = None
    peer_id: UUID
    candidate: IceCandidate


class MonitorIceEvent(MonitorPeer):
    """`monitor:ice`, server to Hub or Remote."""

    candidate: IceCandidate


class MonitorRefusalReason(StrEnum):
    CAPTURE_DISABLED = "captureDisabled"
    VIEWER_LIMIT = "viewerLimit"


class MonitorRefusal(MonitorPeer):
    """`monitor:refusal`, Hub to Remote, in place of an answer."""

    reason: MonitorRefusalReason


class MonitorLease(Schema):
    """`monitor:lease`, Hub to server. The ack lists those viewers who are still authorized."""

    viewer_ids: list[ViewerId] = Field(max_length=MAX_VIEWER_COUNT)


class MonitorRevocation(Schema):
    """`monitor:revoke`, server to Hub: the viewer has left or lost access."""

    viewer_id: ViewerId
