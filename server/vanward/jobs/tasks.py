"""Background recalculation of drive times."""

from collections import defaultdict
from datetime import date, timedelta

from sqlalchemy import ColumnElement, or_, select
from sqlalchemy.orm import Session

from vanward.businesses.locking import lock_business
from vanward.businesses.models import Business
from vanward.businesses.tenancy import select_owned
from vanward.context import AppContext
from vanward.jobs.models import Job, JobStatus
from vanward.jobs.schedule_change import create_travel_times
from vanward.jobs.schedule_queries import get_base_point
from vanward.jobs.travel_refresh import refresh_drives, route_upcoming_jobs, store_upcoming_drives
from vanward.scheduling.learning import DriveSample, calculate_travel_factor

REFRESH_LEADS = (timedelta(minutes=60), timedelta(minutes=20))
# Twice the interval of refresh_imminent_drives, so that a late run misses no job.
REFRESH_WINDOW = timedelta(minutes=2)
LEARNING_SAMPLE_COUNT = 30


def refresh_matching_drives(context: AppContext, condition: ColumnElement[bool]) -> None:
    days_by_business: defaultdict[str, set[date]] = defaultdict(set)
    with context.session_factory() as session:
        query = select(Business, Job.start).join(Job)
        for business, start in session.execute(
            query.where(Job.status == JobStatus.SCHEDULED, condition)
        ):
            days_by_business[business.id].add(start.astimezone(business.zone).date())

    for business_id, days in days_by_business.items():
        with context.session_factory.begin() as session:
            if current_business := session.get(Business, business_id):
                refresh_drives(session, context, current_business, days)


def refresh_imminent_drives(context: AppContext) -> None:
    """Recalculate each drive 60 and 20 minutes before its job starts."""
    now = context.clock()
    windows = [Job.start.between(now + lead - REFRESH_WINDOW, now + lead) for lead in REFRESH_LEADS]
    refresh_matching_drives(context, or_(*windows))


def replace_estimated_drives(context: AppContext) -> None:
    """Route again the upcoming jobs that have only a straight-line estimate."""
    refresh_matching_drives(context, Job.is_travel_estimated & (Job.start > context.clock()))


def list_drive_samples(session: Session, business: Business) -> list[DriveSample]:
    jobs = session.scalars(
        select_owned(Job, business)
        .where(Job.en_route_at.is_not(None), Job.started_at.is_not(None), ~Job.is_travel_estimated)
        .order_by(Job.start.desc())
        .limit(LEARNING_SAMPLE_COUNT)
    )
    return [
        DriveSample(job.routed_travel_seconds, (job.started_at - job.en_route_at).total_seconds())
        for job in jobs
        if job.routed_travel_seconds and job.started_at and job.en_route_at
    ]


def learn_travel_factors(context: AppContext) -> None:
    with context.session_factory() as session:
        business_ids = session.scalars(select(Business.id).where(Business.has_new_drives)).all()
    for business_id in business_ids:
        with context.session_factory.begin() as session:
            if business := session.get(Business, business_id):
                update_travel_factor(session, context, business)


def update_travel_factor(session: Session, context: AppContext, business: Business) -> None:
    now = context.clock()
    travel = create_travel_times(context, business)
    if calculate_travel_factor(list_drive_samples(session, business)) != business.travel_factor:
        route_upcoming_jobs(session, business, travel, get_base_point(business), business.zone, now)

    lock_business(session, business.id)
    business.has_new_drives = False
    travel.travel_factor = calculate_travel_factor(list_drive_samples(session, business))
    if travel.travel_factor != business.travel_factor:
        business.travel_factor = travel.travel_factor
        store_upcoming_drives(session, business, travel, now)
