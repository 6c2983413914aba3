"""A BillingGateway whose purchases always succeed, except with DECLINED_PURCHASE_TOKEN."""

from datetime import timedelta

from sqlalchemy.orm import Session, sessionmaker

from dev.fake_tables import FakeSubscription
from vanward.billing.gateway import BillingError, Entitlement, MonthlyPrice, PurchaseDeclinedError
from vanward.businesses.models import Plan, PlanStatus
from vanward.clock import Clock
from vanward.context import AppContext

DECLINED_PURCHASE_TOKEN = "declined"
MONTHLY_PRICE = MonthlyPrice(amount_cents=1499, currency="USD")
BILLING_PERIOD = timedelta(days=30)


class FakeBillingGateway:
    def __init__(self, session_factory: sessionmaker[Session], clock: Clock) -> None:
        self.session_factory = session_factory
        self.clock = clock
        # While False, every call through the interface fails, as in an outage.
        self.is_available = True

    def get_price(self, country: str | None) -> MonthlyPrice:
        self.require_availability()
        return MONTHLY_PRICE

    def get_entitlement(self, user_id: str) -> Entitlement:
        self.require_availability()
        with self.session_factory() as session:
            row = session.get(FakeSubscription, user_id)
        if row is None:
            return Entitlement()
        if (row.plan, row.status) != (Plan.PRO, PlanStatus.ACTIVE):
            return Entitlement(row.plan, row.status)
        period_count = (self.clock() - row.started_at) // BILLING_PERIOD + 1
        return Entitlement(row.plan, row.status, row.started_at + period_count * BILLING_PERIOD)

    def purchase(self, user_id: str, purchase_token: str | None) -> Entitlement:
        is_subscribed = self.get_entitlement(user_id).renews_at is not None
        if purchase_token == DECLINED_PURCHASE_TOKEN:
            raise PurchaseDeclinedError(f"purchase_token={purchase_token} was declined")
        if not is_subscribed:
            self.set_subscription(user_id, Plan.PRO, PlanStatus.ACTIVE)
        return self.get_entitlement(user_id)

    def restore(self, user_id: str, purchase_token: str | None) -> Entitlement:
        return self.get_entitlement(user_id)

    def set_subscription(self, user_id: str, plan: Plan, status: PlanStatus) -> None:
        row = FakeSubscription(user_id=user_id, plan=plan, status=status, started_at=self.clock())
        with self.session_factory.begin() as session:
            session.merge(row)

    def require_availability(self) -> None:
        if not self.is_available:
            raise BillingError("the fake store has is_available=False")


def get_fake_billing(context: AppContext) -> FakeBillingGateway:
    billing = context.gateways.require_billing()
    assert isinstance(billing, FakeBillingGateway)
    return billing
