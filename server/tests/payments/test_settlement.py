from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.owner import deliver_messages, read_json
from tests.support.payments import (
    CLIENT_PHONE,
    build_charge,
    confirm_payment,
    create_paid_payment,
    create_payment,
    get_payment,
    read_refusal,
    refund_payment,
    send_notice,
)
from tests.support.stand_ins import format_instant, parse_local_time
from vanward.payments.provider import ChargeState
from vanward.payments.reconciliation import expire_charges, poll_charges


def test_a_notice_alone_does_not_mark_a_payment_paid(api, owner):
    payment = create_payment(owner)
    send_notice(api, payment)
    assert get_payment(owner, payment)["status"] == "pending"


def test_a_malformed_notice_is_ignored(api):
    assert api.post("/provider/notices", content=b"\xff{").status_code == 204


def test_simultaneous_notices_make_one_receipt(app, api, owner, job):
    payment = confirm_payment(owner, create_payment(owner, job), notify=False)

    with ThreadPoolExecutor(3) as executor:
        list(executor.map(lambda _: send_notice(api, payment), range(6)))

    assert len(deliver_messages(app, CLIENT_PHONE)) == 1
    assert get_payment(owner, payment)["receiptNumber"] == 1


def test_polling_finds_a_payment_whose_notice_was_lost(context, owner, job):
    confirm_payment(owner, create_payment(owner, job), notify=False)
    poll_charges(context)
    assert owner.get_job(job)["paymentState"] == "paid"


def test_a_poll_without_a_change_makes_no_revision(context, owner):
    create_payment(owner)
    revision = read_json(owner.get("/sync"))["revision"]

    poll_charges(context)

    assert read_json(owner.get("/sync"))["revision"] == revision


def test_polling_stops_once_the_charge_is_final(context, clock, owner, provider, caplog):
    create_paid_payment(owner)
    poll_charges(context)
    clock.advance(hours=1)
    provider.is_available = False

    poll_charges(context)

    assert not caplog.records


def test_a_charge_lasts_24_elapsed_hours_across_a_clock_change(clock, owner):
    clock.set_time(parse_local_time("15:00", "2027-03-13"))
    payment = create_payment(owner)

    clock.set_time(parse_local_time("15:59", "2027-03-14"))
    assert get_payment(owner, payment)["status"] == "pending"
    clock.advance(minutes=1)
    assert get_payment(owner, payment)["status"] == "expired"


@pytest.fixture
def late_payment(api, context, clock, provider, owner):
    """A charge that was submitted at 14:59 on its last day, and confirmed after it expired."""
    clock.set_time(parse_local_time("15:00", "2027-06-07"))
    payment = create_payment(owner, clientId=owner.create_client()["id"])
    clock.set_time(parse_local_time("14:59", "2027-06-08"))
    provider.submit_payment(payment["providerRef"], ChargeState.PROCESSING)
    clock.advance(minutes=1)
    expire_charges(context)
    clock.advance(minutes=1)
    send_notice(api, payment)
    return get_payment(owner, payment)


def test_a_confirmation_after_expiry_counts_at_the_time_of_payment(late_payment):
    assert late_payment["status"] == "succeeded"
    assert late_payment["paidAt"] == format_instant("14:59", "2027-06-08")


@pytest.mark.usefixtures("late_payment")
def test_a_confirmation_after_expiry_sends_the_receipt(app):
    assert len(deliver_messages(app, CLIENT_PHONE)) == 1


def test_a_late_payment_voids_the_charge_that_replaced_it(owner, job):
    first = create_payment(owner, job)
    replacement = create_payment(owner, job, amountCents=16000)

    confirm_payment(owner, first)

    assert get_payment(owner, replacement)["status"] == "canceled"


def test_a_late_payment_of_a_paid_job_is_reported_as_overpaid(app, owner, job):
    charge = create_payment(owner, job)
    create_payment(owner, job, method="cash", amountCents=10000)

    assert confirm_payment(owner, charge)["overpaidCents"] == 10000
    [push] = deliver_messages(app, owner.get_business()["ownerUserId"])
    assert "$100.00 more" in push.body


def test_refunding_an_overpayment_leaves_the_job_exactly_paid(owner, job):
    charge = create_payment(owner, job)
    create_payment(owner, job, method="cash", amountCents=10000)
    confirm_payment(owner, charge)

    assert refund_payment(owner, charge, 10000)["overpaidCents"] == 0
    job = owner.get_job(job)
    assert (job["paymentState"], job["paidCents"]) == ("paid", 18000)


def test_charging_more_than_the_price_on_purpose_is_no_overpayment(owner, job):
    assert create_paid_payment(owner, job, amountCents=20000)["overpaidCents"] == 0


def test_a_job_paid_in_part_stays_unpaid_whatever_the_tip(owner, job):
    create_paid_payment(owner, job, amountCents=17000, tipCents=3000)

    job = owner.get_job(job)
    assert (job["paymentState"], job["paidCents"]) == ("unpaid", 17000)


def test_a_declined_card_reaches_the_phone_and_leaves_the_charge_payable(owner):
    payment = create_payment(owner)
    revision = read_json(owner.get("/sync"))["revision"]

    owner.post(f"/dev/payments/{payment['id']}/decline")

    [synced] = read_json(owner.get("/sync", params={"since": revision}))["payments"]
    assert (synced["status"], synced["wasDeclined"]) == ("pending", True)


def test_a_failed_charge_leaves_the_job_unpaid_and_sends_no_receipt(app, owner, job):
    payment = create_payment(owner, job)

    owner.post(f"/dev/payments/{payment['id']}/fail")

    assert get_payment(owner, payment)["status"] == "failed"
    assert owner.get_job(job)["paymentState"] == "unpaid"
    assert deliver_messages(app, CLIENT_PHONE) == []


def test_a_provider_outage_keeps_the_current_charge(owner, job, provider):
    payment = create_payment(owner, job)
    provider.is_available = False

    response = owner.post("/payments", json=build_charge(job, amountCents=16000))

    assert read_refusal(response) == (503, "provider_unavailable")
    assert get_payment(owner, payment)["status"] == "pending"


def test_a_payment_made_during_an_outage_appears_afterwards(context, clock, owner, job, provider):
    payment = create_payment(owner, job)
    provider.is_available = False
    confirm_payment(owner, payment)
    poll_charges(context)

    provider.is_available = True
    clock.advance(seconds=2)
    poll_charges(context)

    assert get_payment(owner, payment)["status"] == "succeeded"


def test_a_charge_expires_during_an_outage(context, clock, owner, job, provider):
    create_payment(owner, job)
    provider.is_available = False
    clock.advance(hours=24)

    expire_charges(context)

    assert owner.get_job(job)["paymentState"] == "unpaid"
