from dataclasses import dataclass
from datetime import datetime, timedelta

MAX_CHECK_GAP = timedelta(seconds=15)
# A longer overload is no longer an interruption, or a flood could withhold offline alerts for ever.
MAX_OVERLOAD_DURATION = timedelta(minutes=5)
# Refusals further apart belong to separate overloads. Offline alerts go out in such a gap.
MAX_REFUSAL_GAP = timedelta(minutes=2)


@dataclass
class UptimeTracker:
    """Measures how long this process has been able to hear from Hubs and to store what they say."""

    # The start of the process counts as an interruption.
    last_interruption_at: datetime
    _up_since: datetime | None = None
    _last_success_at: datetime | None = None
    _overloaded_since: datetime | None = None
    _last_refusal_at: datetime | None = None

    def record_interruption(self, now: datetime) -> None:
        self.last_interruption_at = now
        self._up_since = None

    def record_refusal(self, now: datetime) -> None:
        """A Hub whose socket is refused in an overload is silent through no fault of its own."""
        has_gap = self._last_refusal_at is None or now - self._last_refusal_at > MAX_REFUSAL_GAP
        if has_gap or self._overloaded_since is None:
            self._overloaded_since = now
        self._last_refusal_at = now
        if now - self._overloaded_since <= MAX_OVERLOAD_DURATION:
            self.record_interruption(now)

    def record_success(self, now: datetime) -> timedelta:
        """Returns the uptime, which also restarts from zero after a gap above `MAX_CHECK_GAP`."""
        has_gap = self._last_success_at is None or now - self._last_success_at > MAX_CHECK_GAP
        if has_gap or self._up_since is None:
            self._up_since = now
        self._last_success_at = now
        return now - self._up_since
