import pytest

from tests.support.booking import CLIENT_PHONE, THURSDAY
from tests.support.owner import deliver_messages
from tests.support.payments import create_payment, enable_payouts
from vanward.messaging.gateways import DeliveryError
from vanward.messaging.models import Channel


def simulate_sms_outage(app, minutes):
    """Fail the first attempt of each queued text, then let `minutes` pass."""
    fakes = app.state.fakes
    fakes.message_log.errors_by_channel[Channel.SMS] = DeliveryError()
    deliver_messages(app)
    fakes.clock.advance(minutes=minutes)
    fakes.message_log.errors_by_channel.clear()


@pytest.mark.parametrize(("outage_min", "expected_count"), [(30, 1), (31, 0)])
def test_an_arrival_text_expires_after_30_minutes(app, owner, outage_min, expected_count):
    owner.update_job(owner.create_job(), status="en_route", notifyClient=True)

    simulate_sms_outage(app, outage_min)

    assert len(deliver_messages(app, CLIENT_PHONE)) == expected_count


def test_a_delayed_confirmation_is_sent(app, visitor):
    visitor.book("10:00", THURSDAY)

    simulate_sms_outage(app, minutes=120)

    assert len(deliver_messages(app, CLIENT_PHONE)) == 1


def test_a_delayed_confirmation_is_not_sent_once_the_job_is_canceled(app, owner, visitor):
    booking = visitor.book("10:00", THURSDAY)
    simulate_sms_outage(app, minutes=1)

    owner.update_job(booking, status="canceled", notifyClient=True)

    [text] = deliver_messages(app, CLIENT_PHONE)
    assert "is canceled" in text.body


def test_a_delayed_payment_link_is_not_sent_once_the_job_is_paid(app, owner):
    enable_payouts(owner)
    job = owner.create_job()
    create_payment(owner, job, method="link")
    simulate_sms_outage(app, minutes=1)

    create_payment(owner, job, method="cash")

    assert deliver_messages(app, CLIENT_PHONE) == []
