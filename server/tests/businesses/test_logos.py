import io

import pytest
from PIL import Image

EXIF_CAMERA_MODEL_TAG = 0x0110


def upload_logo(owner, content):
    return owner.post("/business/logo", files={"file": ("logo.jpg", content)})


def create_photo():
    exif = Image.Exif()
    exif[EXIF_CAMERA_MODEL_TAG] = "Private camera"
    output = io.BytesIO()
    Image.new("RGB", (2000, 1000), "navy").save(output, "JPEG", exif=exif)
    return output.getvalue()


def test_logo_is_served_as_a_small_png_without_metadata(api, owner):
    content = api.get(upload_logo(owner, create_photo()).json()["logoUrl"]).content

    logo = Image.open(io.BytesIO(content))

    assert (logo.format, logo.size, dict(logo.getexif())) == ("PNG", (320, 160), {})


@pytest.mark.parametrize("content", [b"", b"<svg/>", create_photo()[:2000]], ids=len)
def test_invalid_image_is_refused_and_keeps_the_logo(owner, content):
    logo_url = upload_logo(owner, create_photo()).json()["logoUrl"]

    assert upload_logo(owner, content).json()["code"] == "invalid_image"
    assert owner.get_business()["logoUrl"] == logo_url
