import pytest

from tests.support.extracts import get_point
from tests.support.owner import read_json
from tests.support.roads import build_street
from tests.support.stand_ins import format_instant, parse_local_time
from vanward.businesses.models import Business

ORIGIN, DESTINATION = get_point(100, 0), get_point(900, 0)
QUERY = {
    "fromLat": ORIGIN.lat,
    "fromLng": ORIGIN.lng,
    "toLat": DESTINATION.lat,
    "toLng": DESTINATION.lng,
}


@pytest.fixture
def street(import_extract):
    """A main road on which QUERY takes 80 s without traffic."""
    builder = build_street({"highway": "primary", "maxspeed": "45"})
    import_extract(builder, timezone="America/New_York")


def get_route(owner, **parameters):
    return read_json(owner.get("/routes", params=QUERY | parameters))


def set_travel_factor(context, owner, travel_factor):
    with context.session_factory.begin() as session:
        session.get_one(Business, owner.business_id).travel_factor = travel_factor


def test_route_has_time_distance_and_line(owner, street):
    assert get_route(owner, departAt=format_instant("17:00")) == {
        "durationSeconds": 120,
        "freeFlowSeconds": 80,
        "distanceMeters": 800,
        "isEstimated": False,
        "line": [pytest.approx([lng, lat], abs=1e-6) for lat, lng in (ORIGIN, DESTINATION)],
    }


def test_departure_defaults_to_now(owner, street, clock):
    clock.set_time(parse_local_time("17:00"))
    assert get_route(owner)["durationSeconds"] == 120


def test_travel_factor_scales_the_duration_but_not_the_free_flow_time(context, owner, street):
    set_travel_factor(context, owner, 1.25)
    route = get_route(owner, departAt=format_instant("03:00"))
    assert (route["durationSeconds"], route["freeFlowSeconds"]) == (100, 80)


def test_route_outside_every_region_is_the_straight_line_at_40_kmh(context, owner):
    set_travel_factor(context, owner, 1.25)
    route = get_route(owner)
    assert (route["isEstimated"], route["durationSeconds"]) == (True, 72)


def test_route_needs_a_token(api):
    assert api.get("/routes", params=QUERY).status_code == 401


@pytest.mark.parametrize(
    "parameters",
    [
        {"fromLat": 91},
        {"toLng": "nan"},
        {"departAt": "2027-06-07T10:00:00"},
        {"departAt": "9999-12-31T23:59:59Z"},
    ],
)
def test_invalid_parameter_is_refused(owner, parameters):
    assert owner.get("/routes", params=QUERY | parameters).status_code == 422
