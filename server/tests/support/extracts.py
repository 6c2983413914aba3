"""Writes small OpenStreetMap extracts."""

import osmium
from osmium.osm import mutable

from vanward.geo.travel import Point

ORIGIN = Point(45.0, -100.0)
METERS_PER_DEGREE_LAT = 111_195
METERS_PER_DEGREE_LNG = 78_627


def get_point(east_meters, north_meters):
    """Return the point at an offset from ORIGIN."""
    return Point(
        round(ORIGIN.lat + north_meters / METERS_PER_DEGREE_LAT, 7),
        round(ORIGIN.lng + east_meters / METERS_PER_DEGREE_LNG, 7),
    )


class ExtractBuilder:
    """Positions are (east, north) in meters from ORIGIN. Ways that share one are connected."""

    def __init__(self):
        self.node_ids = {}
        self.node_tags = {}
        self.ways = []
        self.relations = []

    def add_node(self, position, tags=None):
        node_id = self.node_ids.setdefault(position, len(self.node_ids) + 1)
        self.node_tags.setdefault(node_id, {}).update(tags or {})
        return node_id

    def add_way(self, positions, tags):
        """Add a way and return its id. A position of None refers to a node that the file lacks."""
        node_ids = [self.add_node(position) if position else 10**9 for position in positions]
        self.ways.append(mutable.Way(id=len(self.ways) + 1, nodes=node_ids, tags=tags))
        return len(self.ways)

    def add_road(self, positions, tags=None):
        return self.add_way(positions, {"highway": "residential"} | (tags or {}))

    def add_relation(self, members, tags):
        """Each member is (type, id, role), where type is "n", "w" or "r"."""
        relation_id = len(self.relations) + 1
        self.relations.append(mutable.Relation(id=relation_id, members=members, tags=tags))

    def write(self, path):
        with osmium.SimpleWriter(path, overwrite=True) as writer:
            for position, node_id in self.node_ids.items():
                lat, lng = get_point(*position)
                tags = self.node_tags[node_id]
                writer.add_node(mutable.Node(id=node_id, location=(lng, lat), tags=tags))
            for way in self.ways:
                writer.add_way(way)
            for relation in self.relations:
                writer.add_relation(relation)
        return path
