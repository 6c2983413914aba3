"""The texts of a payment's messages."""

from vanward.businesses.models import Business
from vanward.context import AppContext
from vanward.i18n.formatting import PLAIN_SPACES, Formatter
from vanward.messaging.models import Channel
from vanward.messaging.outbox import MessageContent
from vanward.payments.models import Payment
from vanward.payments.receipt_lines import build_receipt_values, format_receipt_number
from vanward.web.emails import render_email


def format_client_text(key: str, formatter: Formatter, payment: Payment, public_url: str) -> str:
    total = formatter.format_money(payment.total_cents).translate(PLAIN_SPACES)
    url = public_url + payment.path
    return formatter.translate(key, business=formatter.business.name, total=total, url=url)


def build_link_content(context: AppContext, business: Business, payment: Payment) -> MessageContent:
    formatter = Formatter(payment.language, business)
    body = format_client_text("payments.linkText", formatter, payment, context.settings.public_url)
    return MessageContent("", body)


def build_receipt_content(
    context: AppContext, business: Business, payment: Payment, channel: Channel
) -> MessageContent:
    formatter = Formatter(payment.language, business)
    public_url = context.settings.public_url
    body = format_client_text("payments.receiptText", formatter, payment, public_url)
    if channel is Channel.SMS:
        return MessageContent("", body)
    subject = formatter.translate(
        "payments.receiptSubject", number=format_receipt_number(payment), business=business.name
    )
    values = build_receipt_values(payment, formatter)
    html = render_email("email/receipt.html", formatter, public_url, **values)
    return MessageContent(subject, body, html)


def build_owner_content(business: Business, payment: Payment) -> MessageContent:
    formatter = Formatter(business.language, business)
    body = formatter.translate(
        "payments.ownerOverpaidText" if payment.overpaid_cents else "payments.ownerPaidText",
        client=payment.client_name or formatter.translate("payments.unnamedClient"),
        total=formatter.format_money(payment.total_cents),
        overpaid=formatter.format_money(payment.overpaid_cents),
    )
    return MessageContent(formatter.translate("payments.ownerPaidTitle"), body)
