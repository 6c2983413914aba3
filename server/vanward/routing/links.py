"""Splits roads into links at their junctions, and derives the two edges of each link."""

from dataclasses import dataclass
from typing import Any

import numpy as np
from numpy.typing import NDArray

from vanward.geo.travel import METERS_PER_DEGREE
from vanward.routing.graph import BoolArray, FloatArray, IntArray
from vanward.routing.osm_roads import OsmRoads

# Divides the globe into squares of about 40 m.
Z_ORDER_BITS = 20


@dataclass(frozen=True)
class Links:
    point_lats: FloatArray
    point_lngs: FloatArray
    point_meters: FloatArray
    # One item for each link.
    first_points: IntArray
    last_points: IntArray
    is_snappable: BoolArray


@dataclass(frozen=True)
class Edges:
    """One item for each edge, including those of closed directions."""

    way_ids: IntArray
    start_node_ids: IntArray
    end_node_ids: IntArray
    # In degrees clockwise from north.
    start_bearings: FloatArray
    end_bearings: FloatArray
    meters: FloatArray
    # 0 for a closed direction.
    speeds_kmh: FloatArray
    road_classes: IntArray
    cost_factors: FloatArray
    has_limited_access: BoolArray


def split_roads(roads: OsmRoads) -> tuple[Links, Edges]:
    lats, lngs, node_ids = np.array(roads.lats), np.array(roads.lngs), np.array(roads.node_ids)
    first_points, last_points = find_link_ends(roads)
    # Links that are close on the ground become close in memory, which makes searches faster.
    order = np.argsort(calculate_z_order(lats[first_points], lngs[first_points]), kind="stable")
    first_points, last_points = first_points[order], last_points[order]

    north_meters = np.diff(lats) * METERS_PER_DEGREE
    east_meters = np.diff(lngs) * METERS_PER_DEGREE * np.cos(np.radians(lats[:-1]))
    point_meters = np.concatenate([[0], np.cumsum(np.hypot(east_meters, north_meters))])
    segment_bearings = np.degrees(np.arctan2(east_meters, north_meters)).astype(np.float32)
    first_bearings = segment_bearings[first_points]
    last_bearings = segment_bearings[last_points - 1]

    link_roads = np.searchsorted(np.cumsum(roads.point_counts), first_points, side="right")
    forward_kmh, backward_kmh, road_classes, cost_factors, has_limited_access, is_snappable = (
        np.array(column)[link_roads] for column in zip(*roads.profiles, strict=True)
    )
    links = Links(lats, lngs, point_meters, first_points, last_points, is_snappable)
    edges = Edges(
        way_ids=np.array(roads.way_ids)[link_roads].repeat(2),
        start_node_ids=node_ids[interleave(first_points, last_points)],
        end_node_ids=node_ids[interleave(last_points, first_points)],
        start_bearings=interleave(first_bearings, last_bearings + 180),
        end_bearings=interleave(last_bearings, first_bearings + 180),
        meters=(point_meters[last_points] - point_meters[first_points]).repeat(2),
        speeds_kmh=interleave(forward_kmh, backward_kmh),
        road_classes=road_classes.repeat(2),
        cost_factors=cost_factors.repeat(2),
        has_limited_access=has_limited_access.repeat(2),
    )
    return links, edges


def find_link_ends(roads: OsmRoads) -> tuple[IntArray, IntArray]:
    """Return the first and the last point of each link."""
    node_ids = np.array(roads.node_ids)
    _, point_nodes, node_use_counts = np.unique(node_ids, return_inverse=True, return_counts=True)
    is_road_end = np.zeros(len(node_ids), dtype=bool)
    is_road_end[np.cumsum(roads.point_counts) - 1] = True
    junction_points = np.flatnonzero(
        is_road_end
        | np.roll(is_road_end, 1)
        | (node_use_counts[point_nodes] > 1)
        | np.isin(node_ids, roads.signal_node_ids + roads.blocking_node_ids)
    )
    is_link = ~is_road_end[junction_points[:-1]]
    return junction_points[:-1][is_link], junction_points[1:][is_link]


def calculate_z_order(lats: FloatArray, lngs: FloatArray) -> IntArray:
    """Return each point's position along a Z-order (Morton) curve."""
    rows, columns = (
        ((values + 180) / 360 * 2**Z_ORDER_BITS).astype(int) for values in (lats, lngs)
    )
    codes = np.zeros(len(lats), np.int64)
    for bit in range(Z_ORDER_BITS):
        codes |= (rows & 1 << bit) << (bit + 1) | (columns & 1 << bit) << bit
    return codes


def interleave(forward_values: NDArray[Any], backward_values: NDArray[Any]) -> NDArray[Any]:
    """Turn two arrays indexed by link into one indexed by edge."""
    return np.column_stack([forward_values, backward_values]).ravel()
