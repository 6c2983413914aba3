"""Queues a payment's link and receipt, and records on the payment how their delivery went."""

from datetime import datetime

from sqlalchemy.orm import Session

from vanward.businesses.locking import lock_business
from vanward.businesses.models import Business
from vanward.businesses.tenancy import get_owned
from vanward.clients.models import Client
from vanward.contacts import normalize_email, normalize_phone
from vanward.context import AppContext
from vanward.database import generate_id
from vanward.errors import ConflictError, ErrorCode
from vanward.messaging.consent import choose_client_recipient
from vanward.messaging.models import Channel, MessageStatus, OutboxMessage
from vanward.messaging.outbox import MessageContent, Recipient, enqueue_message
from vanward.messaging.owner_notifications import notify_owner
from vanward.payments.job_balance import get_payment_job
from vanward.payments.message_content import (
    build_link_content,
    build_owner_content,
    build_receipt_content,
)
from vanward.payments.models import Delivery, Payment, PaymentMethod, PaymentStatus
from vanward.payments.schemas import ReceiptResend

# The id of a tracked outbox message is "payment:<payment id>:<unique suffix>".
MESSAGE_ID_PREFIX = "payment:"


def get_contact_details(session: Session, payment: Payment) -> tuple[str | None, str | None]:
    """Return the current phone number and e-mail address of whoever pays."""
    job = get_payment_job(session, payment)
    if job and job.contact and job.client_id == payment.client_id:
        return job.contact.phone_e164, job.contact.email
    if payment.client_id:
        client = session.get_one(Client, (payment.business_id, payment.client_id))
        return client.phone_e164, client.email
    return None, None


def queue_delivery(
    session: Session,
    context: AppContext,
    payment: Payment,
    current: Delivery | None,
    recipient: Recipient,
    content: MessageContent,
) -> Delivery:
    """Queue a message, unless `current` is still waiting to reach the same recipient."""
    if current and current.status is MessageStatus.QUEUED and current.to == recipient.address:
        return current
    message_id = f"{MESSAGE_ID_PREFIX}{payment.id}:{generate_id()}"
    enqueue_message(session, payment.business_id, message_id, recipient, content, context.clock())
    return Delivery(id=message_id, channel=recipient.channel, to=recipient.address)


def queue_link(session: Session, context: AppContext, business: Business, payment: Payment) -> bool:
    """Text the link. Return False if SMS cannot reach the client; the owner then shares it."""
    payment.method = PaymentMethod.LINK
    phone_e164, _ = get_contact_details(session, payment)
    recipient = choose_client_recipient(session, context.gateways, phone_e164, None)
    if recipient:
        content = build_link_content(context, business, payment)
        payment.link_delivery = queue_delivery(
            session, context, payment, payment.link_delivery, recipient, content
        )
    return recipient is not None


def queue_receipt(
    session: Session,
    context: AppContext,
    business: Business,
    payment: Payment,
    contact_details: tuple[str | None, str | None] | None = None,
) -> bool:
    """Queue the receipt by SMS, else by e-mail. Return False if neither reaches the client."""
    phone_e164, email = contact_details or get_contact_details(session, payment)
    recipient = choose_client_recipient(session, context.gateways, phone_e164, email)
    if recipient:
        content = build_receipt_content(context, business, payment, recipient.channel)
        payment.receipt = queue_delivery(
            session, context, payment, payment.receipt, recipient, content
        )
    return recipient is not None


def resend_receipt(
    session: Session, context: AppContext, business: Business, payment_id: str, body: ReceiptResend
) -> Payment:
    phone_e164 = normalize_phone(body.phone, business.country) if body.phone else None
    email = normalize_email(body.email) if body.email else None
    lock_business(session, business.id)
    payment = get_owned(session, Payment, business, payment_id)
    if not (payment.paid_at and payment.method.is_card):
        raise ConflictError(
            ErrorCode.PAYMENT_STATE_CHANGED, f"no provider has confirmed Payment id={payment.id}"
        )
    contact_details = (phone_e164, email) if phone_e164 or email else None
    if not queue_receipt(session, context, business, payment, contact_details):
        raise ConflictError(ErrorCode.RECIPIENT_MISSING, "the client has no usable phone or email")
    return payment


def notify_owner_of_payment(
    session: Session, context: AppContext, business: Business, payment: Payment
) -> None:
    content = build_owner_content(business, payment)
    notify_owner(session, context, business, f"paid:{payment.id}", content)


def get_message_payment(session: Session, message: OutboxMessage) -> Payment:
    return session.get_one(Payment, (message.business_id, message.id.split(":")[1]))


def is_obsolete_link(session: Session, message: OutboxMessage, now: datetime) -> bool:
    """Return whether `message` carries the link of a charge that can no longer be paid."""
    if not message.id.startswith(MESSAGE_ID_PREFIX):
        return False
    payment = get_message_payment(session, message)
    is_link = payment.link_delivery is not None and payment.link_delivery.id == message.id
    return is_link and payment.get_status(now) is not PaymentStatus.PENDING


def record_delivery_outcome(
    session: Session, context: AppContext, message: OutboxMessage, status: MessageStatus
) -> None:
    """Show the result of an attempt on the payment that `message` belongs to, if there is one."""
    is_repeated_delay = status is MessageStatus.QUEUED and message.attempt_count > 1
    if not message.id.startswith(MESSAGE_ID_PREFIX) or is_repeated_delay:
        return
    business = lock_business(session, message.business_id)
    payment = get_message_payment(session, message)
    outcome = {
        "status": status,
        "is_delayed": status is MessageStatus.QUEUED,
        "sent_at": context.clock() if status is MessageStatus.SENT else None,
    }
    if payment.link_delivery and payment.link_delivery.id == message.id:
        payment.link_delivery = payment.link_delivery.model_copy(update=outcome)
    if payment.receipt and payment.receipt.id == message.id:
        payment.receipt = payment.receipt.model_copy(update=outcome)
        if status is MessageStatus.FAILED and message.channel is Channel.SMS:
            _, email = get_contact_details(session, payment)
            queue_receipt(session, context, business, payment, (None, email))
