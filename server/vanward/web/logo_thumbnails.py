"""A small copy of the logo for page headers. A photograph as a full-size PNG can exceed 200 kB."""

import io

from fastapi import Response
from PIL import Image

from vanward.businesses.logos import get_logo_content
from vanward.schemas import Id
from vanward.web.dependencies import DatabaseSession
from vanward.web.routing import create_router
from vanward.web.static_files import IMMUTABLE_CACHE_HEADERS

# Three device pixels for each CSS pixel of the header's logo.
THUMBNAIL_SIZE = (144, 144)

router = create_router("business")


@router.get("/logos/{logo_id}/thumbnail", response_class=Response)
def get_logo_thumbnail(logo_id: Id, session: DatabaseSession) -> Response:
    output = io.BytesIO()
    with Image.open(io.BytesIO(get_logo_content(session, logo_id))) as image:
        image.thumbnail(THUMBNAIL_SIZE)
        image.save(output, "WEBP")
    return Response(output.getvalue(), media_type="image/webp", headers=IMMUTABLE_CACHE_HEADERS)
