import pytest

from tests.support.owner import BASE_ADDRESS, sign_in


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


@pytest.mark.parametrize(
    ("field", "value"),
    [("timezone", "Mars/Olympus"), ("currency", "KWD"), ("currency", "ABC"), ("name", "  ")],
)
def test_invalid_profile_value_is_refused_by_name(owner, field, value):
    assert owner.patch("/business", json={field: value}).json()["params"] == {"field": field}


def test_the_business_names_the_configured_privacy_policy(owner, settings):
    assert owner.get("/business").json()["privacyPolicyUrl"] == settings.privacy_policy_url
