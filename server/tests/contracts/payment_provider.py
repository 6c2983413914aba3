"""What every PaymentProvider must do. docs/adapters.md shows how to run it for an adapter."""

from dataclasses import replace
from typing import Protocol

import pytest

from vanward.database import generate_id
from vanward.i18n.translation import Language
from vanward.payments.provider import (
    ChargeRequest,
    ChargeState,
    PayoutAccountRequest,
    ProviderError,
    RefundLimitError,
)


class ProviderSandbox(Protocol):
    """Acts as the client and the bank. Each method returns once the provider shows its effect."""

    def create_enabled_account(self) -> str:
        """Return the id of an account that can take USD charges."""

    def pay_charge(self, charge) -> None: ...

    def decline_charge(self, charge) -> None: ...

    def get_charge_notice(self, charge) -> tuple[dict[str, str], bytes]:
        """Return the headers and body of a webhook request about `charge`."""


class PaymentProviderContract:
    """Subclass this with the fixtures `provider` and `sandbox`."""

    @pytest.fixture
    def charge_request(self, sandbox):
        return ChargeRequest(
            idempotency_key=generate_id(),
            account_id=sandbox.create_enabled_account(),
            total_cents=5000,
            currency="USD",
            description="Shine On Detailing",
            language=Language.ENGLISH,
            return_url="https://vanward.example/p/token/return",
        )

    @pytest.fixture
    def charge(self, provider, charge_request):
        return provider.create_charge(charge_request)

    @pytest.fixture
    def paid_charge(self, sandbox, charge):
        sandbox.pay_charge(charge)
        return charge

    @pytest.fixture
    def account_request(self):
        return PayoutAccountRequest(generate_id(), "Shine On", "US", "https://vanward.example/")

    def test_a_new_charge_is_pending_and_has_a_checkout_page(self, provider, charge):
        current = provider.get_status(charge.ref)

        assert (current.state, current.total_cents) == (ChargeState.PENDING, 5000)
        assert current.checkout_url.startswith("http")

    def test_a_repeated_key_returns_the_same_charge(self, provider, charge_request, charge):
        assert provider.create_charge(charge_request).ref == charge.ref

    def test_another_key_creates_another_charge(self, provider, charge_request, charge):
        other_request = replace(charge_request, idempotency_key=generate_id())
        assert provider.create_charge(other_request).ref != charge.ref

    def test_a_paid_charge_reports_when_it_was_paid(self, provider, paid_charge):
        current = provider.get_status(paid_charge.ref)

        assert current.state is ChargeState.SUCCEEDED
        assert current.paid_at.tzinfo is not None

    def test_a_declined_charge_stays_pending(self, provider, sandbox, charge):
        sandbox.decline_charge(charge)

        current = provider.get_status(charge.ref)
        assert (current.state, current.was_declined) == (ChargeState.PENDING, True)

    def test_a_canceled_charge_cannot_be_paid(self, provider, sandbox, charge):
        provider.cancel_charge(charge.ref)
        sandbox.pay_charge(charge)
        assert provider.get_status(charge.ref).state is ChargeState.CANCELED

    def test_canceling_twice_succeeds(self, provider, charge):
        provider.cancel_charge(charge.ref)
        assert provider.cancel_charge(charge.ref).state is ChargeState.CANCELED

    def test_canceling_a_paid_charge_reports_it_as_paid(self, provider, paid_charge):
        assert provider.cancel_charge(paid_charge.ref).state is ChargeState.SUCCEEDED

    def test_refunds_accumulate(self, provider, paid_charge):
        provider.refund_charge(paid_charge.ref, 2000, generate_id())
        current = provider.refund_charge(paid_charge.ref, 3000, generate_id())
        assert (current.state, current.refunded_cents) == (ChargeState.SUCCEEDED, 5000)

    def test_a_repeated_key_refunds_once(self, provider, paid_charge):
        key = generate_id()
        provider.refund_charge(paid_charge.ref, 5000, key)
        assert provider.refund_charge(paid_charge.ref, 5000, key).refunded_cents == 5000

    def test_refunds_cannot_exceed_the_charge(self, provider, paid_charge):
        provider.refund_charge(paid_charge.ref, 2000, generate_id())
        with pytest.raises(RefundLimitError):
            provider.refund_charge(paid_charge.ref, 3001, generate_id())

    def test_an_unknown_charge_raises_provider_error(self, provider):
        with pytest.raises(ProviderError):
            provider.get_status("unknown")

    def test_a_notice_names_its_charge(self, provider, sandbox, paid_charge):
        notice = provider.parse_notice(*sandbox.get_charge_notice(paid_charge))
        assert notice.charge_ref == paid_charge.ref

    def test_a_malformed_notice_is_ignored(self, provider):
        assert provider.parse_notice({}, b"\xff") is None

    def test_a_new_account_needs_onboarding(self, provider, account_request):
        account = provider.get_payout_account(provider.create_payout_account(account_request).id)

        assert account.status == "not_started"
        assert account.onboarding_url.startswith("http")

    def test_a_repeated_key_returns_the_same_account(self, provider, account_request):
        account = provider.create_payout_account(account_request)
        assert provider.create_payout_account(account_request).id == account.id

    def test_a_new_account_has_no_payouts(self, provider, account_request):
        assert provider.list_payouts(provider.create_payout_account(account_request).id) == []
