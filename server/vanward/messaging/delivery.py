"""Delivers queued messages at least once, with a lease, backoff and an attempt limit."""

import logging
from datetime import timedelta

from sqlalchemy import select

from vanward.context import AppContext, Gateways
from vanward.messaging.gateways import DeliveryError, Email, PermanentDeliveryError
from vanward.messaging.models import Channel, MessageStatus, OutboxMessage
from vanward.messaging.suppression import require_deliverable
from vanward.payments.messages import record_delivery_outcome

LEASE_DURATION = timedelta(minutes=1)
FIRST_RETRY_DELAY = timedelta(seconds=5)
MAX_RETRY_DELAY = timedelta(minutes=15)
# With the delays above, the attempts span one day.
MAX_ATTEMPT_COUNT = 104

logger = logging.getLogger(__name__)


def deliver_due_messages(context: AppContext, channel: Channel) -> None:
    while message := claim_message(context, channel):
        record_attempt(context, message, attempt_delivery(context, message))


def claim_message(context: AppContext, channel: Channel) -> OutboxMessage | None:
    now = context.clock()
    with context.session_factory.begin() as session:
        message = session.scalar(
            select(OutboxMessage)
            .where(
                OutboxMessage.status == MessageStatus.QUEUED,
                OutboxMessage.channel == channel,
                OutboxMessage.next_attempt_at <= now,
            )
            .order_by(OutboxMessage.next_attempt_at)
            .limit(1)
            .with_for_update(skip_locked=True)
        )
        if message:
            message.attempt_count += 1
            message.next_attempt_at = now + LEASE_DURATION
        return message


def attempt_delivery(context: AppContext, message: OutboxMessage) -> MessageStatus:
    try:
        require_deliverable(context, message)
        send_message(context.gateways, message)
    except PermanentDeliveryError as error:
        logger.warning("Message %s was refused: %s", message.id, error)
        return MessageStatus.FAILED
    except Exception as error:
        # An adapter's own exception text can contain the recipient.
        reason = error if isinstance(error, DeliveryError) else type(error).__name__
        logger.warning("Attempt %d of %s failed: %s", message.attempt_count, message.id, reason)
        has_attempts_left = message.attempt_count < MAX_ATTEMPT_COUNT
        return MessageStatus.QUEUED if has_attempts_left else MessageStatus.FAILED
    return MessageStatus.SENT


def send_message(gateways: Gateways, message: OutboxMessage) -> None:
    if message.channel is Channel.EMAIL:
        gateways.mail.send(Email(message.recipient, message.subject, message.body, message.html))
    elif message.channel is Channel.SMS and gateways.sms:
        gateways.sms.send(message.recipient, message.body)
    elif message.channel is Channel.PUSH and gateways.push:
        gateways.push.send(message.recipient, message.subject, message.body)
    else:
        raise PermanentDeliveryError(f"no gateway is configured for channel {message.channel}")


def calculate_retry_delay(attempt_count: int) -> timedelta:
    seconds = FIRST_RETRY_DELAY.total_seconds() * 2 ** (attempt_count - 1)
    return timedelta(seconds=min(seconds, MAX_RETRY_DELAY.total_seconds()))


def record_attempt(context: AppContext, claimed: OutboxMessage, status: MessageStatus) -> None:
    with context.session_factory.begin() as session:
        message = session.get(OutboxMessage, (claimed.business_id, claimed.id))
        if message is None:  # The account was deleted during the attempt.
            return
        record_delivery_outcome(session, context, message, status)
        message.status = status
        message.next_attempt_at = context.clock() + calculate_retry_delay(message.attempt_count)
