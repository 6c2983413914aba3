import pytest

from tests.support.owner import read_json
from tests.support.payments import create_payment, get_payment, post_action, read_refusal


def renew_charge(owner, payment):
    return read_json(post_action(owner, payment, "renew"))


def test_an_expired_charge_can_be_created_again(clock, owner, job):
    expired = create_payment(owner, job, tipCents=2700)
    clock.advance(hours=24)

    renewed = renew_charge(owner, expired)

    assert (renewed["status"], renewed["totalCents"]) == ("pending", 20700)
    assert renewed["url"] != expired["url"]
    assert get_payment(owner, expired)["status"] == "expired"


def test_a_charge_is_not_created_again_once_its_job_is_paid(owner, job):
    voided = create_payment(owner, job)
    create_payment(owner, job, method="cash")

    assert read_refusal(post_action(owner, voided, "renew")) == (409, "job_already_paid")


def test_a_charge_created_again_after_a_part_payment_asks_for_the_balance(owner, job):
    voided = create_payment(owner, job)
    create_payment(owner, job, method="cash", amountCents=10000)

    assert renew_charge(owner, voided)["amountCents"] == 8000


@pytest.mark.parametrize("amount_cents", [5000, 20000])
def test_a_chosen_amount_is_kept_while_the_job_is_unchanged(clock, owner, job, amount_cents):
    expired = create_payment(owner, job, amountCents=amount_cents)
    clock.advance(hours=24)

    assert renew_charge(owner, expired)["amountCents"] == amount_cents


@pytest.mark.parametrize("price_cents", [9000, 25000])
def test_a_charge_created_again_asks_for_the_new_price_of_its_job(clock, owner, job, price_cents):
    expired = create_payment(owner, job)
    clock.advance(hours=24)
    owner.update_job(job, priceCents=price_cents)

    assert renew_charge(owner, expired)["amountCents"] == price_cents


def test_a_charge_created_again_for_another_amount_drops_the_tip(owner, job):
    voided = create_payment(owner, job, tipCents=2700)
    owner.update_job(job, priceCents=9000)

    assert renew_charge(owner, voided)["tipCents"] == 0


def test_a_charge_of_a_job_without_a_price_is_created_again_unchanged(clock, owner):
    expired = create_payment(owner, owner.create_job(priceCents=0), amountCents=20000)
    clock.advance(hours=24)

    assert renew_charge(owner, expired)["amountCents"] == 20000
