"""Builds the road graph from the roads of an extract."""

import numpy as np
from scipy.sparse import csr_array
from scipy.sparse.csgraph import connected_components

from vanward.routing.graph import COST_PER_SECOND, FloatArray, IntArray, RoadGraph, expand_ranges
from vanward.routing.links import Edges, Links, split_roads
from vanward.routing.osm_roads import OsmRoads
from vanward.routing.restrictions import (
    add_edge_copies,
    find_prohibited_sequences,
    remove_prohibited_turns,
)
from vanward.routing.snapping import SAMPLE_SPACING_METERS, calculate_cells
from vanward.routing.turns import (
    Turns,
    calculate_turn_seconds,
    list_turns,
    remove_avoidable_u_turns,
)

# Added to the cost, not the duration, of entering a private or destination-only road.
LIMITED_ACCESS_PENALTY_SECONDS = 900
# Each edge costs up to this much extra, so that forward and reverse searches break ties alike.
MAX_TIE_BREAK_COST = COST_PER_SECOND // 100
# A smaller component is a mapping error or a fragment at the border, unless it is the largest.
MIN_COMPONENT_EDGE_COUNT = 1000
NO_COMPONENT = -1


def build_road_graph(roads: OsmRoads, country: str) -> RoadGraph:
    links, edges = split_roads(roads)
    edge_count = len(edges.meters)

    turns = list_turns(roads, edges)
    prohibited = find_prohibited_sequences(roads.restrictions, edges, turns)
    turns = remove_avoidable_u_turns(remove_prohibited_turns(turns, prohibited))
    turn_seconds = calculate_turn_seconds(roads, edges, turns, country)
    turn_costs = calculate_turn_costs(edges, turns, turn_seconds)

    turns, source_indexes, copied_edges = add_edge_copies(turns, prohibited, edge_count)
    turn_seconds, turn_costs = turn_seconds[source_indexes], turn_costs[source_indexes]
    original_edges = np.append(np.arange(edge_count), copied_edges)
    entry_order = np.argsort(turns.to_edges, kind="stable")

    edge_seconds, edge_costs = calculate_edge_costs(edges)
    link_components = find_link_components(turns, original_edges)
    snappable_links = np.flatnonzero(links.is_snappable & (link_components != NO_COMPONENT))
    index_cells, index_segments, index_links = build_spatial_index(links, snappable_links)
    return RoadGraph(
        point_lats=links.point_lats,
        point_lngs=links.point_lngs,
        point_meters=links.point_meters,
        link_first_points=links.first_points.astype(np.int32),
        link_last_points=links.last_points.astype(np.int32),
        link_components=link_components,
        index_cells=index_cells,
        index_segments=index_segments.astype(np.int32),
        index_links=index_links.astype(np.int32),
        copied_edges=copied_edges,
        edge_costs=edge_costs[original_edges],
        edge_seconds=edge_seconds[original_edges].astype(np.float32),
        edge_meters=edges.meters[original_edges].astype(np.float32),
        edge_classes=edges.road_classes[original_edges].astype(np.uint8),
        exit_offsets=calculate_offsets(turns.from_edges, len(original_edges)),
        exit_edges=turns.to_edges,
        exit_costs=turn_costs,
        exit_seconds=turn_seconds.astype(np.float32),
        entry_offsets=calculate_offsets(turns.to_edges, len(original_edges)),
        entry_edges=turns.from_edges[entry_order],
        entry_costs=turn_costs[entry_order],
    )


def calculate_edge_costs(edges: Edges) -> tuple[FloatArray, IntArray]:
    """Return the seconds and the cost of each edge. Both are 0 for a closed direction."""
    is_open = edges.speeds_kmh > 0
    seconds = edges.meters / np.where(is_open, edges.speeds_kmh / 3.6, np.inf)
    tie_breaks = np.random.default_rng(seed=0).integers(1, MAX_TIE_BREAK_COST, len(seconds))
    costs = (seconds * edges.cost_factors * COST_PER_SECOND).astype(np.int64)
    return seconds, costs + tie_breaks * is_open


def calculate_turn_costs(edges: Edges, turns: Turns, turn_seconds: FloatArray) -> IntArray:
    is_limited = edges.has_limited_access
    enters_limited_road = is_limited[turns.to_edges] & ~is_limited[turns.from_edges]
    seconds = turn_seconds + enters_limited_road * LIMITED_ACCESS_PENALTY_SECONDS
    return (seconds * COST_PER_SECOND).astype(np.int32)


def calculate_offsets(turn_edges: IntArray, edge_count: int) -> IntArray:
    return np.append(0, np.bincount(turn_edges, minlength=edge_count).cumsum()).astype(np.int32)


def find_link_components(turns: Turns, original_edges: IntArray) -> IntArray:
    """Label each link with its strongly connected component, or with NO_COMPONENT."""
    adjacency = csr_array(
        (np.ones(len(turns.from_edges), dtype=bool), (turns.from_edges, turns.to_edges)),
        shape=(len(original_edges), len(original_edges)),
    )
    _, edge_components = connected_components(adjacency, connection="strong")
    sizes = np.bincount(edge_components)
    is_major = sizes >= min(MIN_COMPONENT_EDGE_COUNT, sizes.max())
    major_edges = np.flatnonzero(is_major[edge_components])

    edge_links = original_edges // 2
    link_components = np.full(edge_links.max() + 1, NO_COMPONENT, dtype=np.int32)
    link_components[edge_links[major_edges]] = edge_components[major_edges]
    return link_components


def build_spatial_index(
    links: Links, snappable_links: IntArray
) -> tuple[IntArray, IntArray, IntArray]:
    """Return the cell, segment and link of evenly spaced samples of each segment, by cell."""
    segment_counts = (links.last_points - links.first_points)[snappable_links]
    segments = expand_ranges(links.first_points[snappable_links], segment_counts)
    segment_meters = np.diff(links.point_meters)[segments]
    sample_counts = (segment_meters // SAMPLE_SPACING_METERS).astype(np.int64) + 1

    sample_links = snappable_links.repeat(segment_counts).repeat(sample_counts)
    sample_segments = segments.repeat(sample_counts)
    sample_numbers = expand_ranges(np.zeros_like(sample_counts), sample_counts)
    fractions = (sample_numbers + 0.5) / sample_counts.repeat(sample_counts)
    lats, lngs = (
        values[sample_segments] + np.diff(values)[sample_segments] * fractions
        for values in (links.point_lats, links.point_lngs)
    )
    cells = calculate_cells(lats, lngs)
    order = np.argsort(cells, kind="stable")
    return cells[order], sample_segments[order], sample_links[order]
