"""The range of a charge, and how its amount divides into line items and tax."""

from collections.abc import Sequence
from decimal import Decimal

from babel.numbers import get_currency_precision

from vanward.errors import ErrorCode, InvalidInputError
from vanward.jobs.models import Job
from vanward.money import TaxMode, calculate_tax, round_half_up
from vanward.payments.models import LineItem, Payment

MIN_TOTAL = Decimal("0.50")
MAX_TOTAL = 10_000


def get_total_limits(currency: str) -> tuple[int, int]:
    minor_unit_count: int = 10 ** get_currency_precision(currency)
    return round_half_up(MIN_TOTAL * minor_unit_count), MAX_TOTAL * minor_unit_count


def validate_total(total_cents: int, currency: str) -> None:
    min_cents, max_cents = get_total_limits(currency)
    if not min_cents <= total_cents <= max_cents:
        raise InvalidInputError(
            ErrorCode.AMOUNT_OUT_OF_RANGE,
            f"amountCents + tipCents = {total_cents} must be between {min_cents} and {max_cents}",
            min_cents=min_cents,
            max_cents=max_cents,
        )


def itemize_amount(payment: Payment, name: str, tax_cents: int | None = None) -> None:
    """Give `payment` one line item. `tax_cents` defaults to the tax share of its amount."""
    if tax_cents is None:
        tax_cents = calculate_tax(payment.amount_cents, payment.tax_rate_percent, TaxMode.INCLUDED)
    added_tax_cents = tax_cents if payment.tax_mode is TaxMode.ADDED else 0
    payment.tax_cents = tax_cents
    payment.line_items = (LineItem(name=name, amount_cents=payment.amount_cents - added_tax_cents),)


def itemize_job(payment: Payment, job: Job, earlier_payments: Sequence[Payment]) -> None:
    """List the service and each add-on when `payment` covers the whole job, else one line."""
    add_on_items = [
        LineItem(name=add_on.name, amount_cents=add_on.price_cents) for add_on in job.add_ons
    ]
    service_cents = job.price_cents - sum(item.amount_cents for item in add_on_items)
    if payment.amount_cents == job.total_cents and service_cents >= 0:
        service_item = LineItem(name=job.service_name, amount_cents=service_cents)
        payment.line_items = (service_item, *add_on_items)
        payment.tax_cents = job.tax_cents
        return

    # The last instalment takes the remaining tax, so that rounding does not change the sum.
    balance_cents = job.total_cents - sum(earlier.amount_cents for earlier in earlier_payments)
    remaining_tax_cents = job.tax_cents - sum(earlier.tax_cents for earlier in earlier_payments)
    is_last = payment.amount_cents == balance_cents and 0 <= remaining_tax_cents <= balance_cents
    itemize_amount(payment, job.service_description, remaining_tax_cents if is_last else None)
