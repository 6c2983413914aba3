"""Finds the order of a day's stops with the least driving, by Held-Karp with time windows.

Driving is compared at one time of day, so that the cost of a leg does not depend on the order.
Start times use the traffic of their own time.
"""

import heapq
from collections.abc import Collection
from datetime import datetime
from functools import cache
from itertools import permutations
from typing import NamedTuple

from vanward.geo.travel import Point
from vanward.scheduling.rules import MINUTE
from vanward.scheduling.schedule import Block, Stop
from vanward.scheduling.travel_times import TravelTimes
from vanward.scheduling.working_hours import Window

START_STEP = 5 * MINUTE
# The widest layer of a 9-stop search (126 subsets of 5 stops, each with 5 last stops).
# Larger days keep only this many of their cheapest states, so their result may not be optimal.
MAX_STATE_COUNT = 630


class PartialRoute(NamedTuple):
    travel_min: int
    # The visited stops, each at its earliest start.
    stops: tuple[Stop, ...]


# The ids of the visited stops, and the id of the last one.
State = tuple[frozenset[str], str | None]


class DayPlanner:
    def __init__(
        self,
        stops: list[Stop],
        fixed_ids: Collection[str],
        windows: list[Window],
        blocks: list[Block],
        base: Point,
        now: datetime,
        travel: TravelTimes,
    ) -> None:
        self.stops = stops
        self.fixed_stops = [stop for stop in stops if stop.id in fixed_ids]
        self.fixed_ids = fixed_ids
        self.windows = windows
        self.blocks = blocks
        self.base = base
        self.now = now
        self.get_minutes = cache(travel.get_minutes)
        self.schedule_after = cache(self.find_earliest_stop)
        self.reference_time = stops[len(stops) // 2].start
        travel.load_legs(permutations([base, *(stop.point for stop in stops)], 2))

    def get_cost(self, origin: Stop | None, destination: Stop | None) -> int:
        """Return the drive between two stops, where None is the base."""
        return self.get_minutes(
            origin.point if origin else self.base,
            destination.point if destination else self.base,
            self.reference_time,
        )

    def calculate_total_cost(self, stops: list[Stop]) -> int:
        """Return the driving from the base through `stops` and back."""
        return sum(map(self.get_cost, [None, *stops], [*stops, None]))

    def can_start(self, previous: Stop | None, stop: Stop) -> bool:
        """Return whether `stop` can follow `previous` at its current start."""
        origin = previous.point if previous else self.base
        depart_at = stop.start - self.get_minutes(origin, stop.point, stop.start) * MINUTE
        if stop.id in self.fixed_ids:
            # The owner has already accepted any conflict between two fixed stops.
            return not previous or previous.id in self.fixed_ids or previous.free_at <= depart_at
        return (
            depart_at >= max(self.now, previous.free_at if previous else self.now)
            and any(start <= stop.start and stop.end <= end for start, end in self.windows)
            and not any(block.start < stop.end and block.end > depart_at for block in self.blocks)
        )

    def find_earliest_stop(self, previous: Stop | None, stop: Stop) -> Stop | None:
        """Return `stop` at its earliest start after `previous`, or None if it has none."""
        if stop.id in self.fixed_ids:
            return stop if self.can_start(previous, stop) else None
        not_before = max(self.now, previous.free_at if previous else self.now)
        for window_start, window_end in self.windows:
            first_step = max(0, (not_before - window_start) // START_STEP)
            last_step = (window_end - (stop.end - stop.start) - window_start) // START_STEP
            for step in range(first_step, last_step + 1):
                moved_stop = stop.move_to(window_start + step * START_STEP)
                if self.can_start(previous, moved_stop):
                    return moved_stop
        return None

    def list_next_stops(self, visited_ids: frozenset[str]) -> list[Stop]:
        """Return the unvisited movable stops, and the earliest unvisited fixed stop."""
        fixed_stops = [stop for stop in self.fixed_stops if stop.id not in visited_ids]
        movable_stops = [
            stop
            for stop in self.stops
            if stop.id not in visited_ids and stop.id not in self.fixed_ids
        ]
        return movable_stops + fixed_stops[:1]

    def extend_routes(
        self, routes_by_state: dict[State, list[PartialRoute]]
    ) -> dict[State, list[PartialRoute]]:
        extended: dict[State, list[PartialRoute]] = {}
        for (visited_ids, _), routes in routes_by_state.items():
            for stop in self.list_next_stops(visited_ids):
                state = (visited_ids | {stop.id}, stop.id)
                for route in routes:
                    previous = route.stops[-1] if route.stops else None
                    if next_stop := self.schedule_after(previous, stop):
                        travel_min = route.travel_min + self.get_cost(previous, stop)
                        next_route = PartialRoute(travel_min, (*route.stops, next_stop))
                        extended.setdefault(state, []).append(next_route)
        pruned = [(state, remove_dominated(routes)) for state, routes in extended.items()]
        return dict(
            heapq.nsmallest(MAX_STATE_COUNT, pruned, key=lambda item: item[1][0].travel_min)
        )

    def find_best_order(self) -> list[Stop] | None:
        """Return the stops, at their original times, in the feasible order with least driving."""
        routes_by_state: dict[State, list[PartialRoute]] = {
            (frozenset(), None): [PartialRoute(0, ())]
        }
        for _ in self.stops:
            routes_by_state = self.extend_routes(routes_by_state)
        stops_by_id = {stop.id: stop for stop in self.stops}
        orders = [
            [stops_by_id[stop.id] for stop in routes[0].stops]
            for routes in routes_by_state.values()
        ]
        return min(orders, key=self.rank_order, default=None)

    def rank_order(self, order: list[Stop]) -> tuple[int, int]:
        moved_count = sum(new != old for new, old in zip(order, self.stops, strict=True))
        return self.calculate_total_cost(order), moved_count

    def can_follow(self, previous: Stop, order: list[Stop]) -> bool:
        for stop in order:
            next_stop = self.schedule_after(previous, stop)
            if next_stop is None:
                return False
            previous = next_stop
        return True

    def assign_starts(self, order: list[Stop]) -> list[Stop]:
        """Prefer each stop's own start, then that of its new position, then the earliest."""
        result: list[Stop] = []
        for index, stop in enumerate(order):
            previous = result[-1] if result else None
            options = [stop, self.schedule_after(previous, stop)]
            if stop.id not in self.fixed_ids:
                options.insert(1, stop.move_to(self.stops[index].start))
            result.append(
                next(
                    option
                    for option in options
                    if option
                    and self.can_start(previous, option)
                    and self.can_follow(option, order[index + 1 :])
                )
            )
        return result


def remove_dominated(routes: list[PartialRoute]) -> list[PartialRoute]:
    """Return `routes` by rising cost, without those that cost more and finish no earlier."""
    kept_routes: list[PartialRoute] = []
    for route in sorted(routes, key=lambda route: (route.travel_min, route.stops[-1].start)):
        if not kept_routes or route.stops[-1].start < kept_routes[-1].stops[-1].start:
            kept_routes.append(route)
    return kept_routes
