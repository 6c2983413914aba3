"""Recalculates stored drives when something other than a job has changed."""

from collections.abc import Collection
from datetime import date, datetime, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import func
from sqlalchemy.orm import Session

from vanward.businesses.locking import lock_business
from vanward.businesses.models import Business
from vanward.businesses.tenancy import get_owned, select_owned
from vanward.context import AppContext
from vanward.geo.travel import Point
from vanward.i18n.formatting import Formatter
from vanward.jobs.models import Job, JobStatus
from vanward.jobs.schedule_change import ScheduleChange, create_travel_times
from vanward.jobs.schedule_queries import load_schedule, read_schedule
from vanward.messaging.outbox import MessageContent
from vanward.messaging.owner_notifications import notify_owner
from vanward.scheduling.schedule import list_days
from vanward.scheduling.travel_times import TravelTimes

WARNING_LEAD = timedelta(minutes=60)
WARNING_THRESHOLD_MIN = 5
LEAVE_EARLIER_KEY_PREFIX = "leave-earlier:"


def list_upcoming_days(
    session: Session, business: Business, zone: ZoneInfo, now: datetime
) -> set[date]:
    """Return the days from today through the business's last job."""
    last_start = session.scalar(select_owned(Job, business).with_only_columns(func.max(Job.start)))
    if last_start is None:
        return set()
    return set(list_days(now.astimezone(zone).date(), last_start.astimezone(zone).date()))


def route_upcoming_jobs(
    session: Session,
    business: Business,
    travel: TravelTimes,
    base: Point,
    zone: ZoneInfo,
    now: datetime,
) -> None:
    """Load into `travel` the legs that the upcoming jobs would have with `base` and `zone`."""
    if days := list_upcoming_days(session, business, zone, now):
        ScheduleChange(read_schedule(session, business.id, days, base, zone), days, travel)


def store_upcoming_drives(
    session: Session, business: Business, travel: TravelTimes, now: datetime
) -> None:
    """Recalculate the drives from today onwards. Requires the business lock."""
    if days := list_upcoming_days(session, business, business.zone, now):
        change = ScheduleChange(load_schedule(session, business, days), days, travel)
        change.store_drives(session, business)


def refresh_drives(
    session: Session, context: AppContext, business: Business, days: Collection[date]
) -> None:
    """Recalculate the drives of `days`. Takes the lock only if one has changed."""
    travel = create_travel_times(context, business)
    preview = ScheduleChange(load_schedule(session, business, days), days, travel)
    if not preview.get_changed_drives():
        return

    lock_business(session, business.id)
    travel.travel_factor = business.travel_factor
    change = ScheduleChange(load_schedule(session, business, days), days, travel)
    previous_minutes = {
        stop.id: stop.drive.minutes for _, stop in change.legs if stop.drive is not None
    }
    delayed_job_ids = [
        job_id
        for job_id, drive in change.get_changed_drives().items()
        if drive.minutes - previous_minutes.get(job_id, drive.minutes) >= WARNING_THRESHOLD_MIN
    ]
    change.store_drives(session, business)
    for job_id in delayed_job_ids:
        warn_to_leave_earlier(session, context, business, get_owned(session, Job, business, job_id))


def warn_to_leave_earlier(
    session: Session, context: AppContext, business: Business, job: Job
) -> None:
    is_imminent = timedelta() < job.start - context.clock() <= WARNING_LEAD
    if not (is_imminent and job.status is JobStatus.SCHEDULED and job.leave_by):
        return
    formatter = Formatter(business.language, business)
    params = {
        "time": formatter.format_time(job.leave_by),
        "client": job.client_name,
        "minutes": job.travel_from_prev_min,
    }
    content = MessageContent(
        subject=formatter.translate("jobs.leaveEarlierTitle", **params),
        body=formatter.translate("jobs.leaveEarlierBody", **params),
    )
    key = f"{LEAVE_EARLIER_KEY_PREFIX}{job.id}:{job.leave_by.isoformat()}"
    notify_owner(session, context, business, key, content)
