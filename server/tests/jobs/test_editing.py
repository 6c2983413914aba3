import pytest

from tests.support.owner import BASE_ADDRESS, build_address
from tests.support.stand_ins import MONDAY, format_instant


@pytest.fixture
def afternoon_job(owner, route_planner):
    """A job that is 30 minutes from the base and 10 minutes from the default job address."""
    route_planner.set_minutes(BASE_ADDRESS, build_address(2), 30)
    route_planner.set_minutes(build_address(1), build_address(2), 10)
    return owner.create_job("14:00", address=build_address(2))


@pytest.fixture
def series(owner):
    owner.create_job("10:00", repeat={"everyWeeks": 1, "jobCount": 3})
    return list_june_jobs(owner)


def list_june_jobs(owner):
    return owner.get("/jobs", params={"from": MONDAY, "to": "2027-06-30"}).json()["items"]


def test_insert_updates_the_drive_of_the_next_job(owner, afternoon_job):
    owner.create_job("10:00")

    assert owner.get_job(afternoon_job)["leaveBy"] == format_instant("13:45")


@pytest.mark.parametrize(
    "patch", [{"status": "canceled"}, {"start": format_instant("10:00", "2027-06-09")}]
)
def test_leaving_the_day_updates_the_drive_of_the_next_job(owner, afternoon_job, patch):
    owner.update_job(owner.create_job("10:00"), **patch)

    assert owner.get_job(afternoon_job)["travelFromPrevMin"] == 30


def test_delete_updates_the_drive_of_the_next_job(owner, afternoon_job):
    owner.delete(f"/jobs/{owner.create_job('10:00')['id']}")

    assert owner.get_job(afternoon_job)["travelFromPrevMin"] == 30


def test_move_keeps_the_duration_and_shifts_leave_by(owner, afternoon_job):
    job = owner.update_job(afternoon_job, start=format_instant("15:00"))

    assert (job["end"], job["leaveBy"]) == (format_instant("16:00"), format_instant("14:25"))


def test_canceled_job_has_no_leave_by(owner, afternoon_job):
    assert owner.update_job(afternoon_job, status="canceled")["leaveBy"] is None


def test_new_service_resets_duration_and_price(owner):
    service = owner.create_service(name="Wash", durationMin=30, priceCents=6000)

    job = owner.update_job(owner.create_job("10:00"), serviceId=service["id"])

    assert (job["end"], job["priceCents"]) == (format_instant("10:30"), 6000)


def test_job_of_a_deleted_service_can_still_be_edited(owner):
    job = owner.create_job()
    owner.delete(f"/services/{job['serviceId']}")

    edited_job = owner.update_job(job, serviceId=job["serviceId"], addOnIds=[], notes="Gate 4")

    assert (edited_job["serviceName"], edited_job["notes"]) == ("Full detail", "Gate 4")


def test_null_is_refused_for_a_required_field(owner):
    response = owner.patch(f"/jobs/{owner.create_job()['id']}", json={"start": None})

    assert response.json()["params"] == {"field": "start"}


def test_status_change_made_offline_keeps_its_own_time(owner):
    changed_at = format_instant("05:30")

    job = owner.update_job(owner.create_job(), status="in_progress", statusChangedAt=changed_at)

    assert job["startedAt"] == changed_at


def test_undoing_completion_keeps_the_start_time(owner, clock):
    job = owner.update_job(owner.create_job(), status="in_progress")
    owner.update_job(job, status="completed")
    clock.advance(minutes=30)

    assert owner.update_job(job, status="in_progress")["startedAt"] == job["startedAt"]


def test_edit_of_one_repeat_leaves_the_others(owner, series):
    owner.update_job(series[1], notes="Only this")

    assert [job["notes"] for job in list_june_jobs(owner)] == ["", "Only this", ""]


def test_move_of_this_and_later_shifts_day_and_time(owner, series):
    start = format_instant("13:00", "2027-06-15")

    owner.update_job(series[1], start=start, scope="this_and_later")

    expected_starts = [series[0]["start"], start, format_instant("13:00", "2027-06-22")]
    assert [job["start"] for job in list_june_jobs(owner)] == expected_starts


def test_cancel_of_this_and_later_keeps_earlier_repeats(owner, series):
    owner.update_job(series[1], status="canceled", scope="this_and_later")

    assert [job["status"] for job in list_june_jobs(owner)] == ["scheduled", "canceled", "canceled"]


def test_delete_of_this_and_later_keeps_earlier_repeats(owner, series):
    owner.delete(f"/jobs/{series[1]['id']}", params={"scope": "this_and_later"})

    assert list_june_jobs(owner) == series[:1]


def test_insert_routes_no_leg_that_it_leaves_unchanged(owner, route_planner, afternoon_job):
    route_planner.set_minutes(BASE_ADDRESS, build_address(2), 55)

    owner.create_job("16:00")

    assert owner.get_job(afternoon_job)["travelFromPrevMin"] == 30
