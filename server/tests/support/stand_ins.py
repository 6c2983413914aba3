from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

from dev.clock import AdjustableClock
from vanward.geo.travel import Point, Route, estimate_leg

NEW_YORK = ZoneInfo("America/New_York")
MONDAY = "2027-06-07"


def parse_local_time(time, day=MONDAY, zone=NEW_YORK):
    return datetime.fromisoformat(f"{day}T{time}").replace(tzinfo=zone).astimezone(UTC)


def format_instant(time, day=MONDAY, zone=NEW_YORK):
    """Return a local time as the API writes it."""
    return parse_local_time(time, day, zone).isoformat().replace("+00:00", "Z")


class FrozenClock(AdjustableClock):
    def __init__(self):
        self.now = parse_local_time("06:00")

    def __call__(self):
        return self.now

    def set_time(self, now):
        self.now = now.astimezone(UTC)

    def advance(self, **duration):
        self.now += timedelta(**duration)


@dataclass(frozen=True)
class FixedLeg:
    minutes: float
    is_estimated: bool = False

    @property
    def distance_meters(self):
        return self.minutes * 500

    @property
    def free_flow_seconds(self):
        return self.minutes * 60

    def get_duration_seconds(self, depart_at):
        return self.free_flow_seconds


class FixedRoutePlanner:
    """Answers `default_minutes` between different points, unless set_minutes() says otherwise."""

    def __init__(self):
        self.default_minutes = 0
        self.is_estimated = False
        self.minutes_by_pair = {}

    def set_minutes(self, first_address, second_address, minutes):
        first = Point(first_address["lat"], first_address["lng"])
        second = Point(second_address["lat"], second_address["lng"])
        self.minutes_by_pair[first, second] = self.minutes_by_pair[second, first] = minutes

    def find_legs(self, pairs):
        return {pair: FixedLeg(self.get_minutes(*pair), self.is_estimated) for pair in pairs}

    def find_route(self, origin, destination):
        leg = FixedLeg(self.get_minutes(origin, destination), self.is_estimated)
        return Route(leg, [origin, destination])

    def prepare(self):
        pass

    def get_minutes(self, origin, destination):
        if origin == destination:
            return 0
        return self.minutes_by_pair.get((origin, destination), self.default_minutes)


class StraightLinePlanner:
    def find_legs(self, pairs):
        return {pair: estimate_leg(*pair) for pair in pairs}
