"""Routes that drive the fake provider and store, for the developer panel and the tests."""

from typing import Annotated

from fastapi import Depends
from sqlalchemy import select
from sqlalchemy.orm import Session

from dev.fake_provider import get_fake_provider
from dev.payment_setup import set_payouts_status, set_subscription
from vanward.auth.dependencies import BearerCredentials, CurrentBusiness
from vanward.auth.sessions import authenticate_session, decode_session_id
from vanward.businesses.models import PayoutsStatus, Plan, PlanStatus
from vanward.context import AppContext
from vanward.errors import ErrorCode, NotFoundError
from vanward.payments.models import Payment
from vanward.payments.provider import ChargeState, Notice
from vanward.payments.reconciliation import process_notice
from vanward.schemas import ApiModel, Id
from vanward.web.dependencies import Context, DatabaseSession
from vanward.web.routing import ProviderRoute, create_router

router = create_router("dev", ProviderRoute)


class PlanRequest(ApiModel):
    plan: Plan
    plan_status: PlanStatus = PlanStatus.ACTIVE


class PayoutsRequest(ApiModel):
    status: PayoutsStatus


class ProviderRequest(ApiModel):
    is_available: bool


def get_charge_ref(
    payment_id: Id, credentials: BearerCredentials, session: DatabaseSession, context: Context
) -> str:
    """Find the payment's charge. A token is optional, and tells apart equal ids."""
    query = select(Payment.provider_ref).where(Payment.id == payment_id)
    if credentials:
        session_id = decode_session_id(context, credentials.credentials)
        business = authenticate_session(session, context, session_id)
        query = query.where(Payment.business_id == business.id)
    charge_ref = session.scalar(query.order_by(Payment.created_at.desc()).limit(1))
    if charge_ref is None:
        raise NotFoundError(ErrorCode.PAYMENT_NOT_FOUND, f"Payment id={payment_id} has no charge")
    return charge_ref


ChargeRef = Annotated[str, Depends(get_charge_ref)]


def send_notice(session: Session, context: AppContext, notice: Notice) -> None:
    """Notify the server, unless the fake provider is simulating an outage."""
    if get_fake_provider(context).is_available:
        process_notice(session, context, notice)


@router.put("/dev/plan", status_code=204)
def set_plan(
    body: PlanRequest, business: CurrentBusiness, session: DatabaseSession, context: Context
) -> None:
    set_subscription(session, context, business, body.plan, body.plan_status)


@router.post("/dev/payouts/enable", status_code=204)
def enable_payouts(business: CurrentBusiness, session: DatabaseSession, context: Context) -> None:
    set_payouts_status(session, context, business)


@router.put("/dev/payouts", status_code=204)
def set_payouts(
    body: PayoutsRequest, business: CurrentBusiness, session: DatabaseSession, context: Context
) -> None:
    set_payouts_status(session, context, business, body.status)


@router.put("/dev/provider", status_code=204)
def set_provider_availability(body: ProviderRequest, context: Context) -> None:
    get_fake_provider(context).is_available = body.is_available


@router.post("/dev/payments/{payment_id}/confirm", status_code=204)
def confirm_charge(
    charge_ref: ChargeRef, session: DatabaseSession, context: Context, notify: bool = True
) -> None:
    """With `notify=false` the notice is lost, and only polling finds the payment."""
    get_fake_provider(context).settle_charge(charge_ref, ChargeState.SUCCEEDED)
    if notify:
        send_notice(session, context, Notice(charge_ref))


@router.post("/dev/payments/{payment_id}/fail", status_code=204)
def fail_charge(charge_ref: ChargeRef, session: DatabaseSession, context: Context) -> None:
    get_fake_provider(context).settle_charge(charge_ref, ChargeState.FAILED)
    send_notice(session, context, Notice(charge_ref))


@router.post("/dev/payments/{payment_id}/decline", status_code=204)
def decline_card(charge_ref: ChargeRef, session: DatabaseSession, context: Context) -> None:
    """Decline one card. The charge stays pending, so the client can try another."""
    get_fake_provider(context).submit_payment(charge_ref, ChargeState.PENDING)
    send_notice(session, context, Notice(charge_ref))
