import io
import os
import re

import pytest
from PIL import Image
from sqlalchemy import event
from sqlalchemy.exc import OperationalError

from tests.support.owner import read_json

BROWSER_HEADERS = {"Accept": "text/html,*/*"}


def get_stylesheet_url(api):
    page = api.get("/missing", headers=BROWSER_HEADERS)
    return re.search(r'href="([^"]+\.css)"', page.text).group(1)


def test_a_browser_gets_a_not_found_page(api):
    response = api.get("/missing", headers=BROWSER_HEADERS)

    assert response.status_code == 404
    assert "This link doesn&#39;t work" in response.text


def test_a_browser_gets_a_retry_page_while_the_database_is_unreachable(api, context):
    @event.listens_for(context.engine, "before_cursor_execute")
    def fail_statement(*_):
        raise OperationalError("SELECT", None, ConnectionError())

    response = api.get("/b/shine-on", headers=BROWSER_HEADERS)
    event.remove(context.engine, "before_cursor_execute", fail_statement)

    assert response.status_code == 503
    assert "Try again</a>" in response.text


def test_an_api_client_gets_a_typed_refusal(api):
    assert api.get("/missing").json()["code"] == "not_found"


@pytest.mark.parametrize(
    ("accept_language", "expected_language"),
    [("es-MX,es;q=0.9,en;q=0.8", "es"), ("de-DE, es;q=0.5", "es"), ("fr", "en"), ("", "en")],
)
def test_a_page_uses_the_first_supported_language(api, accept_language, expected_language):
    response = api.get("/missing", headers=BROWSER_HEADERS | {"Accept-Language": accept_language})

    assert f'<html lang="{expected_language}">' in response.text


def test_the_stylesheet_is_compressed_and_cacheable(api):
    response = api.get(get_stylesheet_url(api))

    assert response.headers["Content-Encoding"] == "gzip"
    assert "immutable" in response.headers["Cache-Control"]


def test_a_static_file_of_another_version_is_served_but_not_cached(api):
    response = api.get("/static/0123456789/pages.css")

    assert (response.status_code, response.headers["Cache-Control"]) == (200, "no-store")


def test_the_thumbnail_of_a_detailed_logo_is_small(owner):
    upload = io.BytesIO()
    Image.frombytes("RGB", (320, 320), os.urandom(320 * 320 * 3)).save(upload, "PNG")
    business = read_json(owner.post("/business/logo", files={"file": upload.getvalue()}))

    response = owner.get(f"{business['logoUrl']}/thumbnail")

    assert response.headers["Content-Type"] == "image/webp"
    assert len(response.content) < 20_000
