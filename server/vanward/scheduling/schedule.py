"""An immutable view of part of a business's calendar."""

from bisect import bisect_right
from collections.abc import Collection, Iterable, Iterator
from datetime import date, datetime, timedelta
from itertools import accumulate
from typing import NamedTuple
from zoneinfo import ZoneInfo

from vanward.geo.travel import Point
from vanward.scheduling.rules import MINUTE
from vanward.scheduling.travel_times import Drive, TravelTimes


class Stop(NamedTuple):
    """A job that is not canceled."""

    id: str
    name: str
    start: datetime
    end: datetime
    buffer_min: int
    point: Point
    # The drive that is stored with the job.
    drive: Drive | None = None
    # True once the job is started or completed.
    is_reached: bool = False

    @property
    def free_at(self) -> datetime:
        return self.end + self.buffer_min * MINUTE

    def get_travel_min(self, origin: Point, travel: TravelTimes) -> int:
        """Return the stored drive time from `origin`, routing only if the stop has none."""
        return (
            self.drive.minutes if self.drive else travel.get_minutes(origin, self.point, self.start)
        )

    def move_to(self, start: datetime) -> "Stop":
        return self._replace(start=start, end=start + (self.end - self.start), drive=None)


class Block(NamedTuple):
    id: str
    name: str
    start: datetime
    end: datetime


def list_days(first_day: date, last_day: date) -> list[date]:
    return [first_day + timedelta(days=offset) for offset in range((last_day - first_day).days + 1)]


def get_occupied_days(stops: Iterable[Stop], zone: ZoneInfo) -> set[date]:
    """Return the days whose drives depend on `stops`."""
    return {
        day
        for stop in stops
        for day in list_days(
            stop.start.astimezone(zone).date(), stop.free_at.astimezone(zone).date()
        )
    }


def is_direct_drive(free_at: datetime, next_start: datetime, zone: ZoneInfo) -> bool:
    """Return whether the drive to the next job starts at the previous one, not at the base."""
    return free_at.astimezone(zone).date() >= next_start.astimezone(zone).date()


class Schedule:
    def __init__(
        self, stops: Iterable[Stop], blocks: Iterable[Block], base: Point, zone: ZoneInfo
    ) -> None:
        self.stops = sorted(stops, key=lambda stop: (stop.start, stop.id))
        self.blocks = sorted(blocks, key=lambda block: block.start)
        self.base = base
        self.zone = zone
        self.starts = [stop.start for stop in self.stops]
        # At each index, the stop that ends last so far. Jobs can overlap when the owner allows it.
        self.latest_stops = list(accumulate(self.stops, choose_latest_stop))

    def replace_stops(self, removed_ids: Collection[str], added: Iterable[Stop] = ()) -> "Schedule":
        kept_stops = [stop for stop in self.stops if stop.id not in removed_ids]
        return Schedule([*kept_stops, *added], self.blocks, self.base, self.zone)

    def get_day(self, instant: datetime) -> date:
        return instant.astimezone(self.zone).date()

    def find_neighbors(self, start: datetime) -> tuple[Stop | None, Stop | None]:
        """Return the stops that precede and follow a job at `start`."""
        index = bisect_right(self.starts, start)
        return (
            self.latest_stops[index - 1] if index > 0 else None,
            self.stops[index] if index < len(self.stops) else None,
        )

    def is_free(self, start: datetime, end: datetime) -> bool:
        """Return whether the interval overlaps no job, disregarding buffers and drives."""
        previous, following = self.find_neighbors(start)
        return not ((previous and previous.end > start) or (following and following.start < end))

    def get_origin(self, previous: Stop | None, start: datetime) -> Point:
        if previous and is_direct_drive(previous.free_at, start, self.zone):
            return previous.point
        return self.base

    def iterate_legs(self, days: Collection[date]) -> Iterator[tuple[Point, Stop]]:
        """Yield each stop that starts on one of `days`, with the origin of its drive."""
        for previous, stop in zip([None, *self.latest_stops], self.stops, strict=False):
            if self.get_day(stop.start) in days:
                yield self.get_origin(previous, stop.start), stop


def choose_latest_stop(first: Stop, second: Stop) -> Stop:
    return first if first.free_at > second.free_at else second
