from vanward.businesses.schemas import BusinessResponse
from vanward.catalog.schemas import ServiceResponse
from vanward.clients.schemas import ClientResponse
from vanward.jobs.schemas import JobResponse, TimeBlockResponse
from vanward.payments.schemas import PaymentResponse
from vanward.scheduling.availability import Availability
from vanward.schemas import ApiModel


class DeletedIds(ApiModel):
    services: list[str]
    clients: list[str]
    jobs: list[str]
    time_blocks: list[str]
    payments: list[str]


class SyncResponse(ApiModel):
    """The changes after `since`. Apply `deleted` first: an id can be deleted and used again."""

    # The cursor of the next request: send these as `since` and `epoch`.
    revision: int
    epoch: str
    # True when the rows replace the phone's cache instead of updating it.
    is_full: bool
    business: BusinessResponse
    availability: Availability
    services: list[ServiceResponse]
    clients: list[ClientResponse]
    jobs: list[JobResponse]
    time_blocks: list[TimeBlockResponse]
    payments: list[PaymentResponse]
    deleted: DeletedIds
