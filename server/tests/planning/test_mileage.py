import csv

import pytest

from tests.support.owner import build_address
from tests.support.stand_ins import MONDAY


@pytest.fixture(autouse=True)
def completed_day(owner, route_planner):
    """Two completed jobs on one day and an open one on the next. Every leg is 5 km."""
    route_planner.default_minutes = 10
    for time, number in [("09:00", 1), ("11:00", 2)]:
        owner.update_job(owner.create_job(time, address=build_address(number)), status="completed")
    owner.create_job("09:00", "2027-06-08")


def get_june_mileage(owner):
    return owner.get("/mileage", params={"year": 2027}).json()["items"][5]


def export_june_rows(owner):
    response = owner.get("/mileage.csv", params={"from": MONDAY, "to": "2027-06-30"})
    return list(csv.DictReader(response.content.decode("utf-8-sig").splitlines()))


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
