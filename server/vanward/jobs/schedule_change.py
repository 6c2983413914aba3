"""Checks and stores the effect of inserting, moving or removing jobs."""

from collections.abc import Collection, Iterable, Sequence
from datetime import date

from sqlalchemy.orm import Session

from vanward.businesses.models import Business
from vanward.businesses.tenancy import get_owned
from vanward.context import AppContext
from vanward.errors import ConflictError, ErrorCode
from vanward.jobs.models import Job
from vanward.jobs.schedule_queries import load_schedule
from vanward.jobs.schemas import ConflictResponse
from vanward.scheduling.conflicts import Conflict, find_conflicts
from vanward.scheduling.rules import calculate_leave_by
from vanward.scheduling.schedule import Schedule, Stop, get_occupied_days
from vanward.scheduling.travel_times import Drive, TravelTimes


def create_travel_times(context: AppContext, business: Business) -> TravelTimes:
    return TravelTimes(context.route_planner, business.travel_factor)


def build_stop(job: Job) -> Stop:
    return Stop(job.id, job.client_name, job.start, job.end, job.buffer_min, job.address.point)


def build_conflict_response(stop: Stop, conflict: Conflict) -> ConflictResponse:
    return ConflictResponse.from_row(
        conflict,
        start=stop.start,
        other_id=conflict.other.id,
        other_name=conflict.other.name,
        other_start=conflict.other.start,
        other_end=conflict.other.end,
    )


class ScheduleChange:
    """The schedule after `removed` stops are replaced by `added` ones.

    Creating one routes the affected legs. Create it once before lock_business(), so that the
    second one, under the lock, finds its legs in `travel`.
    """

    def __init__(
        self,
        schedule: Schedule,
        days: Collection[date],
        travel: TravelTimes,
        removed: Sequence[Stop] = (),
        added: Sequence[Stop] = (),
    ) -> None:
        self.schedule = schedule.replace_stops({stop.id for stop in removed}, added)
        self.travel = travel
        self.added = list(added)
        unaffected_legs = set(schedule.iterate_legs(days))
        if not (removed or added):
            # The caller is recalculating drives. Those already driven are the mileage log.
            unaffected_legs = {
                (origin, stop) for origin, stop in unaffected_legs if stop.is_reached
            }
        self.legs = [leg for leg in self.schedule.iterate_legs(days) if leg not in unaffected_legs]
        travel.load_legs((origin, stop.point) for origin, stop in self.legs)

    def list_conflicts(self) -> list[ConflictResponse]:
        conflicts = find_conflicts(self.schedule, self.added, self.travel)
        return [build_conflict_response(stop, conflict) for stop, conflict in conflicts]

    def refuse_conflicts(self) -> None:
        if conflicts := self.list_conflicts():
            first = conflicts[0]
            raise ConflictError(
                ErrorCode.JOB_CONFLICT,
                f"start={first.start} conflicts with {first.kind} by {first.late_by_min} min",
                conflict_count=len(conflicts),
                **first.model_dump(mode="json"),
            )

    def get_changed_drives(self) -> dict[str, Drive]:
        """Return each drive that differs from the stored one, by job id."""
        return {
            stop.id: drive
            for origin, stop in self.legs
            if (drive := self.travel.get_drive(origin, stop.point, stop.start)) != stop.drive
        }

    def store_drives(self, session: Session, business: Business, jobs: Iterable[Job] = ()) -> None:
        """Update travel and leave-by times. `jobs` are the rows of the added stops."""
        drives = self.get_changed_drives()
        for job in jobs:
            assign_drive(job, drives.pop(job.id, None))
        for job_id, drive in drives.items():
            assign_drive(get_owned(session, Job, business, job_id), drive)


def plan_schedule_change(
    session: Session,
    business: Business,
    travel: TravelTimes,
    removed: Sequence[Stop] = (),
    added: Sequence[Stop] = (),
) -> ScheduleChange:
    days = get_occupied_days([*removed, *added], business.zone)
    return ScheduleChange(load_schedule(session, business, days), days, travel, removed, added)


def assign_drive(job: Job, drive: Drive | None) -> None:
    """Store `drive` with `job`. A canceled job has none."""
    job.travel_from_prev_min = drive.minutes if drive else None
    job.travel_distance_meters = drive.distance_meters if drive else None
    job.routed_travel_seconds = drive.routed_seconds if drive else None
    job.is_travel_estimated = drive.is_estimated if drive else False
    job.leave_by = calculate_leave_by(job.start, drive.minutes) if drive else None
