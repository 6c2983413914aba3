import asyncio
import gc
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.concurrency import run_in_threadpool
from fastapi.middleware.gzip import GZipMiddleware

from vanward.clock import Clock
from vanward.context import AppContext, Gateways
from vanward.database import create_database_engine, create_session_factory
from vanward.geo.travel import RoutePlanner
from vanward.regions.registry import RegionRegistry
from vanward.routers import ROUTERS
from vanward.routing.planner import RoadPlanner
from vanward.settings import Settings
from vanward.sync.live import RevisionBroadcaster
from vanward.tasks import create_scheduler
from vanward.web.error_handlers import register_error_handlers
from vanward.web.request_log import RequestLogMiddleware
from vanward.web.routing import get_concurrency_limits
from vanward.web.security_headers import SecurityHeadersMiddleware
from vanward.web.static_files import STATIC_MOUNT_PATH, VersionedStaticFiles

# Connections beyond those of requests, for background tasks and for loading regions.
BACKGROUND_CONNECTION_COUNT = 8
# Higher levels save few bytes and delay large responses.
GZIP_LEVEL = 4

API_DESCRIPTION = (
    "Authenticated writes accept an `Idempotency-Key` header: "
    "a repeated key returns the first successful response."
)

logger = logging.getLogger(__name__)


@asynccontextmanager
async def run_background_work(app: FastAPI) -> AsyncIterator[None]:
    context: AppContext = app.state.context
    # A full collection would scan every imported module, pausing all requests for over 100 ms.
    gc.freeze()
    scheduler = create_scheduler(context)
    scheduler.start()
    listener = asyncio.create_task(app.state.broadcaster.listen(context.engine.url))
    logger.info("Worker started")
    yield
    listener.cancel()
    await run_in_threadpool(scheduler.shutdown)
    context.engine.dispose()


def create_api() -> FastAPI:
    """Return the routes without their dependencies, which is enough for the OpenAPI document."""
    app = FastAPI(
        title="Vanward",
        version="1.0.0",
        description=API_DESCRIPTION,
        lifespan=run_background_work,
        separate_input_output_schemas=False,
        docs_url=None,
        redoc_url=None,
    )
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    app.mount(STATIC_MOUNT_PATH, VersionedStaticFiles())
    app.add_middleware(GZipMiddleware, compresslevel=GZIP_LEVEL)
    app.add_middleware(RequestLogMiddleware)
    app.add_middleware(SecurityHeadersMiddleware)
    return app


def create_app(
    settings: Settings, gateways: Gateways, clock: Clock, route_planner: RoutePlanner | None = None
) -> FastAPI:
    limits = get_concurrency_limits(settings.database_pool_size)
    engine = create_database_engine(
        settings.database_url, sum(limits.values()), BACKGROUND_CONNECTION_COUNT
    )
    session_factory = create_session_factory(engine)
    regions = RegionRegistry(session_factory)
    app = create_api()
    app.state.semaphores = {group: asyncio.Semaphore(limit) for group, limit in limits.items()}
    app.state.broadcaster = RevisionBroadcaster()
    app.state.context = AppContext(
        settings=settings,
        gateways=gateways,
        clock=clock,
        engine=engine,
        session_factory=session_factory,
        regions=regions,
        route_planner=route_planner or RoadPlanner(regions),
    )
    return app
