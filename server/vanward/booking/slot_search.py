"""Lists and checks the slots that a client may book."""

from dataclasses import dataclass
from datetime import date, datetime

from sqlalchemy.orm import Session

from vanward.booking.schemas import PublicSlotList
from vanward.businesses.models import Business
from vanward.errors import ConflictError, ErrorCode
from vanward.geo.travel import Point
from vanward.jobs.schedule_queries import get_base_point, load_schedule
from vanward.scheduling.recommendations import recommend_starts
from vanward.scheduling.schedule import Schedule
from vanward.scheduling.slots import (
    Slot,
    SlotRequest,
    is_in_service_area,
    list_bookable_days,
    list_slots,
)
from vanward.scheduling.travel_times import TravelTimes
from vanward.scheduling.working_hours import list_windows

# Two decimals of a degree are a grid of about 1 km, which moves the boundary by a minute or two.
SERVICE_AREA_CENTER_DECIMALS = 2


def get_service_area_center(business: Business) -> Point:
    """Return the grid point nearest to the base, since the area's boundary reveals its center."""
    base = get_base_point(business)
    return Point(*(round(degrees, SERVICE_AREA_CENTER_DECIMALS) for degrees in base))


def require_service_area(business: Business, point: Point, travel: TravelTimes) -> None:
    center = get_service_area_center(business)
    if not is_in_service_area(center, point, business.availability, travel):
        raise ConflictError(ErrorCode.OUTSIDE_SERVICE_AREA, "address is beyond maxTravelMin")


@dataclass(frozen=True)
class SlotSearch:
    session: Session
    business: Business
    request: SlotRequest
    travel: TravelTimes
    now: datetime
    # The job that is being moved, which does not block its own new time.
    moved_job_id: str | None = None

    def list_public_slots(self, first_day: date, last_day: date) -> PublicSlotList:
        availability, zone = self.business.availability, self.business.zone
        today = self.now.astimezone(zone).date()
        days = list_bookable_days(availability, first_day, last_day, today)
        if not days:
            return PublicSlotList(items=[], open_days=[])

        schedule, slots = self.find_slots(days[0], days[-1])
        earliest_start = availability.get_earliest_start(self.now)
        recommended_starts = recommend_starts(schedule, slots, self.request.duration_min)
        items = [
            {
                "start": slot.start,
                "day": schedule.get_day(slot.start),
                "is_recommended": slot.start in recommended_starts,
            }
            for slot in slots
        ]
        open_days = [
            day
            for day in days
            if any(end > earliest_start for _, end in list_windows(availability, day, zone))
        ]
        # One validation call is much faster than one for each of a month's slots.
        return PublicSlotList.model_validate({"items": items, "open_days": open_days})

    def require_slot(self, start: datetime) -> Schedule:
        """Refuse `start` unless it would be listed. Return the schedule that it fits into."""
        day = start.astimezone(self.business.zone).date()
        schedule, slots = self.find_slots(day, day)
        if start not in (slot.start for slot in slots):
            raise ConflictError(ErrorCode.SLOT_UNAVAILABLE, "slot no longer available")
        return schedule

    def find_slots(self, first_day: date, last_day: date) -> tuple[Schedule, list[Slot]]:
        schedule = load_schedule(self.session, self.business, [first_day, last_day])
        if self.moved_job_id:
            schedule = schedule.replace_stops({self.moved_job_id})
        availability = self.business.availability
        return schedule, list_slots(
            schedule, availability, self.request, first_day, last_day, self.now, self.travel
        )
