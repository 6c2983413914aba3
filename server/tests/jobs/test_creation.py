import pytest

from tests.support.owner import BASE_ADDRESS, build_address, create_owner
from tests.support.stand_ins import MONDAY, format_instant

SUV = {"id": "suv", "name": "SUV", "priceCents": 3000, "durationMin": 20}


def list_jobs(owner, first_day=MONDAY, last_day=MONDAY):
    return owner.get("/jobs", params={"from": first_day, "to": last_day}).json()["items"]


def test_job_takes_its_duration_and_price_from_the_service(owner):
    job = owner.create_job("10:00")

    assert (job["end"], job["priceCents"]) == (format_instant("11:00"), 18000)


def test_duration_and_price_can_be_overridden(owner):
    job = owner.create_job("10:00", end=format_instant("10:45"), priceCents=0)

    assert (job["end"], job["priceCents"]) == (format_instant("10:45"), 0)


def test_add_ons_extend_duration_and_price(owner):
    service = owner.create_service(addOns=[SUV])

    job = owner.create_job("10:00", serviceId=service["id"], addOnIds=["suv"])

    assert (job["end"], job["priceCents"]) == (format_instant("11:20"), 21000)


def test_acceptance_3_leave_by_is_start_less_travel_and_five_minutes(owner, route_planner):
    route_planner.set_minutes(BASE_ADDRESS, build_address(1), 25)

    job = owner.create_job("10:00")

    assert (job["travelFromPrevMin"], job["leaveBy"]) == (25, format_instant("09:30"))


def test_first_job_of_each_day_routes_from_the_base(owner, route_planner):
    route_planner.default_minutes = 40
    route_planner.set_minutes(BASE_ADDRESS, build_address(2), 12)
    owner.create_job("16:00")

    job = owner.create_job("09:00", "2027-06-08", address=build_address(2))

    assert job["travelFromPrevMin"] == 12


def test_job_without_a_route_is_marked_estimated(owner, route_planner):
    route_planner.is_estimated = True

    assert owner.create_job()["isTravelEstimated"]


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"end": format_instant("09:00")}, "end_before_start"),
        ({"end": format_instant("10:00", "2027-06-17")}, "duration_too_long"),
        ({"clientId": "deleted"}, "client_not_found"),
        ({"serviceId": "deleted"}, "service_not_found"),
        ({"addOnIds": ["deleted"]}, "add_on_not_found"),
        ({"start": "2027-06-07T10:00:00"}, "invalid_request"),
    ],
)
def test_invalid_job_is_refused_with_its_cause(owner, fields, expected_code):
    response = owner.post("/jobs", json=owner.build_job("10:00", **fields))

    assert response.json()["code"] == expected_code


def test_client_of_another_business_cannot_be_used(app, owner):
    other_client = create_owner(app).create_client()

    response = owner.post("/jobs", json=owner.build_job(clientId=other_client["id"]))

    assert response.json()["code"] == "client_not_found"


def test_two_businesses_can_choose_the_same_id(app, owner):
    create_owner(app).create_job(id="job-1", notes="theirs")

    assert owner.create_job(id="job-1", notes="ours")["notes"] == "ours"


def test_job_that_crosses_midnight_is_listed_on_both_days(owner):
    job = owner.create_job("23:30")

    assert list_jobs(owner) == list_jobs(owner, "2027-06-08", "2027-06-08") == [job]


def test_repeat_keeps_the_local_time_across_a_clock_change(owner):
    owner.create_job("10:00", "2027-10-25", repeat={"everyWeeks": 2, "jobCount": 2})

    starts = [job["start"] for job in list_jobs(owner, "2027-10-01", "2027-12-31")]

    assert starts == ["2027-10-25T14:00:00Z", "2027-11-08T15:00:00Z"]


def test_repeat_with_a_conflict_creates_no_job(owner):
    existing_job = owner.create_job("10:00", "2027-06-21")
    body = owner.build_job("10:00", repeat={"everyWeeks": 1, "jobCount": 4})

    response = owner.post("/jobs", json=body)

    assert response.json()["params"]["start"] == existing_job["start"]
    assert list_jobs(owner, MONDAY, "2027-07-31") == [existing_job]
