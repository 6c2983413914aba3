"""Builds address indexes from small extracts, without a database."""

from tests.support.extracts import ExtractBuilder, get_point
from vanward.geo.geocoding.extraction import AddressExtractor
from vanward.geo.geocoding.grouping import build_all_streets
from vanward.geo.geocoding.index import AddressIndex
from vanward.geo.geocoding.ranking import suggest_addresses

HOUSE_SPACING_METERS = 100


def add_street(builder, name, numbers, start=(0, 0), **address_tags):
    """Add a road that runs east from `start`, with one house every HOUSE_SPACING_METERS."""
    east, north = start
    end = (east + HOUSE_SPACING_METERS * max(len(numbers), 1), north)
    builder.add_road([start, end], {"name": name})
    for index, number in enumerate(numbers):
        tags = {"housenumber": number, "street": name} | address_tags
        builder.add_node(
            (east + index * HOUSE_SPACING_METERS, north + 10),
            {f"addr:{key}": value for key, value in tags.items()},
        )
    return builder


def build_street(name, numbers):
    return add_street(ExtractBuilder(), name, numbers)


def build_town():
    builder = ExtractBuilder()
    builder.add_node((0, -100), {"place": "town", "name": "Fairview"})
    builder.add_node((20_000, -100), {"place": "town", "name": "Saint Albans"})
    streets = [
        ("Alder Road", ["40", "40A", "50"]),
        ("North 5th Street", ["120"]),
        ("South 5th Street", ["120"]),
        ("Saint Clair Avenue", ["8"]),
        ("202nd Street", ["109-61", "109-65", "110-03"]),
        ("Martin Luther King Junior Boulevard", ["300"]),
        ("O'Connor Drive", ["11C"]),
        ("Pine Street", ["7"]),
        ("Elder Court", ["3"]),
        ("Avenue J", ["15"]),
        ("Broadway", ["90"]),
        ("Quarry Lane", []),
    ]
    for index, (name, numbers) in enumerate(streets):
        add_street(builder, name, numbers, (0, index * 400))
    add_street(builder, "Main Street", ["12"], (1000, 0), postcode="11001")
    add_street(builder, "Main Street", ["12"], (20_000, 0), postcode="11412")
    return builder


def build_index(builder, directory, country="US"):
    extractor = AddressExtractor(builder.write(directory / "addresses.osm.pbf"))
    extractor.read_extract()
    streets = list(build_all_streets(extractor.features_by_name))
    return AddressIndex(country, "America/Chicago", streets, extractor.localities)


def search(index, query, origin=(0, 0)):
    return suggest_addresses([index], query, get_point(*origin))


def search_texts(index, query):
    return [suggestion.text for suggestion in search(index, query)]
