from vanward.auth.dependencies import CurrentBusiness
from vanward.geo.geocoding import lookup
from vanward.geo.geocoding.schemas import AddressQuery, AddressSuggestionList
from vanward.geo.schemas import Latitude, Longitude
from vanward.geo.travel import Point
from vanward.web.dependencies import Context
from vanward.web.routing import create_router

router = create_router("addresses")


@router.get("/addresses")
def search_addresses(
    query: AddressQuery, business: CurrentBusiness, context: Context
) -> AddressSuggestionList:
    return lookup.search_addresses(context, business, query)


@router.get("/addresses/nearby")
def search_nearby_addresses(
    lat: Latitude, lng: Longitude, business: CurrentBusiness, context: Context
) -> AddressSuggestionList:
    return lookup.search_nearby_addresses(context, Point(lat, lng))
