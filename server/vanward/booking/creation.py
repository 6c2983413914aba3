"""Turns a client's submission into a job."""

from datetime import datetime

from sqlalchemy.orm import Session

from vanward.booking.lookup import get_bookable_service
from vanward.booking.notifications import announce_booking_event
from vanward.booking.schemas import BookingCreate
from vanward.booking.slot_search import SlotSearch, require_service_area
from vanward.businesses.locking import lock_business
from vanward.businesses.models import Business
from vanward.catalog.models import Service
from vanward.clients.editing import find_client_by_contact
from vanward.clients.models import Client
from vanward.contacts import normalize_email, normalize_phone
from vanward.context import AppContext
from vanward.errors import ErrorCode, InvalidInputError
from vanward.i18n.translation import Language
from vanward.jobs.creation import build_job
from vanward.jobs.models import Job, JobContact, JobSource
from vanward.jobs.schedule_change import ScheduleChange, build_stop, create_travel_times
from vanward.messaging.job_messages import JobEvent
from vanward.rate_limits.counters import RateLimit, enforce_rate_limits
from vanward.scheduling.schedule import get_occupied_days
from vanward.scheduling.slots import SlotRequest
from vanward.scheduling.travel_times import TravelTimes


def build_contact(business: Business, body: BookingCreate, language: Language) -> JobContact:
    if not (body.phone or body.email):
        raise InvalidInputError(ErrorCode.CONTACT_REQUIRED, "phone or email is required")
    return JobContact(
        phone_e164=normalize_phone(body.phone, business.country) if body.phone else None,
        email=normalize_email(body.email) if body.email else None,
        language=language,
        allows_reminder_texts=body.allows_reminder_texts,
    )


def plan_booking(
    session: Session,
    business: Business,
    service: Service,
    body: BookingCreate,
    travel: TravelTimes,
    now: datetime,
) -> tuple[Job, ScheduleChange]:
    """Return the unsaved job and its effect on the schedule, or refuse the slot."""
    add_ons = service.get_add_ons(body.add_on_ids)
    point = body.address.point
    require_service_area(business, point, travel)
    request = SlotRequest(service.calculate_duration_min(add_ons), service.buffer_min, point)
    schedule = SlotSearch(session, business, request, travel, now).require_slot(body.start)

    job = build_job(business, service, add_ons, body.address, body.start, now)
    stops = [build_stop(job)]
    days = get_occupied_days(stops, business.zone)
    return job, ScheduleChange(schedule, days, travel, added=stops)


def enforce_booking_limits(
    session: Session, context: AppContext, business: Business, contact: JobContact, caller: str
) -> None:
    destinations = filter(None, [contact.phone_e164, contact.email])
    uses = [
        (RateLimit.BOOKINGS_PER_BUSINESS, business.id),
        (RateLimit.BOOKINGS_PER_CALLER, caller),
        *((RateLimit.BOOKINGS_PER_DESTINATION, destination) for destination in destinations),
    ]
    enforce_rate_limits(session, context, uses)


def match_or_create_client(
    session: Session, business: Business, body: BookingCreate, contact: JobContact, now: datetime
) -> Client:
    """A matched client is left unchanged, since anyone can type a known phone number."""
    client = find_client_by_contact(session, business, contact.phone_e164, contact.email)
    if client is None:
        client = Client(
            business_id=business.id,
            name=body.name,
            phone_e164=contact.phone_e164,
            email=contact.email,
            address=body.address,
            created_at=now,
        )
        session.add(client)
        session.flush()
    return client


def create_booking(
    session: Session,
    context: AppContext,
    business: Business,
    service: Service,
    body: BookingCreate,
    language: Language,
    caller: str,
) -> Job:
    now = context.clock()
    contact = build_contact(business, body, language)
    travel = create_travel_times(context, business)
    planned_revision = business.revision
    job, change = plan_booking(session, business, service, body, travel, now)

    lock_business(session, business.id)
    # Every write increments the revision, so the plan holds if the only increment is our own.
    if business.revision != planned_revision + 1:
        _, service = get_bookable_service(session, str(business.slug), body.service_id)
        job, change = plan_booking(session, business, service, body, travel, now)
    enforce_booking_limits(session, context, business, contact, caller)

    job.client_id = match_or_create_client(session, business, body, contact, now).id
    job.client_name = body.name
    job.contact = contact
    job.source = JobSource.BOOKING
    job.notes = body.notes
    change.store_drives(session, business, [job])
    session.add(job)
    session.flush()
    announce_booking_event(session, context, business, job, JobEvent.BOOKED)
    return job
