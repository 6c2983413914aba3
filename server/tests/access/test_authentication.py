"""Every route needs a valid token, unless this file lists it as public."""

import pytest
from fastapi.routing import APIRoute
from starlette.websockets import WebSocketDisconnect

from tests.support.operations import OPERATIONS, ROUTES
from tests.support.payments import read_refusal

# Each is open to anyone, or has an unguessable URL or a signature as its credential.
PUBLIC_OPERATIONS = {
    "GET /b/{slug}",
    "GET /feeds/{token}.ics",
    "GET /health",
    "GET /logos/{logo_id}",
    "GET /logos/{logo_id}/thumbnail",
    "GET /m/{token}",
    "GET /m/{token}/calendar.ics",
    "GET /openapi.json",
    "GET /p/{token}",
    "GET /p/{token}/return",
    "GET /payouts/return",
    "GET /public/bookings/{token}/slots",
    "GET /public/{slug}/addresses",
    "GET /public/{slug}/slots",
    "GET /tiles/{zoom}/{x}/{y}",
    "POST /auth/code",
    "POST /auth/verify",
    "POST /p/{token}",
    "POST /provider/notices",
    "POST /public/bookings/{token}/cancel",
    "POST /public/bookings/{token}/move",
    "POST /public/{slug}/bookings",
}
PRIVATE_OPERATIONS = [item for item in OPERATIONS if str(item) not in PUBLIC_OPERATIONS]


def list_unrefused_operations(client, sample_values):
    unrefused = []
    for operation in PRIVATE_OPERATIONS:
        response = operation.send_request(client, operation.build_request(sample_values))
        if response.is_success or read_refusal(response) != (401, "unauthorized"):
            unrefused.append(str(operation))
    return unrefused


def test_private_operations_refuse_a_missing_token(api, sample_values):
    assert list_unrefused_operations(api, sample_values) == []


def test_private_operations_refuse_a_revoked_token(owner, sample_values):
    owner.delete("/session")

    assert list_unrefused_operations(owner, sample_values) == []


def test_public_operations_all_exist():
    assert PUBLIC_OPERATIONS.issubset(map(str, OPERATIONS))


def test_routes_outside_the_document_are_the_known_ones():
    routes = [route.original_route for route in ROUTES]

    paths = {route.path for route in routes if not isinstance(route, APIRoute)}

    assert paths == {"/live", "/static/{version}"}


@pytest.mark.parametrize("message", ["", "not.a.token", "\x00", b"binary"])
def test_websocket_without_a_valid_token_is_closed(api, message):
    with api.websocket_connect("/live") as websocket:
        (websocket.send_bytes if isinstance(message, bytes) else websocket.send_text)(message)
        with pytest.raises(WebSocketDisconnect) as disconnect:
            websocket.receive_json()

    assert disconnect.value.code == 4401
