import pytest

from tests.support.client_import import encode_content, import_file, read_sample, upload_file
from vanward.clients.importing.columns import Field, parse_columns
from vanward.clients.importing.records import read_records
from vanward.clients.importing.table import MAX_FILE_BYTES, MAX_ROW_COUNT, read_table

CLEAN_FILE = "Name,Phone,Notes\nZoë Müller,212-555-0142,Owes €20\nJosé Peña,718-555-0110,\n"


def list_values(rows):
    return [(row["name"], row["phoneE164"], row["email"], row["notes"]) for row in rows]


@pytest.mark.usefixtures("alder_road")
@pytest.mark.parametrize(
    ("sample", "expected_source"),
    [
        ("google", "google"),
        ("google_legacy", "google"),
        ("outlook", "outlook"),
        ("square", "square"),
        ("jobber", "jobber"),
        ("housecall_pro", "housecall_pro"),
        ("spreadsheet_en", "spreadsheet"),
        ("spreadsheet_es", "spreadsheet"),
    ],
)
def test_every_format_gives_the_same_clients(owner, sample, expected_source):
    result = import_file(owner, read_sample(sample))

    assert result["source"] == expected_source
    assert list_values(result["rows"]) == [
        ("Zoë Müller", "+12125550142", "zoe@example.com", "Grey SUV"),
        ("Peña Motors", "+17185550110", None, ""),
    ]
    address = result["rows"][0]["address"]
    assert (address["text"], address["unit"]) == ("40 Alder Road", "3B")


SAVED_VARIANTS = {
    "semicolons": CLEAN_FILE.replace(",", ";"),
    "tabs": CLEAN_FILE.replace(",", "\t"),
    "separator hint": "sep=;\n" + CLEAN_FILE.replace(",", ";"),
    "windows code page": CLEAN_FILE.replace("\n", "\r\n").encode("cp1252"),
    "utf-8 with a byte-order mark": CLEAN_FILE.encode("utf-8-sig"),
    "utf-16": CLEAN_FILE.encode("utf-16"),
    "carriage returns": CLEAN_FILE.replace("\n", "\r"),
    "header case": CLEAN_FILE.replace("Name,Phone,Notes", " NAME ,pHoNe,notes"),
    "title above the header": "Clients, June 2027\n\n" + CLEAN_FILE,
    "empty rows": CLEAN_FILE.replace("\n", "\n\n,,\n"),
    "repeated header": CLEAN_FILE.replace("José", "Name,Phone,Notes\nJosé"),
    "marker for an empty cell": CLEAN_FILE.replace("0110,", "0110,N/A"),
}


@pytest.mark.parametrize("variant", SAVED_VARIANTS)
def test_a_file_as_people_save_it_reads_like_a_clean_one(variant):
    records = read_records(read_table(encode_content(SAVED_VARIANTS[variant])))

    assert [(record.name, record.phones, record.notes) for record in records] == [
        ("Zoë Müller", ["212-555-0142"], ["Owes €20"]),
        ("José Peña", ["718-555-0110"], []),
    ]


def test_utf_8_with_mixed_scripts_is_not_read_as_a_windows_code_page():
    name = "韩哀猾林韩哀猾林韩哀"
    content = read_sample("jobber").replace("Zoë Müller", name).encode()

    assert read_records(read_table(content))[0].name == name


@pytest.mark.parametrize(
    ("header", "expected_field"),
    [
        ("Customer", Field.NAME),
        ("Client's Name", Field.NAME),
        ("Nombre del cliente", Field.NAME),
        ("first_name", Field.FIRST_NAME),
        ("PhoneNumber", Field.PHONE),
        ("Cell #", Field.PHONE),
        ("Cellphone", Field.PHONE),
        ("Contact number", Field.PHONE),
        ("WhatsApp", Field.PHONE),
        ("Número de teléfono", Field.PHONE),
        ("Dirección de correo electrónico", Field.EMAIL),
        ("Billing ZIP/Postal Code", Field.POSTAL_CODE),
        ("Fax number", Field.UNKNOWN),
        ("E-mail Display Name", Field.UNKNOWN),
        ("E-mail Type", Field.UNKNOWN),
    ],
)
def test_a_header_maps_to_its_field(header, expected_field):
    assert parse_columns([header])[0].field is expected_field


REFUSED_FILES = {
    "import_file_is_workbook": b"PK\x03\x04\x14\x00\x06\x00[Content_Types].xml",
    "import_file_is_vcard": "BEGIN:VCARD\nVERSION:3.0\nFN:Zoë\nEND:VCARD\n",
    "import_file_not_csv": b"\x89PNG\r\n\x1a\n\x00\x00\x00\rIHDR\x00\x00\x00\x10\x00\x00\x00\x10",
    "import_file_empty": "Name,Phone\n",
    "import_name_column_missing": "Zoë Müller,212-555-0142\n",
    "import_file_malformed": 'Name,Notes\nZoë,"Grey SUV\nJosé,\n',
    "import_too_many_rows": "Name\n" + "Zoë\n" * (MAX_ROW_COUNT + 1),
    "import_file_too_large": b"x" * (MAX_FILE_BYTES + 1),
}


@pytest.mark.parametrize("expected_code", REFUSED_FILES)
def test_an_unusable_file_is_refused_with_its_cause(owner, expected_code):
    assert upload_file(owner, REFUSED_FILES[expected_code]).json()["code"] == expected_code


def test_a_file_of_zero_bytes_is_refused_as_empty(owner):
    assert upload_file(owner, b"").json()["code"] == "import_file_empty"


def test_an_unclosed_quotation_mark_is_reported_with_its_row(owner):
    response = upload_file(owner, 'Name,Notes\nAnn,\nZoë,"Grey SUV\nJosé,\n')

    assert response.json()["params"] == {"rowNumber": 3}
