"""A list must not run more SQL statements as it gets longer."""

import pytest
from sqlalchemy import event

from tests.support.booking import get_booking_path
from tests.support.owner import build_address, read_json
from tests.support.payments import create_payment
from tests.support.stand_ins import MONDAY, format_instant

WEEK = f"from={MONDAY}&to=2027-06-13"
POINT = "lat=40.72&lng=-73.75"

LIST_PATHS = [
    "/sync",
    "/sync?since=1",
    "/services",
    "/clients",
    "/clients/{client_id}/jobs",
    "/clients/{client_id}/summary",
    f"/jobs?{WEEK}",
    f"/payments?{WEEK}",
    f"/earnings?{WEEK}",
    "/mileage?year=2027",
    f"/mileage.csv?{WEEK}",
    f"/schedule/reorder?date={MONDAY}",
    f"/schedule/suggestions?from={MONDAY}&durationMin=60&{POINT}",
    "/exports/clients.csv",
    "/exports/jobs.csv",
    "/exports/payments.csv",
    "{feed_url}",
    "/b/{slug}",
    f"/public/{{slug}}/slots?serviceId={{service_id}}&{WEEK}&{POINT}",
    f"{{booking_path}}/slots?{WEEK}",
]


def add_rows(owner, client, hour):
    """Add a row to every list: a service, a client, two jobs, a payment and a time block."""
    job_fields = {"address": build_address(hour), "allowConflict": True}
    owner.create_job(f"{hour}:00", **job_fields)
    job = owner.create_job(f"{hour}:30", clientId=client["id"], **job_fields)
    owner.update_job(job, status="completed")
    create_payment(owner, job, method="cash")
    block = {"start": format_instant(f"{hour + 6}:00"), "end": format_instant(f"{hour + 6}:30")}
    read_json(owner.post("/time-blocks", json=block))


def count_statements(owner, engine, path):
    statements = []

    def record_statement(_connection, _cursor, statement, *_):
        # The region registry rereads its table by the clock, not for the request.
        if "FROM regions" not in statement:
            statements.append(statement)

    event.listen(engine, "before_cursor_execute", record_statement)
    owner.get(path).raise_for_status()
    event.remove(engine, "before_cursor_execute", record_statement)
    return len(statements)


@pytest.fixture
def client(owner):
    return owner.create_client()


@pytest.fixture
def list_paths(owner, visitor, client):
    values = {
        "client_id": client["id"],
        "slug": visitor.slug,
        "service_id": visitor.service["id"],
        "feed_url": read_json(owner.post("/calendar-feed"))["url"],
        "booking_path": get_booking_path(visitor.book(day="2027-06-10")),
    }
    return [path.format(**values) for path in LIST_PATHS]


def test_each_list_runs_as_many_statements_for_four_rows_as_for_one(
    owner, context, client, list_paths
):
    add_rows(owner, client, hour=10)
    expected_counts = {path: count_statements(owner, context.engine, path) for path in list_paths}

    for hour in (11, 12, 13):
        add_rows(owner, client, hour)

    counts = {path: count_statements(owner, context.engine, path) for path in list_paths}
    assert counts == expected_counts
    assert min(counts.values()) > 0
