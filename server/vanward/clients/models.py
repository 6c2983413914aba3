from datetime import datetime

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from vanward.database import ValidatedJson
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
