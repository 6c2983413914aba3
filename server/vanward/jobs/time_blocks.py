from sqlalchemy.orm import Session

from vanward.businesses.locking import lock_business
from vanward.businesses.models import Business
from vanward.businesses.tenancy import allocate_id, get_owned
from vanward.jobs.creation import validate_interval
from vanward.jobs.models import TimeBlock
from vanward.jobs.schemas import TimeBlockCreate, TimeBlockInput


def create_time_block(session: Session, business: Business, body: TimeBlockCreate) -> TimeBlock:
    validate_interval(body.start, body.end)
    lock_business(session, business.id)
    block = TimeBlock(
        business_id=business.id,
        id=allocate_id(session, TimeBlock, business, body.id),
        **body.model_dump(exclude={"id"}),
    )
    session.add(block)
    return block


def replace_time_block(
    session: Session, business: Business, block_id: str, body: TimeBlockInput
) -> TimeBlock:
    validate_interval(body.start, body.end)
    lock_business(session, business.id)
    block = get_owned(session, TimeBlock, business, block_id)
    block.title, block.start, block.end = body.title, body.start, body.end
    return block


def delete_time_block(session: Session, business: Business, block_id: str) -> None:
    lock_business(session, business.id)
    session.delete(get_owned(session, TimeBlock, business, block_id))
