from enum import StrEnum

from vanward.geo.schemas import Address
from vanward.schemas import ApiModel


class ImportSource(StrEnum):
    GOOGLE = "google"
    OUTLOOK = "outlook"
    SQUARE = "square"
    JOBBER = "jobber"
    HOUSECALL_PRO = "housecall_pro"
    VANWARD = "vanward"
    SPREADSHEET = "spreadsheet"


class RowOutcome(StrEnum):
    ADDED = "added"
    MATCHED = "matched"
    SKIPPED = "skipped"


class SkipReason(StrEnum):
    NAME_MISSING = "name_missing"
    NAME_TOO_LONG = "name_too_long"
    # Archived or "do not service" in the source. `includedRows` overrides it.
    INACTIVE = "inactive"
    EXCLUDED = "excluded"


class RowWarning(StrEnum):
    PHONE_INVALID = "phone_invalid"
    PHONE_DAMAGED = "phone_damaged"
    EMAIL_INVALID = "email_invalid"
    ADDRESS_NOT_FOUND = "address_not_found"
    ADDRESS_APPROXIMATE = "address_approximate"
    NOTES_TRUNCATED = "notes_truncated"


class ImportRowResult(ApiModel):
    # As a spreadsheet numbers the row, counting from 1 at the top of the file.
    row_number: int
    name: str
    phone_e164: str | None
    email: str | None
    address: Address | None
    notes: str
    warnings: list[RowWarning]
    outcome: RowOutcome
    skip_reason: SkipReason | None
    matched_client_name: str | None


class ImportResponse(ApiModel):
    source: ImportSource
    added_count: int
    matched_count: int
    skipped_count: int
    rows: list[ImportRowResult]


class ImportProgressResponse(ApiModel):
    processed_row_count: int
    total_row_count: int
