import pytest
from sqlalchemy import update

from benchmarks.routing import list_round_trip_pairs
from tests.support.extracts import ExtractBuilder, get_point
from tests.support.roads import build_grid, build_street
from vanward.geo.travel import estimate_leg
from vanward.routing import planner as planner_module
from vanward.routing.models import RoadGraphChunk
from vanward.routing.networks import plan_searches

STREET_PAIR = (get_point(100, 0), get_point(900, 0))


@pytest.fixture
def planner(context):
    return context.route_planner


def find_leg(planner, pair=STREET_PAIR):
    return planner.find_legs([pair])[pair]


def build_corner(north_meters):
    builder = ExtractBuilder()
    builder.add_road([(0, north_meters), (1000, north_meters), (1000, north_meters + 100)])
    return builder


def test_one_address_to_and_from_many_stops_takes_two_searches(load_network):
    builder, _ = build_grid()
    stops = [get_point(east, 400) for east in range(0, 400, 4)]
    searches = plan_searches([load_network(builder)], list_round_trip_pairs(get_point(9, 0), stops))
    assert sorted(search.is_reverse for search in searches) == [False, True]


def test_repeated_pair_is_answered_from_the_cache(planner, import_extract):
    import_extract(build_street())
    assert find_leg(planner) is find_leg(planner)


def test_full_cache_drops_its_oldest_leg(planner, import_extract, monkeypatch):
    monkeypatch.setattr(planner_module, "MAX_CACHED_LEG_COUNT", 1)
    import_extract(build_street())
    oldest_leg = find_leg(planner)
    find_leg(planner, STREET_PAIR[::-1])
    assert find_leg(planner) is not oldest_leg


def test_replaced_region_replaces_cached_legs(planner, import_extract):
    import_extract(build_street({"maxspeed": "45"}))
    find_leg(planner)
    import_extract(build_street({"maxspeed": "90"}))
    assert find_leg(planner).free_flow_seconds == pytest.approx(40, abs=0.1)


def test_previous_roads_answer_while_a_replacement_loads(planner, import_extract):
    import_extract(build_street({"maxspeed": "45"}))
    planner.prepare()
    import_extract(build_street({"maxspeed": "90"}))
    with planner.load_lock:
        assert find_leg(planner).free_flow_seconds == pytest.approx(80, abs=0.1)


def test_one_call_routes_in_several_regions(planner, import_extract):
    import_extract(build_street(), name="South")
    import_extract(build_corner(50_000), name="North")
    north_pair = (get_point(100, 50_000), get_point(600, 50_000))
    legs = planner.find_legs([STREET_PAIR, north_pair])
    assert [leg.is_estimated for leg in legs.values()] == [False, False]


def test_overlapping_regions_use_the_one_with_the_nearest_roads(planner, import_extract):
    smaller, larger = build_corner(500), build_street({"maxspeed": "90"})
    smaller.add_node((0, -100))
    larger.add_node((5000, 5000))
    import_extract(smaller, name="Smaller")
    import_extract(larger, name="Larger")
    assert find_leg(planner).free_flow_seconds == pytest.approx(40, abs=0.1)


def test_pair_across_two_regions_is_estimated(planner, import_extract):
    import_extract(build_street(), name="South")
    import_extract(build_corner(50_000), name="North")
    pair = (get_point(100, 0), get_point(100, 50_000))
    assert find_leg(planner, pair) == estimate_leg(*pair)


def test_estimate_gives_way_to_a_route_once_the_region_is_imported(planner, import_extract):
    assert find_leg(planner).is_estimated
    import_extract(build_street())
    assert not find_leg(planner).is_estimated


class TestUnreadableGraph:
    @pytest.fixture(autouse=True)
    def corrupt_graph(self, context, import_extract):
        region = import_extract(build_street())
        with context.session_factory.begin() as session:
            statement = update(RoadGraphChunk).where(RoadGraphChunk.region_id == region.id)
            session.execute(statement.values(content=b"corrupt"))

    def test_leg_is_estimated(self, planner):
        assert find_leg(planner) == estimate_leg(*STREET_PAIR)

    def test_route_is_the_straight_line(self, planner):
        assert planner.find_route(*STREET_PAIR).line == list(STREET_PAIR)

    def test_failure_is_logged(self, planner, caplog):
        find_leg(planner)
        assert "Routing failed" in caplog.text
