from dataclasses import dataclass
from datetime import datetime, timedelta

MAX_CHECK_GAP = timedelta(seconds=15)


@dataclass
class UptimeTracker:
    """Measures how long this process has been able to hear from Hubs and to store what they say."""

    # The start of the process counts as an interruption.
    last_interruption_at: datetime
    _up_since: datetime | None = None
    _last_success_at: datetime | None = None

    def record_interruption(self, now: datetime) -> None:
        self.last_interruption_at = now
        self._up_since = None

    def record_success(self, now: datetime) -> timedelta:
        """Returns the uptime, which also restarts from zero after a gap above `MAX_CHECK_GAP`."""
        has_gap = self._last_success_at is None or now - self._last_success_at > MAX_CHECK_GAP
        if has_gap or self._up_since is None:
            self._up_since = now
        self._last_success_at = now
        return now - self._up_since
