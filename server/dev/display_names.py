"""Prints CLDR country and currency names for the app, because Hermes lacks Intl.DisplayNames."""

import json

import typer
from babel import Locale
from babel.numbers import get_territory_currencies
from phonenumbers import SUPPORTED_REGIONS

from vanward.i18n.translation import Language
from vanward.money import is_supported_currency


def build_display_names(language: Language) -> dict[str, dict[str, str]]:
    locale = Locale.parse(language.value)
    currencies = {
        currency
        for country in SUPPORTED_REGIONS
        for currency in get_territory_currencies(country)
        if is_supported_currency(currency)
    }
    return {
        "countries": {code: locale.territories[code] for code in SUPPORTED_REGIONS},
        "currencies": {code: locale.currencies.get(code, code) for code in currencies},
    }


if __name__ == "__main__":
    names_by_language = {language.value: build_display_names(language) for language in Language}
    typer.echo(json.dumps(names_by_language, ensure_ascii=False, sort_keys=True))
