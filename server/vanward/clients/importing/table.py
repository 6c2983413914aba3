"""Reads an uploaded file into recognised columns and rows of text."""

import csv
import io
import math
import re
import unicodedata
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import islice

import charset_normalizer

from vanward.clients.importing.columns import (
    NAME_FIELDS,
    Column,
    Field,
    detect_source,
    parse_columns,
)
from vanward.clients.importing.schemas import ImportSource
from vanward.errors import ErrorCode, InvalidInputError
from vanward.exports.csv_format import unescape_formula

MAX_FILE_MEGABYTES = 10
MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024
MAX_ROW_COUNT = 10_000
MAX_HEADER_LINE_NUMBER = 30
MAX_HEADER_LENGTH = 50_000
# Housecall Pro repeats 7 columns for each address of the client who has the most.
MAX_COLUMN_COUNT = 1200

# In order of preference: most UTF-8 is also valid cp1252, but rarely the reverse.
ENCODINGS = ["utf_8", "utf_16", "cp1252"]
DELIMITERS = ",;\t|"
# ZIP (.xlsx, .ods, .numbers) and OLE (.xls).
WORKBOOK_SIGNATURES = (b"PK\x03\x04", b"\xd0\xcf\x11\xe0")
TEXT_WRAPPER_PATTERN = re.compile(r'^="([^"]*)"$')


@dataclass(frozen=True)
class Row:
    number: int
    # At least one for each column.
    cells: list[str]


@dataclass(frozen=True)
class Table:
    source: ImportSource
    columns: list[Column]
    rows: list[Row]


@dataclass(frozen=True)
class Header:
    line_index: int
    delimiter: str
    columns: list[Column]

    @property
    def known_column_count(self) -> int:
        return sum(column.field not in (Field.UNKNOWN, Field.IGNORED) for column in self.columns)


def read_table(content: bytes) -> Table:
    lines = io.StringIO(decode_text(content), newline=None).readlines()
    header = find_header(lines)
    rows = list(islice(read_rows(lines, header), MAX_ROW_COUNT + 1))
    if not rows:
        raise InvalidInputError(ErrorCode.IMPORT_FILE_EMPTY, "file has no rows below its header")
    if len(rows) > MAX_ROW_COUNT:
        raise InvalidInputError(
            ErrorCode.IMPORT_TOO_MANY_ROWS,
            f"file has more than {MAX_ROW_COUNT} rows; split it into several files",
            limit=MAX_ROW_COUNT,
        )
    return Table(detect_source(header.columns), header.columns, rows)


def decode_text(content: bytes) -> str:
    if content.startswith(WORKBOOK_SIGNATURES):
        raise InvalidInputError(
            ErrorCode.IMPORT_FILE_IS_WORKBOOK, "file is a spreadsheet workbook; save it as CSV"
        )
    if len(content) > MAX_FILE_BYTES:
        raise InvalidInputError(
            ErrorCode.IMPORT_FILE_TOO_LARGE,
            f"file exceeds {MAX_FILE_MEGABYTES} MB; split it into several files",
            limit=MAX_FILE_MEGABYTES,
        )
    matches = charset_normalizer.from_bytes(content, cp_isolation=ENCODINGS, threshold=math.inf)
    match = min(matches, key=lambda match: ENCODINGS.index(match.encoding), default=None)
    if match is None or "\x00" in (text := str(match)) or text.startswith("%PDF"):
        raise InvalidInputError(ErrorCode.IMPORT_FILE_NOT_CSV, "file is not CSV text")
    if text.lstrip().upper().startswith("BEGIN:VCARD"):
        raise InvalidInputError(
            ErrorCode.IMPORT_FILE_IS_VCARD, "file is a vCard; export the contacts as CSV"
        )
    if not text.strip():
        raise InvalidInputError(ErrorCode.IMPORT_FILE_EMPTY, "file is empty")
    return text


def find_header(lines: list[str]) -> Header:
    """Return the line and delimiter that yield the most known columns, one of them a name."""
    candidates = (
        Header(line_index, delimiter, parse_columns(split_header(line, delimiter)))
        for line_index, line in enumerate(lines[:MAX_HEADER_LINE_NUMBER])
        for delimiter in DELIMITERS
    )
    headers = [
        header
        for header in candidates
        if any(column.field in NAME_FIELDS for column in header.columns)
    ]
    if not headers:
        raise InvalidInputError(
            ErrorCode.IMPORT_NAME_COLUMN_MISSING,
            f"none of the first {MAX_HEADER_LINE_NUMBER} lines is a header with a name column",
        )
    return max(headers, key=lambda header: header.known_column_count)


def split_header(line: str, delimiter: str) -> list[str]:
    reader = csv.reader([line[:MAX_HEADER_LENGTH]], delimiter=delimiter, skipinitialspace=True)
    return next(reader)[:MAX_COLUMN_COUNT]


def read_rows(lines: list[str], header: Header) -> Iterator[Row]:
    """Yield the rows below the header, except empty ones and repetitions of the header."""
    reader = csv.reader(
        lines[header.line_index + 1 :],
        delimiter=header.delimiter,
        skipinitialspace=True,
        strict=True,
    )
    row_number = header.line_index + 1
    try:
        for raw_cells in reader:
            row_number += 1
            cells = [clean_cell(cell) for cell in raw_cells]
            if not any(cells):
                continue
            cells += [""] * (len(header.columns) - len(cells))
            if any(cells[column.index] != column.header for column in header.columns):
                yield Row(row_number, cells)
    except csv.Error as error:
        raise InvalidInputError(
            ErrorCode.IMPORT_FILE_MALFORMED,
            f"row {row_number + 1} has a misplaced quotation mark or an oversized cell: {error}",
            row_number=row_number + 1,
        ) from None


def clean_cell(cell: str) -> str:
    """Remove padding, and the `="..."` or apostrophe that keeps a spreadsheet cell as text."""
    if not cell:
        return cell
    text = unicodedata.normalize("NFC", cell).strip()
    return unescape_formula(TEXT_WRAPPER_PATTERN.sub(r"\1", text))
