"""Keeps payments equal to the provider's records: on its notices, by polling, and by expiry."""

import logging
from datetime import datetime, timedelta

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from vanward.businesses.locking import lock_business
from vanward.businesses.models import Business
from vanward.businesses.tenancy import select_owned
from vanward.context import AppContext
from vanward.payments.job_balance import close_charge, recalculate_payment_job
from vanward.payments.models import Payment, PaymentStatus
from vanward.payments.payouts import refresh_payout_account
from vanward.payments.provider import ChargeState, Notice, ProviderError
from vanward.payments.settlement import apply_charge

MIN_POLL_INTERVAL = timedelta(seconds=2)
MAX_POLL_INTERVAL = timedelta(minutes=10)
# The interval is this fraction of the time since the charge was created or its checkout opened.
POLL_BACKOFF_RATIO = 0.05

logger = logging.getLogger(__name__)


def process_notice(session: Session, context: AppContext, notice: Notice) -> None:
    if notice.charge_ref:
        payment = session.scalar(select(Payment).where(Payment.provider_ref == notice.charge_ref))
        if payment:
            refresh_payment(session, context, payment)
    elif notice.account_id:
        query = select(Business).where(Business.payout_account_id == notice.account_id)
        if business := session.scalar(query):
            refresh_payout_account(session, context, business)


def refresh_payment(session: Session, context: AppContext, payment: Payment) -> ChargeState | None:
    """Apply the provider's state, first canceling the charge there if it is closed here."""
    if payment.provider_ref is None:
        return None
    provider = context.gateways.require_payments()
    charge = provider.get_status(payment.provider_ref)
    is_closed = payment.get_status(context.clock()) is not PaymentStatus.PENDING
    if is_closed and charge.state is ChargeState.PENDING:
        charge = provider.cancel_charge(charge.ref)
    apply_charge(session, context, payment, charge)
    return charge.state


def schedule_poll(session: Session, payment: Payment, poll_at: datetime) -> None:
    """Set `next_poll_at` without the business lock or a new revision."""
    session.execute(
        update(Payment).where(Payment.url_token == payment.url_token).values(next_poll_at=poll_at),
        execution_options={"synchronize_session": False},
    )


def poll_charges(context: AppContext) -> None:
    """Find what lost notices would have reported, and tell the provider about closed charges."""
    if context.gateways.payments is None:
        return
    started_at = context.clock()
    while claim := claim_due_payment(context, started_at):
        try:
            poll_charge(context, *claim)
        except ProviderError as error:
            logger.warning("Polling a charge failed: %s", error)


def claim_due_payment(context: AppContext, due_at: datetime) -> tuple[Payment, datetime] | None:
    """Postpone the next poll of one due payment. Return the payment and that time."""
    with context.session_factory.begin() as session:
        payment = session.scalar(
            select(Payment)
            .where(Payment.next_poll_at <= due_at)
            .order_by(Payment.next_poll_at)
            .limit(1)
            .with_for_update(skip_locked=True)
        )
        if payment is None:
            return None
        now = context.clock()
        idle_time = now - (payment.checkout_opened_at or payment.created_at)
        interval = min(max(idle_time * POLL_BACKOFF_RATIO, MIN_POLL_INTERVAL), MAX_POLL_INTERVAL)
        schedule_poll(session, payment, now + interval)
        return payment, now + interval


def poll_charge(context: AppContext, payment: Payment, next_poll_at: datetime) -> None:
    with context.session_factory.begin() as session:
        session.add(payment)
        state = refresh_payment(session, context, payment)
        if state not in (ChargeState.PENDING, ChargeState.PROCESSING):
            # A different `next_poll_at` means that a request has asked for another poll meanwhile.
            session.execute(
                update(Payment)
                .where(Payment.url_token == payment.url_token, Payment.next_poll_at == next_poll_at)
                .values(next_poll_at=None),
                execution_options={"synchronize_session": False},
            )


def expire_charges(context: AppContext) -> None:
    """Close overdue charges. It calls no provider, so that an outage does not delay it."""
    now = context.clock()
    query = select(Payment).where(
        Payment.status == PaymentStatus.PENDING, Payment.expires_at <= now
    )
    with context.session_factory() as session:
        for payment in session.scalars(query).all():
            lock_business(session, payment.business_id)
            if payment.status is PaymentStatus.PENDING:
                close_charge(payment, PaymentStatus.EXPIRED)
                recalculate_payment_job(session, payment)
            session.commit()


def cancel_open_charges(session: Session, context: AppContext, business: Business) -> None:
    """Cancel at the provider every unpaid charge that is still polled, voided ones included."""
    provider = context.gateways.payments
    if provider is None:
        return
    query = select_owned(Payment, business).where(
        Payment.paid_at.is_(None), Payment.next_poll_at.is_not(None)
    )
    for payment in session.scalars(query).all():
        if payment.provider_ref:
            provider.cancel_charge(payment.provider_ref)
