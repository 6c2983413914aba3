"""Applies what the provider reports to a payment, its job and its receipt together."""

from datetime import datetime

from sqlalchemy.orm import Session

from vanward.businesses.locking import lock_business
from vanward.businesses.models import Business
from vanward.context import AppContext
from vanward.errors import ConflictError, ErrorCode
from vanward.payments.job_balance import (
    find_pending_charge,
    get_payment_job,
    recalculate_job_balance,
    recalculate_payment_job,
    void_job_charge,
)
from vanward.payments.messages import notify_owner_of_payment, queue_receipt
from vanward.payments.models import Payment, PaymentMethod, PaymentStatus, Refund
from vanward.payments.provider import Charge, ChargeState

# `canceled` is absent: a pending payment outlives the charge that a change of tip cancels.
CLOSING_STATUSES = {
    ChargeState.FAILED: PaymentStatus.FAILED,
    ChargeState.EXPIRED: PaymentStatus.EXPIRED,
}


def create_state_error(payment: Payment, action: str) -> ConflictError:
    return ConflictError(
        ErrorCode.PAYMENT_STATE_CHANGED,
        f"cannot {action} Payment id={payment.id} with method={payment.method}, "
        f"status={payment.status} and refundedCents={payment.refunded_cents}",
    )


def apply_charge(session: Session, context: AppContext, payment: Payment, charge: Charge) -> None:
    """Bring `payment` up to date with `charge`. A repeated or outdated report changes nothing."""
    if not has_unapplied_change(payment, charge):
        return
    business = lock_business(session, payment.business_id)
    if not has_unapplied_change(payment, charge):
        return

    payment.was_declined = charge.was_declined
    payment.is_processing = charge.state is ChargeState.PROCESSING
    if payment.is_processing:
        # Polling may have ended already, if this report is outdated.
        payment.next_poll_at = context.clock()
    if charge.state is ChargeState.SUCCEEDED and not payment.paid_at:
        confirm_payment(session, context, business, payment, charge.paid_at or context.clock())
    elif payment.status is PaymentStatus.PENDING:
        payment.status = CLOSING_STATUSES.get(charge.state, PaymentStatus.PENDING)
    if charge.refunded_cents > payment.refunded_cents:
        record_refund(payment, charge.refunded_cents - payment.refunded_cents, context.clock())
    recalculate_payment_job(session, payment)


def has_unapplied_change(payment: Payment, charge: Charge) -> bool:
    if charge.ref != payment.provider_ref:
        return False
    if payment.paid_at:
        return charge.refunded_cents > payment.refunded_cents
    return (
        charge.state is ChargeState.SUCCEEDED
        or (charge.state in CLOSING_STATUSES and payment.status is PaymentStatus.PENDING)
        or charge.was_declined != payment.was_declined
        or (charge.state is ChargeState.PROCESSING) != payment.is_processing
    )


def confirm_payment(
    session: Session, context: AppContext, business: Business, payment: Payment, paid_at: datetime
) -> None:
    payment.is_late = payment.status is not PaymentStatus.PENDING
    mark_paid(business, payment, paid_at)
    if job := get_payment_job(session, payment):
        recalculate_job_balance(session, job)
        replacement = find_pending_charge(session, job)
        if replacement and replacement.amount_cents > job.balance_cents:
            void_job_charge(session, job)
    queue_receipt(session, context, business, payment)
    # The owner watches the QR screen, and needs no notification of what it shows.
    if payment.method is PaymentMethod.LINK or payment.is_late:
        notify_owner_of_payment(session, context, business, payment)


def mark_paid(business: Business, payment: Payment, paid_at: datetime) -> None:
    business.last_receipt_number += 1
    payment.receipt_number = business.last_receipt_number
    payment.status = PaymentStatus.SUCCEEDED
    payment.paid_at = paid_at


def record_refund(payment: Payment, amount_cents: int, now: datetime) -> None:
    payment.refunds = (*payment.refunds, Refund(amount_cents=amount_cents, created_at=now))
    payment.refunded_cents += amount_cents
    payment.last_refunded_at = now
    if payment.refunded_cents == payment.total_cents:
        payment.status = PaymentStatus.REFUNDED
