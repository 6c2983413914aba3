from datetime import date, datetime
from typing import Annotated

from pydantic import Field

from vanward.catalog.schemas import BufferMinutes
from vanward.geo.schemas import Latitude, Longitude
from vanward.jobs.schemas import MAX_REPEAT_COUNT, ConflictResponse, RepeatWeeks, SeriesScope
from vanward.schemas import ApiModel, Id, Instant


class ScheduleCheckQuery(ApiModel):
    """A job as it would be saved."""

    lat: Latitude
    lng: Longitude
    start: Instant
    end: Instant
    buffer_min: BufferMinutes = 0
    # For a new job that repeats.
    every_weeks: RepeatWeeks = 1
    job_count: Annotated[int, Field(ge=1, le=MAX_REPEAT_COUNT)] = 1
    # For an edit. The edited jobs do not conflict with themselves.
    job_id: Id | None = None
    scope: SeriesScope = SeriesScope.THIS


class ScheduleCheckResponse(ApiModel):
    travel_min: int
    is_travel_estimated: bool
    leave_by: datetime
    # At most one for each repeat.
    conflicts: list[ConflictResponse]


class SuggestionResponse(ApiModel):
    start: datetime
    added_travel_min: int


class Move(ApiModel):
    job_id: Id
    previous_start: Instant
    start: Instant


class ReorderProposal(ApiModel):
    # Includes the drive back to the base. 0, with no moves, when no order is better.
    saved_min: int
    # In the proposed order.
    job_ids: list[str]
    moves: list[Move]


class ReorderRequest(ApiModel):
    moves: Annotated[list[Move], Field(min_length=1, max_length=100)]
    notify_clients: bool = False


class MileageMonth(ApiModel):
    # The first day of the month.
    month: date
    distance_meters: int
    job_count: int
    day_count: int


class MileageResponse(ApiModel):
    """Planned-route distance of completed jobs and the drives back to the base."""

    distance_meters: int
    # All twelve, in order.
    items: list[MileageMonth]
