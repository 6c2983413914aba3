"""Proposes and applies a better order of one day's jobs."""

from datetime import date, datetime

from sqlalchemy.orm import Session

from vanward.businesses.locking import lock_business
from vanward.businesses.models import Business
from vanward.businesses.tenancy import get_owned
from vanward.context import AppContext
from vanward.errors import ConflictError, ErrorCode
from vanward.jobs.editing import apply_edits, plan_edits
from vanward.jobs.models import Job, JobStatus
from vanward.jobs.patching import Changes, resolve_move
from vanward.jobs.schedule_change import ScheduleChange, build_stop, create_travel_times
from vanward.jobs.schedule_queries import list_jobs, load_schedule
from vanward.messaging.client_notifications import notify_client
from vanward.messaging.job_messages import JobEvent
from vanward.planning.schemas import Move, ReorderProposal, ReorderRequest
from vanward.scheduling.reordering import DayPlanner
from vanward.scheduling.working_hours import list_windows

MAX_STOP_COUNT = 20


def is_movable(job: Job, now: datetime) -> bool:
    return job.status is JobStatus.SCHEDULED and not job.is_pinned and job.start > now


def propose_order(
    session: Session, context: AppContext, business: Business, day: date
) -> ReorderProposal:
    now = context.clock()
    jobs = [
        job for job in list_jobs(session, business, day, day) if job.status != JobStatus.CANCELED
    ]
    current_order = ReorderProposal(saved_min=0, job_ids=[job.id for job in jobs], moves=[])
    windows = list_windows(business.availability, day, business.zone)
    # A job outside working hours was put there on purpose.
    fixed_ids = {
        job.id
        for job in jobs
        if not is_movable(job, now)
        or not any(start <= job.start and job.end <= end for start, end in windows)
    }
    if len(fixed_ids) == len(jobs) or len(jobs) > MAX_STOP_COUNT:
        return current_order

    travel = create_travel_times(context, business)
    schedule = load_schedule(session, business, [day])
    stops = [build_stop(job) for job in jobs]
    planner = DayPlanner(stops, fixed_ids, windows, schedule.blocks, schedule.base, now, travel)
    order = planner.find_best_order() or stops
    saved_min = planner.calculate_total_cost(stops) - planner.calculate_total_cost(order)
    if saved_min <= 0:
        return current_order

    previous_starts = {stop.id: stop.start for stop in stops}
    moved_stops = [
        stop for stop in planner.assign_starts(order) if stop.start != previous_starts[stop.id]
    ]
    # The planner sees one day, and a job on a neighbouring day can still conflict.
    if ScheduleChange(schedule, [day], travel, moved_stops, moved_stops).list_conflicts():
        return current_order
    return ReorderProposal(
        saved_min=saved_min,
        job_ids=[stop.id for stop in order],
        moves=[
            Move(job_id=stop.id, previous_start=previous_starts[stop.id], start=stop.start)
            for stop in moved_stops
        ],
    )


def resolve_moves(
    session: Session, business: Business, moves: list[Move], now: datetime
) -> dict[Job, Changes]:
    changes_by_job: dict[Job, Changes] = {}
    for move in moves:
        job = get_owned(session, Job, business, move.job_id)
        if job.start != move.previous_start or not is_movable(job, now) or move.start <= now:
            raise ConflictError(
                ErrorCode.SCHEDULE_CHANGED, f"the proposed move of Job id={job.id} is outdated"
            )
        changes_by_job[job] = resolve_move(job, move.start)
    return changes_by_job


def apply_order(
    session: Session, context: AppContext, business: Business, body: ReorderRequest
) -> list[Job]:
    now = context.clock()
    travel = create_travel_times(context, business)
    plan_edits(session, business, travel, resolve_moves(session, business, body.moves, now))

    lock_business(session, business.id)
    changes_by_job = resolve_moves(session, business, body.moves, now)
    apply_edits(session, business, travel, changes_by_job, allow_conflict=False)
    if body.notify_clients:
        for job in changes_by_job:
            notify_client(session, context, business, job, JobEvent.MOVED)
    return list(changes_by_job)
