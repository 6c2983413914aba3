from datetime import datetime
from enum import StrEnum

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from vanward.businesses.tenancy import OwnedRow
from vanward.database import Base


class Channel(StrEnum):
    SMS = "sms"
    EMAIL = "email"
    PUSH = "push"


class MessageStatus(StrEnum):
    QUEUED = "queued"
    SENT = "sent"
    FAILED = "failed"


class OutboxMessage(OwnedRow):
    """A message to deliver. Its `id` is the deduplication key, such as "reminder:<job id>"."""

    __tablename__ = "outbox_messages"
    __table_args__ = (
        Index(None, "channel", "next_attempt_at", postgresql_where=text("status = 'queued'")),
    )

    channel: Mapped[Channel]
    # A phone number, an e-mail address or a user id, by channel.
    recipient: Mapped[str]
    subject: Mapped[str]
    body: Mapped[str]
    html: Mapped[str | None]
    status: Mapped[MessageStatus] = mapped_column(default=MessageStatus.QUEUED)
    attempt_count: Mapped[int] = mapped_column(default=0)
    # Also the end of the lease while a worker is sending.
    next_attempt_at: Mapped[datetime]
    created_at: Mapped[datetime] = mapped_column(index=True)


class SmsOptOut(Base):
    """A phone number that sent STOP."""

    __tablename__ = "sms_opt_outs"

    phone_e164: Mapped[str] = mapped_column(primary_key=True)
    created_at: Mapped[datetime]
