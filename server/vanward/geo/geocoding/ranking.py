"""Merges the candidates of all regions into suggestions, or into one certain match."""

from collections import Counter
from collections.abc import Sequence

from vanward.geo.geocoding.index import AddressIndex
from vanward.geo.geocoding.localities import LocalityMatch
from vanward.geo.geocoding.query import parse_query
from vanward.geo.geocoding.schemas import AddressSuggestion, build_suggestion
from vanward.geo.geocoding.search import PRECISION_COSTS, Candidate, RegionSearch
from vanward.geo.schemas import Address, AddressPrecision
from vanward.geo.travel import Point, calculate_distance_meters

MAX_SUGGESTION_COUNT = 6
# A candidate that costs this much more than the first is left out.
MAX_COST_DIFFERENCE = 3.25
# An exact number 75 km away ranks with a street next door that has no mapped numbers.
METERS_PER_COST_UNIT = 25_000
MAX_DISTANCE_COST = 3.5
# Results on streets of one name are the same place if they are closer than this.
SAME_ADDRESS_METERS = 300
SAME_STREET_METERS = 1500


def suggest_addresses(
    indexes: Sequence[AddressIndex], query: str, origin: Point | None
) -> list[AddressSuggestion]:
    candidates = rank_candidates(indexes, query, origin, is_interactive=True)
    suggestions = [convert_candidate(candidate) for candidate in candidates]
    label_counts = Counter((suggestion.text, suggestion.locality) for suggestion in suggestions)
    suggestions_by_label: dict[tuple[str, str | None], AddressSuggestion] = {}
    for suggestion, candidate in zip(suggestions, candidates, strict=True):
        if label_counts[suggestion.text, suggestion.locality] > 1:
            suggestion = add_district(suggestion, candidate.index)
        # The user cannot choose between two rows that read the same.
        suggestions_by_label.setdefault((suggestion.text, suggestion.locality), suggestion)
    return list(suggestions_by_label.values())


def match_address(indexes: Sequence[AddressIndex], query: str) -> Address | None:
    """Return the only house that `query` can mean, or None if the user has to choose."""
    candidates = rank_candidates(indexes, query, origin=None, is_interactive=False)
    if not candidates:
        return None
    best, *others = candidates
    is_certain = (
        best.precision is not AddressPrecision.STREET
        and best.name_match.is_complete
        and best.locality_match is not LocalityMatch.DIFFERENT
        and not any(is_rival(other, best) for other in others)
    )
    return Address.model_validate(convert_candidate(best).model_dump()) if is_certain else None


def is_rival(other: Candidate, best: Candidate) -> bool:
    """A street that fits the text as well may be the right one, even without a mapped number."""
    other_cost = other.cost - PRECISION_COSTS[other.precision]
    fits_as_well = other_cost <= best.cost - PRECISION_COSTS[best.precision]
    is_ruled_out = (
        best.precision is AddressPrecision.EXACT
        and other.precision is AddressPrecision.STREET
        and len(other.street.houses) > 0
    )
    return fits_as_well and not is_ruled_out


def rank_candidates(
    indexes: Sequence[AddressIndex], query: str, origin: Point | None, is_interactive: bool
) -> list[Candidate]:
    readings = parse_query(query)
    candidates = [
        candidate
        for index in indexes
        for reading in readings
        for candidate in RegionSearch(index, origin, is_interactive).find_candidates(reading)
    ]
    candidates.sort(key=lambda candidate: get_sort_key(candidate, origin))

    selected: list[Candidate] = []
    for candidate in candidates:
        best = candidates[0]
        is_similar_name = candidate.name_match.has_typo and not best.name_match.has_typo
        if is_similar_name or candidate.cost > best.cost + MAX_COST_DIFFERENCE:
            continue
        if not any(is_duplicate(candidate, other) for other in selected):
            selected.append(candidate)
        if len(selected) == MAX_SUGGESTION_COUNT:
            break
    return selected


def get_sort_key(candidate: Candidate, origin: Point | None) -> tuple[float, float, str]:
    meters = calculate_distance_meters(origin, candidate.point) if origin else 0
    distance_cost = min(meters / METERS_PER_COST_UNIT, MAX_DISTANCE_COST)
    return candidate.cost + distance_cost, meters, candidate.text


def is_duplicate(candidate: Candidate, selected: Candidate) -> bool:
    if candidate.street.name != selected.street.name:
        return False
    is_exact = candidate.precision is AddressPrecision.EXACT
    if candidate.street is selected.street and not (is_exact and candidate.text == selected.text):
        return True
    if candidate.street.city != selected.street.city:
        return False
    # A long street with gaps is stored in parts, and the number is on only one of them.
    is_other_part = bool(candidate.street.city) and candidate.precision != selected.precision
    meters = calculate_distance_meters(candidate.point, selected.point)
    if is_exact:
        return meters < SAME_ADDRESS_METERS
    return is_other_part or meters < SAME_STREET_METERS


def convert_candidate(candidate: Candidate) -> AddressSuggestion:
    return build_suggestion(
        candidate.index,
        candidate.street,
        candidate.text,
        candidate.point,
        candidate.precision,
        candidate.unit,
    )


def add_district(suggestion: AddressSuggestion, index: AddressIndex) -> AddressSuggestion:
    """Tell apart two streets of one name in one city."""
    district = index.localities.find_nearest_name(suggestion.point)
    if district is None or district == suggestion.locality:
        return suggestion
    return suggestion.model_copy(update={"locality": f"{district}, {suggestion.locality}"})
