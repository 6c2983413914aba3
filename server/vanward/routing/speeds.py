"""The free-flow speed of a road."""

import re
from collections.abc import Mapping

KMH_PER_MPH = 1.609344
# The share of the limit that a car averages between junctions.
SPEED_LIMIT_FACTOR = 0.8

# By `highway` value, for a road without a tagged limit.
DEFAULT_SPEEDS_KMH = {
    "motorway": 90,
    "motorway_link": 45,
    "trunk": 85,
    "trunk_link": 40,
    "primary": 65,
    "primary_link": 30,
    "secondary": 55,
    "secondary_link": 25,
    "tertiary": 40,
    "tertiary_link": 20,
    "unclassified": 25,
    "residential": 25,
    "service": 15,
    "living_street": 10,
}
OTHER_ROAD_SPEED_KMH = 10

SPEED_LIMIT_KEYS = ("maxspeed:advisory", "maxspeed", "maxspeed:type", "source:maxspeed")
SPEED_LIMIT_PATTERN = re.compile(r"(\d+(?:\.\d+)?)\s*(mph)?")
# For values such as "DE:urban". A country's own entry comes before the general one.
IMPLICIT_LIMITS_KMH = {
    "living_street": 7,
    "urban": 50,
    "rural": 90,
    "at:rural": 100,
    "de:rural": 100,
    "nsl_restricted": 30 * KMH_PER_MPH,
    "nsl_single": 60 * KMH_PER_MPH,
    "nsl_dual": 70 * KMH_PER_MPH,
    "trunk": 110,
    "motorway": 130,
    "gb:motorway": 70 * KMH_PER_MPH,
    "none": 140,
}

# The highest speed on a poor surface, by tag key and value.
SPEED_CAPS_KMH = {
    "surface": {
        **dict.fromkeys(("compacted", "fine_gravel"), 80),
        **dict.fromkeys(("bricks", "metal", "paving_stones"), 60),
        **dict.fromkeys(("dirt", "grass", "gravel", "ground", "pebblestone"), 40),
        **dict.fromkeys(("grass_paver", "sett", "unpaved", "wood"), 40),
        **dict.fromkeys(("clay", "cobblestone"), 30),
        **dict.fromkeys(("earth", "sand", "stone"), 20),
        "mud": 10,
    },
    "tracktype": {"grade1": 60, "grade2": 40, "grade3": 30, "grade4": 25, "grade5": 20},
    "smoothness": {"bad": 40, "very_bad": 20, "horrible": 10, "very_horrible": 5, "impassable": 0},
}


def get_speed_kmh(tags: Mapping[str, str], direction: str) -> float:
    """Return the speed along the way if `direction` is "forward", or against it if "backward"."""
    limit_kmh = get_speed_limit_kmh(tags, direction)
    default_kmh = DEFAULT_SPEEDS_KMH.get(tags["highway"], OTHER_ROAD_SPEED_KMH)
    speed_kmh = limit_kmh * SPEED_LIMIT_FACTOR if limit_kmh else default_kmh
    for key, caps_kmh in SPEED_CAPS_KMH.items():
        speed_kmh = min(speed_kmh, caps_kmh.get(tags.get(key, ""), speed_kmh))
    return speed_kmh


def get_speed_limit_kmh(tags: Mapping[str, str], direction: str) -> float | None:
    for key in SPEED_LIMIT_KEYS:
        value = tags.get(f"{key}:{direction}") or tags.get(key)
        if value and (limit_kmh := parse_speed_limit_kmh(value.lower())):
            return limit_kmh
    return None


def parse_speed_limit_kmh(value: str) -> float | None:
    if match := SPEED_LIMIT_PATTERN.match(value):
        return float(match[1]) * (KMH_PER_MPH if match[2] else 1)
    return IMPLICIT_LIMITS_KMH.get(value) or IMPLICIT_LIMITS_KMH.get(value.rpartition(":")[2])
