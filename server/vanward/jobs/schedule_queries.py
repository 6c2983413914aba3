"""Reads schedules and jobs by date."""

from collections.abc import Collection, Sequence
from datetime import date, timedelta
from typing import Any
from zoneinfo import ZoneInfo

from sqlalchemy import Float, bindparam, false, null, select, true
from sqlalchemy.orm import Session

from vanward.businesses.models import Business
from vanward.clock import get_date_range_bounds
from vanward.errors import ConflictError, ErrorCode
from vanward.geo.travel import Point
from vanward.jobs.models import MAX_JOB_DURATION, Job, JobStatus, TimeBlock
from vanward.scheduling.schedule import Block, Schedule, Stop
from vanward.scheduling.travel_times import Drive

# Buffers and drives reach into the neighbouring days by less than this.
NEIGHBOR_MARGIN = timedelta(hours=12)
REACHED_STATUSES = (JobStatus.IN_PROGRESS, JobStatus.COMPLETED)

# Slot queries are the hottest path, so this reads plain columns in one prebuilt statement.
SCHEDULE_QUERY = (
    select(
        false(),
        Job.id,
        Job.client_name,
        Job.start,
        Job.end,
        Job.buffer_min,
        Job.address["lat"].astext.cast(Float),
        Job.address["lng"].astext.cast(Float),
        Job.status,
        Job.travel_from_prev_min,
        Job.travel_distance_meters,
        Job.is_travel_estimated,
        Job.routed_travel_seconds,
    )
    .where(
        Job.business_id == bindparam("business_id"),
        Job.status != JobStatus.CANCELED,
        Job.start.between(bindparam("earliest_start"), bindparam("range_end")),
        Job.end > bindparam("range_start"),
    )
    .union_all(
        select(
            true(), TimeBlock.id, TimeBlock.title, TimeBlock.start, TimeBlock.end, *[null()] * 8
        ).where(
            TimeBlock.business_id == bindparam("business_id"),
            TimeBlock.end > bindparam("range_start"),
            TimeBlock.start < bindparam("range_end"),
        )
    )
)

JOBS_QUERY = (
    select(Job)
    .where(
        Job.business_id == bindparam("business_id"),
        Job.start >= bindparam("earliest_start"),
        Job.start < bindparam("range_end"),
        Job.end > bindparam("range_start"),
    )
    .order_by(Job.start, Job.id)
)


def get_base_point(business: Business) -> Point:
    if business.base_address is None:
        raise ConflictError(ErrorCode.SETUP_INCOMPLETE, "baseAddress must be set first")
    return business.base_address.point


def load_schedule(session: Session, business: Business, days: Collection[date]) -> Schedule:
    """Return every stop and block that can affect a job on one of `days`."""
    return read_schedule(session, business.id, days, get_base_point(business), business.zone)


def read_schedule(
    session: Session, business_id: str, days: Collection[date], base: Point, zone: ZoneInfo
) -> Schedule:
    """Like load_schedule(), for a `base` and a `zone` that the business may not have yet."""
    range_start, range_end = get_date_range_bounds(min(days), max(days), zone)
    parameters = {
        "business_id": business_id,
        "earliest_start": range_start - NEIGHBOR_MARGIN - MAX_JOB_DURATION,
        "range_start": range_start - NEIGHBOR_MARGIN,
        "range_end": range_end + NEIGHBOR_MARGIN,
    }
    stops, blocks = [], []
    rows: Sequence[Sequence[Any]] = session.execute(SCHEDULE_QUERY, parameters).all()
    for row in rows:
        is_block, row_id, name, start, end, buffer_min, lat, lng, status, *drive_values = row
        if is_block:
            blocks.append(Block(row_id, name, start, end))
        else:
            drive = None if None in drive_values else Drive(*drive_values)
            point, is_reached = Point(lat, lng), status in REACHED_STATUSES
            stops.append(Stop(row_id, name, start, end, buffer_min, point, drive, is_reached))
    return Schedule(stops, blocks, base, zone)


def list_jobs(session: Session, business: Business, first_day: date, last_day: date) -> list[Job]:
    """Return the jobs that overlap `first_day` through `last_day`, canceled ones included."""
    range_start, range_end = get_date_range_bounds(first_day, last_day, business.zone)
    parameters = {
        "business_id": business.id,
        "earliest_start": range_start - MAX_JOB_DURATION,
        "range_start": range_start,
        "range_end": range_end,
    }
    return list(session.scalars(JOBS_QUERY, parameters))
