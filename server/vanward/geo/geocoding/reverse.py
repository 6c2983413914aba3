"""Finds the addresses around a position."""

from collections.abc import Iterator, Sequence

import numpy as np

from vanward.geo.geocoding.house_numbers import format_address, format_number
from vanward.geo.geocoding.index import AddressIndex
from vanward.geo.geocoding.schemas import AddressSuggestion, build_suggestion
from vanward.geo.geocoding.streets import Street, measure_distances, read_number, read_point
from vanward.geo.schemas import AddressPrecision
from vanward.geo.travel import Point, calculate_distance_meters, round_point

# A phone's position can be off by a few houses, so the user chooses among the nearest.
MAX_HOUSE_COUNT = 5
MAX_HOUSE_METERS = 80
MAX_STREET_METERS = 300
# How far from its road a house can stand and still be found.
MAX_SETBACK_METERS = 1000


def find_nearby_addresses(indexes: Sequence[AddressIndex], point: Point) -> list[AddressSuggestion]:
    """Return the nearest houses, or else the nearest street, positioned at `point` itself."""
    streets = [(index, street) for index in indexes for street in list_streets_near(index, point)]
    houses = [house for index, street in streets for house in list_houses(index, street, point)]
    if houses:
        houses.sort(key=lambda house: calculate_distance_meters(point, house.point))
        return houses[:MAX_HOUSE_COUNT]

    distances = [measure_distances(street.outline, point).min() for _, street in streets]
    if not streets or min(distances) > MAX_STREET_METERS:
        return []
    index, street = streets[np.argmin(distances)]
    position = round_point(*point)
    return [build_suggestion(index, street, street.name, position, AddressPrecision.STREET)]


def list_streets_near(index: AddressIndex, point: Point) -> list[Street]:
    gaps = measure_distances(index.street_centers, point) - index.street_radii
    return [index.streets[position] for position in np.flatnonzero(gaps <= MAX_SETBACK_METERS)]


def list_houses(index: AddressIndex, street: Street, point: Point) -> Iterator[AddressSuggestion]:
    is_near = measure_distances(street.houses, point) <= MAX_HOUSE_METERS
    for house in street.houses[is_near & ~street.houses["is_interpolated"]]:
        number_text = format_number(read_number(house), street.is_hyphenated)
        text = format_address(number_text, street.name, index.country)
        yield build_suggestion(index, street, text, read_point(house), AddressPrecision.EXACT)
