import pytest

from tests.support.owner import deliver_messages, read_json
from tests.support.payments import (
    CLIENT_EMAIL,
    CLIENT_PHONE,
    create_paid_payment,
    create_payment,
    get_payment,
    post_action,
    read_refusal,
)
from vanward.messaging.gateways import DeliveryError, PermanentDeliveryError
from vanward.messaging.models import Channel


def create_client_payment(owner, **client_fields):
    return create_paid_payment(owner, clientId=owner.create_client(**client_fields)["id"])


def test_acceptance_8_a_client_with_only_an_email_address_gets_the_receipt_there(app, owner):
    payment = create_client_payment(owner, phoneE164=None, email=CLIENT_EMAIL)

    [email] = deliver_messages(app, CLIENT_EMAIL)

    assert email.subject == "Receipt 0001 from Shine On Detailing"
    assert "$50.00" in email.html
    receipt = get_payment(owner, payment)["receipt"]
    assert (receipt["channel"], receipt["status"]) == ("email", "sent")


def test_a_client_without_contact_details_gets_no_receipt(owner):
    payment = create_client_payment(owner, phoneE164=None)

    assert payment["receipt"] is None
    assert read_refusal(post_action(owner, payment, "receipt")) == (409, "recipient_missing")


def test_receipts_are_numbered_in_the_order_of_payment(owner):
    create_payment(owner)
    payments = [create_paid_payment(owner), create_payment(owner, method="cash")]
    assert [payment["receiptNumber"] for payment in payments] == [1, 2]


def test_a_refused_text_falls_back_to_email(app, fakes, owner):
    fakes.message_log.errors_by_channel[Channel.SMS] = PermanentDeliveryError()
    payment = create_client_payment(owner, email=CLIENT_EMAIL)

    assert len(deliver_messages(app, CLIENT_EMAIL)) == 1
    assert get_payment(owner, payment)["receipt"]["to"] == CLIENT_EMAIL


def test_a_refused_text_without_an_email_address_shows_as_failed(app, fakes, owner):
    fakes.message_log.errors_by_channel[Channel.SMS] = PermanentDeliveryError()
    payment = create_client_payment(owner)

    deliver_messages(app)

    assert get_payment(owner, payment)["receipt"]["status"] == "failed"


@pytest.mark.parametrize(("channel", "phone"), [(Channel.SMS, CLIENT_PHONE), (Channel.EMAIL, None)])
def test_a_receipt_is_sent_after_an_outage(app, fakes, clock, owner, channel, phone):
    fakes.message_log.errors_by_channel[channel] = DeliveryError()
    payment = create_client_payment(owner, phoneE164=phone, email=CLIENT_EMAIL)
    deliver_messages(app)
    assert get_payment(owner, payment)["receipt"]["isDelayed"]

    fakes.message_log.errors_by_channel.clear()
    clock.advance(minutes=1)

    assert len(deliver_messages(app, phone or CLIENT_EMAIL)) == 1
    assert get_payment(owner, payment)["receipt"]["status"] == "sent"


def test_the_delivery_of_a_link_reaches_the_phone(app, owner, job):
    create_payment(owner, job, method="link")
    revision = read_json(owner.get("/sync"))["revision"]

    deliver_messages(app)

    [synced] = read_json(owner.get("/sync", params={"since": revision}))["payments"]
    assert synced["linkDelivery"]["status"] == "sent"


def test_a_sent_receipt_can_be_resent(app, owner):
    payment = create_client_payment(owner)
    deliver_messages(app)

    post_action(owner, payment, "receipt")

    assert len(deliver_messages(app, CLIENT_PHONE)) == 2


def test_resending_a_waiting_receipt_does_not_duplicate_it(app, owner):
    post_action(owner, create_client_payment(owner), "receipt")
    assert len(deliver_messages(app, CLIENT_PHONE)) == 1


def test_a_receipt_can_be_sent_to_a_typed_number(app, owner):
    post_action(owner, create_paid_payment(owner), "receipt", phone="(212) 555-0199")
    assert len(deliver_messages(app, "+12125550199")) == 1


def test_an_unconfirmed_charge_has_no_receipt_to_send(owner, job):
    response = post_action(owner, create_payment(owner, job), "receipt")
    assert read_refusal(response) == (409, "payment_state_changed")


def test_a_receipt_is_written_in_the_language_of_the_business(app, owner):
    owner.update_business(language="es")
    create_client_payment(owner)
    assert "Tu recibo" in deliver_messages(app, CLIENT_PHONE)[0].body
