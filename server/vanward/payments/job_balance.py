"""Derives a job's payment state from its payments. Callers hold the business lock."""

from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.orm import Session

from vanward.jobs.models import Job, JobStatus, PaymentState
from vanward.payments.models import Payment, PaymentStatus


def list_job_payments(session: Session, job: Job) -> Sequence[Payment]:
    return session.scalars(
        select(Payment)
        .where(Payment.business_id == job.business_id, Payment.job_id == job.id)
        .order_by(Payment.receipt_number)
    ).all()


def find_pending_charge(session: Session, job: Job) -> Payment | None:
    payments = list_job_payments(session, job)
    return next((item for item in payments if item.status is PaymentStatus.PENDING), None)


def get_payment_job(session: Session, payment: Payment) -> Job | None:
    return session.get_one(Job, (payment.business_id, payment.job_id)) if payment.job_id else None


def get_charge_terms(job: Job) -> tuple[int, str | None, bool]:
    """Return the values of `job` that a pending charge depends on."""
    return job.total_cents, job.client_id, job.status is JobStatus.CANCELED


def close_charge(payment: Payment, status: PaymentStatus) -> None:
    """End a pending charge. Its poll becomes due, which cancels it at the provider."""
    payment.status = status
    payment.next_poll_at = payment.created_at


def void_job_charge(session: Session, job: Job) -> None:
    """Void the job's pending charge, if it has one, and recalculate the job's payment state."""
    if charge := find_pending_charge(session, job):
        close_charge(charge, PaymentStatus.CANCELED)
    recalculate_job_balance(session, job)


def recalculate_payment_job(session: Session, payment: Payment) -> None:
    if job := get_payment_job(session, payment):
        recalculate_job_balance(session, job)


def recalculate_job_balance(session: Session, job: Job) -> None:
    payments = list_job_payments(session, job)
    job.paid_cents = sum(payment.net_amount_cents for payment in payments if payment.paid_at)
    job.payment_state = derive_payment_state(job, payments)

    owed_cents = 0 if job.status is JobStatus.CANCELED else job.total_cents
    excess_cents = max(job.paid_cents - owed_cents, 0)
    for payment in reversed(payments):
        if payment.is_late:
            payment.overpaid_cents = min(excess_cents, payment.net_amount_cents)
            excess_cents -= payment.overpaid_cents


def derive_payment_state(job: Job, payments: Sequence[Payment]) -> PaymentState:
    statuses = {payment.status for payment in payments}
    # A partial refund is the owner's concession, so it does not make the client owe money again.
    amounts = [item.amount_cents for item in payments if item.status is PaymentStatus.SUCCEEDED]
    if amounts and sum(amounts) >= job.total_cents:
        return PaymentState.PAID
    if PaymentStatus.PENDING in statuses:
        return PaymentState.PENDING
    if PaymentStatus.REFUNDED in statuses and not amounts:
        return PaymentState.REFUNDED
    return PaymentState.UNPAID
