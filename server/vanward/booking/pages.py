"""The booking page, and the manage page, which is also the confirmation."""

from datetime import datetime, timedelta
from enum import StrEnum
from typing import Annotated

from babel.numbers import get_currency_precision
from fastapi import Query, Request, Response
from fastapi.responses import RedirectResponse

from vanward.booking.calendar_file import render_calendar_file
from vanward.booking.changes import get_booking, get_change_deadline, is_changeable
from vanward.booking.lookup import get_business_by_slug
from vanward.booking.schemas import MAX_NOTES_LENGTH
from vanward.businesses.models import Business
from vanward.businesses.tenancy import select_owned
from vanward.catalog.models import Service
from vanward.i18n.formatting import Formatter
from vanward.i18n.translation import load_catalog
from vanward.jobs.models import Job, JobStatus, PaymentState
from vanward.messaging.client_notifications import get_job_contact, list_job_recipients
from vanward.messaging.job_messages import JobEvent, build_manage_url
from vanward.schemas import Id, ShortText
from vanward.web.dependencies import Context, DatabaseSession
from vanward.web.pages import negotiate_language, render_page
from vanward.web.routing import create_router

# How long a job that is under way can run past its end time.
MAX_OVERRUN = timedelta(hours=4)

router = create_router("booking")


class BookingStage(StrEnum):
    """Each value is a key prefix in the "manage" catalog."""

    BOOKED = "booked"
    ON_THE_WAY = "onTheWay"
    STARTED = "started"
    OVER = "over"
    CANCELED = "canceled"


STAGE_BY_STATUS = {
    JobStatus.SCHEDULED: BookingStage.BOOKED,
    JobStatus.EN_ROUTE: BookingStage.ON_THE_WAY,
    JobStatus.IN_PROGRESS: BookingStage.STARTED,
    JobStatus.COMPLETED: BookingStage.OVER,
    JobStatus.CANCELED: BookingStage.CANCELED,
}


def get_booking_stage(job: Job, now: datetime) -> BookingStage:
    """A job also ends by the clock, since an owner may never mark it as completed."""
    stage = STAGE_BY_STATUS[job.status]
    is_under_way = stage in (BookingStage.ON_THE_WAY, BookingStage.STARTED)
    end = job.end + MAX_OVERRUN if is_under_way else job.end
    return BookingStage.OVER if end <= now and stage is not BookingStage.CANCELED else stage


def get_price_key(job: Job, stage: BookingStage) -> str | None:
    """Return the key of the text that states the price, or None for a canceled job."""
    if stage is BookingStage.CANCELED:
        return None
    if job.payment_state is PaymentState.PAID:
        return "manage.price.paid"
    name = "total" if stage is BookingStage.OVER else "due"
    return f"manage.price.{name}WithTax" if job.tax_cents else f"manage.price.{name}"


def build_script_data(request: Request, business: Business, now: datetime) -> dict[str, object]:
    """Return what scripts/page.js reads. Anyone can see it, so it has no address."""
    formatter = Formatter(negotiate_language(request, business.language), business)
    today = now.astimezone(business.zone).date()
    return {
        "slug": business.slug,
        "locale": str(formatter.locale).replace("_", "-"),
        # Browsers and Babel can disagree about a locale's clock, and one page uses both.
        "hourCycle": "h23" if "H" in formatter.locale.time_formats["short"].pattern else "h12",
        "timeZone": business.timezone,
        "zoneName": formatter.format_zone_name(),
        "currency": business.currency,
        "currencyDecimals": get_currency_precision(business.currency),
        "firstDay": today.isoformat(),
        "lastDay": business.availability.get_last_bookable_day(today).isoformat(),
        "texts": load_catalog(formatter.language, "page")
        | load_catalog(formatter.language, "booking"),
    }


@router.get("/b/{slug}", include_in_schema=False)
def show_booking_page(
    slug: ShortText, request: Request, session: DatabaseSession, context: Context
) -> Response:
    business = get_business_by_slug(session, slug)
    if slug != business.slug:
        # Not permanent: browsers would cache that, and the owner can return to a former name.
        return RedirectResponse(f"/b/{business.slug}")

    query = select_owned(Service, business).where(Service.active)
    services = session.scalars(query.order_by(Service.created_at, Service.name)).all()
    if not (services and business.is_accepting_bookings):
        return render_page(request, "booking/closed.html", business)
    return render_page(
        request,
        "booking/book.html",
        business,
        services=services,
        can_send_texts=context.gateways.sms is not None,
        max_notes_length=MAX_NOTES_LENGTH,
        script_data=build_script_data(request, business, context.clock()),
    )


@router.get("/m/{token}", include_in_schema=False)
def show_manage_page(
    token: Id,
    request: Request,
    session: DatabaseSession,
    context: Context,
    last_event: Annotated[ShortText, Query(alias="event")] = "",
) -> Response:
    business, job = get_booking(session, token)
    now = context.clock()
    stage = get_booking_stage(job, now)
    contact = get_job_contact(session, business, job)
    recipients = list_job_recipients(session, context, contact, JobEvent.BOOKED)
    return render_page(
        request,
        "booking/manage.html",
        business,
        job=job,
        service=job.service_description,
        last_event=last_event,
        channel=recipients[0].channel if recipients else None,
        stage=stage,
        price_key=get_price_key(job, stage),
        is_changeable=is_changeable(business, job, now),
        change_deadline=get_change_deadline(business, job),
        can_book_again=business.is_accepting_bookings,
        script_data=build_script_data(request, business, now),
    )


@router.get("/m/{token}/calendar.ics", include_in_schema=False)
def download_calendar_file(token: Id, session: DatabaseSession, context: Context) -> Response:
    business, job = get_booking(session, token)
    manage_url = build_manage_url(context.settings.public_url, job)
    return Response(
        render_calendar_file(business, job, manage_url, context.clock()),
        media_type="text/calendar",
        headers={"Content-Disposition": 'attachment; filename="booking.ics"'},
    )
