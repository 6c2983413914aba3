from datetime import datetime

from sqlalchemy import BigInteger, Index
from sqlalchemy.orm import Mapped, mapped_column

from vanward.businesses.tenancy import OwnedRow


class SyncedRow(OwnedRow):
    """A row that phones cache. Flushing a change requires lock_business() and sets `revision`."""

    __abstract__ = True

    revision: Mapped[int] = mapped_column(BigInteger)


def create_revision_index() -> Index:
    return Index(None, "business_id", "revision")


class Tombstone(OwnedRow):
    """The record of a deleted SyncedRow."""

    __tablename__ = "tombstones"
    __table_args__ = (create_revision_index(),)

    table_name: Mapped[str]
    row_id: Mapped[str]
    revision: Mapped[int] = mapped_column(BigInteger)


class IdempotencyRecord(OwnedRow):
    """The successful response to a write. Its `id` is the Idempotency-Key header."""

    __tablename__ = "idempotency_records"

    # The method and path, such as "POST /jobs".
    operation: Mapped[str]
    status_code: Mapped[int]
    body: Mapped[bytes]
    created_at: Mapped[datetime] = mapped_column(index=True)
