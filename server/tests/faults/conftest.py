import itertools

import pytest

from benchmarks.adapters import PROVIDER_FACTORY
from benchmarks.production_server import start_production_server
from dev.databases import create_database_if_missing
from dev.fake_tables import create_fake_tables
from tests.support.cluster import start_cluster
from tests.support.writers import BusinessWriter
from vanward.migrate import upgrade_database
from vanward.settings import RateLimitSettings

WORKER_COUNT = 2

writer_numbers = itertools.count(1)


@pytest.fixture(scope="session")
def cluster():
    with start_cluster() as cluster:
        create_database_if_missing(cluster.get_url("vanward"))
        upgrade_database(cluster.get_url("vanward"))
        create_fake_tables(cluster.get_url("vanward"))
        yield cluster


@pytest.fixture(scope="module")
def server(cluster):
    lifted_limits = {name.upper(): "0" for name in RateLimitSettings.model_fields}
    with start_production_server(
        cluster.get_url("vanward"), WORKER_COUNT, PAYMENT_PROVIDER=PROVIDER_FACTORY, **lifted_limits
    ) as server:
        yield server


@pytest.fixture
def writer(cluster, server):
    email = f"writer{next(writer_numbers)}@example.com"
    writer = BusinessWriter(server, cluster.get_url("vanward"), email)
    yield writer
    writer.owner.close()
