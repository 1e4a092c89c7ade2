from datetime import UTC, datetime, timedelta


class FakeClock:
    """Stands still until a test advances it."""

    def __init__(self):
        self._now = datetime(2030, 1, 15, 20, 0, tzinfo=UTC)

    def now(self):
        return self._now

    def advance(self, **duration):
        """Takes the keyword arguments of `timedelta`."""
        self._now += timedelta(**duration)
