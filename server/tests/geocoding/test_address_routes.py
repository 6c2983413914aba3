import pytest

from tests.support.address_extracts import add_street, build_street, build_town
from tests.support.extracts import get_point
from tests.support.owner import read_json, sign_in
from vanward.businesses.models import Business
from vanward.geo.geocoding.lookup import match_addresses, search_public_addresses
from vanward.geo.schemas import Address


def search(owner, query):
    return read_json(owner.get("/addresses", params={"query": query}))


def search_nearby(owner, position):
    return read_json(owner.get("/addresses/nearby", params=get_point(*position)._asdict()))["items"]


def build_base_address(position):
    return {"text": "1 Base Road", **get_point(*position)._asdict()}


def test_a_suggestion_has_the_setup_defaults_of_its_region(app, import_extract):
    import_extract(build_town(), country="CA", timezone="America/Vancouver")

    [item] = search(sign_in(app), "40 Alder Rd #3B")["items"]

    assert item == {
        "text": "40 Alder Road",
        "lat": pytest.approx(get_point(0, 10).lat),
        "lng": pytest.approx(get_point(0, 10).lng),
        "unit": "3B",
        "locality": "Fairview",
        "precision": "exact",
        "country": "CA",
        "timezone": "America/Vancouver",
        "currency": "CAD",
    }


def test_a_miss_names_the_covered_areas(owner, import_extract):
    import_extract(build_town(), name="Fairview County")

    answer = search(owner, "1 Nonexistent Road")

    assert answer["items"] == []
    assert "Fairview County" in answer["coveredAreas"]


@pytest.mark.parametrize("path", ["/addresses?query=alder", "/addresses/nearby?lat=1&lng=1"])
def test_address_routes_require_a_session(api, path):
    assert api.get(path).status_code == 401


def test_suggestions_start_nearest_to_the_base_address(owner, import_extract):
    import_extract(build_town())
    owner.update_business(baseAddress=build_base_address((19_000, 0)))

    assert search(owner, "12 Main St")["items"][0]["locality"] == "Saint Albans"


def test_public_suggestions_do_not_depend_on_the_exact_base_address(context, import_extract):
    import_extract(add_street(build_street("Oak Road", ["1"]), "Oak Lane", ["1"], (2000, 0)))
    first, second = (
        Business(base_address=Address(**build_base_address(position)))
        for position in [(0, 0), (2000, 0)]
    )

    first_items = search_public_addresses(context, first, "1 Oak").items

    assert len(first_items) == 2
    assert first_items == search_public_addresses(context, second, "1 Oak").items


def test_a_new_import_replaces_the_addresses_of_a_region(owner, import_extract):
    import_extract(build_street("Alder Road", ["40"]))
    search(owner, "40 Alder Road")

    import_extract(build_street("Birch Road", ["40"]))

    assert search(owner, "40 Alder Road")["items"] == []
    assert search(owner, "40 Birch Road")["items"][0]["precision"] == "exact"


def test_one_lookup_covers_every_region(context, import_extract):
    import_extract(build_town())
    import_extract(build_street("Steinstraße", ["5"]), name="Neustadt", country="DE")

    matches = match_addresses(context, ["Steinstr. 5", "40 Alder Rd"])

    assert {match.text for match in matches.values()} == {"Steinstraße 5", "40 Alder Road"}


def test_nearby_houses_are_listed_nearest_first(owner, import_extract):
    import_extract(build_street("Alder Road", ["40", "42", "44"]))

    texts = [item["text"] for item in search_nearby(owner, (60, 0))]

    assert texts == ["42 Alder Road", "40 Alder Road"]


def test_a_position_without_houses_gets_its_street(owner, import_extract):
    import_extract(build_street("Quarry Lane", []))

    [item] = search_nearby(owner, (30, 40))

    assert (item["text"], item["precision"]) == ("Quarry Lane", "street")
    assert (item["lat"], item["lng"]) == pytest.approx(get_point(30, 40), abs=1e-6)


def test_a_position_far_from_any_street_gets_nothing(owner, import_extract):
    import_extract(build_street("Alder Road", ["40"]))

    assert search_nearby(owner, (0, 5000)) == []
