"""Queues messages in the transaction that causes them."""

from dataclasses import dataclass
from datetime import datetime

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from vanward.context import Gateways
from vanward.messaging.models import Channel, OutboxMessage

# The "raw" strategy skips the ORM's bulk path, which costs more than the insert itself.
ENQUEUE_STATEMENT = (
    insert(OutboxMessage).on_conflict_do_nothing().execution_options(dml_strategy="raw")
)


@dataclass(frozen=True)
class Recipient:
    channel: Channel
    address: str


@dataclass(frozen=True)
class MessageContent:
    # The e-mail subject or push title. SMS has none.
    subject: str
    body: str
    html: str | None = None


def choose_recipient(
    gateways: Gateways, phone_e164: str | None, email: str | None
) -> Recipient | None:
    """Prefer SMS, then e-mail. Return None when neither can reach the person."""
    if phone_e164 and gateways.sms:
        return Recipient(Channel.SMS, phone_e164)
    return Recipient(Channel.EMAIL, email) if email else None


def enqueue_message(
    session: Session,
    business_id: str,
    deduplication_key: str,
    recipient: Recipient,
    content: MessageContent,
    now: datetime,
) -> None:
    """Queue a message, unless one with `deduplication_key` was queued before."""
    session.execute(
        ENQUEUE_STATEMENT,
        {
            "business_id": business_id,
            "id": deduplication_key,
            "channel": recipient.channel,
            "recipient": recipient.address,
            "subject": content.subject,
            "body": content.body,
            "html": content.html,
            "next_attempt_at": now,
            "created_at": now,
        },
    )
