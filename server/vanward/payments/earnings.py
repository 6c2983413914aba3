"""Reads of a business's payment history: daily totals and pages of payments."""

from collections import Counter
from datetime import date, datetime, timedelta

from sqlalchemy import ARRAY, DateTime, func, literal, tuple_
from sqlalchemy.orm import Session

from vanward.businesses.models import Business
from vanward.businesses.tenancy import get_owned, select_owned
from vanward.clock import get_day_start
from vanward.payments.models import Payment
from vanward.payments.schemas import EarningsDay, PaymentQuery
from vanward.scheduling.schedule import list_days


def list_daily_earnings(
    session: Session, business: Business, first_day: date, last_day: date
) -> list[EarningsDay]:
    """Return every day of the range. A refund counts on the day when it was made."""
    days = list_days(first_day, last_day + timedelta(days=1))
    day_starts = [get_day_start(day, business.zone) for day in days]
    # The boundaries come from Python, because PostgreSQL's time zone data may be older.
    day_number = func.width_bucket(
        Payment.paid_at, literal(day_starts, ARRAY(DateTime(timezone=True)))
    ).label("day_number")
    rows = session.execute(
        select_owned(Payment, business)
        .with_only_columns(
            day_number, func.sum(Payment.amount_cents), func.sum(Payment.tip_cents), func.count()
        )
        .where(Payment.paid_at >= day_starts[0], Payment.paid_at < day_starts[-1])
        .group_by("day_number")
    )
    sums_by_day = {days[number - 1]: sums for number, *sums in rows}
    refunds_by_day = sum_refunds_by_day(session, business, day_starts[0], day_starts[-1])

    earnings = []
    for day in days[:-1]:
        amount_cents, tip_cents, payment_count = sums_by_day.get(day, (0, 0, 0))
        earnings.append(
            EarningsDay(
                date=day,
                total_cents=amount_cents + tip_cents - refunds_by_day[day],
                tip_cents=tip_cents,
                refunded_cents=refunds_by_day[day],
                payment_count=payment_count,
            )
        )
    return earnings


def sum_refunds_by_day(
    session: Session, business: Business, start: datetime, end: datetime
) -> Counter[date]:
    query = (
        select_owned(Payment, business)
        .with_only_columns(Payment.refunds)
        .where(Payment.last_refunded_at >= start, Payment.created_at < end)
    )
    cents_by_day: Counter[date] = Counter()
    for refunds in session.scalars(query):
        for refund in refunds:
            cents_by_day[refund.created_at.astimezone(business.zone).date()] += refund.amount_cents
    return cents_by_day


def list_payments(
    session: Session, business: Business, filters: PaymentQuery
) -> tuple[list[Payment], str | None]:
    """Return one page, newest first, and the cursor of the next page."""
    query = select_owned(Payment, business)
    if filters.first_day:
        query = query.where(Payment.effective_at >= get_day_start(filters.first_day, business.zone))
    if filters.last_day:
        end = get_day_start(filters.last_day + timedelta(days=1), business.zone)
        query = query.where(Payment.effective_at < end)
    if filters.client_id:
        query = query.where(Payment.client_id == filters.client_id)
    if filters.job_id:
        query = query.where(Payment.job_id == filters.job_id)
    if filters.paid_only:
        query = query.where(Payment.paid_at.is_not(None))
    if filters.cursor:
        last = get_owned(session, Payment, business, filters.cursor)
        query = query.where(tuple_(Payment.effective_at, Payment.id) < (last.effective_at, last.id))

    query = query.order_by(Payment.effective_at.desc(), Payment.id.desc()).limit(filters.limit + 1)
    payments = list(session.scalars(query))
    page = payments[: filters.limit]
    return page, page[-1].id if len(payments) > filters.limit else None
