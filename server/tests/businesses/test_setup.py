import io

import pytest
from PIL import Image

from tests.support.owner import BASE_ADDRESS, create_owner, sign_in

EXIF_CAMERA_MODEL_TAG = 0x0110


def upload_logo(owner, content):
    return owner.post("/business/logo", files={"file": ("logo.jpg", content)})


def create_photo():
    exif = Image.Exif()
    exif[EXIF_CAMERA_MODEL_TAG] = "Private camera"
    output = io.BytesIO()
    Image.new("RGB", (2000, 1000), "navy").save(output, "JPEG", exif=exif)
    return output.getvalue()


def test_acceptance_1_each_step_is_saved_until_setup_is_complete(app):
    owner = sign_in(app)

    states = [
        owner.update_business(name="Shine On", ownerName="Sam")["setupState"],
        owner.update_business(baseAddress=BASE_ADDRESS)["setupState"],
        owner.post("/business/setup/complete").json()["setupState"],
    ]

    assert states == ["profile", "location", "complete"]


def test_setup_cannot_be_completed_without_an_address(app):
    owner = sign_in(app)
    owner.update_business(name="Shine On", ownerName="Sam")

    assert owner.post("/business/setup/complete").json()["code"] == "setup_incomplete"


def test_link_name_is_derived_from_the_business_name(app):
    assert create_owner(app, name="Zoë's Car & Van").get_business()["slug"] == "zoes-car-van"


def test_businesses_of_one_name_get_different_link_names(app, owner):
    assert create_owner(app).get_business()["slug"] != owner.get_business()["slug"]


@pytest.mark.parametrize(
    ("field", "value"),
    [("timezone", "Mars/Olympus"), ("currency", "KWD"), ("currency", "ABC"), ("name", "  ")],
)
def test_invalid_profile_value_is_refused_by_name(owner, field, value):
    assert owner.patch("/business", json={field: value}).json()["params"] == {"field": field}


def test_logo_is_served_as_a_small_png_without_metadata(api, owner):
    content = api.get(upload_logo(owner, create_photo()).json()["logoUrl"]).content

    logo = Image.open(io.BytesIO(content))

    assert (logo.format, logo.size, dict(logo.getexif())) == ("PNG", (320, 160), {})


@pytest.mark.parametrize("content", [b"", b"<svg/>", create_photo()[:2000]], ids=len)
def test_invalid_image_is_refused_and_keeps_the_logo(owner, content):
    logo_url = upload_logo(owner, create_photo()).json()["logoUrl"]

    assert upload_logo(owner, content).json()["code"] == "invalid_image"
    assert owner.get_business()["logoUrl"] == logo_url
