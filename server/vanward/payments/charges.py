"""Creates, renews and cancels the card charges that clients pay by QR code or link."""

from sqlalchemy.orm import Session

from vanward.businesses.locking import lock_business
from vanward.businesses.models import Business
from vanward.businesses.tenancy import get_owned
from vanward.context import AppContext
from vanward.errors import ConflictError, ErrorCode, UnavailableError
from vanward.jobs.models import Job, PaymentState
from vanward.payments.creation import build_payment, get_chargeable_job, insert_payment
from vanward.payments.job_balance import close_charge, find_pending_charge, recalculate_payment_job
from vanward.payments.messages import queue_link
from vanward.payments.models import Payment, PaymentMethod, PaymentStatus
from vanward.payments.provider import CHARGE_LIFETIME, ChargeRequest
from vanward.payments.schemas import PaymentCreate
from vanward.payments.settlement import create_state_error


def create_charge(
    session: Session, context: AppContext, business: Business, body: PaymentCreate
) -> Payment:
    """Return a pending charge: the job's current one if its amounts match, else a new one."""
    context.gateways.require_payments()
    require_payout_account(business)
    payment = find_matching_charge(session, context, business, body)
    payment = payment or open_charge(session, context, business, body)
    if body.method is PaymentMethod.LINK:
        lock_business(session, business.id)
        # A reused charge may have been paid before the lock was taken.
        if payment.status is PaymentStatus.PENDING:
            queue_link(session, context, business, payment)
    return payment


def find_matching_charge(
    session: Session, context: AppContext, business: Business, body: PaymentCreate
) -> Payment | None:
    job = get_chargeable_job(session, business, body.job_id)
    charge = find_pending_charge(session, job) if job else None
    if charge is None or charge.get_status(context.clock()) is not PaymentStatus.PENDING:
        return None
    is_match = (charge.amount_cents, charge.owner_tip_cents) == (body.amount_cents, body.tip_cents)
    return charge if is_match else None


def open_charge(
    session: Session, context: AppContext, business: Business, body: PaymentCreate
) -> Payment:
    provider = context.gateways.require_payments()
    draft = build_payment(session, context, business, body)
    request = build_charge_request(
        context, business, draft, f"{business.id}:{draft.id}", draft.total_cents
    )
    provider_charge = provider.create_charge(request)

    # A provider charge that is not stored below cannot be paid: nobody has its checkout URL.
    lock_business(session, business.id)
    if concurrent_charge := find_matching_charge(session, context, business, body):
        return concurrent_charge
    payment = build_payment(session, context, business, body.model_copy(update={"id": draft.id}))
    if payment.currency != request.currency:
        raise UnavailableError(ErrorCode.SERVICE_UNAVAILABLE, "currency changed during the request")
    payment.provider_ref = provider_charge.ref
    payment.expires_at = payment.created_at + CHARGE_LIFETIME
    payment.next_poll_at = payment.created_at
    insert_payment(session, business, payment)
    recalculate_payment_job(session, payment)
    return payment


def require_payout_account(business: Business) -> str:
    if not business.payouts_enabled or business.payout_account_id is None:
        raise ConflictError(ErrorCode.PAYOUTS_NOT_ENABLED, "a card charge needs payoutsEnabled")
    return business.payout_account_id


def build_charge_request(
    context: AppContext, business: Business, payment: Payment, key_prefix: str, total_cents: int
) -> ChargeRequest:
    return ChargeRequest(
        # With the total in the key, a retry with an edited amount cannot get the old charge.
        idempotency_key=f"{key_prefix}:{total_cents}:{payment.currency}",
        account_id=require_payout_account(business),
        total_cents=total_cents,
        currency=payment.currency,
        description=business.name,
        language=payment.language,
        return_url=f"{context.settings.public_url}{payment.path}/return",
    )


def renew_charge(
    session: Session, context: AppContext, business: Business, payment_id: str, new_id: str | None
) -> Payment:
    """Replace a charge that expired, failed or was voided."""
    payment = get_owned(session, Payment, business, payment_id)
    is_pending = payment.get_status(context.clock()) is PaymentStatus.PENDING
    if not payment.method.is_card or payment.paid_at or is_pending:
        raise create_state_error(payment, "renew")
    job = get_chargeable_job(session, business, payment.job_id)
    if job and job.payment_state is PaymentState.PAID:
        raise ConflictError(ErrorCode.JOB_ALREADY_PAID, f"Job id={job.id} is paid")
    amount_cents = get_renewal_cents(payment, job)
    body = PaymentCreate(
        id=new_id,
        job_id=payment.job_id,
        client_id=payment.client_id,
        description="" if job else payment.line_items[0].name,
        amount_cents=amount_cents,
        # The tip was agreed for the earlier amount.
        tip_cents=payment.owner_tip_cents if amount_cents == payment.amount_cents else 0,
        method=payment.method,
    )
    return create_charge(session, context, business, body)


def get_renewal_cents(charge: Payment, job: Job | None) -> int:
    """Keep the amount of `charge`, such as a deposit, unless the balance of `job` has changed."""
    if job and job.balance_cents > 0 and job.balance_cents != charge.job_balance_cents:
        return job.balance_cents
    return charge.amount_cents


def send_link(
    session: Session, context: AppContext, business: Business, payment_id: str
) -> Payment:
    lock_business(session, business.id)
    payment = get_owned(session, Payment, business, payment_id)
    if payment.get_status(context.clock()) is not PaymentStatus.PENDING:
        raise create_state_error(payment, "send the link of")
    if not queue_link(session, context, business, payment):
        raise ConflictError(ErrorCode.RECIPIENT_MISSING, "the client cannot be reached by SMS")
    return payment


def cancel_charge(
    session: Session, context: AppContext, business: Business, payment_id: str
) -> Payment:
    lock_business(session, business.id)
    payment = get_owned(session, Payment, business, payment_id)
    if payment.paid_at:
        raise create_state_error(payment, "cancel")
    if payment.status is PaymentStatus.PENDING:
        close_charge(payment, PaymentStatus.CANCELED)
        recalculate_payment_job(session, payment)
    return payment
