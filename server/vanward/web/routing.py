"""Runs each request in one database transaction that commits before the response is sent."""

import asyncio
from collections.abc import AsyncIterator, Callable, Coroutine
from contextlib import asynccontextmanager
from typing import Any

from fastapi import APIRouter, Request, Response
from fastapi.concurrency import run_in_threadpool
from fastapi.routing import APIRoute
from sqlalchemy.orm import Session
from starlette.requests import HTTPConnection

from vanward.errors import ErrorCode, ErrorResponse, UnavailableError
from vanward.sync.idempotency import record_idempotent_response
from vanward.web.body_limits import get_body_limit, limit_body

QUEUE_TIMEOUT_SECONDS = 10
ISOLATED_CONCURRENCY = 3


class TransactionalRoute(APIRoute):
    """A route that shares the main part of the connection pool."""

    concurrency_group = "default"

    def get_concurrency_group(self, body: bytes) -> str:
        return self.concurrency_group

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()
        max_body_bytes = get_body_limit(self)

        async def handle_in_transaction(request: Request) -> Response:
            request = limit_body(request, max_body_bytes)
            # The body is cached first, so that a slow upload holds no connection.
            body = await request.body()
            async with open_session(request, self.get_concurrency_group(body)) as session:
                request.state.database_session = session
                response = await handle_request(request)
                if session.in_transaction():
                    await run_in_threadpool(commit_request, session, response)
                return response

        return handle_in_transaction


# Routes that wait for something slow have their own connections, so that they block no others.


class MessagingRoute(TransactionalRoute):
    """A route that calls the SMS or mail gateway."""

    concurrency_group = "messaging"


class ProviderRoute(TransactionalRoute):
    """A route that calls the payment provider or the billing gateway."""

    concurrency_group = "provider"


class BulkRoute(TransactionalRoute):
    """A route that imports or exports a whole table."""

    concurrency_group = "bulk"


def get_concurrency_limits(pool_size: int) -> dict[str, int]:
    isolated_routes = (MessagingRoute, ProviderRoute, BulkRoute)
    return {TransactionalRoute.concurrency_group: pool_size} | {
        route_class.concurrency_group: ISOLATED_CONCURRENCY for route_class in isolated_routes
    }


@asynccontextmanager
async def open_session(
    connection: HTTPConnection, concurrency_group: str = TransactionalRoute.concurrency_group
) -> AsyncIterator[Session]:
    """Wait on the event loop for a free connection, then yield a session that rolls back on exit.

    Waiting in the pool instead would occupy the worker threads that running requests need.
    """
    semaphore: asyncio.Semaphore = connection.app.state.semaphores[concurrency_group]
    try:
        async with asyncio.timeout(QUEUE_TIMEOUT_SECONDS):
            await semaphore.acquire()
    except TimeoutError:
        raise UnavailableError(
            ErrorCode.SERVICE_UNAVAILABLE,
            f"no {concurrency_group} connection was free within {QUEUE_TIMEOUT_SECONDS} s",
        ) from None

    session: Session = connection.app.state.context.session_factory()
    try:
        yield session
    finally:
        try:
            if session.in_transaction():
                await run_in_threadpool(session.close)
        finally:
            semaphore.release()


def commit_request(session: Session, response: Response) -> None:
    record_idempotent_response(session, response)
    session.commit()


def create_router(
    tag: str, route_class: type[TransactionalRoute] = TransactionalRoute
) -> APIRouter:
    refusal = {"model": ErrorResponse, "description": "Refusal"}
    return APIRouter(
        tags=[tag],
        route_class=route_class,
        responses={"4XX": refusal, "5XX": refusal},
        generate_unique_id_function=lambda route: route.name,
    )
