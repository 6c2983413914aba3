"""Reads a business's changes from one database snapshot."""

from datetime import timedelta
from typing import TypeVar

from sqlalchemy import ColumnElement, Select, and_, or_, text, true
from sqlalchemy.orm import Session

from vanward.businesses.models import Business
from vanward.businesses.schemas import build_business_response
from vanward.businesses.tenancy import select_owned
from vanward.catalog.models import Service
from vanward.catalog.schemas import ServiceResponse
from vanward.clients.models import Client
from vanward.clients.schemas import ClientResponse
from vanward.context import AppContext
from vanward.jobs.models import Job, JobStatus, PaymentState, TimeBlock
from vanward.jobs.schemas import JobResponse, TimeBlockResponse
from vanward.money import calculate_tax, calculate_total
from vanward.payments.models import Payment
from vanward.payments.schemas import build_payment_response
from vanward.sync.models import SyncedRow, Tombstone
from vanward.sync.schemas import DeletedIds, SyncResponse

CACHED_HISTORY = timedelta(days=90)
JOB_RESPONSE_COLUMNS = [
    column for column in Job.__table__.columns if column.name in JobResponse.model_fields
]

# Differs after any restore: a dump gets a new table oid or cluster, and recovery a new timeline.
EPOCH_QUERY = text(
    "SELECT md5(concat_ws(':', system_identifier, timeline_id, 'businesses'::regclass::oid)) "
    "FROM pg_control_system(), pg_control_checkpoint()"
)

RowT = TypeVar("RowT", bound=SyncedRow)


def read_changes(
    session: Session, context: AppContext, business: Business, since: int, epoch: str | None
) -> SyncResponse:
    # The isolation level can only be set at the start of a transaction.
    session.commit()
    session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    session.refresh(business)

    current_epoch: str = session.scalars(EPOCH_QUERY).one()
    is_full = not 0 < since <= business.revision or epoch not in (None, current_epoch)
    is_current = not is_full and since == business.revision
    history_start = context.clock() - CACHED_HISTORY

    def select_rows(model: type[RowT], full_sync_filter: ColumnElement[bool]) -> Select[RowT]:
        row_filter = full_sync_filter if is_full else model.revision > since
        return select_owned(model, business).where(row_filter).order_by(model.revision, model.id)

    def read_rows(model: type[RowT], full_sync_filter: ColumnElement[bool]) -> list[RowT]:
        return [] if is_current else list(session.scalars(select_rows(model, full_sync_filter)))

    is_owed = and_(
        Job.status == JobStatus.COMPLETED,
        Job.payment_state.in_([PaymentState.UNPAID, PaymentState.PENDING]),
    )
    job_query = select_rows(Job, or_(Job.start >= history_start, is_owed))
    jobs = [] if is_current else read_job_responses(session, job_query)
    time_blocks = read_rows(TimeBlock, TimeBlock.end >= history_start)
    payments = read_rows(
        Payment,
        or_(Payment.effective_at >= history_start, Payment.last_refunded_at >= history_start),
    )
    tombstone_query = select_owned(Tombstone, business).where(Tombstone.revision > since)
    tombstones = [] if is_full or is_current else list(session.scalars(tombstone_query))

    return SyncResponse(
        revision=business.revision,
        epoch=current_epoch,
        is_full=is_full,
        business=build_business_response(business, context),
        availability=business.availability,
        services=[ServiceResponse.model_validate(row) for row in read_rows(Service, true())],
        clients=[ClientResponse.model_validate(row) for row in read_rows(Client, true())],
        jobs=jobs,
        time_blocks=[TimeBlockResponse.model_validate(row) for row in time_blocks],
        payments=[build_payment_response(row, context) for row in payments],
        deleted=group_tombstones(tombstones),
    )


def read_job_responses(session: Session, query: Select[Job]) -> list[JobResponse]:
    """A full copy can have thousands of jobs, and plain columns cost far less than ORM objects."""
    responses = []
    for row in session.execute(query.with_only_columns(*JOB_RESPONSE_COLUMNS)):
        price_terms = (row.price_cents, row.tax_rate_percent, row.tax_mode)
        tax_cents, total_cents = calculate_tax(*price_terms), calculate_total(*price_terms)
        responses.append(JobResponse(**row._asdict(), tax_cents=tax_cents, total_cents=total_cents))
    return responses


def group_tombstones(tombstones: list[Tombstone]) -> DeletedIds:
    ids_by_table: dict[str, list[str]] = {table_name: [] for table_name in DeletedIds.model_fields}
    for tombstone in tombstones:
        ids_by_table[tombstone.table_name].append(tombstone.row_id)
    return DeletedIds(**ids_by_table)
