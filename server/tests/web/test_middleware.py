import logging

import pytest
import uvicorn
from fastapi.testclient import TestClient
from pydantic import ValidationError

from tests.support.booking import CLIENT_EMAIL, get_manage_path
from tests.support.payments import read_refusal
from vanward.logs import LogFormatter
from vanward.serving import build_uvicorn_options
from vanward.settings import Settings
from vanward.web.static_files import STATIC_URL

PROXY_ADDRESS = "192.0.2.1"


@pytest.fixture
def log(caplog):
    caplog.set_level(logging.INFO, "vanward")
    caplog.handler.setFormatter(LogFormatter())
    return caplog


@pytest.fixture
def failing_api(app, monkeypatch):
    """A client of an app whose /health raises an unexpected exception."""
    monkeypatch.setattr("vanward.web.health.select", None)
    return TestClient(app, raise_server_exceptions=False)


@pytest.mark.parametrize("path", ["/health", "/unknown", f"{STATIC_URL}/pages.css"])
def test_every_response_has_the_security_headers(api, path):
    headers = api.get(path).headers

    assert "default-src 'self'" in headers["Content-Security-Policy"]
    assert headers["X-Content-Type-Options"] == "nosniff"
    assert headers["Strict-Transport-Security"] == "max-age=31536000"


def test_only_responses_with_their_own_policy_are_cached(api):
    assert api.get("/health").headers["Cache-Control"] == "no-store"
    assert "no-store" not in api.get(f"{STATIC_URL}/pages.css").headers["Cache-Control"]


def test_access_log_has_the_request_id_of_the_response(api, log):
    response = api.get("/health")

    assert f"request={response.headers['X-Request-Id']} GET /health 200" in log.text


def test_access_log_has_the_template_instead_of_the_token(visitor, log):
    path = get_manage_path(visitor.book())

    visitor.get(path)
    visitor.get(f"{path}/unknown")

    assert "GET /m/{token} 200" in log.text
    assert path.removeprefix("/m/") not in log.text


def test_logged_exception_has_its_type_but_not_its_message(log):
    try:
        int(CLIENT_EMAIL)
    except ValueError:
        logging.getLogger("vanward").exception("Parsing failed")

    assert "builtins.ValueError" in log.text
    assert CLIENT_EMAIL not in log.text


def test_unexpected_exception_is_a_typed_500_with_the_request_id(failing_api):
    response = failing_api.get("/health")

    assert read_refusal(response) == (500, "internal_error")
    assert response.headers["X-Request-Id"] in response.json()["message"]


def test_unexpected_exception_shows_a_browser_a_page(failing_api):
    response = failing_api.get("/health", headers={"Accept": "text/html"})

    assert response.status_code == 500
    assert response.headers["Content-Type"].startswith("text/html")


@pytest.mark.parametrize(
    ("trusted_proxies", "peer_address", "expected_caller"),
    [
        ("", "127.0.0.1", "127.0.0.1"),
        ("192.0.2.0/24", "198.51.100.9", "198.51.100.9"),
        ("192.0.2.0/24", PROXY_ADDRESS, "203.0.113.2"),
    ],
)
def test_forwarded_address_is_read_only_from_a_trusted_proxy(
    settings, trusted_proxies, peer_address, expected_caller
):
    callers = []

    async def record_caller(scope, receive, send):
        callers.append(scope["client"][0])
        await send({"type": "http.response.start", "status": 204})
        await send({"type": "http.response.body"})

    options = build_uvicorn_options(
        settings.model_copy(update={"trusted_proxies": trusted_proxies})
    )
    config = uvicorn.Config(record_caller, **options | {"log_config": None})
    config.load()

    # The visitor wrote the first address, and the proxy appended the second.
    headers = {"X-Forwarded-For": "203.0.113.1, 203.0.113.2"}
    TestClient(config.loaded_app, client=(peer_address, 50000)).get("/", headers=headers)

    assert callers == [expected_caller]


@pytest.mark.parametrize("trusted_proxies", ["*", "proxy.internal", "192.0.2.1 192.0.2.2"])
def test_trusted_proxies_must_be_addresses_or_networks(settings, trusted_proxies):
    with pytest.raises(ValidationError, match="trusted_proxies"):
        Settings(**dict(settings) | {"trusted_proxies": trusted_proxies})
