"""Settings, read from environment variables of the same name in upper case."""

import re
from collections.abc import Callable
from ipaddress import ip_network
from typing import Annotated, Any, TypeVar

from pydantic import AfterValidator, Field, ImportString, NonNegativeInt, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 10
PLACEHOLDER_PATTERN = re.compile(r"change|example|placeholder|secret|password|develop", re.I)

# "package.module:factory", where the factory takes no argument and returns the adapter.
AdapterFactory = ImportString[Callable[[], Any]]


def validate_secret_key(secret_key: SecretStr) -> SecretStr:
    value = secret_key.get_secret_value()
    if (
        len(value) < MIN_SECRET_LENGTH
        or len(set(value)) < MIN_SECRET_DISTINCT_CHARACTERS
        or PLACEHOLDER_PATTERN.search(value)
    ):
        raise ValueError(
            f"must be a random value of at least {MIN_SECRET_LENGTH} characters, "
            "such as the output of `openssl rand -hex 32`"
        )
    return secret_key


def validate_networks(networks: str) -> str:
    """uvicorn ignores a mistyped network, and with "*" lets a caller choose its own address."""
    for network in filter(None, networks.split(",")):
        ip_network(network.strip())
    return networks


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: str = Field(pattern=r"^postgres(ql)?(\+psycopg)?://")
    database_pool_size: int = Field(default=8, ge=1)


class RateLimitSettings(BaseSettings):
    """0 lifts a limit. A caller is an IP address; a destination is a phone or an e-mail address."""

    hourly_codes_per_caller: NonNegativeInt = 30
    hourly_codes_per_destination: NonNegativeInt = 6
    daily_bookings_per_caller: NonNegativeInt = 6
    daily_bookings_per_destination: NonNegativeInt = 4
    daily_bookings_per_business: NonNegativeInt = 40
    daily_changes_per_booking: NonNegativeInt = 5
    hourly_lookups_per_caller: NonNegativeInt = 600
    hourly_lookups_per_business: NonNegativeInt = 10_000
    daily_texts_per_business: NonNegativeInt = 300
    daily_texts_per_destination: NonNegativeInt = 20


class Settings(DatabaseSettings, RateLimitSettings):
    secret_key: Annotated[SecretStr, AfterValidator(validate_secret_key)]
    # The origin of every link that is sent to clients.
    public_url: Annotated[
        str, Field(pattern=r"^https?://[^/]+/?$"), AfterValidator(lambda url: url.rstrip("/"))
    ]
    # Comma-separated addresses or networks whose X-Forwarded-For header is trusted.
    trusted_proxies: Annotated[str, AfterValidator(validate_networks)] = ""
    # The app's Settings link to it.
    privacy_policy_url: str | None = Field(default=None, pattern=r"^https://")

    smtp_url: str = Field(pattern=r"^smtps?://")
    mail_from: str

    # The sendsms URL of Kannel's smsbox. Without it, SMS is unavailable.
    kannel_url: str | None = Field(default=None, pattern=r"^https?://")
    kannel_username: str = ""
    kannel_password: SecretStr = SecretStr("")
    sms_sender: str = ""
    # Authenticates the gateway when it forwards a reply, such as STOP.
    sms_reply_token: SecretStr | None = None

    push_gateway: AdapterFactory | None = None
    payment_provider: AdapterFactory | None = None
    billing_gateway: AdapterFactory | None = None


SettingsT = TypeVar("SettingsT", bound=BaseSettings)


def load_settings(settings_type: type[SettingsT]) -> SettingsT:
    """Read the environment, or exit with one line for each invalid variable."""
    try:
        return settings_type()
    except ValidationError as error:
        lines = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise SystemExit("\n".join(lines)) from None
