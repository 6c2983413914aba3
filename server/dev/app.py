import hashlib
from dataclasses import replace
from typing import Any

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from pydantic import SecretStr

import dev.payments_router
import dev.provider_pages
import dev.router
from dev.fake_billing import FakeBillingGateway
from dev.fake_provider import FakePaymentProvider
from dev.fakes import Fakes
from vanward.app import create_app
from vanward.database import create_database_engine, create_session_factory
from vanward.geo.travel import RoutePlanner
from vanward.settings import RateLimitSettings, Settings

LOOPBACK_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1)(:\d+)?"


def create_dev_settings(database_url: str, public_url: str) -> Settings:
    lifted_limits: dict[str, Any] = dict.fromkeys(RateLimitSettings.model_fields, 0)
    return Settings(
        database_url=database_url,
        public_url=public_url,
        # Stable across restarts, so that dev sessions stay valid.
        secret_key=SecretStr(hashlib.sha256(database_url.encode()).hexdigest()),
        privacy_policy_url="https://vanward.example/privacy",
        smtp_url="smtp://localhost",
        mail_from="Vanward <hello@vanward.example>",
        sms_reply_token=SecretStr("dev"),
        **lifted_limits,
    )


def create_dev_app(
    settings: Settings, fakes: Fakes, route_planner: RoutePlanner | None = None
) -> FastAPI:
    # Like external systems, the provider and the store commit independently of the server.
    fakes_engine = create_database_engine(settings.database_url, pool_size=4)
    session_factory = create_session_factory(fakes_engine)
    gateways = replace(
        fakes.gateways,
        payments=FakePaymentProvider(session_factory, fakes.clock, f"{settings.public_url}/dev"),
        billing=FakeBillingGateway(session_factory, fakes.clock),
    )
    app = create_app(settings, gateways, fakes.clock, route_planner)
    app.state.fakes = fakes
    app.include_router(dev.router.router)
    app.include_router(dev.payments_router.router)
    app.include_router(dev.provider_pages.router)
    # The browser preview has another origin. Phones are not subject to CORS.
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=LOOPBACK_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
    )
    return app
