"""The time source, and conversions to the schools' time zone."""

from datetime import UTC, date, datetime, time, timedelta, timezone
from typing import Protocol

# Africa/Lagos has no daylight saving time, so a fixed offset needs no time zone database.
LAGOS = timezone(timedelta(hours=1), "WAT")


class Clock(Protocol):
    def now(self) -> datetime:
        """Return the current instant, with a time zone."""
        ...


class SystemClock:
    def now(self) -> datetime:
        return datetime.now(UTC)


def get_lagos_date(instant: datetime) -> date:
    return instant.astimezone(LAGOS).date()


def get_lagos_instant(day: date, time_of_day: time) -> datetime:
    return datetime.combine(day, time_of_day, LAGOS)


def get_day_bounds(day: date, last_day: date | None = None) -> dict[str, datetime]:
    """Return the `day_start` and exclusive `day_end` bind parameters of one day or a range."""
    return {
        "day_start": get_lagos_instant(day, time.min),
        "day_end": get_lagos_instant(last_day or day, time.min) + timedelta(days=1),
    }


def format_time_of_day(time_of_day: time) -> str:
    """Format as "7:42 AM", whatever the process locale."""
    period = "AM" if time_of_day.hour < 12 else "PM"
    return f"{time_of_day.hour % 12 or 12}:{time_of_day.minute:02} {period}"


def format_lagos_time(instant: datetime) -> str:
    return format_time_of_day(instant.astimezone(LAGOS).time())


def format_day(day: date) -> str:
    """Format as "Thu 14 Jan"."""
    return f"{day:%a} {day.day} {day:%b}"
