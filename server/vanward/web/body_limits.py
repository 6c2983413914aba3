"""Limits the size of request bodies. Starlette's own limit answers without an error code."""

from fastapi import Request, params
from fastapi.routing import APIRoute
from starlette.types import Message

from vanward.errors import ErrorCode, TooLargeError

# The longest text, 10,000 emoji as JSON escapes, has 120 kB.
MAX_BODY_BYTES = 256 * 1024
# Above a phone's full-size photograph, and above the CSV import's own limit and message.
MAX_UPLOAD_BYTES = 20 * 1024 * 1024


def get_body_limit(route: APIRoute) -> int:
    accepts_file = route.body_field and isinstance(route.body_field.field_info, params.File)
    return MAX_UPLOAD_BYTES if accepts_file else MAX_BODY_BYTES


def limit_body(request: Request, max_bytes: int) -> Request:
    """Return `request` with a body that raises TooLargeError as soon as it passes `max_bytes`."""
    received_bytes = 0

    def require_within_limit(byte_count: int) -> None:
        if byte_count > max_bytes:
            raise TooLargeError(
                ErrorCode.REQUEST_TOO_LARGE, f"body exceeds {max_bytes} bytes", max_bytes=max_bytes
            )

    async def receive_within_limit() -> Message:
        nonlocal received_bytes
        message = await request.receive()
        received_bytes += len(message.get("body", b""))
        require_within_limit(received_bytes)
        return message

    # The HTTP parser has already refused a Content-Length that is not a number.
    require_within_limit(int(request.headers.get("Content-Length", 0)))
    return Request(request.scope, receive_within_limit)
