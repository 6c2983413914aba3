from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from vanward.scheduling.availability import Availability

Window = tuple[datetime, datetime]


def resolve_clock_time(day: date, clock_time: str, zone: ZoneInfo) -> datetime:
    """Return the UTC instant of the wall-clock time "HH:mm" on `day`; "24:00" ends the day."""
    offset = timedelta(hours=int(clock_time[:2]), minutes=int(clock_time[3:]))
    return (datetime.combine(day, time.min, zone) + offset).astimezone(UTC)


def list_windows(availability: Availability, day: date, zone: ZoneInfo) -> list[Window]:
    """Return the working hours of `day` in order."""
    if day in availability.days_off:
        return []
    weekday = day.isoweekday() % 7
    return sorted(
        (resolve_clock_time(day, window.start, zone), resolve_clock_time(day, window.end, zone))
        for window in availability.weekly
        if window.weekday == weekday
    )
