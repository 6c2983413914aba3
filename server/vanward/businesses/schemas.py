from decimal import Decimal
from functools import cache
from typing import Annotated
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field

from vanward.billing.limits import FREE_JOBS_PER_MONTH, FREE_SERVICE_COUNT
from vanward.businesses.models import Business, PayoutsStatus, Plan, PlanStatus, SetupState
from vanward.context import AppContext
from vanward.geo.schemas import Address
from vanward.i18n.translation import Language
from vanward.money import TaxMode, is_supported_currency
from vanward.schemas import ApiModel, Name, PatchModel, ShortText, declare_omittable

get_timezone_names = cache(available_timezones)


def validate_timezone(timezone: str) -> str:
    if timezone not in get_timezone_names():
        raise ValueError("must be an IANA time zone name")
    return timezone


def validate_currency(currency: str) -> str:
    if not is_supported_currency(currency):
        raise ValueError("must be an ISO 4217 code of a currency with 0 or 2 decimals")
    return currency


Timezone = Annotated[ShortText, AfterValidator(validate_timezone)]
Currency = Annotated[ShortText, AfterValidator(str.upper), AfterValidator(validate_currency)]


class BusinessPatch(PatchModel):
    name: Name = declare_omittable()
    owner_name: Name = declare_omittable()
    public_phone_e164: ShortText | None = None
    base_address: Address = declare_omittable()
    timezone: Timezone = declare_omittable()
    currency: Currency = declare_omittable()
    language: Language = declare_omittable()
    slug: ShortText = declare_omittable()
    booking_enabled: bool = declare_omittable()
    tax_rate_percent: Annotated[Decimal, Field(ge=0, le=100, decimal_places=4)] = (
        declare_omittable()
    )
    tax_mode: TaxMode = declare_omittable()
    receipt_footer: ShortText = declare_omittable()


class PlanLimits(ApiModel):
    jobs_per_month: int
    service_count: int


class Capabilities(ApiModel):
    """The optional adapters that this server has."""

    sms: bool
    push: bool
    card_payments: bool
    billing: bool


class BusinessResponse(ApiModel):
    id: str
    owner_user_id: str
    name: str
    owner_name: str
    public_phone_e164: str | None
    logo_url: str | None
    setup_state: SetupState
    base_address: Address | None
    country: str | None
    timezone: str
    language: Language

    slug: str | None
    booking_url: str | None
    booking_enabled: bool
    travel_factor: float

    plan: Plan
    plan_status: PlanStatus
    is_pro: bool
    # Null on the pro plan.
    limits: PlanLimits | None

    currency: str
    is_currency_locked: bool
    tax_rate_percent: float
    tax_mode: TaxMode
    receipt_footer: str
    payout_account_id: str | None
    payouts_enabled: bool
    payouts_status: PayoutsStatus

    capabilities: Capabilities
    privacy_policy_url: str | None


FREE_LIMITS = PlanLimits(jobs_per_month=FREE_JOBS_PER_MONTH, service_count=FREE_SERVICE_COUNT)


def build_business_response(business: Business, context: AppContext) -> BusinessResponse:
    public_url = context.settings.public_url
    gateways = context.gateways
    return BusinessResponse.from_row(
        business,
        logo_url=business.logo_id and f"{public_url}/logos/{business.logo_id}",
        booking_url=business.slug and f"{public_url}/b/{business.slug}",
        limits=None if business.is_pro else FREE_LIMITS,
        capabilities=Capabilities(
            sms=gateways.sms is not None,
            push=gateways.push is not None,
            card_payments=gateways.payments is not None,
            billing=gateways.billing is not None,
        ),
        privacy_policy_url=context.settings.privacy_policy_url,
    )
