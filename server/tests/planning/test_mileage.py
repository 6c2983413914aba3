import csv

import pytest

from tests.support.owner import build_address
from tests.support.stand_ins import MONDAY


@pytest.fixture(autouse=True)
def completed_day(owner, route_planner):
    """Two completed jobs on one day and an open one on the next. Every leg is 5 km."""
    route_planner.default_minutes = 10
    for time, number in [("09:00", 1), ("11:00", 2)]:
        complete_job(owner, time, MONDAY, number)
    owner.create_job("09:00", "2027-06-08")


def get_june_mileage(owner):
    return owner.get("/mileage", params={"year": 2027}).json()["items"][5]


def export_june_rows(owner, first_day=MONDAY, last_day="2027-06-30"):
    response = owner.get("/mileage.csv", params={"from": first_day, "to": last_day})
    return list(csv.DictReader(response.content.decode("utf-8-sig").splitlines()))


def list_legs(owner, first_day, last_day):
    return [(row["From"], row["To"]) for row in export_june_rows(owner, first_day, last_day)]


def complete_job(owner, time, day, address_number):
    job = owner.create_job(time, day, address=build_address(address_number))
    owner.update_job(job, status="completed")


def test_month_counts_completed_jobs_and_the_drive_home(owner):
    expected = {"month": "2027-06-01", "distanceMeters": 15000, "jobCount": 2, "dayCount": 1}

    assert get_june_mileage(owner) == expected


def test_new_base_address_does_not_rewrite_history(owner, clock, route_planner):
    clock.advance(days=1)
    route_planner.default_minutes = 40

    owner.update_business(baseAddress=build_address(9))

    assert get_june_mileage(owner)["distanceMeters"] == 15000


def test_export_lists_each_leg_as_planned_route_distance(owner):
    rows = export_june_rows(owner)

    assert [(row["From"], row["To"], row["Planned-route distance (mi)"]) for row in rows] == [
        ("Base", "1 Alder Road", "3.11"),
        ("1 Alder Road", "2 Alder Road", "3.11"),
        ("2 Alder Road", "Base", "3.11"),
    ]


def test_leg_names_the_stop_that_its_distance_was_measured_from(owner):
    owner.create_job("07:00", address=build_address(3))

    first_row = export_june_rows(owner)[0]

    assert (first_row["From"], first_row["To"]) == ("3 Alder Road", "1 Alder Road")


def test_each_day_ends_with_a_drive_home(owner):
    complete_job(owner, "22:00", "2027-06-14", 3)
    complete_job(owner, "01:00", "2027-06-15", 4)

    assert list_legs(owner, "2027-06-14", "2027-06-15") == [
        ("Base", "3 Alder Road"),
        ("3 Alder Road", "Base"),
        ("Base", "4 Alder Road"),
        ("4 Alder Road", "Base"),
    ]


@pytest.fixture
def overnight_jobs(owner):
    complete_job(owner, "23:30", "2027-06-14", 3)
    complete_job(owner, "01:00", "2027-06-15", 4)


@pytest.mark.usefixtures("overnight_jobs")
def test_no_drive_home_lies_between_a_job_past_midnight_and_the_next(owner):
    assert list_legs(owner, "2027-06-14", "2027-06-15") == [
        ("Base", "3 Alder Road"),
        ("3 Alder Road", "4 Alder Road"),
        ("4 Alder Road", "Base"),
    ]


@pytest.mark.usefixtures("overnight_jobs")
def test_legs_of_a_day_do_not_depend_on_the_date_range(owner):
    first_legs, second_legs = (list_legs(owner, day, day) for day in ("2027-06-14", "2027-06-15"))

    assert first_legs + second_legs == list_legs(owner, "2027-06-14", "2027-06-15")
