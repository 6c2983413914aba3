"""Serialises the writes of each business and numbers them for sync."""

from typing import Any

from sqlalchemy import Text, bindparam, cast, event, func, update
from sqlalchemy.orm import Session, SessionTransaction

from vanward.businesses.models import Business
from vanward.errors import ErrorCode, NotFoundError
from vanward.sync.models import SyncedRow, Tombstone

REVISION_CHANNEL = "business_revisions"
LOCKED_BUSINESSES_KEY = "locked_businesses"

# An UPDATE of a non-key column takes FOR NO KEY UPDATE, which does not block foreign key checks.
# PostgreSQL delivers the notification at commit, and discards it on rollback.
LOCK_STATEMENT = (
    update(Business)
    .where(Business.id == bindparam("business_id"))
    .values(revision=Business.revision + 1)
    .returning(
        Business,
        func.pg_notify(REVISION_CHANNEL, Business.id + ":" + cast(Business.revision, Text)),
    )
    .execution_options(populate_existing=True, synchronize_session=False)
)


def lock_business(session: Session, business_id: str) -> Business:
    """Lock the business until the transaction ends, and allocate its next revision.

    Call this before changing any of its rows. Rows that were read earlier are expired, because
    another transaction may have changed them. Call no gateway while holding the lock.
    """
    locked_businesses: dict[str, Business] = session.info.get(LOCKED_BUSINESSES_KEY, {})
    if business_id in locked_businesses:
        return locked_businesses[business_id]

    business: Business | None = session.scalar(LOCK_STATEMENT, {"business_id": business_id})
    if business is None:
        raise NotFoundError(ErrorCode.NOT_FOUND, f"Business id={business_id} does not exist")
    for row in session.identity_map.values():
        if isinstance(row, SyncedRow):
            session.expire(row)
    session.info[LOCKED_BUSINESSES_KEY] = locked_businesses | {business_id: business}
    return business


def get_locked_revision(session: Session, business_id: str) -> int:
    business: Business | None = session.info.get(LOCKED_BUSINESSES_KEY, {}).get(business_id)
    if business is None:
        raise RuntimeError(f"lock_business() was not called for business_id={business_id}")
    return business.revision


@event.listens_for(Session, "before_flush")
def assign_revisions(session: Session, *_: Any) -> None:
    """Mark each changed row with the transaction's revision, and record deletions."""
    for row in [*session.new, *filter(session.is_modified, session.dirty)]:
        if isinstance(row, SyncedRow):
            row.revision = get_locked_revision(session, row.business_id)
    for row in session.deleted:
        if isinstance(row, SyncedRow):
            session.add(
                Tombstone(
                    business_id=row.business_id,
                    table_name=row.__tablename__,
                    row_id=row.id,
                    revision=get_locked_revision(session, row.business_id),
                )
            )


@event.listens_for(Session, "after_transaction_end")
def clear_locked_businesses(session: Session, transaction: SessionTransaction) -> None:
    if transaction.parent is None:
        session.info.pop(LOCKED_BUSINESSES_KEY, None)
