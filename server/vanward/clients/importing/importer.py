"""Previews or saves a client list. An import only adds clients and fills in blank fields."""

from collections import Counter
from dataclasses import dataclass

from sqlalchemy.orm import Session

from vanward.businesses.locking import lock_business
from vanward.businesses.models import Business
from vanward.businesses.tenancy import select_owned
from vanward.clients.importing.candidates import Candidate, build_candidate
from vanward.clients.importing.matching import ClientIndex, KnownClient, load_known_clients
from vanward.clients.importing.progress import report_progress
from vanward.clients.importing.records import Record, read_records
from vanward.clients.importing.schemas import (
    ImportResponse,
    ImportRowResult,
    ImportSource,
    RowOutcome,
    SkipReason,
)
from vanward.clients.importing.table import read_table
from vanward.clients.models import Client
from vanward.clock import Clock
from vanward.context import AppContext
from vanward.database import generate_id
from vanward.schemas import MAX_NAME_LENGTH

PROGRESS_BATCH_SIZE = 250


@dataclass(frozen=True)
class ImportOptions:
    is_dry_run: bool
    excluded_row_numbers: frozenset[int]
    included_row_numbers: frozenset[int]
    progress_id: str | None


def import_clients(
    session: Session,
    context: AppContext,
    business: Business,
    content: bytes,
    options: ImportOptions,
) -> ImportResponse:
    table = read_table(content)
    candidates = build_candidates(context, business, read_records(table), options.progress_id)

    if not options.is_dry_run:
        lock_business(session, business.id)
    index = ClientIndex(load_known_clients(session, business))
    results = [merge_candidate(index, candidate, table.source, options) for candidate in candidates]
    if not options.is_dry_run:
        update_stored_clients(session, business, index.clients)
        add_new_clients(session, business, index.clients, context.clock)

    counts = Counter(result.outcome for result in results)
    return ImportResponse(
        source=table.source,
        added_count=counts[RowOutcome.ADDED],
        matched_count=counts[RowOutcome.MATCHED],
        skipped_count=counts[RowOutcome.SKIPPED],
        rows=results,
    )


def build_candidates(
    context: AppContext, business: Business, records: list[Record], progress_id: str | None
) -> list[Candidate]:
    """Validate and geocode `records`, which takes most of an import's time."""
    candidates: list[Candidate] = []
    for start in range(0, len(records), PROGRESS_BATCH_SIZE):
        batch = records[start : start + PROGRESS_BATCH_SIZE]
        candidates += [build_candidate(context, business, record) for record in batch]
        if progress_id:
            report_progress(
                context.session_factory, business.id, progress_id, len(candidates), len(records)
            )
    return candidates


def get_skip_reason(candidate: Candidate, options: ImportOptions) -> SkipReason | None:
    if not any(char.isalnum() for char in candidate.name):
        return SkipReason.NAME_MISSING
    if len(candidate.name) > MAX_NAME_LENGTH:
        return SkipReason.NAME_TOO_LONG
    if candidate.row_number in options.excluded_row_numbers:
        return SkipReason.EXCLUDED
    if candidate.is_inactive and candidate.row_number not in options.included_row_numbers:
        return SkipReason.INACTIVE
    return None


def merge_candidate(
    index: ClientIndex, candidate: Candidate, source: ImportSource, options: ImportOptions
) -> ImportRowResult:
    """Apply one row to `index`, so that later rows can match the client that it adds."""
    if skip_reason := get_skip_reason(candidate, options):
        return build_result(candidate, RowOutcome.SKIPPED, skip_reason=skip_reason)
    # Vanward's own export may list different clients who share a phone.
    if match := index.find_client(candidate, requires_same_name=source is ImportSource.VANWARD):
        index.fill_client(match, candidate)
        return build_result(candidate, RowOutcome.MATCHED, matched_client=match)

    client = KnownClient(id=None, name=candidate.name)
    client.fill_blank_fields(candidate)
    index.add_client(client)
    return build_result(candidate, RowOutcome.ADDED)


def update_stored_clients(session: Session, business: Business, clients: list[KnownClient]) -> None:
    changes_by_id = {
        client.id: client.changes for client in clients if client.id and client.changes
    }
    for row in session.scalars(select_owned(Client, business).where(Client.id.in_(changes_by_id))):
        for name, value in changes_by_id[row.id].items():
            setattr(row, name, value)


def add_new_clients(
    session: Session, business: Business, clients: list[KnownClient], clock: Clock
) -> None:
    """Each gets its own `created_at`, which keeps the file's order among namesakes."""
    session.add_all(
        Client(
            business_id=business.id,
            id=generate_id(),
            name=client.name,
            created_at=clock(),
            **client.changes,
        )
        for client in clients
        if client.id is None
    )


def build_result(
    candidate: Candidate,
    outcome: RowOutcome,
    skip_reason: SkipReason | None = None,
    matched_client: KnownClient | None = None,
) -> ImportRowResult:
    return ImportRowResult.from_row(
        candidate,
        outcome=outcome,
        skip_reason=skip_reason,
        matched_client_name=matched_client.name if matched_client else None,
    )
