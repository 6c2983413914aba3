import hashlib
from typing import Any

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from pydantic import SecretStr

import dev.router
from dev.fakes import Fakes
from vanward.app import create_app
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
        smtp_url="smtp://localhost",
        mail_from="Vanward <hello@vanward.example>",
        sms_reply_token=SecretStr("dev"),
        **lifted_limits,
    )


def create_dev_app(
    settings: Settings, fakes: Fakes, route_planner: RoutePlanner | None = None
) -> FastAPI:
    app = create_app(settings, fakes.gateways, fakes.clock, route_planner)
    app.state.fakes = fakes
    app.include_router(dev.router.router)
    # The browser preview has another origin. Phones are not subject to CORS.
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=LOOPBACK_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
    )
    return app
