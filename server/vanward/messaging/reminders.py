"""Reminders on the day before a job. They are derived from the jobs, never scheduled ahead."""

from datetime import datetime, time, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import BigInteger, cast, exists, extract, func, literal, or_, select
from sqlalchemy.orm import Session

from vanward.businesses.models import Business
from vanward.clients.models import Client
from vanward.clock import get_date_range_bounds
from vanward.context import AppContext
from vanward.jobs.models import Job, JobStatus
from vanward.messaging.client_notifications import notify_client
from vanward.messaging.job_messages import JobEvent
from vanward.messaging.models import OutboxMessage

# Local times between which reminders are queued.
EARLIEST_REMINDER_TIME = time(9)
LATEST_REMINDER_TIME = time(21)

KEY_PREFIX = f"{JobEvent.REMINDER}:"
# The key includes the start, so a job that moves gets a new reminder.
REMINDER_KEY = func.concat(KEY_PREFIX, Job.id, ":", cast(extract("epoch", Job.start), BigInteger))


def queue_due_reminders(context: AppContext) -> None:
    with context.session_factory() as session:
        timezones = session.scalars(select(Business.timezone).distinct()).all()
    for timezone in timezones:
        local_now = context.clock().astimezone(ZoneInfo(timezone))
        if EARLIEST_REMINDER_TIME <= local_now.time() < LATEST_REMINDER_TIME:
            queue_zone_reminders(context, ZoneInfo(timezone), local_now)


def queue_zone_reminders(context: AppContext, zone: ZoneInfo, local_now: datetime) -> None:
    tomorrow = local_now.date() + timedelta(days=1)
    day_start, day_end = get_date_range_bounds(tomorrow, tomorrow, zone)
    is_queued = exists().where(
        OutboxMessage.business_id == Job.business_id, OutboxMessage.id == REMINDER_KEY
    )
    query = (
        select(Job, Business, REMINDER_KEY)
        .join(Business, Business.id == Job.business_id)
        .outerjoin(Client, (Client.business_id == Job.business_id) & (Client.id == Job.client_id))
        .where(
            Business.timezone == zone.key,
            Job.status == JobStatus.SCHEDULED,
            Job.start >= day_start,
            Job.start < day_end,
            # A job that was arranged on the day before needs no reminder.
            Job.created_at < datetime.combine(local_now.date(), EARLIEST_REMINDER_TIME, zone),
            or_(Job.contact.is_not(None), Client.email.is_not(None)),
            ~is_queued,
        )
    )
    with context.session_factory() as session:
        for job, business, key in session.execute(query).all():
            notify_client(session, context, business, job, JobEvent.REMINDER, key)
            session.commit()


def is_obsolete_reminder(session: Session, message: OutboxMessage, now: datetime) -> bool:
    """Return whether the job was moved, canceled, deleted or due while the message was queued."""
    if not message.id.startswith(KEY_PREFIX):
        return False
    is_job_current = exists().where(
        Job.business_id == message.business_id,
        Job.status == JobStatus.SCHEDULED,
        Job.start > now,
        literal(message.id) == REMINDER_KEY,
    )
    return not session.scalar(select(is_job_current))
