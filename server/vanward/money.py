"""Amounts are integers in the currency's minor unit."""

import re
from decimal import ROUND_HALF_UP, Decimal
from enum import StrEnum

from babel import Locale
from babel.numbers import format_currency, get_currency_precision, is_currency

SUPPORTED_DECIMAL_COUNTS = (0, 2)
LETTER_BEFORE_DIGIT = re.compile(r"(?<=[A-Za-z])(?=\d)")


class TaxMode(StrEnum):
    ADDED = "added"
    INCLUDED = "included"


def is_supported_currency(currency: str) -> bool:
    return is_currency(currency) and get_currency_precision(currency) in SUPPORTED_DECIMAL_COUNTS


def round_half_up(value: Decimal) -> int:
    return int(value.to_integral_value(ROUND_HALF_UP))


def calculate_tax(price_cents: int, rate_percent: Decimal, mode: TaxMode) -> int:
    """Return the tax that is added to, or included in, `price_cents`."""
    divisor = 100 if mode is TaxMode.ADDED else 100 + rate_percent
    return round_half_up(price_cents * rate_percent / divisor)


def calculate_total(price_cents: int, rate_percent: Decimal, mode: TaxMode) -> int:
    """Return what the client owes for `price_cents`, tax included."""
    tax_cents = calculate_tax(price_cents, rate_percent, mode)
    return price_cents + (tax_cents if mode is TaxMode.ADDED else 0)


def convert_to_major_units(amount_cents: int, currency: str) -> Decimal:
    return Decimal(amount_cents).scaleb(-get_currency_precision(currency))


def format_money(amount_cents: int, currency: str, locale: Locale) -> str:
    text = format_currency(convert_to_major_units(amount_cents, currency), currency, locale=locale)
    # Babel omits CLDR's currency spacing, and would write "UYU1,980.00".
    return LETTER_BEFORE_DIGIT.sub("\u00a0", text)
