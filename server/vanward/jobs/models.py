from datetime import datetime, timedelta
from decimal import Decimal
from enum import StrEnum

from sqlalchemy import BigInteger, CheckConstraint, ForeignKeyConstraint, Index, Numeric, text
from sqlalchemy.orm import Mapped, mapped_column

from vanward.catalog.add_ons import AddOn
from vanward.clients.models import Client
from vanward.database import ValidatedJson, generate_url_token
from vanward.errors import ErrorCode
from vanward.geo.schemas import Address
from vanward.i18n.translation import Language
from vanward.money import TaxMode, calculate_tax, calculate_total
from vanward.schemas import ApiModel
from vanward.sync.models import SyncedRow, create_revision_index

# Bounds the index range that a query for overlapping jobs has to scan.
MAX_JOB_DURATION = timedelta(days=3)


class JobStatus(StrEnum):
    SCHEDULED = "scheduled"
    EN_ROUTE = "en_route"
    IN_PROGRESS = "in_progress"
    COMPLETED = "completed"
    CANCELED = "canceled"


class JobSource(StrEnum):
    OWNER = "owner"
    BOOKING = "booking"


class PaymentState(StrEnum):
    UNPAID = "unpaid"
    PENDING = "pending"
    PAID = "paid"
    REFUNDED = "refunded"


class JobContact(ApiModel):
    """The details submitted with a booking. The job's messages go here, not to the client row."""

    phone_e164: str | None
    email: str | None
    language: Language
    allows_reminder_texts: bool


class Job(SyncedRow):
    __tablename__ = "jobs"
    __table_args__ = (
        ForeignKeyConstraint(["business_id", "client_id"], [Client.business_id, Client.id]),
        CheckConstraint('"end" > start', name="end_after_start"),
        create_revision_index(),
        Index(None, "business_id", "start"),
        Index(None, "business_id", "client_id", "start"),
        Index(None, "start", postgresql_where=text("status = 'scheduled'")),
    )
    not_found_code = ErrorCode.JOB_NOT_FOUND

    # Null after the client is deleted.
    client_id: Mapped[str | None]
    client_name: Mapped[str]
    contact: Mapped[JobContact | None] = mapped_column(ValidatedJson(JobContact))
    source: Mapped[JobSource]
    # The secret in the client's link for moving or canceling the job.
    manage_token: Mapped[str] = mapped_column(unique=True, default=generate_url_token)

    # The service's values are snapshots. `service_id` may name a deleted service.
    service_id: Mapped[str]
    service_name: Mapped[str]
    buffer_min: Mapped[int]
    add_ons: Mapped[tuple[AddOn, ...]] = mapped_column(ValidatedJson(tuple[AddOn, ...]))

    address: Mapped[Address] = mapped_column(ValidatedJson(Address))
    start: Mapped[datetime]
    end: Mapped[datetime]
    notes: Mapped[str] = mapped_column(default="")
    access_notes: Mapped[str] = mapped_column(default="")
    # Shared by the jobs of one repeat.
    series_id: Mapped[str | None]
    repeat_every_weeks: Mapped[int | None]
    # A pinned job keeps its start when the day is reordered.
    is_pinned: Mapped[bool] = mapped_column(default=False)

    status: Mapped[JobStatus] = mapped_column(default=JobStatus.SCHEDULED)
    en_route_at: Mapped[datetime | None]
    started_at: Mapped[datetime | None]
    created_at: Mapped[datetime]

    travel_from_prev_min: Mapped[int | None]
    travel_distance_meters: Mapped[int | None]
    is_travel_estimated: Mapped[bool] = mapped_column(default=False)
    # The router's duration before the business's travel factor, which is learned against it.
    routed_travel_seconds: Mapped[int | None]
    leave_by: Mapped[datetime | None]
    # The drive back to the base, stored on completion for the mileage log.
    return_distance_meters: Mapped[int | None]

    # The service and its add-ons, before any added tax.
    price_cents: Mapped[int] = mapped_column(BigInteger)
    tax_rate_percent: Mapped[Decimal] = mapped_column(Numeric(7, 4))
    tax_mode: Mapped[TaxMode]
    payment_state: Mapped[PaymentState] = mapped_column(default=PaymentState.UNPAID)
    # The sum of succeeded payments, without tips and less refunds.
    paid_cents: Mapped[int] = mapped_column(BigInteger, default=0)

    @property
    def service_description(self) -> str:
        """The service and its add-ons, such as "Full detail + SUV"."""
        return " + ".join([self.service_name, *(add_on.name for add_on in self.add_ons)])

    @property
    def tax_cents(self) -> int:
        return calculate_tax(self.price_cents, self.tax_rate_percent, self.tax_mode)

    @property
    def total_cents(self) -> int:
        return calculate_total(self.price_cents, self.tax_rate_percent, self.tax_mode)

    @property
    def balance_cents(self) -> int:
        return self.total_cents - self.paid_cents


class TimeBlock(SyncedRow):
    """Time that is unavailable for jobs. It has no address and is not a stop."""

    __tablename__ = "time_blocks"
    __table_args__ = (
        CheckConstraint('"end" > start', name="end_after_start"),
        create_revision_index(),
        Index(None, "business_id", "end"),
    )

    title: Mapped[str]
    start: Mapped[datetime]
    end: Mapped[datetime]
