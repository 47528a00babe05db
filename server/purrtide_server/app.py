"""The application factory. Usage: uvicorn --factory purrtide_server.app:create_app"""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.middleware.gzip import GZipMiddleware
from pydantic.alias_generators import to_camel

from purrtide_server.body_limit import BodyLimitMiddleware
from purrtide_server.database.engine import create_engine
from purrtide_server.devices.router import router as devices_router
from purrtide_server.errors import ERROR_RESPONSES, add_error_handlers
from purrtide_server.groups.router import router as groups_router
from purrtide_server.health.router import router as health_router
from purrtide_server.link_codes.router import router as link_codes_router
from purrtide_server.live.listener import NotificationListener
from purrtide_server.live.router import router as live_router
from purrtide_server.no_store import NoStoreMiddleware
from purrtide_server.rate_limits.service import purge_windows_periodically
from purrtide_server.records.router import router as records_router
from purrtide_server.settings import Settings
from purrtide_server.statistics.router import router as statistics_router

VERSIONED_ROUTERS = (
    devices_router,
    link_codes_router,
    records_router,
    groups_router,
    live_router,
    statistics_router,
)


@asynccontextmanager
async def manage_connections(app: FastAPI) -> AsyncIterator[None]:
    engine = app.state.engine = create_engine(app.state.settings)
    listener = app.state.listener = NotificationListener(app.state.settings)
    tasks = [
        asyncio.create_task(listener.run()),
        asyncio.create_task(purge_windows_periodically(engine)),
    ]
    await listener.first_attempt_finished.wait()
    yield
    for task in tasks:
        task.cancel()
        with suppress(asyncio.CancelledError):
            await task
    await engine.dispose()


def create_api() -> FastAPI:
    """Returns the routes without settings, which is enough to generate the OpenAPI document."""
    app = FastAPI(
        title="Purrtide",
        version="1.0.0",
        lifespan=manage_connections,
        responses=ERROR_RESPONSES,
        generate_unique_id_function=lambda route: to_camel(route.name),
        separate_input_output_schemas=False,
        openapi_url=None,  # The document is committed as openapi.json.
    )
    app.include_router(health_router)
    for router in VERSIONED_ROUTERS:
        app.include_router(router, prefix="/v1")
    add_error_handlers(app)
    return app


def create_app(settings: Settings | None = None) -> FastAPI:
    settings = settings or Settings()
    app = create_api()
    app.state.settings = settings
    app.add_middleware(BodyLimitMiddleware, max_bytes=settings.max_body_bytes)
    app.add_middleware(NoStoreMiddleware)
    app.add_middleware(GZipMiddleware, compresslevel=3)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.cors_origins,
        allow_methods=["GET", "POST", "DELETE"],
        allow_headers=["Authorization"],
        expose_headers=["Retry-After"],
    )
    return app
