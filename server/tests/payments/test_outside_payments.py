from tests.support.owner import create_owner, deliver_messages, read_json
from tests.support.payments import (
    CLIENT_PHONE,
    create_payment,
    get_payment,
    post_action,
)


def test_cash_needs_no_payouts(app):
    assert create_payment(create_owner(app), method="cash")["status"] == "succeeded"


def test_cash_voids_the_pending_charge_and_pays_the_job(owner, job):
    charge = create_payment(owner, job)

    create_payment(owner, job, method="cash")

    assert get_payment(owner, charge)["status"] == "canceled"
    assert owner.get_job(job)["paymentState"] == "paid"


def test_cash_sends_no_receipt(app, owner, job):
    create_payment(owner, job, method="cash")
    assert deliver_messages(app, CLIENT_PHONE) == []


def test_undoing_cash_makes_the_job_unpaid(owner, job):
    read_json(post_action(owner, create_payment(owner, job, method="cash"), "undo"))

    job = owner.get_job(job)
    assert (job["paymentState"], job["paidCents"]) == ("unpaid", 0)
