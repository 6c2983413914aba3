from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo


def shift_days(start: datetime, day_count: int, zone: ZoneInfo) -> datetime:
    """Return the same local time `day_count` days later, also across a clock change."""
    if day_count == 0:
        return start
    return (start.astimezone(zone) + timedelta(days=day_count)).astimezone(UTC)


def list_repeat_starts(
    start: datetime, every_weeks: int, job_count: int, zone: ZoneInfo
) -> list[datetime]:
    return [shift_days(start, index * every_weeks * 7, zone) for index in range(job_count)]


def move_series(starts: list[datetime], new_start: datetime, zone: ZoneInfo) -> list[datetime]:
    """Move the first of `starts` to `new_start`, and the others by as many days to its time."""
    days = [start.astimezone(zone).date() for start in starts]
    return [shift_days(new_start, (day - days[0]).days, zone) for day in days]
