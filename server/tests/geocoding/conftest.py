import pytest

from tests.support.address_extracts import build_index, build_town


@pytest.fixture(scope="session")
def town(tmp_path_factory):
    """The AddressIndex of build_town()."""
    return build_index(build_town(), tmp_path_factory.mktemp("town"))
