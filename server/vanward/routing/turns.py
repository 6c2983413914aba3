"""Lists the turns between edges, and what each costs."""

from dataclasses import dataclass

import numpy as np
from scipy.special import expit

from vanward.routing.graph import BoolArray, FloatArray, IntArray, expand_ranges
from vanward.routing.links import Edges
from vanward.routing.osm_roads import OsmRoads

SIGNAL_SECONDS = 2
U_TURN_SECONDS = 20
# A turn's time rises with its angle along a logistic curve, up to MAX_TURN_SECONDS.
MAX_TURN_SECONDS = 7.5
TURN_CURVE_STEEPNESS = 13
# A turn across oncoming traffic takes as long as a sharper one to the kerb side.
CROSSING_TURN_BIAS = 1.075

# fmt: off
LEFT_HAND_TRAFFIC_COUNTRIES = {
    "AG", "AI", "AU", "BB", "BD", "BM", "BN", "BS", "BT", "BW", "CY", "DM", "FJ", "FK", "GB", "GD",
    "GG", "GY", "HK", "ID", "IE", "IM", "IN", "JE", "JM", "JP", "KE", "KN", "KY", "LC", "LK", "LS",
    "MO", "MS", "MT", "MU", "MV", "MW", "MY", "MZ", "NA", "NP", "NZ", "PG", "PK", "SB", "SC", "SG",
    "SR", "SZ", "TC", "TH", "TL", "TO", "TT", "TZ", "UG", "VC", "VG", "VI", "WS", "ZA", "ZM", "ZW",
}
# fmt: on


@dataclass(frozen=True)
class Turns:
    """Parallel arrays, sorted by `from_edges`."""

    from_edges: IntArray
    to_edges: IntArray

    @property
    def is_u_turn(self) -> BoolArray:
        is_u_turn: BoolArray = self.to_edges == self.from_edges ^ 1
        return is_u_turn

    def select(self, mask: BoolArray) -> "Turns":
        return Turns(self.from_edges[mask], self.to_edges[mask])

    def get_exit_indexes(self, edge: int) -> range:
        bounds = np.array([edge, edge + 1], self.from_edges.dtype)
        return range(*self.from_edges.searchsorted(bounds))

    def list_exits(self, edge: int) -> list[int]:
        return [int(self.to_edges[index]) for index in self.get_exit_indexes(edge)]


def list_turns(roads: OsmRoads, edges: Edges) -> Turns:
    """Pair every open edge with every open edge that starts where it ends."""
    open_edges = np.flatnonzero(edges.speeds_kmh).astype(np.int32)
    edges_by_start = open_edges[np.argsort(edges.start_node_ids[open_edges], kind="stable")]
    start_node_ids = edges.start_node_ids[edges_by_start]
    end_node_ids = edges.end_node_ids[open_edges]
    first_exits = np.searchsorted(start_node_ids, end_node_ids)
    exit_counts = np.searchsorted(start_node_ids, end_node_ids, side="right") - first_exits
    turns = Turns(
        open_edges.repeat(exit_counts), edges_by_start[expand_ranges(first_exits, exit_counts)]
    )
    ends_at_barrier = np.isin(edges.end_node_ids, roads.blocking_node_ids)
    return turns.select(turns.is_u_turn | ~ends_at_barrier[turns.from_edges])


def remove_avoidable_u_turns(turns: Turns) -> Turns:
    """Keep a U-turn only where it is the sole exit."""
    is_sole_exit = np.bincount(turns.from_edges)[turns.from_edges] == 1
    return turns.select(is_sole_exit | ~turns.is_u_turn)


def calculate_turn_seconds(roads: OsmRoads, edges: Edges, turns: Turns, country: str) -> FloatArray:
    bearing_changes = edges.start_bearings[turns.to_edges] - edges.end_bearings[turns.from_edges]
    # From -1 (sharp left) through 0 (straight) to 1 (sharp right).
    angles = (bearing_changes + 180) % 360 / 180 - 1
    is_crossing = angles > 0 if country in LEFT_HAND_TRAFFIC_COUNTRIES else angles < 0
    biases = np.where(is_crossing, CROSSING_TURN_BIAS, 1 / CROSSING_TURN_BIAS).astype(np.float32)
    steering_seconds = MAX_TURN_SECONDS * expit(
        TURN_CURVE_STEEPNESS * (np.abs(angles) * biases - 0.5 / biases)
    )

    _, end_nodes, link_counts = np.unique(
        edges.end_node_ids, return_inverse=True, return_counts=True
    )
    ends_at_intersection = link_counts[end_nodes] > 2
    ends_at_signal = np.isin(edges.end_node_ids, roads.signal_node_ids)
    seconds: FloatArray = np.where(ends_at_intersection[turns.from_edges], steering_seconds, 0)
    seconds[turns.is_u_turn] = MAX_TURN_SECONDS + U_TURN_SECONDS
    seconds[ends_at_signal[turns.from_edges]] += SIGNAL_SECONDS
    return seconds
