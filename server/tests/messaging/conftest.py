import pytest

from tests.support.kannel import Kannel


@pytest.fixture(scope="session")
def kannel(tmp_path_factory):
    with Kannel(tmp_path_factory.mktemp("kannel")).run() as running_kannel:
        yield running_kannel
