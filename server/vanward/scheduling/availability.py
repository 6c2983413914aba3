from datetime import date, datetime, timedelta
from typing import Annotated, Literal, Self

from pydantic import Field, StringConstraints, model_validator

from vanward.schemas import ApiModel, Day

MINUTES_PER_DAY = 24 * 60
WORKDAYS = range(1, 6)

ClockTime = Annotated[str, StringConstraints(pattern=r"^(([01][0-9]|2[0-3]):[0-5][0-9]|24:00)$")]


class WeeklyWindow(ApiModel):
    # 0 is Sunday.
    weekday: Annotated[int, Field(ge=0, le=6)]
    start: ClockTime
    end: ClockTime

    @model_validator(mode="after")
    def validate_order(self) -> Self:
        if self.end <= self.start:
            raise ValueError(f"end={self.end} must be after start={self.start}")
        return self


class Availability(ApiModel):
    weekly: Annotated[tuple[WeeklyWindow, ...], Field(max_length=70)]
    days_off: Annotated[tuple[Day, ...], Field(max_length=1000)] = ()
    min_notice_min: Annotated[int, Field(ge=0, le=60 * MINUTES_PER_DAY)] = 180
    max_advance_days: Annotated[int, Field(ge=0, le=365)] = 60
    slot_interval_min: Literal[15, 30, 60] = 30
    # The service area, as drive time from the base address.
    max_travel_min: Annotated[int, Field(ge=1, le=600)] = 45
    # How long before its start a client can still move or cancel a booking.
    change_cutoff_min: Annotated[int, Field(ge=0, le=60 * MINUTES_PER_DAY)] = MINUTES_PER_DAY

    def get_earliest_start(self, now: datetime) -> datetime:
        return now + timedelta(minutes=self.min_notice_min)

    def get_last_bookable_day(self, today: date) -> date:
        return today + timedelta(days=self.max_advance_days)


DEFAULT_AVAILABILITY = Availability(
    weekly=tuple(WeeklyWindow(weekday=weekday, start="09:00", end="17:00") for weekday in WORKDAYS)
)
