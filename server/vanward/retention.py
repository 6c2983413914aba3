"""Deletes the rows that only prevent repetition, once no repetition is possible."""

from datetime import timedelta

from sqlalchemy import delete

from vanward.context import AppContext
from vanward.messaging.models import MessageStatus, OutboxMessage
from vanward.sync.models import IdempotencyRecord

MESSAGE_RETENTION = timedelta(days=30)
# A phone repeats a write whose response it missed when it is next online. Its session ends
# after 30 days without use, but its queue remains until the owner signs in again.
IDEMPOTENCY_RETENTION = timedelta(days=400)


def delete_old_records(context: AppContext) -> None:
    now = context.clock()
    with context.engine.begin() as connection:
        connection.execute(
            delete(OutboxMessage).where(
                OutboxMessage.created_at < now - MESSAGE_RETENTION,
                OutboxMessage.status != MessageStatus.QUEUED,
            )
        )
        connection.execute(
            delete(IdempotencyRecord).where(
                IdempotencyRecord.created_at < now - IDEMPOTENCY_RETENTION
            )
        )
