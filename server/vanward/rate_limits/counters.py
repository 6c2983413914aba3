"""Fixed-window limits, counted in PostgreSQL so that all workers share them."""

import math
from datetime import timedelta
from enum import StrEnum

from sqlalchemy import bindparam, case, delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from vanward.context import AppContext
from vanward.errors import ErrorCode, RateLimitedError
from vanward.rate_limits.models import RateLimitCounter

IS_WINDOW_OPEN = RateLimitCounter.expires_at > bindparam("now")
# Prebuilt, because building it takes longer than running it, twice in each slot request.
COUNT_STATEMENT = (
    insert(RateLimitCounter)
    .values(
        limit_name=bindparam("name"),
        subject=bindparam("key"),
        use_count=1,
        expires_at=bindparam("window_end"),
    )
    .on_conflict_do_update(
        index_elements=[RateLimitCounter.limit_name, RateLimitCounter.subject],
        set_={
            "use_count": case((IS_WINDOW_OPEN, RateLimitCounter.use_count + 1), else_=1),
            "expires_at": case(
                (IS_WINDOW_OPEN, RateLimitCounter.expires_at), else_=bindparam("window_end")
            ),
        },
    )
    .returning(RateLimitCounter.use_count, RateLimitCounter.expires_at)
)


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


def enforce_rate_limit(
    session: Session, context: AppContext, limit: RateLimit, subject: str
) -> None:
    """Count one use by `subject`, or raise RateLimitedError. A rollback undoes the count."""
    max_use_count: int = getattr(context.settings, limit)
    if max_use_count == 0:
        return

    now = context.clock()
    parameters = {"name": limit, "key": subject, "now": now, "window_end": now + limit.window}
    use_count, expires_at = session.connection().execute(COUNT_STATEMENT, parameters).one()
    if use_count > max_use_count:
        raise RateLimitedError(
            ErrorCode.RATE_LIMITED,
            f"{limit}={max_use_count} was exceeded",
            retry_after_seconds=math.ceil((expires_at - now).total_seconds()),
        )


def delete_expired_counters(context: AppContext) -> None:
    with context.session_factory.begin() as session:
        is_expired = RateLimitCounter.expires_at <= context.clock()
        session.execute(delete(RateLimitCounter).where(is_expired))
