"""What a client can do with the private link to their booking."""

from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import Session

from vanward.booking.notifications import announce_booking_event
from vanward.booking.slot_search import SlotSearch
from vanward.businesses.locking import lock_business
from vanward.businesses.models import Business
from vanward.context import AppContext
from vanward.errors import ConflictError, ErrorCode, NotFoundError
from vanward.jobs.editing import apply_edits, plan_edits
from vanward.jobs.models import Job, JobSource, JobStatus
from vanward.jobs.patching import resolve_move
from vanward.jobs.schedule_change import create_travel_times
from vanward.messaging.job_messages import JobEvent
from vanward.rate_limits.counters import RateLimit, enforce_rate_limit
from vanward.scheduling.rules import MINUTE, round_up_to_minutes
from vanward.scheduling.slots import SlotRequest
from vanward.scheduling.travel_times import TravelTimes


def get_booking(session: Session, token: str) -> tuple[Business, Job]:
    query = select(Business, Job).join(Job).where(Job.manage_token == token)
    row = session.execute(query).one_or_none()
    if row is None:
        raise NotFoundError(ErrorCode.NOT_FOUND, "token belongs to no booking")
    business, job = row
    return business, job


def lock_booking(session: Session, business: Business, token: str) -> Job:
    """Return the job as it is under the business lock. The owner may have deleted it."""
    lock_business(session, business.id)
    return get_booking(session, token)[1]


def get_change_deadline(business: Business, job: Job) -> datetime:
    return job.start - business.availability.change_cutoff_min * MINUTE


def is_changeable(business: Business, job: Job, now: datetime) -> bool:
    """A job that the owner entered is changed only by the owner."""
    return (
        job.source is JobSource.BOOKING
        and job.status is JobStatus.SCHEDULED
        and now <= get_change_deadline(business, job)
    )


def require_changeable(business: Business, job: Job, now: datetime) -> None:
    if not is_changeable(business, job, now):
        raise ConflictError(
            ErrorCode.BOOKING_NOT_CHANGEABLE, "the job is not a scheduled booking before its cutoff"
        )


def create_move_search(
    session: Session, business: Business, job: Job, travel: TravelTimes, now: datetime
) -> SlotSearch:
    require_changeable(business, job, now)
    duration_min = round_up_to_minutes((job.end - job.start).total_seconds())
    request = SlotRequest(duration_min, job.buffer_min, job.address.point)
    return SlotSearch(session, business, request, travel, now, moved_job_id=job.id)


def move_booking(session: Session, context: AppContext, token: str, start: datetime) -> Job:
    business, job = get_booking(session, token)
    if job.start == start and job.status is JobStatus.SCHEDULED:
        return job
    now = context.clock()
    travel = create_travel_times(context, business)
    # These load every leg into `travel`, so that nothing is routed under the lock.
    create_move_search(session, business, job, travel, now).require_slot(start)
    plan_edits(session, business, travel, {job: resolve_move(job, start)})

    job = lock_booking(session, business, token)
    if job.start != start:
        create_move_search(session, business, job, travel, now).require_slot(start)
        enforce_rate_limit(session, context, RateLimit.CHANGES_PER_BOOKING, token)
        # The slot was checked above, and a `job_conflict` refusal would name another client.
        apply_edits(session, business, travel, {job: resolve_move(job, start)}, allow_conflict=True)
        announce_booking_event(session, context, business, job, JobEvent.MOVED)
    return job


def cancel_booking(session: Session, context: AppContext, token: str) -> None:
    business, job = get_booking(session, token)
    changes = {"status": JobStatus.CANCELED}
    travel = create_travel_times(context, business)
    plan_edits(session, business, travel, {job: changes})

    job = lock_booking(session, business, token)
    if job.status is not JobStatus.CANCELED:
        require_changeable(business, job, context.clock())
        apply_edits(session, business, travel, {job: changes}, allow_conflict=True)
        announce_booking_event(session, context, business, job, JobEvent.CANCELED)
