"""A private iCalendar feed of the business's jobs, for subscribing in another calendar."""

from datetime import datetime, timedelta

from icalendar import Calendar, Event
from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from vanward.businesses.locking import lock_business
from vanward.businesses.models import Business
from vanward.businesses.tenancy import select_owned
from vanward.database import generate_url_token
from vanward.errors import ErrorCode, NotFoundError
from vanward.exports.models import CalendarFeed
from vanward.jobs.models import Job, JobStatus

FEED_HISTORY = timedelta(days=90)
REFRESH_INTERVAL = timedelta(hours=1)


def create_feed(session: Session, business: Business) -> CalendarFeed:
    """Switch the feed on with a new token, which revokes any earlier URL."""
    lock_business(session, business.id)
    return session.merge(CalendarFeed(business_id=business.id, token=generate_url_token()))


def delete_feed(session: Session, business: Business) -> None:
    lock_business(session, business.id)
    session.execute(delete(CalendarFeed).where(CalendarFeed.business_id == business.id))


def render_feed(session: Session, token: str, now: datetime) -> bytes:
    business = session.scalar(
        select(Business).join(CalendarFeed).where(CalendarFeed.token == token)
    )
    if business is None:
        raise NotFoundError(ErrorCode.NOT_FOUND, "calendar feed token is unknown or revoked")

    calendar = Calendar()
    calendar.add("prodid", "-//Vanward//Jobs//EN")
    calendar.add("version", "2.0")
    calendar.add("x-wr-calname", business.name)
    calendar.add("refresh-interval", REFRESH_INTERVAL, parameters={"VALUE": "DURATION"})
    job_query = (
        select_owned(Job, business)
        .where(Job.start >= now - FEED_HISTORY, Job.status != JobStatus.CANCELED)
        .order_by(Job.start)
    )
    for job in session.scalars(job_query):
        calendar.add_component(build_event(job, now))
    content: bytes = calendar.to_ical()
    return content


def build_event(job: Job, now: datetime) -> Event:
    """Access notes, such as gate codes, are left out: calendar providers store the feed."""
    event = Event()
    event.add("uid", f"{job.business_id}.{job.id}@vanward")
    event.add("dtstamp", now)
    event.add("sequence", job.revision)
    event.add("dtstart", job.start)
    event.add("dtend", job.end)
    event.add("summary", f"{job.client_name} · {job.service_name}")
    event.add("location", job.address.full_text)
    event.add("geo", (job.address.lat, job.address.lng))
    if job.notes:
        event.add("description", job.notes)
    return event
