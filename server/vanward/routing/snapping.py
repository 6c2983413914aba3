"""Finds the nearest position on a road, through a grid of samples along every segment."""

import math
from typing import NamedTuple

import numpy as np
from numba import njit

from vanward.geo.travel import METERS_PER_DEGREE, Point
from vanward.routing.graph import FloatArray, IntArray, RoadGraph

CELLS_PER_DEGREE = 500
CELLS_PER_ROW = 360 * CELLS_PER_DEGREE
SAMPLE_SPACING_METERS = 200
# Tried in order. A point that is farther than the last from every road has no route.
SEARCH_RADII_METERS = (100.0, 2000.0)


class RoadPosition(NamedTuple):
    link: int
    # From 0 at the link's first point to 1 at its last.
    fraction: float
    # From the point that was snapped.
    offset_meters: float


def snap_point(graph: RoadGraph, point: Point) -> RoadPosition | None:
    for radius_meters in SEARCH_RADII_METERS:
        sample, segment_fraction, offset_meters = find_nearest_segment(
            graph.index_cells,
            graph.index_segments,
            graph.point_lats,
            graph.point_lngs,
            float(point.lat),
            float(point.lng),
            radius_meters,
        )
        if offset_meters <= radius_meters:
            link, segment = int(graph.index_links[sample]), int(graph.index_segments[sample])
            fraction = calculate_link_fraction(graph, link, segment, segment_fraction)
            return RoadPosition(link, fraction, offset_meters)
    return None


def calculate_link_fraction(
    graph: RoadGraph, link: int, segment: int, segment_fraction: float
) -> float:
    link_start = graph.point_meters[graph.link_first_points[link]]
    link_end = graph.point_meters[graph.link_last_points[link]]
    segment_start, segment_end = graph.point_meters[segment], graph.point_meters[segment + 1]
    meters = segment_start + segment_fraction * (segment_end - segment_start) - link_start
    return float(meters / (link_end - link_start)) if link_end > link_start else 0.0


def calculate_cells(lats: FloatArray, lngs: FloatArray) -> IntArray:
    """Number the grid's cells row by row, so that the cells of one row are consecutive."""
    rows, columns = np.floor(lats * CELLS_PER_DEGREE), np.floor(lngs * CELLS_PER_DEGREE)
    return np.asarray(rows * CELLS_PER_ROW + columns, dtype=np.int64)


@njit(cache=True)
def find_nearest_segment(
    index_cells: IntArray,
    index_segments: IntArray,
    point_lats: FloatArray,
    point_lngs: FloatArray,
    lat: float,
    lng: float,
    radius_meters: float,
) -> tuple[int, float, float]:
    """Return the nearest segment's sample, the fraction along it and the distance in meters.

    The result is certain to be the nearest only if that distance is within `radius_meters`.
    """
    lng_scale = math.cos(math.radians(lat))
    reach = (radius_meters + SAMPLE_SPACING_METERS / 2) / METERS_PER_DEGREE
    first_row = math.floor((lat - reach) * CELLS_PER_DEGREE)
    last_row = math.floor((lat + reach) * CELLS_PER_DEGREE)
    first_column = math.floor((lng - reach / lng_scale) * CELLS_PER_DEGREE)
    last_column = math.floor((lng + reach / lng_scale) * CELLS_PER_DEGREE)

    nearest_sample, nearest_fraction, nearest_distance = 0, 0.0, math.inf
    for row in range(first_row, last_row + 1):
        first_sample = np.searchsorted(index_cells, row * CELLS_PER_ROW + first_column)
        end_sample = np.searchsorted(index_cells, row * CELLS_PER_ROW + last_column + 1)
        for sample in range(first_sample, end_sample):
            segment = index_segments[sample]
            # In degrees of latitude, with the snapped point at the origin.
            start_x, start_y = (point_lngs[segment] - lng) * lng_scale, point_lats[segment] - lat
            delta_x = (point_lngs[segment + 1] - point_lngs[segment]) * lng_scale
            delta_y = point_lats[segment + 1] - point_lats[segment]
            squared_length = max(delta_x**2 + delta_y**2, 1e-20)
            projection = -(start_x * delta_x + start_y * delta_y) / squared_length
            fraction = min(max(projection, 0.0), 1.0)
            distance = math.hypot(start_x + fraction * delta_x, start_y + fraction * delta_y)
            if distance < nearest_distance:
                nearest_sample, nearest_fraction, nearest_distance = sample, fraction, distance
    return nearest_sample, nearest_fraction, nearest_distance * METERS_PER_DEGREE
