"""A PaymentProvider that moves no money. Its pages are in dev/provider_pages.py."""

import secrets
from collections import Counter
from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from datetime import date, datetime, timedelta

from pydantic import ValidationError
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session, sessionmaker

from dev.fake_tables import FakeAccount, FakeCharge, FakeRefund
from vanward.businesses.models import PayoutsStatus
from vanward.clock import Clock
from vanward.context import AppContext
from vanward.payments.provider import (
    CHARGE_LIFETIME,
    Charge,
    ChargeRequest,
    ChargeState,
    Notice,
    Payout,
    PayoutAccount,
    PayoutAccountRequest,
    PayoutState,
    ProviderError,
    RefundLimitError,
)
from vanward.schemas import ApiModel, Id

LATE_CONFIRMATION_DELAY = timedelta(seconds=15)
PAYOUT_DELAY = timedelta(days=2)
MAX_PAYOUT_COUNT = 30


class NoticeBody(ApiModel):
    charge_ref: Id | None = None
    account_id: Id | None = None


class FakePaymentProvider:
    def __init__(self, session_factory: sessionmaker[Session], clock: Clock, url: str) -> None:
        self.session_factory = session_factory
        self.clock = clock
        self.url = url
        # While False, every call through the interface fails, as in an outage.
        self.is_available = True

    def create_charge(self, request: ChargeRequest) -> Charge:
        with self.begin_call() as session:
            session.execute(
                insert(FakeCharge).on_conflict_do_nothing(),
                {
                    "ref": f"ch_{secrets.token_hex(12)}",
                    "idempotency_key": request.idempotency_key,
                    "account_id": request.account_id,
                    "total_cents": request.total_cents,
                    "currency": request.currency,
                    "description": request.description,
                    "return_url": request.return_url,
                    "state": ChargeState.PENDING,
                    "expires_at": self.clock() + CHARGE_LIFETIME,
                },
            )
            query = select(FakeCharge).filter_by(idempotency_key=request.idempotency_key)
            return self.build_charge(session.scalars(query).one())

    def get_status(self, charge_ref: str) -> Charge:
        with self.begin_call() as session:
            return self.build_charge(self.lock_charge(session, charge_ref))

    def cancel_charge(self, charge_ref: str) -> Charge:
        with self.begin_call() as session:
            row = self.lock_charge(session, charge_ref)
            if row.state is ChargeState.PENDING:
                row.state = ChargeState.CANCELED
            return self.build_charge(row)

    def refund_charge(self, charge_ref: str, amount_cents: int, idempotency_key: str) -> Charge:
        with self.begin_call() as session:
            row = self.lock_charge(session, charge_ref)
            if session.get(FakeRefund, idempotency_key) is None:
                paid_cents = row.total_cents if row.state is ChargeState.SUCCEEDED else 0
                if row.refunded_cents + amount_cents > paid_cents:
                    raise RefundLimitError(amount_cents)
                row.refunded_cents += amount_cents
                refund = FakeRefund(
                    idempotency_key=idempotency_key,
                    account_id=row.account_id,
                    amount_cents=amount_cents,
                    created_at=self.clock(),
                )
                session.add(refund)
            return self.build_charge(row)

    def create_payout_account(self, request: PayoutAccountRequest) -> PayoutAccount:
        with self.begin_call() as session:
            session.execute(
                insert(FakeAccount).on_conflict_do_nothing(),
                {
                    "id": f"acct_{secrets.token_hex(12)}",
                    "idempotency_key": request.idempotency_key,
                    "business_name": request.business_name,
                    "return_url": request.return_url,
                    "status": PayoutsStatus.NOT_STARTED,
                },
            )
            query = select(FakeAccount).filter_by(idempotency_key=request.idempotency_key)
            return self.build_account(session.scalars(query).one())

    def get_payout_account(self, account_id: str) -> PayoutAccount:
        with self.begin_call() as session:
            return self.build_account(session.get_one(FakeAccount, account_id))

    def list_payouts(self, account_id: str) -> list[Payout]:
        """Pay out each UTC day's balance. A negative balance carries over to the next day."""
        cents_by_day: Counter[date] = Counter()
        with self.begin_call() as session:
            account = session.get_one(FakeAccount, account_id)
            for charge in session.scalars(select(FakeCharge).filter_by(account_id=account_id)):
                if charge.paid_at and charge.state is ChargeState.SUCCEEDED:
                    cents_by_day[charge.paid_at.date()] += charge.total_cents
            for refund in session.scalars(select(FakeRefund).filter_by(account_id=account_id)):
                cents_by_day[refund.created_at.date()] -= refund.amount_cents

        payouts = []
        balance_cents = 0
        for day in sorted(cents_by_day):
            balance_cents += cents_by_day[day]
            if balance_cents > 0:
                state = self.get_payout_state(account, day)
                payouts.append(Payout(f"po_{day:%Y%m%d}", balance_cents, state, day + PAYOUT_DELAY))
                balance_cents = 0
        return payouts[::-1][:MAX_PAYOUT_COUNT]

    def parse_notice(self, headers: Mapping[str, str], body: bytes) -> Notice | None:
        try:
            notice = NoticeBody.model_validate_json(body)
        except ValidationError:
            return None
        return Notice(notice.charge_ref, notice.account_id)

    # The methods below are what a client, a bank or the provider's staff would do.

    def submit_payment(self, charge_ref: str, outcome: ChargeState) -> None:
        """Pay at the checkout. The outcome `pending` is a declined card."""
        with self.session_factory.begin() as session:
            row = self.lock_charge(session, charge_ref)
            if row.state is ChargeState.PENDING:
                row.state = outcome
                row.was_declined = outcome is ChargeState.PENDING
                row.paid_at = None if row.was_declined else self.clock()
                row.confirms_at = self.clock() + LATE_CONFIRMATION_DELAY

    def settle_charge(
        self, charge_ref: str, state: ChargeState, paid_at: datetime | None = None
    ) -> None:
        """Force the result of any unpaid charge, as for a payment that was already under way."""
        with self.session_factory.begin() as session:
            row = self.lock_charge(session, charge_ref)
            if row.state is not ChargeState.SUCCEEDED:
                row.state = state
                row.was_declined = state is ChargeState.FAILED
                row.paid_at = None if row.was_declined else paid_at or row.paid_at or self.clock()

    def set_account_status(
        self,
        account_id: str,
        status: PayoutsStatus,
        approves_at: datetime | None = None,
        is_bank_account_closed: bool = False,
    ) -> None:
        with self.session_factory.begin() as session:
            account = session.get_one(FakeAccount, account_id)
            account.status = status
            account.approves_at = approves_at
            account.is_bank_account_closed = is_bank_account_closed

    @contextmanager
    def begin_call(self) -> Iterator[Session]:
        if not self.is_available:
            raise ProviderError("the fake provider has is_available=False")
        with self.session_factory.begin() as session:
            yield session

    def lock_charge(self, session: Session, charge_ref: str) -> FakeCharge:
        """Lock the charge, and apply what has happened to it with time."""
        row = session.get(FakeCharge, charge_ref, with_for_update=True)
        if row is None:
            raise ProviderError(f"charge_ref={charge_ref} does not exist")
        now = self.clock()
        if row.state is ChargeState.PENDING and row.expires_at <= now:
            row.state = ChargeState.EXPIRED
        if row.state is ChargeState.PROCESSING and row.confirms_at and row.confirms_at <= now:
            row.state = ChargeState.SUCCEEDED
        return row

    def build_charge(self, row: FakeCharge) -> Charge:
        return Charge(
            ref=row.ref,
            state=row.state,
            total_cents=row.total_cents,
            checkout_url=f"{self.url}/checkout/{row.ref}",
            was_declined=row.was_declined,
            paid_at=row.paid_at if row.state is ChargeState.SUCCEEDED else None,
            refunded_cents=row.refunded_cents,
        )

    def build_account(self, row: FakeAccount) -> PayoutAccount:
        is_approved = row.approves_at is not None and row.approves_at <= self.clock()
        status = PayoutsStatus.ENABLED if is_approved else row.status
        return PayoutAccount(row.id, status, f"{self.url}/onboarding/{row.id}")

    def get_payout_state(self, account: FakeAccount, day: date) -> PayoutState:
        age = self.clock().date() - day
        if age >= PAYOUT_DELAY:
            return PayoutState.FAILED if account.is_bank_account_closed else PayoutState.PAID
        return PayoutState.IN_TRANSIT if age.days > 0 else PayoutState.PENDING


def get_fake_provider(context: AppContext) -> FakePaymentProvider:
    provider = context.gateways.require_payments()
    assert isinstance(provider, FakePaymentProvider)
    return provider
