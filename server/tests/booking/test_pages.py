from html import unescape

import pytest

from tests.support.booking import CLIENT_EMAIL, THURSDAY, Visitor, get_manage_path
from tests.support.owner import BASE_ADDRESS, build_address, deliver_messages, read_json
from tests.support.stand_ins import parse_local_time

MARKUP = "<b id='x'>\"Bo\"</b>"
NOT_ACCEPTING_TEXT = "not accepting bookings right now</h1>"


def read_manage_page(visitor, booking):
    return unescape(visitor.get(get_manage_path(booking)).text)


def test_the_page_has_a_link_preview(visitor):
    page = visitor.get(f"/b/{visitor.slug}")

    assert '<meta property="og:title" content="Book online · Shine On Detailing">' in page.text


def test_an_inactive_service_is_not_offered(owner, visitor):
    service = owner.create_service(name="Retired wash")
    read_json(owner.patch(f"/services/{service['id']}", json={"active": False}))

    assert "Retired wash" not in visitor.get(f"/b/{visitor.slug}").text
    assert visitor.request_slots(serviceId=service["id"]).status_code == 404


def test_booking_turned_off_shows_a_message(owner, visitor):
    owner.update_business(bookingEnabled=False)

    assert NOT_ACCEPTING_TEXT in visitor.get(f"/b/{visitor.slug}").text


def test_the_free_plan_accepts_no_bookings(owner, visitor):
    owner.set_plan("free")

    assert NOT_ACCEPTING_TEXT in visitor.get(f"/b/{visitor.slug}").text


@pytest.mark.parametrize("change_case", [str.lower, str.upper])
def test_a_former_link_name_redirects(owner, visitor, change_case):
    owner.update_business(slug="sam-shines")

    assert visitor.get(f"/b/{change_case(visitor.slug)}").url.path == "/b/sam-shines"


def test_an_unknown_link_is_not_found(api):
    assert api.get("/b/nobody", headers={"Accept": "text/html"}).status_code == 404


def test_no_page_reveals_the_base_address_or_a_stored_client(owner, visitor):
    owner.create_client(name="Stored Name", address=build_address(77), email="kept@example.com")
    booking = visitor.book(day=THURSDAY)

    text = visitor.get(f"/b/{visitor.slug}").text + visitor.get(get_manage_path(booking)).text

    secrets = [BASE_ADDRESS["text"], str(BASE_ADDRESS["lng"]), "Stored", "77 Alder", "kept@"]
    assert [secret for secret in secrets if secret in text] == []


def test_markup_is_text_in_pages_and_emails(app, owner):
    owner.update_business(name=MARKUP)
    add_on = {"id": "extra", "name": MARKUP, "priceCents": 100, "durationMin": 0}
    visitor = Visitor(app, owner, name=MARKUP, description=MARKUP, addOns=[add_on])
    address = build_address(1) | {"text": MARKUP, "unit": MARKUP}

    booking = visitor.book(name=MARKUP, email=CLIENT_EMAIL, address=address, addOnIds=["extra"])

    for html in (
        visitor.get(f"/b/{visitor.slug}").text,
        visitor.get(get_manage_path(booking)).text,
        deliver_messages(app, CLIENT_EMAIL)[0].html,
    ):
        assert "&lt;b id=&#39;x&#39;&gt;" in html
        assert "<b " not in html


def test_the_manage_page_offers_no_change_after_the_cutoff(visitor):
    page = visitor.get(get_manage_path(visitor.book()))

    assert "contact Shine On Detailing directly" in page.text
    assert "Reschedule</a>" not in page.text


@pytest.mark.parametrize(
    ("status", "expected_heading"),
    [
        ("scheduled", "You're booked, Priya"),
        ("en_route", "We're on our way"),
        ("in_progress", "We've started"),
        ("completed", "Thank you, Priya"),
        ("canceled", "This booking is canceled"),
    ],
)
def test_the_manage_page_follows_the_status_of_the_job(owner, visitor, status, expected_heading):
    booking = visitor.book()

    owner.update_job(booking, status=status)

    assert f"<h1>{expected_heading}</h1>" in read_manage_page(visitor, booking)


def test_a_booking_that_was_never_completed_is_over_at_its_end(visitor, clock):
    booking = visitor.book("10:00")

    clock.set_time(parse_local_time("11:00"))

    assert "This booking is over" in read_manage_page(visitor, booking)


@pytest.mark.parametrize(("time", "is_expected_over"), [("14:59", False), ("15:00", True)])
def test_a_job_under_way_can_run_four_hours_late(owner, visitor, clock, time, is_expected_over):
    booking = visitor.book("10:00")
    owner.update_job(booking, status="en_route")

    clock.set_time(parse_local_time(time))

    assert ("This booking is over" in read_manage_page(visitor, booking)) is is_expected_over


def test_a_booking_on_its_way_offers_no_calendar_file(owner, visitor):
    booking = visitor.book()

    owner.update_job(booking, status="en_route")

    assert "calendar.ics" not in read_manage_page(visitor, booking)


def test_a_completed_booking_states_only_its_price(owner, visitor):
    booking = visitor.book()

    owner.update_job(booking, status="completed")

    assert ">$180</p>" in read_manage_page(visitor, booking)


def test_the_address_search_needs_no_sign_in(visitor, context, neubrandenburg):
    context.regions.expire()

    response = visitor.get(f"/public/{visitor.slug}/addresses", params={"query": "Steinstraße 5"})

    assert read_json(response)["items"][0]["text"] == "Steinstraße 5"


def test_a_business_in_utc_has_its_zone_named(owner, visitor):
    owner.update_business(timezone="UTC")

    page = visitor.get(get_manage_path(visitor.book("10:00")))

    assert "UTC" in page.text
    assert "Unknown Region" not in page.text
