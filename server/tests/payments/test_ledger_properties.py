"""Runs random histories of one job's payments, and compares every view of the money."""

from hypothesis import Phase, settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    Bundle,
    RuleBasedStateMachine,
    initialize,
    invariant,
    rule,
    run_state_machine_as_test,
)

from dev.fake_provider import get_fake_provider
from tests.support.owner import create_owner, deliver_messages, read_json
from tests.support.payments import (
    CLIENT_PHONE,
    create_payment,
    enable_payouts,
    get_payment,
    list_earnings,
    list_provider_charges,
    post_action,
    send_notice,
)
from vanward.payments.models import Payment
from vanward.payments.provider import ChargeState
from vanward.payments.reconciliation import expire_charges, poll_charges
from vanward.payments.settlement import apply_charge

AMOUNTS = st.sampled_from([18000, 16000, 9000])
TIPS = st.sampled_from([0, 2700])
CARD_OUTCOMES = st.sampled_from(
    [ChargeState.SUCCEEDED, ChargeState.PROCESSING, ChargeState.PENDING]
)


class LedgerMachine(RuleBasedStateMachine):
    charges = Bundle("charges")

    def __init__(self, app):
        super().__init__()
        self.app = app
        self.context = app.state.context
        self.provider = get_fake_provider(self.context)
        self.owner = create_owner(app)
        enable_payouts(self.owner)
        self.job = self.owner.create_job()
        self.cash_cents = 0
        # Answers of the provider that can be applied again later, out of order.
        self.old_reports = []

    @initialize(target=charges)
    def create_first_charge(self):
        return create_payment(self.owner, self.job)

    @rule(target=charges, cents=AMOUNTS, tip=TIPS, method=st.sampled_from(["qr", "link"]))
    def create_charge(self, cents, tip, method):
        return create_payment(self.owner, self.job, amountCents=cents, tipCents=tip, method=method)

    @rule(cents=AMOUNTS, is_undone=st.booleans())
    def record_cash(self, cents, is_undone):
        payment = create_payment(self.owner, self.job, amountCents=cents, method="cash")
        if is_undone:
            read_json(post_action(self.owner, payment, "undo"))
        else:
            self.cash_cents += cents

    @rule(charge=charges, tip=st.sampled_from(["0", "15"]))
    def choose_tip(self, charge, tip):
        self.owner.post(charge["url"], data={"tip": tip}, follow_redirects=False)

    @rule(charge=charges, outcome=CARD_OUTCOMES, notice_count=st.integers(0, 2))
    def submit_card(self, charge, outcome, notice_count):
        charge = self.save_report(charge)
        self.provider.submit_payment(charge["providerRef"], outcome)
        for _ in range(notice_count):
            send_notice(self.owner, charge)

    @rule(charge=charges, cents=st.sampled_from([1000, 9000, 18000]))
    def refund_charge(self, charge, cents):
        self.save_report(charge)
        assert post_action(self.owner, charge, "refunds", amountCents=cents).status_code < 500

    @rule(index=st.integers(0, 20))
    def apply_old_report(self, index):
        if self.old_reports:
            payment_id, report = self.old_reports[index % len(self.old_reports)]
            with self.context.session_factory.begin() as session:
                payment = session.get_one(Payment, (self.owner.business_id, payment_id))
                apply_charge(session, self.context, payment, report)

    @rule(minutes=st.sampled_from([1, 24 * 60]))
    def run_tasks(self, minutes):
        self.context.clock.advance(minutes=minutes)
        expire_charges(self.context)
        poll_charges(self.context)

    def save_report(self, charge):
        charge = get_payment(self.owner, charge)
        self.old_reports.append((charge["id"], self.provider.get_status(charge["providerRef"])))
        return charge

    @invariant()
    def check_job_matches_its_payments(self):
        snapshot = read_json(self.owner.get("/sync"))
        [job] = snapshot["jobs"]
        paid = [payment for payment in snapshot["payments"] if payment["paidAt"]]
        statuses = [payment["status"] for payment in snapshot["payments"]]

        assert statuses.count("pending") <= 1
        assert job["paidCents"] == sum(
            max(payment["amountCents"] - payment["refundedCents"], 0) for payment in paid
        )
        if job["paidCents"] >= job["totalCents"]:
            assert job["paymentState"] == "paid"
        elif not paid:
            assert job["paymentState"] == ("pending" if "pending" in statuses else "unpaid")

    def teardown(self):
        self.run_tasks(minutes=10)
        payments = read_json(self.owner.get("/sync"))["payments"]
        self.check_totals_match_the_provider(payments)
        self.check_each_card_payment_has_one_receipt(payments)

    def check_totals_match_the_provider(self, payments):
        charges = list_provider_charges(self.owner)
        expected_cents = self.cash_cents + sum(
            charge.total_cents - charge.refunded_cents for charge in charges if charge.paid_at
        )
        days = list_earnings(self.owner, "2027-06-07", self.context.clock().date().isoformat())
        synced_cents = sum(
            payment["totalCents"] - sum(refund["amountCents"] for refund in payment["refunds"])
            for payment in payments
            if payment["paidAt"]
        )

        assert sum(day["totalCents"] for day in days) == expected_cents
        assert synced_cents == expected_cents
        assert {charge.ref for charge in charges if charge.state is ChargeState.PENDING} == {
            payment["providerRef"] for payment in payments if payment["status"] == "pending"
        }

    def check_each_card_payment_has_one_receipt(self, payments):
        texts = [message.body for message in deliver_messages(self.app, CLIENT_PHONE)]
        for payment in payments:
            receipt_count = sum(f"Your receipt: {payment['url']}" in text for text in texts)
            assert receipt_count == (1 if payment["paidAt"] and payment["providerRef"] else 0)


def test_home_earnings_the_job_and_the_provider_agree_after_any_history(app):
    run_state_machine_as_test(
        lambda: LedgerMachine(app),
        settings=settings(max_examples=6, stateful_step_count=20, phases=[Phase.generate]),
    )
