import hashlib
from typing import Annotated

from fastapi import Header, Path, Response
from sqlalchemy import select

from vanward.geo.tiles.encoding import merge_tiles
from vanward.geo.tiles.features import MAX_ZOOM, MIN_ZOOM
from vanward.geo.tiles.models import MapTile
from vanward.web.dependencies import DatabaseSession
from vanward.web.routing import create_router

router = create_router("map")

# A day's freshness, then a month in which a phone may show its copy while it revalidates.
TILE_CACHE_CONTROL = "public, max-age=86400, stale-while-revalidate=2592000"
# A newly imported region must not stay hidden behind cached empty tiles.
EMPTY_TILE_CACHE_CONTROL = "public, max-age=60"

TileIndex = Annotated[int, Path(ge=0, lt=2**MAX_ZOOM)]


class VectorTileResponse(Response):
    media_type = "application/vnd.mapbox-vector-tile"


@router.get(
    "/tiles/{zoom}/{x}/{y}",
    response_class=VectorTileResponse,
    responses={204: {"description": "No region has data here"}, 304: {"description": "Unchanged"}},
)
def get_tile(
    session: DatabaseSession,
    zoom: Annotated[int, Path(ge=MIN_ZOOM, le=MAX_ZOOM)],
    x: TileIndex,
    y: TileIndex,
    if_none_match: Annotated[str, Header()] = "",
) -> Response:
    """Return a vector tile of OpenStreetMap data. It needs no token."""
    parts = session.scalars(
        select(MapTile.gzip_data).filter_by(zoom=zoom, x=x, y=y).order_by(MapTile.region_id)
    ).all()
    if not parts:
        return Response(status_code=204, headers={"Cache-Control": EMPTY_TILE_CACHE_CONTROL})
    etag = f'"{hashlib.blake2b(b"".join(parts), digest_size=12).hexdigest()}"'
    headers = {"Cache-Control": TILE_CACHE_CONTROL, "ETag": etag}
    if etag in if_none_match:
        return Response(status_code=304, headers=headers)
    return VectorTileResponse(merge_tiles(parts), headers=headers | {"Content-Encoding": "gzip"})
