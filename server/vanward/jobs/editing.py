"""Edits and deletes jobs."""

from sqlalchemy.orm import Session

from vanward.businesses.locking import lock_business
from vanward.businesses.models import Business
from vanward.businesses.tenancy import select_owned
from vanward.context import AppContext
from vanward.database import generate_url_token
from vanward.errors import ConflictError, ErrorCode
from vanward.jobs.models import Job, JobStatus
from vanward.jobs.patching import Changes, list_jobs_in_scope, resolve_patch
from vanward.jobs.schedule_change import (
    ScheduleChange,
    build_stop,
    create_travel_times,
    plan_schedule_change,
)
from vanward.jobs.schedule_queries import get_base_point
from vanward.jobs.schemas import JobPatch, SeriesScope
from vanward.messaging.client_notifications import notify_job_edit
from vanward.payments.job_balance import get_charge_terms, void_job_charge
from vanward.payments.models import Payment
from vanward.scheduling.schedule import Stop
from vanward.scheduling.travel_times import TravelTimes


def build_edited_stop(job: Job, changes: Changes) -> Stop | None:
    """Return the stop of `job` after `changes`, or None if the job is then canceled."""
    if changes.get("status", job.status) is JobStatus.CANCELED:
        return None
    return build_stop(job)._replace(
        start=changes.get("start", job.start),
        end=changes.get("end", job.end),
        buffer_min=changes.get("buffer_min", job.buffer_min),
        point=changes.get("address", job.address).point,
    )


def list_rescheduled_jobs(changes_by_job: dict[Job, Changes]) -> list[Job]:
    return [
        job
        for job, changes in changes_by_job.items()
        if build_edited_stop(job, changes) != build_edited_stop(job, {})
    ]


def list_changed_jobs(changes_by_job: dict[Job, Changes], column_name: str) -> list[Job]:
    return [
        job
        for job, changes in changes_by_job.items()
        if column_name in changes and changes[column_name] != getattr(job, column_name)
    ]


def plan_edits(
    session: Session, business: Business, travel: TravelTimes, changes_by_job: dict[Job, Changes]
) -> ScheduleChange | None:
    """Return the effect of the changes on the schedule, or None if they have none."""
    jobs = list_rescheduled_jobs(changes_by_job)
    if not jobs:
        return None
    added = [stop for job in jobs if (stop := build_edited_stop(job, changes_by_job[job]))]
    return plan_schedule_change(session, business, travel, list(map(build_stop, jobs)), added)


def apply_edits(
    session: Session,
    business: Business,
    travel: TravelTimes,
    changes_by_job: dict[Job, Changes],
    allow_conflict: bool,
) -> None:
    """Apply the changes, and update every drive that they affect. Requires the business lock."""
    rescheduled_jobs = list_rescheduled_jobs(changes_by_job)
    schedule_change = plan_edits(session, business, travel, changes_by_job)
    if schedule_change and not allow_conflict:
        schedule_change.refuse_conflicts()
    for job, changes in changes_by_job.items():
        previous_terms = get_charge_terms(job)
        for name, value in changes.items():
            setattr(job, name, value)
        if "client_id" in changes:
            # The previous client's link must not show or change another client's job.
            job.manage_token = generate_url_token()
        if get_charge_terms(job) != previous_terms:
            void_job_charge(session, job)
    if schedule_change:
        schedule_change.store_drives(session, business, rescheduled_jobs)


def update_job(
    session: Session, context: AppContext, business: Business, job_id: str, patch: JobPatch
) -> Job:
    now = context.clock()
    travel = create_travel_times(context, business)
    changes_by_job = resolve_patch(session, business, job_id, patch, now)
    plan_edits(session, business, travel, changes_by_job)
    job, changes = next(iter(changes_by_job.items()))
    return_pair = (changes.get("address", job.address).point, get_base_point(business))
    if changes.get("status", job.status) is JobStatus.COMPLETED:
        travel.load_legs([return_pair])

    lock_business(session, business.id)
    changes_by_job = resolve_patch(session, business, job_id, patch, now)
    moved_jobs = list_changed_jobs(changes_by_job, "start")
    jobs_with_new_status = list_changed_jobs(changes_by_job, "status")
    apply_edits(session, business, travel, changes_by_job, patch.allow_conflict)
    if patch.notify_client:
        notify_job_edit(session, context, business, patch, jobs_with_new_status, moved_jobs)

    job, changes = next(iter(changes_by_job.items()))
    if job.status is JobStatus.COMPLETED and changes.keys() & {"status", "address"}:
        job.return_distance_meters = round(travel.get_leg(*return_pair).distance_meters)
    if changes.get("started_at") and job.en_route_at:
        business.has_new_drives = True
    return job


def delete_job(
    session: Session, context: AppContext, business: Business, job_id: str, scope: SeriesScope
) -> None:
    travel = create_travel_times(context, business)
    stops = list(map(build_stop, list_jobs_in_scope(session, business, job_id, scope)))
    plan_schedule_change(session, business, travel, removed=stops)

    lock_business(session, business.id)
    jobs = list_jobs_in_scope(session, business, job_id, scope)
    payments = select_owned(Payment, business).where(Payment.job_id.in_([job.id for job in jobs]))
    if session.scalar(payments.limit(1)):
        raise ConflictError(ErrorCode.JOB_HAS_PAYMENTS, "a job with payments can only be canceled")
    change = plan_schedule_change(session, business, travel, removed=list(map(build_stop, jobs)))
    change.store_drives(session, business)
    for job in jobs:
        session.delete(job)
