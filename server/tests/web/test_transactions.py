import asyncio
from concurrent.futures import ThreadPoolExecutor
from contextlib import ExitStack

import httpx2
import pytest
from sqlalchemy import event, func, select
from sqlalchemy.exc import OperationalError

from dev.databases import connect_to_cluster
from tests.support.sockets import WAIT_TIMEOUT_SECONDS
from vanward.businesses.locking import lock_business
from vanward.businesses.models import BookingSlug, Business
from vanward.clients.models import Client
from vanward.database import enable_autocommit


def test_failed_commit_is_not_answered_with_success(context, owner):
    @event.listens_for(context.session_factory, "before_commit", once=True)
    def fail_commit(session):
        raise OperationalError("COMMIT", None, ConnectionError())

    response = owner.post("/clients", json={"name": "Priya"})

    assert response.status_code == 503
    assert owner.get("/clients").json()["items"] == []


def test_connection_returns_to_the_pool_without_autocommit(context):
    with context.session_factory() as session:
        enable_autocommit(session)
        driver_connection = session.connection().connection.driver_connection
        assert driver_connection.autocommit

    assert not driver_connection.autocommit


def test_request_succeeds_after_the_database_closes_the_pooled_connections(context, owner):
    with ExitStack() as stack:
        connection_count = context.engine.pool.checkedin()
        connections = [
            stack.enter_context(context.engine.connect()) for _ in range(connection_count)
        ]
        backend_ids = [item.scalar(select(func.pg_backend_pid())) for item in connections]
    with connect_to_cluster(context.settings.database_url) as connection:
        # With a timeout, the function waits until the backend has exited.
        results = connection.execute(
            "SELECT pg_terminate_backend(pid, %s) FROM unnest(%s::int[]) AS pid",
            [WAIT_TIMEOUT_SECONDS * 1000, backend_ids],
        )
        assert set(results) == {(True,)}

    assert owner.get("/clients").status_code == 200


def test_business_lock_does_not_wait_for_a_foreign_key_check(context, owner):
    with context.session_factory() as inserting_session:
        inserting_session.add(BookingSlug(slug="uncommitted", business_id=owner.business_id))
        inserting_session.flush()

        assert owner.post("/clients", json={"name": "Priya"}).status_code == 201


def test_write_times_out_while_the_business_is_locked(context, owner):
    with context.session_factory() as locking_session:
        lock_business(locking_session, owner.business_id)

        response = owner.post("/clients", json={"name": "Priya"})

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


def test_change_without_the_business_lock_is_rejected(context, owner):
    owner.create_client()

    with context.session_factory() as session:
        session.scalars(select(Client)).one().name = "Unlocked"
        with pytest.raises(RuntimeError, match="lock_business"):
            session.flush()


def test_concurrent_writes_get_consecutive_revisions(context, owner):
    def increment_revision(_):
        with context.session_factory.begin() as session:
            return lock_business(session, owner.business_id).revision

    with context.session_factory() as session:
        first_revision = session.get_one(Business, owner.business_id).revision + 1
    with ThreadPoolExecutor(8) as executor:
        revisions = sorted(executor.map(increment_revision, range(40)))

    assert revisions == list(range(first_revision, first_revision + 40))


def test_more_simultaneous_requests_than_connections_all_succeed(app, owner):
    async def send_requests():
        async with httpx2.AsyncClient(
            transport=httpx2.ASGITransport(app), base_url=owner.base_url, headers=owner.headers
        ) as client:
            return await asyncio.gather(*(client.get("/clients") for _ in range(100)))

    assert {response.status_code for response in asyncio.run(send_requests())} == {200}
