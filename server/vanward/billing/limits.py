"""What the free plan allows. Call the counting checks under the business lock."""

import calendar
from collections import Counter
from collections.abc import Iterable
from datetime import date, datetime
from typing import Literal

from sqlalchemy import func
from sqlalchemy.orm import Session

from vanward.businesses.models import Business
from vanward.businesses.tenancy import select_owned
from vanward.catalog.models import Service
from vanward.clock import get_date_range_bounds
from vanward.errors import ConflictError, ErrorCode
from vanward.jobs.models import Job, JobStatus

FREE_JOBS_PER_MONTH = 30
FREE_SERVICE_COUNT = 1


def require_pro_plan(business: Business, feature: Literal["booking", "branding"]) -> None:
    if not business.is_pro:
        raise ConflictError(
            ErrorCode.PRO_PLAN_REQUIRED, f"feature={feature} needs the pro plan", feature=feature
        )


def enforce_job_limit(session: Session, business: Business, starts: Iterable[datetime]) -> None:
    """Refuse new jobs at `starts` if a calendar month would exceed FREE_JOBS_PER_MONTH."""
    if business.is_pro:
        return
    months = Counter(start.astimezone(business.zone).date().replace(day=1) for start in starts)
    for month, new_job_count in months.items():
        if count_month_jobs(session, business, month) + new_job_count > FREE_JOBS_PER_MONTH:
            raise ConflictError(
                ErrorCode.PLAN_LIMIT_REACHED,
                f"the free plan allows {FREE_JOBS_PER_MONTH} jobs in {month:%Y-%m}",
                feature="jobs",
                limit=FREE_JOBS_PER_MONTH,
            )


def count_month_jobs(session: Session, business: Business, first_day: date) -> int:
    last_day = first_day.replace(day=calendar.monthrange(first_day.year, first_day.month)[1])
    month_start, month_end = get_date_range_bounds(first_day, last_day, business.zone)
    return session.scalars(
        select_owned(Job, business)
        .with_only_columns(func.count())
        .where(Job.start >= month_start, Job.start < month_end, Job.status != JobStatus.CANCELED)
    ).one()


def enforce_service_limit(session: Session, business: Business) -> None:
    """Refuse one more active service if the free plan would exceed FREE_SERVICE_COUNT."""
    if business.is_pro:
        return
    service_count = session.scalars(
        select_owned(Service, business).with_only_columns(func.count()).where(Service.active)
    ).one()
    if service_count >= FREE_SERVICE_COUNT:
        raise ConflictError(
            ErrorCode.PLAN_LIMIT_REACHED,
            f"the free plan allows {FREE_SERVICE_COUNT} active service",
            feature="services",
            limit=FREE_SERVICE_COUNT,
        )
