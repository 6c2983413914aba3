"""Validates an OpenStreetMap extract before any import step reads it."""

from pathlib import Path

import osmium
from osmium.osm import Box, Location, Node

from vanward.regions.errors import RegionImportError


def read_extract_bounds(extract_path: Path) -> Box:
    """Decode the whole file, and return the box in its header, or else the box of its nodes."""
    try:
        with osmium.io.Reader(extract_path) as reader:
            bounds = reader.header().box()
            osmium.apply(reader)
    except (RuntimeError, ValueError) as error:
        raise RegionImportError(
            f"{extract_path} is not a complete .osm.pbf file ({error}). Download it again."
        ) from error
    return bounds if bounds.valid() else calculate_node_bounds(extract_path)


def calculate_node_bounds(extract_path: Path) -> Box:
    bounds = Box(Location(), Location())
    for node in osmium.FileProcessor(extract_path, osmium.osm.NODE):
        assert isinstance(node, Node)
        bounds.extend(node.location)
    if not bounds.valid():
        raise RegionImportError(f"{extract_path} contains no map data.")
    return bounds
