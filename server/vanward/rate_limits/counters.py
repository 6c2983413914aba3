"""Fixed-window limits, counted in PostgreSQL so that all workers share them."""

import math
from collections.abc import Sequence
from datetime import datetime, timedelta
from enum import StrEnum
from functools import cache

from sqlalchemy import CTE, Executable, Select, bindparam, case, delete, literal, select, union_all
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from vanward.context import AppContext
from vanward.errors import ErrorCode, RateLimitedError
from vanward.rate_limits.models import RateLimitCounter


class RateLimit(StrEnum):
    """Each value is the name of the setting that holds the limit."""

    CODES_PER_CALLER = "hourly_codes_per_caller"
    CODES_PER_DESTINATION = "hourly_codes_per_destination"
    BOOKINGS_PER_CALLER = "daily_bookings_per_caller"
    BOOKINGS_PER_DESTINATION = "daily_bookings_per_destination"
    BOOKINGS_PER_BUSINESS = "daily_bookings_per_business"
    CHANGES_PER_BOOKING = "daily_changes_per_booking"
    LOOKUPS_PER_CALLER = "hourly_lookups_per_caller"
    LOOKUPS_PER_BUSINESS = "hourly_lookups_per_business"
    TEXTS_PER_BUSINESS = "daily_texts_per_business"
    TEXTS_PER_DESTINATION = "daily_texts_per_destination"

    @property
    def window(self) -> timedelta:
        return timedelta(days=1) if self.startswith("daily") else timedelta(hours=1)


def build_upsert(index: int, previous_upsert: CTE | None) -> CTE:
    """Increment counter `index`, unless `previous_upsert` was skipped or exceeded its limit."""
    new_row: Select[str, str, int, datetime] = select(
        bindparam(f"name_{index}"),
        bindparam(f"subject_{index}"),
        literal(1),
        bindparam(f"window_end_{index}"),
    )
    if previous_upsert is not None:
        new_row = new_row.where(previous_upsert.c.use_count <= bindparam(f"max_{index - 1}"))
    statement = insert(RateLimitCounter).from_select(
        ["limit_name", "subject", "use_count", "expires_at"], new_row
    )
    is_window_open = RateLimitCounter.expires_at > bindparam("now")
    return (
        statement.on_conflict_do_update(
            index_elements=[RateLimitCounter.limit_name, RateLimitCounter.subject],
            set_={
                "use_count": case((is_window_open, RateLimitCounter.use_count + 1), else_=1),
                "expires_at": case(
                    (is_window_open, RateLimitCounter.expires_at),
                    else_=statement.excluded.expires_at,
                ),
            },
        )
        .returning(
            RateLimitCounter.limit_name, RateLimitCounter.use_count, RateLimitCounter.expires_at
        )
        .cte(f"counter_{index}")
    )


# Cached, because building the statement takes longer than running it.
@cache
def build_count_statement(counter_count: int) -> Executable:
    upserts: list[CTE] = []
    for index in range(counter_count):
        upserts.append(build_upsert(index, upserts[-1] if upserts else None))
    return union_all(*(select(upsert) for upsert in upserts))


def enforce_rate_limits(
    session: Session, context: AppContext, uses: Sequence[tuple[RateLimit, str]]
) -> None:
    """Count each (limit, subject) of `uses` in one statement, or raise RateLimitedError.

    Counting stops at the first exceeded limit, so a refused caller cannot exhaust a later,
    shared one. A rollback undoes the counts.
    """
    max_counts: dict[RateLimit, int] = {
        limit: getattr(context.settings, limit) for limit, _ in uses
    }
    enabled_uses = [(limit, subject) for limit, subject in uses if max_counts[limit] > 0]
    if not enabled_uses:
        return

    now = context.clock()
    parameters: dict[str, object] = {"now": now}
    for index, (limit, subject) in enumerate(enabled_uses):
        parameters |= {
            f"name_{index}": limit.value,
            f"subject_{index}": subject,
            f"window_end_{index}": now + limit.window,
            f"max_{index}": max_counts[limit],
        }
    counters = session.connection().execute(build_count_statement(len(enabled_uses)), parameters)
    for limit_name, use_count, expires_at in counters.all():
        if use_count > max_counts[limit_name]:
            raise RateLimitedError(
                ErrorCode.RATE_LIMITED,
                f"{limit_name}={max_counts[limit_name]} was exceeded",
                retry_after_seconds=math.ceil((expires_at - now).total_seconds()),
            )


def enforce_rate_limit(
    session: Session, context: AppContext, limit: RateLimit, subject: str
) -> None:
    enforce_rate_limits(session, context, [(limit, subject)])


def delete_expired_counters(context: AppContext) -> None:
    with context.session_factory.begin() as session:
        is_expired = RateLimitCounter.expires_at <= context.clock()
        session.execute(delete(RateLimitCounter).where(is_expired))
