"""Takes the client from the payment page to the provider's checkout, with the tip they chose."""

from sqlalchemy.orm import Session

from vanward.businesses.locking import lock_business
from vanward.businesses.models import Business
from vanward.context import AppContext
from vanward.payments.amounts import validate_total
from vanward.payments.charges import build_charge_request
from vanward.payments.models import Payment, PaymentStatus
from vanward.payments.provider import ChargeState
from vanward.payments.settlement import apply_charge


def start_checkout(
    session: Session, context: AppContext, business: Business, payment: Payment, tip_cents: int
) -> str | None:
    """Return the provider's checkout URL, or None if the payment can no longer be paid.

    A provider charge has a fixed total, so another tip needs another charge. That one is created
    only after the provider has canceled the first, so that at most one of them can be paid.
    """
    old_ref = payment.provider_ref
    if old_ref is None or payment.get_status(context.clock()) is not PaymentStatus.PENDING:
        return None
    provider = context.gateways.require_payments()
    total_cents = payment.amount_cents + tip_cents
    validate_total(total_cents, payment.currency)
    request = build_charge_request(context, business, payment, old_ref, total_cents)

    is_same_tip = tip_cents == payment.tip_cents
    charge = provider.get_status(old_ref) if is_same_tip else provider.cancel_charge(old_ref)
    if charge.state is ChargeState.CANCELED:
        charge = provider.create_charge(request)
    elif charge.state is not ChargeState.PENDING:
        apply_charge(session, context, payment, charge)
        return None

    lock_business(session, business.id)
    is_superseded = payment.provider_ref not in (old_ref, charge.ref)
    if payment.status is not PaymentStatus.PENDING or is_superseded:
        return None
    payment.provider_ref = charge.ref
    payment.tip_cents = tip_cents
    payment.was_declined = charge.was_declined
    payment.checkout_opened_at = payment.next_poll_at = context.clock()
    return charge.checkout_url
