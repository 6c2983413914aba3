import pytest

from tests.support.address_extracts import add_street, build_index, build_street
from vanward.geo.geocoding.ranking import match_address


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("40 Alder Rd Apt 3B, Fairview", ("40 Alder Road", "3B", "Fairview", "exact")),
        ("44 Alder Rd", ("44 Alder Road", None, "Fairview", "interpolated")),
        ("12 Main St, St Albans", ("12 Main Street", None, "Saint Albans", "exact")),
        ("12 Main St, 11001", ("12 Main Street", None, "Fairview", "exact")),
    ],
)
def test_an_unambiguous_address_is_matched(town, query, expected):
    address = match_address([town], query)

    assert (address.text, address.unit, address.locality, address.precision) == expected


@pytest.mark.parametrize(
    "query",
    [
        pytest.param("120 5th St", id="two directions"),
        pytest.param("12 Main St", id="two towns"),
        pytest.param("40 Alder Rd, Saint Albans", id="another town"),
        pytest.param("40 Alder Rd, Springfield, IL 62704", id="a town outside the region"),
        pytest.param("40 Adler Rd", id="typo"),
        pytest.param("40 Ald", id="unfinished word"),
        pytest.param("300 King Blvd", id="part of a name"),
        pytest.param("5 Quarry Lane", id="street precision"),
    ],
)
def test_a_doubtful_address_is_not_matched(town, query):
    assert match_address([town], query) is None


def test_a_postcode_confirms_a_postal_town_that_is_not_mapped(town):
    assert match_address([town], "12 Main St, Jamaica, NY 11412").locality == "Saint Albans"


def test_a_namesake_without_mapped_numbers_makes_a_match_ambiguous(tmp_path):
    builder = add_street(build_street("Alder Road", ["40"]), "Alder Road", [], (9000, 0))

    assert match_address([build_index(builder, tmp_path)], "40 Alder Road") is None
