"""Routes pairs of points on the loaded regions, with as few searches as possible."""

from collections import Counter, defaultdict
from collections.abc import Collection, Iterator
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from itertools import chain
from typing import NamedTuple

from vanward.geo.travel import Point, PointPair
from vanward.regions.models import Region
from vanward.routing.graph import RoadGraph
from vanward.routing.paths import RoadPath, find_paths, measure_path
from vanward.routing.snapping import RoadPosition, snap_point
from vanward.routing.traffic import RoadLeg, get_slowdown_lookup

# The forward and the reverse search of one address run side by side.
SEARCH_THREAD_COUNT = 2
TRIAL_LINK_COUNT = 20


@dataclass(frozen=True, eq=False)
class RoadNetwork:
    region: Region
    graph: RoadGraph


class RoutedPair(NamedTuple):
    pair: PointPair
    graph: RoadGraph
    path: RoadPath
    leg: RoadLeg


class Search(NamedTuple):
    network: RoadNetwork
    source: RoadPosition
    is_reverse: bool


Positions = dict[RoadNetwork, RoadPosition]


def route_pairs(networks: list[RoadNetwork], pairs: Collection[PointPair]) -> Iterator[RoutedPair]:
    """Return each pair that has a route."""
    targets_by_search = plan_searches(networks, pairs)
    with ThreadPoolExecutor(SEARCH_THREAD_COUNT) as executor:
        results = executor.map(run_search, targets_by_search.keys(), targets_by_search.values())
    return chain.from_iterable(results)


def run_search(search: Search, targets: dict[PointPair, RoadPosition]) -> list[RoutedPair]:
    graph, get_slowdown = search.network.graph, get_slowdown_lookup(search.network.region.timezone)
    paths = find_paths(graph, search.source, list(targets.values()), search.is_reverse)
    return [
        RoutedPair(pair, graph, path, measure_path(graph, path, get_slowdown))
        for pair, path in zip(targets, paths, strict=True)
        if path is not None
    ]


def plan_searches(
    networks: list[RoadNetwork], pairs: Collection[PointPair]
) -> dict[Search, dict[PointPair, RoadPosition]]:
    """Assign each pair to a search from whichever of its two points more pairs share."""
    positions = {point: snap_to_networks(networks, point) for point in set(chain(*pairs))}
    origin_counts = Counter(origin for origin, _ in pairs)
    destination_counts = Counter(destination for _, destination in pairs)

    targets_by_search: dict[Search, dict[PointPair, RoadPosition]] = defaultdict(dict)
    for pair in pairs:
        origin, destination = pair
        network = choose_network(positions[origin], positions[destination])
        if network is not None:
            is_reverse = destination_counts[destination] > origin_counts[origin]
            source, target = (destination, origin) if is_reverse else pair
            search = Search(network, positions[source][network], is_reverse)
            targets_by_search[search][pair] = positions[target][network]
    return targets_by_search


def snap_to_networks(networks: list[RoadNetwork], point: Point) -> Positions:
    return {
        network: position
        for network in networks
        if network.region.contains_point(point) and (position := snap_point(network.graph, point))
    }


def choose_network(origins: Positions, destinations: Positions) -> RoadNetwork | None:
    """Of the networks that connect the two points, return the one whose roads are nearest."""
    offsets = {
        network: origin.offset_meters + destination.offset_meters
        for network, origin in origins.items()
        if (destination := destinations.get(network))
        and network.graph.link_components[origin.link]
        == network.graph.link_components[destination.link]
    }
    return min(offsets, key=offsets.__getitem__, default=None)


def run_trial_search(network: RoadNetwork) -> None:
    """Call each numba function once, which compiles it or loads it from the disk cache."""
    graph = network.graph
    snap_point(graph, network.region.center)
    links = graph.index_links[:TRIAL_LINK_COUNT].tolist()
    positions = [RoadPosition(link, fraction=0.5, offset_meters=0) for link in links]
    for path in filter(None, find_paths(graph, positions[0], positions, is_reverse=False)):
        measure_path(graph, path, get_slowdown_lookup(network.region.timezone))
