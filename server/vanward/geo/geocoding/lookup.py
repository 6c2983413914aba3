"""The geocoder's entry points. They search every imported region, in memory."""

from collections.abc import Iterable

from vanward.businesses.models import Business
from vanward.context import AppContext
from vanward.geo.geocoding.index import AddressIndex
from vanward.geo.geocoding.ranking import match_address, suggest_addresses
from vanward.geo.geocoding.reverse import find_nearby_addresses
from vanward.geo.geocoding.schemas import AddressSuggestion, AddressSuggestionList
from vanward.geo.geocoding.storage import load_address_index
from vanward.geo.schemas import Address
from vanward.geo.travel import Point

# One decimal of a degree is a grid of about 11 km.
PUBLIC_ORIGIN_DECIMALS = 1


def search_addresses(context: AppContext, business: Business, query: str) -> AddressSuggestionList:
    """Suggest addresses to the owner, nearest to the base address first."""
    origin = business.base_address.point if business.base_address else None
    return build_list(context, suggest_addresses(list_indexes(context), query, origin))


def search_public_addresses(
    context: AppContext, business: Business, query: str
) -> AddressSuggestionList:
    """Suggest addresses to a client.

    An order by distance from the base address would let a caller triangulate the owner's home,
    so the origin is rounded to a coarse grid.
    """
    origin = None
    if base := business.base_address:
        origin = Point(*(round(degrees, PUBLIC_ORIGIN_DECIMALS) for degrees in base.point))
    return build_list(context, suggest_addresses(list_indexes(context), query, origin))


def search_nearby_addresses(context: AppContext, point: Point) -> AddressSuggestionList:
    return build_list(context, find_nearby_addresses(list_indexes(context), point))


def match_addresses(context: AppContext, queries: Iterable[str]) -> dict[str, Address | None]:
    """Map each query to its one exact or interpolated match, or to None if there is any doubt."""
    indexes = list_indexes(context)
    return {query: match_address(indexes, query) for query in set(queries)}


def preload_address_indexes(context: AppContext) -> None:
    """Load new regions in the background, so that no search waits for one."""
    list_indexes(context)


def list_indexes(context: AppContext) -> list[AddressIndex]:
    registry = context.regions
    return [registry.get_cached(region, load_address_index) for region in registry.list_regions()]


def build_list(context: AppContext, items: list[AddressSuggestion]) -> AddressSuggestionList:
    names = sorted(region.name for region in context.regions.list_regions())
    return AddressSuggestionList(items=items, covered_areas=names)
