import pytest

from tests.support.extracts import get_point
from tests.support.roads import build_street
from vanward.regions import registry as registry_module
from vanward.regions.importing import RegionOptions, import_region
from vanward.regions.registry import RegionRegistry

STREET_POINT = get_point(500, 0)


@pytest.fixture
def other_worker(context):
    """A registry that is not told about imports."""
    return RegionRegistry(context.session_factory)


def load_unique_value(session, region):
    return object()


def test_point_outside_every_region_has_none(context, import_extract):
    import_extract(build_street())
    assert context.regions.find_region(get_point(500, 9000)) is None


def test_smallest_region_around_a_point_is_found(context, import_extract):
    county = build_street()
    county.add_node((9000, 9000))
    import_extract(county, name="County")
    import_extract(build_street(), name="Town")
    assert context.regions.find_region(STREET_POINT).name == "Town"


def test_regions_are_not_reread_within_the_interval(other_worker, import_extract, monkeypatch):
    monkeypatch.setattr(registry_module, "REFRESH_INTERVAL_SECONDS", 3600)
    other_worker.list_regions()
    import_extract(build_street())
    assert other_worker.find_region(STREET_POINT) is None


def test_replacement_is_noticed_after_the_interval(other_worker, import_extract, monkeypatch):
    monkeypatch.setattr(registry_module, "REFRESH_INTERVAL_SECONDS", 0)
    import_extract(build_street())
    other_worker.list_regions()
    replacement = import_extract(build_street())
    assert other_worker.find_region(STREET_POINT).id == replacement.id


def test_old_region_is_served_until_the_import_commits(
    context, other_worker, import_extract, tmp_path
):
    old_region = import_extract(build_street())
    path = build_street().write(tmp_path / "replacement.osm.pbf")
    with context.session_factory() as session:
        import_region(session, path, RegionOptions(old_region.name, "US", "UTC"))
        assert other_worker.find_region(STREET_POINT).id == old_region.id


def test_value_is_loaded_once_despite_imports_of_other_regions(context, import_extract):
    import_extract(build_street(), name="Town")
    region = context.regions.find_region(STREET_POINT)
    value = context.regions.get_cached(region, load_unique_value)
    import_extract(build_street(), name="Other")
    context.regions.list_regions()
    assert context.regions.get_cached(region, load_unique_value) is value


def test_saving_the_base_address_sets_the_country(owner, import_extract):
    import_extract(build_street(), country="CA")
    address = {"text": "5 Main Street", **STREET_POINT._asdict()}
    assert owner.update_business(baseAddress=address)["country"] == "CA"
