from datetime import datetime
from decimal import Decimal
from enum import StrEnum

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    Computed,
    ForeignKeyConstraint,
    Index,
    Numeric,
    text,
)
from sqlalchemy.orm import Mapped, mapped_column

from vanward.clients.models import Client
from vanward.database import ValidatedJson
from vanward.errors import ErrorCode
from vanward.i18n.translation import Language
from vanward.jobs.models import Job
from vanward.messaging.models import Channel, MessageStatus
from vanward.money import TaxMode
from vanward.schemas import ApiModel
from vanward.sync.models import SyncedRow, create_revision_index


class PaymentMethod(StrEnum):
    QR = "qr"
    LINK = "link"
    CASH = "cash"
    OTHER = "other"

    @property
    def is_card(self) -> bool:
        return self in (PaymentMethod.QR, PaymentMethod.LINK)


class PaymentStatus(StrEnum):
    PENDING = "pending"
    SUCCEEDED = "succeeded"
    FAILED = "failed"
    EXPIRED = "expired"
    CANCELED = "canceled"
    # Refunded in full. A payment that is refunded in part stays `succeeded`.
    REFUNDED = "refunded"


class LineItem(ApiModel):
    # Empty for a charge with no job and no description.
    name: str
    amount_cents: int


class Refund(ApiModel):
    amount_cents: int
    created_at: datetime


class Delivery(ApiModel):
    """The latest message that carried a payment's link or receipt."""

    # The id of the outbox message.
    id: str
    channel: Channel
    to: str
    status: MessageStatus = MessageStatus.QUEUED
    # An attempt has failed, and the outbox keeps trying.
    is_delayed: bool = False
    sent_at: datetime | None = None


class Payment(SyncedRow):
    __tablename__ = "payments"
    __table_args__ = (
        ForeignKeyConstraint(["business_id", "job_id"], [Job.business_id, Job.id]),
        ForeignKeyConstraint(["business_id", "client_id"], [Client.business_id, Client.id]),
        CheckConstraint(
            "refunded_cents BETWEEN 0 AND amount_cents + tip_cents", name="refund_within_total"
        ),
        create_revision_index(),
        Index(None, "business_id", "job_id"),
        Index(None, "business_id", "client_id", "effective_at"),
        Index(None, "business_id", "effective_at", "id"),
        Index(None, "business_id", "paid_at"),
        Index(None, "business_id", "last_refunded_at"),
        Index(None, "expires_at", postgresql_where=text("status = 'pending'")),
        Index(None, "next_poll_at", postgresql_where=text("next_poll_at IS NOT NULL")),
        Index(
            "uq_payments_pending_job",
            "business_id",
            "job_id",
            unique=True,
            postgresql_where=text("status = 'pending'"),
        ),
    )
    not_found_code = ErrorCode.PAYMENT_NOT_FOUND

    job_id: Mapped[str | None]
    client_id: Mapped[str | None]
    client_name: Mapped[str | None]
    language: Mapped[Language]
    # The secret in the URL of the payment page.
    url_token: Mapped[str] = mapped_column(unique=True)
    method: Mapped[PaymentMethod]
    status: Mapped[PaymentStatus]

    currency: Mapped[str]
    # With tax and without the tip: the sum of `line_items`, plus `tax_cents` if tax is added.
    amount_cents: Mapped[int]
    # What the job had left to pay when this payment was created. None without a job.
    job_balance_cents: Mapped[int | None] = mapped_column(BigInteger)
    line_items: Mapped[tuple[LineItem, ...]] = mapped_column(ValidatedJson(tuple[LineItem, ...]))
    tax_cents: Mapped[int]
    tax_rate_percent: Mapped[Decimal] = mapped_column(Numeric(7, 4))
    tax_mode: Mapped[TaxMode]
    tip_cents: Mapped[int]
    # The owner set no tip, so the client may choose one on the payment page.
    allows_client_tip: Mapped[bool] = mapped_column(default=False)

    refunds: Mapped[tuple[Refund, ...]] = mapped_column(
        ValidatedJson(tuple[Refund, ...]), default=()
    )
    refunded_cents: Mapped[int] = mapped_column(default=0)
    last_refunded_at: Mapped[datetime | None]
    # The provider confirmed the charge after it had expired, failed or been voided.
    is_late: Mapped[bool] = mapped_column(default=False)
    # The part of a late payment that its job did not owe.
    overpaid_cents: Mapped[int] = mapped_column(default=0)

    provider_ref: Mapped[str | None] = mapped_column(unique=True)
    was_declined: Mapped[bool] = mapped_column(default=False)
    is_processing: Mapped[bool] = mapped_column(default=False)
    checkout_opened_at: Mapped[datetime | None]
    # Null once the provider has nothing more to report. Changing it needs no new revision.
    next_poll_at: Mapped[datetime | None]

    receipt_number: Mapped[int | None]
    receipt: Mapped[Delivery | None] = mapped_column(ValidatedJson(Delivery))
    link_delivery: Mapped[Delivery | None] = mapped_column(ValidatedJson(Delivery))

    created_at: Mapped[datetime]
    expires_at: Mapped[datetime | None]
    # Set if and only if `status` is `succeeded` or `refunded`.
    paid_at: Mapped[datetime | None]
    effective_at: Mapped[datetime] = mapped_column(
        Computed("COALESCE(paid_at, created_at)", persisted=True)
    )

    @property
    def total_cents(self) -> int:
        return self.amount_cents + self.tip_cents

    @property
    def owner_tip_cents(self) -> int:
        return 0 if self.allows_client_tip else self.tip_cents

    @property
    def net_amount_cents(self) -> int:
        """What a paid payment contributes to its job. Refunds reduce the tip last."""
        return max(self.amount_cents - self.refunded_cents, 0)

    @property
    def path(self) -> str:
        return f"/p/{self.url_token}"

    def get_status(self, now: datetime) -> PaymentStatus:
        """Return the status at `now`, even if the expiry task has not run yet."""
        if self.status is PaymentStatus.PENDING and self.expires_at and self.expires_at <= now:
            return PaymentStatus.EXPIRED
        return self.status
