"""Tells the client and the owner about a booking, or about the client's change to one."""

from sqlalchemy.orm import Session

from vanward.businesses.models import Business
from vanward.context import AppContext
from vanward.i18n.formatting import Formatter
from vanward.jobs.models import Job
from vanward.messaging.client_notifications import notify_client
from vanward.messaging.job_messages import JobEvent
from vanward.messaging.outbox import MessageContent
from vanward.messaging.owner_notifications import notify_owner


def announce_booking_event(
    session: Session, context: AppContext, business: Business, job: Job, event: JobEvent
) -> None:
    notify_client(session, context, business, job, event)

    formatter = Formatter(business.language, business)
    body = formatter.translate(
        f"notification.{event}OwnerBody",
        client=job.client_name,
        service=job.service_name,
        day=formatter.format_short_day(job.start),
        time=formatter.format_time(job.start),
    )
    content = MessageContent(formatter.translate(f"notification.{event}OwnerTitle"), body)
    notify_owner(session, context, business, f"owner:{event}:{job.id}:{business.revision}", content)
