import pytest

from tests.support.extracts import ExtractBuilder, get_point
from tests.support.roads import RESIDENTIAL_METERS_PER_SECOND, build_street, route_positions
from vanward.routing.lines import trace_line


def approx_meters(meters):
    return pytest.approx(meters, abs=1)


def build_block(south_side_tags=None):
    """A 1000 m by 200 m block with a 100 m spur at each end of its south side."""
    builder = build_street(south_side_tags)
    builder.add_road([(0, 0), (0, 200), (1000, 200), (1000, 0)])
    builder.add_road([(-100, 0), (0, 0)])
    builder.add_road([(1000, 0), (1100, 0)])
    return builder


def build_crossroads():
    builder = ExtractBuilder()
    builder.add_road([(-100, 0), (0, 0), (100, 0)])
    builder.add_road([(0, -100), (0, 0), (0, 100)])
    return builder


def get_turn_seconds(leg):
    return leg.free_flow_seconds - leg.distance_meters / RESIDENTIAL_METERS_PER_SECOND


def test_points_snap_to_the_middle_of_a_segment(find_leg):
    assert find_leg(build_street(), (300, 20), (700, -20)).distance_meters == approx_meters(400)


def test_duration_follows_the_speed_limit(find_leg):
    leg = find_leg(build_street({"maxspeed": "45"}), (0, 0), (1000, 0))
    assert leg.free_flow_seconds == pytest.approx(100, abs=0.1)


def test_same_point_is_zero_seconds_away(find_leg):
    assert find_leg(build_street(), (300, 20), (300, 20)).free_flow_seconds == 0


def test_one_way_street_is_driven_directly_in_its_direction(find_leg):
    leg = find_leg(build_block({"oneway": "yes"}), (300, 0), (700, 0))
    assert leg.distance_meters == approx_meters(400)


def test_lone_one_way_street_has_no_route_against_its_direction(find_leg):
    assert find_leg(build_street({"oneway": "yes"}), (700, 0), (300, 0)) is None


def test_point_behind_on_a_one_way_street_is_reached_around_the_block(find_leg):
    leg = find_leg(build_block({"oneway": "yes"}), (700, 0), (300, 0))
    assert leg.distance_meters == approx_meters(2000)


def test_faster_road_is_preferred_to_a_shorter_one(find_leg):
    leg = find_leg(build_block({"maxspeed": "5"}), (-100, 0), (1100, 0))
    assert leg.distance_meters == approx_meters(1600)


def test_private_road_is_not_a_through_route(find_leg):
    leg = find_leg(build_block({"access": "private"}), (-100, 0), (1100, 0))
    assert leg.distance_meters == approx_meters(1600)


def test_address_on_a_private_road_is_reached_without_added_time(find_leg):
    private_leg = find_leg(build_block({"access": "private"}), (-100, 0), (500, 0))
    assert private_leg == find_leg(build_block(), (-100, 0), (500, 0))


def test_bollard_forces_a_detour(find_leg):
    builder = build_crossroads()
    builder.add_road([(100, 0), (150, 0), (200, 0)])
    builder.add_road([(100, 0), (100, 300), (200, 300), (200, 0)])
    builder.add_node((150, 0), {"barrier": "bollard"})
    assert find_leg(builder, (50, 0), (200, 0)).distance_meters == approx_meters(750)


def test_traffic_signal_adds_two_seconds(find_leg):
    builder = ExtractBuilder()
    builder.add_road([(0, 0), (500, 0), (1000, 0)])
    builder.add_node((500, 0), {"highway": "traffic_signals"})
    assert get_turn_seconds(find_leg(builder, (0, 0), (1000, 0))) == pytest.approx(2, abs=0.01)


@pytest.mark.parametrize(("country", "crossing_side"), [("US", -100), ("GB", 100)])
def test_turn_across_oncoming_traffic_is_the_slowest(find_leg, country, crossing_side):
    straight, kerb_side, crossing = (
        get_turn_seconds(find_leg(build_crossroads(), (0, -100), destination, country))
        for destination in ((0, 100), (-crossing_side, 0), (crossing_side, 0))
    )
    assert straight < kerb_side < crossing


def test_disconnected_fragment_is_not_snapped_to(find_leg):
    builder = build_block()
    builder.add_road([(400, 30), (600, 30)])
    assert find_leg(builder, (-100, 0), (500, 31)).distance_meters == approx_meters(600)


def test_point_far_from_every_road_has_no_route(find_leg):
    assert find_leg(build_street(), (0, 0), (500, 2100)) is None


def test_long_segment_is_found_from_its_middle(find_leg):
    builder = ExtractBuilder()
    builder.add_road([(0, 0), (0, 20_000)])
    assert find_leg(builder, (0, 0), (1500, 10_000)).distance_meters == approx_meters(10_000)


def test_way_is_not_joined_across_a_missing_node(find_leg):
    builder = ExtractBuilder()
    builder.add_road([(0, 0), (400, 0), None, (600, 0), (1000, 0)])
    builder.add_road([(0, 0), (0, 200), (1000, 200), (1000, 0)])
    assert find_leg(builder, (0, 0), (1000, 0)).distance_meters == approx_meters(1400)


def test_car_ferry_joins_two_shores(find_leg):
    builder = build_street()
    ferry_tags = {"route": "ferry", "motor_vehicle": "yes", "duration": "20"}
    builder.add_way([(1000, 0), (6000, 0)], ferry_tags)
    builder.add_road([(6000, 0), (7000, 0)])
    leg = find_leg(builder, (1000, 0), (6000, 0))
    assert leg.free_flow_seconds == pytest.approx(1200, abs=1)


@pytest.mark.parametrize(
    "positions",
    [
        [(300, 0), (700, 0)],
        [(0, 100), (0, 200), (300, 200)],
        [(300, 200), (0, 200), (0, 0), (-50, 0)],
        [(-50, 0), (0, 0), (1000, 0), (1050, 0)],
    ],
)
def test_line_follows_the_roads_between_the_two_points(load_network, positions):
    routed = route_positions(load_network(build_block()), positions[0], positions[-1])
    expected_line = [pytest.approx(get_point(*position), abs=1e-6) for position in positions]
    assert trace_line(routed.graph, routed.path) == expected_line
