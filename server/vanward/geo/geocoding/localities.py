"""Names the town of a point, and compares it with the town or postcode that the user typed."""

import re
from collections import defaultdict
from enum import Enum, auto
from functools import lru_cache
from typing import NamedTuple

import numpy as np

from vanward.geo.geocoding.normalization import split_words
from vanward.geo.geocoding.streets import POINT_DTYPE, Street, measure_distances
from vanward.geo.geocoding.vocabulary import DIRECTIONS, GENERIC_WORDS, STREET_TYPES, SYNONYMS
from vanward.geo.travel import Point, calculate_distance_meters

# The typical extent of each value of the `place` tag.
LOCALITY_RADIUS_METERS = {
    "city": 10_000,
    "borough": 5000,
    "town": 4000,
    "suburb": 2000,
    "village": 2000,
    "quarter": 1500,
    "neighbourhood": 1500,
    "hamlet": 1000,
}
# Postal areas differ from mapped ones, so a name still applies at this multiple of its radius.
MAX_RELATIVE_DISTANCE = 3
MAX_NAME_WORD_COUNT = 4
MAX_STATE_CODE_LENGTH = 3
STATE_AND_POSTCODE = re.compile(r"([a-z]{2,3} )?\d{4,5}( \d{4})?")


class Locality(NamedTuple):
    name: str
    point: Point
    radius_meters: int


class TypedLocality(NamedTuple):
    """The words after the street, and the keys of the region's towns and postcodes among them."""

    words: tuple[str, ...]
    keys: set[str]


class LocalityMatch(Enum):
    SAME = auto()
    NEARBY = auto()
    # The query has no town or postcode that can be checked.
    UNKNOWN = auto()
    DIFFERENT = auto()


def join_key(words: tuple[str, ...]) -> str:
    """Give "St Albans" and "Saint Albans" one key, and likewise "M5V 3L9" and "M5V3L9"."""
    return "".join(min(SYNONYMS.get(word, [word]), key=lambda s: (len(s), s)) for word in words)


@lru_cache(maxsize=50_000)
def build_key(name: str) -> str:
    return join_key(split_words(name))


class LocalityIndex:
    def __init__(self, localities: list[Locality], streets: list[Street]) -> None:
        self.localities = localities
        self.points = np.array([tuple(locality.point) for locality in localities], POINT_DTYPE)
        self.radii = np.array([locality.radius_meters for locality in localities])
        self.localities_by_key = defaultdict(list)
        for locality in localities:
            self.localities_by_key[build_key(locality.name)].append(locality)
        street_by_tag = {
            tag: street for street in streets for tag in (street.city, *street.postcodes) if tag
        }
        self.point_by_tag_key = {
            build_key(tag): street.center for tag, street in street_by_tag.items()
        }

    def find_nearest_name(self, point: Point) -> str | None:
        if not self.localities:
            return None
        relative_distances = measure_distances(self.points, point) / self.radii
        index = relative_distances.argmin()
        is_in_range = relative_distances[index] <= MAX_RELATIVE_DISTANCE
        return self.localities[index].name if is_in_range else None

    def read_locality(self, words: tuple[str, ...]) -> TypedLocality:
        keys = (
            join_key(words[start:end])
            for start in range(len(words))
            for end in range(start + 1, min(start + MAX_NAME_WORD_COUNT, len(words)) + 1)
        )
        return TypedLocality(words, {key for key in keys if self.has_key(key)})

    def has_key(self, key: str) -> bool:
        return key in self.localities_by_key or key in self.point_by_tag_key

    def starts_with_name(self, words: tuple[str, ...]) -> bool:
        lengths = range(1, MAX_NAME_WORD_COUNT + 1)
        return any(self.has_key(join_key(words[:length])) for length in lengths)

    def list_localities(self, keys: set[str]) -> list[Locality]:
        return [locality for key in keys for locality in self.localities_by_key.get(key, [])]

    def list_points(self, keys: set[str]) -> list[Point]:
        tag_points = [self.point_by_tag_key[key] for key in keys if key in self.point_by_tag_key]
        return tag_points + [locality.point for locality in self.list_localities(keys)]

    def compare_locality(self, typed: TypedLocality, street: Street, point: Point) -> LocalityMatch:
        """Return whether `point` on `street` is in the town or postcode that the user typed."""
        keys = typed.keys
        if not keys:
            return compare_unknown_locality(typed.words, street)
        if build_key(street.city or self.find_nearest_name(point) or "") in keys:
            return LocalityMatch.SAME
        has_postcode = any(build_key(postcode) in keys for postcode in street.postcodes)
        is_nearby = any(
            calculate_distance_meters(point, center) <= radius_meters * MAX_RELATIVE_DISTANCE
            for _, center, radius_meters in self.list_localities(keys)
        )
        if has_postcode or is_nearby:
            return LocalityMatch.NEARBY
        if any(key.isalpha() for key in keys):
            return LocalityMatch.DIFFERENT
        return compare_unknown_locality(typed.words, street)


def compare_unknown_locality(words: tuple[str, ...], street: Street) -> LocalityMatch:
    """Treat a town that the region lacks as another one, and a postcode if the street has any."""
    has_town = any(len(word) > MAX_STATE_CODE_LENGTH and word.isalpha() for word in words)
    has_postcode = any(word[-1].isdigit() for word in words)
    is_different = has_town or (has_postcode and street.postcodes)
    return LocalityMatch.DIFFERENT if is_different else LocalityMatch.UNKNOWN


def can_be_town(words: tuple[str, ...]) -> bool:
    """Accept "West Hartford CT" and "St Kilda", but not "West" or "Hill Road", after a street."""
    first_word, *other_words = words
    if first_word in DIRECTIONS or first_word == "st":
        if (
            not other_words
            or not other_words[0].isalpha()
            or len(other_words[0]) <= MAX_STATE_CODE_LENGTH
        ):
            return False
    elif first_word in STREET_TYPES:
        return False
    # "CT" is also the code of Connecticut.
    return STREET_TYPES.isdisjoint(set(other_words) - {"ct"})


def is_state_and_postcode(words: tuple[str, ...]) -> bool:
    return words[0] not in GENERIC_WORDS and bool(STATE_AND_POSTCODE.fullmatch(" ".join(words)))
