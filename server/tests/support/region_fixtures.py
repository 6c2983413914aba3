import pytest

from dev.regions import NEUBRANDENBURG, NEUBRANDENBURG_PATH
from vanward.database import create_database_engine, create_session_factory
from vanward.regions.importing import RegionOptions, delete_region, import_region


@pytest.fixture(scope="module")
def neubrandenburg(database_url):
    """Imports the bundled extract, for the tests of one module only."""
    engine = create_database_engine(database_url)
    session_factory = create_session_factory(engine)
    with session_factory.begin() as session:
        import_region(session, NEUBRANDENBURG_PATH, NEUBRANDENBURG)
    yield
    with session_factory.begin() as session:
        delete_region(session, NEUBRANDENBURG.name)
    engine.dispose()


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
