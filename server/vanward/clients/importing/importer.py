"""Previews or saves a client list. An import only adds clients and fills in blank fields."""

from collections import Counter
from dataclasses import dataclass
from datetime import datetime

from sqlalchemy.orm import Session

from vanward.businesses.locking import lock_business
from vanward.businesses.models import Business
from vanward.businesses.tenancy import select_owned
from vanward.clients.importing.candidates import Candidate, build_candidate
from vanward.clients.importing.matching import ClientIndex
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
from vanward.context import AppContext
from vanward.database import generate_id
from vanward.schemas import MAX_NAME_LENGTH

PROGRESS_BATCH_SIZE = 250
FILLABLE_FIELDS = ("phone_e164", "email", "address", "notes")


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
    clients = session.scalars(select_owned(Client, business).order_by(Client.created_at)).all()
    if options.is_dry_run:
        # Changes of detached clients are never flushed.
        for client in clients:
            session.expunge(client)

    index = ClientIndex(clients)
    results = []
    for candidate in candidates:
        if skip_reason := get_skip_reason(candidate, options):
            results.append(build_result(candidate, RowOutcome.SKIPPED, skip_reason=skip_reason))
        # Vanward's own export may list different clients who share a phone.
        elif match := index.find_client(
            candidate, requires_same_name=table.source is ImportSource.VANWARD
        ):
            if fill_blank_fields(match, candidate):
                index.add_client(match)
            results.append(build_result(candidate, RowOutcome.MATCHED, matched_client=match))
        else:
            client = build_client(candidate, business, context.clock())
            index.add_client(client)
            if not options.is_dry_run:
                session.add(client)
            results.append(build_result(candidate, RowOutcome.ADDED))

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


def fill_blank_fields(client: Client, candidate: Candidate) -> bool:
    """Return whether `client` changed."""
    names = [
        name for name in FILLABLE_FIELDS if getattr(candidate, name) and not getattr(client, name)
    ]
    for name in names:
        setattr(client, name, getattr(candidate, name))
    return bool(names)


def build_client(candidate: Candidate, business: Business, now: datetime) -> Client:
    return Client(
        business_id=business.id,
        id=generate_id(),
        name=candidate.name,
        created_at=now,
        **{name: getattr(candidate, name) for name in FILLABLE_FIELDS},
    )


def build_result(
    candidate: Candidate,
    outcome: RowOutcome,
    skip_reason: SkipReason | None = None,
    matched_client: Client | None = None,
) -> ImportRowResult:
    return ImportRowResult.from_row(
        candidate,
        outcome=outcome,
        skip_reason=skip_reason,
        matched_client_name=matched_client.name if matched_client else None,
    )
