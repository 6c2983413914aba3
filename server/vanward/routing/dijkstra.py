"""The router's inner loops, compiled by numba. The search releases the GIL."""

import heapq

import numpy as np
from numba import njit

from vanward.routing.graph import FloatArray, IntArray

UNREACHED = 0
INFINITE_COST = 2**62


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

    The rows of `sources` and `targets` are (edge, cost of the part of it that is driven). Target n
    may be reached through any of rows target_offsets[n] up to target_offsets[n + 1].
    `costs` starts as UNREACHED and receives the cost of entering each edge. `parents` receives the
    preceding edge, or its bitwise complement if that edge is a source.
    """
    # A source is queued as its complement, since the route may also return to that edge.
    queue = [(np.int64(sources[row, 1]), ~np.int64(sources[row, 0])) for row in range(len(sources))]
    heapq.heapify(queue)
    pending_target = 0
    while queue:
        cost, item = heapq.heappop(queue)
        if item >= 0 and cost > costs[item]:
            continue
        while find_cheapest_row(costs, targets, target_offsets, pending_target)[1] <= cost:
            pending_target += 1
            if pending_target == len(target_offsets) - 1:
                return

        edge, exit_cost = (item, cost + edge_costs[item]) if item >= 0 else (~item, cost)
        for turn in range(turn_offsets[edge], turn_offsets[edge + 1]):
            next_edge, next_cost = turn_edges[turn], exit_cost + turn_costs[turn]
            if costs[next_edge] == UNREACHED or next_cost < costs[next_edge]:
                costs[next_edge] = next_cost
                parents[next_edge] = item
                heapq.heappush(queue, (next_cost, np.int64(next_edge)))


@njit(cache=True, inline="always")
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
