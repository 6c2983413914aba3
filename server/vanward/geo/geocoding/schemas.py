from functools import cache
from typing import Annotated

from babel.numbers import get_territory_currencies
from fastapi import Query

from vanward.geo.geocoding.index import AddressIndex
from vanward.geo.geocoding.streets import Street
from vanward.geo.schemas import Address, AddressPrecision
from vanward.geo.travel import Point
from vanward.money import is_supported_currency
from vanward.schemas import ApiModel

MAX_QUERY_LENGTH = 300

AddressQuery = Annotated[str, Query(max_length=MAX_QUERY_LENGTH)]


class AddressSuggestion(Address):
    """An address with the defaults that business setup takes from its region."""

    precision: AddressPrecision
    country: str
    timezone: str
    # Null if the country's currency is not supported.
    currency: str | None


class AddressSuggestionList(ApiModel):
    items: list[AddressSuggestion]
    # The names of the imported regions, for the "address not found" text.
    covered_areas: list[str]


@cache
def find_currency(country: str) -> str | None:
    return next(filter(is_supported_currency, get_territory_currencies(country)), None)


def build_suggestion(
    index: AddressIndex,
    street: Street,
    text: str,
    point: Point,
    precision: AddressPrecision,
    unit: str | None = None,
) -> AddressSuggestion:
    return AddressSuggestion(
        text=text,
        lat=point.lat,
        lng=point.lng,
        unit=unit,
        locality=street.city or index.localities.find_nearest_name(point),
        precision=precision,
        country=index.country,
        timezone=index.timezone,
        currency=find_currency(index.country),
    )
