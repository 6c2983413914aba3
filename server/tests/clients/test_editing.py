import pytest

from tests.support.owner import create_owner, read_json


def post_client(owner, **fields):
    return owner.post("/clients", json={"name": "Priya Nair"} | fields)


def patch_client(owner, client, **fields):
    return owner.patch(f"/clients/{client['id']}", json=fields)


def list_clients(owner):
    return read_json(owner.get("/clients"))["items"]


def test_three_spellings_of_one_phone_give_one_client(owner):
    for phone in ["\u202d(212) 555-0142\u202c", "212.555.0142", "1\u00a0212\u00a0555\u00a00142"]:
        post_client(owner, phoneE164=phone)

    assert [client["phoneE164"] for client in list_clients(owner)] == ["+12125550142"]


@pytest.mark.parametrize(
    ("country", "phone", "expected"),
    [
        ("US", "(840) 555-0142", "+18405550142"),
        ("GB", "+44 (0)20 7946 0123", "+442079460123"),
        ("IT", "06 5550 0142", "+390655500142"),
    ],
)
def test_a_phone_is_read_in_the_country_of_the_business(app, country, phone, expected):
    owner = create_owner(app, country=country)

    assert read_json(post_client(owner, phoneE164=phone))["phoneE164"] == expected


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"phoneE164": "555-0142"}, "phone_area_code_missing"),
        ({"phoneE164": "ask at the door"}, "invalid_phone"),
        ({"email": "priya@"}, "invalid_email"),
        ({"name": " "}, "invalid_request"),
    ],
)
def test_invalid_details_are_refused(owner, fields, expected_code):
    assert post_client(owner, **fields).json()["code"] == expected_code


def test_a_duplicate_is_refused_with_the_existing_client(owner):
    client = owner.create_client(email="priya@example.com")

    refusal = post_client(owner, name="P. Nair", email="PRIYA@example.com").json()

    assert refusal["code"] == "duplicate_client"
    assert refusal["params"] == {
        "field": "email",
        "clientId": client["id"],
        "clientName": "Priya Nair",
    }


def test_a_duplicate_is_saved_when_allowed(owner):
    client = owner.create_client()

    read_json(post_client(owner, name="Raj", phoneE164=client["phoneE164"], allowDuplicate=True))

    assert len(list_clients(owner)) == 2


def test_changing_a_phone_to_that_of_another_client_is_refused(owner):
    owner.create_client(phoneE164="+12125550142")
    client = owner.create_client(phoneE164="+12125550143")

    assert patch_client(owner, client, phoneE164="212 555 0142").status_code == 409


def test_a_client_who_already_shares_a_phone_can_be_edited(owner):
    owner.create_client()
    client = owner.create_client(name="Raj Nair")

    response = patch_client(owner, client, phoneE164=client["phoneE164"], notes="Blue van")

    assert read_json(response)["notes"] == "Blue van"


def test_null_clears_a_field_and_omitted_fields_are_unchanged(owner):
    client = owner.create_client()

    assert read_json(patch_client(owner, client, phoneE164=None)) == client | {"phoneE164": None}


def test_renaming_a_client_renames_their_jobs(owner):
    client = owner.create_client()
    job = owner.create_job(clientId=client["id"])

    read_json(patch_client(owner, client, name="Priya Shah"))

    assert owner.get_job(job)["clientName"] == "Priya Shah"


def test_a_client_without_jobs_is_deleted_without_confirmation(owner):
    read_json(owner.delete(f"/clients/{owner.create_client()['id']}"))

    assert list_clients(owner) == []


def test_deleting_a_client_with_jobs_requires_confirmation(owner):
    job = owner.create_job()

    refusal = owner.delete(f"/clients/{job['clientId']}").json()

    assert (refusal["code"], refusal["params"]) == ("client_has_jobs", {"jobCount": 1})


def test_jobs_keep_the_name_of_a_deleted_client(owner):
    job = owner.create_job()

    read_json(owner.delete(f"/clients/{job['clientId']}?confirm=true"))

    assert owner.get_job(job) == job | {"clientId": None, "clientName": "Priya Nair"}


def test_another_business_cannot_read_a_client(app, owner):
    client = owner.create_client()

    assert create_owner(app).get(f"/clients/{client['id']}").json()["code"] == "client_not_found"


def test_deleting_a_client_erases_the_contact_details_of_their_bookings(owner, visitor):
    job = owner.get_job(visitor.book())

    read_json(owner.delete(f"/clients/{job['clientId']}?confirm=true"))

    assert owner.get_job(job)["contact"] is None
