import pytest
from hypothesis import given
from hypothesis import strategies as st

from tests.support.address_extracts import build_index, build_street, search, search_texts
from tests.support.extracts import get_point
from vanward.schemas import MAX_SHORT_TEXT_LENGTH


@pytest.mark.parametrize(
    ("query", "expected_text"),
    [
        ("120 n. 5 st", "120 North 5th Street"),
        ("120 Fifth St N", "120 North 5th Street"),
        ("8 St Clair Ave", "8 Saint Clair Avenue"),
        ("8 St. Clair Av.", "8 Saint Clair Avenue"),
        ("Alder Road 40", "40 Alder Road"),
        ("  40   ALDER   ROAD ", "40 Alder Road"),
        ("\u202d40\u00a0Alder Road\u202c", "40 Alder Road"),
        ("No. 40, Alder Road", "40 Alder Road"),
        ("Rose Cottage, 40 Alder Road", "40 Alder Road"),
        ("40 Ald", "40 Alder Road"),
        ("40 Alder Road Apt", "40 Alder Road"),
        ("40 Adler Road", "40 Alder Road"),
        ("12 Mian Street", "12 Main Street"),
        ("40 a Alder Rd", "40A Alder Road"),
        ("11c O’Connor Dr", "11C O'Connor Drive"),
        ("11C Oconnor", "11C O'Connor Drive"),
        ("300 King Blvd", "300 Martin Luther King Junior Boulevard"),
        ("300 M. L. King Jr Blvd", "300 Martin Luther King Junior Boulevard"),
        ("109-65 202nd St", "109-65 202nd Street"),
        ("10965 202 St", "109-65 202nd Street"),
        ("110–03 20", "110-03 202nd Street"),
        ("15 Ave J", "15 Avenue J"),
        ("90 Broadway Fairview", "90 Broadway"),
        ("90 Broadway NY 11001", "90 Broadway"),
        ("40 Alder Rd Springfield IL 62704", "40 Alder Road"),
        ("40 Alder Rd West Hartford CT 06107", "40 Alder Road"),
        ("40 Alder Rd Miami FL 33101", "40 Alder Road"),
        ("40 Alder Rd, Toronto ON M5V 3L9, Canada", "40 Alder Road"),
        ("40 Alder Rd, N1 9GU", "40 Alder Road"),
        ("40 Alder Rd\nSt Kilda VIC 3182", "40 Alder Road"),
        ("40 Alder Rd St Kilda VIC 3182", "40 Alder Road"),
    ],
)
def test_a_written_form_finds_the_exact_house_first(town, query, expected_text):
    first = search(town, query)[0]

    assert (first.text, first.precision, first.unit) == (expected_text, "exact", None)


@pytest.mark.parametrize(
    ("country", "name", "number", "query", "expected_text"),
    [
        ("UY", "Bulevar España", "2529", "2529 bv. espana", "Bulevar España 2529"),
        ("UY", "Avenida 18 de Julio", "1234", "18 de julio 1234", "Avenida 18 de Julio 1234"),
        ("UY", "Zabala", "1400 BIS", "Calle Zabala 1400 bis", "Zabala 1400 bis"),
        ("MX", "Reforma", "222", "Reforma #222", "Reforma 222"),
        ("DE", "Mühlenstraße", "11c", "Muehlenstr. 11 C", "Mühlenstraße 11c"),
        ("DE", "Mühlenstraße", "11", "Mühlen Strasse 11", "Mühlenstraße 11"),
        ("DE", "Mühlenstraße", "11", "Mühlenstrßae 11", "Mühlenstraße 11"),
        ("GB", "McLaughlin Close", "2", "Mc Laughlin Cl 2", "2 McLaughlin Close"),
        ("GB", "High Street", "40-44", "40-44 High St", "40-44 High Street"),
    ],
)
def test_results_are_written_in_the_order_of_the_country(
    tmp_path, country, name, number, query, expected_text
):
    index = build_index(build_street(name, [number]), tmp_path, country)

    assert [(item.text, item.precision) for item in search(index, query)] == [
        (expected_text, "exact")
    ]


def test_a_query_without_a_direction_offers_both_streets(town):
    assert search_texts(town, "120 5th St") == ["120 North 5th Street", "120 South 5th Street"]


@pytest.mark.parametrize(
    "query",
    [
        "40 Alder Rd Apt 3B",
        "40 Alder Rd #3B",
        "Unit 3B, 40 Alder Rd",
        "Flat 3b 40 Alder Rd",
        "3B/40 Alder Rd",
        "40 Alder Rd 3B",
        "40 Alder Rd, Apt. #3B, Fairview",
    ],
)
def test_a_unit_is_not_read_as_the_house_number(town, query):
    first = search(town, query)[0]

    assert (first.text, first.unit) == ("40 Alder Road", "3B")


def test_a_unit_that_exceeds_the_field_is_truncated(town):
    first = search(town, "40 Alder Rd " + "#1" * 140)[0]

    assert len(first.unit) <= MAX_SHORT_TEXT_LENGTH


def test_a_canadian_unit_precedes_a_hyphen(tmp_path):
    index = build_index(build_street("Alder Road", ["3", "40"]), tmp_path, "CA")

    assert [(item.text, item.unit) for item in search(index, "3-40 Alder Rd")] == [
        ("40 Alder Road", "3")
    ]


@pytest.mark.parametrize(
    "query",
    [
        "40 Nonexistent Road",
        "40 Alder Street",
        "40 Alder Hill Road",
        "40 Alder Road West",
        "40 Elder Road",
        "7 Pike Street",
        "40 Adlerr Road",
        "120 East 5th Street",
        "120 North 6th Street",
        "109-65 20th Street",
        "15 Avenue K",
        "40 Alder CT",
        "",
        " , #",
    ],
)
def test_a_street_that_does_not_exist_has_no_suggestions(town, query):
    assert search(town, query) == []


def test_a_number_in_a_street_name_is_not_a_house_number(tmp_path):
    index = build_index(build_street("Avenida 18 de Julio", ["31"]), tmp_path, "UY")

    assert search(index, "31 de Julio") == []


def test_a_numbered_street_is_not_a_house_on_a_road_named_by_its_type(tmp_path):
    index = build_index(build_street("Pasaje", []), tmp_path, "UY")

    assert search(index, "Pasaje 753 4485") == []


def test_a_missing_number_is_interpolated_between_its_neighbours(town):
    [suggestion] = search(town, "45 Alder Road")

    assert (suggestion.text, suggestion.precision) == ("45 Alder Road", "interpolated")
    assert suggestion.point == pytest.approx(get_point(150, 10), abs=1e-6)


def test_interpolation_uses_the_same_side_of_the_street(tmp_path):
    index = build_index(build_street("Alder Road", ["2", "10", "5", "7"]), tmp_path)

    assert search(index, "6 Alder Road")[0].point == pytest.approx(get_point(50, 10), abs=1e-6)


@pytest.mark.parametrize("query", ["900 Alder Road", "5 Quarry Lane", "Quarry Lane"])
def test_a_number_that_cannot_be_placed_falls_back_to_the_street(town, query):
    assert [(item.text, item.precision) for item in search(town, query)] == [(query, "street")]


def test_the_house_nearest_to_the_origin_is_first(town):
    suggestions = search(town, "12 Main St", origin=(19_000, 0))

    assert [item.locality for item in suggestions] == ["Saint Albans", "Fairview"]


@pytest.mark.parametrize("query", ["12 Main St St Albans", "12 Main St, NY 11412"])
def test_a_typed_town_or_postcode_outranks_distance(town, query):
    assert search(town, query)[0].locality == "Saint Albans"


TOKENS = ["40", "109-65", "5th", "3B", "1/2", "Alder", "St", "N", "de", "Apt", "#", ",", "/", "٣"]


@given(st.lists(st.sampled_from(TOKENS) | st.text(max_size=6), max_size=8).map(" ".join))
def test_any_text_yields_only_streets_of_the_region(town, query):
    names = {street.name for street in town.streets}

    assert all(text.endswith(tuple(names)) for text in search_texts(town, query))
