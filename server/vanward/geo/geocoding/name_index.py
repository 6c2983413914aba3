"""An inverted index from words to the spellings of street names."""

from bisect import bisect_left
from collections import defaultdict
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import accumulate
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

from vanward.geo.geocoding.normalization import list_spellings
from vanward.geo.geocoding.streets import Street, collect_centers
from vanward.geo.geocoding.vocabulary import GENERIC_WORDS, STREET_TYPES, SYNONYMS

# In a shorter word, one different letter makes another name: "Pine" and "Pike".
MIN_TYPO_LENGTH = 5
TYPO_WORD_LENGTHS = range(4, 40)
LAST_CHARACTER = chr(0x10FFFF)


class Spelling(NamedTuple):
    words: tuple[str, ...]
    street: Street


@dataclass(frozen=True)
class Term:
    """A typed word, and the words of street names that it can stand for."""

    word: str
    synonyms: frozenset[str]
    corrections: frozenset[str]
    is_prefix: bool


class NameIndex:
    def __init__(self, streets: list[Street]) -> None:
        self.spellings = [
            Spelling(words, street)
            for street in streets
            for name in (street.name, *street.alternative_names)
            for words in list_spellings(name)
        ]
        self.centers = collect_centers(spelling.street for spelling in self.spellings)
        self.distinctive_word_counts = np.array(
            [count_distinctive_words(spelling.words) for spelling in self.spellings], dtype=int
        )
        self.lacks_type = np.array(
            [STREET_TYPES.isdisjoint(spelling.words) for spelling in self.spellings], dtype=bool
        )

        postings = defaultdict(list)
        for index, spelling in enumerate(self.spellings):
            for word in spelling.words:
                postings[word].append(index)
        # Postings are stored in word order, so that those of a prefix are one slice.
        self.words = sorted(postings)
        self.word_indexes = {word: index for index, word in enumerate(self.words)}
        self.offsets = [0, *accumulate(len(postings[word]) for word in self.words)]
        self.postings = np.array(
            [index for word in self.words for index in postings[word]], dtype=int
        )
        self.alphabet = {letter for letter in set("".join(self.words)) if letter.isalpha()} | {"ß"}

    def is_known_word(self, word: str) -> bool:
        return word in self.word_indexes or word in SYNONYMS

    def find_corrections(self, word: str) -> frozenset[str]:
        """Return the words one edit from `word`. A word that some street has is not a typo."""
        if self.is_known_word(word) or not word.isalpha() or len(word) not in TYPO_WORD_LENGTHS:
            return frozenset()
        # Folding writes "ß" as two letters, but a slip on its key is still one typo.
        edits = {
            edit.replace("ß", "ss")
            for variant in {word, word.replace("ss", "ß")}
            for edit in generate_edits(variant, self.alphabet)
        }
        return frozenset(
            edit
            for edit in edits & self.word_indexes.keys()
            if max(len(edit), len(word)) >= MIN_TYPO_LENGTH or sorted(edit) == sorted(word)
        )

    def match_term(self, term: Term) -> NDArray[np.bool_]:
        """Return a mask of the spellings that `term` can be part of."""
        # People add a type to names that are mapped without one: "Calle Zabala".
        mask: NDArray[np.bool_] = self.lacks_type & (term.word in STREET_TYPES)
        for word in term.synonyms | term.corrections:
            if (index := self.word_indexes.get(word)) is not None:
                mask[self.postings[self.offsets[index] : self.offsets[index + 1]]] = True
        if term.is_prefix:
            start = bisect_left(self.words, term.word)
            end = bisect_left(self.words, term.word + LAST_CHARACTER)
            mask[self.postings[self.offsets[start] : self.offsets[end]]] = True
        return mask


def generate_edits(word: str, alphabet: set[str]) -> Iterator[str]:
    """Yield `word` with each deletion, swap, insertion and substitution of one letter."""
    for index in range(len(word) + 1):
        start, end = word[:index], word[index:]
        yield start + end[1:]
        yield start + end[1:2] + end[:1] + end[2:]
        for letter in alphabet:
            yield start + letter + end
            yield start + letter + end[1:]


def count_distinctive_words(words: tuple[str, ...] | list[str]) -> int:
    return sum(word not in GENERIC_WORDS for word in words)
