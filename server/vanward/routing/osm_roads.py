"""Reads the roads, barriers, signals and turn restrictions of an extract."""

from array import array
from collections.abc import Iterator
from dataclasses import dataclass, field
from itertools import pairwise
from pathlib import Path
from typing import NamedTuple

import osmium
from osmium.filter import KeyFilter
from osmium.osm import Node, Relation, Way

from vanward.geo.travel import Point, calculate_distance_meters
from vanward.routing.road_tags import (
    RoadProfile,
    get_ferry_profile,
    get_restriction_kind,
    get_road_profile,
    is_blocking_node,
)


class TurnRestriction(NamedTuple):
    # True if the turn is the only one allowed, False if it is prohibited.
    is_mandatory: bool
    from_way_ids: list[int]
    via_node_ids: list[int]
    via_way_ids: list[int]
    to_way_ids: list[int]


@dataclass
class OsmRoads:
    """A road is a way, or a part of one between nodes that the extract lacks."""

    # One item for each road.
    way_ids: list[int] = field(default_factory=list)
    profiles: list[RoadProfile] = field(default_factory=list)
    point_counts: list[int] = field(default_factory=list)
    # The points of all roads, road after road.
    node_ids: "array[int]" = field(default_factory=lambda: array("q"))
    lats: "array[float]" = field(default_factory=lambda: array("d"))
    lngs: "array[float]" = field(default_factory=lambda: array("d"))

    signal_node_ids: list[int] = field(default_factory=list)
    blocking_node_ids: list[int] = field(default_factory=list)
    restrictions: list[TurnRestriction] = field(default_factory=list)


def read_roads(extract_path: Path) -> OsmRoads:
    roads = OsmRoads()
    key_filter = KeyFilter("highway", "barrier", "route", "type")
    for item in osmium.FileProcessor(extract_path).with_locations().with_filter(key_filter):
        if isinstance(item, Node):
            add_node(roads, item)
        elif isinstance(item, Way):
            add_way(roads, item)
        elif isinstance(item, Relation):
            add_restriction(roads, item)
    return roads


def add_node(roads: OsmRoads, node: Node) -> None:
    if node.tags.get("highway") == "traffic_signals":
        roads.signal_node_ids.append(node.id)
    if "barrier" in node.tags and is_blocking_node(dict(node.tags)):
        roads.blocking_node_ids.append(node.id)


def add_way(roads: OsmRoads, way: Way) -> None:
    profile = get_way_profile(way)
    if profile is None:
        return
    for part in split_at_missing_nodes(way):
        if len(part) >= 2:
            roads.way_ids.append(way.id)
            roads.profiles.append(profile)
            roads.point_counts.append(len(part))
            roads.node_ids.extend(node_id for node_id, _ in part)
            roads.lats.extend(point.lat for _, point in part)
            roads.lngs.extend(point.lng for _, point in part)


def get_way_profile(way: Way) -> RoadProfile | None:
    tags = dict(way.tags)
    if tags.get("route") == "ferry":
        length_meters = sum(
            calculate_distance_meters(start, end)
            for part in split_at_missing_nodes(way)
            for (_, start), (_, end) in pairwise(part)
        )
        return get_ferry_profile(tags, length_meters)
    return get_road_profile(tags) if "highway" in tags else None


def split_at_missing_nodes(way: Way) -> Iterator[list[tuple[int, Point]]]:
    """Yield each run of located nodes as (node id, point) pairs, without repeats."""
    part: list[tuple[int, Point]] = []
    for node in way.nodes:
        if not node.location.valid():
            yield part
            part = []
        elif not part or part[-1][0] != node.ref:
            part.append((node.ref, Point(node.lat, node.lon)))
    yield part


def add_restriction(roads: OsmRoads, relation: Relation) -> None:
    kind = get_restriction_kind(dict(relation.tags))
    if kind is None:
        return

    def list_member_ids(role: str, member_type: str) -> list[int]:
        return [
            member.ref
            for member in relation.members
            if (member.role, member.type) == (role, member_type)
        ]

    roads.restrictions.append(
        TurnRestriction(
            is_mandatory=kind == "only",
            from_way_ids=list_member_ids("from", "w"),
            via_node_ids=list_member_ids("via", "n"),
            via_way_ids=list_member_ids("via", "w"),
            to_way_ids=list_member_ids("to", "w"),
        )
    )
