from datetime import UTC, datetime, time, timedelta


class FakeClock:
    """Stands still until a test moves it."""

    def __init__(self) -> None:
        self.reset()

    def reset(self) -> None:
        # 10:00 in Lusaka, near enough to the real date for a live server to accept the sessions.
        tomorrow = datetime.now(UTC).date() + timedelta(days=1)
        self.now = datetime.combine(tomorrow, time(8), UTC)

    def get_now(self) -> datetime:
        return self.now.astimezone(UTC)

    def advance(self, **duration: float) -> None:
        self.now += timedelta(**duration)
