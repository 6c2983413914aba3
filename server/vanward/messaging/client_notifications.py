"""Queues messages to the client of a job. Call these under the business lock, after the change."""

from datetime import datetime

from sqlalchemy.orm import Session

from vanward.businesses.models import Business
from vanward.clients.models import Client
from vanward.context import AppContext
from vanward.i18n.formatting import Formatter
from vanward.jobs.models import Job, JobContact, JobStatus
from vanward.jobs.schemas import JobPatch
from vanward.messaging.consent import choose_client_recipient
from vanward.messaging.job_messages import SERIES_KEY_SUFFIX, JobEvent, build_job_message
from vanward.messaging.models import Channel
from vanward.messaging.outbox import Recipient, enqueue_message
from vanward.scheduling.rules import MINUTE

# Allows for a phone's clock that is behind, and for a drive of 0 minutes.
ARRIVAL_GRACE_PERIOD = 5 * MINUTE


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


def list_job_recipients(
    session: Session, context: AppContext, contact: JobContact, event: JobEvent
) -> list[Recipient]:
    """A confirmation goes by SMS and by e-mail; any other message goes to the first that works."""
    allows_text = contact.allows_reminder_texts or event is not JobEvent.REMINDER
    phone_e164 = contact.phone_e164 if allows_text else None
    recipient = choose_client_recipient(session, context.gateways, phone_e164, contact.email)
    if recipient is None:
        return []
    if event is JobEvent.BOOKED and recipient.channel is Channel.SMS and contact.email:
        return [recipient, Recipient(Channel.EMAIL, contact.email)]
    return [recipient]


def notify_client(
    session: Session,
    context: AppContext,
    business: Business,
    job: Job,
    event: JobEvent,
    deduplication_key: str | None = None,
    arrival: datetime | None = None,
    includes_later_jobs: bool = False,
) -> None:
    """Queue the message for `event`, unless the client cannot be reached."""
    contact = get_job_contact(session, business, job)
    formatter = Formatter(contact.language, business)
    params = {"arrival": formatter.format_time(arrival)} if arrival else {}
    public_url = context.settings.public_url
    for recipient in list_job_recipients(session, context, contact, event):
        content = build_job_message(
            event, job, recipient.channel, formatter, public_url, includes_later_jobs, **params
        )
        key = deduplication_key or f"{event}:{job.id}:{business.revision}:{recipient.channel}"
        if includes_later_jobs:
            key += SERIES_KEY_SUFFIX
        enqueue_message(session, business.id, key, recipient, content, context.clock())


def notify_job_edit(
    session: Session,
    context: AppContext,
    business: Business,
    patch: JobPatch,
    jobs_with_new_status: list[Job],
    moved_jobs: list[Job],
) -> None:
    """Report in one message what `patch` did to a job, or to the jobs of a series in order.

    An outdated edit that was made offline is not reported.
    """
    now = context.clock()
    if patch.status is JobStatus.EN_ROUTE and jobs_with_new_status:
        job = jobs_with_new_status[0]
        travel_time = (job.travel_from_prev_min or 0) * MINUTE
        arrival = patch.arrives_at or (job.en_route_at or now) + travel_time
        if arrival >= now - ARRIVAL_GRACE_PERIOD:
            notify_client(session, context, business, job, JobEvent.ON_MY_WAY, arrival=arrival)
        return

    if patch.status is JobStatus.CANCELED:
        event, jobs = JobEvent.CANCELED, jobs_with_new_status
    else:
        event = JobEvent.MOVED
        jobs = [job for job in moved_jobs if job.status is not JobStatus.CANCELED]
    if upcoming_jobs := [job for job in jobs if job.end > now]:
        job, *later_jobs = upcoming_jobs
        notify_client(session, context, business, job, event, includes_later_jobs=bool(later_jobs))
