import pytest

from dev.regions import NEUBRANDENBURG, NEUBRANDENBURG_PATH
from vanward.database import create_database_engine, create_session_factory
from vanward.regions.importing import RegionOptions, delete_region, import_region


@pytest.fixture(scope="session")
def neubrandenburg(database_url):
    """The Region of Neubrandenburg, which stays imported for the rest of the test session."""
    engine = create_database_engine(database_url)
    with create_session_factory(engine).begin() as session:
        region = import_region(session, NEUBRANDENBURG_PATH, NEUBRANDENBURG)
    engine.dispose()
    return region


@pytest.fixture
def import_extract(context, tmp_path):
    """A function that imports an ExtractBuilder for this test only, and returns its Region."""
    names = set()

    def import_builder(builder, name="Testville", country="US", timezone="America/Chicago"):
        names.add(name)
        path = builder.write(tmp_path / "extract.osm.pbf")
        with context.session_factory.begin() as session:
            region = import_region(session, path, RegionOptions(name, country, timezone))
        context.regions.expire()
        return region

    yield import_builder
    with context.session_factory.begin() as session:
        for name in names:
            delete_region(session, name)
