"""Cuts features into Mapbox vector tiles, and merges the tiles of overlapping regions."""

import gzip
from collections import defaultdict
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from itertools import product
from typing import Any

import mapbox_vector_tile
import numpy as np
import shapely
from mapbox_vector_tile.encoder import on_invalid_geometry_make_valid
from mapbox_vector_tile.Mapbox import vector_tile_pb2

from vanward.geo.tiles.features import MAX_ZOOM, Layer, MapFeature

# Sizes in tile units. A tile is drawn 512 points wide, so one point is 8 units.
TILE_EXTENT = 4096
TILE_BUFFER = 64
SIMPLIFY_TOLERANCE = 4
MIN_POLYGON_AREA = 24 * 24

MIN_ROAD_NAME_ZOOM = 12
POLYGON_LAYERS = (Layer.PARKS, Layer.WATER)
ENCODE_OPTIONS = {
    "extents": TILE_EXTENT,
    "y_coord_down": True,
    "on_invalid_geometry": on_invalid_geometry_make_valid,
}


@dataclass(frozen=True)
class EncodedTile:
    zoom: int
    x: int
    y: int
    gzip_data: bytes


def encode_zoom_level(all_features: list[MapFeature], zoom: int) -> Iterator[EncodedTile]:
    """Yield each tile at `zoom` that holds at least one feature."""
    scale = TILE_EXTENT * 2**zoom
    features = [feature for feature in all_features if is_visible(feature, zoom, scale)]
    geometries = shapely.transform(
        np.array([feature.geometry for feature in features]), lambda points: points * scale
    )
    # The last level is magnified on screen, so it keeps all the detail that its grid can hold.
    geometries = shapely.simplify(geometries, 1 if zoom == MAX_ZOOM else SIMPLIFY_TOLERANCE)

    for (x, y), indexes in group_by_tile(shapely.bounds(geometries), zoom).items():
        offset = np.array([x, y]) * TILE_EXTENT
        clipped = shapely.clip_by_rect(
            geometries[indexes], *(offset - TILE_BUFFER), *(offset + TILE_EXTENT + TILE_BUFFER)
        )
        shapely.set_coordinates(clipped, shapely.get_coordinates(clipped) - offset)
        layers: dict[str, list[dict[str, Any]]] = defaultdict(list)
        for index, geometry in zip(indexes, clipped, strict=True):
            if not geometry.is_empty:
                layers[features[index].category.layer].append(
                    {"geometry": geometry, "properties": get_properties(features[index], zoom)}
                )
        if layers:
            data = mapbox_vector_tile.encode(
                [{"name": name, "features": members} for name, members in layers.items()],
                default_options=ENCODE_OPTIONS,
            )
            yield EncodedTile(zoom, x, y, gzip.compress(data, mtime=0))


def is_visible(feature: MapFeature, zoom: int, scale: int) -> bool:
    if zoom < feature.category.min_zoom:
        return False
    is_polygon = feature.category.layer in POLYGON_LAYERS
    return not is_polygon or feature.geometry.area * scale**2 >= MIN_POLYGON_AREA


def group_by_tile(bounds: Any, zoom: int) -> dict[tuple[int, int], list[int]]:
    """Map each tile to the indexes of the `bounds` rows, in tile units, that overlap it."""
    buffered_bounds = bounds + np.array([-1, -1, 1, 1]) * TILE_BUFFER
    tile_ranges = (buffered_bounds // TILE_EXTENT).clip(0, 2**zoom - 1).astype(int)
    indexes_by_tile = defaultdict(list)
    for index, (min_x, min_y, max_x, max_y) in enumerate(tile_ranges.tolist()):
        for tile in product(range(min_x, max_x + 1), range(min_y, max_y + 1)):
            indexes_by_tile[tile].append(index)
    return indexes_by_tile


def get_properties(feature: MapFeature, zoom: int) -> dict[str, str]:
    properties = {"kind": feature.category.kind}
    if feature.name and (feature.category.layer == Layer.PLACES or zoom >= MIN_ROAD_NAME_ZOOM):
        properties["name"] = feature.name
    return properties


def merge_tiles(gzip_tiles: Sequence[bytes]) -> bytes:
    """Combine the features of `gzip_tiles`. A client keeps only one layer of each name."""
    if len(gzip_tiles) == 1:
        return gzip_tiles[0]
    merged = vector_tile_pb2.tile()
    layers_by_name: dict[str, Any] = {}
    for gzip_data in gzip_tiles:
        for layer in vector_tile_pb2.tile.FromString(gzip.decompress(gzip_data)).layers:
            if layer.name not in layers_by_name:
                layers_by_name[layer.name] = merged.layers.add()
            target = layers_by_name[layer.name]
            # Tags alternate between indexes into the layer's keys and into its values.
            offsets = (len(target.keys), len(target.values))
            for feature in layer.features:
                feature.tags[:] = [tag + offsets[i % 2] for i, tag in enumerate(feature.tags)]
            target.MergeFrom(layer)
    return gzip.compress(merged.SerializeToString(), mtime=0)
