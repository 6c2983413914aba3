import pytest
from sqlalchemy import delete, func, select
from typer.testing import CliRunner

from dev.regions import NEUBRANDENBURG_PATH
from tests.support.extracts import ExtractBuilder
from tests.support.roads import build_street
from vanward.cli import cli
from vanward.regions.models import Region
from vanward.routing.models import RoadGraphChunk


@pytest.fixture
def run_command(context, database_url):
    runner = CliRunner(env={"DATABASE_URL": database_url})
    yield lambda *arguments: runner.invoke(cli, list(map(str, arguments)))
    with context.session_factory.begin() as session:
        session.execute(delete(Region).where(Region.name == "Testville"))


@pytest.fixture
def run_import(run_command, tmp_path):
    street_path = build_street().write(tmp_path / "street.osm.pbf")

    def run(path=street_path, name="Testville", country="US", timezone="America/Chicago"):
        options = ["--name", name, "--country", country, "--timezone", timezone]
        return run_command("import-region", path, *options)

    return run


@pytest.fixture
def read_region(context):
    def read():
        with context.session_factory() as session:
            return session.scalars(select(Region).where(Region.name == "Testville")).one_or_none()

    return read


def test_import_reports_each_step(run_import):
    assert "Building the road graph" in run_import().output


def test_country_is_accepted_in_lower_case(run_import, read_region):
    run_import(country="ca")
    assert read_region().country == "CA"


def test_second_import_replaces_the_region_under_a_new_id(run_import, read_region):
    run_import()
    first_id = read_region().id
    run_import()
    assert read_region().id != first_id


@pytest.mark.parametrize(
    ("options", "expected_text"),
    [
        ({"name": " "}, "--name"),
        ({"country": "UK"}, "--country 'UK'"),
        ({"timezone": "Chicago"}, "--timezone 'Chicago'"),
    ],
)
def test_invalid_option_is_named(run_import, options, expected_text):
    result = run_import(**options)
    assert result.exit_code == 1
    assert expected_text in result.output


@pytest.mark.parametrize(
    ("file_name", "content"),
    [
        pytest.param("city.osm.pbf", NEUBRANDENBURG_PATH.read_bytes()[:400_000], id="truncated"),
        pytest.param("city.osm.pbf", b"<html>404 Not Found</html>", id="error page"),
        pytest.param("city.osm.pbf", b"", id="empty"),
        pytest.param("clients.csv", b"name,phone", id="other format"),
    ],
)
def test_unreadable_file_is_refused_with_the_cause(run_import, tmp_path, file_name, content):
    path = tmp_path / file_name
    path.write_bytes(content)
    assert "is not a complete .osm.pbf file" in run_import(path).output


def test_failed_step_leaves_the_old_region(run_import, read_region, tmp_path):
    run_import()
    old_id = read_region().id
    builder = ExtractBuilder()
    builder.add_way([(0, 0), (100, 0)], {"highway": "footway"})
    result = run_import(builder.write(tmp_path / "paths.osm.pbf"))
    assert "no road that a car can use" in result.output
    assert read_region().id == old_id


def test_list_shows_an_imported_region(run_import, run_command):
    run_import()
    assert "Testville\tUS\tAmerica/Chicago" in run_command("list-regions").output


def test_removal_deletes_derived_data(context, run_import, run_command, read_region):
    run_import()
    chunk_count = select(func.count()).where(RoadGraphChunk.region_id == read_region().id)
    run_command("remove-region", "Testville")
    with context.session_factory() as session:
        assert session.scalar(chunk_count) == 0


def test_removal_of_an_unknown_region_is_refused(run_command):
    assert "No region is named 'Atlantis'" in run_command("remove-region", "Atlantis").output
