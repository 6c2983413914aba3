from functools import cache

import pytest
from fastapi.testclient import TestClient
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings
from sqlalchemy import text

from dev.app import create_dev_app, create_dev_settings
from dev.databases import create_temporary_database
from dev.fakes import Fakes
from tests.support.booking import Visitor
from tests.support.owner import create_owner
from tests.support.region_fixtures import import_extract, neubrandenburg  # noqa: F401
from tests.support.stand_ins import FixedRoutePlanner, FrozenClock
from vanward.database import create_database_engine

hypothesis_settings.register_profile(
    "seeded",
    derandomize=True,
    deadline=None,
    database=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database("test") as url:
        yield url


@pytest.fixture
def clock():
    return FrozenClock()


@pytest.fixture
def fakes(clock):
    return Fakes(clock)


@pytest.fixture
def route_planner():
    return FixedRoutePlanner()


@pytest.fixture
def settings(database_url):
    return create_dev_settings(database_url, "http://testserver")


@pytest.fixture(scope="session")
def shared_app(database_url):
    """FastAPI prepares the routes on the first request, which takes longer than most tests."""
    return create_dev_app(
        create_dev_settings(database_url, "http://testserver"), Fakes(FrozenClock())
    )


@pytest.fixture(scope="session")
def create_shared_engine():
    """Engines that share connections and compiled statements, but not event listeners."""
    get_engine = cache(create_database_engine)
    return lambda *args, **kwargs: get_engine(*args, **kwargs).execution_options()


@pytest.fixture
def app(monkeypatch, shared_app, create_shared_engine, settings, fakes, route_planner):
    """The dev app with new state. Background tasks do not run: tests call them with `context`."""
    with monkeypatch.context() as patch:
        patch.setattr("vanward.app.create_database_engine", create_shared_engine)
        patch.setattr("dev.app.create_database_engine", create_shared_engine)
        shared_app.state = create_dev_app(settings, fakes, route_planner).state
    app = shared_app
    yield app
    with app.state.context.engine.begin() as connection:
        connection.execute(text("DELETE FROM users; DELETE FROM sign_in_codes"))
        connection.execute(text("DELETE FROM rate_limit_counters; DELETE FROM sms_opt_outs"))
        connection.execute(text("DELETE FROM booking_slugs"))


@pytest.fixture
def context(app):
    return app.state.context


@pytest.fixture
def api(app):
    """An HTTP client without a token."""
    return TestClient(app)


@pytest.fixture
def owner(app):
    """The HTTP client of a pro business in New York that has finished setup."""
    return create_owner(app)


@pytest.fixture
def visitor(app, owner):
    """The HTTP client of a visitor to the booking page of `owner`."""
    return Visitor(app, owner)
