from sqlalchemy import event

from tests.support.booking import Visitor
from tests.support.owner import create_owner
from vanward.clients.models import Client
from vanward.jobs.models import Job


def sync_after(owner, previous):
    cursor = {"since": previous["revision"], "epoch": previous["epoch"]}
    return owner.get("/sync", params=cursor).json()


def test_sync_returns_only_rows_changed_since_the_cursor(owner):
    owner.create_client(name="Before")
    previous = owner.get("/sync").json()
    client = owner.create_client(name="After")

    assert sync_after(owner, previous)["clients"] == [client]


def test_rows_are_ordered_by_revision_then_id(owner):
    first_job = owner.create_job(repeat={"everyWeeks": 1, "jobCount": 8})
    owner.update_job(first_job, notes="Changed last")

    *other_ids, last_id = [job["id"] for job in owner.get("/sync").json()["jobs"]]

    assert (other_ids, last_id) == (sorted(other_ids), first_job["id"])


def test_deleted_row_is_reported_by_id(owner):
    job = owner.create_job()
    previous = owner.get("/sync").json()
    owner.delete(f"/jobs/{job['id']}")

    assert sync_after(owner, previous)["deleted"]["jobs"] == [job["id"]]


def test_write_during_a_sync_arrives_whole_in_the_next_one(context, owner):
    created_jobs = []

    def create_job_before_reading_jobs(connection, cursor, statement, *_):
        if "FROM jobs" in statement and not created_jobs:
            created_jobs.append(None)
            created_jobs[0] = owner.create_job()

    event.listen(context.engine, "before_cursor_execute", create_job_before_reading_jobs)

    first_sync = owner.get("/sync").json()
    second_sync = sync_after(owner, first_sync)

    assert (first_sync["jobs"], first_sync["clients"]) == ([], [])
    assert (second_sync["jobs"], len(second_sync["clients"])) == (created_jobs, 1)


def test_full_sync_omits_old_jobs_unless_money_is_owed(owner):
    owner.create_job("10:00", "2027-01-04")
    owed_job = owner.update_job(owner.create_job("10:00", "2027-01-05"), status="completed")

    assert owner.get("/sync").json()["jobs"] == [owed_job]


def test_synced_job_equals_the_job_read_by_id(app, owner):
    owner.update_business(taxRatePercent=8.875, taxMode="added")
    visitor = Visitor(app, owner, addOns=[{"name": "SUV", "priceCents": 3000, "durationMin": 20}])
    booking = visitor.book(addOnIds=[visitor.service["addOns"][0]["id"]])

    assert owner.get("/sync").json()["jobs"] == [owner.get_job(booking)]


def test_sync_builds_no_orm_object_for_a_job(context, owner):
    owner.create_job()
    loaded_types = set()

    @event.listens_for(context.session_factory, "loaded_as_persistent")
    def record_type(session, row):
        loaded_types.add(type(row))

    owner.get("/sync")

    assert loaded_types & {Client, Job} == {Client}


def test_cursor_of_another_epoch_gets_a_full_copy(owner):
    client = owner.create_client()

    result = sync_after(owner, owner.get("/sync").json() | {"epoch": "before-restore"})

    assert (result["isFull"], result["clients"]) == (True, [client])


def test_cursor_ahead_of_the_server_gets_a_full_copy(owner):
    assert owner.get("/sync", params={"since": 10**30}).json()["isFull"]


def test_sync_excludes_other_businesses(app, owner):
    create_owner(app).create_job()

    assert owner.get("/sync").json()["jobs"] == []
