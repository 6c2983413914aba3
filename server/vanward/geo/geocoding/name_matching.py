"""Decides whether typed words name a street, and how closely."""

from collections.abc import Sequence
from dataclasses import dataclass

from vanward.geo.geocoding.name_index import Term, count_distinctive_words
from vanward.geo.geocoding.vocabulary import DIRECTIONS, GENERIC_WORDS, STREET_TYPES

# Costs share a scale with those in search.py. They are coarse, so that distance breaks ties.
GENERIC_WORD_COST = 0.5
PARTIAL_NAME_COST = 1.0
# "Oak Street" reads as a whole name, so "Old Oak Street" is a poor answer to it.
DIFFERENT_NAME_COST = 3.5
PREFIX_COST = 1.5
TYPO_COST = 2.0


@dataclass(frozen=True)
class NameMatch:
    cost: float
    # The words of the name that the user did not type.
    omitted_words: list[str]
    has_prefix: bool
    has_typo: bool
    # False if only words such as "North" or "Avenue" matched, and the name has others.
    is_distinctive: bool

    @property
    def is_complete(self) -> bool:
        return count_distinctive_words(self.omitted_words) == 0


def match_name(terms: Sequence[Term], name_words: tuple[str, ...]) -> NameMatch | None:
    """Pair every term with its own word of `name_words`, allowing one typo in all."""
    omitted_words = list(name_words)
    matched_words = []
    prefix_count = typo_count = added_type_count = 0
    for term in terms:
        if word := next((word for word in omitted_words if word in term.synonyms), None):
            pass
        elif word := find_completion(term, omitted_words):
            prefix_count += 1
        elif word := next((word for word in omitted_words if word in term.corrections), None):
            typo_count += 1
        elif term.word in STREET_TYPES and STREET_TYPES.isdisjoint(name_words):
            added_type_count += 1
            continue
        else:
            return None
        omitted_words.remove(word)
        matched_words.append(word)

    is_partial = count_distinctive_words(omitted_words) > 0
    if not matched_words or typo_count > 1 or not is_in_order(matched_words, name_words):
        return None
    if added_type_count and (is_partial or typo_count or prefix_count):
        return None

    cost = PREFIX_COST * bool(prefix_count) + TYPO_COST * typo_count
    if is_partial:
        is_whole_name = len(terms) > 1 and matched_words[-1] in STREET_TYPES
        cost += DIFFERENT_NAME_COST if is_whole_name else PARTIAL_NAME_COST
    elif added_type_count:
        cost += PARTIAL_NAME_COST
    elif tuple(matched_words) != name_words:
        cost += GENERIC_WORD_COST
    is_distinctive = count_distinctive_words(matched_words) > 0 or not omitted_words
    return NameMatch(cost, omitted_words, prefix_count > 0, typo_count > 0, is_distinctive)


def find_completion(term: Term, words: list[str]) -> str | None:
    if not term.is_prefix:
        return None
    return next((word for word in words if word.startswith(term.word)), None)


def is_in_order(matched_words: list[str], name_words: tuple[str, ...]) -> bool:
    """Only directions may move: "5th St N" is North 5th Street, but "Avenue J" is not J Avenue."""
    remaining_words = iter(name_words)
    return all(word in remaining_words for word in matched_words if word not in DIRECTIONS)


def is_initial(words: tuple[str, ...], index: int) -> bool:
    """Recognise the "J" of "J. Herrera", but not that of "J Street"."""
    word = words[index]
    return (
        len(word) == 1
        and word.isalpha()
        and word not in GENERIC_WORDS
        and count_distinctive_words(words[index + 1 : index + 3]) > 0
    )
