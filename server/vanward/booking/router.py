"""The JSON routes of the booking and manage pages. They need no sign-in."""

from typing import Annotated

from fastapi import Query, Request
from sqlalchemy.orm import Session

from vanward.booking import changes, creation
from vanward.booking.lookup import (
    get_bookable_service,
    get_business_by_slug,
    require_accepting_bookings,
)
from vanward.booking.schemas import (
    BookingCreate,
    BookingMove,
    BookingResponse,
    PublicSlotList,
    Quote,
    QuotedSlotList,
)
from vanward.booking.slot_search import SlotSearch, require_service_area
from vanward.businesses.models import Business
from vanward.catalog.add_ons import AddOnIds
from vanward.context import AppContext
from vanward.database import enable_autocommit
from vanward.errors import ErrorCode, InvalidInputError
from vanward.geo.geocoding.lookup import search_public_addresses
from vanward.geo.geocoding.schemas import AddressQuery, AddressSuggestionList
from vanward.geo.schemas import Latitude, Longitude
from vanward.geo.travel import Point
from vanward.jobs.models import Job
from vanward.jobs.schedule_change import create_travel_times
from vanward.messaging.job_messages import build_manage_url
from vanward.money import calculate_tax, calculate_total
from vanward.rate_limits.counters import RateLimit, enforce_rate_limits
from vanward.rate_limits.dependencies import Caller
from vanward.scheduling.slots import SlotRequest
from vanward.schemas import Id, ShortText
from vanward.sync.idempotency import claim_idempotency_key
from vanward.web.dependencies import Context, DatabaseSession, DateRangeQuery
from vanward.web.pages import negotiate_language
from vanward.web.routing import create_router

router = create_router("booking")


def count_address_lookup(
    session: Session, context: AppContext, business: Business, caller: str
) -> None:
    """`session` must autocommit, so that no counter stays locked and a refusal still counts."""
    uses = [(RateLimit.LOOKUPS_PER_CALLER, caller), (RateLimit.LOOKUPS_PER_BUSINESS, business.id)]
    enforce_rate_limits(session, context, uses)


def build_point(lat: float | None, lng: float | None) -> Point | None:
    if (lat is None) != (lng is None):
        raise InvalidInputError(
            ErrorCode.INVALID_REQUEST, "lat and lng must be given together", field="lat"
        )
    return None if lat is None or lng is None else Point(lat, lng)


def build_quote(business: Business, duration_min: int, price_cents: int) -> Quote:
    return Quote(
        duration_min=duration_min,
        price_cents=price_cents,
        tax_cents=calculate_tax(price_cents, business.tax_rate_percent, business.tax_mode),
        total_cents=calculate_total(price_cents, business.tax_rate_percent, business.tax_mode),
    )


def build_booking_response(context: AppContext, job: Job) -> BookingResponse:
    manage_url = build_manage_url(context.settings.public_url, job)
    return BookingResponse.from_row(job, manage_url=manage_url)


@router.get("/public/{slug}/slots")
def list_public_slots(
    slug: ShortText,
    service_id: Annotated[Id, Query(alias="serviceId")],
    date_range: DateRangeQuery,
    caller: Caller,
    session: DatabaseSession,
    context: Context,
    add_on_ids: Annotated[AddOnIds, Query(alias="addOnIds")] = (),
    lat: Latitude | None = None,
    lng: Longitude | None = None,
) -> QuotedSlotList:
    enable_autocommit(session)
    business, service = get_bookable_service(session, slug, service_id)
    add_ons = service.get_add_ons(add_on_ids)
    travel = create_travel_times(context, business)
    if point := build_point(lat, lng):
        count_address_lookup(session, context, business, caller)
        require_service_area(business, point, travel)

    request = SlotRequest(service.calculate_duration_min(add_ons), service.buffer_min, point)
    search = SlotSearch(session, business, request, travel, context.clock())
    slots = search.list_public_slots(date_range.first_day, date_range.last_day)
    quote = build_quote(business, request.duration_min, service.calculate_price_cents(add_ons))
    return QuotedSlotList.from_row(slots, quote=quote)


@router.get("/public/{slug}/addresses")
def list_public_addresses(
    slug: ShortText, query: AddressQuery, caller: Caller, session: DatabaseSession, context: Context
) -> AddressSuggestionList:
    enable_autocommit(session)
    business = get_business_by_slug(session, slug)
    require_accepting_bookings(business)
    count_address_lookup(session, context, business, caller)
    return search_public_addresses(context, business, query)


@router.post("/public/{slug}/bookings", status_code=201)
def create_booking(
    slug: ShortText,
    body: BookingCreate,
    request: Request,
    caller: Caller,
    session: DatabaseSession,
    context: Context,
) -> BookingResponse:
    business, service = get_bookable_service(session, slug, body.service_id)
    claim_idempotency_key(session, request, business.id, context.clock())
    language = negotiate_language(request, business.language)
    job = creation.create_booking(session, context, business, service, body, language, caller)
    return build_booking_response(context, job)


@router.get("/public/bookings/{token}/slots")
def list_booking_slots(
    token: Id, date_range: DateRangeQuery, session: DatabaseSession, context: Context
) -> PublicSlotList:
    business, job = changes.get_booking(session, token)
    travel = create_travel_times(context, business)
    search = changes.create_move_search(session, business, job, travel, context.clock())
    return search.list_public_slots(date_range.first_day, date_range.last_day)


@router.post("/public/bookings/{token}/move")
def move_booking(
    token: Id, body: BookingMove, session: DatabaseSession, context: Context
) -> BookingResponse:
    job = changes.move_booking(session, context, token, body.start)
    return build_booking_response(context, job)


@router.post("/public/bookings/{token}/cancel", status_code=204)
def cancel_booking(token: Id, session: DatabaseSession, context: Context) -> None:
    changes.cancel_booking(session, context, token)
