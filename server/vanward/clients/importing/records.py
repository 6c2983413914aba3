"""Collects the cells of each row into one client's raw values, in order of preference."""

import re
from collections import defaultdict
from dataclasses import dataclass
from functools import cache

from vanward.clients.importing.columns import NAME_FIELDS, Column, Field
from vanward.clients.importing.schemas import ImportSource
from vanward.clients.importing.table import Row, Table

ADDRESS_FIELDS = {
    Field.STREET,
    Field.HOUSE_NUMBER,
    Field.UNIT,
    Field.CITY,
    Field.REGION,
    Field.POSTAL_CODE,
    Field.FORMATTED_ADDRESS,
    Field.LATITUDE,
    Field.LONGITUDE,
    Field.PRECISION,
    Field.IS_BILLING,
}
# The first pattern that a header, label or group contains gives its rank; lower is preferred.
PHONE_RANKS = {
    "text message": 0,
    "mobile|cel|movil|whatsapp": 1,
    "work|business|office|company|trabajo|oficina": 5,
    "primary|main|principal": 2,
    "home|casa|particular|fijo": 4,
    r"other|otro|car|secondary|alt": 6,
    "": 3,
}
ADDRESS_RANKS = {"service|job|property": 0, "business|work": 2, "other": 3, "ing$": 4, "": 1}
EMAIL_RANKS = {r"additional|other|work|[2-9]": 1, "": 0}

GOOGLE_SEPARATOR = ":::"
VALUE_SEPARATOR_PATTERN = re.compile(r":::|[;,|\n]| / ")
SCIENTIFIC_NOTATION_PATTERN = re.compile(r"\d([.,]\d+)?E\+?\d+", re.IGNORECASE)
GROUPED_NUMBER_PATTERN = re.compile(r"\d{1,3}(,\d{3})+")
EMPTY_MARKERS = {"-", "--", "–", "—", "?", "n/a", "#n/a", "na", "nan", "none", "null"}
TRUE_VALUES = {"true", "yes", "y", "1", "verdadero", "sí", "si"}

AddressParts = dict[Field, str]
CellsByField = defaultdict[Field, list[tuple[Column, str]]]


@dataclass
class Record:
    row_number: int
    name: str
    phones: list[str]
    emails: list[str]
    addresses: list[AddressParts]
    notes: list[str]
    is_inactive: bool


def read_records(table: Table) -> list[Record]:
    """Return one record for each row, or for each client of Jobber's one row per property."""
    records: dict[str | int, Record] = {}
    for row in table.rows:
        cells = group_cells(table, row)
        record = build_record(table, row, cells)
        jobber_client_id = get_first_value(cells, Field.JOBBER_ID).partition("_")[0]
        first_record = records.setdefault(jobber_client_id or row.number, record)
        first_record.addresses += [
            address for address in record.addresses if address not in first_record.addresses
        ]
    return list(records.values())


def group_cells(table: Table, row: Row) -> CellsByField:
    """Return the non-empty cells. "N/A" and the like are empty, but may be a person's name."""
    cells: CellsByField = defaultdict(list)
    for column in table.columns:
        value = row.cells[column.index]
        is_literal = column.field in NAME_FIELDS or table.source is ImportSource.VANWARD
        if value and (is_literal or value.lower() not in EMPTY_MARKERS):
            cells[column.field].append((column, value))
    return cells


def get_first_value(cells: CellsByField, field: Field) -> str:
    return cells[field][0][1] if cells[field] else ""


@cache
def get_rank(text: str, field: Field) -> int:
    ranks = {Field.PHONE: PHONE_RANKS, Field.EMAIL: EMAIL_RANKS, Field.STREET: ADDRESS_RANKS}[field]
    return next(rank for pattern, rank in ranks.items() if re.search(pattern, text))


def build_record(table: Table, row: Row, cells: CellsByField) -> Record:
    emails = sorted(
        cells[Field.EMAIL], key=lambda cell: get_rank(cell[0].normalized_header, Field.EMAIL)
    )
    return Record(
        row_number=row.number,
        name=" ".join(read_name(table, cells).split()),
        phones=read_phones(cells),
        emails=[email for _, value in emails for email in split_values(value)],
        addresses=read_addresses(cells),
        notes=read_notes(table, row, cells),
        is_inactive=any(value.lower() in TRUE_VALUES for _, value in cells[Field.IS_INACTIVE]),
    )


def read_name(table: Table, cells: CellsByField) -> str:
    name = get_first_value(cells, Field.NAME)
    first_name = get_first_value(cells, Field.FIRST_NAME)
    last_name = " ".join(value for _, value in sorted(cells[Field.LAST_NAME], key=get_cell_index))
    # Beside a last name only, as in "Nombre, Apellido", the name column holds the first name.
    is_last_name_missing = last_name and not re.search(
        rf"(?<!\w){re.escape(last_name)}(?!\w)", name
    )
    if not first_name and table.source is ImportSource.SPREADSHEET and is_last_name_missing:
        return f"{name} {last_name}"
    return name or f"{first_name} {last_name}".strip() or get_first_value(cells, Field.COMPANY)


def get_cell_index(cell: tuple[Column, str]) -> int:
    return cell[0].index


def split_values(text: str) -> list[str]:
    """Split a cell of several values. The commas of a spreadsheet's number format split nothing."""
    if SCIENTIFIC_NOTATION_PATTERN.fullmatch(text) or GROUPED_NUMBER_PATTERN.fullmatch(text):
        return [text]
    return [value.strip() for value in VALUE_SEPARATOR_PATTERN.split(text) if value.strip()]


def read_phones(cells: CellsByField) -> list[str]:
    labels = {column.group: value.lower() for column, value in cells[Field.PHONE_LABEL]}
    labelled_values = [
        (labels.get(column.group, column.normalized_header), value)
        for column, value in cells[Field.PHONE]
    ]
    labelled_values.sort(key=lambda pair: get_rank(pair[0], Field.PHONE))
    return [
        phone
        for label, value in labelled_values
        if "fax" not in label
        for phone in split_values(value)
    ]


def read_addresses(cells: CellsByField) -> list[AddressParts]:
    groups: defaultdict[tuple[int, str, int], AddressParts] = defaultdict(dict)
    for field in ADDRESS_FIELDS:
        for column, value in cells[field]:
            parts = groups[get_rank(column.group, Field.STREET), column.group, column.occurrence]
            parts[field] = f"{parts[field]} {value}" if field in parts else value
    addresses = [
        address
        for key in sorted(groups)
        for address in split_addresses(groups[key])
        if address.keys() & {Field.STREET, Field.FORMATTED_ADDRESS}
    ]
    return sorted(
        addresses, key=lambda parts: parts.get(Field.IS_BILLING, "").lower() in TRUE_VALUES
    )


def split_addresses(parts: AddressParts) -> list[AddressParts]:
    """Separate the addresses that Google joins in the cells of one group."""
    addresses: defaultdict[int, AddressParts] = defaultdict(dict)
    for field, text in parts.items():
        for index, value in enumerate(text.split(GOOGLE_SEPARATOR)):
            if value.strip():
                addresses[index][field] = value.strip()
    return [addresses[index] for index in sorted(addresses)]


def read_notes(table: Table, row: Row, cells: CellsByField) -> list[str]:
    """Return the notes, followed by the user's own columns and any cells beyond the header."""
    note_cells = sorted(cells[Field.NOTES], key=lambda cell: cell[0].normalized_header != "notes")
    notes = [value for _, value in note_cells]
    for column, value in cells[Field.UNKNOWN]:
        if table.source is ImportSource.SPREADSHEET:
            notes.append(f"{column.header}: {value}")
        elif table.source is ImportSource.JOBBER and column.normalized_header == "tags":
            notes.append(value)
    return notes + [cell for cell in row.cells[len(table.columns) :] if cell]
