import pytest


def get_booking_page(visitor):
    return visitor.get(f"/b/{visitor.slug}").text


def test_pages_show_no_phone_by_default(visitor):
    assert "tel:" not in get_booking_page(visitor)


def test_pages_link_to_the_public_phone(owner, visitor):
    owner.update_business(publicPhoneE164="+598 99-123-456")

    assert 'href="tel:+59899123456"' in get_booking_page(visitor)


def test_a_domestic_number_is_shown_without_its_country_code(owner, visitor):
    owner.update_business(publicPhoneE164="201 555 0123")

    assert "Call (201) 555-0123" in get_booking_page(visitor)


def test_a_foreign_number_is_shown_with_its_country_code(owner, visitor):
    owner.update_business(publicPhoneE164="+442079460123")

    assert "Call +44 20 7946 0123" in get_booking_page(visitor)


@pytest.mark.parametrize("empty_value", ["", "  ", None])
def test_an_empty_value_removes_the_public_phone(owner, empty_value):
    owner.update_business(publicPhoneE164="+59899123456")

    assert owner.update_business(publicPhoneE164=empty_value)["publicPhoneE164"] is None


def test_an_invalid_public_phone_is_refused(owner):
    response = owner.patch("/business", json={"publicPhoneE164": "call me"})

    assert response.json()["code"] == "invalid_phone"
