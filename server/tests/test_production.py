import secrets
import subprocess
import sys

import pytest

from benchmarks.production_server import SERVER_DIRECTORY
from vanward.production import create_production_app


@pytest.fixture(autouse=True)
def production_environment(monkeypatch, database_url):
    monkeypatch.setenv("DATABASE_URL", database_url)
    monkeypatch.setenv("SECRET_KEY", secrets.token_hex(32))
    monkeypatch.setenv("PUBLIC_URL", "https://vanward.example")
    monkeypatch.setenv("SMTP_URL", "smtp://localhost")
    monkeypatch.setenv("MAIL_FROM", "hello@vanward.example")


def test_production_has_no_dev_route():
    paths = create_production_app().openapi()["paths"]

    assert [path for path in paths if path.startswith("/dev")] == []


def list_imported_modules(statements):
    program = f"{statements}; import sys; print(*sys.modules)"
    command = [sys.executable, "-c", program]
    return subprocess.check_output(command, cwd=SERVER_DIRECTORY, text=True).split()


def test_production_imports_no_dev_module():
    statements = "import vanward.production; vanward.production.create_production_app()"

    assert "dev" not in list_imported_modules(statements)


def test_start_up_imports_no_module_that_only_a_region_import_needs():
    modules = list_imported_modules("import vanward.cli")

    assert {"scipy.sparse", "scipy.spatial"}.isdisjoint(modules)


def test_optional_gateways_are_absent_rather_than_fake():
    gateways = vars(create_production_app().state.context.gateways)

    assert [name for name, gateway in gateways.items() if gateway] == ["mail"]


@pytest.mark.parametrize(
    "secret_key", ["", "short", "x" * 64, "please-change-this-value-in-production"]
)
def test_missing_or_placeholder_secret_is_refused(monkeypatch, secret_key):
    monkeypatch.setenv("SECRET_KEY", secret_key)

    with pytest.raises(SystemExit, match="SECRET_KEY"):
        create_production_app()
