"""Cash and other payments that the owner records and that no provider confirms."""

from sqlalchemy.orm import Session

from vanward.businesses.locking import lock_business
from vanward.businesses.models import Business
from vanward.businesses.tenancy import get_owned
from vanward.context import AppContext
from vanward.payments.creation import build_payment, insert_payment
from vanward.payments.job_balance import recalculate_payment_job
from vanward.payments.models import Payment, PaymentStatus
from vanward.payments.schemas import PaymentCreate
from vanward.payments.settlement import create_state_error, mark_paid


def record_outside_payment(
    session: Session, context: AppContext, business: Business, body: PaymentCreate
) -> Payment:
    lock_business(session, business.id)
    payment = build_payment(session, context, business, body)
    mark_paid(business, payment, payment.created_at)
    insert_payment(session, business, payment)
    recalculate_payment_job(session, payment)
    return payment


def undo_outside_payment(session: Session, business: Business, payment_id: str) -> Payment:
    """Cancel the record. It keeps its receipt number, so that the numbering has no gap."""
    lock_business(session, business.id)
    payment = get_owned(session, Payment, business, payment_id)
    if payment.method.is_card or payment.refunds:
        raise create_state_error(payment, "undo")
    payment.status = PaymentStatus.CANCELED
    payment.paid_at = None
    recalculate_payment_job(session, payment)
    return payment
