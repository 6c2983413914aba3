import pytest
from starlette.websockets import WebSocketDisconnect


def test_websocket_reports_each_committed_revision(owner):
    with owner, owner.websocket_connect("/live") as websocket:
        websocket.send_text(owner.token)
        first_revision = websocket.receive_json()["revision"]

        owner.create_client()

        # The current revision is repeated when the server's own listener connects.
        while (message := websocket.receive_json()) == {"revision": first_revision}:
            pass
        assert message == {"revision": first_revision + 1}


def test_websocket_with_a_revoked_token_is_closed(owner):
    owner.delete("/session")

    with owner.websocket_connect("/live") as websocket:
        websocket.send_text(owner.token)
        with pytest.raises(WebSocketDisconnect) as disconnect:
            websocket.receive_json()

    assert disconnect.value.code == 4401
