"""What the job form shows before saving: conflicts, and times that fit."""

from datetime import date, timedelta

from sqlalchemy.orm import Session

from vanward.businesses.models import Business
from vanward.context import AppContext
from vanward.database import generate_id
from vanward.jobs.creation import list_starts, validate_interval
from vanward.jobs.schedule_change import create_travel_times, plan_schedule_change
from vanward.jobs.schedule_queries import load_schedule
from vanward.planning.schemas import ScheduleCheckRequest, ScheduleCheckResponse, SuggestionResponse
from vanward.scheduling.rules import calculate_leave_by
from vanward.scheduling.schedule import Stop
from vanward.scheduling.slots import SlotRequest, choose_best_slots, list_slots

SUGGESTION_COUNT = 3
# The longer range is searched only when the shorter one has too few slots.
SUGGESTION_RANGE_DAYS = (7, 60)


def check_job(
    session: Session, context: AppContext, business: Business, body: ScheduleCheckRequest
) -> ScheduleCheckResponse:
    validate_interval(body.start, body.end)
    first_stop = Stop(
        body.job_id or generate_id(), "", body.start, body.end, body.buffer_min, body.address.point
    )
    repeats = [
        first_stop.move_to(start)._replace(id=generate_id())
        for start in list_starts(business, body.start, body.repeat)[1:]
    ]
    travel = create_travel_times(context, business)
    change = plan_schedule_change(
        session, business, travel, removed=[first_stop], added=[first_stop, *repeats]
    )
    drive = change.get_changed_drives()[first_stop.id]
    return ScheduleCheckResponse(
        travel_min=drive.minutes,
        is_travel_estimated=drive.is_estimated,
        leave_by=calculate_leave_by(body.start, drive.minutes),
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
