"""The geometry of a path."""

import numpy as np

from vanward.geo.travel import Point
from vanward.routing.graph import FloatArray, IntArray, RoadGraph
from vanward.routing.paths import RoadPath


def trace_line(graph: RoadGraph, path: RoadPath) -> list[Point]:
    """Return the points of the roads that `path` follows, cut at its two ends."""
    edges = [graph.get_original_edge(edge) for edge in path.edges.tolist()]
    line = [interpolate_point(graph, edges[0], path.start_fraction)]
    for index, edge in enumerate(edges):
        points = list_edge_points(graph, edge)[1:]
        if index in (0, len(edges) - 1):
            meters = calculate_edge_point_meters(graph, edge)
            start_meters = path.start_fraction * meters[-1] if index == 0 else -np.inf
            end_meters = path.end_fraction * meters[-1] if index == len(edges) - 1 else np.inf
            points = points[(start_meters < meters[1:]) & (meters[1:] < end_meters)]
        line += map(Point, graph.point_lats[points].tolist(), graph.point_lngs[points].tolist())
    return [*line, interpolate_point(graph, edges[-1], path.end_fraction)]


def list_edge_points(graph: RoadGraph, edge: int) -> IntArray:
    """Return the indexes of the edge's points, in driving order."""
    points = np.arange(graph.link_first_points[edge // 2], graph.link_last_points[edge // 2] + 1)
    return points[::-1] if edge % 2 else points


def calculate_edge_point_meters(graph: RoadGraph, edge: int) -> FloatArray:
    """Return the distance of each of the edge's points from its start."""
    meters = graph.point_meters[list_edge_points(graph, edge)]
    return np.abs(meters - meters[:1])


def interpolate_point(graph: RoadGraph, edge: int, fraction: float) -> Point:
    points, meters = list_edge_points(graph, edge), calculate_edge_point_meters(graph, edge)
    return Point(
        float(np.interp(fraction * meters[-1], meters, graph.point_lats[points])),
        float(np.interp(fraction * meters[-1], meters, graph.point_lngs[points])),
    )
