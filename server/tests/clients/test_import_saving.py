from sqlalchemy import event

from tests.support.client_import import import_file, list_client_values, preview_rows
from tests.support.owner import create_owner, deliver_messages, read_json
from vanward.clients.models import Client

TWO_CLIENTS = "Name,Phone\nAnn Lee,212-555-0101\nBo Chen,212-555-0102\n"
ARCHIVED_CLIENT = "J-ID,Display Name,Archived\n7_1,Ann Lee,true\n"


def list_names(owner):
    return [client["name"] for client in list_client_values(owner)]


def test_importing_a_multi_value_cell_twice_gives_one_client(owner):
    content = "Name,Phone 1 - Value\nZoë,212-555-0142 ::: 212-555-0143\n".encode("utf-8-sig")

    import_file(owner, content)
    import_file(owner, content)

    [client] = list_client_values(owner)
    assert (client["name"], client["phoneE164"]) == ("Zoë", "+12125550142")
    assert client["notes"] == "Phone: 212-555-0143"


def test_a_second_import_of_clients_without_contact_details_adds_nothing(owner):
    content = "Name,Notes\nAnn Lee,Grey SUV\nAnn Lee,Red truck\nBo Chen,\n"

    assert [import_file(owner, content)["addedCount"] for _ in range(2)] == [3, 0]


def test_a_preview_changes_nothing(owner):
    owner.create_client(phoneE164="+12125550101")
    clients = list_client_values(owner)

    preview_rows(owner, "Name,Phone,Notes\nAnn Lee,212-555-0101,Grey SUV\nBo Chen,,\n")

    assert list_client_values(owner) == clients


def test_a_preview_loads_no_client_entity(owner):
    import_file(owner, TWO_CLIENTS)
    loaded_clients = []

    def record_client(client, _context):
        loaded_clients.append(client)

    event.listen(Client, "load", record_client)
    preview = import_file(owner, TWO_CLIENTS, dryRun=True)
    event.remove(Client, "load", record_client)

    assert (preview["matchedCount"], loaded_clients) == (2, [])


def test_a_preview_can_be_requested_in_the_query(owner):
    read_json(owner.post("/clients/import?dryRun=true", files={"file": TWO_CLIENTS.encode()}))

    assert list_names(owner) == []


def test_a_preview_equals_the_import(owner):
    content = TWO_CLIENTS + "Annie Lee,(212) 555-0101\n,212-555-0103\n"

    preview = import_file(owner, content, dryRun=True)

    assert import_file(owner, content) == preview
    assert [preview[f"{name}Count"] for name in ("added", "matched", "skipped")] == [2, 1, 1]


def test_a_match_fills_blank_fields_only(owner):
    owner.create_client(name="Ann Lee", phoneE164="+12125550101", notes="Grey SUV")
    [before] = list_client_values(owner)

    import_file(owner, "Name,Phone,Email,Notes\nAnnie,212-555-0101,ann@example.com,Red truck\n")

    assert list_client_values(owner) == [before | {"email": "ann@example.com"}]


def test_a_row_matches_by_the_email_that_an_earlier_row_filled_in(owner):
    owner.create_client(name="Ann Lee", phoneE164="+12125550101")
    content = "Name,Phone,Email\nAnn,212-555-0101,ann@example.com\nAnnie,,ann@example.com\n"

    rows = preview_rows(owner, content)

    assert [row["matchedClientName"] for row in rows] == ["Ann Lee", "Ann Lee"]


def test_namesakes_without_contact_details_are_matched_by_address(owner, alder_road):
    import_file(owner, "Name,Address\nAnn Lee,40 Alder Road\n")

    rows = preview_rows(owner, "Name,Address\nAnn Lee,48 Alder Road\nAnn Lee,40 Alder Road\n")

    assert [row["outcome"] for row in rows] == ["added", "matched"]


def test_a_phone_match_wins_over_an_email_match(owner):
    owner.create_client(name="By e-mail", phoneE164=None, email="ann@example.com")
    owner.create_client(name="By phone", phoneE164="+12125550101")

    [row] = preview_rows(owner, "Name,Phone,Email\nAnn,212-555-0101,ann@example.com\n")

    assert row["matchedClientName"] == "By phone"


def test_the_clients_of_another_business_are_not_matched(app, owner):
    import_file(create_owner(app), TWO_CLIENTS)

    assert import_file(owner, TWO_CLIENTS)["addedCount"] == 2


def test_an_excluded_row_is_not_saved(owner):
    import_file(owner, TWO_CLIENTS, excludedRows="2")

    assert list_names(owner) == ["Bo Chen"]


def test_an_archived_client_is_skipped_by_default(owner):
    assert import_file(owner, ARCHIVED_CLIENT)["rows"][0]["skipReason"] == "inactive"


def test_an_archived_client_can_be_included(owner):
    import_file(owner, ARCHIVED_CLIENT, includedRows="2")

    assert list_names(owner) == ["Ann Lee"]


def test_imported_clients_reach_the_app_by_sync(owner):
    revision = read_json(owner.get("/sync"))["revision"]

    import_file(owner, TWO_CLIENTS)

    assert len(read_json(owner.get("/sync", params={"since": revision}))["clients"]) == 2


def test_an_import_sends_no_message(app, owner):
    messages = deliver_messages(app)

    import_file(owner, TWO_CLIENTS)

    assert deliver_messages(app) == messages


def test_progress_is_reported_for_its_own_id_only(owner):
    import_file(owner, TWO_CLIENTS, progressId="first")

    assert read_json(owner.get("/clients/import/progress/first"))["processedRowCount"] == 2
    assert read_json(owner.get("/clients/import/progress/second"))["processedRowCount"] == 0
