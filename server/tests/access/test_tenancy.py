"""Every id in a path, query or body is tried with a row of another business."""

import re

from tests.support.operations import OPERATIONS, list_fields
from tests.support.owner import read_json
from tests.support.sample_values import create_sample_values

REFERENCE_PATTERN = re.compile(r"(_id|Ids?)$")
OTHER_LABEL = "Confidential"
# The sample value that an app-chosen `id` can collide with, by the path that creates the row.
ID_NAMES_BY_PATH = {
    "/clients": "client_id",
    "/jobs": "job_id",
    "/payments": "payment_id",
    "/services": "service_id",
    "/time-blocks": "block_id",
}


def send_with_value(client, operation, sample_values, location, value):
    request = operation.build_request(sample_values, {location: value})
    return operation.send_request(client, request)


def read_outcome(response):
    return response.status_code, None if response.is_success else response.json()["code"]


def test_id_of_another_business_is_treated_like_an_unknown_id(
    app, owner, other_owner, sample_values, subtests
):
    other_values = create_sample_values(app, other_owner, OTHER_LABEL)
    other_rows = read_json(other_owner.get("/sync"))
    references = [
        (operation, location)
        for operation in OPERATIONS
        for location, _ in list_fields(operation.schema)
        if REFERENCE_PATTERN.search(location[-1])
    ]

    for operation, location in references:
        with subtests.test(f"{operation} {location}"):
            other_id = other_values[location[-1]]
            response = send_with_value(owner, operation, sample_values, location, other_id)
            control = send_with_value(owner, operation, sample_values, location, "unknown")

            assert read_outcome(control)[1] != "invalid_request", control.text
            assert read_outcome(response) == read_outcome(control)
            assert OTHER_LABEL not in response.text

    assert read_json(other_owner.get("/sync")) == other_rows


def test_creating_a_row_with_the_id_of_another_business_leaves_that_row_alone(
    app, owner, other_owner, sample_values, subtests
):
    other_values = create_sample_values(app, other_owner, OTHER_LABEL)
    other_rows = read_json(other_owner.get("/sync"))
    location = ("body", "id")

    for operation in OPERATIONS:
        if location in dict(list_fields(operation.schema)):
            with subtests.test(str(operation)):
                other_id = other_values[ID_NAMES_BY_PATH[operation.path]]
                response = send_with_value(owner, operation, sample_values, location, other_id)

                assert response.status_code == 201, response.text
                assert OTHER_LABEL not in response.text

    assert read_json(other_owner.get("/sync")) == other_rows


def test_reads_return_nothing_of_another_business(app, owner, other_owner, sample_values):
    create_sample_values(app, other_owner, OTHER_LABEL)
    reads = [operation for operation in OPERATIONS if operation.method == "GET"]

    leaking_reads = [
        str(read)
        for read in reads
        if OTHER_LABEL in read.send_request(owner, read.build_request(sample_values)).text
    ]

    assert leaking_reads == []


def test_websocket_reports_nothing_of_another_business(owner, other_owner):
    for _ in range(10):
        other_owner.create_client()

    with owner, owner.websocket_connect("/live") as websocket:
        websocket.send_text(owner.token)
        first_message = websocket.receive_json()
        other_owner.create_client()
        owner.create_client()
        while (message := websocket.receive_json()) == first_message:
            pass

    assert message == {"revision": first_message["revision"] + 1}
