"""What the map shows. The app's map style refers to these layer and kind names."""

from dataclasses import dataclass
from enum import StrEnum

import numpy as np
import shapely
from numpy.typing import NDArray
from shapely.geometry.base import BaseGeometry

MIN_ZOOM = 6
MAX_ZOOM = 14
MAX_MERCATOR_LATITUDE = 85.0511


class Layer(StrEnum):
    PARKS = "parks"
    WATER = "water"
    WATERWAYS = "waterways"
    ROADS = "roads"
    PLACES = "places"


@dataclass(frozen=True, slots=True)
class Category:
    layer: Layer
    kind: str
    min_zoom: int


@dataclass(frozen=True, slots=True)
class MapFeature:
    """`geometry` is in world units: Web Mercator from 0 to 1, with y increasing southwards."""

    category: Category
    name: str
    geometry: BaseGeometry


MOTORWAY = Category(Layer.ROADS, "motorway", MIN_ZOOM)
PRIMARY_ROAD = Category(Layer.ROADS, "primary", 8)
SECONDARY_ROAD = Category(Layer.ROADS, "secondary", 9)
TERTIARY_ROAD = Category(Layer.ROADS, "tertiary", 10)
STREET = Category(Layer.ROADS, "street", 12)
SERVICE_ROAD = Category(Layer.ROADS, "service", MAX_ZOOM)
COASTLINE = Category(Layer.WATERWAYS, "coastline", MIN_ZOOM)
SEA = Category(Layer.WATER, "sea", MIN_ZOOM)
INLAND_WATER = Category(Layer.WATER, "inland", MIN_ZOOM)
PARK = Category(Layer.PARKS, "park", 9)

CategoryTable = dict[tuple[str, str], Category]


def map_tags(key: str, values: str, category: Category) -> CategoryTable:
    """Assign `category` to the tag `key` with each of the space-separated `values`."""
    return {(key, value): category for value in values.split()}


LINE_CATEGORIES = (
    map_tags("highway", "motorway trunk", MOTORWAY)
    | map_tags("highway", "primary", PRIMARY_ROAD)
    | map_tags("highway", "secondary", SECONDARY_ROAD)
    | map_tags("highway", "tertiary motorway_link trunk_link primary_link", TERTIARY_ROAD)
    | map_tags("highway", "residential unclassified living_street road", STREET)
    | map_tags("highway", "secondary_link tertiary_link", STREET)
    | map_tags("highway", "service pedestrian track", SERVICE_ROAD)
    | map_tags("waterway", "river canal", Category(Layer.WATERWAYS, "river", 10))
    | map_tags("waterway", "stream", Category(Layer.WATERWAYS, "stream", 13))
    | map_tags("natural", "coastline", COASTLINE)
)

AREA_CATEGORIES = (
    map_tags("natural", "water", INLAND_WATER)
    | map_tags("waterway", "riverbank dock", INLAND_WATER)
    | map_tags("landuse", "reservoir", INLAND_WATER)
    | map_tags("leisure", "park garden golf_course recreation_ground", PARK)
    | map_tags("landuse", "forest cemetery recreation_ground village_green", PARK)
    | map_tags("natural", "wood", PARK)
)

POINT_CATEGORIES = (
    map_tags("place", "city", Category(Layer.PLACES, "city", MIN_ZOOM))
    | map_tags("place", "town", Category(Layer.PLACES, "town", 8))
    | map_tags("place", "village", Category(Layer.PLACES, "town", 10))
    | map_tags("place", "suburb borough", Category(Layer.PLACES, "district", 10))
    | map_tags("place", "quarter neighbourhood hamlet", Category(Layer.PLACES, "district", 12))
)


def project_to_world(geometry: BaseGeometry) -> BaseGeometry:
    """Convert `geometry` from longitude and latitude to world units."""

    def project_coordinates(coordinates: NDArray[np.float64]) -> NDArray[np.float64]:
        latitudes = np.radians(
            coordinates[:, 1].clip(-MAX_MERCATOR_LATITUDE, MAX_MERCATOR_LATITUDE)
        )
        x = coordinates[:, 0] / 360 + 0.5
        y = 0.5 - np.arcsinh(np.tan(latitudes)) / (2 * np.pi)
        return np.column_stack((x, y))

    return shapely.transform(geometry, project_coordinates)
