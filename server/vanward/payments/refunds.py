from datetime import timedelta

from sqlalchemy.orm import Session

from vanward.businesses.locking import lock_business
from vanward.businesses.models import Business
from vanward.businesses.tenancy import get_owned
from vanward.context import AppContext
from vanward.payments.job_balance import recalculate_payment_job
from vanward.payments.models import Payment
from vanward.payments.provider import RefundLimitError
from vanward.payments.reconciliation import schedule_poll
from vanward.payments.settlement import apply_charge, create_state_error, record_refund

# Longer than any call to the provider.
VERIFICATION_DELAY = timedelta(minutes=1)


def refund_payment(
    session: Session,
    context: AppContext,
    business: Business,
    payment_id: str,
    amount_cents: int,
    idempotency_key: str | None,
) -> Payment:
    payment = get_owned(session, Payment, business, payment_id)
    if payment.provider_ref is None:
        return refund_outside_payment(session, context, payment, amount_cents)
    if not payment.paid_at:
        raise create_state_error(payment, "refund")

    provider = context.gateways.require_payments()
    # Committed on its own, so that a refund is found even if this request fails after making it.
    with context.session_factory.begin() as separate_session:
        schedule_poll(separate_session, payment, context.clock() + VERIFICATION_DELAY)
    # The provider enforces the limit, since only it can tell a retry from a second refund.
    key = f"{payment.provider_ref}:{amount_cents}:{idempotency_key or payment.refunded_cents}"
    charge = provider.refund_charge(payment.provider_ref, amount_cents, key)
    apply_charge(session, context, payment, charge)
    return payment


def refund_outside_payment(
    session: Session, context: AppContext, payment: Payment, amount_cents: int
) -> Payment:
    """Record money that the owner hands back, with no provider to enforce the limit."""
    lock_business(session, payment.business_id)
    if not payment.paid_at:
        raise create_state_error(payment, "refund")
    if payment.refunded_cents + amount_cents > payment.total_cents:
        raise RefundLimitError(amount_cents)
    record_refund(payment, amount_cents, context.clock())
    recalculate_payment_job(session, payment)
    return payment
