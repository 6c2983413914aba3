"""The production entry point: builds real gateways from settings and never a fake."""

from fastapi import FastAPI

from vanward.app import create_app
from vanward.clock import get_system_time
from vanward.context import Gateways
from vanward.messaging.gateways import SmsGateway
from vanward.messaging.kannel import KannelSmsGateway
from vanward.messaging.smtp import SmtpMailGateway
from vanward.settings import Settings, load_settings


def create_sms_gateway(settings: Settings) -> SmsGateway | None:
    if settings.kannel_url is None:
        return None
    if not (settings.sms_sender and settings.sms_reply_token):
        raise SystemExit("KANNEL_URL requires SMS_SENDER and SMS_REPLY_TOKEN")
    password = settings.kannel_password.get_secret_value()
    return KannelSmsGateway(
        settings.kannel_url, settings.kannel_username, password, settings.sms_sender
    )


def create_gateways(settings: Settings) -> Gateways:
    return Gateways(
        mail=SmtpMailGateway(settings.smtp_url, settings.mail_from),
        sms=create_sms_gateway(settings),
        push=settings.push_gateway() if settings.push_gateway else None,
        payments=settings.payment_provider() if settings.payment_provider else None,
        billing=settings.billing_gateway() if settings.billing_gateway else None,
    )


def create_production_app() -> FastAPI:
    settings = load_settings(Settings)
    return create_app(settings, create_gateways(settings), get_system_time)
