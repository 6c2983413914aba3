"""Runs the contract suites against the fakes. A real adapter's tests have the same shape."""

import json
from contextlib import contextmanager

import pytest

from dev.fake_billing import DECLINED_PURCHASE_TOKEN, FakeBillingGateway
from dev.fake_messaging import FakePushGateway, MessageLog
from dev.fake_provider import FakePaymentProvider
from tests.contracts.billing_gateway import BillingGatewayContract
from tests.contracts.payment_provider import PaymentProviderContract
from tests.contracts.push_gateway import PushGatewayContract
from vanward.businesses.models import PayoutsStatus, Plan
from vanward.database import create_database_engine, create_session_factory, generate_id
from vanward.messaging.gateways import DeliveryError
from vanward.messaging.models import Channel
from vanward.payments.provider import ChargeState, PayoutAccountRequest


@pytest.fixture(scope="module")
def session_factory(database_url):
    engine = create_database_engine(database_url)
    yield create_session_factory(engine)
    engine.dispose()


class FakeProviderSandbox:
    def __init__(self, provider):
        self.provider = provider

    def create_enabled_account(self):
        request = PayoutAccountRequest(generate_id(), "Shine On", "US", "http://testserver/")
        account_id = self.provider.create_payout_account(request).id
        self.provider.set_account_status(account_id, PayoutsStatus.ENABLED)
        return account_id

    def pay_charge(self, charge):
        self.provider.submit_payment(charge.ref, ChargeState.SUCCEEDED)

    def decline_charge(self, charge):
        self.provider.submit_payment(charge.ref, ChargeState.PENDING)

    def get_charge_notice(self, charge):
        return {}, json.dumps({"chargeRef": charge.ref}).encode()


class TestFakePaymentProvider(PaymentProviderContract):
    @pytest.fixture
    def provider(self, session_factory, clock):
        return FakePaymentProvider(session_factory, clock, "http://testserver/dev")

    @pytest.fixture
    def sandbox(self, provider):
        return FakeProviderSandbox(provider)


class FakeStoreSandbox:
    def __init__(self, gateway):
        self.gateway = gateway

    def create_purchase_token(self, user_id):
        return None

    def create_declined_token(self, user_id):
        return DECLINED_PURCHASE_TOKEN

    def set_status(self, user_id, status):
        self.gateway.set_subscription(user_id, Plan.PRO, status)


class TestFakeBillingGateway(BillingGatewayContract):
    @pytest.fixture
    def gateway(self, session_factory, clock):
        return FakeBillingGateway(session_factory, clock)

    @pytest.fixture
    def sandbox(self, gateway):
        return FakeStoreSandbox(gateway)


class FakePushSandbox:
    def __init__(self, log):
        self.log = log

    def register_user(self):
        return generate_id()

    def list_received(self, user_id):
        return [(message.subject, message.body) for message in self.log.list_messages(user_id)]

    @contextmanager
    def simulate_outage(self):
        self.log.errors_by_channel[Channel.PUSH] = DeliveryError()
        yield
        self.log.errors_by_channel.clear()


class TestFakePushGateway(PushGatewayContract):
    @pytest.fixture
    def gateway(self):
        return FakePushGateway(MessageLog())

    @pytest.fixture
    def sandbox(self, gateway):
        return FakePushSandbox(gateway.log)
