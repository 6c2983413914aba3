import pytest

from tests.support.extracts import ExtractBuilder


@pytest.fixture
def alder_road(import_extract):
    """A region whose only houses are 40 and 48 Alder Road, Maplewood."""
    builder = ExtractBuilder()
    builder.add_road([(0, 0), (200, 0)], {"name": "Alder Road"})
    for east_meters, number in [(50, "40"), (130, "48")]:
        tags = {"addr:housenumber": number, "addr:street": "Alder Road", "addr:city": "Maplewood"}
        builder.add_node((east_meters, 15), tags)
    import_extract(builder)
