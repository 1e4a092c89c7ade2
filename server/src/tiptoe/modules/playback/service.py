"""Stores what Hubs report. The state machine itself runs on the Hub."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, Executable, and_, bindparam, func, or_, update
from sqlalchemy.ext.asyncio import AsyncSession

from tiptoe.modules.hubs.models import Hub
from tiptoe.modules.playback.schemas import PlaybackState, PlaybackStateEvent

_is_newer_report = or_(
    Hub.reported_revision < bindparam("report_revision"),
    # A Hub repeats a revision with corrected times after it has measured its clock offset.
    and_(
        Hub.reported_revision == bindparam("report_revision"),
        Hub.playback != bindparam("report"),
    ),
)

# Matches no row when the report is out of date.
STORE_REPORT = (
    update(Hub)
    .where(
        Hub.id == bindparam("report_hub_id"),
        Hub.socket_id == bindparam("report_socket_id"),
        _is_newer_report,
    )
    .values(
        playback=bindparam("report"),
        reported_revision=bindparam("report_revision"),
        published_revision=func.greatest(
            Hub.published_revision + 1, bindparam("min_revision", type_=BigInteger)
        ),
    )
    .returning(Hub.nursery_id, Hub.published_revision)
)


def get_min_revision(now: datetime) -> int:
    """Published revisions follow the clock, so a Nursery's next Hub continues above its last."""
    return int(now.timestamp() * 1000)


@dataclass(frozen=True)
class PlaybackReport:
    hub_id: UUID
    socket_id: str
    state: PlaybackState
    received_at: datetime


def get_playback_state(hub: Hub | None) -> PlaybackState | None:
    if hub is None or hub.playback is None:
        return None
    return PlaybackState.model_validate(hub.playback | {"revision": hub.published_revision})


async def store_report(
    db: AsyncSession,
    report: PlaybackReport,
    statement: Executable = STORE_REPORT,
    **extra_parameters: object,
) -> PlaybackStateEvent | None:
    """Returns the event to publish, or None for an out-of-date report or an unpaired Hub.

    `statement` may extend `STORE_REPORT` with writes that share its round trip.
    """
    parameters = {
        "report_hub_id": report.hub_id,
        "report_socket_id": report.socket_id,
        "report": report.state.to_payload(),
        "report_revision": report.state.revision,
        "min_revision": get_min_revision(report.received_at),
    }
    connection = await db.connection()
    row = (await connection.execute(statement, parameters | extra_parameters)).one_or_none()
    if row is None or row.nursery_id is None:
        return None
    return PlaybackStateEvent(
        nursery_id=row.nursery_id,
        playback=report.state.model_copy(update={"revision": row.published_revision}),
        server_time=report.received_at,
    )
