import random
from datetime import timedelta
from itertools import pairwise, permutations

import pytest

from tests.support.stand_ins import NEW_YORK, FixedRoutePlanner, parse_local_time
from vanward.geo.travel import Point
from vanward.scheduling.conflicts import find_conflicts
from vanward.scheduling.reordering import DayPlanner
from vanward.scheduling.rules import MINUTE
from vanward.scheduling.schedule import Schedule, Stop
from vanward.scheduling.travel_times import TravelTimes

BASE = Point(0, 0)
DAY_START, DAY_END = parse_local_time("07:00"), parse_local_time("20:00")
DAY_DURATION_MIN = (DAY_END - DAY_START) // MINUTE
SEEDED_DAYS = [(seed, 2 + seed % 6) for seed in range(24)] + [(24, 8), (25, 9)]


class RandomDay:
    """Stops 85 minutes apart, a third of them fixed, with asymmetric drive times."""

    def __init__(self, seed, stop_count):
        generator = random.Random(seed)
        self.stops = []
        for index in range(stop_count):
            start = DAY_START + timedelta(minutes=85 * index)
            end = start + timedelta(minutes=generator.choice([20, 30, 45]))
            buffer_min = generator.choice([0, 10])
            self.stops.append(Stop(str(index), "", start, end, buffer_min, Point(index + 1, 0)))
        self.intervals_by_id = {
            stop.id: ((stop.start - DAY_START) // MINUTE, (stop.end - stop.start) // MINUTE)
            for stop in self.stops
        }
        self.fixed_ids = {stop.id for stop in self.stops if generator.random() < 0.3}

        route_planner = FixedRoutePlanner()
        points = [BASE, *(stop.point for stop in self.stops)]
        self.minutes = {pair: generator.randint(2, 30) for pair in permutations(points, 2)}
        route_planner.minutes_by_pair = self.minutes
        self.travel = TravelTimes(route_planner, travel_factor=1)
        now = parse_local_time("05:00")
        windows = [(DAY_START, DAY_END)]
        self.planner = DayPlanner(self.stops, self.fixed_ids, windows, [], BASE, now, self.travel)

    def sum_minutes(self, order):
        points = [BASE, *(stop.point for stop in order), BASE]
        return sum(self.minutes[pair] for pair in pairwise(points))

    def generate_feasible_totals(self, remaining_stops, origin=BASE, free_min=0):
        """Yield the driving of every order that fits. Times are minutes after DAY_START."""
        if not remaining_stops:
            yield self.minutes[origin, BASE]
        for stop, other_stops in generate_choices(remaining_stops):
            travel_min = self.minutes[origin, stop.point]
            arrival_min = 0 if origin == BASE else free_min + travel_min
            own_start_min, duration_min = self.intervals_by_id[stop.id]
            is_fixed = stop.id in self.fixed_ids
            start_min = own_start_min if is_fixed else arrival_min + -arrival_min % 5
            end_min = start_min + duration_min
            if start_min >= arrival_min and end_min <= DAY_DURATION_MIN:
                totals = self.generate_feasible_totals(
                    other_stops, stop.point, end_min + stop.buffer_min
                )
                yield from (travel_min + total for total in totals)


def generate_choices(items):
    """Yield each item with the list of the others."""
    for index, item in enumerate(items):
        yield item, items[:index] + items[index + 1 :]


@pytest.mark.parametrize(("seed", "stop_count"), SEEDED_DAYS)
def test_best_order_drives_as_little_as_brute_force(seed, stop_count):
    day = RandomDay(seed, stop_count)

    order = day.planner.find_best_order()

    assert day.sum_minutes(order) == min(day.generate_feasible_totals(day.stops))


@pytest.mark.parametrize(("seed", "stop_count"), SEEDED_DAYS)
def test_assigned_starts_cause_no_conflict(seed, stop_count):
    day = RandomDay(seed, stop_count)

    stops = day.planner.assign_starts(day.planner.find_best_order())

    assert find_conflicts(Schedule(stops, [], BASE, NEW_YORK), stops, day.travel) == []


@pytest.mark.parametrize(("seed", "stop_count"), SEEDED_DAYS)
def test_fixed_stops_keep_their_starts(seed, stop_count):
    day = RandomDay(seed, stop_count)

    stops = day.planner.assign_starts(day.planner.find_best_order())

    assert {stop for stop in day.stops if stop.id in day.fixed_ids} <= set(stops)
