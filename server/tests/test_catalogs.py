from string import Formatter

import pytest

from vanward.i18n.translation import LOCALES_DIRECTORY, Language, load_catalog

NAMESPACES = sorted({path.stem for path in LOCALES_DIRECTORY.glob("*/*.json")})


def list_placeholders(text):
    return {name for _, name, _, _ in Formatter().parse(text) if name}


def list_placeholders_by_key(catalog):
    return {key: list_placeholders(text) for key, text in catalog.items()}


@pytest.mark.parametrize("namespace", NAMESPACES)
def test_spanish_has_the_keys_and_placeholders_of_english(namespace):
    english = load_catalog(Language.ENGLISH, namespace)
    spanish = load_catalog(Language.SPANISH, namespace)

    assert list_placeholders_by_key(spanish) == list_placeholders_by_key(english)
