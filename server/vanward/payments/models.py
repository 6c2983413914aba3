from datetime import datetime
from enum import StrEnum

from sqlalchemy import ForeignKeyConstraint, Index
from sqlalchemy.orm import Mapped, mapped_column

from vanward.clients.models import Client
from vanward.database import generate_url_token
from vanward.jobs.models import Job
from vanward.sync.models import SyncedRow, create_revision_index


class PaymentMethod(StrEnum):
    QR = "qr"
    LINK = "link"
    CASH = "cash"
    OTHER = "other"


class PaymentStatus(StrEnum):
    PENDING = "pending"
    SUCCEEDED = "succeeded"
    FAILED = "failed"
    EXPIRED = "expired"
    CANCELED = "canceled"
    REFUNDED = "refunded"


class Payment(SyncedRow):
    __tablename__ = "payments"
    __table_args__ = (
        ForeignKeyConstraint(["business_id", "job_id"], [Job.business_id, Job.id]),
        ForeignKeyConstraint(["business_id", "client_id"], [Client.business_id, Client.id]),
        create_revision_index(),
        Index(None, "business_id", "job_id"),
        Index(None, "business_id", "client_id"),
        Index(None, "business_id", "paid_at"),
    )

    job_id: Mapped[str | None]
    client_id: Mapped[str | None]
    client_name: Mapped[str | None]
    # The secret in the URL of the payment page.
    url_token: Mapped[str] = mapped_column(unique=True, default=generate_url_token)

    amount_cents: Mapped[int]
    tip_cents: Mapped[int]
    refunded_cents: Mapped[int] = mapped_column(default=0)
    currency: Mapped[str]
    method: Mapped[PaymentMethod]
    provider_ref: Mapped[str | None]
    status: Mapped[PaymentStatus]
    created_at: Mapped[datetime]
    paid_at: Mapped[datetime | None]
