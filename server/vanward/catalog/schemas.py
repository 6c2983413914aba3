from datetime import datetime
from typing import Annotated

from pydantic import AfterValidator, Field

from vanward.catalog.add_ons import MAX_ADD_ON_COUNT, AddOn, AddOnInput
from vanward.schemas import (
    ApiModel,
    Id,
    MinorUnits,
    Name,
    PatchModel,
    ShortText,
    declare_omittable,
)

DurationMinutes = Annotated[int, Field(ge=1, le=24 * 60)]
BufferMinutes = Annotated[int, Field(ge=0, le=8 * 60)]


def validate_unique_ids(add_ons: tuple[AddOnInput, ...]) -> tuple[AddOnInput, ...]:
    if len({add_on.id for add_on in add_ons}) < len(add_ons):
        raise ValueError("add-on ids must be unique")
    return add_ons


AddOnInputs = Annotated[
    tuple[AddOnInput, ...], Field(max_length=MAX_ADD_ON_COUNT), AfterValidator(validate_unique_ids)
]


class ServiceCreate(ApiModel):
    id: Id | None = None
    name: Name
    description: ShortText = ""
    duration_min: DurationMinutes
    price_cents: MinorUnits
    buffer_min: BufferMinutes = 0
    add_ons: AddOnInputs = ()


class ServicePatch(PatchModel):
    name: Name = declare_omittable()
    description: ShortText = declare_omittable()
    duration_min: DurationMinutes = declare_omittable()
    price_cents: MinorUnits = declare_omittable()
    buffer_min: BufferMinutes = declare_omittable()
    add_ons: AddOnInputs = declare_omittable()
    active: bool = declare_omittable()


class ServiceResponse(ApiModel):
    id: str
    business_id: str
    name: str
    description: str
    duration_min: int
    price_cents: int
    buffer_min: int
    add_ons: list[AddOn]
    active: bool
    created_at: datetime
