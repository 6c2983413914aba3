"""Reads house numbers, named roads and settlements from an OpenStreetMap extract."""

from collections import defaultdict
from dataclasses import dataclass, field
from itertools import pairwise
from pathlib import Path
from sys import intern
from typing import NamedTuple

import numpy as np
import osmium
from osmium.filter import KeyFilter
from osmium.osm import Node, Relation, TagList, Way

from vanward.geo.geocoding.house_numbers import WrittenNumber, parse_number_list
from vanward.geo.geocoding.localities import LOCALITY_RADIUS_METERS, Locality
from vanward.geo.travel import Point, calculate_distance_meters

ALTERNATIVE_NAME_KEYS = ("alt_name", "short_name", "official_name", "name:en")
UNADDRESSABLE_HIGHWAYS = frozenset(
    {"proposed", "construction", "platform", "bus_stop", "steps", "corridor", "elevator"}
    | {"motorway", "motorway_link", "cycleway", "bridleway", "raceway", "services", "rest_area"}
)
INTERPOLATION_STEPS = {"odd": 2, "even": 2, "all": 1}


class AddressTags(NamedTuple):
    """A missing tag is an empty string."""

    street_name: str
    numbers: tuple[WrittenNumber, ...]
    city: str
    postcode: str


class MappedAddress(NamedTuple):
    point: Point
    tags: AddressTags
    is_interpolated: bool = False


@dataclass
class NamedFeatures:
    """Everything in the extract that has one street name, in any town."""

    addresses: list[MappedAddress] = field(default_factory=list)
    roads: list[list[Point]] = field(default_factory=list)
    alternative_names: set[str] = field(default_factory=set)


class AddressExtractor:
    def __init__(self, extract_path: Path) -> None:
        self.extract_path = extract_path
        self.features_by_name: defaultdict[str, NamedFeatures] = defaultdict(NamedFeatures)
        self.localities: list[Locality] = []
        self.interpolation_nodes: dict[int, AddressTags | None] = {}
        self.tags_by_outer_way: dict[int, AddressTags] = {}

    def read_extract(self) -> None:
        self.read_references()
        processor = (
            osmium.FileProcessor(self.extract_path, osmium.osm.NODE | osmium.osm.WAY)
            .with_locations()
            .with_filter(KeyFilter("addr:housenumber", "addr:interpolation", "highway", "place"))
        )
        for element in processor:
            if isinstance(element, Node):
                self.add_node(element)
            elif isinstance(element, Way):
                self.add_way(element)
        self.read_multipolygons()

    def read_references(self) -> None:
        """Collect the ids that ways and relations refer to, since those come later in the file."""
        processor = osmium.FileProcessor(self.extract_path, osmium.osm.WAY)
        for way in processor.with_filter(KeyFilter("addr:interpolation")):
            if isinstance(way, Way):
                self.interpolation_nodes |= dict.fromkeys(node.ref for node in way.nodes)

        processor = osmium.FileProcessor(self.extract_path, osmium.osm.RELATION)
        for relation in processor.with_filter(KeyFilter("addr:housenumber")):
            if isinstance(relation, Relation) and (tags := read_address_tags(relation.tags)):
                way_ids = [member.ref for member in relation.members if member.role == "outer"]
                self.tags_by_outer_way |= dict.fromkeys(way_ids[:1], tags)

    def read_multipolygons(self) -> None:
        """Locate buildings whose address is on a relation. Their outer ways have no tags."""
        if not self.tags_by_outer_way:
            return
        processor = (
            osmium.FileProcessor(self.extract_path, osmium.osm.NODE | osmium.osm.WAY)
            .with_locations()
            .with_filter(osmium.filter.EntityFilter(osmium.osm.WAY))
            .with_filter(osmium.filter.IdFilter(self.tags_by_outer_way))
        )
        for way in processor:
            if isinstance(way, Way) and (points := read_points(way)):
                self.add_address(calculate_center(points), self.tags_by_outer_way[way.id])

    def add_node(self, node: Node) -> None:
        location = node.location
        if not location.valid():
            return
        point = Point(location.lat, location.lon)
        if tags := read_address_tags(node.tags):
            self.add_address(point, tags)
            if node.id in self.interpolation_nodes:
                self.interpolation_nodes[node.id] = tags
        else:
            self.add_locality(point, node.tags)

    def add_way(self, way: Way) -> None:
        if tags := read_address_tags(way.tags):
            if points := read_points(way):
                self.add_address(calculate_center(points), tags)
        elif "addr:interpolation" in way.tags:
            self.add_interpolation(way)
        elif "name" in way.tags and (points := read_points(way)):
            self.add_road(points, way.tags)
            self.add_locality(calculate_center(points), way.tags)

    def add_address(self, point: Point, tags: AddressTags, is_interpolated: bool = False) -> None:
        if tags.street_name:
            address = MappedAddress(point, tags, is_interpolated)
            self.features_by_name[tags.street_name].addresses.append(address)

    def add_road(self, points: list[Point], tags: TagList) -> None:
        if "highway" in tags and tags["highway"] not in UNADDRESSABLE_HIGHWAYS:
            features = self.features_by_name[tags["name"]]
            features.roads.append(points)
            for key in ALTERNATIVE_NAME_KEYS:
                if value := tags.get(key):
                    features.alternative_names.update(value.split(";"))

    def add_locality(self, point: Point, tags: TagList) -> None:
        radius_meters = LOCALITY_RADIUS_METERS.get(tags.get("place") or "")
        if radius_meters and (name := tags.get("name")):
            self.localities.append(Locality(name, point, radius_meters))

    def add_interpolation(self, way: Way) -> None:
        """Number each vertex of `way`, so that interpolation at search time follows its shape."""
        step = INTERPOLATION_STEPS.get(way.tags["addr:interpolation"])
        points = read_points(way)
        if step is None or len(points) < len(way.nodes):
            return
        way_street_name = way.tags.get("addr:street") or ""
        numbered_nodes = [
            (index, tags._replace(street_name=tags.street_name or way_street_name))
            for index, node in enumerate(way.nodes)
            if (tags := self.interpolation_nodes[node.ref])
        ]
        for index, tags in numbered_nodes:
            self.add_address(points[index], tags)
        for (start, start_tags), (end, end_tags) in pairwise(numbered_nodes):
            first, last = start_tags.numbers[0], end_tags.numbers[0]
            if first.second is not None:
                continue
            section = points[start : end + 1]
            lengths = np.cumsum([calculate_distance_meters(*pair) for pair in pairwise(section)])
            for point, length in zip(section[1:-1], lengths, strict=False):
                offset = (last.first - first.first) * length / max(lengths[-1], 1)
                number = WrittenNumber(first.first + round(offset / step) * step, None, "")
                self.add_address(
                    point, start_tags._replace(numbers=(number,)), is_interpolated=True
                )


def read_address_tags(tags: TagList) -> AddressTags | None:
    numbers = parse_number_list(tags.get("addr:housenumber") or "")
    if not numbers:
        return None
    street_name = tags.get("addr:street") or tags.get("addr:place") or ""
    # Australian addresses name a suburb in place of a city.
    city = tags.get("addr:city") or tags.get("addr:suburb") or ""
    postcode = tags.get("addr:postcode") or ""
    return AddressTags(intern(street_name), numbers, intern(city), intern(postcode))


def read_points(way: Way) -> list[Point]:
    """Omit the nodes that the extract lacks."""
    locations = (node.location for node in way.nodes)
    return [Point(location.lat, location.lon) for location in locations if location.valid()]


def calculate_center(points: list[Point]) -> Point:
    lats, lngs = zip(*points, strict=True)
    return Point((min(lats) + max(lats)) / 2, (min(lngs) + max(lngs)) / 2)
