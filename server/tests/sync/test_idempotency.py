from concurrent.futures import ThreadPoolExecutor

from tests.support.owner import create_owner

HEADERS = {"Idempotency-Key": "key-1"}


def post_client(owner, **fields):
    return owner.post("/clients", json={"name": "Priya"} | fields, headers=HEADERS)


def count_clients(owner):
    return len(owner.get("/clients").json()["items"])


def test_repeated_key_returns_the_first_response(owner):
    first_response, second_response = post_client(owner), post_client(owner)

    assert (second_response.status_code, second_response.json()) == (201, first_response.json())
    assert count_clients(owner) == 1


def test_simultaneous_requests_with_one_key_write_once(owner):
    with ThreadPoolExecutor(6) as executor:
        responses = list(executor.map(post_client, [owner] * 6))

    assert len({response.json()["id"] for response in responses}) == count_clients(owner) == 1


def test_refusal_is_not_recorded(owner):
    post_client(owner, phoneE164="12")

    assert post_client(owner).status_code == 201


def test_key_belongs_to_one_business(app, owner):
    post_client(create_owner(app), name="Theirs")

    assert post_client(owner).json()["name"] == "Priya"


def test_repeated_delete_succeeds_again(owner):
    path = f"/jobs/{owner.create_job()['id']}"
    owner.delete(path, headers=HEADERS)

    assert owner.delete(path, headers=HEADERS).status_code == 204


def test_key_cannot_be_reused_for_another_operation(owner):
    post_client(owner)

    response = owner.patch("/business", json={"name": "Other"}, headers=HEADERS)

    assert response.json()["code"] == "idempotency_key_reused"
