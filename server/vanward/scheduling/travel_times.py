from collections.abc import Iterable
from datetime import datetime, timedelta
from typing import NamedTuple

from vanward.geo.travel import Leg, Point, PointPair, RoutePlanner
from vanward.scheduling.rules import round_up_to_minutes

# Assumed while a client has not given an address.
UNKNOWN_ADDRESS_TRAVEL_MIN = 20


class Drive(NamedTuple):
    minutes: int
    distance_meters: int
    is_estimated: bool
    # The router's own duration, before the business's travel factor.
    routed_seconds: int


def apply_travel_factor(leg: Leg, seconds: float, travel_factor: float) -> float:
    """`travel_factor` is learned against the router, so it does not apply to an estimate."""
    return seconds if leg.is_estimated else seconds * travel_factor


class TravelTimes:
    """The drive times of one business, for the duration of one request."""

    def __init__(self, route_planner: RoutePlanner, travel_factor: float) -> None:
        self.route_planner = route_planner
        self.travel_factor = travel_factor
        self.legs: dict[PointPair, Leg] = {}
        self.minutes_by_trip: dict[tuple[Point, Point, datetime], int] = {}

    def load_legs(self, pairs: Iterable[PointPair]) -> None:
        """Route `pairs` in one batch, which is much faster than one get_leg() for each."""
        if missing_pairs := set(pairs) - self.legs.keys():
            self.legs |= self.route_planner.find_legs(missing_pairs)

    def get_leg(self, origin: Point, destination: Point) -> Leg:
        pair = (origin, destination)
        if pair not in self.legs:
            self.load_legs([pair])
        return self.legs[pair]

    def get_drive(self, origin: Point, destination: Point, arrive_by: datetime) -> Drive:
        leg = self.get_leg(origin, destination)
        depart_at = arrive_by - timedelta(seconds=leg.get_duration_seconds(arrive_by))
        seconds = leg.get_duration_seconds(depart_at)
        return Drive(
            round_up_to_minutes(apply_travel_factor(leg, seconds, self.travel_factor)),
            round(leg.distance_meters),
            leg.is_estimated,
            round(seconds),
        )

    def get_minutes(
        self, origin: Point | None, destination: Point | None, arrive_by: datetime
    ) -> int:
        if origin is None or destination is None:
            return UNKNOWN_ADDRESS_TRAVEL_MIN
        trip = (origin, destination, arrive_by)
        if trip not in self.minutes_by_trip:
            self.minutes_by_trip[trip] = self.get_drive(*trip).minutes
        return self.minutes_by_trip[trip]
