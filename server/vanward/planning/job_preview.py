"""What the job form shows before saving: conflicts, and times that fit."""

from datetime import date, datetime, timedelta

from sqlalchemy.orm import Session

from vanward.businesses.models import Business
from vanward.context import AppContext
from vanward.database import generate_id
from vanward.geo.travel import Point
from vanward.jobs.creation import validate_interval
from vanward.jobs.patching import list_jobs_in_scope
from vanward.jobs.schedule_change import create_travel_times, plan_schedule_change
from vanward.jobs.schedule_queries import load_schedule
from vanward.planning.schemas import ScheduleCheckQuery, ScheduleCheckResponse, SuggestionResponse
from vanward.scheduling.repeats import list_repeat_starts, move_series
from vanward.scheduling.rules import calculate_leave_by
from vanward.scheduling.schedule import Stop
from vanward.scheduling.slots import SlotRequest, choose_best_slots, list_slots

SUGGESTION_COUNT = 3
# The longer range is searched only when the shorter one has too few slots.
SUGGESTION_RANGE_DAYS = (7, 60)


def list_checked_starts(
    session: Session, business: Business, query: ScheduleCheckQuery
) -> dict[str, datetime]:
    """Return the start of each job that saving would create or move, by job id."""
    if query.job_id is None:
        starts = list_repeat_starts(query.start, query.every_weeks, query.job_count, business.zone)
        return {generate_id(): start for start in starts}
    jobs = list_jobs_in_scope(session, business, query.job_id, query.scope)
    starts = move_series([job.start for job in jobs], query.start, business.zone)
    return {job.id: start for job, start in zip(jobs, starts, strict=True)}


def check_job(
    session: Session, context: AppContext, business: Business, query: ScheduleCheckQuery
) -> ScheduleCheckResponse:
    validate_interval(query.start, query.end)
    duration, point = query.end - query.start, Point(query.lat, query.lng)
    stops = [
        Stop(job_id, "", start, start + duration, query.buffer_min, point)
        for job_id, start in list_checked_starts(session, business, query).items()
    ]
    travel = create_travel_times(context, business)
    change = plan_schedule_change(session, business, travel, removed=stops, added=stops)
    drive = change.get_changed_drives()[stops[0].id]
    return ScheduleCheckResponse(
        travel_min=drive.minutes,
        is_travel_estimated=drive.is_estimated,
        leave_by=calculate_leave_by(query.start, drive.minutes),
        conflicts=change.list_conflicts(),
    )


def suggest_starts(
    session: Session,
    context: AppContext,
    business: Business,
    request: SlotRequest,
    first_day: date,
    edited_job_id: str | None,
) -> list[SuggestionResponse]:
    now = context.clock()
    today = now.astimezone(business.zone).date()
    first_day = max(first_day, today)
    travel = create_travel_times(context, business)
    for day_count in SUGGESTION_RANGE_DAYS:
        last_day = first_day + timedelta(days=day_count - 1)
        # Notice and the advance window restrict clients, not the owner.
        availability = business.availability.model_copy(
            update={
                "min_notice_min": 0,
                "max_advance_days": (last_day - today).days,
                "slot_interval_min": 15,
            }
        )
        schedule = load_schedule(session, business, [first_day, last_day])
        if edited_job_id:
            schedule = schedule.replace_stops({edited_job_id})
        slots = list_slots(schedule, availability, request, first_day, last_day, now, travel)
        if len(slots) >= SUGGESTION_COUNT:
            break
    best_slots = choose_best_slots(schedule, slots, SUGGESTION_COUNT)
    return [SuggestionResponse.model_validate(slot) for slot in best_slots]
