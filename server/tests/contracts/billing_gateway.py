"""What every BillingGateway must do. docs/adapters.md shows how to run it for an adapter."""

from typing import Protocol

import pytest

from vanward.billing.gateway import PurchaseDeclinedError
from vanward.businesses.models import Plan, PlanStatus
from vanward.database import generate_id
from vanward.money import is_supported_currency


class StoreSandbox(Protocol):
    def create_purchase_token(self, user_id: str) -> str | None: ...

    def create_declined_token(self, user_id: str) -> str: ...

    def set_status(self, user_id: str, status: PlanStatus) -> None:
        """Make a renewal fail, or end the subscription."""


class BillingGatewayContract:
    """Subclass this with the fixtures `gateway` and `sandbox`."""

    @pytest.fixture
    def user_id(self):
        return generate_id()

    @pytest.fixture
    def token(self, sandbox, user_id):
        return sandbox.create_purchase_token(user_id)

    def test_the_price_is_positive_and_in_a_supported_currency(self, gateway):
        price = gateway.get_price("US")

        assert price.amount_cents > 0
        assert is_supported_currency(price.currency)

    def test_a_new_user_is_on_the_free_plan(self, gateway, user_id):
        assert gateway.get_entitlement(user_id).plan is Plan.FREE

    def test_a_purchase_is_an_active_pro_entitlement(self, gateway, user_id, token):
        entitlement = gateway.purchase(user_id, token)

        assert (entitlement.plan, entitlement.status) == (Plan.PRO, PlanStatus.ACTIVE)
        assert gateway.get_entitlement(user_id) == entitlement

    def test_a_repeated_purchase_changes_nothing(self, gateway, user_id, token):
        assert gateway.purchase(user_id, token) == gateway.purchase(user_id, token)

    def test_a_declined_purchase_grants_nothing(self, gateway, sandbox, user_id):
        with pytest.raises(PurchaseDeclinedError):
            gateway.purchase(user_id, sandbox.create_declined_token(user_id))
        assert gateway.get_entitlement(user_id).plan is Plan.FREE

    def test_restoring_returns_the_purchase(self, gateway, user_id, token):
        assert gateway.purchase(user_id, token) == gateway.restore(user_id, token)

    def test_restoring_without_a_purchase_grants_nothing(self, gateway, user_id):
        assert gateway.restore(user_id, None).plan is Plan.FREE

    @pytest.mark.parametrize("status", [PlanStatus.PAST_DUE, PlanStatus.CANCELED])
    def test_the_entitlement_follows_the_store(self, gateway, sandbox, user_id, token, status):
        gateway.purchase(user_id, token)
        sandbox.set_status(user_id, status)
        assert gateway.get_entitlement(user_id).status is status
