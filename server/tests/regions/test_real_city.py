"""Every test of the bundled extract is here, so that one test process imports it, once."""

import pytest

from benchmarks.routing import list_round_trip_pairs, measure_accuracy, read_reference_routes
from dev.regions import REGIONS_DIRECTORY
from vanward.geo.geocoding.lookup import match_addresses
from vanward.routing.planner import RoadPlanner

pytestmark = pytest.mark.usefixtures("neubrandenburg")


@pytest.fixture
def planner(context):
    return RoadPlanner(context.regions)


@pytest.fixture
def references():
    return read_reference_routes(REGIONS_DIRECTORY / "neubrandenburg.routes.csv")


def test_durations_on_a_real_city_match_osrm(planner, references):
    median_error, p90_error = measure_accuracy(planner, references)
    assert median_error.value < 3
    assert p90_error.value < 8


def test_leg_is_the_same_alone_and_in_a_batch(context, planner, references):
    address, *stops = (reference.pair[0] for reference in references[:60])
    batch_legs = planner.find_legs(list_round_trip_pairs(address, stops))
    other_planner = RoadPlanner(context.regions)
    assert batch_legs == {pair: other_planner.find_route(*pair).leg for pair in batch_legs}


def test_typed_address_is_matched(context):
    query = "Steinstr. 5, 17033 Neubrandenburg"

    assert match_addresses(context, [query])[query].text == "Steinstraße 5"
