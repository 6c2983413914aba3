"""On a grid of 200 m blocks, with junctions from (0, 0) to (600, 600)."""

from itertools import pairwise, product

import pytest

from tests.support.extracts import get_point
from tests.support.roads import build_grid
from vanward.routing.networks import route_pairs

LEFT_TURN = [(200, 0), (200, 200), (0, 200)]
STRAIGHT_ON = [(200, 0), (200, 200), (200, 400)]
U_TURN_AROUND_BLOCK = [(400, 0), (400, 200), (200, 200), (200, 0)]
TWO_VIA_WAYS = [(600, 0), (600, 200), (400, 200), (200, 200), (200, 0)]


def build_restricted_grid(*restrictions):
    """Each restriction is a `restriction` value and the junctions that the maneuver passes."""
    builder, way_ids = build_grid(size=4)
    for value, junctions in restrictions:
        from_id, *via_ids, to_id = (way_ids[side] for side in pairwise(junctions))
        via_members = [("w", way_id, "via") for way_id in via_ids] or [
            ("n", builder.add_node(junctions[1]), "via")
        ]
        builder.add_relation(
            [("w", from_id, "from"), *via_members, ("w", to_id, "to")],
            {"type": "restriction", "restriction": value},
        )
    return builder


@pytest.fixture
def get_meters(find_leg):
    return lambda *arguments: round(find_leg(*arguments).distance_meters)


def test_prohibited_turn_is_avoided(get_meters):
    builder = build_restricted_grid(("no_left_turn", LEFT_TURN))
    assert get_meters(builder, (200, 150), (150, 200)) == 700


def test_opposite_maneuver_stays_allowed(get_meters):
    builder = build_restricted_grid(("no_left_turn", LEFT_TURN))
    assert get_meters(builder, (150, 200), (200, 150)) == 100


def test_mandatory_turn_prohibits_the_others(get_meters):
    builder = build_restricted_grid(("only_straight_on", STRAIGHT_ON))
    assert get_meters(builder, (200, 150), (250, 200)) == 700


def test_mandatory_turn_is_allowed(get_meters):
    builder = build_restricted_grid(("only_straight_on", STRAIGHT_ON))
    assert get_meters(builder, (200, 150), (200, 250)) == 100


def test_prohibited_maneuver_through_a_via_way_is_avoided(get_meters):
    builder = build_restricted_grid(("no_u_turn", U_TURN_AROUND_BLOCK))
    assert get_meters(builder, (400, 150), (200, 150)) == 500


def test_prohibited_maneuver_through_two_via_ways_is_avoided(get_meters):
    builder = build_restricted_grid(("no_u_turn", TWO_VIA_WAYS))
    assert get_meters(builder, (600, 190), (200, 190)) > 420


def test_via_way_stays_open_from_other_roads(get_meters):
    builder = build_restricted_grid(("no_u_turn", U_TURN_AROUND_BLOCK))
    assert get_meters(builder, (400, 250), (200, 150)) == 300


def test_via_way_stays_open_to_other_roads(get_meters):
    builder = build_restricted_grid(("no_u_turn", U_TURN_AROUND_BLOCK))
    assert get_meters(builder, (400, 150), (200, 250)) == 300


def test_address_on_a_via_way_is_reached_directly(get_meters):
    builder = build_restricted_grid(("no_u_turn", U_TURN_AROUND_BLOCK))
    assert get_meters(builder, (400, 150), (350, 200)) == 100


def test_mandatory_maneuver_through_a_via_way_prohibits_other_exits(get_meters):
    builder = build_restricted_grid(("only_u_turn", U_TURN_AROUND_BLOCK))
    assert get_meters(builder, (400, 150), (200, 250)) > 300


def test_overlapping_restrictions_both_apply(get_meters):
    second_maneuver = [(400, 200), (200, 200), (0, 200), (0, 400)]
    builder = build_restricted_grid(
        ("no_u_turn", U_TURN_AROUND_BLOCK), ("no_right_turn", second_maneuver)
    )
    assert get_meters(builder, (400, 190), (0, 210)) > 420


def test_restriction_with_a_missing_member_is_ignored(get_meters):
    builder, way_ids = build_grid()
    members = [
        ("w", way_ids[(200, 0), (200, 200)], "from"),
        ("n", builder.add_node((200, 200)), "via"),
        ("w", 999, "to"),
    ]
    builder.add_relation(members, {"type": "restriction", "restriction": "only_straight_on"})
    assert get_meters(builder, (200, 150), (150, 200)) == 100


def test_forward_and_reverse_searches_agree_despite_ties_and_restrictions(load_network):
    builder = build_restricted_grid(("no_u_turn", TWO_VIA_WAYS), ("no_left_turn", LEFT_TURN))
    networks = [load_network(builder)]
    points = [get_point(*position) for position in product(range(0, 601, 100), (0, 150, 200, 600))]

    def route_batches(batches):
        return {item.pair: item.leg for pairs in batches for item in route_pairs(networks, pairs)}

    forward_legs = route_batches([(point, other) for other in points] for point in points)
    reverse_legs = route_batches([(other, point) for other in points] for point in points)
    assert len(forward_legs) == len(points) ** 2
    assert forward_legs == reverse_legs
