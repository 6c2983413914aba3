"""The interface of the app stores' billing. docs/adapters.md explains how to implement it."""

from dataclasses import dataclass
from datetime import datetime
from typing import Protocol

from vanward.businesses.models import Plan, PlanStatus
from vanward.errors import ConflictError, ErrorCode, UnavailableError


class BillingError(UnavailableError):
    """The store failed or timed out."""

    def __init__(self, message: str) -> None:
        super().__init__(ErrorCode.STORE_UNAVAILABLE, message)


class PurchaseDeclinedError(ConflictError):
    def __init__(self, message: str) -> None:
        super().__init__(ErrorCode.PURCHASE_DECLINED, message)


@dataclass(frozen=True)
class Entitlement:
    plan: Plan = Plan.FREE
    status: PlanStatus = PlanStatus.ACTIVE
    renews_at: datetime | None = None


@dataclass(frozen=True)
class MonthlyPrice:
    amount_cents: int
    currency: str


class BillingGateway(Protocol):
    """Each method raises BillingError when the store cannot answer.

    `purchase_token` is the store's proof of purchase, for an adapter that verifies one.
    """

    def get_price(self, country: str | None) -> MonthlyPrice: ...

    def get_entitlement(self, user_id: str) -> Entitlement:
        """Return the free plan for a user who has never subscribed."""

    def purchase(self, user_id: str, purchase_token: str | None) -> Entitlement:
        """Subscribe to pro, or raise PurchaseDeclinedError. A subscriber is not billed again."""

    def restore(self, user_id: str, purchase_token: str | None) -> Entitlement:
        """Attach an earlier purchase to the user, without billing."""
