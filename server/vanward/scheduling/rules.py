"""The rules that the phone also applies offline. tests/scheduling/offline_rules.json tests both."""

import math
from datetime import datetime, timedelta

MINUTE = timedelta(minutes=1)
LEAVE_MARGIN_MIN = 5


def round_up_to_minutes(seconds: float) -> int:
    # Rounding to milliseconds first keeps float error from adding a minute.
    return math.ceil(round(seconds, 3) / 60)


def calculate_leave_by(start: datetime, travel_min: int) -> datetime:
    return start - (travel_min + LEAVE_MARGIN_MIN) * MINUTE


def calculate_late_by_min(
    previous_end: datetime, buffer_min: int, travel_min: int, start: datetime
) -> int:
    """Return how late the arrival for `start` is. 0 means no conflict, as for an exact fit."""
    arrival = previous_end + (buffer_min + travel_min) * MINUTE
    return max(0, math.ceil((arrival - start) / MINUTE))


def overlaps_block(
    start: datetime, end: datetime, travel_min: int, block_start: datetime, block_end: datetime
) -> bool:
    """Return whether a job, or the drive to it, overlaps blocked time."""
    return block_start < end and block_end > start - travel_min * MINUTE
