import pytest
from sqlalchemy import select

from tests.support.owner import BASE_ADDRESS, build_address, deliver_messages
from tests.support.stand_ins import format_instant, parse_local_time
from vanward.businesses.models import Business
from vanward.jobs.tasks import (
    learn_travel_factors,
    refresh_imminent_drives,
    replace_estimated_drives,
)


@pytest.fixture
def job(owner, route_planner):
    route_planner.default_minutes = 20
    return owner.create_job("10:00")


def list_push_titles(app, owner):
    return [push.subject for push in deliver_messages(app, owner.get_business()["ownerUserId"])]


def is_business_locked(context, owner):
    query = select(Business.id).filter_by(id=owner.business_id)
    with context.session_factory() as session:
        return session.scalar(query.with_for_update(key_share=True, skip_locked=True)) is None


def test_new_base_address_updates_upcoming_drives(owner, route_planner, job):
    route_planner.set_minutes(build_address(9), job["address"], 7)

    owner.update_business(baseAddress=build_address(9))

    assert owner.get_job(job)["travelFromPrevMin"] == 7


@pytest.mark.parametrize("status", ["in_progress", "completed"])
def test_new_base_address_keeps_a_drive_already_made(owner, route_planner, job, status):
    owner.update_job(job, status=status)
    route_planner.set_minutes(build_address(9), job["address"], 7)

    owner.update_business(baseAddress=build_address(9))

    assert owner.get_job(job)["travelFromPrevMin"] == 20


def test_refresh_keeps_a_drive_already_made(owner, route_planner, job):
    owner.update_job(job, status="completed")
    route_planner.default_minutes = 30

    owner.post("/schedule/refresh")

    assert owner.get_job(job)["travelFromPrevMin"] == 20


@pytest.mark.parametrize(
    "changes",
    [
        {"baseAddress": build_address(9)},
        {"timezone": "Asia/Dubai"},
        {"baseAddress": build_address(9), "timezone": "Asia/Dubai"},
    ],
    ids=" and ".join,
)
def test_profile_change_routes_before_it_takes_the_business_lock(
    monkeypatch, context, owner, route_planner, job, changes
):
    # In Dubai this job is on the next day, so its drive starts at the base.
    owner.create_job("17:00", address=build_address(2))
    find_legs, lock_states = route_planner.find_legs, []

    def record_lock_state(pairs):
        lock_states.append(is_business_locked(context, owner))
        return find_legs(pairs)

    monkeypatch.setattr(route_planner, "find_legs", record_lock_state)

    owner.update_business(**changes)

    assert lock_states == [False]


def test_refresh_by_the_app_updates_the_drives_of_today(owner, route_planner, job):
    route_planner.default_minutes = 30

    owner.post("/schedule/refresh")

    assert owner.get_job(job)["leaveBy"] == format_instant("09:25")


def test_refresh_without_a_change_creates_no_revision(owner, job):
    revision = owner.get("/sync").json()["revision"]

    owner.post("/schedule/refresh")

    assert owner.get("/sync").json()["revision"] == revision


@pytest.mark.parametrize("time", ["09:00", "09:40"])
def test_server_pushes_once_when_leave_by_moves_five_minutes_earlier(
    app, context, clock, owner, route_planner, job, time
):
    route_planner.default_minutes = 25
    clock.set_time(parse_local_time(time))

    refresh_imminent_drives(context)
    refresh_imminent_drives(context)

    assert list_push_titles(app, owner) == ["Leave by 9:30 AM"]


def test_smaller_change_is_stored_without_a_push(app, context, clock, owner, route_planner, job):
    route_planner.default_minutes = 24
    clock.set_time(parse_local_time("09:00"))

    refresh_imminent_drives(context)

    assert (owner.get_job(job)["travelFromPrevMin"], list_push_titles(app, owner)) == (24, [])


def test_real_route_replaces_an_estimate(context, owner, route_planner):
    route_planner.is_estimated = True
    job = owner.create_job("10:00")
    route_planner.is_estimated = False

    replace_estimated_drives(context)

    assert not owner.get_job(job)["isTravelEstimated"]


def test_slow_drives_lengthen_upcoming_ones(context, owner, route_planner):
    route_planner.set_minutes(BASE_ADDRESS, build_address(1), 20)
    upcoming_job = owner.create_job("10:00")
    for day in (f"2027-06-0{number}" for number in range(1, 6)):
        job = owner.create_job("10:00", day)
        owner.update_job(job, status="en_route", statusChangedAt=format_instant("09:35", day))
        owner.update_job(job, status="in_progress", statusChangedAt=format_instant("10:00", day))

    learn_travel_factors(context)

    assert owner.get_business()["travelFactor"] == 1.25
    assert owner.get_job(upcoming_job)["travelFromPrevMin"] == 25
