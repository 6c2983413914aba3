"""No input makes any operation answer 500. The test client raises the server's exception."""

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings

from tests.support.operations import DOCUMENT, JSON_MEDIA_TYPE, OPERATIONS, list_fields

EXAMPLE_COUNT = 6
OPERATIONS_WITH_INPUT = [
    operation for operation in OPERATIONS if any(list_fields(operation.schema))
]
TAGS = sorted({operation.tag for operation in OPERATIONS_WITH_INPUT})
SCHEMA = schemathesis.openapi.from_dict(DOCUMENT)

EXTREME_VALUES = {
    "binary": [b"", b"\x00" * 64, b"\x89PNG\r\n\x1a\n"],
    "boolean": [True],
    # The two dates in the middle make the longest ranges that are accepted.
    "date": ["0001-01-01", "2000-01-01", "2025-06-09", "2029-06-10", "2099-12-31", "9999-12-31"],
    "date-time": [
        "0001-01-01T00:00:00+23:59",
        "2000-01-01T00:00:00+23:59",
        "2099-12-31T23:59:59-23:59",
        "9999-12-31T23:59:59-23:59",
    ],
    "integer": [-1, 0, 2**31, 10**30],
    "number": [-1e308, 5e-324, float("nan")],
    "string": ["a\x00b", "", "../" + "9" * 250],
}
# Only JSON can carry an unpaired surrogate, and null.
EXTREME_JSON_VALUES = ["\ud800", None]


def list_extreme_values(operation, location, schema):
    values = EXTREME_VALUES.get(schema.get("format")) or EXTREME_VALUES[schema["type"]]
    bounds = [schema[keyword] for keyword in ("minimum", "maximum") if keyword in schema]
    is_json = location[0] == "body" and operation.media_type == JSON_MEDIA_TYPE
    return [*values, *bounds, *(EXTREME_JSON_VALUES if is_json else [])]


def list_operations(tag, sample_values):
    """Yield each operation of `tag` with its sample values, since `token` has several meanings."""
    payment_page_values = sample_values | {"token": sample_values["payment_token"]}
    for operation in OPERATIONS_WITH_INPUT:
        if operation.tag == tag:
            is_payment_page = operation.path.startswith("/p/")
            yield operation, payment_page_values if is_payment_page else sample_values


@pytest.mark.parametrize("tag", TAGS)
def test_extreme_value_in_a_valid_request_gives_no_500(tag, owner, sample_values, subtests):
    for operation, values in list_operations(tag, sample_values):
        for location, schema in list_fields(operation.schema):
            with subtests.test(f"{operation} {location}"):
                for value in list_extreme_values(operation, location, schema):
                    request = operation.build_request(values, {location: value})

                    assert operation.send_request(owner, request).status_code < 500, request


def replace_known_ids(fields, sample_values):
    """Make a generated request refer to existing rows, so that it passes the look-ups."""
    known_ids = {name: sample_values[name] for name in ("clientId", "jobId", "serviceId")}
    return {name: known_ids.get(name, value) for name, value in fields.items()}


def send_generated_requests(client, operation, sample_values):
    @settings(
        max_examples=EXAMPLE_COUNT, phases=[Phase.generate], suppress_health_check=list(HealthCheck)
    )
    @given(case=SCHEMA[operation.path][operation.method].as_strategy())
    def send_case(case):
        request = operation.build_request(sample_values)
        request["query"] = replace_known_ids(case.query or {}, sample_values)
        if isinstance(case.body, dict) and operation.media_type == JSON_MEDIA_TYPE:
            request["body"] = replace_known_ids(case.body, sample_values)

        assert operation.send_request(client, request).status_code < 500

    send_case()


def test_generated_request_gives_no_500(owner, sample_values, subtests):
    for operation in OPERATIONS_WITH_INPUT:
        has_query = operation.schema["properties"]["query"]["properties"]
        if has_query or operation.media_type == JSON_MEDIA_TYPE:
            with subtests.test(str(operation)):
                send_generated_requests(owner, operation, sample_values)


def test_malformed_body_gives_no_500(owner, sample_values, subtests):
    for operation in OPERATIONS:
        if operation.method in ("POST", "PUT", "PATCH"):
            path = operation.path.format(**sample_values)
            headers = {"Content-Type": operation.media_type or JSON_MEDIA_TYPE}
            with subtests.test(str(operation)):
                for content in (b"\xff\x00", b"[" * 50_000, b"9" * 5000):
                    response = owner.request(
                        operation.method, path, content=content, headers=headers
                    )

                    assert response.status_code < 500


@pytest.mark.parametrize("sender", ["", "+", "9" * 250, "+12125550142"])
def test_malformed_sms_reply_gives_no_500(visitor, sender):
    assert visitor.reply_by_sms(b"\xff\x00STOP", sender).status_code < 500
