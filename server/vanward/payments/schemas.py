from datetime import date, datetime
from typing import Annotated

from pydantic import Field

from vanward.businesses.models import PayoutsStatus
from vanward.context import AppContext
from vanward.money import TaxMode
from vanward.payments.models import (
    Delivery,
    LineItem,
    Payment,
    PaymentMethod,
    PaymentStatus,
    Refund,
)
from vanward.payments.provider import PayoutState
from vanward.schemas import ApiModel, Day, Id, ItemList, MinorUnits, ShortText


class PaymentCreate(ApiModel):
    id: Id | None = None
    job_id: Id | None = None
    # `clientId` and `description` apply only to a charge with no job.
    client_id: Id | None = None
    description: ShortText = ""
    # With tax and without the tip.
    amount_cents: MinorUnits
    tip_cents: MinorUnits = 0
    method: PaymentMethod


class RefundCreate(ApiModel):
    amount_cents: Annotated[MinorUnits, Field(gt=0)]


class ReceiptResend(ApiModel):
    """Overrides the client's contact details for this one receipt."""

    phone: ShortText | None = None
    email: ShortText | None = None


class PaymentResponse(ApiModel):
    id: str
    business_id: str
    job_id: str | None
    client_id: str | None
    client_name: str | None
    # The payment page, which shows the receipt once the payment is made.
    url: str
    method: PaymentMethod
    status: PaymentStatus
    provider_ref: str | None
    was_declined: bool
    is_processing: bool

    currency: str
    line_items: list[LineItem]
    tax_cents: int
    tax_rate_percent: float
    tax_mode: TaxMode
    amount_cents: int
    tip_cents: int
    allows_client_tip: bool
    total_cents: int
    refunds: list[Refund]
    refunded_cents: int
    overpaid_cents: int
    # What the job had left to pay when this payment was created.
    job_balance_cents: int | None

    receipt_number: int | None
    receipt: Delivery | None
    link_delivery: Delivery | None

    created_at: datetime
    expires_at: datetime | None
    paid_at: datetime | None


def build_payment_response(payment: Payment, context: AppContext) -> PaymentResponse:
    return PaymentResponse.from_row(
        payment,
        url=context.settings.public_url + payment.path,
        status=payment.get_status(context.clock()),
    )


class PaymentQuery(ApiModel):
    """`from` and `to` select by the day of payment, or of creation for an unpaid charge."""

    first_day: Day | None = Field(default=None, alias="from")
    last_day: Day | None = Field(default=None, alias="to")
    client_id: Id | None = None
    job_id: Id | None = None
    paid_only: bool = False
    cursor: Id | None = None
    limit: Annotated[int, Field(ge=1, le=200)] = 50


class PaymentPage(ItemList[PaymentResponse]):
    next_cursor: str | None


class EarningsDay(ApiModel):
    date: date
    # Payments with their tips, less refunds.
    total_cents: int
    tip_cents: int
    refunded_cents: int
    payment_count: int


class PayoutResponse(ApiModel):
    id: str
    business_id: str
    amount_cents: int
    status: PayoutState
    arrival_date: date


class PayoutAccountResponse(ApiModel):
    status: PayoutsStatus
    # The provider's page for entering or changing bank details. Null until onboarding starts.
    onboarding_url: str | None
