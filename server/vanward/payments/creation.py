"""What creating a card charge and recording an outside payment have in common."""

import base64
import hmac
import uuid

from sqlalchemy.orm import Session

from vanward.businesses.models import Business
from vanward.businesses.tenancy import allocate_id, get_owned
from vanward.clients.models import Client
from vanward.context import AppContext
from vanward.errors import ConflictError, ErrorCode
from vanward.jobs.models import Job, JobStatus
from vanward.payments.amounts import itemize_amount, itemize_job, validate_total
from vanward.payments.job_balance import close_charge, find_pending_charge, list_job_payments
from vanward.payments.models import Payment, PaymentStatus
from vanward.payments.schemas import PaymentCreate

URL_TOKEN_BYTE_COUNT = 18


def derive_payment_id(idempotency_key: str | None) -> str | None:
    """Return the same id for each retry, so that the provider recognises a repeated request."""
    return str(uuid.uuid5(uuid.NAMESPACE_OID, idempotency_key)) if idempotency_key else None


def derive_url_token(context: AppContext, business: Business, payment_id: str) -> str:
    """Return an unguessable token. A retry gets the one that the provider was already given."""
    secret_key = context.settings.secret_key.get_secret_value().encode()
    digest = hmac.digest(secret_key, f"payment-url:{business.id}:{payment_id}".encode(), "sha256")
    return base64.urlsafe_b64encode(digest[:URL_TOKEN_BYTE_COUNT]).decode()


def get_chargeable_job(session: Session, business: Business, job_id: str | None) -> Job | None:
    job = get_owned(session, Job, business, job_id) if job_id else None
    if job and job.status is JobStatus.CANCELED:
        raise ConflictError(ErrorCode.JOB_NOT_CHARGEABLE, f"Job id={job.id} is canceled")
    return job


def build_payment(
    session: Session, context: AppContext, business: Business, body: PaymentCreate
) -> Payment:
    """Validate `body` and return a pending payment that is not yet in the session."""
    validate_total(body.amount_cents + body.tip_cents, business.currency)
    job = get_chargeable_job(session, business, body.job_id)
    payment_id = allocate_id(session, Payment, business, body.id)
    payment = Payment(
        business_id=business.id,
        id=payment_id,
        url_token=derive_url_token(context, business, payment_id),
        language=job.contact.language if job and job.contact else business.language,
        method=body.method,
        status=PaymentStatus.PENDING,
        currency=business.currency,
        amount_cents=body.amount_cents,
        tip_cents=body.tip_cents,
        allows_client_tip=body.method.is_card and body.tip_cents == 0,
        tax_rate_percent=(job or business).tax_rate_percent,
        tax_mode=(job or business).tax_mode,
        created_at=context.clock(),
    )
    if job:
        payment.job_id = job.id
        payment.job_balance_cents = job.balance_cents
        payment.client_id = job.client_id
        payment.client_name = job.client_name
        itemize_job(
            payment, job, [item for item in list_job_payments(session, job) if item.paid_at]
        )
        return payment

    itemize_amount(payment, body.description)
    if body.client_id:
        client = get_owned(session, Client, business, body.client_id)
        payment.client_id = client.id
        payment.client_name = client.name
    return payment


def insert_payment(session: Session, business: Business, payment: Payment) -> None:
    """Add `payment` in place of its job's pending charge. The caller holds the business lock."""
    if payment.job_id:
        job = get_owned(session, Job, business, payment.job_id)
        if charge := find_pending_charge(session, job):
            is_expired = charge.get_status(payment.created_at) is PaymentStatus.EXPIRED
            close_charge(charge, PaymentStatus.EXPIRED if is_expired else PaymentStatus.CANCELED)
    business.is_currency_locked = True
    session.add(payment)
    session.flush()
