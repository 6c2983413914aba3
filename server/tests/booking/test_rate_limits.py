import pytest
from fastapi.testclient import TestClient
from sqlalchemy import event

from tests.support.booking import CLIENT_EMAIL, CLIENT_PHONE, THURSDAY, Visitor, get_booking_path
from tests.support.owner import build_address, deliver_messages, read_json, sign_in
from tests.support.stand_ins import format_instant
from vanward.messaging.models import Channel
from vanward.messaging.outbox import MessageContent, Recipient, enqueue_message
from vanward.rate_limits.counters import RateLimit
from vanward.settings import RateLimitSettings

OTHER_PHONE = "+12125550143"


def request_code(api, destination):
    return api.post("/auth/code", json={"destination": destination})


def test_every_limit_has_a_setting_that_is_on_by_default():
    defaults = {name: field.default for name, field in RateLimitSettings.model_fields.items()}

    assert defaults.keys() == set(RateLimit)
    assert all(defaults.values())


def test_codes_are_limited_by_caller(api, settings):
    settings.hourly_codes_per_caller = 1
    request_code(api, "one@example.com")

    response = request_code(api, "two@example.com")

    assert (response.status_code, response.json()["params"]) == (429, {"retryAfterSeconds": 3600})


@pytest.mark.parametrize(
    ("other_host", "expected_status"), [("2001:db8::2", 429), ("2001:db8:0:1::1", 200)]
)
def test_an_ipv6_caller_is_its_whole_subnet(app, settings, other_host, expected_status):
    settings.hourly_codes_per_caller = 1
    request_code(TestClient(app, client=("2001:db8::1", 1)), "one@example.com")

    response = request_code(TestClient(app, client=(other_host, 1)), "two@example.com")

    assert response.status_code == expected_status


@pytest.mark.parametrize(("elapsed_minutes", "expected_status"), [(59, 429), (60, 200)])
def test_codes_are_limited_by_destination_for_an_hour(
    api, settings, clock, elapsed_minutes, expected_status
):
    settings.hourly_codes_per_destination = 1
    request_code(api, "one@example.com")
    clock.advance(minutes=elapsed_minutes)

    assert request_code(api, "One@Example.com").status_code == expected_status


@pytest.mark.parametrize(
    ("limit", "second_phone"),
    [
        (RateLimit.BOOKINGS_PER_CALLER, OTHER_PHONE),
        (RateLimit.BOOKINGS_PER_BUSINESS, OTHER_PHONE),
        (RateLimit.BOOKINGS_PER_DESTINATION, "212 555 0142"),
    ],
)
def test_bookings_are_limited(visitor, settings, limit, second_phone):
    setattr(settings, limit, 1)
    visitor.book("10:00")

    assert visitor.submit_booking("14:00", phone=second_phone).json()["code"] == "rate_limited"


def test_bookings_with_one_email_and_different_phones_are_limited(visitor, settings):
    settings.daily_bookings_per_destination = 1
    visitor.book("10:00", email=CLIENT_EMAIL)

    assert visitor.submit_booking("14:00", phone=OTHER_PHONE, email=CLIENT_EMAIL).status_code == 429


def test_a_refused_booking_uses_none_of_the_limit(visitor, settings):
    settings.daily_bookings_per_caller = 1
    visitor.submit_booking("23:00")

    assert visitor.submit_booking("10:00").status_code == 201


def test_moves_of_one_booking_are_limited(visitor, settings):
    settings.daily_changes_per_booking = 1
    move_path = f"{get_booking_path(visitor.book(day=THURSDAY))}/move"
    visitor.post(move_path, json={"start": format_instant("12:00", THURSDAY)})

    response = visitor.post(move_path, json={"start": format_instant("14:00", THURSDAY)})

    assert response.status_code == 429


@pytest.mark.parametrize("limit", [RateLimit.LOOKUPS_PER_CALLER, RateLimit.LOOKUPS_PER_BUSINESS])
def test_address_searches_are_limited(visitor, settings, limit):
    setattr(settings, limit, 1)
    path = f"/public/{visitor.slug}/addresses?query=Alder"

    assert [visitor.get(path).status_code for _ in range(2)] == [200, 429]


def test_a_refused_caller_uses_none_of_the_limit_of_the_business(app, visitor, settings):
    settings.hourly_lookups_per_caller = 1
    settings.hourly_lookups_per_business = 2
    path = f"/public/{visitor.slug}/addresses?query=Alder"
    for _ in range(3):
        visitor.get(path)

    assert TestClient(app, client=("192.0.2.1", 1)).get(path).status_code == 200


@pytest.mark.parametrize("send_request", [Visitor.request_slots, Visitor.submit_booking])
def test_a_request_counts_all_its_limits_in_one_statement(context, visitor, settings, send_request):
    for limit in RateLimit:
        setattr(settings, limit, 10)
    statements = []

    @event.listens_for(context.engine, "before_cursor_execute")
    def record_statement(_connection, _cursor, statement, *_):
        statements.append(statement)

    read_json(send_request(visitor, address=build_address(1)))

    assert sum("rate_limit_counters" in statement for statement in statements) == 1


def test_a_look_up_outside_the_service_area_is_counted(visitor, settings, route_planner):
    settings.hourly_lookups_per_caller = 1
    route_planner.default_minutes = 90

    statuses = [visitor.request_slots(address=build_address(1)).status_code for _ in range(2)]

    assert statuses == [409, 429]


@pytest.mark.parametrize("limit", [RateLimit.TEXTS_PER_BUSINESS, RateLimit.TEXTS_PER_DESTINATION])
def test_texts_are_limited(app, visitor, settings, limit):
    setattr(settings, limit, 1)
    visitor.book("10:00")
    visitor.book("14:00")

    assert len(deliver_messages(app, CLIENT_PHONE)) == 1


def test_texts_to_the_owner_are_not_limited_like_those_to_a_client(app, context, settings):
    settings.daily_texts_per_destination = 1
    business_id = sign_in(app, OTHER_PHONE).get_business()["id"]
    recipient, content = Recipient(Channel.SMS, OTHER_PHONE), MessageContent("", "New booking")

    with context.session_factory.begin() as session:
        for key in ("first", "second"):
            enqueue_message(session, business_id, key, recipient, content, context.clock())

    assert [sms.body for sms in deliver_messages(app, OTHER_PHONE)].count("New booking") == 2
