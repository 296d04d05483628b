"""The injected source of time, and calendar conversions."""

from datetime import UTC, date, datetime, timedelta
from typing import Protocol
from zoneinfo import ZoneInfo


class Clock(Protocol):
    def get_current_time(self) -> datetime:
        """Return the current instant in UTC."""


class SystemClock:
    def get_current_time(self) -> datetime:
        return datetime.now(UTC)


def get_local_date(instant: datetime, timezone: str) -> date:
    return instant.astimezone(ZoneInfo(timezone)).date()


def get_monday(day: date) -> date:
    return day - timedelta(days=day.weekday())


def get_week_start(instant: datetime) -> date:
    """Return the Monday of the UTC week that contains `instant`."""
    return get_monday(instant.astimezone(UTC).date())
