import pytest

from tests.support.owner import create_owner


def request_rename(owner, slug):
    return owner.patch("/business", json={"slug": slug})


def test_link_name_is_derived_from_the_business_name(app):
    assert create_owner(app, name="Zoë's Car & Van").get_business()["slug"] == "zoes-car-van"


def test_businesses_of_one_name_get_different_link_names(app, owner):
    assert create_owner(app).get_business()["slug"] != owner.get_business()["slug"]


def test_a_typed_link_name_is_normalized(owner):
    assert owner.update_business(slug=" Zoë  Shines ")["slug"] == "zoe-shines"


@pytest.mark.parametrize(
    ("slug", "expected_code"),
    [("ab", "slug_invalid"), ("sam/shines", "slug_invalid"), ("Admin", "slug_reserved")],
)
def test_an_unusable_link_name_is_refused(owner, slug, expected_code):
    assert request_rename(owner, slug).json()["code"] == expected_code


def test_a_former_link_name_cannot_be_taken_by_another_business(app, owner):
    former_slug = owner.get_business()["slug"]
    owner.update_business(slug="sam-shines")

    assert request_rename(create_owner(app), former_slug).json()["code"] == "slug_taken"


def test_a_business_can_return_to_its_former_link_name(owner):
    former_slug = owner.get_business()["slug"]
    owner.update_business(slug="sam-shines")

    assert owner.update_business(slug=former_slug)["slug"] == former_slug
