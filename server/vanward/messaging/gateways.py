"""Interfaces for sending messages. Each `send` returns once the gateway has accepted it."""

from dataclasses import dataclass
from typing import Protocol

GATEWAY_TIMEOUT_SECONDS = 8


class DeliveryError(Exception):
    """The message was not accepted, and a later attempt may succeed."""


class PermanentDeliveryError(DeliveryError):
    """The message was refused, and a later attempt would be refused too."""


@dataclass(frozen=True)
class Email:
    to: str
    subject: str
    text: str
    html: str | None = None


class MailGateway(Protocol):
    def send(self, email: Email) -> None: ...


class SmsGateway(Protocol):
    def send(self, phone_e164: str, body: str) -> None: ...


class PushGateway(Protocol):
    def send(self, user_id: str, title: str, body: str) -> None: ...
