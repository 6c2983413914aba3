"""The router's inner loops, compiled by numba. The search releases the GIL."""

import numpy as np
from numba import njit

from vanward.routing.graph import COST_PER_SECOND, FloatArray, IntArray

UNREACHED = 0
INFINITE_COST = 2**62
BUCKET_WIDTH = COST_PER_SECOND
# This limits a route to 24 hours.
BUCKET_COUNT = 24 * 3600


@njit(cache=True, nogil=True)
def search_edges(
    turn_offsets: IntArray,
    turn_edges: IntArray,
    turn_costs: IntArray,
    edge_costs: IntArray,
    sources: IntArray,
    targets: IntArray,
    target_offsets: IntArray,
    costs: IntArray,
    parents: IntArray,
) -> None:
    """Run Dijkstra's algorithm until the cheapest route to every target is known.

    The queue is an array of buckets by cost, which is much faster than a heap. A bucket is not
    sorted, but an edge whose cost improves is queued again, so the result is exact.

    The rows of `sources` and `targets` are (edge, cost of the part of it that is driven). Target n
    may be reached through any of rows target_offsets[n] up to target_offsets[n + 1].
    `costs` starts as UNREACHED and receives the cost of entering each edge. `parents` receives the
    preceding edge, or its bitwise complement if that edge is a source.
    """
    # Each bucket is a linked list of (edge, index of the next entry). Index 0 ends a list.
    bucket_heads = np.zeros(BUCKET_COUNT, np.int32)
    entries = [(np.int32(0), np.int32(0))]

    def relax_turns(edge: int, exit_cost: int, parent: int) -> None:
        for turn in range(turn_offsets[edge], turn_offsets[edge + 1]):
            next_edge, next_cost = turn_edges[turn], exit_cost + turn_costs[turn]
            if costs[next_edge] == UNREACHED or next_cost < costs[next_edge]:
                costs[next_edge] = next_cost
                parents[next_edge] = parent
                next_bucket = (next_cost + edge_costs[next_edge]) // BUCKET_WIDTH
                if next_bucket < BUCKET_COUNT:
                    entries.append((next_edge, bucket_heads[next_bucket]))
                    bucket_heads[next_bucket] = len(entries) - 1

    for edge, cost in sources:
        relax_turns(edge, cost, ~edge)

    pending_target = 0
    for bucket in range(BUCKET_COUNT):
        if not bucket_heads[bucket]:
            continue
        final_cost = bucket * BUCKET_WIDTH
        while find_cheapest_row(costs, targets, target_offsets, pending_target)[1] < final_cost:
            pending_target += 1
            if pending_target == len(target_offsets) - 1:
                return
        while bucket_heads[bucket]:
            edge, bucket_heads[bucket] = entries[bucket_heads[bucket]]
            exit_cost = costs[edge] + edge_costs[edge]
            # A lower cost means that the edge was improved, and expanded in an earlier bucket.
            if exit_cost >= final_cost:
                relax_turns(edge, exit_cost, edge)


@njit(cache=True)
def find_cheapest_row(
    costs: IntArray, targets: IntArray, target_offsets: IntArray, target: int
) -> tuple[int, int]:
    """Return the row of `targets` through which `target` is cheapest so far, and that cost."""
    cheapest_row, cheapest_cost = -1, INFINITE_COST
    for row in range(target_offsets[target], target_offsets[target + 1]):
        entry_cost = costs[targets[row, 0]]
        if entry_cost != UNREACHED and entry_cost + targets[row, 1] < cheapest_cost:
            cheapest_row, cheapest_cost = row, entry_cost + targets[row, 1]
    return cheapest_row, cheapest_cost


@njit(cache=True)
def trace_edges(parents: IntArray, target_edge: int, is_reverse: bool) -> IntArray:
    """Return the edges between the search's source and `target_edge`, in driving order."""
    edges = [target_edge]
    while edges[-1] >= 0:
        edges.append(parents[edges[-1]])
    edges[-1] = ~edges[-1]
    if not is_reverse:
        edges.reverse()
    return np.array(edges)


@njit(cache=True)
def add_up_edges(
    edges: IntArray,
    start_fraction: float,
    end_fraction: float,
    edge_meters: FloatArray,
    edge_seconds: FloatArray,
    edge_classes: IntArray,
    exit_offsets: IntArray,
    exit_edges: IntArray,
    exit_seconds: FloatArray,
    class_seconds: FloatArray,
) -> float:
    """Return the meters of a path, and add its seconds to `class_seconds` by road class."""
    meters = 0.0
    for index, edge in enumerate(edges):
        is_last = index == len(edges) - 1
        share = (end_fraction if is_last else 1.0) - (start_fraction if index == 0 else 0.0)
        meters += share * edge_meters[edge]
        class_seconds[edge_classes[edge]] += share * edge_seconds[edge]
        for turn in range(exit_offsets[edge], exit_offsets[edge + 1]):
            if not is_last and exit_edges[turn] == edges[index + 1]:
                class_seconds[edge_classes[edge]] += exit_seconds[turn]
    return meters
