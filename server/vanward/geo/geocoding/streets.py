"""A street with its houses, and the position of a house number on it."""

from collections.abc import Iterable
from dataclasses import dataclass
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

from vanward.geo.geocoding.house_numbers import MAX_SUFFIX_BYTES, HouseNumber
from vanward.geo.schemas import AddressPrecision
from vanward.geo.travel import METERS_PER_DEGREE, Point, calculate_distance_meters, round_point

# Neighbouring numbers that are further apart say little about the numbers between them.
MAX_INTERPOLATION_METERS = 1500

POINT_DTYPE = np.dtype([("lat", "<f8"), ("lng", "<f8")])
HOUSE_DTYPE = np.dtype(
    [
        ("lat", "<f8"),
        ("lng", "<f8"),
        ("value", "<i8"),
        ("suffix", f"S{MAX_SUFFIX_BYTES}"),
        # True for a vertex of an interpolation way, which is not a surveyed address.
        ("is_interpolated", "?"),
    ]
)

# An array whose dtype has the fields `lat` and `lng`.
PointArray = NDArray[np.void]


@dataclass(frozen=True, slots=True, eq=False)
class Street:
    name: str
    alternative_names: list[str]
    city: str | None
    postcodes: list[str]
    is_hyphenated: bool
    # HOUSE_DTYPE, sorted by value.
    houses: PointArray
    # POINT_DTYPE: points along the street, sorted by distance from the most central one.
    outline: PointArray

    @property
    def center(self) -> Point:
        return read_point(self.outline[0])


class Position(NamedTuple):
    point: Point
    precision: AddressPrecision
    number: HouseNumber | None


def collect_centers(streets: Iterable[Street]) -> PointArray:
    return np.frombuffer(b"".join(street.outline[:1].tobytes() for street in streets), POINT_DTYPE)


def read_point(record: np.void) -> Point:
    lat, lng, *_ = record.item()
    return round_point(lat, lng)


def read_number(house: np.void) -> HouseNumber:
    return HouseNumber(int(house["value"]), house["suffix"].decode())


def measure_distances(points: PointArray, origin: Point) -> NDArray[np.float64]:
    """Return the metres from `origin` to each of `points`, in an equirectangular projection."""
    east = (points["lng"] - origin.lng) * np.cos(np.radians(origin.lat))
    distances: NDArray[np.float64] = np.hypot(points["lat"] - origin.lat, east) * METERS_PER_DEGREE
    return distances


def locate_number(street: Street, number: HouseNumber | None) -> list[Position]:
    """Return every house that has `number`, or else one approximate position."""
    if number is None or len(street.houses) == 0:
        return [Position(street.center, AddressPrecision.STREET, number)]

    values = street.houses["value"]
    same_value = street.houses[values == number.value]
    exact_positions = [
        Position(round_point(lat, lng), AddressPrecision.EXACT, HouseNumber(value, suffix.decode()))
        for lat, lng, value, suffix, is_interpolated in same_value.tolist()
        if suffix.decode().lower() == number.suffix.lower() and not is_interpolated
    ]
    if exact_positions:
        return exact_positions
    if len(same_value):
        return [Position(read_point(same_value[0]), AddressPrecision.INTERPOLATED, number)]

    same_side = street.houses[values % 2 == number.value % 2]
    point = interpolate_point(same_side, number) or interpolate_point(street.houses, number)
    if point:
        return [Position(point, AddressPrecision.INTERPOLATED, number)]
    closest_house = street.houses[np.abs(values - number.value).argmin()]
    return [Position(read_point(closest_house), AddressPrecision.STREET, number)]


def interpolate_point(houses: PointArray, number: HouseNumber) -> Point | None:
    index = int(houses["value"].searchsorted(number.value))
    if not 0 < index < len(houses):
        return None
    lower, upper = read_point(houses[index - 1]), read_point(houses[index])
    if calculate_distance_meters(lower, upper) > MAX_INTERPOLATION_METERS:
        return None
    lower_value, upper_value = houses["value"][index - 1 : index + 1].tolist()
    fraction = (number.value - lower_value) / (upper_value - lower_value)
    return round_point(
        lower.lat + (upper.lat - lower.lat) * fraction,
        lower.lng + (upper.lng - lower.lng) * fraction,
    )
