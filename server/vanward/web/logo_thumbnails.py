"""A small copy of the logo for page headers. A photograph as a full-size PNG can exceed 200 kB."""

import io

from fastapi import Response
from PIL import Image

from vanward.businesses.models import Logo
from vanward.errors import ErrorCode, NotFoundError
from vanward.schemas import Id
from vanward.web.dependencies import DatabaseSession
from vanward.web.routing import create_router
from vanward.web.static_files import IMMUTABLE_CACHE_HEADERS

# Three device pixels for each CSS pixel of the header's logo.
THUMBNAIL_SIZE = (144, 144)

router = create_router("business")


@router.get("/logos/{logo_id}/thumbnail", response_class=Response)
def get_logo_thumbnail(logo_id: Id, session: DatabaseSession) -> Response:
    logo = session.get(Logo, logo_id)
    if logo is None:
        raise NotFoundError(ErrorCode.NOT_FOUND, f"Logo id={logo_id} does not exist")
    output = io.BytesIO()
    with Image.open(io.BytesIO(logo.content)) as image:
        image.thumbnail(THUMBNAIL_SIZE)
        image.save(output, "WEBP")
    return Response(output.getvalue(), media_type="image/webp", headers=IMMUTABLE_CACHE_HEADERS)
