from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from zoneinfo import ZoneInfo

from sqlalchemy import BigInteger, ForeignKey, Numeric
from sqlalchemy.orm import Mapped, mapped_column

from vanward.auth.models import User
from vanward.database import Base, ValidatedJson, generate_id
from vanward.geo.schemas import Address
from vanward.i18n.translation import Language
from vanward.money import TaxMode
from vanward.scheduling.availability import DEFAULT_AVAILABILITY, Availability


class SetupState(StrEnum):
    """The last completed step of business setup."""

    NEW = "new"
    PROFILE = "profile"
    LOCATION = "location"
    COMPLETE = "complete"


class Plan(StrEnum):
    FREE = "free"
    PRO = "pro"


class PlanStatus(StrEnum):
    ACTIVE = "active"
    PAST_DUE = "past_due"
    CANCELED = "canceled"


class PayoutsStatus(StrEnum):
    NOT_STARTED = "not_started"
    IN_REVIEW = "in_review"
    ENABLED = "enabled"
    FAILED = "failed"


class Business(Base):
    __tablename__ = "businesses"

    id: Mapped[str] = mapped_column(primary_key=True, default=generate_id)
    owner_user_id: Mapped[str] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), unique=True)
    # Incremented by lock_business(), once for each transaction that changes the business's data.
    revision: Mapped[int] = mapped_column(BigInteger, default=0)

    name: Mapped[str] = mapped_column(default="")
    owner_name: Mapped[str] = mapped_column(default="")
    # Shown on the public pages, unlike the number that the owner signs in with.
    public_phone_e164: Mapped[str | None]
    logo_id: Mapped[str | None]
    setup_state: Mapped[SetupState] = mapped_column(default=SetupState.NEW)
    base_address: Mapped[Address | None] = mapped_column(ValidatedJson(Address))
    country: Mapped[str | None]
    timezone: Mapped[str] = mapped_column(default="UTC")
    language: Mapped[Language]

    slug: Mapped[str | None]
    booking_enabled: Mapped[bool] = mapped_column(default=True)
    availability: Mapped[Availability] = mapped_column(
        ValidatedJson(Availability), default=DEFAULT_AVAILABILITY
    )
    # The multiplier of routed drive times, learned from the owner's own drives.
    travel_factor: Mapped[float] = mapped_column(default=1.0)
    has_new_drives: Mapped[bool] = mapped_column(default=False)

    plan: Mapped[Plan] = mapped_column(default=Plan.FREE)
    plan_status: Mapped[PlanStatus] = mapped_column(default=PlanStatus.ACTIVE)
    plan_renews_at: Mapped[datetime | None]
    # The operator set the plan with `set-plan`, so the store's entitlement is ignored.
    is_plan_granted: Mapped[bool] = mapped_column(default=False)
    next_entitlement_poll_at: Mapped[datetime | None] = mapped_column(index=True)
    # The services that were active before a downgrade.
    service_ids_to_restore: Mapped[tuple[str, ...]] = mapped_column(
        ValidatedJson(tuple[str, ...]), default=()
    )

    currency: Mapped[str] = mapped_column(default="USD")
    is_currency_locked: Mapped[bool] = mapped_column(default=False)
    tax_rate_percent: Mapped[Decimal] = mapped_column(Numeric(7, 4), default=Decimal(0))
    tax_mode: Mapped[TaxMode] = mapped_column(default=TaxMode.ADDED)
    receipt_footer: Mapped[str] = mapped_column(default="")
    last_receipt_number: Mapped[int] = mapped_column(default=0)
    payout_account_id: Mapped[str | None] = mapped_column(index=True)
    payouts_status: Mapped[PayoutsStatus] = mapped_column(default=PayoutsStatus.NOT_STARTED)

    @property
    def payouts_enabled(self) -> bool:
        return self.payouts_status is PayoutsStatus.ENABLED

    @property
    def is_pro(self) -> bool:
        return self.plan is Plan.PRO and self.plan_status is not PlanStatus.CANCELED

    @property
    def is_accepting_bookings(self) -> bool:
        return self.is_pro and self.booking_enabled and self.base_address is not None

    @property
    def zone(self) -> ZoneInfo:
        return ZoneInfo(self.timezone)


class BookingSlug(Base):
    """A link name that a business uses or has used. A former name redirects to the current one."""

    __tablename__ = "booking_slugs"

    slug: Mapped[str] = mapped_column(primary_key=True)
    # None after the account is deleted. The name stays taken, because links to it still exist.
    business_id: Mapped[str | None] = mapped_column(
        ForeignKey(Business.id, ondelete="SET NULL"), index=True
    )


class Logo(Base):
    """A re-encoded PNG. Each upload has a new id, so its URL can be cached indefinitely."""

    __tablename__ = "logos"

    id: Mapped[str] = mapped_column(primary_key=True, default=generate_id)
    business_id: Mapped[str] = mapped_column(
        ForeignKey(Business.id, ondelete="CASCADE"), index=True
    )
    content: Mapped[bytes]
