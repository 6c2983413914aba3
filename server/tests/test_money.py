import pytest
from babel import Locale

from vanward.money import format_money


@pytest.mark.parametrize(
    ("currency", "expected_text"), [("UYU", "UYU\u00a01,980.00"), ("USD", "$1,980.00")]
)
def test_a_currency_code_is_followed_by_a_space_and_a_symbol_is_not(currency, expected_text):
    assert format_money(198000, currency, Locale("en")) == expected_text
