from collections.abc import Callable
from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

# Returns the current instant in UTC.
Clock = Callable[[], datetime]


def get_system_time() -> datetime:
    return datetime.now(UTC)


def get_day_start(day: date, zone: ZoneInfo) -> datetime:
    """Return the first instant of `day` in `zone`, in UTC."""
    return datetime.combine(day, time.min, zone).astimezone(UTC)


def get_date_range_bounds(
    first_day: date, last_day: date, zone: ZoneInfo
) -> tuple[datetime, datetime]:
    """Return the half-open UTC interval that covers `first_day` through `last_day` in `zone`."""
    return get_day_start(first_day, zone), get_day_start(last_day + timedelta(days=1), zone)
