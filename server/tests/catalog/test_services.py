import pytest

from tests.support.owner import create_owner, read_json

SERVICE = {"name": "Wash", "durationMin": 45, "priceCents": 6000}
SUV = {"name": "SUV", "priceCents": 3000, "durationMin": 20}


def list_services(owner):
    return read_json(owner.get("/services"))["items"]


def update_service(owner, service, **fields):
    return read_json(owner.patch(f"/services/{service['id']}", json=fields))


def test_a_new_service_is_active_and_listed(owner):
    service = read_json(owner.post("/services", json=SERVICE))

    assert list_services(owner) == [service]
    assert service["active"]


def test_a_patch_changes_only_the_given_fields(owner):
    service = owner.create_service(description="Inside and out", addOns=[SUV])

    assert update_service(owner, service, priceCents=9900) == service | {"priceCents": 9900}


def test_an_edited_add_on_keeps_its_id(owner):
    service = owner.create_service(addOns=[SUV])
    add_on = service["addOns"][0] | {"priceCents": 3500}

    assert update_service(owner, service, addOns=[add_on])["addOns"] == [add_on]


def test_add_ons_with_the_same_id_are_refused(owner):
    add_ons = [SUV | {"id": "size"}, SUV | {"id": "size", "name": "Truck"}]

    assert owner.post("/services", json=SERVICE | {"addOns": add_ons}).status_code == 422


@pytest.mark.parametrize(
    "fields", [{"name": "  "}, {"durationMin": 0}, {"priceCents": -1}, {"bufferMin": -5}]
)
def test_invalid_values_are_refused(owner, fields):
    assert owner.post("/services", json=SERVICE | fields).json()["code"] == "invalid_request"


def test_a_deleted_service_is_not_listed(owner):
    service = owner.create_service()

    read_json(owner.delete(f"/services/{service['id']}"))

    assert list_services(owner) == []


def test_the_free_plan_refuses_a_second_service(app):
    owner = create_owner(app, plan="free")
    owner.create_service()

    refusal = owner.post("/services", json=SERVICE).json()

    assert refusal["code"] == "plan_limit_reached"
    assert refusal["params"] == {"feature": "services", "limit": 1}


def test_activating_a_service_on_the_free_plan_deactivates_the_other(owner):
    owner.create_service(name="Wash")
    wax = owner.create_service(name="Wax")
    owner.set_plan("free")

    update_service(owner, wax, active=True)

    assert [service["name"] for service in list_services(owner) if service["active"]] == ["Wax"]


def test_another_business_cannot_change_a_service(app, owner):
    service = owner.create_service()

    response = create_owner(app).patch(f"/services/{service['id']}", json={"name": "Taken"})

    assert response.json()["code"] == "service_not_found"
