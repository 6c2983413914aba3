"""Typical traffic by weekday, hour and road class. It is a model, not a measurement."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime
from enum import IntEnum
from functools import cache, lru_cache
from typing import NamedTuple
from zoneinfo import ZoneInfo

# Traffic is constant within each period of this length, counted from the Unix epoch.
PERIOD_SECONDS = 1800
CACHED_PERIOD_COUNT = 32_768


class RoadClass(IntEnum):
    HIGHWAY = 0
    ARTERIAL = 1
    LOCAL = 2


class Slowdown(NamedTuple):
    """The ratio of typical to free-flow time, for each road class."""

    highway: float
    arterial: float
    local: float


PEAK_SLOWDOWN = Slowdown(highway=1.6, arterial=1.5, local=1.15)

# Congestion as a percentage of the weekday peak, for each local hour from 0 to 23.
# fmt: off
WEEKDAY_CONGESTION = (
    0, 0, 0, 0, 0, 5, 35, 80, 90, 55, 40, 40, 45, 45, 55, 75, 90, 100, 70, 35, 20, 10, 5, 0,
)
FRIDAY_CONGESTION = (
    0, 0, 0, 0, 0, 5, 30, 70, 75, 50, 40, 45, 55, 60, 75, 90, 100, 100, 70, 40, 25, 15, 10, 5,
)
SATURDAY_CONGESTION = (
    0, 0, 0, 0, 0, 0, 0, 5, 15, 25, 40, 50, 55, 50, 45, 45, 40, 40, 35, 25, 15, 10, 10, 5,
)
SUNDAY_CONGESTION = (
    0, 0, 0, 0, 0, 0, 0, 0, 5, 10, 20, 30, 35, 35, 35, 30, 30, 30, 25, 15, 10, 5, 0, 0,
)
# fmt: on
# Indexed by datetime.weekday(), which is 0 on Monday.
CONGESTION_BY_WEEKDAY = (
    *[WEEKDAY_CONGESTION] * 4,
    FRIDAY_CONGESTION,
    SATURDAY_CONGESTION,
    SUNDAY_CONGESTION,
)

# Takes the index of a period.
SlowdownLookup = Callable[[int], Slowdown]


@cache
def get_slowdown_lookup(timezone: str) -> SlowdownLookup:
    zone = ZoneInfo(timezone)

    @lru_cache(CACHED_PERIOD_COUNT)
    def get_slowdown(period_index: int) -> Slowdown:
        local_time = datetime.fromtimestamp(period_index * PERIOD_SECONDS, zone)
        congestion = CONGESTION_BY_WEEKDAY[local_time.weekday()][local_time.hour] / 100
        return Slowdown(*(1 + (peak - 1) * congestion for peak in PEAK_SLOWDOWN))

    return get_slowdown


@dataclass(frozen=True, slots=True)
class RoadLeg:
    """A routed drive, with its free-flow time on each road class."""

    distance_meters: float
    highway_seconds: float
    arterial_seconds: float
    local_seconds: float
    get_slowdown: SlowdownLookup

    @property
    def is_estimated(self) -> bool:
        return False

    @property
    def free_flow_seconds(self) -> float:
        return self.highway_seconds + self.arterial_seconds + self.local_seconds

    def get_duration_seconds(self, depart_at: datetime) -> float:
        """Advance at the pace of each period, so that leaving later never arrives earlier."""
        timestamp = depart_at.timestamp()
        period_index = int(timestamp // PERIOD_SECONDS)
        available_seconds = PERIOD_SECONDS - timestamp % PERIOD_SECONDS
        elapsed_seconds, remaining_share = 0.0, 1.0
        while True:
            highway, arterial, local = self.get_slowdown(period_index)
            whole_leg_seconds = (
                self.highway_seconds * highway
                + self.arterial_seconds * arterial
                + self.local_seconds * local
            )
            if remaining_share * whole_leg_seconds <= available_seconds:
                return elapsed_seconds + remaining_share * whole_leg_seconds
            remaining_share -= available_seconds / whole_leg_seconds
            elapsed_seconds += available_seconds
            available_seconds = PERIOD_SECONDS
            period_index += 1
