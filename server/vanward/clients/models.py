from datetime import datetime

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from vanward.businesses.models import Business
from vanward.database import Base, ValidatedJson
from vanward.errors import ErrorCode
from vanward.geo.schemas import Address
from vanward.sync.models import SyncedRow, create_revision_index


class Client(SyncedRow):
    __tablename__ = "clients"
    __table_args__ = (
        create_revision_index(),
        Index(None, "business_id", "phone_e164"),
        Index(None, "business_id", "email"),
    )
    not_found_code = ErrorCode.CLIENT_NOT_FOUND

    name: Mapped[str]
    phone_e164: Mapped[str | None]
    # Always in lower case.
    email: Mapped[str | None]
    address: Mapped[Address | None] = mapped_column(ValidatedJson(Address))
    notes: Mapped[str] = mapped_column(default="")
    created_at: Mapped[datetime]


class ImportProgress(Base):
    """The progress of the business's latest client import."""

    __tablename__ = "import_progress"

    business_id: Mapped[str] = mapped_column(
        ForeignKey(Business.id, ondelete="CASCADE"), primary_key=True
    )
    # Chosen by the app, which would otherwise read the progress of an earlier import.
    progress_id: Mapped[str]
    processed_row_count: Mapped[int]
    total_row_count: Mapped[int]
