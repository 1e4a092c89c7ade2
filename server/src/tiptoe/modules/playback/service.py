"""Stores what Hubs report. The state machine itself runs on the Hub."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, and_, bindparam, func, or_, select, update

from tiptoe.core.prepared import ModelReader, PreparedStatement, StatementPool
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
_STORE_REPORT_STATEMENT = PreparedStatement(STORE_REPORT)

_HUB = ModelReader(Hub)
_SELECT_NURSERY_HUB = PreparedStatement(
    select(*_HUB.columns).where(Hub.nursery_id == bindparam("nursery_id"))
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


async def load_playback_state(statements: StatementPool, nursery_id: UUID) -> PlaybackState | None:
    record = await statements.fetch_one(_SELECT_NURSERY_HUB, nursery_id=nursery_id)
    return get_playback_state(_HUB.read(record) if record else None)


async def store_report(
    statements: StatementPool,
    report: PlaybackReport,
    statement: PreparedStatement = _STORE_REPORT_STATEMENT,
    **extra_parameters: object,
) -> PlaybackStateEvent | None:
    """Returns the event to publish, or None for an out-of-date report or an unpaired Hub.

    `statement` may extend `STORE_REPORT` with writes that share its round trip.
    """
    record = await statements.fetch_one(
        statement,
        report_hub_id=report.hub_id,
        report_socket_id=report.socket_id,
        report=report.state,
        report_revision=report.state.revision,
        min_revision=get_min_revision(report.received_at),
        **extra_parameters,
    )
    if record is None or record["nursery_id"] is None:
        return None
    return PlaybackStateEvent(
        nursery_id=record["nursery_id"],
        playback=report.state.model_copy(update={"revision": record["published_revision"]}),
        server_time=report.received_at,
    )
