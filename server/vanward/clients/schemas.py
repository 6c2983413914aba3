from datetime import datetime

from vanward.geo.schemas import Address
from vanward.jobs.schemas import JobResponse
from vanward.schemas import ApiModel, Id, LongText, Name, PatchModel, ShortText, declare_omittable


class ClientCreate(ApiModel):
    id: Id | None = None
    name: Name
    # Any common format. Without a country code, the number is in the business's country.
    phone_e164: ShortText | None = None
    email: ShortText | None = None
    address: Address | None = None
    notes: LongText = ""
    # Saves a phone or e-mail address that another client has, as members of a household do.
    allow_duplicate: bool = False


class ClientPatch(PatchModel):
    name: Name = declare_omittable()
    phone_e164: ShortText | None = None
    email: ShortText | None = None
    address: Address | None = None
    notes: LongText = declare_omittable()
    allow_duplicate: bool = False


class ClientResponse(ApiModel):
    id: str
    business_id: str
    name: str
    phone_e164: str | None
    email: str | None
    address: Address | None
    notes: str
    created_at: datetime


class ClientSummary(ApiModel):
    # Canceled jobs are not counted.
    job_count: int
    # Tips included, less refunds.
    total_paid_cents: int


class ClientJobPage(ApiModel):
    items: list[JobResponse]
    next_cursor: str | None
