"""The start times at which a new job fits."""

from bisect import bisect_left, bisect_right
from collections.abc import Iterator
from datetime import UTC, date, datetime
from itertools import dropwhile, groupby
from typing import NamedTuple

from vanward.geo.travel import Point, PointPair
from vanward.scheduling.availability import Availability
from vanward.scheduling.conflicts import Candidate, find_conflict
from vanward.scheduling.rules import MINUTE
from vanward.scheduling.schedule import Schedule, is_direct_drive, list_days
from vanward.scheduling.travel_times import TravelTimes
from vanward.scheduling.working_hours import list_windows

# Sunday in every zone, so that the service area does not change with the time of the request.
SERVICE_AREA_INSTANT = datetime(2023, 1, 1, 11, tzinfo=UTC)


class SlotRequest(NamedTuple):
    duration_min: int
    buffer_min: int
    # None while the address is unknown.
    point: Point | None


class Slot(NamedTuple):
    start: datetime
    # How much longer the day's driving becomes, the same throughout a gap between jobs.
    # None while the address is unknown.
    added_travel_min: int | None


def list_slots(
    schedule: Schedule,
    availability: Availability,
    request: SlotRequest,
    first_day: date,
    last_day: date,
    now: datetime,
    travel: TravelTimes,
) -> list[Slot]:
    """Return the slots from `first_day` through `last_day` that `availability` offers."""
    earliest_start = availability.get_earliest_start(now)
    days = list_bookable_days(availability, first_day, last_day, schedule.get_day(now))
    gaps = [
        gap
        for day in days
        for gap in split_into_gaps(
            schedule, list_candidates(schedule, availability, request, day, earliest_start)
        )
    ]
    travel.load_legs(list_required_pairs(schedule, [gap[0] for gap in gaps]))
    return [slot for gap in gaps for slot in list_gap_slots(schedule, gap, now, travel)]


def split_into_gaps(schedule: Schedule, candidates: list[Candidate]) -> list[list[Candidate]]:
    """Group one day's candidates that have the same neighbouring jobs, blocks and drives."""
    block_starts = [block.start for block in schedule.blocks]

    def identify_gap(candidate: Candidate) -> tuple[int, int, date]:
        return (
            bisect_right(schedule.starts, candidate.start),
            bisect_left(block_starts, candidate.end),
            schedule.get_day(candidate.free_at),
        )

    return [list(gap) for _, gap in groupby(candidates, identify_gap)]


def list_gap_slots(
    schedule: Schedule, gap: list[Candidate], now: datetime, travel: TravelTimes
) -> list[Slot]:
    """Within a gap a start can only be too early or too late, so only its ends need checking."""

    def is_unavailable(candidate: Candidate) -> bool:
        has_conflict = find_conflict(schedule, candidate, travel) is not None
        return has_conflict or not is_reachable(schedule, candidate, now, travel)

    candidates = list(dropwhile(is_unavailable, gap))
    if not candidates:
        return []
    while len(candidates) > 1 and is_unavailable(candidates[-1]):
        candidates.pop()
    added_travel_min = calculate_added_travel_min(schedule, candidates[0], travel)
    return [Slot(candidate.start, added_travel_min) for candidate in candidates]


def list_bookable_days(
    availability: Availability, first_day: date, last_day: date, today: date
) -> list[date]:
    """Return the days from `first_day` through `last_day` that lie in the advance window."""
    return list_days(
        max(first_day, today), min(last_day, availability.get_last_bookable_day(today))
    )


def list_candidates(
    schedule: Schedule,
    availability: Availability,
    request: SlotRequest,
    day: date,
    earliest_start: datetime,
) -> list[Candidate]:
    """Return the starts inside the working hours of `day` that overlap no job."""
    duration = request.duration_min * MINUTE
    step = availability.slot_interval_min * MINUTE
    starts = {
        window_start + index * step
        for window_start, window_end in list_windows(availability, day, schedule.zone)
        for index in range((window_end - duration - window_start) // step + 1)
    }
    return [
        Candidate(start, start + duration, request.buffer_min, request.point)
        for start in sorted(starts)
        if start >= earliest_start and schedule.is_free(start, start + duration)
    ]


def find_adjacent_points(schedule: Schedule, candidate: Candidate) -> PointPair:
    """Return where the owner comes from and goes next. Both default to the base."""
    previous, following = schedule.find_neighbors(candidate.start)
    origin = schedule.get_origin(previous, candidate.start)
    if following and is_direct_drive(candidate.free_at, following.start, schedule.zone):
        return origin, following.point
    return origin, schedule.base


def list_required_pairs(schedule: Schedule, candidates: list[Candidate]) -> Iterator[PointPair]:
    for candidate in candidates:
        if candidate.point:
            origin, destination = find_adjacent_points(schedule, candidate)
            yield origin, candidate.point
            yield candidate.point, destination
            if destination == schedule.base:
                yield origin, destination


def is_reachable(
    schedule: Schedule, candidate: Candidate, now: datetime, travel: TravelTimes
) -> bool:
    """Return whether the drive to `candidate` can still begin in time."""
    previous, _ = schedule.find_neighbors(candidate.start)
    origin = schedule.get_origin(previous, candidate.start)
    travel_min = travel.get_minutes(origin, candidate.point, candidate.start)
    return now + travel_min * MINUTE <= candidate.start


def calculate_added_travel_min(
    schedule: Schedule, candidate: Candidate, travel: TravelTimes
) -> int | None:
    if candidate.point is None:
        return None
    origin, destination = find_adjacent_points(schedule, candidate)
    _, following = schedule.find_neighbors(candidate.start)
    if following and destination != schedule.base:
        arrive_by = following.start
        direct_min = following.get_travel_min(origin, travel)
    else:
        arrive_by = candidate.end
        direct_min = travel.get_minutes(origin, destination, arrive_by)
    inbound_min = travel.get_minutes(origin, candidate.point, candidate.start)
    onward_min = travel.get_minutes(candidate.point, destination, arrive_by)
    return max(0, inbound_min + onward_min - direct_min)


def choose_best_slots(schedule: Schedule, slots: list[Slot], count: int) -> list[Slot]:
    """Return up to `count` slots that add the least driving, in different gaps where possible."""
    ranked_slots = sorted(slots, key=lambda slot: (slot.added_travel_min or 0, slot.start))
    best_by_gap: dict[object, Slot] = {}
    for slot in ranked_slots:
        gap = (schedule.get_day(slot.start), schedule.find_neighbors(slot.start))
        best_by_gap.setdefault(gap, slot)
    unique_slots = dict.fromkeys([*best_by_gap.values(), *ranked_slots])
    return sorted(list(unique_slots)[:count])


def is_in_service_area(
    base: Point, point: Point, availability: Availability, travel: TravelTimes
) -> bool:
    return travel.get_minutes(base, point, SERVICE_AREA_INSTANT) <= availability.max_travel_min
