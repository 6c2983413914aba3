from html import unescape

import pytest

from tests.support.booking import get_manage_path
from tests.support.stand_ins import parse_local_time


def read_manage_page(visitor, booking):
    return unescape(visitor.get(get_manage_path(booking)).text)


def test_the_manage_page_offers_no_change_after_the_cutoff(visitor):
    page = visitor.get(get_manage_path(visitor.book()))

    assert "contact Shine On Detailing directly" in page.text
    assert "Reschedule</a>" not in page.text


@pytest.mark.parametrize(
    ("status", "expected_heading"),
    [
        ("scheduled", "You're booked, Priya"),
        ("en_route", "We're on our way"),
        ("in_progress", "We've started"),
        ("completed", "Thank you, Priya"),
        ("canceled", "This booking is canceled"),
    ],
)
def test_the_manage_page_follows_the_status_of_the_job(owner, visitor, status, expected_heading):
    booking = visitor.book()

    owner.update_job(booking, status=status)

    assert f"<h1>{expected_heading}</h1>" in read_manage_page(visitor, booking)


def test_a_booking_that_was_never_completed_is_over_at_its_end(visitor, clock):
    booking = visitor.book("10:00")

    clock.set_time(parse_local_time("11:00"))

    assert "This booking is over" in read_manage_page(visitor, booking)


@pytest.mark.parametrize(("time", "is_expected_over"), [("14:59", False), ("15:00", True)])
def test_a_job_under_way_can_run_four_hours_late(owner, visitor, clock, time, is_expected_over):
    booking = visitor.book("10:00")
    owner.update_job(booking, status="en_route")

    clock.set_time(parse_local_time(time))

    assert ("This booking is over" in read_manage_page(visitor, booking)) is is_expected_over


def test_a_booking_on_its_way_offers_no_calendar_file(owner, visitor):
    booking = visitor.book()

    owner.update_job(booking, status="en_route")

    assert "calendar.ics" not in read_manage_page(visitor, booking)


def test_a_completed_booking_states_only_its_price(owner, visitor):
    booking = visitor.book()

    owner.update_job(booking, status="completed")

    assert ">$180</p>" in read_manage_page(visitor, booking)


def test_a_business_in_utc_has_its_zone_named(owner, visitor):
    owner.update_business(timezone="UTC")

    page = visitor.get(get_manage_path(visitor.book("10:00")))

    assert "UTC" in page.text
    assert "Unknown Region" not in page.text
