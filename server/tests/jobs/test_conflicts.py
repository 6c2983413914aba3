import pytest

from tests.support.owner import build_address
from tests.support.stand_ins import format_instant


@pytest.fixture
def existing_job(owner, route_planner):
    """A job from 10:00 to 11:00 with a 10-minute buffer, 20 minutes from any other address."""
    route_planner.default_minutes = 20
    return owner.create_job("10:00", serviceId=owner.create_service(bufferMin=10)["id"])


def post_job(owner, time, **fields):
    return owner.post("/jobs", json=owner.build_job(time, address=build_address(2), **fields))


def block_time(owner, start, end):
    body = {"title": "Lunch", "start": format_instant(start), "end": format_instant(end)}
    return owner.post("/time-blocks", json=body).json()


def test_acceptance_4_job_too_soon_after_the_previous_one_conflicts(owner, existing_job):
    response = post_job(owner, "11:15")

    assert (response.status_code, response.json()["code"]) == (409, "job_conflict")
    expected_params = {"kind": "previous_job", "lateByMin": 15, "bufferMin": 10, "travelMin": 20}
    assert response.json()["params"].items() >= expected_params.items()


def test_exact_fit_is_no_conflict(owner, existing_job):
    assert post_job(owner, "11:30").status_code == 201


def test_job_that_delays_the_next_one_conflicts(owner, existing_job):
    params = post_job(owner, "08:45").json()["params"]

    assert (params["kind"], params["lateByMin"]) == ("next_job", 5)


def test_owner_can_override_a_conflict(owner, existing_job):
    assert post_job(owner, "11:15", allowConflict=True).status_code == 201


def test_canceled_job_blocks_no_time(owner, existing_job):
    owner.update_job(existing_job, status="canceled")

    assert post_job(owner, "10:00").status_code == 201


def test_long_job_blocks_the_time_after_a_job_inside_it(owner):
    long_job = owner.create_job("09:00", end=format_instant("15:00"))
    owner.create_job("10:00", allowConflict=True)

    assert post_job(owner, "13:00").json()["params"]["otherId"] == long_job["id"]


def test_restoring_a_canceled_job_checks_for_conflicts(owner, existing_job):
    owner.update_job(existing_job, status="canceled")
    post_job(owner, "10:00")

    response = owner.patch(f"/jobs/{existing_job['id']}", json={"status": "scheduled"})

    assert response.json()["code"] == "job_conflict"


def test_edit_of_notes_ignores_an_accepted_conflict(owner, existing_job):
    post_job(owner, "10:30", allowConflict=True)

    assert owner.update_job(existing_job, notes="Grey SUV")["notes"] == "Grey SUV"


def test_drive_during_blocked_time_conflicts(owner, route_planner):
    route_planner.default_minutes = 20
    block_time(owner, "12:00", "13:00")

    params = post_job(owner, "13:00").json()["params"]

    assert (params["kind"], params["lateByMin"]) == ("time_block", 20)


def test_deleted_block_frees_its_time(owner):
    owner.delete(f"/time-blocks/{block_time(owner, '12:00', '13:00')['id']}")

    assert post_job(owner, "12:00").status_code == 201


def test_moved_block_blocks_its_new_time(owner):
    body = {"start": format_instant("15:00"), "end": format_instant("16:00")}
    owner.put(f"/time-blocks/{block_time(owner, '12:00', '13:00')['id']}", json=body)

    assert post_job(owner, "15:00").json()["params"]["kind"] == "time_block"
