"""Reads the map's features from an OpenStreetMap extract."""

from collections import defaultdict
from collections.abc import Iterator
from itertools import groupby
from pathlib import Path

import osmium
import shapely
from osmium.osm import Area, Node, Way
from shapely.geometry.base import BaseGeometry

from vanward.geo.tiles.features import (
    AREA_CATEGORIES,
    COASTLINE,
    LINE_CATEGORIES,
    POINT_CATEGORIES,
    SEA,
    Category,
    CategoryTable,
    Layer,
    MapFeature,
    project_to_world,
)
from vanward.geo.tiles.sea import build_sea

LineGroups = dict[tuple[Category, str], list[shapely.LineString]]


def read_map_features(extract_path: Path) -> list[MapFeature]:
    features: list[MapFeature] = []
    line_groups: LineGroups = defaultdict(list)
    processor = (
        osmium.FileProcessor(extract_path)
        .with_areas(osmium.filter.TagFilter(*AREA_CATEGORIES))
        .with_filter(osmium.filter.TagFilter(*LINE_CATEGORIES, *AREA_CATEGORIES, *POINT_CATEGORIES))
    )
    for element in processor:
        if isinstance(element, Way) and (category := find_category(element, LINE_CATEGORIES)):
            name = element.tags.get("name") or element.tags.get("ref") or ""
            line_groups[category, name if category.layer == Layer.ROADS else ""] += build_lines(
                element
            )
        elif isinstance(element, Area) and (category := find_category(element, AREA_CATEGORIES)):
            features += (MapFeature(category, "", polygon) for polygon in build_polygons(element))
        elif isinstance(element, Node) and (category := find_category(element, POINT_CATEGORIES)):
            point = project_to_world(shapely.Point(element.lon, element.lat))
            features.append(MapFeature(category, element.tags.get("name") or "", point))

    coastlines = join_lines(line_groups.pop((COASTLINE, ""), []))
    for (category, name), lines in line_groups.items():
        features += (MapFeature(category, name, line) for line in join_lines(lines))
    roads = [feature.geometry for feature in features if feature.category.layer == Layer.ROADS]
    return features + [MapFeature(SEA, "", face) for face in build_sea(coastlines, roads)]


def find_category(element: Node | Way | Area, categories: CategoryTable) -> Category | None:
    return next(
        (categories[key, value] for key, value in element.tags if (key, value) in categories), None
    )


def build_lines(way: Way) -> Iterator[shapely.LineString]:
    """Yield the runs of `way` between the nodes that the extract lacks."""
    locations = (node.location for node in way.nodes)
    for is_valid, run in groupby(locations, lambda location: location.valid()):
        coordinates = [(location.lon, location.lat) for location in run] if is_valid else []
        if len(coordinates) > 1:
            yield shapely.LineString(coordinates)


def build_polygons(area: Area) -> Iterator[BaseGeometry]:
    """Yield one polygon per outer ring. An area that could not be assembled has none."""
    for outer_ring in area.outer_rings():
        shell, *holes = (
            [(node.lon, node.lat) for node in ring]
            for ring in (outer_ring, *area.inner_rings(outer_ring))
        )
        yield project_to_world(shapely.Polygon(shell, holes))


def join_lines(lines: list[shapely.LineString]) -> list[BaseGeometry]:
    """Join and project lines that share an end, since a label needs a line longer than itself."""
    joined = shapely.line_merge(shapely.MultiLineString(lines))
    return list(shapely.get_parts(project_to_world(joined)))
