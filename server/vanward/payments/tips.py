"""The tip that a client chooses on the payment page."""

import re
import unicodedata
from decimal import Decimal

from babel import Locale
from babel.numbers import format_decimal, get_currency_precision, get_group_symbol

from vanward.errors import ErrorCode, InvalidInputError
from vanward.money import convert_to_major_units, round_half_up

TIP_PERCENTS = (0, 10, 15, 20)


def calculate_tip(amount_cents: int, percent: int) -> int:
    return round_half_up(Decimal(amount_cents * percent) / 100)


def format_amount(amount_cents: int, currency: str, locale: Locale) -> str:
    """Return the text that parse_amount() reads as `amount_cents`."""
    pattern = "0.00" if get_currency_precision(currency) else "0"
    return format_decimal(convert_to_major_units(amount_cents, currency), pattern, locale)


def parse_amount(text: str, currency: str, locale: Locale) -> int:
    """Read a typed amount. A point or comma before one or two final digits is the decimal mark."""
    digits = "".join(
        char for char in text if not char.isspace() and unicodedata.category(char) != "Sc"
    )
    group = re.escape(get_group_symbol(locale))
    match = re.fullmatch(
        rf"(?P<whole>[1-9]\d{{0,2}}(?:{group}\d{{3}})+|\d*)(?:[.,](?P<fraction>\d{{0,2}}))?", digits
    )
    if match:
        whole = re.sub(r"\D", "", match["whole"])
        amount = Decimal(f"0{whole}.{match['fraction'] or 0}")
        minor_units = amount.scaleb(get_currency_precision(currency))
        if minor_units == minor_units.to_integral_value():
            return int(minor_units)
    raise InvalidInputError(ErrorCode.INVALID_REQUEST, f"text is not an amount in {currency}")
