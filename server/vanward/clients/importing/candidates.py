"""Validates a record's values. Whatever cannot be saved in its own field goes into the notes."""

import re
from collections.abc import Callable
from dataclasses import dataclass, field

from pydantic import ValidationError

from vanward.businesses.models import Business
from vanward.clients.importing.columns import Field
from vanward.clients.importing.records import SCIENTIFIC_NOTATION_PATTERN, AddressParts, Record
from vanward.clients.importing.schemas import RowWarning
from vanward.contacts import normalize_email, normalize_phone
from vanward.context import AppContext
from vanward.errors import InvalidInputError
from vanward.geo.geocoding.lookup import match_addresses
from vanward.geo.schemas import Address, AddressPrecision
from vanward.i18n.translation import translate
from vanward.schemas import MAX_LONG_TEXT_LENGTH, MAX_SHORT_TEXT_LENGTH

# What a spreadsheet adds to a phone that it stored as a number.
NUMBER_FORMAT_PATTERN = re.compile(r",|(?<=\d{7})\.0+$")


@dataclass
class Candidate:
    """A client as one row describes it."""

    row_number: int
    name: str
    is_inactive: bool
    phone_e164: str | None = None
    email: str | None = None
    address: Address | None = None
    notes: str = ""
    warnings: list[RowWarning] = field(default_factory=list)


def build_candidate(context: AppContext, business: Business, record: Record) -> Candidate:
    candidate = Candidate(record.row_number, record.name, record.is_inactive)
    candidate.phone_e164, other_phones = select_first_valid(
        record.phones,
        lambda text: normalize_phone(NUMBER_FORMAT_PATTERN.sub("", text), business.country),
    )
    candidate.email, other_emails = select_first_valid(record.emails, normalize_email)
    if record.addresses:
        candidate.address = resolve_address(context, record.addresses[0])
    other_addresses = record.addresses[1:] if candidate.address else record.addresses

    unsaved_values = {
        "phone": other_phones,
        "email": other_emails,
        "address": [format_address(parts) for parts in other_addresses],
    }
    note_lines = record.notes + [
        translate(business.language, f"clients.note_{kind}", value=value)
        for kind, values in unsaved_values.items()
        for value in dict.fromkeys(values)
    ]
    candidate.notes = "\n".join(note_lines)
    candidate.warnings = list_warnings(record, candidate)
    candidate.notes = candidate.notes[:MAX_LONG_TEXT_LENGTH]
    return candidate


def select_first_valid(
    texts: list[str], normalize: Callable[[str], str]
) -> tuple[str | None, list[str]]:
    """Return the first of `texts` that is valid, normalised, and the texts that differ from it."""
    valid_values: list[str] = []
    other_texts = []
    for text in texts:
        try:
            value = normalize(text)
        except InvalidInputError:
            other_texts.append(text)
            continue
        if valid_values and value not in valid_values:
            other_texts.append(text)
        valid_values.append(value)
    return next(iter(valid_values), None), other_texts


def format_address(parts: AddressParts) -> str:
    def join_parts(separator: str, *fields: Field) -> str:
        return separator.join(parts[part] for part in fields if part in parts)

    street = join_parts(" ", Field.HOUSE_NUMBER, Field.STREET)
    lines = [street, join_parts(", ", Field.UNIT, Field.CITY)]
    lines.append(join_parts(" ", Field.REGION, Field.POSTAL_CODE))
    text = "\n".join(lines) if street else parts[Field.FORMATTED_ADDRESS]
    return ", ".join(line.strip() for line in text.splitlines() if line.strip())


def resolve_address(context: AppContext, parts: AddressParts) -> Address | None:
    """Use the row's own coordinates, as Vanward's export has them, or else geocode its text."""
    values = {
        "text": parts.get(Field.STREET),
        "lat": parts.get(Field.LATITUDE),
        "lng": parts.get(Field.LONGITUDE),
        "unit": parts.get(Field.UNIT),
        "locality": parts.get(Field.CITY),
        "precision": parts.get(Field.PRECISION),
    }
    try:
        return Address.model_validate(values)
    except ValidationError:
        parts_without_unit: AddressParts = {
            part: text for part, text in parts.items() if part is not Field.UNIT
        }
        query = format_address(parts_without_unit)[:MAX_SHORT_TEXT_LENGTH]
        address = match_addresses(context, [query])[query]
    if address and Field.UNIT in parts:
        return address.model_copy(update={"unit": parts[Field.UNIT][:MAX_SHORT_TEXT_LENGTH]})
    return address


def list_warnings(record: Record, candidate: Candidate) -> list[RowWarning]:
    warnings = []
    if record.phones and not candidate.phone_e164:
        is_damaged = any(SCIENTIFIC_NOTATION_PATTERN.fullmatch(text) for text in record.phones)
        warnings.append(RowWarning.PHONE_DAMAGED if is_damaged else RowWarning.PHONE_INVALID)
    if record.emails and not candidate.email:
        warnings.append(RowWarning.EMAIL_INVALID)
    if record.addresses and not candidate.address:
        warnings.append(RowWarning.ADDRESS_NOT_FOUND)
    if candidate.address and candidate.address.precision not in (None, AddressPrecision.EXACT):
        warnings.append(RowWarning.ADDRESS_APPROXIMATE)
    if len(candidate.notes) > MAX_LONG_TEXT_LENGTH:
        warnings.append(RowWarning.NOTES_TRUNCATED)
    return warnings
