"""Recognises a queued message that became wrong while it waited, as it can in an outage."""

from datetime import datetime, timedelta

from sqlalchemy import Select, or_, select
from sqlalchemy.orm import Session

from vanward.jobs.travel_refresh import LEAVE_EARLIER_KEY_PREFIX
from vanward.messaging.job_messages import SERIES_KEY_SUFFIX, JobEvent
from vanward.messaging.models import MessageStatus, OutboxMessage
from vanward.messaging.reminders import is_obsolete_reminder
from vanward.payments.messages import is_obsolete_link

# These messages state a time within about an hour of when they were queued.
URGENT_KEY_PREFIXES = (f"{JobEvent.ON_MY_WAY}:", LEAVE_EARLIER_KEY_PREFIX)
URGENT_MESSAGE_LIFETIME = timedelta(minutes=30)
SCHEDULE_EVENTS = (JobEvent.BOOKED, JobEvent.MOVED, JobEvent.CANCELED)
SCHEDULE_KEY_PREFIXES = tuple(f"{event}:" for event in SCHEDULE_EVENTS)
IS_SERIES_MESSAGE = OutboxMessage.id.endswith(SERIES_KEY_SUFFIX)


def is_obsolete(session: Session, message: OutboxMessage, now: datetime) -> bool:
    if message.id.startswith(URGENT_KEY_PREFIXES):
        return now > message.created_at + URGENT_MESSAGE_LIFETIME
    # First attempts are made at once and in order, so only a retry can follow a later event.
    is_retry = message.attempt_count > 1
    return is_obsolete_reminder(session, message, now) or (
        is_retry and (is_superseded(session, message) or is_obsolete_link(session, message, now))
    )


def select_schedule_messages(message: OutboxMessage) -> Select[str]:
    """Select the messages about the time of the job that the key of `message` names."""
    job_id = message.id.split(":")[1]
    is_about_job = [
        OutboxMessage.id.startswith(f"{event}:{job_id}:", autoescape=True)
        for event in SCHEDULE_EVENTS
    ]
    return select(OutboxMessage.id).where(
        OutboxMessage.business_id == message.business_id, or_(*is_about_job)
    )


def is_superseded(session: Session, message: OutboxMessage) -> bool:
    """Return whether a later message covers every job that `message` gives the time of."""
    if not message.id.startswith(SCHEDULE_KEY_PREFIXES):
        return False
    later_messages = select_schedule_messages(message).where(
        OutboxMessage.created_at > message.created_at
    )
    if message.id.endswith(SERIES_KEY_SUFFIX):
        later_messages = later_messages.where(IS_SERIES_MESSAGE)
    return bool(session.scalar(select(later_messages.exists())))


def has_queued_predecessor(session: Session, message: OutboxMessage) -> bool:
    """Return whether an earlier series message, which `message` does not supersede, is queued.

    If that one arrived last, it would leave the client with an outdated time for the job.
    """
    if not message.id.startswith(SCHEDULE_KEY_PREFIXES) or message.id.endswith(SERIES_KEY_SUFFIX):
        return False
    earlier_messages = select_schedule_messages(message).where(
        OutboxMessage.created_at < message.created_at,
        OutboxMessage.status == MessageStatus.QUEUED,
        IS_SERIES_MESSAGE,
    )
    return bool(session.scalar(select(earlier_messages.exists())))
