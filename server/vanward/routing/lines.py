"""The geometry of a path."""

import numpy as np

from vanward.geo.travel import Point
from vanward.routing.graph import RoadGraph, expand_ranges
from vanward.routing.paths import RoadPath


def trace_line(graph: RoadGraph, path: RoadPath) -> list[Point]:
    """Return the points of the roads that `path` follows, cut at its two ends."""
    edges = np.array([graph.get_original_edge(edge) for edge in path.edges.tolist()])
    first_points = graph.link_first_points[edges // 2]
    last_points = graph.link_last_points[edges // 2]

    # The two points of every segment, in driving order.
    segment_counts = last_points - first_points
    directions = np.where(edges % 2, -1, 1).repeat(segment_counts)
    edge_start_points = np.where(edges % 2, last_points, first_points).repeat(segment_counts)
    segment_numbers = expand_ranges(np.zeros_like(segment_counts), segment_counts)
    start_points = edge_start_points + segment_numbers * directions
    end_points = start_points + directions

    points = np.append(start_points[0], end_points)
    segment_meters = np.abs(graph.point_meters[end_points] - graph.point_meters[start_points])
    meters = np.append(0, segment_meters.cumsum())
    start_meters = path.start_fraction * graph.edge_meters[edges[0]]
    end_meters = meters[-1] - (1 - path.end_fraction) * graph.edge_meters[edges[-1]]
    inner_meters = meters[(start_meters < meters) & (meters < end_meters)]
    line_meters = np.concatenate([[start_meters], inner_meters, [end_meters]])

    lats = np.interp(line_meters, meters, graph.point_lats[points])
    lngs = np.interp(line_meters, meters, graph.point_lngs[points])
    return list(map(Point, lats.tolist(), lngs.tolist()))
