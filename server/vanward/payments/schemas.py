from datetime import datetime

from vanward.context import AppContext
from vanward.payments.models import Payment, PaymentMethod, PaymentStatus
from vanward.schemas import ApiModel


class PaymentResponse(ApiModel):
    id: str
    business_id: str
    job_id: str | None
    client_id: str | None
    client_name: str | None
    url: str
    amount_cents: int
    tip_cents: int
    refunded_cents: int
    currency: str
    method: PaymentMethod
    provider_ref: str | None
    status: PaymentStatus
    created_at: datetime
    paid_at: datetime | None


def build_payment_response(payment: Payment, context: AppContext) -> PaymentResponse:
    url = f"{context.settings.public_url}/p/{payment.url_token}"
    return PaymentResponse.from_row(payment, url=url)
