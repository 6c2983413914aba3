"""The mileage log: the planned drive to each completed job, and each day's drive to the base."""

from datetime import date
from itertools import groupby
from typing import NamedTuple

from sqlalchemy.orm import Session

from vanward.businesses.models import Business
from vanward.businesses.tenancy import select_owned
from vanward.clock import get_date_range_bounds
from vanward.exports.csv_format import Cell, CsvResponse, create_csv_response
from vanward.i18n.translation import translate
from vanward.jobs.models import Job, JobStatus
from vanward.planning.schemas import MileageMonth, MileageResponse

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


def list_trips(session: Session, business: Business, first_day: date, last_day: date) -> list[Trip]:
    range_start, range_end = get_date_range_bounds(first_day, last_day, business.zone)
    rows = session.execute(
        select_owned(Job, business)
        .with_only_columns(
            Job.start,
            Job.status,
            Job.address["text"].astext.label("address_text"),
            (Job.service_name + ", " + Job.client_name).label("purpose"),
            Job.travel_distance_meters,
            Job.return_distance_meters,
            Job.is_travel_estimated,
        )
        .where(Job.status != JobStatus.CANCELED, Job.start >= range_start, Job.start < range_end)
        .order_by(Job.start, Job.id)
    )
    zone = business.zone
    trips = []
    for day, day_rows in groupby(rows, key=lambda row: row.start.astimezone(zone).date()):
        origin, return_trip = None, None
        for _, status, address, purpose, distance, return_distance, is_estimated in day_rows:
            if status is JobStatus.COMPLETED:
                trips.append(Trip(day, origin, address, purpose, distance or 0, is_estimated))
                return_trip = Trip(day, address, None, None, return_distance or 0, is_estimated)
            # A stored drive starts at the previous stop, whether or not that job was completed.
            origin = address
        if return_trip:
            trips.append(return_trip)
    return trips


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
