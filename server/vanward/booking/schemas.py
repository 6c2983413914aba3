from datetime import date, datetime
from typing import Annotated

from pydantic import Field

from vanward.catalog.add_ons import AddOnIds
from vanward.geo.schemas import Address
from vanward.schemas import ApiModel, Id, Instant, ItemList, LongText, Name, ShortText

MAX_NOTES_LENGTH = 1000


class PublicSlot(ApiModel):
    """It has no drive time, from which a caller could locate the base address or another client."""

    start: datetime
    # The day of `start` in the business's time zone.
    day: date
    is_recommended: bool


class PublicSlotList(ItemList[PublicSlot]):
    # The bookable days with working hours after the minimum notice. One that has no slot is full.
    open_days: list[date]


class Quote(ApiModel):
    duration_min: int
    price_cents: int
    tax_cents: int
    total_cents: int


class QuotedSlotList(PublicSlotList):
    quote: Quote


class BookingCreate(ApiModel):
    """Either `phone` or `email` is required."""

    service_id: Id
    add_on_ids: AddOnIds = ()
    start: Instant
    name: Name
    phone: ShortText | None = None
    email: ShortText | None = None
    address: Address
    notes: Annotated[LongText, Field(max_length=MAX_NOTES_LENGTH)] = ""
    allows_reminder_texts: bool = False


class BookingMove(ApiModel):
    start: Instant


class BookingResponse(ApiModel):
    """It has nothing of a matched client's stored details."""

    id: str
    start: datetime
    end: datetime
    manage_url: str
