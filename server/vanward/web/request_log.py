"""Gives each request an id, writes the access log, and answers unexpected exceptions."""

import logging
import secrets
import time

from starlette.datastructures import MutableHeaders
from starlette.requests import Request
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from vanward.errors import ErrorCode
from vanward.logs import request_id
from vanward.web.error_handlers import build_error_response

logger = logging.getLogger("vanward.access")


class RequestLogMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        # It is not reset: each request has its own task, in which uvicorn logs any exception.
        request_id.set(secrets.token_hex(8))
        started_at = time.perf_counter()
        status_code: int | None = None

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                MutableHeaders(scope=message).append("X-Request-Id", request_id.get())
            await send(message)

        try:
            await self.app(scope, receive, send_with_request_id)
        except Exception:
            if status_code is None:
                message = f"unexpected exception; see request={request_id.get()} in the log"
                response = build_error_response(
                    Request(scope), 500, ErrorCode.INTERNAL_ERROR, message
                )
                await response(scope, receive, send_with_request_id)
            raise
        finally:
            # The template is logged instead of the URL, which can hold a token or an address.
            template = scope["route"].path if "route" in scope else "(unmatched)"
            duration_ms = (time.perf_counter() - started_at) * 1000
            logger.info("%s %s %s %.1fms", scope["method"], template, status_code, duration_ms)
