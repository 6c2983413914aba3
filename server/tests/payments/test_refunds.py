from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.owner import read_json
from tests.support.payments import (
    create_paid_payment,
    create_payment,
    fail_idempotent_commits,
    get_payment,
    post_action,
    read_refusal,
    refund_payment,
    send_notice,
)
from vanward.payments.reconciliation import poll_charges

KEY = {"Idempotency-Key": "refund"}


def test_a_full_refund_marks_the_payment_and_the_job_refunded(owner, job):
    payment = create_paid_payment(owner, job, tipCents=2700)

    assert refund_payment(owner, payment, 20700)["status"] == "refunded"
    assert owner.get_job(job)["paymentState"] == "refunded"


def test_a_partial_refund_does_not_make_the_job_unpaid(owner, job):
    payment = refund_payment(owner, create_paid_payment(owner, job), 2000)

    assert (payment["status"], payment["refundedCents"]) == ("succeeded", 2000)
    assert owner.get_job(job)["paymentState"] == "paid"


@pytest.mark.parametrize("method", ["qr", "cash"])
def test_simultaneous_refunds_never_exceed_the_payment(owner, method):
    payment = create_payment(owner, method=method, amountCents=5000)
    owner.post(f"/dev/payments/{payment['id']}/confirm")

    def request_refund(key):
        return post_action(owner, payment, "refunds", {"Idempotency-Key": key}, amountCents=2000)

    with ThreadPoolExecutor(3) as executor:
        status_codes = [response.status_code for response in executor.map(request_refund, "abc")]

    assert sorted(status_codes) == [200, 200, 409]
    assert get_payment(owner, payment)["refundedCents"] == 4000


def test_an_unpaid_charge_cannot_be_refunded(owner):
    response = post_action(owner, create_payment(owner), "refunds", amountCents=100)
    assert read_refusal(response) == (409, "payment_state_changed")


def test_a_refund_retried_after_a_failed_commit_and_a_notice_is_made_once(api, owner, provider):
    payment = create_paid_payment(owner)
    with fail_idempotent_commits():
        assert post_action(owner, payment, "refunds", KEY, amountCents=2000).status_code == 503
    send_notice(api, payment)

    refunded = read_json(post_action(owner, payment, "refunds", KEY, amountCents=2000))

    assert refunded["refundedCents"] == 2000
    assert provider.get_status(payment["providerRef"]).refunded_cents == 2000


def test_polling_finds_a_refund_whose_request_failed(context, clock, owner):
    payment = create_paid_payment(owner)
    poll_charges(context)
    with fail_idempotent_commits():
        post_action(owner, payment, "refunds", KEY, amountCents=2000)

    clock.advance(minutes=1)
    poll_charges(context)

    assert get_payment(owner, payment)["refundedCents"] == 2000


def test_a_refund_made_at_the_provider_is_recorded(api, owner, provider):
    payment = create_paid_payment(owner)
    provider.refund_charge(payment["providerRef"], 5000, payment["id"])

    send_notice(api, payment)

    assert get_payment(owner, payment)["status"] == "refunded"
