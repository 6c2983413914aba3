from enum import StrEnum
from typing import Annotated

from pydantic import Field

from vanward.geo.travel import Point
from vanward.schemas import ApiModel, ShortText

Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]


class AddressPrecision(StrEnum):
    EXACT = "exact"
    INTERPOLATED = "interpolated"
    STREET = "street"


class Address(ApiModel):
    # The house number and street, such as "120 North 5th Street".
    text: Annotated[ShortText, Field(min_length=1)]
    lat: Latitude
    lng: Longitude
    unit: ShortText | None = None
    locality: ShortText | None = None
    precision: AddressPrecision | None = None

    @property
    def point(self) -> Point:
        return Point(self.lat, self.lng)

    @property
    def full_text(self) -> str:
        return ", ".join(filter(None, (self.text, self.unit, self.locality)))
