"""The slots that a booking page recommends."""

from datetime import datetime, timedelta
from itertools import groupby

from vanward.scheduling.rules import MINUTE
from vanward.scheduling.schedule import Schedule
from vanward.scheduling.slots import Slot

RECOMMENDATIONS_PER_DAY = 3
# Smaller differences in added driving come from rounding and traffic, not from a better route.
TOLERANCE_MIN = 2


def recommend_starts(schedule: Schedule, slots: list[Slot], duration_min: int) -> set[datetime]:
    """Return each day's starts that add the least driving, nearest to another job first.

    `slots` are in order. A day without jobs has no better time, and so no recommendation.
    """
    days_with_jobs = {schedule.get_day(stop.start) for stop in schedule.stops}
    starts: set[datetime] = set()
    for day, day_slots in groupby(slots, lambda slot: schedule.get_day(slot.start)):
        minutes_by_start = {start: minutes for start, minutes in day_slots if minutes is not None}
        if day in days_with_jobs and minutes_by_start:
            max_minutes = min(minutes_by_start.values()) + TOLERANCE_MIN
            best_starts = sorted(
                (start for start, minutes in minutes_by_start.items() if minutes <= max_minutes),
                key=lambda start: calculate_gap(schedule, start, start + duration_min * MINUTE),
            )
            starts.update(best_starts[:RECOMMENDATIONS_PER_DAY])
    return starts


def calculate_gap(schedule: Schedule, start: datetime, end: datetime) -> timedelta:
    """Return the time between the interval and the nearest job."""
    previous, following = schedule.find_neighbors(start)
    return min(
        start - previous.end if previous else timedelta.max,
        following.start - end if following else timedelta.max,
    )
