"""Queues messages to the client of a job. Call these under the business lock, after the change."""

from datetime import datetime

from sqlalchemy.orm import Session

from vanward.businesses.models import Business
from vanward.clients.models import Client
from vanward.context import AppContext
from vanward.i18n.formatting import Formatter
from vanward.jobs.models import Job, JobContact
from vanward.messaging.consent import choose_client_recipient
from vanward.messaging.job_messages import JobEvent, build_job_message
from vanward.messaging.outbox import Recipient, enqueue_message


def get_job_contact(session: Session, business: Business, job: Job) -> JobContact:
    """Return the details submitted with the booking, or else those of the client row."""
    if job.contact:
        return job.contact
    client = session.get(Client, (business.id, job.client_id)) if job.client_id else None
    return JobContact(
        phone_e164=client.phone_e164 if client else None,
        email=client.email if client else None,
        language=business.language,
        allows_reminder_texts=False,
    )


def choose_job_recipient(
    session: Session, context: AppContext, contact: JobContact, event: JobEvent
) -> Recipient | None:
    allows_text = contact.allows_reminder_texts or event is not JobEvent.REMINDER
    phone_e164 = contact.phone_e164 if allows_text else None
    return choose_client_recipient(session, context.gateways, phone_e164, contact.email)


def notify_client(
    session: Session,
    context: AppContext,
    business: Business,
    job: Job,
    event: JobEvent,
    deduplication_key: str | None = None,
    arrival: datetime | None = None,
) -> Recipient | None:
    """Queue one message and return its recipient, or None if the client cannot be reached."""
    contact = get_job_contact(session, business, job)
    recipient = choose_job_recipient(session, context, contact, event)
    if recipient:
        formatter = Formatter(contact.language, business)
        params = {"arrival": formatter.format_time(arrival)} if arrival else {}
        content = build_job_message(
            event, job, recipient.channel, formatter, context.settings.public_url, **params
        )
        key = deduplication_key or f"{event}:{job.id}:{business.revision}"
        enqueue_message(session, business.id, key, recipient, content, context.clock())
    return recipient


def notify_job_moved(session: Session, context: AppContext, business: Business, job: Job) -> None:
    notify_client(session, context, business, job, JobEvent.MOVED)


def notify_job_canceled(
    session: Session, context: AppContext, business: Business, job: Job
) -> None:
    notify_client(session, context, business, job, JobEvent.CANCELED)


def notify_on_my_way(
    session: Session, context: AppContext, business: Business, job: Job, arrival: datetime
) -> None:
    notify_client(session, context, business, job, JobEvent.ON_MY_WAY, arrival=arrival)
