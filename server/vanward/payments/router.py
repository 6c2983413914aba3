from contextlib import suppress
from typing import Annotated

from fastapi import Depends, Header, Query, Request
from pydantic import ValidationError

from vanward.auth.dependencies import CurrentBusiness
from vanward.businesses.models import PayoutsStatus
from vanward.businesses.tenancy import get_owned
from vanward.payments import charges, earnings, messages, outside_payments, payouts, refunds
from vanward.payments.creation import derive_payment_id
from vanward.payments.models import Payment
from vanward.payments.reconciliation import process_notice
from vanward.payments.schemas import (
    EarningsDay,
    PaymentCreate,
    PaymentPage,
    PaymentQuery,
    PaymentResponse,
    PayoutAccountResponse,
    PayoutResponse,
    ReceiptResend,
    RefundCreate,
    build_payment_response,
)
from vanward.schemas import Id, ItemList
from vanward.web.dependencies import Context, DatabaseSession, DateRangeQuery
from vanward.web.routing import ProviderRoute, TransactionalRoute, create_router


class PaymentCreationRoute(ProviderRoute):
    """Cash needs no provider, so it does not queue behind charges that wait for one."""

    def get_concurrency_group(self, body: bytes) -> str:
        with suppress(ValidationError):
            if PaymentCreate.model_validate_json(body).method.is_card:
                return ProviderRoute.concurrency_group
        return TransactionalRoute.concurrency_group


router = create_router("payments")
creation_router = create_router("payments", PaymentCreationRoute)
provider_router = create_router("payments", ProviderRoute)

IdempotencyKey = Annotated[str | None, Header(include_in_schema=False)]


@creation_router.post("/payments", status_code=201)
def create_payment(
    body: PaymentCreate,
    business: CurrentBusiness,
    session: DatabaseSession,
    context: Context,
    idempotency_key: IdempotencyKey = None,
) -> PaymentResponse:
    """Record cash, or create a charge. A job's pending charge with equal amounts is reused."""
    body = body.model_copy(update={"id": body.id or derive_payment_id(idempotency_key)})
    if body.method.is_card:
        payment = charges.create_charge(session, context, business, body)
    else:
        payment = outside_payments.record_outside_payment(session, context, business, body)
    return build_payment_response(payment, context)


@router.get("/payments")
def list_payments(
    filters: Annotated[PaymentQuery, Query()],
    business: CurrentBusiness,
    session: DatabaseSession,
    context: Context,
) -> PaymentPage:
    payments, next_cursor = earnings.list_payments(session, business, filters)
    items = [build_payment_response(payment, context) for payment in payments]
    return PaymentPage(items=items, next_cursor=next_cursor)


@router.get("/payments/{payment_id}")
def get_payment(
    payment_id: Id, business: CurrentBusiness, session: DatabaseSession, context: Context
) -> PaymentResponse:
    return build_payment_response(get_owned(session, Payment, business, payment_id), context)


@router.post("/payments/{payment_id}/link")
def send_payment_link(
    payment_id: Id, business: CurrentBusiness, session: DatabaseSession, context: Context
) -> PaymentResponse:
    payment = charges.send_link(session, context, business, payment_id)
    return build_payment_response(payment, context)


@router.post("/payments/{payment_id}/cancel")
def cancel_charge(
    payment_id: Id, business: CurrentBusiness, session: DatabaseSession, context: Context
) -> PaymentResponse:
    payment = charges.cancel_charge(session, context, business, payment_id)
    return build_payment_response(payment, context)


@provider_router.post("/payments/{payment_id}/renew", status_code=201)
def renew_charge(
    payment_id: Id,
    business: CurrentBusiness,
    session: DatabaseSession,
    context: Context,
    idempotency_key: IdempotencyKey = None,
) -> PaymentResponse:
    new_id = derive_payment_id(idempotency_key)
    payment = charges.renew_charge(session, context, business, payment_id, new_id)
    return build_payment_response(payment, context)


@router.post("/payments/{payment_id}/undo")
def undo_payment(
    payment_id: Id, business: CurrentBusiness, session: DatabaseSession, context: Context
) -> PaymentResponse:
    payment = outside_payments.undo_outside_payment(session, business, payment_id)
    return build_payment_response(payment, context)


@provider_router.post("/payments/{payment_id}/refunds")
def refund_payment(
    payment_id: Id,
    body: RefundCreate,
    business: CurrentBusiness,
    session: DatabaseSession,
    context: Context,
    idempotency_key: IdempotencyKey = None,
) -> PaymentResponse:
    payment = refunds.refund_payment(
        session, context, business, payment_id, body.amount_cents, idempotency_key
    )
    return build_payment_response(payment, context)


@router.post("/payments/{payment_id}/receipt")
def resend_receipt(
    payment_id: Id,
    body: ReceiptResend,
    business: CurrentBusiness,
    session: DatabaseSession,
    context: Context,
) -> PaymentResponse:
    payment = messages.resend_receipt(session, context, business, payment_id, body)
    return build_payment_response(payment, context)


@router.get("/earnings")
def list_earnings(
    days: DateRangeQuery, business: CurrentBusiness, session: DatabaseSession
) -> ItemList[EarningsDay]:
    items = earnings.list_daily_earnings(session, business, days.first_day, days.last_day)
    return ItemList(items=items)


@provider_router.get("/payouts")
def list_payouts(business: CurrentBusiness, context: Context) -> ItemList[PayoutResponse]:
    return ItemList(
        items=[
            PayoutResponse.from_row(payout, business_id=business.id)
            for payout in payouts.list_payouts(context, business)
        ]
    )


@provider_router.post("/payouts/onboarding")
def start_payouts_onboarding(
    business: CurrentBusiness, session: DatabaseSession, context: Context
) -> PayoutAccountResponse:
    account = payouts.start_onboarding(session, context, business)
    return PayoutAccountResponse.model_validate(account)


@provider_router.post("/payouts/refresh")
def refresh_payout_account(
    business: CurrentBusiness, session: DatabaseSession, context: Context
) -> PayoutAccountResponse:
    if account := payouts.refresh_payout_account(session, context, business):
        return PayoutAccountResponse.model_validate(account)
    return PayoutAccountResponse(status=PayoutsStatus.NOT_STARTED, onboarding_url=None)


async def read_body(request: Request) -> bytes:
    return await request.body()


@provider_router.post("/provider/notices", status_code=204, include_in_schema=False)
def receive_provider_notice(
    request: Request,
    body: Annotated[bytes, Depends(read_body)],
    session: DatabaseSession,
    context: Context,
) -> None:
    if notice := context.gateways.require_payments().parse_notice(request.headers, body):
        process_notice(session, context, notice)
