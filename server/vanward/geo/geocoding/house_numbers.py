"""Reads house numbers, as mappers tag them and as users type them, and writes them back."""

import re
from collections.abc import Collection
from functools import lru_cache
from typing import NamedTuple

MAX_SUFFIX_BYTES = 6
MAX_RANGE_SPAN = 20
# The hyphenated number "109-65" of Queens or Hawaii is stored as 109 * BLOCK_SIZE + 65.
BLOCK_SIZE = 10_000

NUMBER = re.compile(r"(\d{1,6})(?:\s*-\s*(\d{1,4}))?\s*([^\W\d_]+|1/2)?", re.IGNORECASE)
LIST_SEPARATOR = re.compile(r"[,;&+]|(?<!\s1)/")

NUMBER_FIRST_COUNTRIES = frozenset(
    {"US", "CA", "GB", "IE", "AU", "NZ", "FR", "LU", "MC", "ZA", "IN", "PK", "LK", "SG", "MY"}
    | {"PH", "TH", "VN", "HK", "NG", "KE", "GH", "JM", "TT", "PR", "MT", "MA", "DZ", "TN", "SA"}
)


class HouseNumber(NamedTuple):
    value: int
    # A letter, or a word such as "bis".
    suffix: str = ""


class WrittenNumber(NamedTuple):
    """A number whose hyphen may mean a block ("109-65"), a range ("40-44") or a unit ("3-40")."""

    first: int
    second: int | None
    suffix: str

    @property
    def is_range(self) -> bool:
        return self.second is not None and 0 < self.second - self.first <= MAX_RANGE_SPAN

    def read_as_hyphenated(self) -> HouseNumber:
        """Accept "10965" for "109-65" too, which is how postal databases write it."""
        block, house = divmod(self.first, 100) if self.second is None else (self.first, self.second)
        return HouseNumber(block * BLOCK_SIZE + house, self.suffix)

    def expand_range(self) -> list[HouseNumber]:
        if self.second is None or not self.is_range:
            return [HouseNumber(self.first, self.suffix)]
        step = 1 if (self.second - self.first) % 2 else 2
        return [HouseNumber(value) for value in range(self.first, self.second + 1, step)]


def parse_number(text: str) -> WrittenNumber | None:
    match = NUMBER.fullmatch(text.strip())
    if match is None:
        return None
    first, second, suffix = match.groups("")
    if len(suffix.encode()) > MAX_SUFFIX_BYTES:
        suffix = ""
    return WrittenNumber(
        int(first), int(second) if second else None, suffix.lower() if len(suffix) > 1 else suffix
    )


@lru_cache(maxsize=100_000)
def parse_number_list(tag_value: str) -> tuple[WrittenNumber, ...]:
    """Parse an addr:housenumber value such as "3452,3456 BIS", omitting items without a number."""
    numbers = map(parse_number, LIST_SEPARATOR.split(tag_value))
    return tuple(number for number in numbers if number is not None)


def uses_hyphenated_numbers(numbers: Collection[WrittenNumber]) -> bool:
    """Tell from the `numbers` of one street whether its hyphens separate block and house."""
    hyphenated = [number for number in numbers if number.second is not None]
    is_majority = len(hyphenated) * 2 > len(numbers)
    return is_majority and not all(number.is_range for number in hyphenated)


def format_number(number: HouseNumber, is_hyphenated: bool) -> str:
    block, house = divmod(number.value, BLOCK_SIZE)
    digits = f"{block}-{house:02}" if is_hyphenated and block else str(number.value)
    return f"{digits} {number.suffix}" if len(number.suffix) > 1 else digits + number.suffix


def format_address(number_text: str, street_name: str, country: str) -> str:
    if country in NUMBER_FIRST_COUNTRIES:
        return f"{number_text} {street_name}".strip()
    return f"{street_name} {number_text}".strip()
