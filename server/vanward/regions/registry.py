"""The imported regions and their in-memory data, as one worker process sees them."""

import math
import time
from collections.abc import Callable
from dataclasses import dataclass, field
from threading import Lock
from typing import Any, TypeVar

from sqlalchemy import select
from sqlalchemy.orm import Session, sessionmaker

from vanward.geo.travel import Point
from vanward.regions.models import Region

REFRESH_INTERVAL_SECONDS = 1

ValueT = TypeVar("ValueT")
RegionLoader = Callable[[Session, Region], ValueT]


@dataclass
class CacheEntry:
    lock: Lock = field(default_factory=Lock)
    value: Any = None


class RegionRegistry:
    """Rereads the regions table at most once per REFRESH_INTERVAL_SECONDS. Thread-safe."""

    def __init__(self, session_factory: sessionmaker[Session]) -> None:
        self.session_factory = session_factory
        self.refresh_lock = Lock()
        self.refreshed_at = -math.inf
        self.regions: list[Region] = []
        self.entries_by_region_id: dict[str, dict[RegionLoader[Any], CacheEntry]] = {}

    def list_regions(self) -> list[Region]:
        """Return detached rows, smallest area first. The list is the same object until a change."""
        with self.refresh_lock:
            if time.monotonic() - self.refreshed_at >= REFRESH_INTERVAL_SECONDS:
                self.read_regions()
            return self.regions

    def find_region(self, point: Point) -> Region | None:
        """Return the smallest region that contains `point`."""
        return next((item for item in self.list_regions() if item.contains_point(point)), None)

    def get_cached(self, region: Region, load: RegionLoader[ValueT]) -> ValueT:
        """Return `load(session, region)`, which runs once for each import of the region.

        Only callers that need the same value wait while it loads.
        """
        entry = self.entries_by_region_id.get(region.id, {}).setdefault(load, CacheEntry())
        with entry.lock:
            if entry.value is None:
                with self.session_factory() as session:
                    entry.value = load(session, region)
            value: ValueT = entry.value
            return value

    def expire(self) -> None:
        """Make the next lookup reread the regions table."""
        self.refreshed_at = -math.inf

    def read_regions(self) -> None:
        with self.session_factory() as session:
            regions = session.scalars(select(Region).order_by(Region.name)).all()
        if {region.id for region in regions} != self.entries_by_region_id.keys():
            self.entries_by_region_id = {
                region.id: self.entries_by_region_id.get(region.id, {}) for region in regions
            }
            self.regions = sorted(regions, key=lambda region: region.area_square_degrees)
        self.refreshed_at = time.monotonic()
