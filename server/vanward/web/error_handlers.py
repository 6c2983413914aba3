"""Turns every expected exception into an ErrorResponse, or into an error page for a browser."""

import logging

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic.alias_generators import to_camel
from sqlalchemy.exc import OperationalError
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect

from vanward.errors import ApiError, ErrorCode, ErrorParam, ErrorResponse
from vanward.sync.idempotency import AlreadyProcessedError
from vanward.web.pages import is_page_request, render_error_page

logger = logging.getLogger(__name__)


def build_error_response(
    request: Request, status_code: int, code: ErrorCode, message: str, **params: ErrorParam
) -> Response:
    if is_page_request(request):
        return render_error_page(request, status_code)
    body = ErrorResponse(
        code=code, message=message, params={to_camel(name): params[name] for name in params}
    )
    return JSONResponse(body.model_dump(), status_code)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_refusal(request: Request, error: ApiError) -> Response:
        return build_error_response(
            request, error.status_code, error.code, error.message, **error.params
        )

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_request(request: Request, error: RequestValidationError) -> Response:
        first_error = error.errors()[0]
        field = ".".join(str(part) for part in first_error["loc"][1:])
        message = f"{field or 'body'}: {first_error['msg']}"
        return build_error_response(request, 422, ErrorCode.INVALID_REQUEST, message, field=field)

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> Response:
        code = ErrorCode.NOT_FOUND if error.status_code == 404 else ErrorCode.INVALID_REQUEST
        response = build_error_response(request, error.status_code, code, error.detail)
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(ClientDisconnect)
    async def handle_disconnect(request: Request, error: ClientDisconnect) -> Response:
        return build_error_response(request, 400, ErrorCode.INVALID_REQUEST, "body is incomplete")

    @app.exception_handler(OperationalError)
    async def handle_database_failure(request: Request, error: OperationalError) -> Response:
        logger.warning("Database operation failed: %s", type(error.orig).__name__)
        message = "the database is unreachable, or a lock timed out"
        return build_error_response(request, 503, ErrorCode.SERVICE_UNAVAILABLE, message)

    @app.exception_handler(AlreadyProcessedError)
    async def replay_response(request: Request, error: AlreadyProcessedError) -> Response:
        return Response(error.body, error.status_code, media_type="application/json")
