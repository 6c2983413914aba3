"""Lists the ways in which typed text can divide into unit, house number, street and town."""

import re
from collections.abc import Iterator
from dataclasses import dataclass, replace

from vanward.geo.geocoding.house_numbers import WrittenNumber, parse_number
from vanward.geo.geocoding.normalization import ORDINAL, WORD, fold_text, normalize_word
from vanward.geo.geocoding.vocabulary import DIRECTIONS, STREET_TYPES
from vanward.schemas import MAX_SHORT_TEXT_LENGTH

MAX_TOKEN_COUNT = 24
COMMA = ","
NUMBER_SUFFIX_WORDS = frozenset({"bis", "ter", "rear", "fdo", "1/2"})

UNIT_LABEL = (
    r"apt|apartment|unit|suite|ste|flat|floor|room|rm|bldg|building|lot|shop|level"
    r"|apto|apartamento|ap|depto|dpto|piso|unidad|app|whg|wohnung"
)
UNIT_VALUE = r"[a-z]{0,2}-?\d[\da-z]*(?:-[\da-z]+)?|[a-z]"
# "Fl" is a floor only before a short number: "FL 33101" is a state and a ZIP code.
LABELLED_UNIT = re.compile(
    rf"(?:\b(?:{UNIT_LABEL}|fl(?=\W*\d\d?\b))(?:[\s.:#]+|(?=\d))|#\s*)({UNIT_VALUE})\b"
    r"|\b(\d+(?:st|nd|rd|th) (?:floor|fl))\b"
)
UNFINISHED_UNIT = re.compile(r"(?:\s(?:apt|apto|unit|suite)\.?|#)\s*$")
# "3/40 Alder Road" in Australia, and "Rivera 1234/301" in Uruguay.
UNIT_BEFORE_SLASH = re.compile(r"^\s*(?:unit|flat|apt|u)?\s*([a-z]?\d+[a-z]?)\s*/\s*(?=\d)")
UNIT_AFTER_SLASH = re.compile(r"(?<=\d\d)\s*/\s*(\d+[a-z]?)\b")
UNLABELLED_UNIT = re.compile(r"\d{1,3}[a-z]?|[a-z]\d{1,3}")
POSTCODE_WITH_LETTERS = re.compile(r"[a-z]{1,2}\d[a-z\d]? \d[a-z][a-z\d]")
NUMBER_LABEL = re.compile(r"\b(?:no|nr|nro|num|numero|n°)\.?\s*(?=\d)")
SPACED_HYPHEN = re.compile(r"(?<=\d)\s*-\s*(?=\d+[a-z]?\b)")
HAS_ATTACHED_WORD = re.compile(r"\d(?!bis$|ter$)[^\W\d]{2}")
TOKEN = re.compile(r"\d+-\d+[a-z]?\b|\b1/2\b|[^\W_]+|,")


@dataclass(frozen=True)
class Reading:
    """One way to read a query. `words` start with the street, and may go on with the town."""

    number: WrittenNumber | None
    is_number_first: bool
    words: tuple[str, ...]
    # The words after a comma or after a final house number, which cannot be part of the street.
    trailing_words: tuple[str, ...]
    unit: str | None
    # Whether the user may still be typing the last of `words`.
    is_open_ended: bool


def parse_query(query: str) -> list[Reading]:
    text = fold_text(re.sub(r"[\n;]", COMMA, query))
    text = SPACED_HYPHEN.sub("-", NUMBER_LABEL.sub(" ", UNFINISHED_UNIT.sub("", text)))
    text_without_unit, unit = extract_unit(text)
    # "Reforma #222" has a house number and no unit.
    if "#" in text and not re.search(r"\d", text_without_unit):
        text_without_unit, unit = text, None
    tokens = TOKEN.findall(text_without_unit)[:MAX_TOKEN_COUNT]
    tokens = drop_building_name(strip_commas(tokens))
    return [reading for reading in generate_readings(tokens, unit) if reading.words]


def extract_unit(text: str) -> tuple[str, str | None]:
    parts = []
    for pattern in (UNIT_BEFORE_SLASH, UNIT_AFTER_SLASH, LABELLED_UNIT):
        for match in pattern.finditer(text):
            value = match[match.lastindex or 0]
            parts.append(value if " " in value else value.upper())
        text = pattern.sub(" , ", text)
    return text, ", ".join(parts)[:MAX_SHORT_TEXT_LENGTH] or None


def strip_commas(tokens: list[str]) -> list[str]:
    indexes = [index for index, token in enumerate(tokens) if token != COMMA]
    return tokens[indexes[0] : indexes[-1] + 1] if indexes else []


def split_at_comma(tokens: list[str]) -> tuple[list[str], list[str]]:
    index = tokens.index(COMMA) if COMMA in tokens else len(tokens)
    return tokens[:index], strip_commas(tokens[index:])


def drop_building_name(tokens: list[str]) -> list[str]:
    """Reduce "Rose Cottage, 12 High Street" to "12 High Street"."""
    first_part, remainder = split_at_comma(tokens)
    second_part, _ = split_at_comma(remainder)
    is_street_address = (
        len(second_part) > 2 and second_part[0][0].isdigit() and second_part[-1] in STREET_TYPES
    )
    return remainder if is_street_address and "".join(first_part).isalpha() else tokens


def generate_readings(tokens: list[str], unit: str | None) -> Iterator[Reading]:
    first_part, remainder = split_at_comma(tokens)
    # "20" may become "202nd", but "20th" is finished.
    may_continue = bool(tokens) and not ORDINAL.fullmatch(tokens[-1])
    is_open_ended = may_continue and not remainder and not first_part[-1].isdigit()
    yield Reading(None, False, to_words(first_part), to_words(remainder), unit, is_open_ended)

    for number, end in read_numbers(tokens, 0):
        street, trailing = split_at_comma(strip_commas(tokens[end:]))
        is_open_ended = may_continue and not trailing
        reading = Reading(number, True, to_words(street), to_words(trailing), unit, is_open_ended)
        yield take_unlabelled_unit(reading)

    for start in range(1, len(first_part) + 2):
        for number, end in read_numbers(tokens, start):
            words, trailing_words = to_words(tokens[:start]), to_words(tokens[end:])
            yield take_unlabelled_unit(Reading(number, False, words, trailing_words, unit, False))


def read_numbers(tokens: list[str], start: int) -> Iterator[tuple[WrittenNumber, int]]:
    """Yield each house number that can begin at `start`, with the index of the next token."""
    if start >= len(tokens) or ORDINAL.fullmatch(tokens[start]):
        return
    number = parse_number(tokens[start])
    if number is None or HAS_ATTACHED_WORD.search(tokens[start]):
        return
    following = tokens[start + 1] if start + 1 < len(tokens) else ""
    is_letter = len(following) == 1 and following.isalpha()
    # In "120 N Main St", the letter is a direction.
    is_suffix = following in NUMBER_SUFFIX_WORDS or (
        is_letter and (start > 0 or following not in DIRECTIONS)
    )
    if is_suffix and not number.suffix:
        yield number._replace(suffix=following), start + 2
    if start == 0 or not is_suffix:
        yield number, start + 1


def take_unlabelled_unit(reading: Reading) -> Reading:
    """Read the "3B" of "40 Alder Road, 3B" as the unit."""
    words = reading.trailing_words
    is_unit = bool(words) and UNLABELLED_UNIT.fullmatch(words[0])
    if (
        reading.unit
        or not reading.number
        or not is_unit
        or POSTCODE_WITH_LETTERS.match(" ".join(words))
    ):
        return reading
    return replace(reading, unit=words[0].upper(), trailing_words=words[1:])


def to_words(tokens: list[str]) -> tuple[str, ...]:
    return tuple(normalize_word(word) for token in tokens for word in WORD.findall(token))
