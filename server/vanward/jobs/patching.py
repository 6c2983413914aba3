"""Translates a JobPatch into new column values, without changing any row."""

from datetime import datetime
from typing import Any

from sqlalchemy.orm import Session

from vanward.businesses.models import Business
from vanward.businesses.tenancy import get_owned, select_owned
from vanward.catalog.models import Service
from vanward.clients.models import Client
from vanward.jobs.creation import get_active_service, validate_interval
from vanward.jobs.models import Job, JobStatus
from vanward.jobs.schemas import JobPatch, SeriesScope
from vanward.scheduling.repeats import move_series
from vanward.scheduling.rules import MINUTE

Changes = dict[str, Any]

COPIED_FIELDS = {"address", "price_cents", "notes", "access_notes", "is_pinned"}


def list_jobs_in_scope(
    session: Session, business: Business, job_id: str, scope: SeriesScope
) -> list[Job]:
    """Return the job, followed by the later scheduled jobs of its series if `scope` has them."""
    job = get_owned(session, Job, business, job_id)
    if scope is SeriesScope.THIS or job.series_id is None:
        return [job]
    later_jobs = select_owned(Job, business).where(
        Job.series_id == job.series_id, Job.start > job.start, Job.status == JobStatus.SCHEDULED
    )
    return [job, *session.scalars(later_jobs.order_by(Job.start))]


def resolve_patch(
    session: Session, business: Business, job_id: str, patch: JobPatch, now: datetime
) -> dict[Job, Changes]:
    """Return the changes of each job that `patch` covers, the job of `job_id` first."""
    jobs = list_jobs_in_scope(session, business, job_id, patch.scope)
    first_job = jobs[0]
    changes = (
        resolve_client(session, business, first_job, patch)
        | resolve_service(session, business, first_job, patch)
        | {name: getattr(patch, name) for name in COPIED_FIELDS & patch.model_fields_set}
    )
    start = patch.start or first_job.start
    default_duration = changes.pop("duration", first_job.end - first_job.start)
    end = patch.end or start + default_duration
    validate_interval(start, end)

    is_rescheduled = (start, end) != (first_job.start, first_job.end)
    starts = [job.start for job in jobs]
    if patch.start:
        starts = move_series(starts, patch.start, business.zone)
    changes_by_job = {}
    for job, job_start in zip(jobs, starts, strict=True):
        changes_by_job[job] = dict(changes)
        if is_rescheduled:
            changes_by_job[job] |= {"start": job_start, "end": job_start + (end - start)}
        if job is first_job or patch.status is JobStatus.CANCELED:
            changed_at = min(patch.status_changed_at or now, now)
            changes_by_job[job] |= resolve_status(job, patch.status, changed_at)
    return changes_by_job


def resolve_move(job: Job, start: datetime) -> Changes:
    return {"start": start, "end": start + (job.end - job.start)}


def resolve_client(session: Session, business: Business, job: Job, patch: JobPatch) -> Changes:
    if patch.client_id in (None, job.client_id):
        return {}
    client = get_owned(session, Client, business, patch.client_id)
    return {"client_id": client.id, "client_name": client.name, "contact": None}


def resolve_service(session: Session, business: Business, job: Job, patch: JobPatch) -> Changes:
    """Return the values of a new service or new add-ons, with the default `duration`."""
    if patch.service_id not in (None, job.service_id):
        service = get_active_service(session, business, patch.service_id)
    elif patch.add_on_ids is not None and set(patch.add_on_ids) != {a.id for a in job.add_ons}:
        service = get_owned(session, Service, business, job.service_id)
    else:
        return {}
    add_ons = service.get_add_ons(patch.add_on_ids or ())
    return {
        "service_id": service.id,
        "service_name": service.name,
        "buffer_min": service.buffer_min,
        "add_ons": add_ons,
        "price_cents": service.calculate_price_cents(add_ons),
        "duration": service.calculate_duration_min(add_ons) * MINUTE,
    }


def resolve_status(job: Job, status: JobStatus | None, changed_at: datetime) -> Changes:
    """Any status may follow any other, which is what undo and edits made offline need."""
    if status in (None, job.status):
        return {}
    timestamps: dict[JobStatus | None, Changes] = {
        JobStatus.SCHEDULED: {"en_route_at": None, "started_at": None},
        JobStatus.EN_ROUTE: {"en_route_at": changed_at, "started_at": None},
        JobStatus.IN_PROGRESS: {"started_at": job.started_at or changed_at},
    }
    return {"status": status} | timestamps.get(status, {})
