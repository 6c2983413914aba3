import pytest

from tests.support.roads import build_network, route_positions


@pytest.fixture
def route_planner():
    """Makes the app use its real planner."""
    return


@pytest.fixture
def load_network(tmp_path):
    def load(builder, country="US"):
        return build_network(builder.write(tmp_path / "roads.osm.pbf"), country)

    return load


@pytest.fixture
def find_leg(load_network):
    def find(builder, origin, destination, country="US"):
        routed = route_positions(load_network(builder, country), origin, destination)
        return routed and routed.leg

    return find
