"""API entry point: `uvicorn --factory leadout.main:create_production_app`."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import anyio
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.middleware.gzip import GZipMiddleware

from leadout.coach.chat import prepare_coach
from leadout.core.discovery import import_modules
from leadout.core.logs import configure_logging
from leadout.core.services import Services, create_services
from leadout.rides.files.decoder_pool import run_decoder_pool
from leadout.routes.http.error_handlers import add_error_handlers
from leadout.routes.http.middleware import BodyLimitErrorMiddleware, RequestLogMiddleware
from leadout.settings import Settings


@asynccontextmanager
async def run_lifespan(_app: FastAPI) -> AsyncIterator[None]:
    with run_decoder_pool():
        prepare_coach()
        # Otherwise every full collection scans the modules and the Coach while requests wait.
        gc.collect()
        gc.freeze()
        yield


def create_app(services: Services) -> FastAPI:
    app = FastAPI(
        title="Leadout",
        version="1.0.0",
        description="Every write accepts an optional Idempotency-Key header.",
        # The interactive pages load their scripts from a third party.
        docs_url=None,
        redoc_url=None,
        lifespan=run_lifespan,
    )
    app.state.services = services
    pool_size = services.settings.database_pool_size
    app.state.transaction_semaphore = anyio.Semaphore(pool_size)
    app.state.mail_semaphore = anyio.Semaphore(max(pool_size // 2, 1))
    for module in import_modules("routes/*.py"):
        app.include_router(module.router)
    add_error_handlers(app)
    app.add_middleware(BodyLimitErrorMiddleware)
    app.add_middleware(GZipMiddleware, compresslevel=1)
    app.add_middleware(RequestLogMiddleware)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=services.settings.cors_origins,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Content-Disposition", "Retry-After", "X-Request-Id"],
    )
    return app


def create_production_app() -> FastAPI:
    configure_logging()
    return create_app(create_services(Settings()))
