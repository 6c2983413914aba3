from datetime import timedelta
from typing import Annotated

from fastapi import Query

from vanward.auth.dependencies import CurrentBusiness
from vanward.catalog.schemas import BufferMinutes
from vanward.exports.csv_format import CsvResponse
from vanward.geo.schemas import Latitude, Longitude
from vanward.geo.travel import Point
from vanward.jobs.models import MAX_JOB_DURATION
from vanward.jobs.schemas import JobResponse
from vanward.jobs.travel_refresh import refresh_drives
from vanward.planning import job_preview, mileage, reorder
from vanward.planning.schemas import (
    MileageResponse,
    ReorderProposal,
    ReorderRequest,
    ScheduleCheckQuery,
    ScheduleCheckResponse,
    SuggestionResponse,
)
from vanward.scheduling.rules import MINUTE
from vanward.scheduling.slots import SlotRequest
from vanward.schemas import MAX_YEAR, MIN_YEAR, Day, Id, ItemList
from vanward.web.dependencies import Context, DatabaseSession, DateRangeQuery
from vanward.web.routing import create_router

router = create_router("planning")


@router.get("/schedule/check")
def check_job(
    query: Annotated[ScheduleCheckQuery, Query()],
    business: CurrentBusiness,
    session: DatabaseSession,
    context: Context,
) -> ScheduleCheckResponse:
    """Return the drive and the conflicts that a job would have."""
    return job_preview.check_job(session, context, business, query)


@router.get("/schedule/suggestions")
def list_suggestions(
    business: CurrentBusiness,
    session: DatabaseSession,
    context: Context,
    lat: Latitude,
    lng: Longitude,
    first_day: Annotated[Day, Query(alias="from")],
    duration_min: Annotated[int, Query(alias="durationMin", ge=1, le=MAX_JOB_DURATION // MINUTE)],
    buffer_min: Annotated[BufferMinutes, Query(alias="bufferMin")] = 0,
    job_id: Annotated[Id | None, Query(alias="jobId")] = None,
) -> ItemList[SuggestionResponse]:
    """Return up to three starts that add the least driving, ignoring the job `jobId`."""
    request = SlotRequest(duration_min, buffer_min, Point(lat, lng))
    return ItemList(
        items=job_preview.suggest_starts(session, context, business, request, first_day, job_id)
    )


@router.post("/schedule/refresh", status_code=204)
def refresh_schedule(business: CurrentBusiness, session: DatabaseSession, context: Context) -> None:
    """Recalculate the drives of today and tomorrow."""
    today = context.clock().astimezone(business.zone).date()
    refresh_drives(session, context, business, [today, today + timedelta(days=1)])


@router.get("/schedule/reorder")
def propose_order(
    date: Day, business: CurrentBusiness, session: DatabaseSession, context: Context
) -> ReorderProposal:
    return reorder.propose_order(session, context, business, date)


@router.post("/schedule/reorder")
def apply_order(
    body: ReorderRequest, business: CurrentBusiness, session: DatabaseSession, context: Context
) -> ItemList[JobResponse]:
    """Apply all moves of a proposal, or none."""
    jobs = reorder.apply_order(session, context, business, body)
    return ItemList(items=[JobResponse.model_validate(job) for job in jobs])


@router.get("/mileage")
def get_mileage(
    year: Annotated[int, Query(ge=MIN_YEAR, le=MAX_YEAR)],
    business: CurrentBusiness,
    session: DatabaseSession,
) -> MileageResponse:
    return mileage.summarize_year(session, business, year)


@router.get("/mileage.csv", response_class=CsvResponse)
def export_mileage(
    dates: DateRangeQuery, business: CurrentBusiness, session: DatabaseSession
) -> CsvResponse:
    trips = mileage.list_trips(session, business, dates.first_day, dates.last_day)
    return mileage.export_trips(business, trips)
