"""What every PushGateway must do. docs/adapters.md shows how to run it for an adapter."""

from contextlib import AbstractContextManager
from typing import Protocol

import pytest

from vanward.messaging.gateways import DeliveryError, PermanentDeliveryError


class PushSandbox(Protocol):
    def register_user(self) -> str:
        """Return the id of a new user who has a device."""

    def list_received(self, user_id: str) -> list[tuple[str, str]]:
        """Return the title and body of each notification that the user's device received."""

    def simulate_outage(self) -> AbstractContextManager[None]: ...


class PushGatewayContract:
    """Subclass this with the fixtures `gateway` and `sandbox`."""

    def test_a_notification_arrives_unchanged(self, gateway, sandbox):
        user_id = sandbox.register_user()
        gateway.send(user_id, "Pago recibido", 'Zoë pagó "¥8,000" <3 🚐')
        assert sandbox.list_received(user_id) == [("Pago recibido", 'Zoë pagó "¥8,000" <3 🚐')]

    def test_a_notification_reaches_no_other_user(self, gateway, sandbox):
        other_user_id = sandbox.register_user()
        gateway.send(sandbox.register_user(), "New booking", "Monday at 10:00")
        assert sandbox.list_received(other_user_id) == []

    def test_an_outage_raises_an_error_that_is_retried(self, gateway, sandbox):
        user_id = sandbox.register_user()
        with sandbox.simulate_outage(), pytest.raises(DeliveryError) as raised:
            gateway.send(user_id, "New booking", "Monday at 10:00")
        assert not isinstance(raised.value, PermanentDeliveryError)
