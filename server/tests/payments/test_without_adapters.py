from dataclasses import replace

import pytest

from tests.support.owner import read_json
from tests.support.payments import build_charge, create_payment, read_refusal
from vanward.production import create_gateways
from vanward.settings import Settings


@pytest.fixture
def owner(app, context, owner):
    gateways = replace(context.gateways, payments=None, billing=None)
    app.state.context = replace(context, gateways=gateways)
    return owner


def test_production_has_no_provider_or_billing_by_default(settings):
    gateways = create_gateways(settings)
    assert (gateways.payments, gateways.billing) == (None, None)


def test_production_builds_adapters_from_import_strings(settings):
    adapters = {"payment_provider": "builtins:dict", "billing_gateway": "builtins:list"}
    gateways = create_gateways(Settings(**dict(settings) | adapters))
    assert (gateways.payments, gateways.billing) == ({}, [])


def test_the_business_reports_the_missing_capabilities(owner):
    capabilities = owner.get_business()["capabilities"]
    assert (capabilities["cardPayments"], capabilities["billing"]) == (False, False)


def test_a_card_charge_is_unavailable(owner):
    response = owner.post("/payments", json=build_charge())
    assert read_refusal(response) == (409, "card_payments_unavailable")


def test_cash_works(owner):
    assert create_payment(owner, method="cash")["status"] == "succeeded"


def test_the_plan_has_no_price(owner):
    assert read_json(owner.get("/plan"))["monthlyPrice"] is None


def test_the_plan_cannot_be_bought(owner):
    assert read_refusal(owner.post("/plan/purchase", json={})) == (409, "billing_unavailable")
