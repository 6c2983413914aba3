"""What OpenStreetMap tags mean for a car."""

import re
from collections.abc import Mapping
from typing import NamedTuple

from vanward.routing.speeds import DEFAULT_SPEEDS_KMH, get_speed_kmh
from vanward.routing.traffic import RoadClass

Tags = Mapping[str, str]

# From the most specific to the most general.
ACCESS_KEYS = ("motorcar", "motor_vehicle", "vehicle", "access")
PUBLIC_ACCESS = {"yes", "permissive", "designated"}
# Usable to reach an address, but not as a through route.
LIMITED_ACCESS = {"private", "destination", "delivery", "customers", "residents", "permit"}
DENIED_ACCESS = {"no", "agricultural", "forestry", "emergency", "psv", "bus", "military"}

UNUSABLE_HIGHWAYS = {"construction", "proposed", "abandoned", "steps", "platform", "raceway"}
MINOR_SERVICES = {"alley", "driveway", "drive-through", "parking", "parking_aisle"}
PASSABLE_BARRIERS = {
    "arch",
    "border_control",
    "cattle_grid",
    "entrance",
    "gate",
    "height_restrictor",
    "lift_gate",
    "no",
    "sally_port",
    "toll_booth",
}
ROAD_CLASSES = {
    "motorway": RoadClass.HIGHWAY,
    "trunk": RoadClass.HIGHWAY,
    "primary": RoadClass.ARTERIAL,
    "secondary": RoadClass.ARTERIAL,
    "tertiary": RoadClass.ARTERIAL,
}

# The search counts a narrow road's time this many times, so that it prefers a wider one.
NARROW_ROAD_COST_FACTOR = 2.0
FERRY_SPEED_KMH = 10.0
FERRY_DURATION_PATTERN = re.compile(r"(?:(\d+):)?(\d+)(?::\d+)?")


class RoadProfile(NamedTuple):
    # 0 where the direction is closed.
    forward_speed_kmh: float
    backward_speed_kmh: float
    road_class: RoadClass = RoadClass.LOCAL
    cost_factor: float = 1.0
    has_limited_access: bool = False
    # Whether a route may start or end on the road.
    is_snappable: bool = True


def get_road_profile(tags: Tags) -> RoadProfile | None:
    """Return how a car uses a way that has a `highway` tag, or None if it cannot."""
    if not is_drivable(tags):
        return None
    forward_speed, backward_speed = (
        get_speed_kmh(tags, direction) if is_direction_open(tags, direction) else 0
        for direction in ("forward", "backward")
    )
    if not (forward_speed or backward_speed):
        return None

    highway, access = tags["highway"], get_access(tags)
    is_single_lane = tags.get("lanes") == "1" and forward_speed > 0 and backward_speed > 0
    is_narrow = is_single_lane or tags.get("service") in MINOR_SERVICES
    return RoadProfile(
        forward_speed,
        backward_speed,
        ROAD_CLASSES.get(highway.removesuffix("_link"), RoadClass.LOCAL),
        cost_factor=NARROW_ROAD_COST_FACTOR if is_narrow else 1.0,
        has_limited_access=access in LIMITED_ACCESS,
        is_snappable=not (highway == "service" and access == "private"),
    )


def get_ferry_profile(tags: Tags, length_meters: float) -> RoadProfile | None:
    """Return how a car uses a ferry route, or None if the ferry carries no cars."""
    if get_access(tags) not in PUBLIC_ACCESS:
        return None
    match = FERRY_DURATION_PATTERN.fullmatch(tags.get("duration", ""))
    hours = int(match[1] or 0) + int(match[2]) / 60 if match else 0
    speed_kmh = length_meters / 1000 / hours if hours else FERRY_SPEED_KMH
    return RoadProfile(speed_kmh, speed_kmh, is_snappable=False)


def get_access(tags: Tags, direction: str = "forward") -> str | None:
    """Return the most specific access value. Of a list such as "a;b", the most permissive."""
    for key in ACCESS_KEYS:
        if value := tags.get(f"{key}:{direction}") or tags.get(key):
            values = set(value.split(";"))
            return min(values & PUBLIC_ACCESS or values & LIMITED_ACCESS or values)
    return None


def is_drivable(tags: Tags) -> bool:
    if (
        tags["highway"] in UNUSABLE_HIGHWAYS
        or tags.get("area") == "yes"
        or tags.get("impassable") == "yes"
        or tags.get("service") == "emergency_access"
        or tags.get("oneway") == "reversible"
        or tags.get("hov") == "designated"
    ):
        return False
    if tags["highway"] in DEFAULT_SPEEDS_KMH:
        return True
    # A track or a pedestrian street needs a tag that names vehicles: `access` is not enough.
    vehicle_tags = {key: value for key, value in tags.items() if key != "access"}
    return get_access(vehicle_tags) in PUBLIC_ACCESS | LIMITED_ACCESS


def is_direction_open(tags: Tags, direction: str) -> bool:
    if get_access(tags, direction) in DENIED_ACCESS:
        return False
    oneway = tags.get("oneway:motorcar") or tags.get("oneway:motor_vehicle") or tags.get("oneway")
    if oneway is None and (
        tags.get("junction") in ("roundabout", "circular") or tags["highway"] == "motorway"
    ):
        oneway = "yes"
    closing_values = ("-1",) if direction == "forward" else ("yes", "true", "1")
    return oneway not in closing_values


def is_blocking_node(tags: Tags) -> bool:
    if access := get_access(tags):
        return access in DENIED_ACCESS
    return (
        tags.get("barrier", "no") not in PASSABLE_BARRIERS
        and tags.get("bollard") != "rising"
        and tags.get("kerb") not in ("lowered", "flush")
        and tags.get("highway") != "crossing"
    )


def get_restriction_kind(tags: Tags) -> str | None:
    """Return "no" or "only" for a turn restriction that always applies to cars."""
    value = (
        tags.get("restriction:motorcar")
        or tags.get("restriction:motor_vehicle")
        or tags.get("restriction", "")
    )
    is_exempt = not set(ACCESS_KEYS).isdisjoint(re.split(r"\s*;\s*", tags.get("except", "")))
    kind = value.partition("_")[0]
    if is_exempt or value.endswith("_on_red") or kind not in ("no", "only"):
        return None
    return kind
