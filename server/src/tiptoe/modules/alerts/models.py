from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tiptoe.adapters.push import AlertKind
from tiptoe.core.database import Model


class ReportedFault(Model):
    """Exists from a fault's alert until the Hub recovers, so that each fault alerts once."""

    __tablename__ = "reported_faults"

    hub_id: Mapped[UUID] = mapped_column(
        ForeignKey("hubs.id", ondelete="CASCADE"), primary_key=True
    )
    kind: Mapped[AlertKind] = mapped_column(primary_key=True)
    reported_at: Mapped[datetime]


class ReportedMissingHub(Model):
    """Like `ReportedFault`, for a Nursery that has cry alerts on and no Hub."""

    __tablename__ = "reported_missing_hubs"

    nursery_id: Mapped[UUID] = mapped_column(
        ForeignKey("nurseries.id", ondelete="CASCADE"), primary_key=True
    )
    reported_at: Mapped[datetime]


class BatteryPeak(Model):
    """The highest level of a battery since it came near the low level, to tell if it is falling."""

    __tablename__ = "battery_peaks"

    hub_id: Mapped[UUID] = mapped_column(
        ForeignKey("hubs.id", ondelete="CASCADE"), primary_key=True
    )
    battery_pct: Mapped[int]


class LatestCryAlert(Model):
    """Lets a Nursery's latest cry alert be sent again to a phone that was disconnected."""

    __tablename__ = "latest_cry_alerts"

    nursery_id: Mapped[UUID] = mapped_column(
        ForeignKey("nurseries.id", ondelete="CASCADE"), primary_key=True
    )
    sent_at: Mapped[datetime]
