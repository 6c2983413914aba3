"""Filters queries by business."""

from typing import ClassVar, TypeVar

from sqlalchemy import ForeignKey, Select, select
from sqlalchemy.orm import Mapped, Session, mapped_column

from vanward.businesses.models import Business
from vanward.database import Base, generate_id
from vanward.errors import ConflictError, ErrorCode, NotFoundError


class OwnedRow(Base):
    """A row whose primary key is (business_id, id), so ids from the app cannot cross tenants."""

    __abstract__ = True
    not_found_code: ClassVar[ErrorCode] = ErrorCode.NOT_FOUND

    business_id: Mapped[str] = mapped_column(
        ForeignKey(Business.id, ondelete="CASCADE"), primary_key=True, sort_order=-2
    )
    id: Mapped[str] = mapped_column(primary_key=True, default=generate_id, sort_order=-1)


RowT = TypeVar("RowT", bound=OwnedRow)


def select_owned(model: type[RowT], business: Business) -> Select[RowT]:
    return select(model).where(model.business_id == business.id)


def get_owned(session: Session, model: type[RowT], business: Business, row_id: str) -> RowT:
    row = session.get(model, (business.id, row_id))
    if row is None:
        raise NotFoundError(model.not_found_code, f"{model.__name__} id={row_id} does not exist")
    return row


def allocate_id(
    session: Session, model: type[OwnedRow], business: Business, requested_id: str | None
) -> str:
    """Return `requested_id` if it is unused, or a new id if none was requested."""
    if requested_id and session.get(model, (business.id, requested_id)):
        raise ConflictError(
            ErrorCode.ALREADY_EXISTS, f"{model.__name__} id={requested_id} already exists"
        )
    return requested_id or generate_id()
