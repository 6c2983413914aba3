"""While a gateway does not answer, everything else works, and its own work resumes afterwards."""

import socket
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from threading import Event

import pytest

from tests.support.booking import CLIENT_EMAIL
from tests.support.owner import read_json
from tests.support.payments import build_charge, enable_payouts
from tests.support.sockets import WAIT_TIMEOUT_SECONDS, wait_until
from vanward.messaging.gateways import DeliveryError, Email
from vanward.messaging.kannel import KannelSmsGateway
from vanward.messaging.models import Channel
from vanward.messaging.smtp import SmtpMailGateway
from vanward.web.routing import ISOLATED_CONCURRENCY

pytestmark = pytest.mark.faults

GATEWAY_NAMES = {Channel.SMS: "sms", Channel.EMAIL: "mail", Channel.PUSH: "push"}


@pytest.fixture
def stall_gateway(context, monkeypatch):
    """A context manager in which calls of a gateway's method block. It yields those calls."""
    # A request that is queued behind the stall must outlast it on any machine.
    monkeypatch.setattr("vanward.web.routing.QUEUE_TIMEOUT_SECONDS", 2 * WAIT_TIMEOUT_SECONDS)

    @contextmanager
    def stall_method(gateway_name, method_name):
        gateway = getattr(context.gateways, gateway_name)
        method = getattr(gateway, method_name)
        resume_event, calls = Event(), []

        def call_after_resuming(*arguments):
            calls.append(arguments)
            resume_event.wait(2 * WAIT_TIMEOUT_SECONDS)
            return method(*arguments)

        monkeypatch.setattr(gateway, method_name, call_after_resuming)
        try:
            yield calls
        finally:
            resume_event.set()

    return stall_method


@pytest.mark.parametrize("stalled_channel", list(Channel))
def test_stalled_channel_delays_only_its_own_messages(
    visitor, fakes, stall_gateway, stalled_channel
):
    def list_delivered_channels():
        return {message.channel for message in fakes.message_log.list_messages()}

    fakes.message_log.messages.clear()
    # Entering the client starts the background tasks.
    with visitor:
        with stall_gateway(GATEWAY_NAMES[stalled_channel], "send") as calls:
            visitor.book("10:00")
            visitor.book("12:00", name="Omar Haddad", phone=None, email=CLIENT_EMAIL)
            wait_until(lambda: calls)
            wait_until(lambda: list_delivered_channels() == set(Channel) - {stalled_channel})

        assert wait_until(lambda: stalled_channel in list_delivered_channels())


@pytest.mark.parametrize(
    ("gateway_name", "method_name", "path", "build_body"),
    [
        ("mail", "send", "/auth/code", lambda index: {"destination": f"new{index}@example.com"}),
        ("sms", "send", "/auth/code", lambda index: {"destination": f"+121255501{index:02}"}),
        ("payments", "create_charge", "/payments", lambda _: build_charge()),
        ("billing", "purchase", "/plan/purchase", lambda _: {}),
    ],
)
def test_requests_that_wait_for_a_gateway_block_no_calendar_write(
    owner, settings, stall_gateway, gateway_name, method_name, path, build_body
):
    enable_payouts(owner)
    request_count = 2 * settings.database_pool_size

    with owner, ThreadPoolExecutor(request_count) as executor:
        with stall_gateway(gateway_name, method_name) as calls:
            futures = [
                executor.submit(owner.post, path, json=build_body(index))
                for index in range(request_count)
            ]
            wait_until(lambda: len(calls) >= ISOLATED_CONCURRENCY)

            assert owner.create_job()["status"] == "scheduled"

        assert all(future.result().is_success for future in futures)


def test_stalled_provider_blocks_no_cash_payment(owner, stall_gateway):
    enable_payouts(owner)

    with (
        owner,
        ThreadPoolExecutor() as executor,
        stall_gateway("payments", "create_charge") as calls,
    ):
        for _ in range(ISOLATED_CONCURRENCY):
            executor.submit(owner.post, "/payments", json=build_charge())
        wait_until(lambda: len(calls) >= ISOLATED_CONCURRENCY)

        payment = read_json(owner.post("/payments", json=build_charge(method="cash")))

    assert payment["status"] == "succeeded"


@pytest.fixture
def silent_port(monkeypatch):
    """A port that accepts connections and never answers."""
    for module_name in ("smtp", "kannel"):
        monkeypatch.setattr(f"vanward.messaging.{module_name}.GATEWAY_TIMEOUT_SECONDS", 0.1)
    with socket.create_server(("127.0.0.1", 0)) as listener:
        yield listener.getsockname()[1]


def test_silent_smtp_server_times_out(silent_port):
    gateway = SmtpMailGateway(f"smtp://127.0.0.1:{silent_port}", "hello@vanward.example")

    with pytest.raises(DeliveryError, match="Timeout"):
        gateway.send(Email(CLIENT_EMAIL, "Subject", "Text", None))


def test_silent_kannel_times_out(silent_port):
    gateway = KannelSmsGateway(f"http://127.0.0.1:{silent_port}", "user", "password", "Vanward")

    with pytest.raises(DeliveryError, match="Timeout"):
        gateway.send("+12125550142", "Text")
