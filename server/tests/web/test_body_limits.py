import asyncio
import io
import json
import random

import httpx2
from PIL import Image

from tests.support.payments import read_refusal
from vanward.schemas import MAX_LONG_TEXT_LENGTH
from vanward.web.body_limits import MAX_BODY_BYTES, MAX_UPLOAD_BYTES

CHUNK_BYTES = 64 * 1024
JSON_HEADERS = {"Content-Type": "application/json"}


def stream_body(app, byte_count, headers=None):
    """Post `byte_count` bytes in chunks. Return the response and the bytes that were read."""
    read_byte_count = 0

    async def generate_chunks():
        nonlocal read_byte_count
        while read_byte_count < byte_count:
            read_byte_count += CHUNK_BYTES
            yield b" " * CHUNK_BYTES

    async def post_chunks():
        transport = httpx2.ASGITransport(app)
        async with httpx2.AsyncClient(transport=transport, base_url="http://testserver") as client:
            return await client.post("/auth/code", content=generate_chunks(), headers=headers)

    return asyncio.run(post_chunks()), read_byte_count


def test_declared_length_over_the_limit_is_refused_unread(app):
    byte_count = 2 * MAX_BODY_BYTES

    response, read_byte_count = stream_body(app, byte_count, {"Content-Length": str(byte_count)})

    assert read_refusal(response) == (413, "request_too_large")
    assert read_byte_count == 0


def test_chunked_body_is_refused_at_the_first_chunk_over_the_limit(app):
    response, read_byte_count = stream_body(app, 10 * MAX_BODY_BYTES)

    assert read_refusal(response) == (413, "request_too_large")
    assert read_byte_count == MAX_BODY_BYTES + CHUNK_BYTES


def test_longest_notes_fit_even_as_escaped_emoji(owner):
    body = json.dumps({"name": "Priya", "notes": "🚐" * MAX_LONG_TEXT_LENGTH})

    assert owner.post("/clients", content=body, headers=JSON_HEADERS).status_code == 201


def test_logo_may_be_larger_than_a_json_body(owner):
    file = io.BytesIO()
    Image.frombytes("RGB", (600, 600), random.Random(0).randbytes(600 * 600 * 3)).save(file, "PNG")
    assert file.tell() > MAX_BODY_BYTES

    assert owner.post("/business/logo", files={"file": file.getvalue()}).is_success


def test_upload_over_its_limit_is_refused_with_the_limit(owner):
    response = owner.post("/business/logo", files={"file": bytes(MAX_UPLOAD_BYTES)})

    assert read_refusal(response) == (413, "request_too_large")
    assert response.json()["params"] == {"maxBytes": MAX_UPLOAD_BYTES}
