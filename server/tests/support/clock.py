from datetime import UTC, datetime, timedelta

# A Thursday, ten days before daylight saving ends in Europe.
START_TIME = datetime(2026, 10, 15, 12, tzinfo=UTC)


class FakeClock:
    def __init__(self):
        self.now = START_TIME

    def __call__(self):
        return self.now

    def advance_time(self, **duration):
        self.now += timedelta(**duration)


def format_instant(instant):
    return instant.isoformat(timespec="milliseconds").replace("+00:00", "Z")
