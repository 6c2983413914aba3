"""A phone that synced past a backup, against that backup restored into an empty database."""

import itertools

import pytest
from fastapi.testclient import TestClient

from dev.app import create_dev_app, create_dev_settings
from dev.databases import create_database_if_missing
from tests.support.owner import read_json
from tests.support.payments import read_refusal

pytestmark = pytest.mark.faults

database_numbers = itertools.count(1)


@pytest.fixture
def settings(cluster):
    return create_dev_settings(cluster.get_url("vanward"), "http://testserver")


@pytest.fixture
def restore_backup(cluster, settings, fakes, route_planner, owner):
    """A function that dumps the database now, and returns the owner's client of its copy."""

    def dump_and_restore():
        restored_url = cluster.get_url(f"restored_{next(database_numbers)}")
        cluster.run_program(
            "pg_dump", "--format=custom", "--file=vanward.dump", settings.database_url
        )
        create_database_if_missing(restored_url)
        options = ["--no-owner", "--single-transaction", f"--dbname={restored_url}"]
        cluster.run_program("pg_restore", *options, "vanward.dump")
        restored_settings = settings.model_copy(update={"database_url": restored_url})
        app = create_dev_app(restored_settings, fakes, route_planner)
        return TestClient(app, headers=owner.headers)

    return dump_and_restore


def send_queued_write(client, key, path, body):
    return client.post(path, json=body, headers={"Idempotency-Key": key})


def read_cursor(client):
    changes = read_json(client.get("/sync"))
    return {"since": changes["revision"], "epoch": changes["epoch"]}


def test_cursor_from_after_the_backup_gets_a_full_copy(owner, restore_backup):
    owner.create_client(name="Before the backup")
    restored = restore_backup()
    owner.create_client(name="After the backup")
    cursor = read_cursor(owner)
    # The restored revision passes the cursor, so only the epoch tells them apart.
    for name in ("Second", "Third"):
        read_json(restored.post("/clients", json={"name": name}))

    changes = read_json(restored.get("/sync", params=cursor))

    assert changes["isFull"]
    assert {item["name"] for item in changes["clients"]} == {"Before the backup", "Second", "Third"}


def test_queued_writes_apply_once_whether_or_not_the_backup_has_them(owner, restore_backup):
    queue = [
        (f"key-{cents}", "/payments", {"amountCents": cents, "method": "cash"})
        for cents in (1000, 2000, 3000)
    ]
    # The phone missed the first two responses, and never sent the third write.
    send_queued_write(owner, *queue[0])
    restored = restore_backup()
    send_queued_write(owner, *queue[1])

    for write in queue:
        read_json(send_queued_write(restored, *write))

    payments = read_json(restored.get("/payments"))["items"]
    assert sorted(payment["amountCents"] for payment in payments) == [1000, 2000, 3000]


def test_queued_edit_of_a_row_that_the_backup_lacks_is_refused(owner, restore_backup):
    restored = restore_backup()
    client = owner.create_client()

    response = restored.patch(f"/clients/{client['id']}", json={"notes": "Gate 4"})

    assert read_refusal(response) == (404, "client_not_found")
