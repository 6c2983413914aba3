import secrets
import subprocess
import sys
from pathlib import Path

import pytest

from vanward.production import create_production_app

SERVER_DIRECTORY = Path(__file__).parent.parent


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


def test_production_imports_no_dev_module():
    program = (
        "import sys, vanward.production; vanward.production.create_production_app();"
        "print('dev' in sys.modules)"
    )

    output = subprocess.check_output([sys.executable, "-c", program], cwd=SERVER_DIRECTORY)

    assert output.strip() == b"False"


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
