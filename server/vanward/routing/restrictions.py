"""Applies turn restrictions, which prohibit sequences of two or more edges."""

from collections import defaultdict
from collections.abc import Iterator
from typing import NamedTuple

import numpy as np

from vanward.routing.graph import IntArray
from vanward.routing.links import Edges
from vanward.routing.osm_roads import TurnRestriction
from vanward.routing.turns import Turns

EdgeSequence = tuple[int, ...]


class ExpandedTurns(NamedTuple):
    turns: Turns
    # For each turn, the index of the input turn that it stands for.
    source_indexes: IntArray
    # For each added edge, the edge that it copies.
    copied_edges: IntArray


def find_prohibited_sequences(
    restrictions: list[TurnRestriction], edges: Edges, turns: Turns
) -> set[EdgeSequence]:
    """Translate restrictions to edges. One whose members are missing or apart matches nothing."""
    from_way_ids = [way_id for item in restrictions for way_id in item.from_way_ids]
    edges_by_way_id = defaultdict(list)
    for edge in np.flatnonzero(np.isin(edges.way_ids, from_way_ids)).tolist():
        edges_by_way_id[int(edges.way_ids[edge])].append(edge)

    prohibited: set[EdgeSequence] = set()
    for restriction in restrictions:
        match_sequences = match_via_ways if restriction.via_way_ids else match_via_node
        sequences = {
            sequence
            for way_id in restriction.from_way_ids
            for from_edge in edges_by_way_id[way_id]
            for sequence in match_sequences(restriction, from_edge, edges, turns)
        }
        prohibited |= find_deviations(sequences, turns) if restriction.is_mandatory else sequences
    return prohibited


def match_via_node(
    restriction: TurnRestriction, from_edge: int, edges: Edges, turns: Turns
) -> Iterator[EdgeSequence]:
    if edges.end_node_ids[from_edge] not in restriction.via_node_ids:
        return
    for to_edge in turns.list_exits(from_edge):
        # A restriction from a way to itself is about the U-turn, not about continuing along it.
        is_continuation = (
            edges.way_ids[to_edge] == edges.way_ids[from_edge] and to_edge != from_edge ^ 1
        )
        if edges.way_ids[to_edge] in restriction.to_way_ids and not is_continuation:
            yield from_edge, to_edge


def match_via_ways(
    restriction: TurnRestriction, from_edge: int, edges: Edges, turns: Turns
) -> Iterator[EdgeSequence]:
    pending_sequences: list[EdgeSequence] = [(from_edge,)]
    while pending_sequences:
        sequence = pending_sequences.pop()
        is_via_complete = set(restriction.via_way_ids) <= set(edges.way_ids[list(sequence)])
        for edge in turns.list_exits(sequence[-1]):
            if edge in sequence or edge == sequence[-1] ^ 1:
                continue
            if is_via_complete and edges.way_ids[edge] in restriction.to_way_ids:
                yield (*sequence, edge)
            elif edges.way_ids[edge] in restriction.via_way_ids:
                pending_sequences.append((*sequence, edge))


def find_deviations(mandatory_sequences: set[EdgeSequence], turns: Turns) -> set[EdgeSequence]:
    """Return each sequence that starts like a mandatory one and then leaves it."""
    prefixes = {item[:length] for item in mandatory_sequences for length in range(1, len(item))}
    extensions = {(*prefix, edge) for prefix in prefixes for edge in turns.list_exits(prefix[-1])}
    return extensions - prefixes - mandatory_sequences


def remove_prohibited_turns(turns: Turns, prohibited: set[EdgeSequence]) -> Turns:
    """Apply the sequences of two edges."""
    is_allowed = np.ones(len(turns.from_edges), dtype=bool)
    for from_edge, to_edge in (sequence for sequence in prohibited if len(sequence) == 2):
        for index in turns.get_exit_indexes(from_edge):
            is_allowed[index] &= turns.to_edges[index] != to_edge
    return turns.select(is_allowed)


def add_edge_copies(turns: Turns, prohibited: set[EdgeSequence], edge_count: int) -> ExpandedTurns:
    """Apply the sequences of three or more edges.

    Each prefix of such a sequence gets its own copy of its last edge. A route that follows the
    prefix is led onto the copy, and the copy lacks the turn that would complete the sequence.
    """
    prefixes = {item[:length] for item in prohibited for length in range(2, len(item))}
    sorted_prefixes = sorted(prefixes)
    copies = {prefix: edge_count + index for index, prefix in enumerate(sorted_prefixes)}

    to_edges = turns.to_edges.copy()
    for from_edge, via_edge in (prefix for prefix in prefixes if len(prefix) == 2):
        for index in turns.get_exit_indexes(from_edge):
            if turns.to_edges[index] == via_edge:
                to_edges[index] = copies[from_edge, via_edge]

    added_turns = []
    for prefix, copy in copies.items():
        for index in turns.get_exit_indexes(prefix[-1]):
            edge = int(turns.to_edges[index])
            suffixes = [(*prefix[start:], edge) for start in range(len(prefix))]
            if prohibited.isdisjoint(suffixes):
                to_edge = next((copies[suffix] for suffix in suffixes if suffix in copies), edge)
                added_turns.append((copy, to_edge, index))

    added_from, added_to, added_sources = np.array(added_turns, np.int32).reshape(-1, 3).T
    return ExpandedTurns(
        Turns(np.append(turns.from_edges, added_from), np.append(to_edges, added_to)),
        source_indexes=np.append(np.arange(len(to_edges), dtype=np.int32), added_sources),
        copied_edges=np.array([prefix[-1] for prefix in sorted_prefixes], np.int32),
    )
