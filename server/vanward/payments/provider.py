"""The interface of the card processor. docs/adapters.md explains how to implement it."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from enum import StrEnum
from typing import Protocol

from vanward.businesses.models import PayoutsStatus
from vanward.errors import ConflictError, ErrorCode, UnavailableError
from vanward.i18n.translation import Language

CHARGE_LIFETIME = timedelta(hours=24)


class ProviderError(UnavailableError):
    """The provider failed or timed out. The operation may or may not have taken effect."""

    def __init__(self, message: str) -> None:
        super().__init__(ErrorCode.PROVIDER_UNAVAILABLE, message)


class RefundLimitError(ConflictError):
    def __init__(self, amount_cents: int) -> None:
        super().__init__(
            ErrorCode.REFUND_EXCEEDS_PAYMENT,
            f"amountCents={amount_cents} exceeds the part of the payment that is not refunded",
        )


class ChargeState(StrEnum):
    PENDING = "pending"
    # The client has submitted a payment whose result is not known yet.
    PROCESSING = "processing"
    SUCCEEDED = "succeeded"
    FAILED = "failed"
    EXPIRED = "expired"
    CANCELED = "canceled"


@dataclass(frozen=True)
class ChargeRequest:
    idempotency_key: str
    account_id: str
    # In the currency's minor unit, with tax and tip.
    total_cents: int
    currency: str
    description: str
    language: Language
    return_url: str


@dataclass(frozen=True)
class Charge:
    ref: str
    state: ChargeState
    total_cents: int
    # The provider's own page, which takes the card details.
    checkout_url: str
    # The latest attempt was declined. While the charge is pending, the client can try again.
    was_declined: bool = False
    paid_at: datetime | None = None
    # The sum of all refunds.
    refunded_cents: int = 0


@dataclass(frozen=True)
class PayoutAccountRequest:
    idempotency_key: str
    business_name: str
    country: str | None
    return_url: str


@dataclass(frozen=True)
class PayoutAccount:
    id: str
    status: PayoutsStatus
    onboarding_url: str


class PayoutState(StrEnum):
    PENDING = "pending"
    IN_TRANSIT = "in_transit"
    PAID = "paid"
    FAILED = "failed"


@dataclass(frozen=True)
class Payout:
    id: str
    amount_cents: int
    status: PayoutState
    arrival_date: date


@dataclass(frozen=True)
class Notice:
    """Names what changed at the provider. It is only a reason to ask for the current state."""

    charge_ref: str | None = None
    account_id: str | None = None


class PaymentProvider(Protocol):
    """Each method raises ProviderError when the provider cannot answer."""

    def create_charge(self, request: ChargeRequest) -> Charge:
        """Create a charge that is payable for CHARGE_LIFETIME, once for each idempotency key."""

    def get_status(self, charge_ref: str) -> Charge: ...

    def cancel_charge(self, charge_ref: str) -> Charge:
        """Make a pending charge unpayable. Return a charge in any other state unchanged."""

    def refund_charge(self, charge_ref: str, amount_cents: int, idempotency_key: str) -> Charge:
        """Refund once for each idempotency key, or raise RefundLimitError."""

    def create_payout_account(self, request: PayoutAccountRequest) -> PayoutAccount:
        """Create an account, once for each idempotency key."""

    def get_payout_account(self, account_id: str) -> PayoutAccount:
        """Return the account with an `onboarding_url` that is valid now."""

    def list_payouts(self, account_id: str) -> list[Payout]:
        """Return the recent payouts, newest first."""

    def parse_notice(self, headers: Mapping[str, str], body: bytes) -> Notice | None:
        """Decode a webhook request. Return None for an invalid or irrelevant one."""
