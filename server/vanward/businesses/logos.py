import io
from typing import BinaryIO

from PIL import Image, ImageOps
from sqlalchemy import delete
from sqlalchemy.orm import Session

from vanward.businesses.models import Business, Logo
from vanward.database import generate_id
from vanward.errors import ErrorCode, InvalidInputError, NotFoundError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "GIF")
MAX_UPLOAD_PIXELS = 64_000_000
LOGO_SIZE = (320, 320)


def encode_logo(upload: BinaryIO) -> bytes:
    """Return the image as a small, upright PNG without metadata."""
    try:
        with Image.open(upload, formats=ACCEPTED_FORMATS) as image:
            if image.width * image.height > MAX_UPLOAD_PIXELS:
                raise Image.DecompressionBombError
            image.draft("RGB", LOGO_SIZE)
            logo = ImageOps.exif_transpose(image).convert("RGBA")
    except (OSError, ValueError, SyntaxError, Image.DecompressionBombError):
        raise InvalidInputError(
            ErrorCode.INVALID_IMAGE,
            f"file must be one of {ACCEPTED_FORMATS} with at most {MAX_UPLOAD_PIXELS} pixels",
        ) from None

    logo.thumbnail(LOGO_SIZE)
    logo.info.clear()
    output = io.BytesIO()
    logo.save(output, "PNG", optimize=True)
    return output.getvalue()


def get_logo_content(session: Session, logo_id: str) -> bytes:
    logo = session.get(Logo, logo_id)
    if logo is None:
        raise NotFoundError(ErrorCode.NOT_FOUND, f"Logo id={logo_id} does not exist")
    return logo.content


def remove_logo(session: Session, business: Business) -> None:
    session.execute(delete(Logo).where(Logo.business_id == business.id))
    business.logo_id = None


def replace_logo(session: Session, business: Business, content: bytes) -> None:
    remove_logo(session, business)
    business.logo_id = generate_id()
    session.add(Logo(id=business.logo_id, business_id=business.id, content=content))
