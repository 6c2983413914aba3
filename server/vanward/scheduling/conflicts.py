from datetime import datetime
from enum import StrEnum
from typing import NamedTuple

from vanward.geo.travel import Point
from vanward.scheduling.rules import MINUTE, calculate_late_by_min, overlaps_block
from vanward.scheduling.schedule import Block, Schedule, Stop, is_direct_drive
from vanward.scheduling.travel_times import TravelTimes


class Candidate(NamedTuple):
    """A job that is not in the schedule yet. `point` is None while its address is unknown."""

    start: datetime
    end: datetime
    buffer_min: int
    point: Point | None

    @property
    def free_at(self) -> datetime:
        return self.end + self.buffer_min * MINUTE


class ConflictKind(StrEnum):
    # The owner would be late for the candidate.
    PREVIOUS_JOB = "previous_job"
    # The owner would be late for the job after the candidate.
    NEXT_JOB = "next_job"
    # The candidate, or the drive to it, overlaps blocked time.
    TIME_BLOCK = "time_block"


class Conflict(NamedTuple):
    kind: ConflictKind
    other: Stop | Block
    late_by_min: int
    buffer_min: int
    travel_min: int


def find_conflict(
    schedule: Schedule, candidate: Candidate | Stop, travel: TravelTimes
) -> Conflict | None:
    """Return the first reason why `candidate` does not fit into `schedule`."""
    start, end, buffer_min = candidate.start, candidate.end, candidate.buffer_min
    previous, following = schedule.find_neighbors(start)
    travel_min = travel.get_minutes(schedule.get_origin(previous, start), candidate.point, start)

    if previous:
        late_by_min = calculate_late_by_min(previous.end, previous.buffer_min, travel_min, start)
        if late_by_min:
            kind = ConflictKind.PREVIOUS_JOB
            return Conflict(kind, previous, late_by_min, previous.buffer_min, travel_min)

    if following:
        if is_direct_drive(candidate.free_at, following.start, schedule.zone):
            onward_min = travel.get_minutes(candidate.point, following.point, following.start)
        else:
            onward_min = following.get_travel_min(schedule.base, travel)
        if late_by_min := calculate_late_by_min(end, buffer_min, onward_min, following.start):
            return Conflict(ConflictKind.NEXT_JOB, following, late_by_min, buffer_min, onward_min)

    for block in schedule.blocks:
        if overlaps_block(start, end, travel_min, block.start, block.end):
            late_by_min = calculate_late_by_min(block.end, 0, travel_min, start)
            return Conflict(ConflictKind.TIME_BLOCK, block, late_by_min, 0, travel_min)
    return None


def find_conflicts(
    schedule: Schedule, stops: list[Stop], travel: TravelTimes
) -> list[tuple[Stop, Conflict]]:
    """Return the conflict of each of `stops`, which are part of `schedule`, with the others."""
    return [
        (stop, conflict)
        for stop in stops
        if (conflict := find_conflict(schedule.replace_stops({stop.id}), stop, travel))
    ]
