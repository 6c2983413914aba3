from datetime import datetime
from zoneinfo import ZoneInfo

import pytest

from tests.support.booking import (
    Visitor,
    build_weekly_hours,
    list_half_hours,
    set_availability,
)
from tests.support.owner import BASE_ADDRESS, build_address, read_json
from tests.support.stand_ins import MONDAY, format_instant, parse_local_time

TUESDAY = "2027-06-08"
ADDRESS = build_address(2)


def test_acceptance_5_slots_fit_the_hours_and_existing_jobs(owner, visitor):
    owner.create_job("12:00")

    times = visitor.list_times(address=ADDRESS)

    assert times == list_half_hours("09:00", "11:00") + list_half_hours("13:00", "16:00")


def test_slots_keep_their_local_time_across_a_clock_change(visitor, clock):
    clock.set_time(parse_local_time("08:00", "2027-03-01"))

    assert visitor.list_slots("2027-03-12")[0]["start"] == "2027-03-12T14:00:00Z"
    assert visitor.list_slots("2027-03-15")[0]["start"] == "2027-03-15T13:00:00Z"


def test_now_is_read_in_the_zone_of_the_business(owner, visitor, clock):
    berlin = ZoneInfo("Europe/Berlin")
    owner.update_business(timezone=berlin.key)
    clock.set_time(datetime.fromisoformat("2027-06-07T11:10Z"))

    assert visitor.list_times(zone=berlin) == list_half_hours("13:30", "16:00")
    assert visitor.submit_booking(start=format_instant("12:00", zone=berlin)).status_code == 409


def test_each_buffer_follows_its_own_job(app, owner, route_planner):
    route_planner.default_minutes = 20
    owner.create_job("12:00", serviceId=owner.create_service(bufferMin=10)["id"])
    visitor = Visitor(app, owner, bufferMin=15)

    times = visitor.list_times(address=ADDRESS)

    assert times == ["09:00", "09:30", "10:00", *list_half_hours("13:30", "16:00")]


def test_a_window_can_end_at_midnight(owner, visitor):
    set_availability(owner, weekly=build_weekly_hours("20:00", "24:00"))

    assert visitor.list_times() == list_half_hours("20:00", "23:00")


def test_a_job_that_crosses_midnight_blocks_the_next_day(owner, visitor, route_planner):
    route_planner.default_minutes = 15
    set_availability(owner, weekly=build_weekly_hours("00:00", "04:00"))
    service = owner.create_service(durationMin=180, bufferMin=15)
    owner.create_job("22:30", serviceId=service["id"])

    assert visitor.list_times(TUESDAY, ADDRESS) == ["02:00", "02:30", "03:00"]


def test_an_unknown_address_allows_20_minutes_around_each_job(owner, visitor):
    owner.create_job("12:00")

    times = visitor.list_times()

    assert times == list_half_hours("09:00", "10:30") + list_half_hours("13:30", "16:00")


def test_the_first_slot_of_today_leaves_time_to_drive_from_the_base(visitor, route_planner, clock):
    route_planner.default_minutes = 40
    clock.set_time(parse_local_time("09:00"))

    assert visitor.list_times(address=ADDRESS)[0] == "10:00"


def test_slots_step_from_the_start_of_each_window(owner, visitor):
    windows = [("08:15", "10:30"), ("14:00", "15:00")]
    weekly = [{"weekday": 1, "start": start, "end": end} for start, end in windows]
    set_availability(owner, weekly=weekly, slotIntervalMin=60)

    assert visitor.list_times() == ["08:15", "09:15", "14:00"]


def test_minimum_notice_removes_the_earliest_slots(owner, visitor):
    set_availability(owner, minNoticeMin=8 * 60)

    assert visitor.list_times()[0] == "14:00"


def test_the_last_day_of_the_advance_window_is_bookable(owner, visitor):
    set_availability(owner, maxAdvanceDays=1)

    days = {slot["day"] for slot in visitor.list_slots(to="2027-06-30")}

    assert days == {MONDAY, TUESDAY}


def test_a_day_off_is_closed_rather_than_full(owner, visitor):
    set_availability(owner, daysOff=[MONDAY])

    assert read_json(visitor.request_slots(to=TUESDAY))["openDays"] == [TUESDAY]


def test_a_day_whose_hours_are_over_is_closed_rather_than_full(visitor, clock):
    clock.set_time(parse_local_time("20:00"))

    assert read_json(visitor.request_slots(to=TUESDAY))["openDays"] == [TUESDAY]


def test_blocked_time_removes_slots(owner, visitor):
    block = {"start": format_instant("09:00"), "end": format_instant("15:00")}
    read_json(owner.post("/time-blocks", json=block))

    assert visitor.list_times(address=ADDRESS) == ["15:00", "15:30", "16:00"]


def test_a_canceled_job_frees_its_time(owner, visitor):
    owner.update_job(owner.create_job("12:00"), status="canceled")

    assert visitor.list_times() == list_half_hours("09:00", "16:00")


def test_add_ons_lengthen_the_slot(app, owner):
    add_on = {"id": "suv", "name": "SUV", "priceCents": 3000, "durationMin": 20}
    visitor = Visitor(app, owner, addOns=[add_on])

    assert visitor.list_times(addOnIds=["suv"])[-1] == "15:30"


@pytest.mark.parametrize(
    ("tax_mode", "expected_amounts"), [("added", (1072, 14067)), ("included", (990, 12995))]
)
def test_the_quote_has_the_tax(app, owner, tax_mode, expected_amounts):
    owner.update_business(taxRatePercent=8.25, taxMode=tax_mode)

    quote = read_json(Visitor(app, owner, priceCents=12995).request_slots())["quote"]

    assert (quote["taxCents"], quote["totalCents"]) == expected_amounts


def test_slots_next_to_a_nearby_job_are_recommended(owner, visitor, route_planner):
    nearby_address, distant_address = build_address(3), build_address(4)
    route_planner.default_minutes = 30
    route_planner.set_minutes(ADDRESS, nearby_address, 1)
    owner.create_job("10:30", address=distant_address)
    owner.create_job("12:00", address=distant_address)
    owner.create_job("13:30", address=nearby_address)

    slots = visitor.list_slots(address=ADDRESS)

    recommended_starts = [slot["start"] for slot in slots if slot["isRecommended"]]
    assert recommended_starts == [format_instant(time) for time in ("15:00", "15:30", "16:00")]


def test_an_empty_day_has_no_recommendation(visitor):
    assert not any(slot["isRecommended"] for slot in visitor.list_slots(address=ADDRESS))


@pytest.mark.parametrize(("drive_minutes", "expected_status"), [(45, 200), (46, 409)])
def test_the_service_area_ends_at_the_maximum_drive(
    visitor, route_planner, drive_minutes, expected_status
):
    route_planner.set_minutes(BASE_ADDRESS, ADDRESS, drive_minutes)

    assert visitor.request_slots(address=ADDRESS).status_code == expected_status


@pytest.mark.parametrize("base_lat", [40.696, 40.704])
def test_neighboring_bases_have_the_same_service_area(owner, visitor, route_planner, base_lat):
    owner.update_business(baseAddress=BASE_ADDRESS | {"lat": base_lat})
    route_planner.set_minutes(BASE_ADDRESS, ADDRESS, 46)

    assert visitor.request_slots(address=ADDRESS).json()["code"] == "outside_service_area"


def test_a_slot_reveals_no_drive_time(owner, visitor):
    owner.create_job("12:00")

    assert visitor.list_slots(address=ADDRESS)[0].keys() == {"start", "day", "isRecommended"}


def test_a_latitude_without_a_longitude_is_refused(visitor):
    assert visitor.request_slots(lat=40.7).json()["code"] == "invalid_request"
