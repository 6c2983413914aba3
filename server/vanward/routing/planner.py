"""The RoutePlanner that answers from the imported regions' roads."""

import logging
from collections import OrderedDict
from collections.abc import Iterable
from threading import Lock

from vanward.geo.travel import Leg, Point, PointPair, Route, estimate_leg, estimate_route
from vanward.regions.models import Region
from vanward.regions.registry import RegionRegistry
from vanward.routing.lines import trace_line
from vanward.routing.networks import RoadNetwork, route_pairs, run_trial_search
from vanward.routing.storage import load_road_graph

logger = logging.getLogger(__name__)

# About 500 bytes each.
MAX_CACHED_LEG_COUNT = 200_000


class RoadSnapshot:
    """The networks of one list of regions, and the legs that were found on them."""

    def __init__(self, regions: list[Region], networks: list[RoadNetwork]) -> None:
        self.regions = regions
        self.networks = networks
        self.cached_legs: OrderedDict[PointPair, Leg] = OrderedDict()
        self.write_lock = Lock()

    def find_new_legs(self, pairs: set[PointPair]) -> dict[PointPair, Leg]:
        routed_legs = {routed.pair: routed.leg for routed in route_pairs(self.networks, pairs)}
        legs: dict[PointPair, Leg] = {
            pair: routed_legs.get(pair) or estimate_leg(*pair) for pair in pairs
        }
        with self.write_lock:
            self.cached_legs.update(legs)
            while len(self.cached_legs) > MAX_CACHED_LEG_COUNT:
                self.cached_legs.popitem(last=False)
        return legs


class RoadPlanner:
    """Thread-safe. A failure to route is logged and answered with the straight line."""

    def __init__(self, registry: RegionRegistry) -> None:
        self.registry = registry
        self.snapshot: RoadSnapshot | None = None
        self.load_lock = Lock()

    def find_legs(self, pairs: Iterable[PointPair]) -> dict[PointPair, Leg]:
        pairs = list(pairs)
        try:
            snapshot = self.get_snapshot()
            get_cached_leg = snapshot.cached_legs.get
            legs = {pair: leg for pair in pairs if (leg := get_cached_leg(pair))}
            if new_pairs := {pair for pair in pairs if pair not in legs}:
                legs |= snapshot.find_new_legs(new_pairs)
            return legs
        except Exception:
            logger.exception("Routing failed; estimating %d legs", len(pairs))
            return {pair: estimate_leg(*pair) for pair in pairs}

    def find_route(self, origin: Point, destination: Point) -> Route:
        try:
            for routed in route_pairs(self.get_snapshot().networks, [(origin, destination)]):
                return Route(routed.leg, trace_line(routed.graph, routed.path))
        except Exception:
            logger.exception("Routing failed; estimating the route")
        return estimate_route(origin, destination)

    def prepare(self) -> None:
        """Load the current regions and compile the search, so that no request has to."""
        previous_snapshot = self.snapshot
        snapshot = self.get_snapshot()
        if snapshot is not previous_snapshot:
            for network in snapshot.networks:
                run_trial_search(network)

    def get_snapshot(self) -> RoadSnapshot:
        """Return the current snapshot, or the previous one while another thread loads it."""
        regions, snapshot = self.registry.list_regions(), self.snapshot
        if snapshot and (snapshot.regions is regions or self.load_lock.locked()):
            return snapshot
        with self.load_lock:
            if self.snapshot is None or self.snapshot.regions is not regions:
                networks = [
                    RoadNetwork(region, graph)
                    for region in regions
                    if (graph := self.registry.get_cached(region, load_road_graph))
                ]
                self.snapshot = RoadSnapshot(regions, networks)
            return self.snapshot
