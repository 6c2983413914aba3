"""Puts a business and the fakes into a chosen state, for /dev routes and demo data."""

from datetime import datetime

from sqlalchemy.orm import Session

from dev.fake_billing import get_fake_billing
from dev.fake_provider import get_fake_provider
from vanward.billing.plans import refresh_entitlement
from vanward.businesses.locking import lock_business
from vanward.businesses.models import Business, PayoutsStatus, Plan, PlanStatus
from vanward.context import AppContext
from vanward.jobs.models import Job
from vanward.messaging.models import MessageStatus
from vanward.messaging.outbox import choose_recipient
from vanward.payments.charges import build_charge_request
from vanward.payments.creation import build_payment, insert_payment
from vanward.payments.job_balance import recalculate_job_balance
from vanward.payments.messages import get_contact_details
from vanward.payments.models import Delivery, Payment, PaymentMethod
from vanward.payments.payouts import refresh_payout_account, start_onboarding
from vanward.payments.provider import ChargeState
from vanward.payments.schemas import PaymentCreate
from vanward.payments.settlement import mark_paid


def set_subscription(
    session: Session,
    context: AppContext,
    business: Business,
    plan: Plan,
    status: PlanStatus = PlanStatus.ACTIVE,
) -> None:
    get_fake_billing(context).set_subscription(business.owner_user_id, plan, status)
    refresh_entitlement(session, context, business)


def set_payouts_status(
    session: Session,
    context: AppContext,
    business: Business,
    status: PayoutsStatus = PayoutsStatus.ENABLED,
) -> None:
    account = start_onboarding(session, context, business)
    get_fake_provider(context).set_account_status(account.id, status)
    refresh_payout_account(session, context, business)


def record_past_payment(
    session: Session,
    context: AppContext,
    business: Business,
    job: Job,
    method: PaymentMethod,
    paid_at: datetime,
    tip_cents: int = 0,
) -> Payment:
    """Record that `job` was paid in full at `paid_at`, without sending any message."""
    lock_business(session, business.id)
    body = PaymentCreate(
        job_id=job.id, amount_cents=job.total_cents, tip_cents=tip_cents, method=method
    )
    payment = build_payment(session, context, business, body)
    payment.created_at = paid_at
    mark_paid(business, payment, paid_at)
    if method.is_card:
        provider = get_fake_provider(context)
        request = build_charge_request(context, business, payment, payment.id, payment.total_cents)
        payment.provider_ref = provider.create_charge(request).ref
        provider.settle_charge(payment.provider_ref, ChargeState.SUCCEEDED, paid_at)
        if recipient := choose_recipient(context.gateways, *get_contact_details(session, payment)):
            payment.receipt = Delivery(
                id=payment.id,
                channel=recipient.channel,
                to=recipient.address,
                status=MessageStatus.SENT,
                sent_at=paid_at,
            )
    insert_payment(session, business, payment)
    recalculate_job_balance(session, job)
    return payment
