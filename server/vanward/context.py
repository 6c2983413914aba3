from dataclasses import dataclass

from sqlalchemy import Engine
from sqlalchemy.orm import Session, sessionmaker

from vanward.billing.gateway import BillingGateway
from vanward.clock import Clock
from vanward.errors import ConflictError, ErrorCode
from vanward.geo.travel import RoutePlanner
from vanward.messaging.gateways import MailGateway, PushGateway, SmsGateway
from vanward.payments.provider import PaymentProvider
from vanward.regions.registry import RegionRegistry
from vanward.settings import Settings


@dataclass(frozen=True)
class Gateways:
    """Adapters for external systems. `None` makes the feature unavailable."""

    mail: MailGateway
    sms: SmsGateway | None
    push: PushGateway | None
    payments: PaymentProvider | None = None
    billing: BillingGateway | None = None

    def require_payments(self) -> PaymentProvider:
        if self.payments is None:
            raise ConflictError(ErrorCode.CARD_PAYMENTS_UNAVAILABLE, "PAYMENT_PROVIDER is not set")
        return self.payments

    def require_billing(self) -> BillingGateway:
        if self.billing is None:
            raise ConflictError(ErrorCode.BILLING_UNAVAILABLE, "BILLING_GATEWAY is not set")
        return self.billing


@dataclass(frozen=True)
class AppContext:
    """The process-wide dependencies of routes and background tasks."""

    settings: Settings
    gateways: Gateways
    clock: Clock
    engine: Engine
    session_factory: sessionmaker[Session]
    regions: RegionRegistry
    route_planner: RoutePlanner
