"""The labelled amounts that the payment page, the receipt page and the receipt e-mail list."""

from vanward.i18n.formatting import Formatter
from vanward.money import TaxMode
from vanward.payments.models import Payment, PaymentMethod

Line = tuple[str, str]

METHOD_KEYS = {
    PaymentMethod.QR: "payments.methodCard",
    PaymentMethod.LINK: "payments.methodCard",
    PaymentMethod.CASH: "payments.methodCash",
    PaymentMethod.OTHER: "payments.methodOther",
}


def list_amount_lines(payment: Payment, formatter: Formatter, tip_cents: int) -> list[Line]:
    """Return the lines that add up to the total."""
    amounts = [
        (item.name or formatter.translate("payments.serviceLabel"), item.amount_cents)
        for item in payment.line_items
    ]
    if payment.tax_cents and payment.tax_mode is TaxMode.ADDED:
        amounts.append((get_tax_label(payment, formatter), payment.tax_cents))
    if tip_cents:
        amounts.append((formatter.translate("payments.tipLabel"), tip_cents))
    return [(label, formatter.format_money(cents)) for label, cents in amounts]


def list_included_tax_lines(payment: Payment, formatter: Formatter) -> list[Line]:
    if payment.tax_cents and payment.tax_mode is TaxMode.INCLUDED:
        return [(get_tax_label(payment, formatter), formatter.format_money(payment.tax_cents))]
    return []


def list_refund_lines(payment: Payment, formatter: Formatter) -> list[Line]:
    return [
        (
            formatter.translate("payments.refundOn", date=formatter.format_date(refund.created_at)),
            formatter.format_money(-refund.amount_cents),
        )
        for refund in payment.refunds
    ]


def get_tax_label(payment: Payment, formatter: Formatter) -> str:
    rate = formatter.format_percent(payment.tax_rate_percent)
    is_added = payment.tax_mode is TaxMode.ADDED
    key = "payments.taxLabel" if is_added else "payments.includedTaxLabel"
    return formatter.translate(key, rate=rate)


def build_receipt_values(payment: Payment, formatter: Formatter) -> dict[str, object]:
    """Return the template values that the receipt page and the receipt e-mail share."""
    business = formatter.business
    return {
        "payment": payment,
        "amount_lines": list_amount_lines(payment, formatter, payment.tip_cents),
        "included_tax_lines": list_included_tax_lines(payment, formatter),
        "refund_lines": list_refund_lines(payment, formatter),
        "receipt_number": format_receipt_number(payment),
        "method_name": formatter.translate(METHOD_KEYS[payment.method]),
        "receipt_footer": business.receipt_footer if business.is_pro else "",
    }


def format_receipt_number(payment: Payment) -> str:
    return f"{payment.receipt_number:04d}"
