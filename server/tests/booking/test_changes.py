import pytest
from icalendar import Calendar
from sqlalchemy import select

from tests.support.booking import (
    CLIENT_PHONE,
    THURSDAY,
    get_booking_path,
    get_manage_path,
    set_availability,
)
from tests.support.owner import build_address, deliver_messages, read_json
from tests.support.stand_ins import format_instant, parse_local_time
from vanward.businesses.models import Business


@pytest.fixture
def booking(visitor):
    return visitor.book("10:00", THURSDAY)


def request_move(visitor, booking, time):
    body = {"start": format_instant(time, THURSDAY)}
    return visitor.post(f"{get_booking_path(booking)}/move", json=body)


def request_cancel(visitor, booking):
    return visitor.post(f"{get_booking_path(booking)}/cancel")


def test_a_booking_can_move_to_a_time_that_overlaps_itself(owner, visitor, booking):
    read_json(request_move(visitor, booking, "10:30"))

    assert owner.get_job(booking)["end"] == format_instant("11:30", THURSDAY)


def test_a_booking_cannot_move_onto_another_job(owner, visitor, booking):
    owner.create_job("14:00", THURSDAY)

    assert request_move(visitor, booking, "14:30").json()["code"] == "slot_unavailable"


def test_moving_twice_to_one_time_sends_one_message(app, visitor, booking):
    for _ in range(2):
        read_json(request_move(visitor, booking, "14:00"))

    assert sum("has moved" in sms.body for sms in deliver_messages(app, CLIENT_PHONE)) == 1


def test_canceling_frees_the_slot(visitor, booking):
    read_json(request_cancel(visitor, booking))

    assert "10:00" in visitor.list_times(THURSDAY)


def test_canceling_twice_tells_the_owner_once(app, owner, visitor, booking):
    for _ in range(2):
        read_json(request_cancel(visitor, booking))

    pushes = deliver_messages(app, owner.get_business()["ownerUserId"])
    assert sorted(push.subject for push in pushes) == ["Booking canceled", "New booking"]


@pytest.mark.parametrize(("time", "expected_status"), [("10:00", 204), ("10:01", 409)])
def test_changes_end_24_hours_before_the_start(visitor, booking, clock, time, expected_status):
    clock.set_time(parse_local_time(time, "2027-06-09"))

    assert request_cancel(visitor, booking).status_code == expected_status


def test_the_owner_sets_the_cutoff(owner, visitor, booking):
    set_availability(owner, changeCutoffMin=7 * 24 * 60)

    assert request_move(visitor, booking, "14:00").json()["code"] == "booking_not_changeable"


def test_a_canceled_booking_cannot_move(visitor, booking):
    request_cancel(visitor, booking)

    assert request_move(visitor, booking, "14:00").json()["code"] == "booking_not_changeable"


def test_the_link_still_works_after_a_downgrade(owner, visitor, booking):
    owner.set_plan("free")

    assert request_move(visitor, booking, "14:00").status_code == 200


def test_an_unknown_token_is_not_found(visitor):
    assert visitor.post("/public/bookings/unknown/cancel").status_code == 404


def test_the_calendar_file_follows_a_move(visitor, booking):
    def download_event():
        response = visitor.get(f"{get_manage_path(booking)}/calendar.ics")
        return Calendar.from_ical(response.content).events[0]

    original_event = download_event()
    request_move(visitor, booking, "14:00")
    event = download_event()

    assert (event.uid, event.start) == (original_event.uid, parse_local_time("14:00", THURSDAY))
    assert event.sequence > original_event.sequence


def test_the_link_is_revoked_when_the_job_gets_another_client(owner, visitor, booking):
    other_client = owner.create_client(name="Ken Ito", phoneE164="+12125550199")

    owner.update_job(booking, clientId=other_client["id"])

    assert visitor.get(get_manage_path(booking)).status_code == 404


def test_a_refused_move_names_no_other_client(owner, visitor, booking):
    owner.update_job(booking, end=format_instant("11:00:30", THURSDAY))
    owner.create_job("15:00", THURSDAY)

    refusal = request_move(visitor, booking, "14:00").json()

    assert (refusal["code"], refusal["params"]) == ("slot_unavailable", {})


@pytest.mark.parametrize("action", ["move", "cancel"])
def test_a_change_routes_nothing_under_the_business_lock(
    monkeypatch, context, route_planner, owner, visitor, booking, action
):
    owner.create_job("12:00", THURSDAY, address=build_address(2))
    unlocked_businesses = select(Business.id).with_for_update(skip_locked=True, key_share=True)
    find_legs = route_planner.find_legs
    lock_states = []

    def record_lock_state(pairs):
        with context.session_factory() as session:
            lock_states.append(owner.business_id not in session.scalars(unlocked_businesses).all())
        return find_legs(pairs)

    monkeypatch.setattr(route_planner, "find_legs", record_lock_state)
    body = {"start": format_instant("15:00", THURSDAY)}

    read_json(visitor.post(f"{get_booking_path(booking)}/{action}", json=body))

    assert set(lock_states) == {False}
