"""Finds the candidates for a query in one region, and gives each a cost. Lower is better."""

from collections.abc import Iterator
from dataclasses import dataclass, replace

import numpy as np
from numpy.typing import NDArray

from vanward.geo.geocoding.house_numbers import (
    NUMBER_FIRST_COUNTRIES,
    HouseNumber,
    format_address,
    format_number,
)
from vanward.geo.geocoding.index import AddressIndex
from vanward.geo.geocoding.localities import (
    LocalityMatch,
    TypedLocality,
    can_be_town,
    is_state_and_postcode,
)
from vanward.geo.geocoding.name_index import Term
from vanward.geo.geocoding.name_matching import NameMatch, is_initial, match_name
from vanward.geo.geocoding.query import Reading, take_unlabelled_unit
from vanward.geo.geocoding.streets import Street, locate_number, measure_distances
from vanward.geo.geocoding.vocabulary import (
    DIRECTIONS,
    GENERIC_WORDS,
    PARTICLES,
    STREET_TYPES,
    SYNONYMS,
)
from vanward.geo.schemas import AddressPrecision
from vanward.geo.travel import Point

# The most spellings that are compared word by word for one reading.
MAX_SPELLING_COUNT = 80
# Of these, the most that have the same words. Many towns have a Main Street.
MAX_NAMESAKE_COUNT = 15
# When they are chosen, each untyped word of a name counts as this much extra distance.
OMITTED_WORD_METERS = 20_000
MIN_TRUNCATED_WORD_LENGTH = 5

PRECISION_COSTS = {
    AddressPrecision.EXACT: 0.0,
    AddressPrecision.INTERPOLATED: 2.0,
    AddressPrecision.STREET: 3.0,
}
LOCALITY_COSTS = {
    LocalityMatch.SAME: -4.0,
    LocalityMatch.NEARBY: -3.0,
    LocalityMatch.UNKNOWN: 0.0,
    LocalityMatch.DIFFERENT: 0.0,
}
FOREIGN_NUMBER_ORDER_COST = 0.25
# A reading that explains a word as part of the street beats one that sets the word aside.
IGNORED_WORD_COST = 0.75
IGNORED_NUMBER_COST = 4.0


@dataclass(frozen=True)
class Candidate:
    index: AddressIndex
    street: Street
    text: str
    unit: str | None
    point: Point
    precision: AddressPrecision
    name_match: NameMatch
    locality_match: LocalityMatch
    cost: float


@dataclass(frozen=True)
class RegionSearch:
    index: AddressIndex
    origin: Point | None
    # False for text that nobody reviews: typos and unfinished words then match nothing.
    is_interactive: bool

    def find_candidates(self, reading: Reading) -> Iterator[Candidate]:
        """Try each prefix of `reading.words` as the street, with the rest as the town."""
        names = self.index.names
        terms: list[Term] = []
        mask = np.ones(len(names.spellings), dtype=bool)
        for word_count in range(1, len(reading.words) + 1):
            terms.append(self.build_term(reading, word_count - 1))
            mask &= names.match_term(terms[-1])
            if not mask.any():
                return
            if word_count == len(reading.words):
                yield from self.match_streets(reading, terms, mask, requires_whole_name=False)
            elif self.can_end_street(reading, word_count):
                shortened = replace(
                    reading,
                    trailing_words=reading.words[word_count:] + reading.trailing_words,
                    is_open_ended=False,
                )
                whole_names = mask & (names.distinctive_word_counts <= word_count)
                yield from self.match_streets(
                    take_unlabelled_unit(shortened), terms, whole_names, requires_whole_name=True
                )

    def build_term(self, reading: Reading, word_index: int) -> Term:
        names, word = self.index.names, reading.words[word_index]
        synonyms = SYNONYMS.get(word, frozenset([word]))
        if not self.is_interactive:
            return Term(word, synonyms, frozenset(), is_prefix=False)
        is_truncated = len(word) >= MIN_TRUNCATED_WORD_LENGTH and not names.is_known_word(word)
        is_last = word_index == len(reading.words) - 1
        is_unfinished = is_last and (reading.is_open_ended or is_truncated)
        is_prefix = is_unfinished or is_initial(reading.words, word_index)
        return Term(word, synonyms, names.find_corrections(word), is_prefix)

    def can_end_street(self, reading: Reading, word_count: int) -> bool:
        """Accept "Oak St Hollis NY" as a street and a town, but not "Oak Hill Road"."""
        if reading.number and not reading.is_number_first:
            return False
        street_words, rest = reading.words[:word_count], reading.words[word_count:]
        last_word = next((word for word in reversed(street_words) if word not in DIRECTIONS), "")
        ends_with_type = word_count > 1 and last_word in STREET_TYPES
        if self.index.localities.starts_with_name(rest):
            has_name = any(word.isalpha() and word not in GENERIC_WORDS for word in street_words)
            return ends_with_type or (has_name and rest[-1] not in STREET_TYPES)
        return can_be_town(rest) if ends_with_type else is_state_and_postcode(rest)

    def match_streets(
        self,
        reading: Reading,
        terms: list[Term],
        mask: NDArray[np.bool_],
        requires_whole_name: bool,
    ) -> Iterator[Candidate]:
        locality = self.index.localities.read_locality(reading.trailing_words)
        for name_words, streets in self.select_streets(mask, locality.keys).items():
            match = match_name(terms, name_words)
            if match is None or not is_plausible(reading, match):
                continue
            if match.is_complete or not requires_whole_name:
                for street in streets[:MAX_NAMESAKE_COUNT]:
                    yield from self.locate(reading, street, match, locality)

    def select_streets(
        self, mask: NDArray[np.bool_], locality_keys: set[str]
    ) -> dict[tuple[str, ...], list[Street]]:
        """Keep the shortest names that are nearest to the typed town, or else to the origin."""
        names = self.index.names
        indexes = np.flatnonzero(mask)
        if len(indexes) > MAX_NAMESAKE_COUNT:
            centers = names.centers[indexes]
            targets = self.index.localities.list_points(locality_keys)
            if not targets and self.origin:
                targets = [self.origin]
            distances = [measure_distances(centers, target) for target in targets]
            ranks = names.distinctive_word_counts[indexes] * OMITTED_WORD_METERS + (
                np.min(distances, axis=0) if distances else 0
            )
            indexes = indexes[ranks.argsort()[:MAX_SPELLING_COUNT]]

        streets_by_words: dict[tuple[str, ...], list[Street]] = {}
        for index in indexes.tolist():
            words, street = names.spellings[index]
            streets_by_words.setdefault(words, []).append(street)
        return streets_by_words

    def locate(
        self, reading: Reading, street: Street, match: NameMatch, locality: TypedLocality
    ) -> Iterator[Candidate]:
        number, written_text, unit = resolve_number(reading, street, self.index.country)
        reading_cost = calculate_reading_cost(reading, street, self.index.country)
        for point, precision, found_number in locate_number(street, number):
            # A typo in part of a name is weak evidence, unless the house number confirms it.
            is_weak = match.has_typo and not match.is_complete
            if is_weak and number and precision is not AddressPrecision.EXACT:
                continue
            number_text = format_number(found_number, street.is_hyphenated) if found_number else ""
            locality_match = self.index.localities.compare_locality(locality, street, point)
            precision_cost = PRECISION_COSTS[precision] if number else 0
            yield Candidate(
                index=self.index,
                street=street,
                text=format_address(written_text or number_text, street.name, self.index.country),
                unit=unit,
                point=point,
                precision=precision,
                name_match=match,
                locality_match=locality_match,
                cost=match.cost + reading_cost + precision_cost + LOCALITY_COSTS[locality_match],
            )


def is_plausible(reading: Reading, match: NameMatch) -> bool:
    """Reject a match on generic words alone, and a number that belongs to the street's name."""
    if not match.is_distinctive and not reading.is_open_ended:
        return False
    if reading.number is None:
        return True
    # "31 de Julio" is a street that does not exist, not number 31 of "18 de Julio".
    if reading.is_number_first and reading.words[0] in PARTICLES and not match.is_complete:
        return reading.is_open_ended and not any(map(str.isdigit, match.omitted_words))
    # Likewise "Pasaje 753 4485" is not number 753 of a road that is mapped as "Pasaje".
    has_other_number = any(map(str.isdigit, reading.trailing_words[:1]))
    if not reading.is_number_first and has_other_number and STREET_TYPES.issuperset(reading.words):
        return False
    if not reading.is_number_first and reading.words[-1] in PARTICLES and not match.is_complete:
        return False
    return str(reading.number.first) not in match.omitted_words


def calculate_reading_cost(reading: Reading, street: Street, country: str) -> float:
    cost = IGNORED_WORD_COST * min(len(reading.trailing_words), 1)
    if reading.number is None:
        has_number = any(word[0].isdigit() for word in reading.trailing_words)
        return cost + IGNORED_NUMBER_COST * has_number
    is_block_number = reading.number.second is not None and not reading.number.is_range
    if is_block_number and not street.is_hyphenated and country != "CA":
        cost += IGNORED_NUMBER_COST
    is_foreign_order = reading.is_number_first != (country in NUMBER_FIRST_COUNTRIES)
    return cost + FOREIGN_NUMBER_ORDER_COST * is_foreign_order


def resolve_number(
    reading: Reading, street: Street, country: str
) -> tuple[HouseNumber | None, str | None, str | None]:
    """Return the number to locate, its text if that differs from the usual one, and the unit."""
    if reading.number is None:
        return None, None, reading.unit
    first, second, suffix = reading.number
    if len(suffix) == 1 and country in NUMBER_FIRST_COUNTRIES:
        suffix = suffix.upper()
    if street.is_hyphenated:
        return reading.number._replace(suffix=suffix).read_as_hyphenated(), None, reading.unit
    if second is None:
        return HouseNumber(first, suffix), None, reading.unit
    # Canada writes unit 3 of number 40 as "3-40".
    if country == "CA" and reading.unit is None:
        return HouseNumber(second, suffix), None, str(first)
    return HouseNumber(first), f"{first}-{second:02}{suffix}", reading.unit
