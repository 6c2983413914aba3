"""What scheduling needs from a router, and the straight-line fallback."""

import math
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime
from typing import NamedTuple, Protocol

EARTH_RADIUS_METERS = 6_371_000
METERS_PER_DEGREE = EARTH_RADIUS_METERS * math.pi / 180
# About 0.1 m.
COORDINATE_DECIMALS = 6
FALLBACK_SPEED_METERS_PER_SECOND = 40_000 / 3600


class Point(NamedTuple):
    lat: float
    lng: float


# An origin and a destination.
PointPair = tuple[Point, Point]


class Leg(Protocol):
    """The drive from one point to another, at any time of day."""

    @property
    def distance_meters(self) -> float: ...

    @property
    def free_flow_seconds(self) -> float: ...

    @property
    def is_estimated(self) -> bool: ...

    def get_duration_seconds(self, depart_at: datetime) -> float:
        """Return the duration in the traffic that is typical at `depart_at`."""


class Route(NamedTuple):
    leg: Leg
    line: list[Point]


class RoutePlanner(Protocol):
    def find_legs(self, pairs: Iterable[PointPair]) -> dict[PointPair, Leg]:
        """Return a leg for every pair. A pair without a route gets an EstimatedLeg."""

    def find_route(self, origin: Point, destination: Point) -> Route:
        """Return the leg that `find_legs` would, with its geometry."""

    def prepare(self) -> None:
        """Do any slow loading now, instead of during a request."""


def round_point(lat: float, lng: float) -> Point:
    return Point(round(lat, COORDINATE_DECIMALS), round(lng, COORDINATE_DECIMALS))


def calculate_distance_meters(origin: Point, destination: Point) -> float:
    """Return the great-circle distance, by the haversine formula."""
    origin_lat, destination_lat = math.radians(origin.lat), math.radians(destination.lat)
    lng_difference = math.radians(destination.lng - origin.lng)
    haversine = (
        math.sin((destination_lat - origin_lat) / 2) ** 2
        + math.cos(origin_lat) * math.cos(destination_lat) * math.sin(lng_difference / 2) ** 2
    )
    return 2 * EARTH_RADIUS_METERS * math.asin(min(1, math.sqrt(haversine)))


@dataclass(frozen=True)
class EstimatedLeg:
    """The straight line at 40 km/h."""

    distance_meters: float

    @property
    def is_estimated(self) -> bool:
        return self.distance_meters > 0

    @property
    def free_flow_seconds(self) -> float:
        return self.distance_meters / FALLBACK_SPEED_METERS_PER_SECOND

    def get_duration_seconds(self, depart_at: datetime) -> float:
        return self.free_flow_seconds


def estimate_leg(origin: Point, destination: Point) -> EstimatedLeg:
    return EstimatedLeg(calculate_distance_meters(origin, destination))


def estimate_route(origin: Point, destination: Point) -> Route:
    return Route(estimate_leg(origin, destination), [origin, destination])
