import pytest

from tests.support.client_import import preview_rows
from tests.support.owner import create_owner


@pytest.mark.parametrize(
    ("header", "value", "expected_warning", "expected_notes"),
    [
        ("Phone", "555-0142", "phone_invalid", "Phone: 555-0142"),
        ("Phone", "2.12556E+09", "phone_damaged", "Phone: 2.12556E+09"),
        ("Phone", "2,12556E+09", "phone_damaged", "Phone: 2,12556E+09"),
        ("Email", "zoe at example", "email_invalid", "E-mail: zoe at example"),
        ("Address", "9 Unknown Way", "address_not_found", "Address: 9 Unknown Way"),
    ],
)
def test_an_unusable_value_goes_into_the_notes(
    owner, header, value, expected_warning, expected_notes
):
    [row] = preview_rows(owner, f"Name;{header}\nZoë;{value}\n")

    assert (row["outcome"], row["warnings"]) == ("added", [expected_warning])
    assert row["notes"] == expected_notes


def test_note_labels_are_in_the_language_of_the_business(app):
    owner = create_owner(app, language="es")

    assert preview_rows(owner, "Nombre,Celular\nZoë,123\n")[0]["notes"] == "Teléfono: 123"


def test_the_mobile_phone_is_preferred(owner):
    [row] = preview_rows(owner, "Name,Home Phone,Mobile Phone\nZoë,212-555-0100,212-555-0142\n")

    assert (row["phoneE164"], row["notes"]) == ("+12125550142", "Phone: 212-555-0100")


@pytest.mark.parametrize("phone", ["2125550142.0", "2,125,550,142"])
def test_a_phone_that_was_stored_as_a_number_is_read(owner, phone):
    assert preview_rows(owner, f"Name;Phone\nZoë;{phone}\n")[0]["phoneE164"] == "+12125550142"


def test_a_divider_row_is_not_a_client(owner):
    assert preview_rows(owner, "Name\n-----\n")[0]["skipReason"] == "name_missing"


def test_a_fax_number_is_never_the_phone(owner):
    [row] = preview_rows(owner, "Name,Phone 1 - Label,Phone 1 - Value\nZoë,Work Fax,2125550199\n")

    assert row["phoneE164"] is None


def test_the_columns_of_a_users_own_spreadsheet_are_kept_in_the_notes(owner):
    [row] = preview_rows(owner, "#,Name,Vehicle,Notes\n1,Zoë,Grey SUV,Has a dog\n")

    assert row["notes"] == "Has a dog\nVehicle: Grey SUV"


def test_cells_beyond_the_header_are_kept_in_the_notes(owner):
    [row] = preview_rows(owner, "Name,Notes\nZoë,Grey SUV, has a dog\n")

    assert row["notes"] == "Grey SUV\nhas a dog"


@pytest.mark.usefixtures("alder_road")
def test_an_interpolated_house_number_is_labelled_approximate(owner):
    [row] = preview_rows(owner, "Name,Address\nZoë,44 Alder Road\n")

    assert row["warnings"] == ["address_approximate"]


@pytest.mark.usefixtures("alder_road")
def test_repeated_address_headers_give_the_address_that_is_not_for_billing(owner):
    group = "Address_1 Street Line 1,Address_1 Billing?"

    [row] = preview_rows(owner, f"Name,{group},{group}\nZoë,PO Box 7,TRUE,40 Alder Road,FALSE\n")

    assert (row["address"]["text"], row["notes"]) == ("40 Alder Road", "Address: PO Box 7")


@pytest.mark.usefixtures("alder_road")
def test_the_jobber_rows_of_one_client_become_one_client(owner):
    content = "J-ID,Display Name,Service Street 1\n7_1,Zoë,40 Alder Road\n7_2,Zoë,8 Lake Drive\n"

    [row] = preview_rows(owner, content)

    assert (row["address"]["text"], row["notes"]) == ("40 Alder Road", "Address: 8 Lake Drive")


@pytest.mark.parametrize("name", ["Lisa", "Lisa Li"])
def test_a_last_name_is_added_unless_the_name_has_it_as_a_word(owner, name):
    assert preview_rows(owner, f"Name,Surname\n{name},Li\n")[0]["name"] == "Lisa Li"
