import math

import mapbox_vector_tile
import pytest

from tests.support.extracts import ExtractBuilder, get_point

SQUARE = [(200, 200), (400, 200), (400, 400), (200, 400), (200, 200)]


def get_tile_path(zoom, position=(300, 300)):
    lat, lng = get_point(*position)
    x = (lng / 360 + 0.5) * 2**zoom
    y = (0.5 - math.asinh(math.tan(math.radians(lat))) / math.tau) * 2**zoom
    return f"/tiles/{zoom}/{int(x)}/{int(y)}"


def get_features(api, layer, zoom=14):
    layers = mapbox_vector_tile.decode(api.get(get_tile_path(zoom)).content)
    return layers[layer]["features"] if layer in layers else []


def get_properties(api, layer, zoom=14):
    return [feature["properties"] for feature in get_features(api, layer, zoom)]


def build_town(street_name="Elm Street"):
    builder = ExtractBuilder()
    builder.add_road([(250, 300), (350, 300)], {"name": street_name})
    return builder


def test_a_tile_has_streets_with_their_names(api, import_extract):
    import_extract(build_town("Calle Ñandú"))

    assert get_properties(api, "roads") == [{"kind": "street", "name": "Calle Ñandú"}]


def test_consecutive_ways_of_a_street_are_one_line(api, import_extract):
    builder = build_town()
    builder.add_road([(350, 300), (380, 320)], {"name": "Elm Street"})
    import_extract(builder)

    assert len(get_features(api, "roads")) == 1


def test_a_distant_view_has_only_major_roads(api, import_extract):
    builder = build_town()
    builder.add_road([(0, 0), (900, 900)], {"highway": "motorway", "ref": "I 90"})
    import_extract(builder)

    assert get_properties(api, "roads", zoom=9) == [{"kind": "motorway"}]


@pytest.mark.parametrize(
    ("tags", "layer"), [({"leisure": "park"}, "parks"), ({"natural": "water"}, "water")]
)
def test_a_closed_way_is_a_polygon_in_its_layer(api, import_extract, tags, layer):
    builder = build_town()
    builder.add_way(SQUARE, tags)
    import_extract(builder)

    assert [feature["geometry"]["type"] for feature in get_features(api, layer)] == ["Polygon"]


def test_a_lake_keeps_its_island(api, import_extract):
    builder = build_town()
    shore = builder.add_way(SQUARE, {})
    island = builder.add_way([(220, 220), (280, 220), (280, 280), (220, 220)], {})
    builder.add_relation(
        [("w", shore, "outer"), ("w", island, "inner")],
        {"type": "multipolygon", "natural": "water"},
    )
    import_extract(builder)

    [lake] = get_features(api, "water")
    assert len(lake["geometry"]["coordinates"]) == 2


def test_a_tile_has_place_names(api, import_extract):
    builder = build_town()
    builder.add_node((300, 310), {"place": "suburb", "name": "Riverside"})
    import_extract(builder)

    assert get_properties(api, "places") == [{"kind": "district", "name": "Riverside"}]


def test_a_road_is_split_at_a_missing_node(api, import_extract):
    builder = ExtractBuilder()
    builder.add_road([(200, 300), (250, 300), None, (350, 300), (400, 300)])
    import_extract(builder)

    assert len(get_features(api, "roads")) == 2


def test_an_area_with_a_missing_node_is_left_out(api, import_extract):
    builder = build_town()
    builder.add_way([*SQUARE[:2], None, *SQUARE[2:]], {"leisure": "park"})
    import_extract(builder)

    assert get_features(api, "parks") == []


def test_a_tile_shared_by_two_regions_has_the_streets_of_both(api, import_extract):
    import_extract(build_town("Elm Street"), name="East")
    import_extract(build_town("Oak Street"), name="West")

    assert {road["name"] for road in get_properties(api, "roads")} == {"Elm Street", "Oak Street"}


def test_a_tile_outside_every_region_is_empty(api):
    assert api.get("/tiles/14/0/0").status_code == 204


@pytest.mark.parametrize("path", ["15/0/0", "14/-1/0", "14/0/99999999999", "14/a/0"])
def test_an_invalid_tile_index_is_refused(api, path):
    assert api.get(f"/tiles/{path}").status_code == 422


def test_an_unchanged_tile_is_not_sent_again(api, import_extract):
    import_extract(build_town())
    etag = api.get(get_tile_path(14)).headers["ETag"]

    assert api.get(get_tile_path(14), headers={"If-None-Match": etag}).status_code == 304


def test_a_changed_tile_is_sent_again(api, import_extract):
    import_extract(build_town("Elm Street"))
    etag = api.get(get_tile_path(14)).headers["ETag"]
    import_extract(build_town("Oak Street"))

    assert api.get(get_tile_path(14), headers={"If-None-Match": etag}).status_code == 200
