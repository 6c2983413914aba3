"""The production server with two workers, on a PostgreSQL cluster of its own."""

import json
from contextlib import suppress

import psutil
import pytest
from websockets.exceptions import ConnectionClosed
from websockets.sync.client import connect

from tests.support.sockets import WAIT_TIMEOUT_SECONDS, wait_until

pytestmark = pytest.mark.faults

MAX_KILL_COUNT = 5


def assert_each_acknowledged_write_exists_once(writer):
    rows = writer.send_until_answered("GET", "/sync")
    assert sorted(job["id"] for job in rows["jobs"]) == sorted(writer.job_ids)
    assert sorted(payment["id"] for payment in rows["payments"]) == sorted(writer.payment_ids)
    card_refs = [payment["providerRef"] for payment in rows["payments"] if payment["providerRef"]]
    assert sorted(writer.list_provider_refs()) == sorted(card_refs)


def receive_revision(websocket):
    return json.loads(websocket.recv(WAIT_TIMEOUT_SECONDS))["revision"]


def find_busiest_worker(server):
    workers = [psutil.Process(pid) for pid in server.list_worker_ids() if psutil.pid_exists(pid)]
    port = int(server.url.rpartition(":")[2])
    return max(
        workers,
        key=lambda worker: sum(item.laddr.port == port for item in worker.net_connections()),
    )


def test_killed_worker_loses_no_write_and_is_replaced(server, writer):
    # A kill can fall between two requests, and then proves nothing.
    for _ in range(MAX_KILL_COUNT):
        started_worker_count = len(server.list_worker_ids())
        with writer.write_continuously():
            find_busiest_worker(server).kill()
        server.wait_for_workers(started_worker_count + 1)
        if writer.failed_attempt_count:
            break

    assert writer.failed_attempt_count > 0
    assert_each_acknowledged_write_exists_once(writer)


def test_database_crash_loses_no_write(cluster, writer):
    with writer.write_continuously():
        cluster.stop_immediately()
        try:
            wait_until(lambda: writer.failed_attempt_count)
        finally:
            cluster.start()

    assert_each_acknowledged_write_exists_once(writer)


def test_messages_are_delivered_after_a_database_crash(cluster, server, writer):
    cluster.stop_immediately()
    cluster.start()

    writer.book_and_charge()

    assert wait_until(lambda: server.mailbox.list_texts(f"client0.{writer.email}"))


def test_phone_receives_revisions_after_a_database_crash(cluster, server, writer):
    cluster.stop_immediately()
    cluster.start()

    def watch_next_write():
        """Return False when the server asks the phone to connect again, as the app then does."""
        live_url = f"{server.url.replace('http', 'ws')}/live"
        with suppress(ConnectionClosed), connect(live_url, proxy=None) as websocket:
            websocket.send(writer.owner.token)
            first_revision = receive_revision(websocket)
            writer.book_and_charge()
            return wait_until(lambda: receive_revision(websocket) > first_revision)
        return False

    assert wait_until(watch_next_write)
