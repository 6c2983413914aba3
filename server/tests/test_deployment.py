"""Follows docs/deployment.md with the production entry point and a real SMTP server."""

import re
import subprocess
import sys
from contextlib import closing

import pytest
from websockets.exceptions import ConnectionClosedError
from websockets.sync.client import connect

from benchmarks.production_server import (
    SERVER_DIRECTORY,
    build_environment,
    start_production_server,
)
from dev.databases import create_database_if_missing, drop_database
from tests.support.address_extracts import build_street
from tests.support.booking import CLIENT_EMAIL, get_manage_path
from tests.support.owner import read_json
from tests.support.production import complete_setup, get_future_day, sign_in_by_email
from tests.support.sockets import wait_until
from vanward.serving import MAX_WEBSOCKET_MESSAGE_BYTES
from vanward.settings import Settings

OWNER_EMAIL = "sam@example.com"
MESSAGE_TOO_BIG_CLOSE_CODE = 1009


def run_command(database_url, *arguments):
    environment = build_environment(DATABASE_URL=database_url)
    command = [sys.executable, "-m", "vanward", *arguments]
    subprocess.run(command, cwd=SERVER_DIRECTORY, env=environment, check=True)


@pytest.fixture(scope="module")
def production_url(database_url):
    url = f"{database_url}_deployment"
    create_database_if_missing(url)
    yield url
    drop_database(url)


@pytest.fixture(scope="module")
def server(production_url, tmp_path_factory):
    extract_path = tmp_path_factory.mktemp("regions") / "town.osm.pbf"
    build_street("Alder Road", ["40", "42", "44"]).write(extract_path)
    run_command(production_url, "migrate")
    options = ["--name=Fairview", "--country=US", "--timezone=America/Chicago"]
    run_command(production_url, "import-region", extract_path, *options)
    with start_production_server(production_url, worker_count=1) as server:
        yield server


@pytest.fixture(scope="module")
def owner(server):
    with closing(sign_in_by_email(server, OWNER_EMAIL)) as owner:
        yield owner


@pytest.fixture(scope="module")
def booking(production_url, server, owner):
    slug, service_id = complete_setup(owner)
    run_command(production_url, "set-plan", OWNER_EMAIL, "pro")
    with server.create_client() as visitor:
        assert visitor.get(f"/b/{slug}").is_success
        suggestions = visitor.get(f"/public/{slug}/addresses", params={"query": "44 Alder Road"})
        address = read_json(suggestions)["items"][0]
        day = get_future_day(0)
        query = {"serviceId": service_id, "lat": address["lat"], "lng": address["lng"]}
        slots = visitor.get(f"/public/{slug}/slots", params=query | {"from": day, "to": day})
        body = {
            "serviceId": service_id,
            "start": read_json(slots)["items"][0]["start"],
            "name": "Priya Nair",
            "email": CLIENT_EMAIL,
            "address": address,
        }
        return read_json(visitor.post(f"/public/{slug}/bookings", json=body))


def test_booking_is_confirmed_by_email(server, booking):
    [text] = wait_until(lambda: server.mailbox.list_texts(CLIENT_EMAIL))

    assert booking["manageUrl"] in text


def test_cash_payment_pays_the_booked_job(owner, booking):
    body = {"jobId": booking["id"], "amountCents": 5000, "method": "cash"}

    read_json(owner.post("/payments", json=body))

    assert read_json(owner.get(f"/jobs/{booking['id']}"))["paymentState"] == "paid"


def test_log_has_no_code_token_or_contact_detail(server, owner, booking):
    manage_path = get_manage_path(booking)
    code = re.search(r"\d{6}", server.mailbox.list_texts(OWNER_EMAIL)[0]).group()
    request_id = owner.get(manage_path).headers["X-Request-Id"]
    wait_until(lambda: request_id in server.log_path.read_text())

    log = re.sub(r"(pid|request)=\w+", "", server.log_path.read_text())

    private_values = [code, owner.token, manage_path, "example.com", "Priya", "Alder"]
    assert [value for value in private_values if value in log] == []


def test_oversized_websocket_message_closes_the_connection(server):
    with connect(f"{server.url.replace('http', 'ws')}/live", proxy=None) as websocket:
        websocket.send("x" * (MAX_WEBSOCKET_MESSAGE_BYTES + 1))
        with pytest.raises(ConnectionClosedError) as closure:
            websocket.recv()

    assert closure.value.rcvd.code == MESSAGE_TOO_BIG_CLOSE_CODE


def test_every_setting_is_documented():
    page = (SERVER_DIRECTORY.parent / "docs/deployment.md").read_text()

    assert [name for name in Settings.model_fields if f"`{name.upper()}`" not in page] == []
