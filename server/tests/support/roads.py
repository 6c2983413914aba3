"""Routes on small extracts, without a database."""

from tests.support.extracts import ExtractBuilder, get_point
from vanward.regions.models import Region
from vanward.routing.building import build_road_graph
from vanward.routing.networks import RoadNetwork, route_pairs
from vanward.routing.osm_roads import read_roads

# The speed of add_road() without other tags: 25 km/h.
RESIDENTIAL_METERS_PER_SECOND = 25 / 3.6


def build_network(extract_path, country="US"):
    region = Region(timezone="UTC", min_lat=-90, max_lat=90, min_lng=-180, max_lng=180)
    return RoadNetwork(region, build_road_graph(read_roads(extract_path), country))


def route_positions(network, origin, destination):
    """Return the RoutedPair between two (east, north) positions, or None."""
    return next(route_pairs([network], [(get_point(*origin), get_point(*destination))]), None)


def build_street(tags=None):
    """One road from (0, 0) to (1000, 0)."""
    builder = ExtractBuilder()
    builder.add_road([(0, 0), (1000, 0)], tags)
    return builder


def build_grid(size=3, block_meters=200):
    """Return a builder with one way for each side of each block, and those ways' ids."""
    builder, way_ids = ExtractBuilder(), {}
    for line in range(0, size * block_meters, block_meters):
        for start in range(0, (size - 1) * block_meters, block_meters):
            end = start + block_meters
            for first, second in (((start, line), (end, line)), ((line, start), (line, end))):
                way_ids[first, second] = way_ids[second, first] = builder.add_road([first, second])
    return builder, way_ids
