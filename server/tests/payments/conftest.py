import pytest

from dev.fake_provider import get_fake_provider
from tests.support.payments import enable_payouts


@pytest.fixture
def owner(owner):
    """A business that can take cards."""
    enable_payouts(owner)
    return owner


@pytest.fixture
def job(owner):
    """A job of 180.00 for a client with a phone number."""
    return owner.create_job()


@pytest.fixture
def provider(context):
    return get_fake_provider(context)
