"""The client's payment page, which becomes the receipt once the payment is made."""

from contextlib import suppress
from typing import Annotated

from fastapi import Depends, Form, Request, Response
from fastapi.responses import RedirectResponse
from pydantic import BaseModel, Field
from sqlalchemy import select

from vanward.businesses.models import Business
from vanward.context import AppContext
from vanward.errors import ErrorCode, InvalidInputError, NotFoundError
from vanward.i18n.formatting import Formatter
from vanward.payments.amounts import get_total_limits
from vanward.payments.checkout import start_checkout
from vanward.payments.models import Payment, PaymentStatus
from vanward.payments.payouts import ONBOARDING_RETURN_PATH
from vanward.payments.provider import ProviderError
from vanward.payments.receipt_lines import (
    build_receipt_values,
    list_amount_lines,
    list_included_tax_lines,
)
from vanward.payments.reconciliation import refresh_payment
from vanward.payments.tips import TIP_PERCENTS, calculate_tip, format_amount, parse_amount
from vanward.schemas import Id
from vanward.web.dependencies import Context, DatabaseSession
from vanward.web.pages import negotiate_language, render_page
from vanward.web.routing import ProviderRoute, create_router

router = create_router("pages")
provider_router = create_router("pages", ProviderRoute)


class TipForm(BaseModel):
    # A percentage of the amount, or "other" for `custom_tip`.
    tip: Annotated[str, Field(pattern=r"^([0-9]{1,2}|other)$")] = "0"
    custom_tip: Annotated[str, Field(max_length=20)] = ""


def get_payment_by_token(token: Id, session: DatabaseSession) -> Payment:
    payment = session.scalar(select(Payment).where(Payment.url_token == token))
    if payment is None:
        raise NotFoundError(ErrorCode.PAYMENT_NOT_FOUND, "no payment has this token")
    return payment


LinkedPayment = Annotated[Payment, Depends(get_payment_by_token)]


def get_formatter(request: Request, payment: LinkedPayment, session: DatabaseSession) -> Formatter:
    business = session.get_one(Business, payment.business_id)
    return Formatter(negotiate_language(request, business.language), business)


PageFormatter = Annotated[Formatter, Depends(get_formatter)]


def accepts_cards(context: AppContext, business: Business) -> bool:
    return context.gateways.payments is not None and business.payouts_enabled


@router.get("/p/{token}", include_in_schema=False)
def show_payment(
    request: Request, payment: LinkedPayment, formatter: PageFormatter, context: Context
) -> Response:
    business = formatter.business
    status = payment.get_status(context.clock())
    if payment.paid_at:
        values = build_receipt_values(payment, formatter)
        return render_page(request, "payments/receipt.html", business, 200, **values)
    if payment.is_processing:
        return render_page(request, "payments/processing.html", business, payment=payment)
    if status is PaymentStatus.PENDING and accepts_cards(context, business):
        return render_form(request, payment, formatter, restore_tip_form(payment, formatter))

    reason = "unavailable" if status is PaymentStatus.PENDING else status.value
    reason = reason if payment.method.is_card else "undone"
    return render_page(request, "payments/closed.html", business, reason=reason)


@provider_router.post("/p/{token}", include_in_schema=False)
def submit_payment_form(
    request: Request,
    form: Annotated[TipForm, Form()],
    payment: LinkedPayment,
    formatter: PageFormatter,
    session: DatabaseSession,
    context: Context,
) -> Response:
    checkout_url = None
    try:
        if accepts_cards(context, formatter.business):
            tip_cents = read_tip(form, payment, formatter)
            checkout_url = start_checkout(session, context, formatter.business, payment, tip_cents)
    except (InvalidInputError, ProviderError) as error:
        return render_form(request, payment, formatter, form, error.code, error.status_code)
    return RedirectResponse(checkout_url or payment.path, 303)


@provider_router.get("/p/{token}/return", include_in_schema=False)
def return_from_checkout(
    payment: LinkedPayment, session: DatabaseSession, context: Context
) -> Response:
    """Treat the client's return like a notice, since it can arrive before the real one."""
    with suppress(ProviderError):
        refresh_payment(session, context, payment)
    return RedirectResponse(payment.path, 303)


@router.get(ONBOARDING_RETURN_PATH, include_in_schema=False)
def return_from_onboarding(request: Request) -> Response:
    return render_page(request, "payments/onboarding_return.html", None)


def read_tip(form: TipForm, payment: Payment, formatter: Formatter) -> int:
    if not payment.allows_client_tip:
        return payment.tip_cents
    if form.tip == "other":
        return parse_amount(form.custom_tip, payment.currency, formatter.locale)
    return calculate_tip(payment.amount_cents, int(form.tip))


def restore_tip_form(payment: Payment, formatter: Formatter) -> TipForm:
    """Preselect the tip that the client chose on an earlier visit."""
    for percent in TIP_PERCENTS:
        if calculate_tip(payment.amount_cents, percent) == payment.tip_cents:
            return TipForm(tip=str(percent))
    custom_tip = format_amount(payment.tip_cents, payment.currency, formatter.locale)
    return TipForm(tip="other", custom_tip=custom_tip)


def render_form(
    request: Request,
    payment: Payment,
    formatter: Formatter,
    form: TipForm,
    error_code: ErrorCode | None = None,
    status_code: int = 200,
) -> Response:
    max_tip_cents = get_total_limits(payment.currency)[1] - payment.amount_cents
    tips = {percent: calculate_tip(payment.amount_cents, percent) for percent in TIP_PERCENTS}
    return render_page(
        request,
        "payments/pay.html",
        formatter.business,
        status_code,
        payment=payment,
        amount_lines=list_amount_lines(payment, formatter, payment.owner_tip_cents),
        included_tax_lines=list_included_tax_lines(payment, formatter),
        tip_choices=[(percent, cents) for percent, cents in tips.items() if cents <= max_tip_cents],
        max_tip_cents=max_tip_cents,
        form=form,
        error_code=error_code,
    )
