from typing import Annotated

from fastapi import Form, Query, UploadFile

from vanward.auth.dependencies import CurrentBusiness
from vanward.clients.importing import importer
from vanward.clients.importing.schemas import ImportProgressResponse, ImportResponse
from vanward.clients.importing.table import MAX_FILE_BYTES
from vanward.clients.models import ImportProgress
from vanward.schemas import Id
from vanward.web.dependencies import Context, DatabaseSession
from vanward.web.routing import BulkRoute, create_router

ROW_NUMBERS_PATTERN = r"^([0-9]{1,9}(,[0-9]{1,9})*)?$"

router = create_router("clients", BulkRoute)
progress_router = create_router("clients")


def parse_row_numbers(text: str) -> frozenset[int]:
    return frozenset(int(number) for number in text.split(",") if number)


@router.post("/clients/import")
def import_clients(
    file: UploadFile,
    business: CurrentBusiness,
    session: DatabaseSession,
    context: Context,
    dry_run_field: Annotated[bool, Form(alias="dryRun")] = False,
    dry_run_query: Annotated[bool, Query(alias="dryRun")] = False,
    excluded_rows: Annotated[str, Form(alias="excludedRows", pattern=ROW_NUMBERS_PATTERN)] = "",
    included_rows: Annotated[str, Form(alias="includedRows", pattern=ROW_NUMBERS_PATTERN)] = "",
    progress_id: Annotated[Id | None, Form(alias="progressId")] = None,
) -> ImportResponse:
    """Import a CSV file. With `dryRun`, as a form field or in the query, nothing is saved.

    `excludedRows` and `includedRows` are comma-separated row numbers from the preview.
    While the request runs, `GET /clients/import/progress/{progressId}` reports its progress.
    """
    options = importer.ImportOptions(
        is_dry_run=dry_run_field or dry_run_query,
        excluded_row_numbers=parse_row_numbers(excluded_rows),
        included_row_numbers=parse_row_numbers(included_rows),
        progress_id=progress_id,
    )
    content = file.file.read(MAX_FILE_BYTES + 1)
    return importer.import_clients(session, context, business, content, options)


@progress_router.get("/clients/import/progress/{progress_id}")
def get_import_progress(
    progress_id: Id, business: CurrentBusiness, session: DatabaseSession
) -> ImportProgressResponse:
    """Both counts are 0 until the import has read its file."""
    progress = session.get(ImportProgress, business.id)
    if progress is None or progress.progress_id != progress_id:
        return ImportProgressResponse(processed_row_count=0, total_row_count=0)
    return ImportProgressResponse.model_validate(progress)
