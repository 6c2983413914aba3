"""Texts of public pages and messages, from `locales/<language>/<namespace>.json`."""

import json
from enum import StrEnum
from functools import cache
from pathlib import Path

from babel import Locale, localedata

LOCALES_DIRECTORY = Path(__file__).parent / "locales"


class Language(StrEnum):
    ENGLISH = "en"
    SPANISH = "es"


@cache
def load_catalog(language: Language, namespace: str) -> dict[str, str]:
    catalog_path = LOCALES_DIRECTORY / language / f"{namespace}.json"
    catalog: dict[str, str] = json.loads(catalog_path.read_text(encoding="utf-8"))
    return catalog


def translate(language: Language, key: str, /, **params: object) -> str:
    """Return the text of `key` ("namespace.name") with its `{placeholders}` filled in."""
    namespace, name = key.split(".", 1)
    return load_catalog(language, namespace)[name].format(**params)


@cache
def get_locale(language: Language, country: str | None) -> Locale:
    """Return the locale that formats dates and amounts for `language` in `country`."""
    identifier = f"{language}_{country}"
    return Locale.parse(identifier if localedata.exists(identifier) else language.value)
