import math

import pytest
import shapely

from vanward.geo.tiles.sea import MAX_PIECE_VERTEX_COUNT, build_sea

KILOMETER = 1 / 40_075


def create_line(*points):
    return shapely.LineString([(x * KILOMETER, y * KILOMETER) for x, y in points])


def is_sea(sea, x, y):
    return any(piece.intersects(shapely.Point(x * KILOMETER, y * KILOMETER)) for piece in sea)


# A town between y=0 and y=9, with its shore at y=10.
ROADS = [create_line((x, 0), (x, 9)) for x in range(21)]
SHORE = create_line((0, 10), (20, 10))


@pytest.mark.parametrize(
    "coastlines",
    [
        pytest.param([SHORE], id="complete"),
        pytest.param([SHORE.reverse()], id="reversed"),
        pytest.param(
            [create_line((0, 10), (8, 10)), create_line((9, 10), (20, 10))], id="with a gap"
        ),
        pytest.param(
            [create_line((0, 10), (8, 10), (8, 12)), create_line((9, 11), (20, 10))],
            id="with a gap at the edge of the data",
        ),
    ],
)
def test_the_sea_is_the_side_of_the_coastline_without_roads(coastlines):
    sea = build_sea(coastlines, ROADS)

    assert [is_sea(sea, 15, 5), is_sea(sea, 15, 14), is_sea(sea, 3, 14)] == [False, True, True]


def test_an_island_without_roads_is_land():
    island = create_line((5, 13), (7, 13), (7, 15), (5, 15), (5, 13))

    assert not is_sea(build_sea([SHORE, island], ROADS), 6, 14)


def test_a_bridge_does_not_turn_the_sea_into_land():
    bridge = create_line((10, 10), (10, 12))

    assert is_sea(build_sea([SHORE], [*ROADS, bridge]), 15, 14)


def test_a_fragment_of_coastline_floods_nothing():
    assert not is_sea(build_sea([create_line((9, 5), (10, 5))], ROADS), 15, 5)


def test_an_inland_region_has_no_sea():
    assert build_sea([], ROADS) == []


def test_a_detailed_sea_is_split_into_small_pieces():
    shore = create_line(*((index / 500, 10 + math.sin(index) / 100) for index in range(10_001)))

    assert shapely.get_num_coordinates(build_sea([shore], ROADS)).max() <= MAX_PIECE_VERTEX_COUNT
