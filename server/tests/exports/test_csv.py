import csv
import io

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tests.support.client_import import import_file, list_client_values
from tests.support.owner import build_address, create_owner, read_json
from vanward.exports.csv_format import escape_formula, unescape_formula


def export_rows(owner, table):
    response = owner.get(f"/exports/{table}.csv")
    return list(csv.DictReader(io.StringIO(response.content.decode("utf-8-sig"))))


@pytest.mark.parametrize("table", ["clients", "jobs", "payments"])
def test_the_free_plan_exports_utf_8_with_a_byte_order_mark(app, table):
    response = create_owner(app, plan="free").get(f"/exports/{table}.csv")

    assert response.headers["Content-Type"] == "text/csv; charset=utf-8"
    assert response.content.startswith(b"\xef\xbb\xbf")


@pytest.mark.parametrize("name", ["=1+1", "+1", "-1", "@Ann"])
def test_text_is_not_exported_as_a_formula(owner, name):
    owner.create_client(name=name)

    assert export_rows(owner, "clients")[0]["Name"] == f"'{name}"


@given(st.text(alphabet="'=+-@a "))
def test_formula_escaping_is_reversible(text):
    assert unescape_formula(escape_formula(text)) == text


def test_exported_clients_import_again_without_loss(app, owner):
    address = build_address(4) | {"unit": "3B", "locality": "Maplewood", "precision": "street"}
    owner.create_client(name='=Zoë "Z", Jr', address=address, notes="- Gate: 1180\n- Dog; friendly")
    owner.create_client(name="Shares the phone", email="raj@example.com", notes="N/A")
    owner.create_client(name="Null", phoneE164=None, address=None, notes='="07"')
    other_owner = create_owner(app)

    import_file(other_owner, owner.get("/exports/clients.csv").content)

    assert list_client_values(other_owner) == list_client_values(owner)


def test_an_export_holds_no_clients_of_another_business(app, owner):
    owner.create_client()

    assert export_rows(create_owner(app), "clients") == []


def test_jobs_are_exported_in_local_time_and_major_units(owner):
    owner.create_job("10:00", priceCents=12995)

    [row] = export_rows(owner, "jobs")

    assert (row["Start"], row["Price"], row["Status"]) == (
        "2027-06-07 10:00",
        "129.95",
        "scheduled",
    )


def test_a_currency_without_decimals_is_exported_whole(app):
    owner = create_owner(app, currency="JPY")
    read_json(owner.post("/payments", json={"amountCents": 8000, "method": "cash"}))

    [row] = export_rows(owner, "payments")

    assert (row["Amount"], row["Currency"]) == ("8000", "JPY")


def test_a_payment_is_exported_with_its_tax_and_receipt_number(owner):
    owner.update_business(taxRatePercent=10)
    read_json(owner.post("/payments", json={"amountCents": 11000, "method": "cash"}))

    [row] = export_rows(owner, "payments")

    assert (row["Tax in amount"], row["Receipt number"]) == ("10.00", "1")
