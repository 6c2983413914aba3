"""Writes CSV that a spreadsheet opens with the right encoding and without evaluating text."""

import csv
import io
import re
from collections.abc import Iterable, Sequence
from datetime import date
from decimal import Decimal
from itertools import chain

from fastapi import Response

Cell = str | int | float | Decimal | date | None

# Matching the apostrophes that the text already has makes the escaping reversible.
FORMULA_PATTERN = re.compile(r"'*[=+\-@\t\r]")


class CsvResponse(Response):
    media_type = "text/csv"


def escape_formula(text: str) -> str:
    return f"'{text}" if FORMULA_PATTERN.match(text) else text


def unescape_formula(text: str) -> str:
    return text.removeprefix("'") if FORMULA_PATTERN.match(text) else text


def create_csv_response(
    filename: str, header: Sequence[str], rows: Iterable[Sequence[Cell]]
) -> CsvResponse:
    """Return a UTF-8 download with a byte-order mark. Only `str` cells are escaped."""
    buffer = io.StringIO()
    writer = csv.writer(buffer)
    for row in chain([header], rows):
        writer.writerow(escape_formula(cell) if isinstance(cell, str) else cell for cell in row)
    return CsvResponse(
        buffer.getvalue().encode("utf-8-sig"),
        headers={"Content-Disposition": f'attachment; filename="{filename}"'},
    )
