from dataclasses import asdict
from itertools import islice
from pathlib import Path

from sqlalchemy import insert
from sqlalchemy.orm import Session

from vanward.geo.tiles.encoding import encode_zoom_level
from vanward.geo.tiles.extraction import read_map_features
from vanward.geo.tiles.features import MAX_ZOOM, MIN_ZOOM
from vanward.geo.tiles.models import MapTile
from vanward.regions.models import Region

INSERT_BATCH_SIZE = 500


def import_tiles(session: Session, region: Region, extract_path: Path) -> None:
    features = read_map_features(extract_path)
    rows = (
        asdict(tile) | {"region_id": region.id}
        for zoom in range(MIN_ZOOM, MAX_ZOOM + 1)
        for tile in encode_zoom_level(features, zoom)
    )
    while batch := list(islice(rows, INSERT_BATCH_SIZE)):
        session.execute(insert(MapTile), batch)
