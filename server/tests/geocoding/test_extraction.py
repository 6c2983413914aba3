import pytest

from tests.support.address_extracts import add_street, build_index, build_street, search
from tests.support.extracts import ExtractBuilder, get_point

SQUARE = [(0, 20), (20, 20), (20, 40), (0, 40), (0, 20)]
ADDRESS_TAGS = {"addr:housenumber": "40", "addr:street": "Alder Road"}


@pytest.mark.parametrize(
    ("tag_value", "number"),
    [
        ("3452,3456", "3456"),
        ("12; 14", "14"),
        ("3452,3452 BIS", "3452 bis"),
        ("40-44", "42"),
        ("7a / 7b", "7b"),
        ("18 1/2", "18 1/2"),
    ],
)
def test_each_number_of_a_list_or_range_is_an_exact_address(tmp_path, tag_value, number):
    index = build_index(build_street("Alder Road", [tag_value]), tmp_path)

    first = search(index, f"{number} Alder Road")[0]

    assert (first.text, first.precision) == (f"{number} Alder Road", "exact")


def test_a_building_is_located_at_its_center(tmp_path):
    builder = ExtractBuilder()
    builder.add_way(SQUARE, ADDRESS_TAGS)

    [house] = search(build_index(builder, tmp_path), "40 Alder Road")

    assert house.point == pytest.approx(get_point(10, 30), abs=1e-6)


def test_a_multipolygon_building_is_located_by_its_outer_way(tmp_path):
    builder = ExtractBuilder()
    builder.add_relation([("w", builder.add_way(SQUARE, {}), "outer")], ADDRESS_TAGS)

    [house] = search(build_index(builder, tmp_path), "40 Alder Road")

    assert house.point == pytest.approx(get_point(10, 30), abs=1e-6)


def test_a_building_with_a_missing_node_is_imported(tmp_path):
    builder = ExtractBuilder()
    builder.add_way([(0, 0), None, (20, 20)], ADDRESS_TAGS)

    assert search(build_index(builder, tmp_path), "40 Alder Road")[0].precision == "exact"


def test_interpolation_follows_the_bend_of_an_interpolation_way(tmp_path):
    builder = ExtractBuilder()
    builder.add_node((0, 0), {"addr:housenumber": "2"})
    builder.add_node((200, 200), {"addr:housenumber": "42"})
    way_tags = {"addr:interpolation": "even", "addr:street": "Alder Road"}
    builder.add_way([(0, 0), (200, 0), (200, 200)], way_tags)

    [house] = search(build_index(builder, tmp_path), "32 Alder Road")

    assert house.precision == "interpolated"
    assert house.point == pytest.approx(get_point(200, 100), abs=1e-6)


def test_a_number_that_a_building_and_its_shop_share_is_suggested_once(tmp_path):
    index = build_index(build_street("Alder Road", ["40", "40"]), tmp_path)

    assert len(search(index, "40 Alder Road")) == 1


def test_numbers_are_not_interpolated_across_a_city_boundary(tmp_path):
    builder = add_street(ExtractBuilder(), "Main Street", ["10"], (0, 0), city="Fairview")
    add_street(builder, "Main Street", ["20"], (100, 0), city="Oakdale")

    suggestions = search(build_index(builder, tmp_path), "14 Main Street")

    assert [(item.locality, item.precision) for item in suggestions] == [
        ("Fairview", "street"),
        ("Oakdale", "street"),
    ]


def test_namesakes_in_one_city_are_labelled_with_their_districts(tmp_path):
    builder = ExtractBuilder()
    for east, district in [(0, "Camden"), (9000, "Hackney")]:
        builder.add_node((east, -50), {"place": "suburb", "name": district})
        add_street(builder, "High Street", ["1"], (east, 0), city="London")

    suggestions = search(build_index(builder, tmp_path), "1 High St")

    assert [item.locality for item in suggestions] == ["Camden, London", "Hackney, London"]


def test_a_street_is_found_by_its_alternative_name(tmp_path):
    builder = ExtractBuilder()
    builder.add_road([(0, 0), (90, 0)], {"name": "6th Avenue", "alt_name": "Americas Avenue"})

    assert search(build_index(builder, tmp_path), "Americas Ave")[0].text == "6th Avenue"


def test_an_extract_without_names_has_no_suggestions(tmp_path):
    builder = ExtractBuilder()
    builder.add_road([(0, 0), (90, 0)])

    assert search(build_index(builder, tmp_path), "40 Alder Road, Fairview") == []
