"""list_slots() checks only the ends of each gap. That must equal checking every start."""

from datetime import date, timedelta
from zoneinfo import ZoneInfo

from hypothesis import given, settings
from hypothesis import strategies as st

from tests.support.booking import build_weekly_hours
from vanward.clock import get_day_start
from vanward.geo.travel import Point, calculate_distance_meters
from vanward.routing.traffic import RoadLeg, get_slowdown_lookup
from vanward.scheduling.availability import Availability
from vanward.scheduling.conflicts import find_conflict
from vanward.scheduling.rules import MINUTE
from vanward.scheduling.schedule import Block, Schedule, Stop
from vanward.scheduling.slots import SlotRequest, is_reachable, list_candidates, list_slots
from vanward.scheduling.travel_times import TravelTimes

BASE = Point(40.7, -73.75)
AVAILABILITY = Availability(
    weekly=build_weekly_hours("00:00", "24:00"), min_notice_min=0, slot_interval_min=15
)

zone_days = st.sampled_from(
    [
        ("America/New_York", date(2027, 6, 7)),
        ("America/New_York", date(2027, 11, 7)),
        ("America/Santiago", date(2027, 9, 5)),
        ("Australia/Lord_Howe", date(2027, 10, 3)),
    ]
)
points = st.integers(0, 6).map(lambda index: Point(BASE.lat + index / 20, BASE.lng))
# An offset from the start of the day and a duration, in minutes.
intervals = st.tuples(st.integers(-180, 1600), st.integers(5, 240))


class HighwayPlanner:
    """Drives of up to an hour, on the road class whose traffic varies most."""

    def __init__(self, timezone):
        self.get_slowdown = get_slowdown_lookup(timezone)

    def find_legs(self, pairs):
        meters = {pair: calculate_distance_meters(*pair) for pair in pairs}
        return {
            pair: RoadLeg(distance, distance / 9, 0, 0, self.get_slowdown)
            for pair, distance in meters.items()
        }


@settings(max_examples=150)
@given(
    zone_day=zone_days,
    jobs=st.lists(st.tuples(intervals, st.integers(0, 45), points), max_size=5),
    blocks=st.lists(intervals, max_size=3),
    request=st.builds(SlotRequest, st.integers(10, 180), st.integers(0, 90), st.none() | points),
    now_offset_min=st.integers(-120, 600),
    travel_factor=st.floats(0.7, 1.6),
)
def test_the_listed_slots_are_exactly_the_starts_that_fit(
    zone_day, jobs, blocks, request, now_offset_min, travel_factor
):
    zone, day = ZoneInfo(zone_day[0]), zone_day[1]
    day_start = get_day_start(day, zone)

    def resolve_interval(offset_min, duration_min):
        start = day_start + offset_min * MINUTE
        return start, start + timedelta(minutes=duration_min)

    schedule = Schedule(
        [
            Stop(str(index), "", *resolve_interval(*interval), buffer_min, point)
            for index, (interval, buffer_min, point) in enumerate(jobs)
        ],
        [Block("", "", *resolve_interval(*interval)) for interval in blocks],
        BASE,
        zone,
    )
    now = day_start + now_offset_min * MINUTE
    travel = TravelTimes(HighwayPlanner(zone.key), travel_factor)

    slots = list_slots(schedule, AVAILABILITY, request, day, day, now, travel)

    assert [slot.start for slot in slots] == [
        candidate.start
        for candidate in list_candidates(schedule, AVAILABILITY, request, day, now)
        if find_conflict(schedule, candidate, travel) is None
        and is_reachable(schedule, candidate, now, travel)
    ]
