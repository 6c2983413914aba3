from dataclasses import replace

import pytest

from tests.support.booking import CLIENT_EMAIL, CLIENT_PHONE, Visitor
from tests.support.owner import BASE_ADDRESS, build_address, deliver_messages, read_json
from tests.support.stand_ins import MONDAY, format_instant
from vanward.messaging.gateways import DeliveryError
from vanward.messaging.models import Channel


def list_clients(owner):
    return read_json(owner.get("/clients"))["items"]


def list_jobs(owner):
    return read_json(owner.get("/jobs", params={"from": MONDAY, "to": MONDAY}))["items"]


def test_a_booking_creates_a_client_and_a_job(owner, visitor, route_planner):
    route_planner.default_minutes = 25

    job = owner.get_job(visitor.book("10:00", notes="Blue sedan"))

    assert (job["source"], job["notes"]) == ("booking", "Blue sedan")
    assert job["leaveBy"] == format_instant("09:30")
    assert [client["id"] for client in list_clients(owner)] == [job["clientId"]]


def test_whitespace_in_the_name_is_collapsed(owner, visitor):
    job = owner.get_job(visitor.book(name=" Martín  Sosa\n"))

    assert job["clientName"] == "Martín Sosa"


def test_a_booking_updates_the_drive_to_the_next_job(owner, visitor, route_planner):
    next_job = owner.create_job("14:00", address=build_address(5))
    route_planner.set_minutes(build_address(1), build_address(5), 12)

    visitor.book("10:00")

    assert owner.get_job(next_job)["travelFromPrevMin"] == 12


def test_add_ons_set_the_duration_and_price(app, owner):
    add_on = {"id": "suv", "name": "SUV", "priceCents": 3000, "durationMin": 20}

    job = owner.get_job(Visitor(app, owner, addOns=[add_on]).book("10:00", addOnIds=["suv"]))

    assert (job["end"], job["priceCents"]) == (format_instant("11:20"), 21000)


@pytest.mark.parametrize(
    "contact",
    [
        {"phone": "\u202d(212) 555-0142\u202c"},
        {"phone": "212.555.0142"},
        {"phone": "", "email": " Priya@Example.com"},
    ],
)
def test_a_booking_matches_a_stored_client(owner, visitor, contact):
    client = owner.create_client(email=CLIENT_EMAIL)

    assert owner.get_job(visitor.book(**contact))["clientId"] == client["id"]


def test_a_booking_leaves_a_matched_client_unchanged(owner, visitor):
    client = owner.create_client()

    job = owner.get_job(visitor.book(name="Tom", email="tom@example.com", address=build_address(7)))

    assert list_clients(owner) == [client]
    assert (job["clientName"], job["contact"]["email"]) == ("Tom", "tom@example.com")


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"phone": " "}, "contact_required"),
        ({"phone": "555-0142"}, "phone_area_code_missing"),
        ({"email": "priya@"}, "invalid_email"),
        ({"start": format_instant("10:10")}, "slot_unavailable"),
        ({"start": format_instant("16:30")}, "slot_unavailable"),
        ({"serviceId": "unknown"}, "service_not_found"),
        ({"addOnIds": ["unknown"]}, "add_on_not_found"),
    ],
)
def test_a_refused_booking_stores_nothing(owner, visitor, fields, expected_code):
    assert visitor.submit_booking(**fields).json()["code"] == expected_code
    assert list_clients(owner) == []


def test_the_submission_is_checked_with_the_real_address(owner, visitor, route_planner):
    route_planner.default_minutes = 40
    owner.create_job("12:00", address=build_address(5))

    assert "13:30" in visitor.list_times()
    assert visitor.submit_booking("13:30").json()["code"] == "slot_unavailable"


def test_an_address_outside_the_service_area_is_refused(visitor, route_planner):
    route_planner.set_minutes(BASE_ADDRESS, build_address(1), 46)

    assert visitor.submit_booking().json()["code"] == "outside_service_area"


def test_booking_turned_off_refuses_a_submission(owner, visitor):
    owner.update_business(bookingEnabled=False)

    assert visitor.submit_booking().json()["code"] == "not_accepting_bookings"


def test_a_job_saved_while_routing_is_seen_under_the_lock(owner, visitor, route_planner):
    competing_job = owner.build_job("10:30")
    find_legs = route_planner.find_legs

    def save_job_then_find_legs(pairs):
        # The request for the drive home comes after the booking has read the schedule.
        if any(destination.lat == BASE_ADDRESS["lat"] for _, destination in pairs):
            route_planner.find_legs = find_legs
            read_json(owner.post("/jobs", json=competing_job))
        return find_legs(pairs)

    route_planner.find_legs = save_job_then_find_legs

    assert visitor.submit_booking("10:00").json()["code"] == "slot_unavailable"


def test_submitting_twice_with_one_key_books_once(app, owner, visitor):
    headers = {"Idempotency-Key": "one-submission"}

    first, second = (visitor.submit_booking(headers=headers) for _ in range(2))

    assert (second.status_code, second.json()) == (201, first.json())
    assert len(list_jobs(owner)) == len(deliver_messages(app, CLIENT_PHONE)) == 1


def test_the_owner_gets_a_push(app, owner, visitor):
    visitor.book("10:00")

    [push] = deliver_messages(app, owner.get_business()["ownerUserId"])

    assert push.body == "Priya Nair booked Full detail for Mon, Jun 7 at 10:00 AM."


def test_a_failed_push_leaves_the_booking(app, owner, visitor, fakes):
    fakes.message_log.errors_by_channel[Channel.PUSH] = DeliveryError("push service is down")

    visitor.book()
    deliver_messages(app)

    assert len(list_jobs(owner)) == 1


def test_without_a_push_adapter_the_owner_gets_an_email(app, context, owner, visitor):
    app.state.context = replace(context, gateways=replace(context.gateways, push=None))

    visitor.book()

    destination = read_json(owner.get("/session"))["destination"]
    assert deliver_messages(app, destination)[-1].subject == "New booking"
