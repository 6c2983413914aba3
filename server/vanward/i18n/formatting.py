"""Dates, times and amounts as they appear in public pages and messages."""

from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from zoneinfo import ZoneInfo

import phonenumbers
from babel import Locale, dates
from babel.numbers import format_percent, get_currency_precision, get_decimal_symbol

from vanward.businesses.models import Business
from vanward.i18n.translation import Language, get_locale, translate
from vanward.money import format_money

# CLDR's narrow spaces are outside the GSM alphabet, and would halve the capacity of an SMS.
PLAIN_SPACES = str.maketrans("\u202f\u2009\u00a0", "   ")


@dataclass(frozen=True)
class Formatter:
    """Writes in the reader's language, with the business's country, time zone and currency."""

    language: Language
    business: Business

    @property
    def locale(self) -> Locale:
        return get_locale(self.language, self.business.country)

    @property
    def zone(self) -> ZoneInfo:
        return self.business.zone

    def translate(self, key: str, /, **params: object) -> str:
        return translate(self.language, key, **params)

    def format_day(self, instant: datetime) -> str:
        """Return a text such as "Thursday, January 14"."""
        pattern = self.locale.datetime_skeletons["MMMMd"].pattern
        return dates.format_datetime(instant, f"EEEE, {pattern}", self.zone, self.locale)

    def format_short_day(self, instant: datetime) -> str:
        """Return a text such as "Thu, Jan 14"."""
        return dates.format_skeleton("MMMEd", instant, self.zone, locale=self.locale)

    def format_date(self, instant: datetime) -> str:
        """Return a text such as "January 14, 2027"."""
        return dates.format_date(instant.astimezone(self.zone).date(), "long", self.locale)

    def format_time(self, instant: datetime) -> str:
        return dates.format_time(instant, "short", self.zone, self.locale).translate(PLAIN_SPACES)

    def format_time_range(self, start: datetime, end: datetime) -> str:
        """For HTML: no-break spaces keep each time on one line with its AM or PM."""
        return " – ".join(self.format_time(time).replace(" ", "\u00a0") for time in (start, end))

    def format_zone_name(self) -> str:
        """Return a name that holds all year, such as "Eastern Time"."""
        # Only a fixed zone, such as UTC, has a name without a date. Babel knows no name for it.
        return self.zone.tzname(None) or dates.get_timezone_name(self.zone, locale=self.locale)

    def format_duration(self, total_minutes: int) -> str:
        hours, minutes = divmod(total_minutes, 60)
        if hours and minutes:
            return self.translate("page.hoursAndMinutes", hours=hours, minutes=minutes)
        key = "page.hours" if hours else "page.minutes"
        return self.translate(key, hours=hours, minutes=minutes)

    def format_phone(self, phone_e164: str) -> str:
        """Omit the country code of a number in the business's country."""
        number = phonenumbers.parse(phone_e164)
        is_domestic = phonenumbers.region_code_for_number(number) == self.business.country
        formats = phonenumbers.PhoneNumberFormat
        return phonenumbers.format_number(
            number, formats.NATIONAL if is_domestic else formats.INTERNATIONAL
        )

    def format_percent(self, percent: Decimal) -> str:
        return format_percent(percent / 100, locale=self.locale, decimal_quantization=False)

    def format_money(self, amount_cents: int) -> str:
        return format_money(amount_cents, self.business.currency, self.locale)

    def format_price(self, amount_cents: int) -> str:
        """Like format_money(), but a whole amount has no decimals."""
        decimal_count = get_currency_precision(self.business.currency)
        text = self.format_money(amount_cents)
        zero_decimals = get_decimal_symbol(self.locale) + "0" * decimal_count
        return text.replace(zero_decimals, "") if decimal_count else text
