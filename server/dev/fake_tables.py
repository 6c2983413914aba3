"""The state of the fake payment provider and store, in a schema that migrations do not manage."""

from datetime import datetime

from sqlalchemy import ForeignKey, MetaData
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column
from sqlalchemy.schema import CreateSchema

from vanward.businesses.models import PayoutsStatus, Plan, PlanStatus
from vanward.database import Base, create_database_engine
from vanward.payments.provider import ChargeState

SCHEMA_NAME = "fakes"


class FakeBase(DeclarativeBase):
    metadata = MetaData(schema=SCHEMA_NAME)
    type_annotation_map = Base.type_annotation_map


class FakeAccount(FakeBase):
    __tablename__ = "accounts"

    id: Mapped[str] = mapped_column(primary_key=True)
    idempotency_key: Mapped[str] = mapped_column(unique=True)
    business_name: Mapped[str]
    return_url: Mapped[str]
    status: Mapped[PayoutsStatus]
    # When a review ends by itself, with approval.
    approves_at: Mapped[datetime | None]
    # The bank returns every payout.
    is_bank_account_closed: Mapped[bool] = mapped_column(default=False)


class FakeCharge(FakeBase):
    __tablename__ = "charges"

    ref: Mapped[str] = mapped_column(primary_key=True)
    idempotency_key: Mapped[str] = mapped_column(unique=True)
    account_id: Mapped[str] = mapped_column(ForeignKey(FakeAccount.id), index=True)
    total_cents: Mapped[int]
    currency: Mapped[str]
    description: Mapped[str]
    return_url: Mapped[str]
    state: Mapped[ChargeState]
    was_declined: Mapped[bool] = mapped_column(default=False)
    refunded_cents: Mapped[int] = mapped_column(default=0)
    expires_at: Mapped[datetime]
    # When a processing charge succeeds by itself.
    confirms_at: Mapped[datetime | None]
    paid_at: Mapped[datetime | None]


class FakeRefund(FakeBase):
    __tablename__ = "refunds"

    idempotency_key: Mapped[str] = mapped_column(primary_key=True)
    account_id: Mapped[str] = mapped_column(ForeignKey(FakeAccount.id), index=True)
    amount_cents: Mapped[int]
    created_at: Mapped[datetime]


class FakeSubscription(FakeBase):
    __tablename__ = "subscriptions"

    user_id: Mapped[str] = mapped_column(primary_key=True)
    plan: Mapped[Plan]
    status: Mapped[PlanStatus]
    started_at: Mapped[datetime]


def create_fake_tables(database_url: str) -> None:
    engine = create_database_engine(database_url)
    with engine.begin() as connection:
        connection.execute(CreateSchema(SCHEMA_NAME, if_not_exists=True))
        FakeBase.metadata.create_all(connection)
    engine.dispose()
