from datetime import datetime
from enum import StrEnum
from typing import Annotated

from pydantic import Field

from vanward.catalog.add_ons import AddOn, AddOnIds
from vanward.geo.schemas import Address
from vanward.jobs.models import JobContact, JobSource, JobStatus, PaymentState
from vanward.money import TaxMode
from vanward.scheduling.conflicts import ConflictKind
from vanward.schemas import (
    ApiModel,
    Id,
    Instant,
    LongText,
    MinorUnits,
    PatchModel,
    ShortText,
    declare_omittable,
)

MAX_REPEAT_COUNT = 52

RepeatWeeks = Annotated[int, Field(ge=1, le=52)]


class Repeat(ApiModel):
    every_weeks: RepeatWeeks
    # Includes the first job.
    job_count: Annotated[int, Field(ge=2, le=MAX_REPEAT_COUNT)]


class SeriesScope(StrEnum):
    THIS = "this"
    THIS_AND_LATER = "this_and_later"


class JobCreate(ApiModel):
    id: Id | None = None
    client_id: Id
    service_id: Id
    add_on_ids: AddOnIds = ()
    address: Address
    start: Instant
    # `end` and `priceCents` default to those of the service with its add-ons.
    end: Instant | None = None
    price_cents: MinorUnits | None = None
    notes: LongText = ""
    access_notes: ShortText = ""
    repeat: Repeat | None = None
    allow_conflict: bool = False


class JobPatch(PatchModel):
    """A new `start` keeps the duration; a new service or add-ons reset duration and price."""

    client_id: Id = declare_omittable()
    service_id: Id = declare_omittable()
    add_on_ids: AddOnIds = declare_omittable()
    address: Address = declare_omittable()
    start: Instant = declare_omittable()
    end: Instant = declare_omittable()
    price_cents: MinorUnits = declare_omittable()
    notes: LongText = declare_omittable()
    access_notes: ShortText = declare_omittable()
    is_pinned: bool = declare_omittable()
    status: JobStatus = declare_omittable()

    # When the owner changed `status`, which is earlier than now for an edit made offline.
    status_changed_at: Instant | None = None
    scope: SeriesScope = SeriesScope.THIS
    allow_conflict: bool = False
    # Tells the client about a move, a cancellation, or the arrival time for status `en_route`.
    notify_client: bool = False
    # The arrival time for that message. Defaults to the planned drive after the status change.
    arrives_at: Instant | None = None


class JobResponse(ApiModel):
    id: str
    business_id: str
    client_id: str | None
    client_name: str
    contact: JobContact | None
    source: JobSource

    service_id: str
    service_name: str
    buffer_min: int
    add_ons: list[AddOn]

    address: Address
    start: datetime
    end: datetime
    notes: str
    access_notes: str
    series_id: str | None
    repeat_every_weeks: int | None
    is_pinned: bool

    status: JobStatus
    started_at: datetime | None

    travel_from_prev_min: int | None
    travel_distance_meters: int | None
    is_travel_estimated: bool
    leave_by: datetime | None

    price_cents: int
    tax_rate_percent: float
    tax_mode: TaxMode
    tax_cents: int
    total_cents: int
    paid_cents: int
    payment_state: PaymentState


class ConflictResponse(ApiModel):
    """Why the job at `start` does not fit. These are also the params of `job_conflict`."""

    start: datetime
    kind: ConflictKind
    late_by_min: int
    buffer_min: int
    travel_min: int
    # The job or time block that it conflicts with.
    other_id: str
    other_name: str
    other_start: datetime
    other_end: datetime


class TimeBlockInput(ApiModel):
    title: ShortText = ""
    start: Instant
    end: Instant


class TimeBlockCreate(TimeBlockInput):
    id: Id | None = None


class TimeBlockResponse(ApiModel):
    id: str
    title: str
    start: datetime
    end: datetime
