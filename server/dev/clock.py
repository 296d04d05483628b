from datetime import UTC, datetime, timedelta


class AdjustableClock:
    """Runs at normal speed from the time that it was last set to."""

    def __init__(self) -> None:
        self.offset = timedelta()

    def get_current_time(self) -> datetime:
        return datetime.now(UTC) + self.offset

    def set_time(self, current_time: datetime) -> None:
        self.offset = current_time - datetime.now(UTC)
