import pytest

from tests.support.booking import CLIENT_PHONE, THURSDAY
from tests.support.owner import deliver_messages
from tests.support.payments import create_payment, enable_payouts
from tests.support.stand_ins import format_instant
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


@pytest.fixture
def first_job_of_series(app, owner):
    """The first job of a series that was moved, with the text about it waiting for a retry."""
    job = owner.create_job("10:00", repeat={"everyWeeks": 1, "jobCount": 3})
    owner.update_job(job, start=format_instant("14:00"), scope="this_and_later", notifyClient=True)
    simulate_sms_outage(app, minutes=0)
    return job


def list_texts_after_retries(app):
    deliver_messages(app)
    app.state.fakes.clock.advance(minutes=1)
    deliver_messages(app)
    app.state.fakes.clock.advance(minutes=1)
    return [text.body for text in deliver_messages(app, CLIENT_PHONE)]


def test_a_delayed_series_text_is_sent_before_one_about_its_first_job(
    app, clock, owner, first_job_of_series
):
    clock.advance(seconds=1)

    owner.update_job(first_job_of_series, status="canceled", notifyClient=True)

    series_text, job_text = list_texts_after_retries(app)
    assert "later repeat bookings have moved" in series_text
    assert "is canceled" in job_text


def test_a_delayed_series_text_is_replaced_by_a_later_one(app, clock, owner, first_job_of_series):
    clock.advance(seconds=1)

    owner.update_job(
        first_job_of_series, status="canceled", scope="this_and_later", notifyClient=True
    )

    [text] = list_texts_after_retries(app)
    assert "later repeat bookings are canceled" in text
