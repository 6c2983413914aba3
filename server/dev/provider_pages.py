"""The fake provider's own site: the checkout and the payouts onboarding."""

import re
from datetime import timedelta
from pathlib import Path
from typing import Annotated, Literal

from babel import Locale
from fastapi import Form, Request, Response
from fastapi.responses import FileResponse, RedirectResponse
from fastapi.templating import Jinja2Templates

from dev.fake_provider import get_fake_provider
from dev.fake_tables import FakeAccount, FakeCharge
from dev.payments_router import send_notice
from vanward.businesses.models import PayoutsStatus
from vanward.context import AppContext
from vanward.errors import ErrorCode, NotFoundError
from vanward.money import format_money
from vanward.payments.provider import ChargeState, Notice
from vanward.schemas import Id
from vanward.web.dependencies import Context, DatabaseSession
from vanward.web.routing import ProviderRoute, create_router

SITE_DIRECTORY = Path(__file__).parent / "provider_site"
REVIEW_DURATION = timedelta(minutes=2)

# A card that leaves the charge pending is declined.
OUTCOMES_BY_CARD = {
    "4242424242424242": ChargeState.SUCCEEDED,
    "4000000000000002": ChargeState.PENDING,
    "4000000000000077": ChargeState.PROCESSING,
}

router = create_router("dev", ProviderRoute)
templates = Jinja2Templates(SITE_DIRECTORY)


@router.get("/dev/provider.css", include_in_schema=False)
def get_stylesheet() -> Response:
    return FileResponse(SITE_DIRECTORY / "provider.css")


@router.get("/dev/checkout/{charge_ref}", include_in_schema=False)
def show_checkout(request: Request, charge_ref: Id, context: Context) -> Response:
    return render_checkout(request, load_charge(context, charge_ref))


@router.post("/dev/checkout/{charge_ref}", include_in_schema=False)
def submit_checkout(
    request: Request,
    charge_ref: Id,
    session: DatabaseSession,
    context: Context,
    card_number: Annotated[str, Form()] = "",
) -> Response:
    outcome = OUTCOMES_BY_CARD.get(re.sub(r"\D", "", card_number))
    if outcome:
        get_fake_provider(context).submit_payment(charge_ref, outcome)
        send_notice(session, context, Notice(charge_ref))
    return render_checkout(request, load_charge(context, charge_ref), is_card_unknown=not outcome)


@router.get("/dev/onboarding/{account_id}", include_in_schema=False)
def show_onboarding(request: Request, account_id: Id, context: Context) -> Response:
    values = {"account": load_account(context, account_id)}
    return templates.TemplateResponse(request, "onboarding.html", values)


@router.post("/dev/onboarding/{account_id}", include_in_schema=False)
def submit_onboarding(
    account_id: Id,
    outcome: Annotated[Literal["approved", "review", "rejected", "closed_bank"], Form()],
    session: DatabaseSession,
    context: Context,
) -> Response:
    account = load_account(context, account_id)
    statuses = {"review": PayoutsStatus.IN_REVIEW, "rejected": PayoutsStatus.FAILED}
    get_fake_provider(context).set_account_status(
        account_id,
        statuses.get(outcome, PayoutsStatus.ENABLED),
        approves_at=context.clock() + REVIEW_DURATION if outcome == "review" else None,
        is_bank_account_closed=outcome == "closed_bank",
    )
    send_notice(session, context, Notice(account_id=account_id))
    return RedirectResponse(account.return_url, 303)


def load_charge(context: AppContext, charge_ref: str) -> FakeCharge:
    provider = get_fake_provider(context)
    with provider.begin_call() as session:
        return provider.lock_charge(session, charge_ref)


def load_account(context: AppContext, account_id: str) -> FakeAccount:
    with get_fake_provider(context).begin_call() as session:
        account = session.get(FakeAccount, account_id)
    if account is None:
        raise NotFoundError(ErrorCode.NOT_FOUND, f"account_id={account_id} does not exist")
    return account


def render_checkout(
    request: Request, charge: FakeCharge, is_card_unknown: bool = False
) -> Response:
    if charge.state is not ChargeState.PENDING:
        return RedirectResponse(charge.return_url, 303)
    values = {
        "charge": charge,
        "total": format_money(charge.total_cents, charge.currency, Locale("en")),
        "is_card_unknown": is_card_unknown,
    }
    return templates.TemplateResponse(request, "checkout.html", values)
