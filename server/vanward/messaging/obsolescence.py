"""Recognises a queued message that became wrong while it waited, as it can in an outage."""

from datetime import datetime, timedelta

from sqlalchemy import or_, select
from sqlalchemy.orm import Session

from vanward.jobs.travel_refresh import LEAVE_EARLIER_KEY_PREFIX
from vanward.messaging.job_messages import JobEvent
from vanward.messaging.models import OutboxMessage
from vanward.messaging.reminders import is_obsolete_reminder
from vanward.payments.messages import is_obsolete_link

# These messages state a time within about an hour of when they were queued.
URGENT_KEY_PREFIXES = (f"{JobEvent.ON_MY_WAY}:", LEAVE_EARLIER_KEY_PREFIX)
URGENT_MESSAGE_LIFETIME = timedelta(minutes=30)
SCHEDULE_EVENTS = (JobEvent.BOOKED, JobEvent.MOVED, JobEvent.CANCELED)


def is_obsolete(session: Session, message: OutboxMessage, now: datetime) -> bool:
    if message.id.startswith(URGENT_KEY_PREFIXES):
        return now > message.created_at + URGENT_MESSAGE_LIFETIME
    # First attempts are made at once and in order, so only a retry can follow a later event.
    is_retry = message.attempt_count > 1
    return is_obsolete_reminder(session, message, now) or (
        is_retry and (is_superseded(session, message) or is_obsolete_link(session, message, now))
    )


def is_superseded(session: Session, message: OutboxMessage) -> bool:
    """Return whether a later message about the time of the same job has been queued."""
    key_parts = message.id.split(":")
    if key_parts[0] not in SCHEDULE_EVENTS:
        return False
    job_id = key_parts[1]
    is_about_job = [
        OutboxMessage.id.startswith(f"{event}:{job_id}:", autoescape=True)
        for event in SCHEDULE_EVENTS
    ]
    later_messages = select(OutboxMessage.id).where(
        OutboxMessage.business_id == message.business_id,
        OutboxMessage.created_at > message.created_at,
        or_(*is_about_job),
    )
    return bool(session.scalar(select(later_messages.exists())))
