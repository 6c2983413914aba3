"""The business's account at the provider, and the payouts to its bank."""

import logging

from sqlalchemy import select
from sqlalchemy.orm import Session

from vanward.businesses.locking import lock_business
from vanward.businesses.models import Business, PayoutsStatus
from vanward.context import AppContext
from vanward.payments.provider import Payout, PayoutAccount, PayoutAccountRequest, ProviderError

ONBOARDING_RETURN_PATH = "/payouts/return"

logger = logging.getLogger(__name__)


def start_onboarding(session: Session, context: AppContext, business: Business) -> PayoutAccount:
    if account := refresh_payout_account(session, context, business):
        return account
    account = context.gateways.require_payments().create_payout_account(
        PayoutAccountRequest(
            idempotency_key=business.id,
            business_name=business.name,
            country=business.country,
            return_url=context.settings.public_url + ONBOARDING_RETURN_PATH,
        )
    )
    store_payout_account(session, business, account)
    return account


def refresh_payout_account(
    session: Session, context: AppContext, business: Business
) -> PayoutAccount | None:
    provider = context.gateways.require_payments()
    if business.payout_account_id is None:
        return None
    account = provider.get_payout_account(business.payout_account_id)
    store_payout_account(session, business, account)
    return account


def store_payout_account(session: Session, business: Business, account: PayoutAccount) -> None:
    if (business.payout_account_id, business.payouts_status) != (account.id, account.status):
        lock_business(session, business.id)
        business.payout_account_id = account.id
        business.payouts_status = account.status


def poll_payout_accounts(context: AppContext) -> None:
    """Find the result of a review whose notice was lost."""
    if context.gateways.payments is None:
        return
    query = select(Business).where(Business.payouts_status == PayoutsStatus.IN_REVIEW)
    with context.session_factory() as session:
        for business in session.scalars(query).all():
            try:
                refresh_payout_account(session, context, business)
            except ProviderError as error:
                logger.warning("Polling the account of business %s failed: %s", business.id, error)
            session.commit()


def list_payouts(context: AppContext, business: Business) -> list[Payout]:
    if business.payout_account_id is None:
        return []
    return context.gateways.require_payments().list_payouts(business.payout_account_id)
