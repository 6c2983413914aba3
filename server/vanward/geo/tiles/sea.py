"""Derives the sea from a coastline that may have gaps or run in either direction."""

from collections.abc import Iterator
from itertools import product

import shapely
from shapely.geometry.base import BaseGeometry

# How far the sea continues beyond the data, in world units: 10 km at the equator.
FRAME_MARGIN = 10 / 40_075
# The sea has roads too: bridges, piers and tunnels.
MAX_RELATIVE_ROAD_DENSITY = 0.05
MAX_PIECE_VERTEX_COUNT = 2000


def build_sea(coastlines: list[BaseGeometry], roads: list[BaseGeometry]) -> list[BaseGeometry]:
    """Split a frame around the data along `coastlines`, and return the faces without `roads`.

    A face that does not reach the frame is an island, with or without roads.
    """
    if not coastlines or not roads:
        return []
    data_box = shapely.box(*shapely.total_bounds([*coastlines, *roads]))
    frame = data_box.buffer(FRAME_MARGIN, join_style="mitre").boundary
    connectors = connect_loose_ends(coastlines, data_box.exterior, frame)
    edges = shapely.union_all([frame, *coastlines, *connectors])
    faces = shapely.get_parts(shapely.polygonize(shapely.get_parts(edges)))
    outer_faces = [face for face in faces if face.intersects(frame)]

    road_index = shapely.STRtree(shapely.centroid(roads))
    road_lengths = shapely.length(roads)
    max_density = MAX_RELATIVE_ROAD_DENSITY * road_lengths.sum() / frame.envelope.area
    return [
        piece
        for face in outer_faces
        if road_lengths[road_index.query(face, "contains")].sum() < max_density * face.area
        for piece in subdivide_polygon(face)
    ]


def connect_loose_ends(
    coastlines: list[BaseGeometry], data_edge: BaseGeometry, frame: BaseGeometry
) -> Iterator[BaseGeometry]:
    """Yield lines that join each end to another end or to `frame`, shortest gaps first."""
    ends = list(shapely.get_parts(shapely.boundary(coastlines)))
    # An end paired with itself stands for its connection to the frame.
    gaps = sorted(
        (end.distance(data_edge if index == other_index else ends[other_index]), index, other_index)
        for index, end in enumerate(ends)
        for other_index in range(index, len(ends))
    )
    loose_indexes = set(range(len(ends)))
    for _, index, other_index in gaps:
        if {index, other_index} <= loose_indexes:
            loose_indexes -= {index, other_index}
            target = frame if index == other_index else ends[other_index]
            yield shapely.shortest_line(ends[index], target)


def subdivide_polygon(polygon: BaseGeometry) -> Iterator[BaseGeometry]:
    """Yield pieces of `polygon`, so that clipping one tile does not scan a whole coastline."""
    if shapely.get_num_coordinates(polygon) <= MAX_PIECE_VERTEX_COUNT:
        yield polygon
        return
    min_x, min_y, max_x, max_y = polygon.bounds
    middle = polygon.envelope.centroid
    for corner_x, corner_y in product((min_x, max_x), (min_y, max_y)):
        quadrant = shapely.box(corner_x, corner_y, middle.x, middle.y)
        for part in shapely.get_parts(polygon.intersection(quadrant)):
            if part.area > 0:
                yield from subdivide_polygon(part)
