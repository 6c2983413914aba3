import pytest

from tests.support.owner import create_owner, read_json
from tests.support.payments import create_paid_payment, create_payment, refund_payment
from vanward.payments.payouts import poll_payout_accounts


def submit_onboarding(api, owner, outcome):
    onboarding_url = read_json(owner.post("/payouts/onboarding"))["onboardingUrl"]
    return api.post(onboarding_url, data={"outcome": outcome})


@pytest.mark.parametrize(
    ("outcome", "expected"),
    [
        ("approved", ("enabled", True)),
        ("review", ("in_review", False)),
        ("rejected", ("failed", False)),
    ],
)
def test_onboarding_sets_the_payouts_status(app, api, outcome, expected):
    owner = create_owner(app)

    assert "Go back to Vanward" in submit_onboarding(api, owner, outcome).text

    business = owner.get_business()
    assert (business["payoutsStatus"], business["payoutsEnabled"]) == expected


def test_polling_finds_the_end_of_a_review(app, api, context, clock):
    owner = create_owner(app)
    submit_onboarding(api, owner, "review")
    clock.advance(minutes=2)

    poll_payout_accounts(context)

    assert owner.get_business()["payoutsEnabled"]


def test_refreshing_before_onboarding_creates_no_account(app):
    account = read_json(create_owner(app).post("/payouts/refresh"))
    assert account == {"status": "not_started", "onboardingUrl": None}


def test_payouts_hold_card_payments_less_refunds(clock, owner):
    refund_payment(owner, create_paid_payment(owner, amountCents=5000), 1000)
    create_payment(owner, method="cash")
    clock.advance(days=2)
    create_paid_payment(owner, amountCents=700)

    payouts = read_json(owner.get("/payouts"))["items"]

    assert [(item["amountCents"], item["status"]) for item in payouts] == [
        (700, "pending"),
        (4000, "paid"),
    ]
