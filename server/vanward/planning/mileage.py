"""The mileage log: the planned drive to each completed job, and each day's drive to the base."""

from collections.abc import Iterator
from datetime import date, datetime, timedelta
from typing import NamedTuple
from zoneinfo import ZoneInfo

from sqlalchemy.orm import Session

from vanward.businesses.models import Business
from vanward.businesses.tenancy import select_owned
from vanward.clock import get_date_range_bounds
from vanward.exports.csv_format import Cell, CsvResponse, create_csv_response
from vanward.i18n.translation import translate
from vanward.jobs.models import MAX_JOB_DURATION, Job, JobStatus
from vanward.planning.schemas import MileageMonth, MileageResponse
from vanward.scheduling.rules import MINUTE
from vanward.scheduling.schedule import is_direct_drive

# A job that starts this far outside a date range can still be next to one inside it.
RANGE_MARGIN = MAX_JOB_DURATION + timedelta(days=1)
METERS_PER_MILE = 1609.344
CSV_COLUMNS = ("Date", "From", "To", "Purpose", "Kilometers", "Miles", "Estimated")


class Trip(NamedTuple):
    day: date
    # None is the base.
    origin: str | None
    destination: str | None
    purpose: str | None
    distance_meters: int
    is_estimated: bool


class LoggedJob(NamedTuple):
    start: datetime
    end: datetime
    buffer_min: int
    status: JobStatus
    address_text: str
    purpose: str
    travel_distance_meters: int | None
    return_distance_meters: int | None
    is_estimated: bool

    @property
    def free_at(self) -> datetime:
        return self.end + self.buffer_min * MINUTE


def list_logged_jobs(
    session: Session, business: Business, first_day: date, last_day: date
) -> list[LoggedJob]:
    range_start, range_end = get_date_range_bounds(first_day, last_day, business.zone)
    rows = session.execute(
        select_owned(Job, business)
        .with_only_columns(
            Job.start,
            Job.end,
            Job.buffer_min,
            Job.status,
            Job.address["text"].astext,
            Job.service_name + ", " + Job.client_name,
            Job.travel_distance_meters,
            Job.return_distance_meters,
            Job.is_travel_estimated,
        )
        .where(Job.status != JobStatus.CANCELED, Job.start >= range_start, Job.start < range_end)
        .order_by(Job.start, Job.id)
    )
    return list(map(LoggedJob._make, rows))


def generate_trips(jobs: list[LoggedJob], zone: ZoneInfo) -> Iterator[Trip]:
    """Yield the drives between `jobs`, from the origins that scheduling measured them from."""
    previous: LoggedJob | None = None
    return_trip: Trip | None = None
    for job in jobs:
        if previous and not is_direct_drive(previous.free_at, job.start, zone):
            if return_trip:
                yield return_trip
            previous, return_trip = None, None
        if job.status is JobStatus.COMPLETED:
            day, address = job.start.astimezone(zone).date(), job.address_text
            origin = previous.address_text if previous else None
            distance, return_distance = job.travel_distance_meters, job.return_distance_meters
            yield Trip(day, origin, address, job.purpose, distance or 0, job.is_estimated)
            return_trip = Trip(day, address, None, None, return_distance or 0, job.is_estimated)
        # A stored drive starts at the stop that ends last, whether or not it was completed.
        if previous is None or job.free_at >= previous.free_at:
            previous = job
    if return_trip:
        yield return_trip


def list_trips(session: Session, business: Business, first_day: date, last_day: date) -> list[Trip]:
    jobs = list_logged_jobs(session, business, first_day - RANGE_MARGIN, last_day + RANGE_MARGIN)
    trips = generate_trips(jobs, business.zone)
    return [trip for trip in trips if first_day <= trip.day <= last_day]


def summarize_year(session: Session, business: Business, year: int) -> MileageResponse:
    trips_by_month: dict[int, list[Trip]] = {month: [] for month in range(1, 13)}
    for trip in list_trips(session, business, date(year, 1, 1), date(year, 12, 31)):
        trips_by_month[trip.day.month].append(trip)
    months = [
        MileageMonth(
            month=date(year, month, 1),
            distance_meters=sum(trip.distance_meters for trip in trips),
            job_count=sum(trip.destination is not None for trip in trips),
            day_count=len({trip.day for trip in trips}),
        )
        for month, trips in trips_by_month.items()
    ]
    return MileageResponse(
        distance_meters=sum(month.distance_meters for month in months), items=months
    )


def export_trips(business: Business, trips: list[Trip]) -> CsvResponse:
    def get_label(name: str) -> str:
        return translate(business.language, f"jobs.mileage{name}")

    rows: list[list[Cell]] = [
        [
            trip.day,
            trip.origin or get_label("Base"),
            trip.destination or get_label("Base"),
            trip.purpose or get_label("Return"),
            round(trip.distance_meters / 1000, 2),
            round(trip.distance_meters / METERS_PER_MILE, 2),
            get_label("Yes") if trip.is_estimated else "",
        ]
        for trip in trips
    ]
    return create_csv_response("mileage.csv", [get_label(name) for name in CSV_COLUMNS], rows)
