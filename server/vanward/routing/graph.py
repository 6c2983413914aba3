"""The road graph of one region, as flat arrays.

A *link* is a road between two junctions. An *edge* is a link in one direction: edge 2n follows
link n and edge 2n + 1 opposes it. The search moves from edge to edge through *turns*, which is
what lets a turn have a cost or be prohibited. Edges past those of the last link are copies that
remember how they were entered, for restrictions that span several links.
"""

from dataclasses import dataclass
from functools import cached_property
from typing import Any

import numpy as np
from numpy.typing import NDArray

IntArray = NDArray[np.integer[Any]]
FloatArray = NDArray[np.floating[Any]]
BoolArray = NDArray[np.bool_]

# Costs are integers, so that a route has the same total in whichever order it is added up.
COST_PER_SECOND = 1_000_000


@dataclass(frozen=True)
class RoadGraph:
    # The points of all roads. Segment n joins points n and n + 1.
    point_lats: FloatArray
    point_lngs: FloatArray
    # Cumulative: the difference between two points of a link is their distance along it.
    point_meters: FloatArray

    link_first_points: IntArray
    link_last_points: IntArray
    # Routes exist only between links with the same component.
    link_components: IntArray

    # The spatial index: parallel arrays, sorted by grid cell.
    index_cells: IntArray
    index_segments: IntArray
    index_links: IntArray

    # The edge that each copy stands for.
    copied_edges: IntArray
    # 0 for a closed direction.
    edge_costs: IntArray
    edge_seconds: FloatArray
    edge_meters: FloatArray
    edge_classes: IntArray

    # The turns out of edge n are items exit_offsets[n] up to exit_offsets[n + 1] of these arrays.
    exit_offsets: IntArray
    exit_edges: IntArray
    exit_costs: IntArray
    exit_seconds: FloatArray
    # The same turns, grouped by the edge that they enter.
    entry_offsets: IntArray
    entry_edges: IntArray
    entry_costs: IntArray

    @property
    def first_copy_edge(self) -> int:
        return 2 * len(self.link_first_points)

    @cached_property
    def copies_by_edge(self) -> dict[int, list[int]]:
        copies: dict[int, list[int]] = {}
        for copy, edge in enumerate(self.copied_edges.tolist(), start=self.first_copy_edge):
            copies.setdefault(edge, []).append(copy)
        return copies

    def get_original_edge(self, edge: int) -> int:
        copy_index = edge - self.first_copy_edge
        return edge if copy_index < 0 else int(self.copied_edges[copy_index])


def expand_ranges(starts: IntArray, counts: IntArray) -> IntArray:
    """Concatenate range(start, start + count) for each start and count."""
    output_starts = np.cumsum(counts) - counts
    values: IntArray = np.arange(counts.sum()) + np.repeat(starts - output_starts, counts)
    return values
