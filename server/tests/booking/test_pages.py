import pytest

from tests.support.address_extracts import build_street
from tests.support.booking import CLIENT_EMAIL, THURSDAY, Visitor, get_manage_path
from tests.support.owner import BASE_ADDRESS, build_address, deliver_messages, read_json

MARKUP = "<b id='x'>\"Bo\"</b>"
NOT_ACCEPTING_TEXT = "not accepting bookings right now</h1>"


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


def test_the_address_search_needs_no_sign_in(visitor, import_extract):
    import_extract(build_street("Alder Road", ["40"]))

    response = visitor.get(f"/public/{visitor.slug}/addresses", params={"query": "40 Alder Road"})

    assert read_json(response)["items"][0]["text"] == "40 Alder Road"
