from typing import Annotated

from pydantic import Field

from vanward.database import generate_id
from vanward.schemas import ApiModel, Id, MinorUnits, Name

MAX_ADD_ON_COUNT = 30


class AddOn(ApiModel):
    """An optional extra of a service, with its additional price and duration."""

    id: Id
    name: Name
    price_cents: MinorUnits
    duration_min: Annotated[int, Field(ge=0, le=24 * 60)]


class AddOnInput(AddOn):
    id: Id = Field(default_factory=generate_id)


AddOnIds = Annotated[tuple[Id, ...], Field(max_length=MAX_ADD_ON_COUNT)]
