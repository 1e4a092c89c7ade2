from datetime import timedelta

import pytest

from tiptoe.modules.alerts.faults import OFFLINE_ALERT_DELAY
from tiptoe.modules.alerts.uptime import UptimeTracker

CHECK_INTERVAL_SEC = 5


@pytest.fixture
def tracker(clock):
    return UptimeTracker(last_interruption_at=clock.now())


def run_overload(tracker, clock, duration_sec):
    """Returns the uptime at the last check."""
    for _ in range(duration_sec // CHECK_INTERVAL_SEC):
        clock.advance(seconds=CHECK_INTERVAL_SEC)
        tracker.record_refusal(clock.now())
        uptime = tracker.record_success(clock.now())
    return uptime


def test_overload_withholds_offline_alerts_for_five_minutes(tracker, clock):
    assert run_overload(tracker, clock, 300) == timedelta(0)


def test_sustained_overload_stops_withholding_offline_alerts(tracker, clock):
    assert run_overload(tracker, clock, 360) > OFFLINE_ALERT_DELAY


def test_later_overload_withholds_offline_alerts_again(tracker, clock):
    run_overload(tracker, clock, 360)
    clock.advance(minutes=3)

    assert run_overload(tracker, clock, 60) == timedelta(0)
