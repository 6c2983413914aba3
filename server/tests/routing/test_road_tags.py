import pytest

from vanward.routing.road_tags import (
    get_ferry_profile,
    get_restriction_kind,
    get_road_profile,
    is_blocking_node,
)


def get_speeds(tags):
    profile = get_road_profile({"highway": "residential"} | tags)
    return profile.forward_speed_kmh, profile.backward_speed_kmh


@pytest.mark.parametrize(
    ("maxspeed", "limit_kmh"),
    [
        ("50", 50),
        ("50 km/h", 50),
        ("30 mph", 48.28),
        ("30MPH", 48.28),
        ("DE:urban", 50),
        ("DE:rural", 100),
        ("GB:nsl_single", 96.56),
    ],
)
def test_speed_is_four_fifths_of_the_limit(maxspeed, limit_kmh):
    assert get_speeds({"maxspeed": maxspeed})[0] == pytest.approx(0.8 * limit_kmh, abs=0.01)


@pytest.mark.parametrize("maxspeed", ["signals", "0", ""])
def test_unusable_limit_gives_the_default_speed(maxspeed):
    assert get_speeds({"maxspeed": maxspeed}) == (25, 25)


def test_limit_can_differ_by_direction():
    assert get_speeds({"maxspeed": "50", "maxspeed:backward": "30"}) == (40, 24)


def test_poor_surface_caps_the_speed():
    assert get_speeds({"maxspeed": "100", "surface": "gravel"}) == (40, 40)


@pytest.mark.parametrize(
    ("tags", "expected_speeds"),
    [
        ({"oneway": "yes"}, (25, 0)),
        ({"oneway": "-1"}, (0, 25)),
        ({"junction": "roundabout"}, (25, 0)),
        ({"highway": "motorway"}, (90, 0)),
        ({"highway": "motorway", "oneway": "no"}, (90, 90)),
        ({"motor_vehicle:backward": "no"}, (25, 0)),
    ],
)
def test_closed_direction_has_no_speed(tags, expected_speeds):
    assert get_speeds(tags) == expected_speeds


@pytest.mark.parametrize(
    "tags",
    [
        {"highway": "footway"},
        {"highway": "footway", "access": "yes"},
        {"highway": "track"},
        {"highway": "construction", "motor_vehicle": "yes"},
        {"highway": "service", "area": "yes"},
        {"highway": "primary", "access": "no"},
        {"highway": "primary", "access": "yes", "motorcar": "no"},
        {"highway": "primary", "vehicle": "agricultural;forestry"},
    ],
)
def test_way_is_not_drivable(tags):
    assert get_road_profile(tags) is None


@pytest.mark.parametrize(
    "tags",
    [
        {"highway": "track", "motor_vehicle": "yes"},
        {"highway": "primary", "access": "no", "motorcar": "yes"},
        {"highway": "primary", "vehicle": "agricultural;destination"},
    ],
)
def test_specific_permission_makes_a_way_drivable(tags):
    assert get_road_profile(tags) is not None


def test_ferry_speed_follows_from_its_duration():
    tags = {"motorcar": "yes", "duration": "00:30"}
    assert get_ferry_profile(tags, length_meters=12_000).forward_speed_kmh == 24


def test_passenger_ferry_is_not_drivable():
    assert get_ferry_profile({"foot": "yes"}, length_meters=12_000) is None


@pytest.mark.parametrize(
    ("tags", "is_blocking"),
    [
        ({"barrier": "bollard"}, True),
        ({"barrier": "gate", "access": "no"}, True),
        ({"barrier": "gate"}, False),
        ({"barrier": "gate", "access": "private"}, False),
        ({"barrier": "kerb", "kerb": "lowered"}, False),
    ],
)
def test_barrier_blocks_by_its_kind_and_access(tags, is_blocking):
    assert is_blocking_node(tags) is is_blocking


@pytest.mark.parametrize(
    "tags",
    [
        {"restriction:hgv": "no_left_turn"},
        {"restriction": "no_left_turn", "except": "bicycle; motorcar"},
        {"restriction": "no_right_turn_on_red"},
        {"restriction:conditional": "no_left_turn @ (07:00-09:00)"},
    ],
)
def test_restriction_that_does_not_always_bind_cars_is_ignored(tags):
    assert get_restriction_kind(tags) is None
