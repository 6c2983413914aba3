"""Turns street names and typed text into comparable words."""

import re
import unicodedata

from vanward.geo.geocoding.vocabulary import COMPOUND_TYPES

# Letters that Unicode does not decompose, and punctuation with several code points.
CHARACTER_REPLACEMENTS = str.maketrans(
    {"ø": "o", "ł": "l", "đ": "d", "æ": "ae", "œ": "oe", "'": "", "’": "", "`": "", "⁄": "/"}
    | dict.fromkeys("‐‑‒–—−", "-")
)
UMLAUT_TRANSCRIPTIONS = str.maketrans({"ä": "ae", "ö": "oe", "ü": "ue"})
# Combining accents and invisible formatting characters.
IGNORED_CATEGORIES = ("Mn", "Cf")

WORD = re.compile(r"[^\W_]+")
ORDINAL = re.compile(r"(\d+)(?:st|nd|rd|th|ro|do|er|ra|da)")
DETACHED_MC = re.compile(r"\bmc\s+")
ABBREVIATED_STRASSE = re.compile(r"(?<=\w{2})str$")


def fold_text(text: str) -> str:
    """Remove letter case, accents, apostrophes and invisible characters."""
    text = unicodedata.normalize("NFKD", text.replace("½", " 1/2")).casefold()
    if not text.isascii():
        text = "".join(
            character
            for character in text
            if unicodedata.category(character) not in IGNORED_CATEGORIES
        )
    return DETACHED_MC.sub("mc", text.translate(CHARACTER_REPLACEMENTS))


def normalize_word(word: str) -> str:
    if ordinal := ORDINAL.fullmatch(word):
        return ordinal[1]
    return ABBREVIATED_STRASSE.sub("strasse", word)


def split_words(text: str) -> tuple[str, ...]:
    return tuple(normalize_word(word) for word in WORD.findall(fold_text(text)))


def list_spellings(name: str) -> list[tuple[str, ...]]:
    """Return the words of `name`, followed by its other German spellings."""
    spellings = []
    for text in dict.fromkeys([name.lower(), name.lower().translate(UMLAUT_TRANSCRIPTIONS)]):
        if words := split_words(text):
            spellings += [words, toggle_compound(words)]
    return list(dict.fromkeys(spellings))


def toggle_compound(words: tuple[str, ...]) -> tuple[str, ...]:
    """Split "steinstrasse" into "stein", "strasse", or join the two."""
    last_word = words[-1]
    if last_word in COMPOUND_TYPES:
        return (*words[:-2], "".join(words[-2:]))
    for street_type in COMPOUND_TYPES:
        if last_word.endswith(street_type):
            return (*words[:-1], last_word.removesuffix(street_type), street_type)
    return words
