"""Divides the features that share a name into separate streets, by distance and by city."""

from collections import Counter, defaultdict
from collections.abc import Iterator, Mapping

import numpy as np
import shapely
from numpy.typing import NDArray
from scipy.cluster.hierarchy import DisjointSet
from scipy.spatial import KDTree

from vanward.geo.geocoding.extraction import MappedAddress, NamedFeatures
from vanward.geo.geocoding.house_numbers import HouseNumber, uses_hyphenated_numbers
from vanward.geo.geocoding.streets import (
    HOUSE_DTYPE,
    POINT_DTYPE,
    PointArray,
    Street,
    measure_distances,
    read_point,
)
from vanward.geo.travel import METERS_PER_DEGREE, Point, calculate_distance_meters

CELL_METERS = 200
# Parts of a street with a wider gap between them are separate streets.
MAX_GAP_METERS = 800
OUTLINE_SPACING_METERS = 80
# A building and its entrances or shops often repeat one number.
DUPLICATE_HOUSE_METERS = 300
# A city that fewer of a street's addresses name is a tagging variant, not another town.
MIN_CITY_SHARE = 0.1

# Rows of latitude and longitude.
Coordinates = NDArray[np.float64]


def build_all_streets(features_by_name: Mapping[str, NamedFeatures]) -> Iterator[Street]:
    for name, features in features_by_name.items():
        yield from build_streets(name, features)


def build_streets(name: str, features: NamedFeatures) -> list[Street]:
    address_count = len(features.addresses)
    address_points = np.array([address.point for address in features.addresses]).reshape(-1, 2)
    points = np.vstack([address_points, *map(sample_road, features.roads)])
    meters = points * [1, np.cos(np.radians(points[0, 0]))] * METERS_PER_DEGREE
    cities = [address.tags.city for address in features.addresses]

    streets = []
    for cluster in find_clusters(meters):
        for city, indexes in split_by_city(cluster, meters, cities).items():
            addresses = [features.addresses[index] for index in indexes if index < address_count]
            road_indexes = [index for index in indexes if index >= address_count]
            numbers = [number for address in addresses for number in address.tags.numbers]
            is_hyphenated = uses_hyphenated_numbers(numbers)
            streets.append(
                Street(
                    name=name,
                    alternative_names=sorted(features.alternative_names),
                    city=city,
                    postcodes=sorted({item.tags.postcode for item in addresses} - {""}),
                    is_hyphenated=is_hyphenated,
                    houses=build_houses(addresses, is_hyphenated),
                    outline=build_outline(points[road_indexes or indexes]),
                )
            )
    return streets


def sample_road(points: list[Point]) -> Coordinates:
    if len(set(points)) == 1:
        return np.array(points)
    line = shapely.LineString(points).segmentize(OUTLINE_SPACING_METERS / METERS_PER_DEGREE)
    return shapely.get_coordinates(line)


def find_clusters(meters: Coordinates) -> list[list[int]]:
    """Return the indexes of each group of points that no gap over MAX_GAP_METERS divides."""
    if np.hypot(*np.ptp(meters, axis=0)) <= MAX_GAP_METERS:
        return [list(range(len(meters)))]
    indexes_by_cell = defaultdict(list)
    for index, (row, column) in enumerate((meters // CELL_METERS).tolist()):
        indexes_by_cell[row, column].append(index)
    cells = list(indexes_by_cell)
    connected_cells = DisjointSet(cells)
    for first, second in KDTree(cells).query_pairs(MAX_GAP_METERS / CELL_METERS):
        connected_cells.merge(cells[first], cells[second])
    return [
        sorted(index for cell in subset for index in indexes_by_cell[cell])
        for subset in connected_cells.subsets()
    ]


def split_by_city(
    indexes: list[int], meters: Coordinates, cities: list[str]
) -> dict[str | None, list[int]]:
    """Give each point the city of the nearest address. `cities` has one item per address."""
    address_indexes = [index for index in indexes if index < len(cities)]
    counts = Counter(cities[index] for index in address_indexes)
    min_count = MIN_CITY_SHARE * len(address_indexes)
    main_cities = {city for city, count in counts.items() if city and count >= min_count}
    if len(main_cities) <= 1:
        return {next(iter(main_cities), None): indexes}

    tagged_indexes = [index for index in address_indexes if cities[index] in main_cities]
    nearest = np.atleast_1d(KDTree(meters[tagged_indexes]).query(meters[indexes])[1])
    indexes_by_city: defaultdict[str | None, list[int]] = defaultdict(list)
    for index, tagged_position in zip(indexes, nearest, strict=True):
        indexes_by_city[cities[tagged_indexes[tagged_position]]].append(index)
    return indexes_by_city


def build_houses(addresses: list[MappedAddress], is_hyphenated: bool) -> PointArray:
    points_by_number: defaultdict[tuple[int, str], list[Point]] = defaultdict(list)
    records = []
    for address in sorted(addresses, key=lambda address: address.is_interpolated):
        point = address.point
        for value, suffix in list_numbers(address, is_hyphenated):
            known_points = points_by_number[value, suffix.lower()]
            if not known_points or all(
                calculate_distance_meters(point, known) > DUPLICATE_HOUSE_METERS
                for known in known_points
            ):
                known_points.append(point)
                records.append((*point, value, suffix.encode(), address.is_interpolated))
    houses = np.array(records, dtype=HOUSE_DTYPE)
    return houses[houses["value"].argsort(kind="stable")]


def list_numbers(address: MappedAddress, is_hyphenated: bool) -> list[HouseNumber]:
    if is_hyphenated:
        return [written.read_as_hyphenated() for written in address.tags.numbers]
    return [number for written in address.tags.numbers for number in written.expand_range()]


def build_outline(points: Coordinates) -> PointArray:
    outline = np.ascontiguousarray(points).view(POINT_DTYPE).ravel()
    center = read_point(outline[measure_distances(outline, Point(*points.mean(axis=0))).argmin()])
    return outline[measure_distances(outline, center).argsort()]
