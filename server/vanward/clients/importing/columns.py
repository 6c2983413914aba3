"""Maps the English or Spanish headers of a client list to fields, by name and not by position."""

import re
from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass
from enum import Enum, auto

from vanward.clients.importing.schemas import ImportSource
from vanward.text import remove_accents


class Field(Enum):
    NAME = auto()
    FIRST_NAME = auto()
    LAST_NAME = auto()
    COMPANY = auto()
    PHONE = auto()
    PHONE_LABEL = auto()
    EMAIL = auto()
    STREET = auto()
    HOUSE_NUMBER = auto()
    UNIT = auto()
    CITY = auto()
    REGION = auto()
    POSTAL_CODE = auto()
    FORMATTED_ADDRESS = auto()
    LATITUDE = auto()
    LONGITUDE = auto()
    PRECISION = auto()
    IS_BILLING = auto()
    NOTES = auto()
    IS_INACTIVE = auto()
    JOBBER_ID = auto()
    IGNORED = auto()
    UNKNOWN = auto()


NAME_FIELDS = {Field.NAME, Field.FIRST_NAME, Field.LAST_NAME, Field.COMPANY}


@dataclass(frozen=True)
class Column:
    index: int
    header: str
    normalized_header: str
    field: Field
    # Shared by the columns of one address, or by a phone and its label: "home", "phone 2".
    group: str
    # Tells apart the groups of a file that repeats their headers.
    occurrence: int


# Headers whose meaning is in the words that OPTIONAL_WORD_PATTERN removes.
HEADER_ALIASES = {
    "client": "name",
    "cliente": "name",
    "customer": "name",
    "contact": "contact",
    "contacto": "contact",
    "contact no": "phone",
    "contact number": "phone",
    "numero de contacto": "phone",
}
OPTIONAL_WORD_PATTERN = re.compile(
    r"\b(customers?|clients?|contact|clientes?|contacto|optional|opcional|required|del?|s)\b"
)
PHONE = r"(phone|telephone|tel|telf|ph|mobile|cell|whatsapp|telefono|celular|cel|movil)s?"
PHONE_KIND = (
    r"(text message enabled|primary|main|home|work|business|office|other|car|company|secondary"
    r"|alternate|alt|principal|casa|particular|fijo|trabajo|oficina|otro)"
)
NUMBER = r"(numbers?|no|num|nr|nro|numero)"
EMAIL = r"(emails?|mail|(direccion )?correos?( electronicos?)?)"
ADDRESS_GROUP = (
    r"((?P<group>address \d+|service|job|property|home|billing|mailing|business|work|other) )?"
)

# The first pattern that matches a whole normalised header wins.
FIELD_PATTERNS = {
    Field.NAME: r"(full|display|client|customer)? ?names?|nombres?( completo| y apellidos?)?",
    Field.FIRST_NAME: r"(first|given) ?name|first|forename|nombre pila",
    Field.LAST_NAME: r"(last|family) ?name|last|surname|(primer |segundo )?apellidos?( \w+erno)?",
    Field.COMPANY: r"(company|organi[sz]ation( 1)?|business)( name)?|empresa|compania|negocio",
    Field.PHONE: (
        rf"(?P<group>phone \d+) value|{PHONE_KIND} {NUMBER}"
        rf"|(({PHONE_KIND}|{NUMBER}) ?)*{PHONE}( ?({PHONE}|{PHONE_KIND}|{NUMBER}|\d))*"
    ),
    Field.PHONE_LABEL: r"(?P<group>phone \d+) (label|type)",
    Field.EMAIL: rf"((primary|additional|other|home|work) )?{EMAIL}( ?(\d|value|address(es)?))*",
    Field.STREET: (
        rf"{ADDRESS_GROUP}((street|(street |full )?address|addr)(( line)? 1)?"
        r"|direccion( 1| completa)?|domicilio|calle( y numero)?)"
    ),
    Field.HOUSE_NUMBER: rf"(house|street) {NUMBER}|{NUMBER} (puerta|exterior)",
    Field.UNIT: (
        rf"{ADDRESS_GROUP}((street|(street )?address|direccion)( line)? [23]|extended address"
        r"|(unit|apt|apartment|suite)( unit| suite| number)?|apartamento|apto|depto|unidad)"
    ),
    Field.CITY: rf"{ADDRESS_GROUP}(city|town|city town|suburb|ciudad|localidad|municipio)",
    Field.REGION: (
        rf"{ADDRESS_GROUP}(state|province|region|province state|state province|estado|provincia)"
    ),
    Field.POSTAL_CODE: rf"{ADDRESS_GROUP}((zip|postal|zip postal|post) ?code|zip|codigo postal|cp)",
    Field.FORMATTED_ADDRESS: rf"{ADDRESS_GROUP}formatted",
    Field.LATITUDE: r"latitude",
    Field.LONGITUDE: r"longitude",
    Field.PRECISION: r"address precision",
    Field.IS_BILLING: r"(?P<group>address \d+) billing",
    Field.NOTES: r"(address \d+ )?notes?|memo|comments?|remarks|notas?|comentarios?|observaciones",
    Field.IS_INACTIVE: r"archived|do not service",
    Field.JOBBER_ID: r"j id",
    Field.IGNORED: rf"|id|index|row|unnamed \d+|{NUMBER}|country|pais",
}

SOURCE_MARKERS = (
    (ImportSource.VANWARD, {"vanward id"}),
    (ImportSource.GOOGLE, {"phonetic first name"}),
    (ImportSource.GOOGLE, {"given name", "group membership"}),
    (ImportSource.SQUARE, {"square id"}),
    (ImportSource.JOBBER, {"j id"}),
    (ImportSource.HOUSECALL_PRO, {"address 1 street line 1"}),
    (ImportSource.OUTLOOK, {"email address", "mobile phone", "business fax"}),
)


def normalize_header(header: str) -> str:
    """Return `header` as unaccented lower-case words: "Client's E-mail #2" becomes "email 2"."""
    text = " ".join(re.findall(r"[^\W\d_]+|\d+", remove_accents(header).casefold()))
    text = re.sub(r"\be mail", "email", text)
    return HEADER_ALIASES.get(text) or " ".join(OPTIONAL_WORD_PATTERN.sub("", text).split())


def classify_header(normalized_header: str) -> tuple[Field, str]:
    """Return the field and the group of a column."""
    for field, pattern in FIELD_PATTERNS.items():
        if match := re.fullmatch(pattern, normalized_header):
            return field, match.groupdict().get("group") or ""
    return Field.UNKNOWN, ""


def parse_columns(headers: Sequence[str]) -> list[Column]:
    """Return the columns sorted by header, so that their order in the file has no effect."""
    columns = []
    occurrence_counts: Counter[str] = Counter()
    for index, header in enumerate(headers):
        normalized_header = normalize_header(header)
        field, group = classify_header(normalized_header)
        occurrence = occurrence_counts[normalized_header]
        occurrence_counts[normalized_header] += 1
        columns.append(Column(index, header.strip(), normalized_header, field, group, occurrence))
    return sorted(columns, key=lambda column: column.normalized_header)


def detect_source(columns: Sequence[Column]) -> ImportSource:
    headers = {column.normalized_header for column in columns}
    sources = (source for source, markers in SOURCE_MARKERS if markers <= headers)
    return next(sources, ImportSource.SPREADSHEET)
