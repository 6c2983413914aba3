from collections.abc import Collection
from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from vanward.catalog.add_ons import AddOn
from vanward.database import ValidatedJson
from vanward.errors import ErrorCode, NotFoundError
from vanward.sync.models import SyncedRow, create_revision_index


class Service(SyncedRow):
    __tablename__ = "services"
    __table_args__ = (create_revision_index(),)
    not_found_code = ErrorCode.SERVICE_NOT_FOUND

    name: Mapped[str]
    description: Mapped[str]
    duration_min: Mapped[int]
    price_cents: Mapped[int]
    buffer_min: Mapped[int]
    add_ons: Mapped[tuple[AddOn, ...]] = mapped_column(ValidatedJson(tuple[AddOn, ...]))
    active: Mapped[bool]
    created_at: Mapped[datetime]

    def get_add_ons(self, add_on_ids: Collection[str]) -> tuple[AddOn, ...]:
        if unknown_ids := set(add_on_ids) - {add_on.id for add_on in self.add_ons}:
            raise NotFoundError(
                ErrorCode.ADD_ON_NOT_FOUND, f"addOnIds {sorted(unknown_ids)} do not exist"
            )
        return tuple(add_on for add_on in self.add_ons if add_on.id in add_on_ids)

    def calculate_duration_min(self, add_ons: Collection[AddOn]) -> int:
        return self.duration_min + sum(add_on.duration_min for add_on in add_ons)

    def calculate_price_cents(self, add_ons: Collection[AddOn]) -> int:
        return self.price_cents + sum(add_on.price_cents for add_on in add_ons)
