from datetime import UTC, datetime, timedelta

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tests.support.stand_ins import parse_local_time
from vanward.routing.traffic import RoadLeg, get_slowdown_lookup

SUNDAY = "2027-06-06"


def build_leg(highway=0, arterial=0, local=0, timezone="America/New_York"):
    return RoadLeg(1000, highway, arterial, local, get_slowdown_lookup(timezone))


def test_night_has_no_traffic():
    assert build_leg(200, 200, 200).get_duration_seconds(parse_local_time("03:00")) == 600


@pytest.mark.parametrize(
    ("road_class", "expected_seconds"), [("highway", 960), ("arterial", 900), ("local", 690)]
)
def test_evening_peak_slows_each_road_class_by_its_own_factor(road_class, expected_seconds):
    duration = build_leg(**{road_class: 600}).get_duration_seconds(parse_local_time("17:00"))
    assert duration == pytest.approx(expected_seconds)


def test_sunday_morning_is_faster_than_monday_morning():
    leg = build_leg(arterial=600)
    sunday_seconds = leg.get_duration_seconds(parse_local_time("08:00", SUNDAY))
    assert sunday_seconds < leg.get_duration_seconds(parse_local_time("08:00"))


def test_hours_are_those_of_the_region():
    leg = build_leg(arterial=600, timezone="Asia/Dhaka")
    # 17:00 in New York is 03:00 in Dhaka.
    assert leg.get_duration_seconds(parse_local_time("17:00")) == 600


def test_peak_follows_daylight_saving_time():
    leg = build_leg(arterial=600)
    winter_seconds = leg.get_duration_seconds(parse_local_time("17:00", "2027-01-11"))
    assert winter_seconds == leg.get_duration_seconds(parse_local_time("17:00"))


def test_long_drive_meets_the_peak_that_starts_after_departure():
    leg = build_leg(highway=4 * 3600)
    assert leg.get_duration_seconds(parse_local_time("04:00")) > 4.5 * 3600


@given(
    class_seconds=st.tuples(*[st.floats(0, 30_000)] * 3),
    depart_at=st.datetimes(datetime(2027, 1, 1), datetime(2028, 1, 1), timezones=st.just(UTC)),  # noqa: DTZ001
    delay_seconds=st.integers(1, 7200),
)
def test_leaving_later_never_arrives_earlier(class_seconds, depart_at, delay_seconds):
    leg = build_leg(*class_seconds)
    later_seconds = leg.get_duration_seconds(depart_at + timedelta(seconds=delay_seconds))
    assert delay_seconds + later_seconds >= leg.get_duration_seconds(depart_at)
