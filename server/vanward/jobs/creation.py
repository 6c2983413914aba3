from datetime import datetime

from sqlalchemy.orm import Session

from vanward.billing.limits import enforce_job_limit
from vanward.businesses.locking import lock_business
from vanward.businesses.models import Business
from vanward.businesses.tenancy import allocate_id, get_owned
from vanward.catalog.add_ons import AddOn
from vanward.catalog.models import Service
from vanward.clients.models import Client
from vanward.context import AppContext
from vanward.database import generate_id
from vanward.errors import ConflictError, ErrorCode, InvalidInputError
from vanward.geo.schemas import Address
from vanward.jobs.models import MAX_JOB_DURATION, Job, JobSource
from vanward.jobs.schedule_change import build_stop, create_travel_times, plan_schedule_change
from vanward.jobs.schemas import JobCreate, Repeat
from vanward.scheduling.repeats import list_repeat_starts
from vanward.scheduling.rules import MINUTE


def validate_interval(start: datetime, end: datetime) -> None:
    if end <= start:
        raise InvalidInputError(ErrorCode.END_BEFORE_START, f"end={end} is not after start={start}")
    if end - start > MAX_JOB_DURATION:
        raise InvalidInputError(
            ErrorCode.DURATION_TOO_LONG,
            f"end={end} is more than {MAX_JOB_DURATION.days} days after start={start}",
            max_days=MAX_JOB_DURATION.days,
        )


def list_starts(business: Business, start: datetime, repeat: Repeat | None) -> list[datetime]:
    if repeat is None:
        return [start]
    return list_repeat_starts(start, repeat.every_weeks, repeat.job_count, business.zone)


def build_job(
    business: Business,
    service: Service,
    add_ons: tuple[AddOn, ...],
    address: Address,
    start: datetime,
    now: datetime,
) -> Job:
    """Return an unsaved job with the service's values. The caller sets the client and source."""
    return Job(
        business_id=business.id,
        id=generate_id(),
        service_id=service.id,
        service_name=service.name,
        buffer_min=service.buffer_min,
        add_ons=add_ons,
        address=address,
        start=start,
        end=start + service.calculate_duration_min(add_ons) * MINUTE,
        price_cents=service.calculate_price_cents(add_ons),
        tax_rate_percent=business.tax_rate_percent,
        tax_mode=business.tax_mode,
        created_at=now,
    )


def get_active_service(session: Session, business: Business, service_id: str) -> Service:
    service = get_owned(session, Service, business, service_id)
    if not service.active:
        raise ConflictError(ErrorCode.SERVICE_INACTIVE, f"Service id={service_id} is not active")
    return service


def build_owner_jobs(
    session: Session, business: Business, body: JobCreate, now: datetime
) -> list[Job]:
    client = get_owned(session, Client, business, body.client_id)
    service = get_active_service(session, business, body.service_id)
    add_ons = service.get_add_ons(body.add_on_ids)
    series_id = generate_id() if body.repeat else None

    jobs = []
    for start in list_starts(business, body.start, body.repeat):
        job = build_job(business, service, add_ons, body.address, start, now)
        if body.end:
            job.end = start + (body.end - body.start)
        validate_interval(job.start, job.end)
        if body.price_cents is not None:
            job.price_cents = body.price_cents
        job.client_id = client.id
        job.client_name = client.name
        job.source = JobSource.OWNER
        job.notes = body.notes
        job.access_notes = body.access_notes
        job.series_id = series_id
        job.repeat_every_weeks = body.repeat.every_weeks if body.repeat else None
        jobs.append(job)
    jobs[0].id = allocate_id(session, Job, business, body.id)
    return jobs


def create_job(session: Session, context: AppContext, business: Business, body: JobCreate) -> Job:
    """Create the job and its repeats, and return the first one."""
    now = context.clock()
    travel = create_travel_times(context, business)
    stops = [build_stop(job) for job in build_owner_jobs(session, business, body, now)]
    plan_schedule_change(session, business, travel, added=stops)

    lock_business(session, business.id)
    jobs = build_owner_jobs(session, business, body, now)
    enforce_job_limit(session, business, [job.start for job in jobs])
    change = plan_schedule_change(session, business, travel, added=list(map(build_stop, jobs)))
    if not body.allow_conflict:
        change.refuse_conflicts()
    session.add_all(jobs)
    change.store_drives(session, business, jobs)
    session.flush()
    return jobs[0]
