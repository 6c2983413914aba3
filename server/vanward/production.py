"""The production entry point: builds real gateways from settings and never a fake."""

from fastapi import FastAPI

from vanward.app import create_app
from vanward.clock import get_system_time
from vanward.context import Gateways
from vanward.messaging.smtp import SmtpMailGateway
from vanward.settings import Settings, load_settings


def create_gateways(settings: Settings) -> Gateways:
    return Gateways(
        mail=SmtpMailGateway(settings.smtp_url, settings.mail_from),
        sms=None,
        push=settings.push_gateway() if settings.push_gateway else None,
    )


def create_production_app() -> FastAPI:
    settings = load_settings(Settings)
    return create_app(settings, create_gateways(settings), get_system_time)
