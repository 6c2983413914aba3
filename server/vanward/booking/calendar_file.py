from datetime import datetime

from icalendar import STATUS, Calendar, Event

from vanward.businesses.models import Business
from vanward.jobs.models import Job, JobStatus


def render_calendar_file(business: Business, job: Job, manage_url: str, now: datetime) -> bytes:
    """The UID is stable and the sequence grows, so that importing again updates the event."""
    event = Event.new(
        uid=f"booking.{business.id}.{job.id}@vanward",
        stamp=now,
        sequence=job.revision,
        start=job.start,
        end=job.end,
        summary=f"{job.service_name} · {business.name}",
        location=job.address.full_text,
        description=manage_url,
        url=manage_url,
        status=STATUS.CANCELLED if job.status is JobStatus.CANCELED else STATUS.CONFIRMED,
    )
    calendar = Calendar()
    calendar.add("prodid", "-//Vanward//Booking//EN")
    calendar.add("version", "2.0")
    calendar.add_component(event)
    content: bytes = calendar.to_ical()
    return content
