from datetime import UTC, datetime, timedelta

START_TIME = datetime(2026, 6, 15, 19, 0, tzinfo=UTC)


class FakeClock:
    """Stands still until a test moves it."""

    def __init__(self):
        self._time = START_TIME

    def now(self):
        return self._time

    def set_time(self, time):
        self._time = time.astimezone(UTC)

    def advance(self, **duration):
        self._time += timedelta(**duration)
