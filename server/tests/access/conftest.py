import pytest

from tests.support.owner import create_owner
from tests.support.sample_values import create_sample_values


@pytest.fixture
def sample_values(app, owner):
    return create_sample_values(app, owner, "Shine On")


@pytest.fixture
def other_owner(app):
    return create_owner(app, name="Confidential Cleaning")
