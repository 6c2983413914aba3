from dataclasses import dataclass

from sqlalchemy import Engine
from sqlalchemy.orm import Session, sessionmaker

from vanward.clock import Clock
from vanward.geo.travel import RoutePlanner
from vanward.messaging.gateways import MailGateway, PushGateway, SmsGateway
from vanward.regions.registry import RegionRegistry
from vanward.settings import Settings


@dataclass(frozen=True)
class Gateways:
    """Adapters for external systems. `None` makes the feature unavailable."""

    mail: MailGateway
    sms: SmsGateway | None
    push: PushGateway | None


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
