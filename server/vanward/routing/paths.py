"""Finds the cheapest paths between positions on one road graph."""

from itertools import accumulate, chain
from typing import NamedTuple

import numpy as np

from vanward.routing.dijkstra import add_up_edges, find_cheapest_row, search_edges, trace_edges
from vanward.routing.graph import IntArray, RoadGraph
from vanward.routing.snapping import RoadPosition
from vanward.routing.traffic import RoadClass, RoadLeg, SlowdownLookup

ROAD_CLASS_COUNT = len(RoadClass)


class RoadPath(NamedTuple):
    edges: IntArray
    # How far along the first edge the path starts, and how far along the last it ends.
    start_fraction: float
    end_fraction: float


def find_paths(
    graph: RoadGraph, source: RoadPosition, targets: list[RoadPosition], is_reverse: bool
) -> list[RoadPath | None]:
    """Find the path from `source` to each target, or to it from each if `is_reverse`.

    This is one search, however many targets there are.
    """
    rows_by_target = [list_end_edges(graph, target, is_origin=is_reverse) for target in targets]
    target_rows = np.array(list(chain.from_iterable(rows_by_target)), np.int64)
    target_offsets = np.array(list(accumulate(map(len, rows_by_target), initial=0)))
    # Zeroed memory is mapped lazily, so a short search on a large graph touches little of it.
    costs = np.zeros(len(graph.edge_costs), np.int64)
    parents = np.zeros(len(graph.edge_costs), np.int32)
    turn_arrays = (
        (graph.entry_offsets, graph.entry_edges, graph.entry_costs)
        if is_reverse
        else (graph.exit_offsets, graph.exit_edges, graph.exit_costs)
    )
    source_rows = np.array(list_end_edges(graph, source, is_origin=not is_reverse), np.int64)
    search_edges(
        *turn_arrays, graph.edge_costs, source_rows, target_rows, target_offsets, costs, parents
    )

    paths: list[RoadPath | None] = []
    for index, target in enumerate(targets):
        origin, destination = (target, source) if is_reverse else (source, target)
        row, cost = find_cheapest_row(costs, target_rows, target_offsets, index)
        edges = find_direct_edges(graph, origin, destination, max_cost=cost)
        if edges is None and row >= 0:
            edges = trace_edges(parents, target_rows[row, 0], is_reverse)
        paths.append(None if edges is None else create_path(graph, edges, origin, destination))
    return paths


def list_end_edges(
    graph: RoadGraph, position: RoadPosition, is_origin: bool
) -> list[tuple[int, int]]:
    """Return each edge on which a path may start or end, with the cost of the part driven."""
    rows = []
    for edge in (2 * position.link, 2 * position.link + 1):
        fraction = get_edge_fraction(position, edge)
        share = 1 - fraction if is_origin else fraction
        # At least 1, because a cost of 0 means that an edge is unreached.
        cost = 1 + int(share * int(graph.edge_costs[edge]))
        rows.append((edge, cost))
        if not is_origin and edge in graph.copies_by_edge:
            rows.extend((copy, cost) for copy in graph.copies_by_edge[edge])
    return rows


def get_edge_fraction(position: RoadPosition, edge: int) -> float:
    return 1 - position.fraction if edge % 2 else position.fraction


def find_direct_edges(
    graph: RoadGraph, origin: RoadPosition, destination: RoadPosition, max_cost: int
) -> IntArray | None:
    """Return the one edge that leads from `origin` to `destination` without a turn, if any."""
    if origin.link != destination.link:
        return None
    for edge in (2 * origin.link, 2 * origin.link + 1):
        share = get_edge_fraction(destination, edge) - get_edge_fraction(origin, edge)
        if graph.edge_costs[edge] > 0 and 0 <= share * graph.edge_costs[edge] <= max_cost:
            return np.array([edge])
    return None


def create_path(
    graph: RoadGraph, edges: IntArray, origin: RoadPosition, destination: RoadPosition
) -> RoadPath:
    return RoadPath(
        edges,
        start_fraction=get_edge_fraction(origin, int(edges[0])),
        end_fraction=get_edge_fraction(destination, graph.get_original_edge(int(edges[-1]))),
    )


def measure_path(graph: RoadGraph, path: RoadPath, get_slowdown: SlowdownLookup) -> RoadLeg:
    class_seconds = np.zeros(ROAD_CLASS_COUNT)
    meters = add_up_edges(
        *path,
        graph.edge_meters,
        graph.edge_seconds,
        graph.edge_classes,
        graph.exit_offsets,
        graph.exit_edges,
        graph.exit_seconds,
        class_seconds,
    )
    highway_seconds, arterial_seconds, local_seconds = class_seconds.tolist()
    return RoadLeg(meters, highway_seconds, arterial_seconds, local_seconds, get_slowdown)
