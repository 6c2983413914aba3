"""Keeps road graphs in PostgreSQL."""

from functools import partial
from tempfile import TemporaryFile

import numpy as np
from sqlalchemy import insert, select
from sqlalchemy.orm import Session

from vanward.regions.models import Region
from vanward.routing.graph import RoadGraph
from vanward.routing.models import RoadGraphChunk

# Decoding a chunk holds the GIL, so chunks are small enough not to delay other requests.
CHUNK_SIZE_BYTES = 1024 * 1024


def save_road_graph(session: Session, region: Region, graph: RoadGraph) -> None:
    with TemporaryFile() as archive:
        np.savez_compressed(archive, **vars(graph))
        archive.seek(0)
        for chunk_index, content in enumerate(iter(partial(archive.read, CHUNK_SIZE_BYTES), b"")):
            row = {"region_id": region.id, "chunk_index": chunk_index, "content": content}
            session.execute(insert(RoadGraphChunk), row)


def load_road_graph(session: Session, region: Region) -> RoadGraph | None:
    """Return None if the region has been replaced or removed since it was read."""
    statement = (
        select(RoadGraphChunk.content)
        .where(RoadGraphChunk.region_id == region.id)
        .order_by(RoadGraphChunk.chunk_index)
        .execution_options(yield_per=1)
    )
    with TemporaryFile() as archive:
        archive.writelines(session.scalars(statement))
        if archive.tell() == 0:
            return None
        archive.seek(0)
        with np.load(archive) as arrays:
            return RoadGraph(**arrays)
