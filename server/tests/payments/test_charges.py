from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.owner import create_owner, deliver_messages, read_json
from tests.support.payments import (
    CLIENT_PHONE,
    build_charge,
    confirm_payment,
    create_paid_payment,
    create_payment,
    enable_payouts,
    fail_idempotent_commits,
    get_payment,
    list_provider_charges,
    post_action,
    read_refusal,
)
from vanward.payments.reconciliation import poll_charges

KEY = {"Idempotency-Key": "first"}


def test_acceptance_7_paying_the_qr_code_marks_the_job_paid_and_texts_a_receipt(
    app, api, owner, job
):
    owner.update_job(job, status="completed")
    payment = create_payment(owner, job)

    checkout = api.post(payment["url"])
    receipt_page = api.post(checkout.url, data={"card_number": "4242 4242 4242 4242"})

    assert "Paid" in receipt_page.text
    assert get_payment(owner, payment)["status"] == "succeeded"
    assert owner.get_job(job)["paymentState"] == "paid"
    [receipt] = deliver_messages(app, CLIENT_PHONE)
    assert payment["url"] in receipt.body


def test_a_charge_needs_payouts(app):
    response = create_owner(app).post("/payments", json=build_charge())
    assert read_refusal(response) == (409, "payouts_not_enabled")


def test_a_total_out_of_range_is_refused_with_the_limits(owner):
    response = owner.post("/payments", json=build_charge(amountCents=1_000_000, tipCents=1))

    assert read_refusal(response) == (422, "amount_out_of_range")
    assert response.json()["params"] == {"minCents": 50, "maxCents": 1_000_000}


def test_a_currency_without_decimals_reaches_the_provider_and_receipt_unscaled(app, api, owner):
    owner.update_business(currency="JPY")
    payment = create_paid_payment(owner, amountCents=8000, clientId=owner.create_client()["id"])

    assert [charge.total_cents for charge in list_provider_charges(owner)] == [8000]
    assert "¥8,000" in deliver_messages(app, CLIENT_PHONE)[0].body
    assert "¥8,000" in api.get(payment["url"]).text


def test_a_fraction_of_the_minor_unit_is_refused(owner):
    response = owner.post("/payments", json=build_charge(amountCents=80.5))
    assert read_refusal(response) == (422, "invalid_request")


def test_the_first_payment_locks_the_currency(owner):
    create_payment(owner)
    response = owner.patch("/business", json={"currency": "EUR"})
    assert read_refusal(response) == (409, "currency_locked")


def test_a_retry_after_a_lost_reply_makes_one_payment_one_charge_and_one_text(app, owner):
    body = build_charge(method="link", clientId=owner.create_client()["id"])

    first, second = (read_json(owner.post("/payments", json=body, headers=KEY)) for _ in range(2))

    assert first["url"] == second["url"]
    assert len(read_json(owner.get("/payments"))["items"]) == 1
    assert len(list_provider_charges(owner)) == 1
    assert len(deliver_messages(app, CLIENT_PHONE)) == 1


def test_a_retry_after_a_failed_commit_reuses_the_provider_charge(api, owner):
    with fail_idempotent_commits():
        assert owner.post("/payments", json=build_charge(), headers=KEY).status_code == 503

    payment = read_json(owner.post("/payments", json=build_charge(), headers=KEY))

    [charge] = list_provider_charges(owner)
    assert charge.ref == payment["providerRef"]
    assert f"{payment['url']}/return" in api.get(charge.checkout_url).text


def test_a_retry_with_an_edited_amount_does_not_reuse_the_provider_charge(owner, provider):
    with fail_idempotent_commits():
        owner.post("/payments", json=build_charge(amountCents=5000), headers=KEY)

    payment = read_json(owner.post("/payments", json=build_charge(amountCents=6000), headers=KEY))

    assert provider.get_status(payment["providerRef"]).total_cents == 6000


def test_equal_ids_of_two_businesses_are_separate_charges(app, owner):
    other_owner = create_owner(app)
    enable_payouts(other_owner)
    payment = create_payment(owner, id="same")
    other_payment = create_payment(other_owner, id="same")

    confirm_payment(owner, payment)

    assert payment["url"] != other_payment["url"]
    assert payment["providerRef"] != other_payment["providerRef"]
    assert get_payment(other_owner, other_payment)["status"] == "pending"


def test_another_business_cannot_charge_a_job(app, job):
    response = create_owner(app).post("/payments", json=build_charge(job, method="cash"))
    assert read_refusal(response) == (404, "job_not_found")


def test_the_qr_code_and_the_link_of_one_amount_share_a_url(app, owner, job):
    qr_payment = create_payment(owner, job)
    link_payment = create_payment(owner, job, method="link")

    assert link_payment["url"] == qr_payment["url"]
    assert qr_payment["url"] in deliver_messages(app, CLIENT_PHONE)[0].body


def test_simultaneous_charges_of_a_job_leave_one_pending(owner, job):
    with ThreadPoolExecutor(3) as executor:
        list(
            executor.map(lambda cents: create_payment(owner, job, amountCents=cents), [60, 70, 80])
        )

    statuses = [payment["status"] for payment in read_json(owner.get("/payments"))["items"]]
    assert sorted(statuses) == ["canceled", "canceled", "pending"]


def test_a_replaced_link_cannot_be_paid(api, owner, job):
    first = create_payment(owner, job, method="link")
    second = create_payment(owner, job, method="link", amountCents=16000)

    assert "no longer valid" in api.post(first["url"]).text
    assert get_payment(owner, first)["status"] == "canceled"
    assert get_payment(owner, second)["status"] == "pending"


def test_a_voided_charge_is_canceled_at_the_provider(context, owner, provider):
    payment = create_payment(owner)
    post_action(owner, payment, "cancel")

    poll_charges(context)

    assert provider.get_status(payment["providerRef"]).state == "canceled"


@pytest.mark.parametrize("patch", [{"status": "canceled"}, {"priceCents": 9000}])
def test_canceling_or_repricing_a_job_voids_its_charge(owner, job, patch):
    payment = create_payment(owner, job)

    assert owner.update_job(job, **patch)["paymentState"] == "unpaid"
    assert get_payment(owner, payment)["status"] == "canceled"


def test_completing_a_job_keeps_its_charge(owner, job):
    create_payment(owner, job)
    assert owner.update_job(job, status="completed")["paymentState"] == "pending"


def test_a_canceled_job_cannot_be_charged(owner, job):
    owner.update_job(job, status="canceled")
    response = owner.post("/payments", json=build_charge(job))
    assert read_refusal(response) == (409, "job_not_chargeable")


def test_a_link_for_a_client_without_a_phone_is_created_but_not_sent(owner):
    payment = create_payment(owner, method="link")

    assert (payment["status"], payment["linkDelivery"]) == ("pending", None)
    assert read_refusal(post_action(owner, payment, "link")) == (409, "recipient_missing")


def test_a_pending_charge_is_not_reused_while_payouts_are_not_enabled(owner, job):
    create_payment(owner, job)
    owner.put("/dev/payouts", json={"status": "failed"})

    response = owner.post("/payments", json=build_charge(job, method="link"))

    assert read_refusal(response) == (409, "payouts_not_enabled")


@pytest.mark.parametrize("action", ["undo", "cancel", "renew", "link"])
def test_a_card_payment_cannot_be_reopened(owner, action):
    response = post_action(owner, create_paid_payment(owner), action)
    assert read_refusal(response) == (409, "payment_state_changed")
