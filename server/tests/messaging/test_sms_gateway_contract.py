"""What every SmsGateway must do. To test another adapter, add a harness to `harness`."""

import itertools

import pytest

from benchmarks.ports import find_free_port
from dev.fake_messaging import FakeSmsGateway, MessageLog
from tests.support.sockets import wait_until
from vanward.messaging.gateways import DeliveryError, PermanentDeliveryError
from vanward.messaging.models import Channel

phone_numbers = (f"+1212555{number:04}" for number in itertools.count(200))


class FakeHarness:
    def __init__(self):
        self.log = MessageLog()
        self.gateway = FakeSmsGateway(self.log)

    def read_text(self, phone_e164):
        return "".join(message.body for message in self.log.list_messages(phone_e164))

    def simulate_outage(self):
        self.log.errors_by_channel[Channel.SMS] = DeliveryError("the gateway is down")


class KannelHarness:
    def __init__(self, kannel):
        self.kannel = kannel
        self.gateway = kannel.create_gateway()
        self.read_text = kannel.read_text

    def simulate_outage(self):
        self.gateway = self.kannel.create_gateway(port=find_free_port())


@pytest.fixture(params=["fake", pytest.param("kannel", marks=pytest.mark.kannel)])
def harness(request):
    if request.param == "kannel":
        return KannelHarness(request.getfixturevalue("kannel"))
    return FakeHarness()


@pytest.mark.parametrize(
    "body",
    [
        "Wash & wax: 100% + tax? https://example.com/m/a_b-c#d=e",
        "Tu reserva del sábado está confirmada, señor Núñez",
        "A long text is sent in parts that the phone joins. " * 5 + "End.",
    ],
    ids=["url characters", "accents", "several parts"],
)
def test_the_text_arrives_unchanged(harness, body):
    phone_e164 = next(phone_numbers)

    harness.gateway.send(phone_e164, body)

    wait_until(lambda: len(harness.read_text(phone_e164)) >= len(body))
    assert harness.read_text(phone_e164) == body


def test_an_outage_can_be_retried(harness):
    harness.simulate_outage()

    with pytest.raises(DeliveryError) as raised:
        harness.gateway.send(next(phone_numbers), "Hello")

    assert not isinstance(raised.value, PermanentDeliveryError)


def test_an_error_names_no_recipient(harness):
    harness.simulate_outage()

    with pytest.raises(DeliveryError) as raised:
        harness.gateway.send(next(phone_numbers), "Hello")

    assert "555" not in str(raised.value)
